export * from './actions';
export * from './cautions';
export * from './domains';
export * from './evidence';
export * from './influences';
export * from './latest';
export * from './patterns';
export * from './recommend';
