import { BLOOD_RANGES } from './blood';
import { HORMONES_RANGES } from './hormones';
import { INFLAMMATION_RANGES } from './inflammation';
import { ORGANS_RANGES } from './organs';
import type { RangeTable } from './types';
import { VITAMINS_RANGES } from './vitamins';

export * from './sources';
export * from './types';

export const CATALOGUE_RANGES: RangeTable = {
  ...BLOOD_RANGES,
  ...ORGANS_RANGES,
  ...VITAMINS_RANGES,
  ...INFLAMMATION_RANGES,
  ...HORMONES_RANGES,
};
