export * from './doctorSummary';
export * from './html';
