import type { MarkerPoint } from '@vena/core/body';
import { MARKER_TEXTS } from '@vena/core/content';
import { daysBetween, formatDay } from '@vena/core/dates';
import { sideOfOptimal, sideOfRange } from '@vena/core/knowledge';
import { MARKERS, type Bounds, type SeriesCode } from '@vena/core/markers';
import { criticalAdvice, formatNumber, needsAttention, presentResult } from '@vena/core/results';
import {
  conversionFor,
  displayConversion,
  displayUnit,
  fromSi,
  UNIT_SYSTEMS,
  type Conversion,
} from '@vena/core/units';

import type { Composer, Sentence } from './composer';
import { nameOf, type MarkerSubject } from '../language/lexicon';
import { capitalise, joinWithOr } from '../language/text';
import { hasCue, type Question } from '../question';

/** The unit that a reply uses for one marker. */
export interface Scale {
  unit: string;
  conversion: Conversion;
}

/** The wanted unit where the marker can be given in it, else the member's own. */
export function scaleFor(
  composer: Composer,
  series: SeriesCode,
  wanted: string | null = null
): Scale {
  const system = UNIT_SYSTEMS.find(name => name === wanted) ?? composer.system;
  const unit = series === 'UREA' && wanted === 'mg/dL' ? MARKERS.UREA.conventionalUnit : wanted;
  const conversion = unit && conversionFor(series, unit);
  return unit && conversion && conversion.series === series
    ? { unit, conversion }
    : { unit: displayUnit(series, system), conversion: displayConversion(series, system) };
}

export function withUnit(amount: string, unit: string): string {
  return unit === '%' ? `${amount}%` : `${amount} ${unit.replace(/^10/, '× 10')}`.trim();
}

/** The digits that the app's screens show for a result, in any unit. */
export function figureOf(point: MarkerPoint, { unit, conversion }: Scale): string {
  const system = UNIT_SYSTEMS.find(name => displayUnit(point.series, name) === unit);
  return system
    ? presentResult(point, system).value
    : (point.comparator ?? '') + formatNumber(fromSi(point.siValue, conversion));
}

export function amountOf(point: MarkerPoint, scale: Scale): string {
  return withUnit(figureOf(point, scale), scale.unit);
}

export function describeBounds(bounds: Bounds, { unit, conversion }: Scale): string | null {
  const [low, high] = bounds.map(bound =>
    bound ? formatNumber(fromSi(bound, conversion), conversion.factor === 1 ? 6 : 3) : null
  );
  if (high) return withUnit(low ? `${low}–${high}` : `up to ${high}`, unit);
  return low ? `${withUnit(low, unit)} or more` : null;
}

/** In range, but known to miss the optimal band. */
export function isNearMiss(point: MarkerPoint): boolean {
  return !sideOfRange(point) && sideOfOptimal(point) !== null;
}

/** "high (your lab's range is up to 3 mmol/L)". The reference range and the optimal band stay apart. */
export function describeStatus(point: MarkerPoint, scale: Scale): string | null {
  const reference = describeBounds(point.range.ref, scale);
  if (!point.flag || !reference) return null;
  const owner = point.range.source === 'lab' ? 'your lab’s range' : 'our reference range';
  if (point.flag === 'low' || point.flag === 'high')
    return `${point.flag} (${owner} is ${reference})`;
  const band = point.range.optimal && describeBounds(point.range.optimal, scale);
  const side = isNearMiss(point) && (sideOfOptimal(point) === 'high' ? 'above' : 'below');
  if (point.comparator && point.flag === 'normal' && !side)
    return `not flagged (${owner} is ${reference})`;
  const ranges = `${owner} is ${reference}`;
  if (side && band) return `in range (${ranges}), but ${side} the optimal band (${band})`;
  return point.flag === 'optimal' && band && band !== reference
    ? `optimal (${ranges}, and the optimal band is ${band})`
    : `in range (${ranges})`;
}

export function isPlural(series: SeriesCode): boolean {
  return /[a-z]s$/.test(nameOf(series));
}

/** Whatever must accompany a result wherever it is quoted as the current one. */
export function warnAbout(composer: Composer, point: MarkerPoint): Sentence[] {
  if (point.guideline) composer.cite(point.guideline.evidenceId);
  if (point.critical) composer.fix();
  const guideline =
    point.guideline &&
    `That is ${point.guideline.text.charAt(0).toLowerCase()}${point.guideline.text.slice(1)}`;
  return [guideline, point.critical && criticalAdvice(point.drawnAt, composer.member.today)];
}

const OLD_RESULT_DAYS = 365;

