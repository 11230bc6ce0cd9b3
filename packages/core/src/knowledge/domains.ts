import type { Goal } from '../account';
import type { SeriesCode } from '../markers';

export const DOMAINS = [
  'cardiometabolic',
  'inflammation',
  'nutrients',
  'sleep_recovery',
  'fitness',
] as const;
export type Domain = (typeof DOMAINS)[number];

export const DOMAIN_NAMES: Record<Domain, string> = {
  cardiometabolic: 'Cardiometabolic',
  inflammation: 'Inflammation',
  nutrients: 'Nutrients',
  sleep_recovery: 'Sleep and recovery',
  fitness: 'Fitness',
};

/** A marker belongs to at most one domain. Those that habits barely move, like Lp(a), have none. */
export const DOMAIN_MARKERS: Record<Domain, SeriesCode[]> = {
  cardiometabolic: [
    'LDL',
    'APOB',
    'NON_HDL',
    'CHOL',
    'HDL',
    'APOA1',
    'TRIG',
    'HBA1C',
    'GLUCOSE',
    'INSULIN',
    'ALT',
    'GGT',
    'URIC_ACID',
  ],
  inflammation: ['CRP', 'ESR', 'WBC', 'NEUT_ABS', 'LYMPH_ABS', 'MONO_ABS'],
  nutrients: [
    'FERRITIN',
    'VIT_D',
    'VIT_B12',
    'HOLO_TC',
    'FOLATE',
    'HOMOCYSTEINE',
    'HGB',
    'MCV',
    'MCH',
    'IRON',
    'TSAT',
    'TRANSFERRIN',
    'TIBC',
    'ZINC',
    'SELENIUM',
    'MAGNESIUM',
  ],
  sleep_recovery: ['CORTISOL'],
  fitness: ['CK'],
};

export const GOAL_DOMAINS: Record<Goal, Domain> = {
  heart_health: 'cardiometabolic',
  weight: 'cardiometabolic',
  energy: 'nutrients',
  sleep: 'sleep_recovery',
  fitness: 'fitness',
  longevity: 'inflammation',
};
