export * from './Amount';
export * from './bands';
export * from './chart/Sparkline';
export * from './chart/TrendChart';
export type * from './chart/types';
export * from './Legend';
export * from './RangeBar';
export * from './ResultCard';
export * from './StatusBadge';
