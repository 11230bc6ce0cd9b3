import { MARKERS, type ResultCode, type SeriesCode } from '../markers';
import { FACTORS, HBA1C_PERCENT, UREA_FACTORS, type Equivalents } from './factors';
import { parseUnit } from './parse';

export const UNIT_SYSTEMS = ['si', 'conventional'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** SI = printed × factor + offset. */
export interface Conversion {
  series: SeriesCode;
  factor: number;
  offset: number;
}

/** Drops the noise of binary fractions, which would tip a value that sits exactly on a limit. */
export function tidy(value: number): number {
  return Number(value.toPrecision(12));
}

function scale(series: SeriesCode, unit: string, extra = FACTORS[series]): Conversion | null {
  const readings = parseUnit(unit);
  const known: Equivalents = { [MARKERS[series].siUnit]: 1, ...extra };
  for (const [knownUnit, si] of Object.entries(known)) {
    const base = parseUnit(knownUnit)[0];
    const fitting = readings.filter(reading => reading.dimension === base?.dimension);
    // "mil" is thousands in Spanish and millions in English: the marker's own size settles it.
    const factors = fitting.map(reading => tidy((si * reading.size) / (base?.size ?? 1)));
    const factor = factors.length > 1 ? factors.find(candidate => candidate === 1) : factors[0];
    if (factor !== undefined) return { series, factor, offset: 0 };
  }
  return null;
}

function resolve(code: SeriesCode, unit: string): Conversion | null {
  if (unit === MARKERS[code].siUnit) return { series: code, factor: 1, offset: 0 };
  if (code === 'LPA') return scale('LPA', unit) ?? scale('LPA_MASS', unit);
  if (code === 'UREA') {
    const [, bare, analyte] = /^(.*?)[\s(]*(bun|urea)\)?$/i.exec(unit) ?? [];
    return scale(
      code,
      bare ?? unit,
      analyte ? UREA_FACTORS[analyte.toLowerCase() as 'bun' | 'urea'] : {}
    );
  }
  if (
    code === 'HBA1C' &&
    parseUnit(unit).some(({ dimension, size }) => dimension === 'fraction' && size === 0.01)
  ) {
    return { series: code, ...HBA1C_PERCENT };
  }
  return scale(code, unit);
}

const resolved = new Map<string, Conversion | null>();
const MAX_REMEMBERED = 5000;

/**
 * How a marker in this unit converts to SI, or null if it cannot be measured in it. A mass of urea
 * must say what was weighed: `mg/dL BUN` or `mg/dL urea`.
 */
export function conversionFor(code: SeriesCode, unit: string): Conversion | null {
  const key = `${code} ${unit}`;
  let conversion = resolved.get(key);
  if (conversion === undefined) {
    if (resolved.size >= MAX_REMEMBERED) resolved.clear();
    conversion = resolve(code, unit.trim());
    resolved.set(key, conversion);
  }
  return conversion;
}

export function toSi(value: number, { factor, offset }: Conversion): number {
  return tidy(value * factor + offset);
}

export function fromSi(siValue: number, { factor, offset }: Conversion): number {
  return tidy((siValue - offset) / factor);
}

export function displayUnit(series: SeriesCode, system: UnitSystem): string {
  return system === 'si' ? MARKERS[series].siUnit : MARKERS[series].conventionalUnit;
}

export function displayConversion(series: SeriesCode, system: UnitSystem): Conversion {
  const conversion = conversionFor(series, displayUnit(series, system));
  if (!conversion) throw new Error('The catalogue names a unit that it cannot convert');
  return conversion;
}

const OTHER_COMMON_UNITS: Partial<Record<ResultCode, string[]>> = {
  LPA: ['mg/dL', 'mg/L'],
  UREA: ['mg/dL urea', 'g/L urea'],
  T3_TOTAL: ['ng/mL'],
  TESTOSTERONE: ['ng/mL'],
  GLUCOSE: ['g/L'],
  CHOL: ['g/L'],
  LDL: ['g/L'],
  HDL: ['g/L'],
  TRIG: ['g/L'],
};

/** The units to offer when a result is typed in. */
export function unitChoices(code: ResultCode): string[] {
  const { siUnit, conventionalUnit } = MARKERS[code];
  const perMicrolitre = siUnit === '10⁹/L' ? ['/µL'] : [];
  return [
    ...new Set([
      siUnit,
      conventionalUnit,
      ...Object.keys(FACTORS[code] ?? {}),
      ...perMicrolitre,
      ...(OTHER_COMMON_UNITS[code] ?? []),
    ]),
  ];
}
