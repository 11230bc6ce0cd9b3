import type { Strap } from './types';

export const strap: Strap | null = null;
