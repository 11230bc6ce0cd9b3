export * from './filter';
export * from './heartRate';
export * from './recording';
