export * from './access';
export * from './letter';
export * from './print';
export * from './review';
export * from './schemas';
export * from './templates';
export * from './thread';
export * from './types';
