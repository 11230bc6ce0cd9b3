import type { RangeTable } from './types';

export const BLOOD_RANGES: RangeTable = {
  CHOL: [{ ref: [null, 5.18], source: 'lalPathLabs' }],
  LDL: [{ ref: [0, 3], optimal: [0, 2.6], optimalSource: 'ESC2019', source: 'esc2019' }],
  HDL: [
    { sex: 'female', ref: [1.29, null], source: 'abim' },
    { sex: 'male', ref: [1.03, null], source: 'abim' },
  ],
  NON_HDL: [{ ref: [null, 3.8], source: 'gribbles' }],
  TRIG: [{ ref: [null, 1.7], optimal: [null, 1.7], optimalSource: 'ESC2019', source: 'esc2019' }],
  APOB: [{ ref: [null, 0.9], source: 'abim' }],
  APOA1: [
    { sex: 'female', ref: [1.4, null], source: 'abim' },
    { sex: 'male', ref: [1.2, null], source: 'abim' },
  ],
  LPA: [
    { ref: [null, 105], optimal: [null, 75], optimalSource: 'KRONENBERG2022', source: 'esc2025' },
  ],
  GLUCOSE: [
    {
      condition: 'fasting',
      ref: [3.88, 5.5],
      optimal: [3.88, 5.5],
      optimalSource: 'ADA2026',
      source: 'cma',
    },
  ],
  HBA1C: [{ ref: [20, 38], optimal: [20, 38], optimalSource: 'ADA2026', source: 'lalPathLabs' }],
  INSULIN: [{ condition: 'fasting', ref: [18, 173], source: 'cma' }],
  RBC: [
    { sex: 'female', ref: [4, 5.1], source: 'lima' },
    { sex: 'male', ref: [4.5, 6], source: 'lima' },
  ],
  HGB: [
    { sex: 'female', ref: [120, 160], source: 'liverpool' },
    { sex: 'male', ref: [130, 180], source: 'liverpool' },
  ],
  HCT: [
    { sex: 'female', ref: [0.34, 0.47], source: 'liverpool' },
    { sex: 'male', ref: [0.38, 0.51], source: 'liverpool' },
  ],
  MCV: [{ ref: [80, 100], source: 'liverpool' }],
  MCH: [{ ref: [27, 33], source: 'liverpool' }],
  MCHC: [{ ref: [320, 370], source: 'liverpool' }],
  RDW: [{ ref: [11.5, 15.7], source: 'liverpool' }],
  PLT: [{ ref: [140, 450], source: 'liverpool' }],
  MPV: [{ ref: [6.5, 12], source: 'lalPathLabs' }],
  LPA_MASS: [
    { ref: [null, 50], optimal: [null, 30], optimalSource: 'KRONENBERG2022', source: 'esc2025' },
  ],
};
