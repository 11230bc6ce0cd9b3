export * from './schemas';
export type * from './types';
export * from './words';
