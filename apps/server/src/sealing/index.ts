export * from './masterKey';
export * from './seal';
