import type { RangeTable } from './types';

export const VITAMINS_RANGES: RangeTable = {
  MAGNESIUM: [{ ref: [0.7, 1.1], source: 'australasian' }],
  VIT_D: [{ ref: [50, 125], source: 'iom' }],
  VIT_B12: [{ ref: [155, 673], source: 'lalPathLabs' }],
  HOLO_TC: [{ ref: [25, 165], source: 'northWestLondon' }],
  FOLATE: [{ ref: [8.8, null], source: 'cma' }],
  ZINC: [
    { ages: [18, 18], ref: [9.8, 19], source: 'uclh' },
    { sex: 'female', ages: [19, 64], ref: [9.6, 20.5], source: 'uclh' },
    { sex: 'female', ages: [65, null], ref: [9.2, 19.2], source: 'uclh' },
    { sex: 'male', ages: [19, 64], ref: [10.1, 20.2], source: 'uclh' },
    { sex: 'male', ages: [65, null], ref: [8, 20], source: 'uclh' },
  ],
  SELENIUM: [{ ref: [0.886, 1.9], source: 'michigan' }],
  FERRITIN: [
    {
      sex: 'female',
      ref: [15, 200],
      optimal: [50, 200],
      optimalSource: 'VAUCHER2012',
      source: 'cornwall',
    },
    {
      sex: 'male',
      ref: [15, 300],
      optimal: [50, 300],
      optimalSource: 'VAUCHER2012',
      source: 'cornwall',
    },
  ],
  IRON: [
    { sex: 'female', ref: [10.7, 28.7], source: 'davis' },
    { sex: 'male', ref: [13.4, 31.4], source: 'davis' },
  ],
  TRANSFERRIN: [
    { sex: 'female', ref: [2.5, 3.8], source: 'davis' },
    { sex: 'male', ref: [2.15, 3.65], source: 'davis' },
  ],
  TIBC: [{ ref: [44.7, 80.6], source: 'davis' }],
  TSAT: [{ ref: [15, 50], source: 'davis' }],
};
