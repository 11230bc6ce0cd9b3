export * from './convert';
export * from './parse';
