export * from './audit';
export * from './events';
export * from './open';
export * from './scope';
export * from './sockets';
