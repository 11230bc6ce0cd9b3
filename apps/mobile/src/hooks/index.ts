export * from './store';
export * from './useResource';
export * from './useSchemaForm';
export * from './useTask';
