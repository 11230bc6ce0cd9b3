import type { HealthStore } from './types';

/** A browser has none; store.ios.ts and store.android.ts take this file's place on phones. */
export const healthStore = null as HealthStore | null;
