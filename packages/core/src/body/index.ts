export * from './compare';
export * from './series';
export * from './types';
export * from './wearables';
export * from './words';
