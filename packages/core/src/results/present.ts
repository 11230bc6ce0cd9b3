import type { Bounds, SeriesCode } from '../markers';
import { conversionFor, displayConversion, displayUnit, fromSi, type UnitSystem } from '../units';
import type { Result } from './types';

/** Three significant digits, and whole numbers in full. Never a thousands separator. */
export function formatNumber(value: number, digits = 3): string {
  const size = Math.abs(value);
  return String(size >= 10 ** digits ? Math.round(value) : Number(value.toPrecision(digits)));
}

export function inDisplayUnit(series: SeriesCode, siValue: number, system: UnitSystem): number {
  return fromSi(siValue, displayConversion(series, system));
}

/** "4.2 mmol/L" for any SI amount of a marker. For a member's result use `presentResult`. */
export function formatAmount(series: SeriesCode, siValue: number, system: UnitSystem): string {
  return `${formatNumber(inDisplayUnit(series, siValue, system))} ${displayUnit(series, system)}`.trim();
}

/** "3.5–5.2", "up to 3" or "60 or more", without the unit; null where there is no limit. */
export function formatBounds(
  series: SeriesCode,
  bounds: Bounds,
  system: UnitSystem,
  digits = 3
): string | null {
  const [low, high] = bounds.map(bound =>
    bound === null ? null : formatNumber(bound && inDisplayUnit(series, bound, system), digits)
  );
  if (low && high) return `${low}–${high}`;
  if (high) return `up to ${high}`;
  return low ? `${low} or more` : null;
}

export interface PresentedResult {
  /** With its `<` or `>`. */
  value: string;
  unit: string;
  /** Value and unit together. */
  text: string;
  reference: string | null;
  optimal: string | null;
  /** The value and unit on the report, where they differ from what is shown. */
  printed: string | null;
}

const MAX_DIGITS = 6;

/** Enough digits that a value just past a limit is not rounded onto it. */
function digitsFor({ series, siValue, range }: Presentable, system: UnitSystem): number {
  const shown = (si: number, digits: number) =>
    formatNumber(inDisplayUnit(series, si, system), digits);
  const limits = range.ref.filter((limit): limit is number => limit !== null && limit !== siValue);
  let digits = 3;
  while (
    digits < MAX_DIGITS &&
    limits.some(limit => shown(limit, digits) === shown(siValue, digits))
  )
    digits += 1;
  return digits;
}

export type Presentable = Pick<
  Result,
  'series' | 'siValue' | 'value' | 'unit' | 'comparator' | 'calculated' | 'range'
>;

/** A result in the member's unit system. In the unit that it was printed in, it reads as printed. */
export function presentResult(result: Presentable, system: UnitSystem): PresentedResult {
  const { series, range, calculated } = result;
  const sign = result.comparator ?? '';
  const unit = displayUnit(series, system);
  const converted =
    conversionFor(series, result.unit)?.factor !== displayConversion(series, system).factor;
  const digits = digitsFor(result, system);
  const value =
    sign +
    (converted || calculated
      ? formatNumber(inDisplayUnit(series, result.siValue, system), digits)
      : String(result.value));
  return {
    value,
    unit,
    text: `${value} ${unit}`.trim(),
    reference: formatBounds(
      series,
      range.ref,
      system,
      !converted && range.source === 'lab' ? MAX_DIGITS : digits
    ),
    optimal: range.optimal && formatBounds(series, range.optimal, system, digits),
    printed: converted && !calculated ? `${sign}${result.value} ${result.unit}` : null,
  };
}
