export * from './booking';
export * from './orders';
export * from './pricing';
export * from './schemas';
export * from './types';
