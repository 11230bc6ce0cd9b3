import { daysBetween, type Day } from '@vena/core/dates';

import { findColumn } from './columns';
import type { Entry } from './entries';
import type { Finding } from './finding';
import type { PrintedDay } from '../dates';
import type { DayOrder, DayReadings } from '../text/days';
import type { Line } from '../text/lines';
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

const compareLines = (a: Line, b: Line): number => a.page - b.page || a.top - b.top;

/**
 * The day of each finding in a file of several reports. Dates of collection head their parts, unless
 * results come before the first, in which case they close them.
 */
function dateParts(findings: Finding[], draws: { line: Line; day: Day }[]): Map<Finding, Day> {
  const marks = [
    ...draws,
    ...findings
      .filter(({ identity }) => identity)
      .map(finding => ({ line: finding.head.line, finding })),
  ].sort((a, b) => compareLines(a.line, b.line));
  if (marks[0] && 'finding' in marks[0]) marks.reverse();
  const days = new Map<Finding, Day>();
  let [day, isUsed] = ['', false];
  for (const mark of marks) {
    if ('day' in mark) day = isUsed || mark.day > day ? mark.day : day;
    else if (day && mark.finding.columns.every(({ readings }) => !readings))
      days.set(mark.finding, day);
    isUsed = 'finding' in mark;
  }
  return days;
}

/** Where rows or parts carry their own dates, parts the newest draw from the ones before it. */
export function keepNewestRows(
  all: Finding[],
  days: PrintedDay[],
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
  const parts = dateParts(
    all,
    days.flatMap(({ label, line, readings }) =>
      label === 'collected' && line ? [{ line, day: dayOf(readings) }] : []
    )
  );
  const lastDay = [...parts.values()].sort().at(-1) ?? '';
  const earlier = new Set(
    [...parts].flatMap(([finding, day]) =>
      daysBetween(day, lastDay) > ONE_DRAW_DAYS && !newest ? [finding] : []
    )
  );
  const findings = all.map(finding => {
    const values = finding.values.filter(entry => {
      const date = findRowDate(entry, finding);
      return !date || !newest || daysBetween(dayOf(date), dayOf(newest)) <= ONE_DRAW_DAYS;
    });
    if (finding.values.length && !values.length) earlier.add(finding);
    return values.length && !earlier.has(finding) ? { ...finding, values } : finding;
  });
  return { findings, earlier, newest };
}
