export * from './convert';
export * from './locale';
export * from './parse';