/** A result with its date and standing. */
export function stateResult(
  composer: Composer,
  point: MarkerPoint,
  wanted: string | null = null
): Sentence[] {
  const { series, drawnAt } = point;
  const scale = scaleFor(composer, series, wanted);
  const usual = scaleFor(composer, series);
  const status = describeStatus(point, scale);
  const isLatest = composer.latestOf(series)?.drawnAt === drawnAt;
  const amount =
    amountOf(point, scale) + (scale.unit === usual.unit ? '' : ` (${amountOf(point, usual)})`);
  composer.show(series);
  const repeated = status !== null && composer.hasSaid(nameOf(series), ` ${amount}`, status);
  return [
    !repeated &&
      `Your ${point.calculated ? 'calculated ' : ''}${nameOf(series)} ${isPlural(series) ? 'were' : 'was'} ${amount} on ${formatDay(drawnAt)}${status ? `, which ${isLatest ? 'is' : 'was'} ${status}` : ''}.`,
    !status && point.range.note,
    ...(isLatest && (!repeated || point.critical) ? warnAbout(composer, point) : []),
    isLatest &&
      needsAttention(point) &&
      daysBetween(drawnAt, composer.member.today) > OLD_RESULT_DAYS &&
      'That result is over a year old, so a new one would say more.',
  ];
}

/** A result as one line of a list. */
export function itemFor(
  composer: Composer,
  point: MarkerPoint,
  wanted: string | null = null,
  dated = false
): string {
  const scale = scaleFor(composer, point.series, wanted);
  const status = describeStatus(point, scale);
  composer.show(point.series);
  return `${capitalise(nameOf(point.series))}${point.calculated ? ' (calculated)' : ''}: ${amountOf(point, scale)}${dated ? ` on ${formatDay(point.drawnAt)}` : ''}${status ? `, ${status}` : ''}`;
}

/** "LDL cholesterol (4.6 mmol/L)". */
export function mention(composer: Composer, point: MarkerPoint): string {
  return `${nameOf(point.series)} (${amountOf(point, scaleFor(composer, point.series))})`;
}

/** What the result's side of the range can mean; nothing for one that is in range. */
export function meaningOf(point: MarkerPoint): Sentence {
  const direction = sideOfRange(point);
  return direction && !point.guideline && MARKER_TEXTS[point.series][direction];
}

export function sayNotMeasured(composer: Composer, { label, series }: MarkerSubject): void {
  const [first] = series;
  if (!first) return;
  if (first === 'PHENOAGE') {
    composer.say(
      'I don’t have a PhenoAge result for you. It is a research estimate that needs your date of birth and nine markers from one fasting draw, and none of your tests allows it yet.'
    );
    return;
  }
  const several = series.length > 1 && first !== 'LPA';
  const names = several ? joinWithOr(series.slice(0, 3).map(nameOf)) : label;
  composer.say(
    composer.member.tests.length
      ? `I have no result for ${names}: ${several ? 'they have' : 'it has'} not been measured in any of your tests.`
      : `I have no result for ${names}, because you have not added a blood test yet.`,
    `You can upload a report that has it, or order it ${MARKERS[first].addOn ? 'as an add-on to' : 'with'} your next test.`
  );
}

/** The latest result of each of these subjects' markers. Says so where a subject has none. */
export function collectLatest(composer: Composer, subjects: MarkerSubject[]): MarkerPoint[] {
  const points = new Map<SeriesCode, MarkerPoint>();
  for (const subject of subjects) {
    const found = subject.series.flatMap(series => composer.latestOf(series) ?? []);
    if (!found.length) sayNotMeasured(composer, subject);
    for (const point of found) points.set(point.series, point);
  }
  return [...points.values()];
}

const LEADS_LIPIDS: SeriesCode[] = ['CHOL', 'NON_HDL'];

/** The one result that speaks for a subject: the most pressing, and LDL before total cholesterol. */
export function leadResult(composer: Composer, { series }: MarkerSubject): MarkerPoint | undefined {
  const points = series
    .flatMap(code => composer.latestOf(code) ?? [])
    .sort(
      (a, b) => Number(LEADS_LIPIDS.includes(a.series)) - Number(LEADS_LIPIDS.includes(b.series))
    );
  return points.find(point => point.critical) ?? points.find(needsAttention) ?? points[0];
}

/** "In percent" is a unit for HbA1c alone. */
export function wantedUnit({ unit, text, operation }: Question, series: SeriesCode): string | null {
  return (
    unit ??
    (['HBA1C', 'HCT'].includes(series) && operation !== 'trend' && hasCue(text, 'percent')
      ? '%'
      : null)
  );
}
