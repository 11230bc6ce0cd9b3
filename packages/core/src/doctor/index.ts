export * from './review';
export * from './schemas';
export * from './types';
