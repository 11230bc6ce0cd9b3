import type { UnitSystem } from './convert';

/** Countries whose laboratories mostly print mg/dL. Only a first guess: the member can change it. */
const CONVENTIONAL =
  'US MX BR AR CL CO PE IN PK JP KR TW TH ID IL EG TR DE AT BE IT ES PT GR PL RO'.split(' ');

export function usualUnitsIn(country: string | undefined): UnitSystem {
  return country && CONVENTIONAL.includes(country) ? 'conventional' : 'si';
}
