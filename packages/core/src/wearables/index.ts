export * from './collate';
export * from './merge';
export * from './schemas';
export * from './types';
export * from './typed';
