export * from './entries';
export * from './predict';
