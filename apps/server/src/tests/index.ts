export * from './queries';
export * from './save';
