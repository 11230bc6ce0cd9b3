export * from './catalogue';
export * from './ranges';
export * from './types';
