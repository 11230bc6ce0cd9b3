import type { Reading } from '../readings';
import type { Sign } from '../signs';

export type Finding = Sign | Reading;

export interface RedFlag {
  concern: string;
  /** One finding of every group must be present, and no finding serves two groups. */
  when: readonly (readonly Finding[])[];
  /** Any of these explains the findings away. */
  unless?: readonly Finding[];
}

export const CHEST: Finding[] = ['chestPain', 'chestPressure'];
export const SHORT_OF_AIR: Finding[] = ['breathless', 'cannotBreathe'];
export const CLOUDED: Finding[] = ['confused', 'drowsy'];
export const SHOCK: Finding[] = [
  'faint',
  'fainted',
  'coldSweat',
  'confused',
  'pressureLow',
  'pulseFast',
  'pulseRacing',
];
export const UNWELL: Finding[] = [
  ...SHOCK,
  ...CHEST,
  'breathless',
  'drowsy',
  'palpitations',
  'weak',
  'vomiting',
];
export const BELLY: Finding[] = ['bellyPain', 'severeBellyPain'];
export const NOT_NEW: Finding[] = ['longStanding', 'settled'];

export const alone = (concern: string, findings: Finding[], unless?: Finding[]): RedFlag => ({
  concern,
  when: [findings],
  unless,
});
