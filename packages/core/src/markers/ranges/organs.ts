import type { RangeTable } from './types';

export const ORGANS_RANGES: RangeTable = {
  ALT: [
    { sex: 'female', ref: [0, 34], source: 'northWestLondon' },
    { sex: 'male', ref: [0, 45], source: 'northWestLondon' },
  ],
  AST: [{ ref: [10, 40], source: 'abim' }],
  GGT: [
    { sex: 'female', ref: [8, 40], source: 'abim' },
    { sex: 'male', ref: [9, 50], source: 'abim' },
  ],
  ALP: [{ ref: [30, 120], source: 'lalPathLabs' }],
  BILI_TOTAL: [{ ref: [5.13, 20.6], source: 'lalPathLabs' }],
  BILI_DIRECT: [{ ref: [null, 5.13], source: 'lalPathLabs' }],
  ALBUMIN: [{ ref: [35, 50], source: 'conquest' }],
  PROTEIN_TOTAL: [{ ref: [57, 82], source: 'lalPathLabs' }],
  LDH: [{ ref: [120, 250], source: 'australasian' }],
  CK: [
    { sex: 'female', ref: [25, 200], source: 'ukConsensus' },
    { sex: 'male', ref: [40, 320], source: 'ukConsensus' },
  ],
  LIPASE: [{ ref: [11, 65], source: 'uChicago' }],
  AMYLASE: [{ ref: [25, 125], source: 'abim' }],
  CREATININE: [
    { sex: 'female', ref: [45, 90], source: 'australasian' },
    { sex: 'male', ref: [60, 110], source: 'australasian' },
  ],
  EGFR: [{ ref: [60, null], optimal: [90, null], optimalSource: 'KDIGO2024', source: 'kdigo' }],
  UREA: [{ ref: [2.14, 7.14], source: 'lalPathLabs' }],
  URIC_ACID: [
    { sex: 'female', ref: [140, 360], source: 'exeter' },
    { sex: 'male', ref: [200, 430], source: 'exeter' },
  ],
  CYSTATIN_C: [{ ref: [0.5, 1], source: 'rcpa' }],
  SODIUM: [{ ref: [135, 145], source: 'australasian' }],
  POTASSIUM: [{ ref: [3.5, 5.2], source: 'australasian' }],
  CHLORIDE: [{ ref: [95, 110], source: 'australasian' }],
  BICARBONATE: [{ ref: [22, 32], source: 'australasian' }],
  CALCIUM: [{ ref: [2.1, 2.6], source: 'australasian' }],
  PHOSPHATE: [{ ref: [0.75, 1.5], source: 'australasian' }],
};
