import type { RangeTable } from './types';

export const INFLAMMATION_RANGES: RangeTable = {
  CRP: [{ ref: [null, 5], optimal: [null, 1], optimalSource: 'PEARSON2003', source: 'cma' }],
  ESR: [
    { sex: 'female', ages: [18, 49], ref: [0, 20], source: 'musc' },
    { sex: 'female', ages: [50, null], ref: [0, 30], source: 'musc' },
    { sex: 'male', ages: [18, 49], ref: [0, 15], source: 'musc' },
    { sex: 'male', ages: [50, null], ref: [0, 20], source: 'musc' },
  ],
  HOMOCYSTEINE: [{ ref: [5, 15], source: 'abim' }],
  WBC: [{ ref: [4, 11], source: 'liverpool' }],
  NEUT_ABS: [{ ref: [1.9, 8], source: 'liverpool' }],
  LYMPH_ABS: [{ ref: [0.9, 4.5], source: 'liverpool' }],
  MONO_ABS: [{ ref: [0.16, 1], source: 'liverpool' }],
  EOS_ABS: [{ ref: [0, 0.8], source: 'liverpool' }],
  BASO_ABS: [{ ref: [0, 0.2], source: 'liverpool' }],
  NEUT_PCT: [{ ref: [40, 80], source: 'dorset' }],
  LYMPH_PCT: [{ ref: [20, 40], source: 'dorset' }],
  MONO_PCT: [{ ref: [2, 10], source: 'dorset' }],
  EOS_PCT: [{ ref: [null, 6], source: 'dorset' }],
  BASO_PCT: [{ ref: [null, 2], source: 'lalPathLabs' }],
};
