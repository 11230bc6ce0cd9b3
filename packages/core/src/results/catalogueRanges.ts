import { CATALOGUE_RANGES, type Bounds, type CatalogueRange, type SeriesCode } from '../markers';
import { isWithin } from './flag';
import type { Subject } from './types';

function fits({ sex, ages, condition }: CatalogueRange, { context, ...person }: Subject): boolean {
  if (sex && person.sex && sex !== person.sex) return false;
  if (ages && person.age !== null && !isWithin({ value: person.age, comparator: null }, ages))
    return false;
  if (condition === 'fasting') return context.fasted !== false;
  if (condition === 'morning') return context.morning !== false;
  return !condition || !context.cyclePhase || condition === context.cyclePhase;
}

/** Every default range that could be this person's. Several remain while sex, age or phase is unknown. */
export function candidateRanges(series: SeriesCode, subject: Subject): CatalogueRange[] {
  // The ranges are for non-pregnant adults; an uploaded test can date from the member's childhood.
  if (subject.context.pregnant || (subject.age !== null && subject.age < 18)) return [];
  return (CATALOGUE_RANGES[series] ?? []).filter(range => fits(range, subject));
}

export function labelRange({ sex, ages, condition }: CatalogueRange): string {
  const people = sex ? { female: 'Women', male: 'Men' }[sex] : 'Adults';
  const years =
    ages && (ages[1] === null ? `from ${ages[0] ?? 18}` : `${ages[0] ?? 18}–${ages[1]}`);
  return [people, years, condition].filter(Boolean).join(', ');
}

function edge(limits: (number | null)[], pick: (...values: number[]) => number): number | null {
  const present = limits.filter(limit => limit !== null);
  return present.length ? pick(...present) : null;
}

/** The span that any of the ranges allows. */
export function unionOf(ranges: Bounds[]): Bounds {
  const lows = ranges.map(([low]) => low);
  const highs = ranges.map(([, high]) => high);
  return [
    lows.includes(null) ? null : edge(lows, Math.min),
    highs.includes(null) ? null : edge(highs, Math.max),
  ];
}

/** The span that all of the ranges allow, or null if there is none. */
export function overlapOf(ranges: Bounds[]): Bounds | null {
  const low = edge(
    ranges.map(range => range[0]),
    Math.max
  );
  const high = edge(
    ranges.map(range => range[1]),
    Math.min
  );
  return low !== null && high !== null && low > high ? null : [low, high];
}

/** What we assumed in choosing a default range, or why there is none. */
export function explainRanges(
  series: SeriesCode,
  { context, age }: Subject,
  candidates: CatalogueRange[]
): string | undefined {
  if (context.pregnant)
    return 'Our ranges do not apply in pregnancy. Ask your midwife or doctor which do.';
  if (age !== null && age < 18)
    return 'Our ranges are for adults, and this test is from before you were 18.';
  const condition = CATALOGUE_RANGES[series]?.[0]?.condition;
  if (condition === 'fasting' && context.fasted !== true) {
    return context.fasted === null
      ? 'We took this as a fasting sample. Edit the test if it was not.'
      : 'Our range is for fasting samples, and you had eaten.';
  }
  if (condition === 'morning' && context.morning !== true) {
    return context.morning === null
      ? 'We took this as a morning sample. Edit the test if it was not.'
      : 'Our range is for morning samples, and this one was taken later.';
  }
  if (candidates.length > 1) {
    return 'More than one range could apply to you, so this is flagged only outside all of them.';
  }
  return undefined;
}
