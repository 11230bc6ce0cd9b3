import type { Feature } from '../types';
import { account } from './account';

/** Tabs appear in this order. */
export const FEATURES: Feature[] = [account];
