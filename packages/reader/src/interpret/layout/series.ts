import { daysBetween, type Day } from '@vena/core/dates';

import { findColumn } from './columns';
import type { Entry } from './entries';
import type { Finding } from './finding';
import type { DayOrder, DayReadings } from '../text/days';
import { pickTokens } from '../text/tokens';

/** One draw's results can be finished on different days. */
const ONE_DRAW_DAYS = 7;

/** A date after the value is the row's own only under a heading for it, in a table with no earlier results. */
function findRowDate({ rest, line }: Entry, { columns }: Finding): DayReadings | undefined {
  const [date] = pickTokens(rest, 'date');
  const [number] = pickTokens(rest, 'number');
  if (!date || !number) return undefined;
  const isHeaded =
    findColumn(columns, date, line)?.role === 'date' &&
    columns.every(({ role }) => role !== 'previous');
  return date.left < number.left || isHeaded ? date.readings : undefined;
}

/** Where rows carry their own dates, parts the newest draw from the ones before it. */
export function keepNewestRows(
  all: Finding[],
  order: DayOrder
): { findings: Finding[]; earlier: Set<Finding>; newest: DayReadings | undefined } {
  const dayOf = (readings: DayReadings): Day =>
    readings[order] ?? readings.dayFirst ?? readings.monthFirst ?? '';
  const dates = all.flatMap(finding =>
    finding.identity ? finding.values.flatMap(entry => findRowDate(entry, finding) ?? []) : []
  );
  const newest = dates.reduce<DayReadings | undefined>(
    (best, date) => (best && dayOf(best) >= dayOf(date) ? best : date),
    undefined
  );
  const earlier = new Set<Finding>();
  const findings = all.map(finding => {
    const values = finding.values.filter(entry => {
      const date = findRowDate(entry, finding);
      return !date || !newest || daysBetween(dayOf(date), dayOf(newest)) <= ONE_DRAW_DAYS;
    });
    if (finding.values.length && !values.length) earlier.add(finding);
    return values.length ? { ...finding, values } : finding;
  });
  return { findings, earlier, newest };
}
