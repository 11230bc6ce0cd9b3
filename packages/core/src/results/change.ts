import type { Sex } from '../account';
import { daysBetween, type Day } from '../dates';
import { MARKERS, type Bounds, type SeriesCode } from '../markers';
import { displayConversion, fromSi, toSi } from '../units';
import type { ChangeVerdict, Comparator } from './types';

export interface Observation {
  drawnAt: Day;
  siValue: number;
  comparator: Comparator | null;
  calculated: boolean;
}

export interface Change {
  verdict: ChangeVerdict;
  /** The SI values that the later result could take by chance alone. Null when unknown. */
  noise: Bounds | null;
  /** The verdict, or why there is none, in words for the member. */
  text: string;
}

/**
 * The log-normal reference change value, as fractions of the first result. Both CVs are in percent.
 * Fokkema 2006, doi 10.1373/clinchem.2006.069369.
 */
export function referenceChange(
  withinPersonCv: number,
  analyticalCv: number
): { fall: number; rise: number } {
  const sigma = Math.sqrt(
    Math.log(1 + (analyticalCv / 100) ** 2) + Math.log(1 + (withinPersonCv / 100) ** 2)
  );
  const spread = 1.96 * Math.SQRT2 * sigma;
  return { fall: Math.exp(-spread) - 1, rise: Math.exp(spread) - 1 };
}

const MEN_CV: Partial<Record<SeriesCode, number>> = {
  WBC: 7.96,
  NEUT_ABS: 11.6,
  MONO_ABS: 11.07,
  EOS_ABS: 10.11,
};
const MEASURED_IN_MEN_ONLY: SeriesCode[] = ['ESTRADIOL', 'LH', 'FSH'];
const TIGHTLY_HELD: SeriesCode[] = ['SODIUM', 'MCV', 'MCH', 'MCHC', 'GGT'];
const SAME_SEASON_DAYS = 61;

/** Half the within-person CV by convention. Where that is known to be too small, we assume all of it. */
function analyticalCvOf(series: SeriesCode, withinPersonCv: number): number {
  if (series === 'BASO_ABS') return 16.65;
  return TIGHTLY_HELD.includes(series) ? withinPersonCv : withinPersonCv / 2;
}

/** The SI values that a repeat of this result could take by chance alone; null where that is unknown. */
export function noiseAround(series: SeriesCode, siValue: number, sex: Sex | null): Bounds | null {
  const cv = (sex === 'male' ? MEN_CV[series] : undefined) ?? MARKERS[series].withinPersonCv;
  if (cv === undefined || (sex !== 'male' && MEASURED_IN_MEN_ONLY.includes(series))) return null;
  const { fall, rise } = referenceChange(cv, analyticalCvOf(series, cv));
  // HbA1c's variation was measured on the percent scale, which is not proportional to mmol/mol.
  const scale = displayConversion(series, series === 'HBA1C' ? 'conventional' : 'si');
  const first = fromSi(siValue, scale);
  return [toSi(first * (1 + fall), scale), toSi(first * (1 + rise), scale)];
}

function obstacle(series: SeriesCode, before: Observation, after: Observation): string | undefined {
  if (before.comparator ?? after.comparator)
    return 'one of the results was printed with a sign, not as an exact number';
  if (before.siValue === 0 || after.siValue === 0) return 'one of the results is zero';
  if (before.calculated !== after.calculated)
    return 'one result came from the laboratory and the other was calculated';
  const intoYear = Math.abs(daysBetween(before.drawnAt, after.drawnAt)) % 365.25;
  if (series === 'VIT_D' && Math.min(intoYear, 365.25 - intoYear) > SAME_SEASON_DAYS) {
    return 'vitamin D follows the sun, and these tests were in different seasons';
  }
  return undefined;
}

const VERDICT_TEXT = {
  real_rise: 'This rise is larger than normal variation, so it is probably real.',
  real_fall: 'This fall is larger than normal variation, so it is probably real.',
  within_noise: 'This is within the normal variation from one test to the next.',
};

/** Whether two results differ by more than one person and one laboratory vary by chance. */
export function judgeChange(
  series: SeriesCode,
  before: Observation,
  after: Observation,
  sex: Sex | null
): Change {
  const reason = obstacle(series, before, after);
  const noise = reason ? null : noiseAround(series, before.siValue, sex);
  if (!noise) {
    const why = reason ?? 'we have no figure for how much this marker normally varies';
    return {
      verdict: 'unknown',
      noise: null,
      text: `Whether this is a real change is unknown: ${why}.`,
    };
  }
  const rose = after.siValue > (noise[1] ?? Infinity);
  const fell = after.siValue < (noise[0] ?? 0);
  const verdict = rose ? 'real_rise' : fell ? 'real_fall' : 'within_noise';
  return { verdict, noise, text: VERDICT_TEXT[verdict] };
}
