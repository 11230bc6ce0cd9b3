import { addDays, daysBetween, type Day } from '../dates';
import type { CycleEntry, Flow } from './entries';

/** What `GET /me/cycle` returns. */
export interface CycleLog {
  /** Oldest first. */
  entries: CycleEntry[];
  nextPeriodOn: Day | null;
  /** The days that the next period is expected to cover. */
  predictedDays: Day[];
  cycleDays: number;
  /** How many complete cycles `cycleDays` is the average of; 0 while it is the default. */
  cyclesUsed: number;
}

const DEFAULT_CYCLE_DAYS = 28;
const DEFAULT_PERIOD_DAYS = 5;
const AVERAGED_CYCLES = 6;
/** A longer gap is a break in logging, or a pregnancy, and not a cycle. */
const LONGEST_CYCLE_DAYS = 90;
/** Bleeding this soon after a start belongs to the same period, however patchily it was logged. */
const SHORTEST_CYCLE_DAYS = 10;

export function isPeriodFlow(flow: Flow): boolean {
  return flow !== 'none' && flow !== 'spotting';
}

function findPeriods(entries: CycleEntry[]): { first: Day; last: Day }[] {
  const periods: { first: Day; last: Day }[] = [];
  for (const { date } of entries.filter(entry => isPeriodFlow(entry.flow))) {
    const open = periods.at(-1);
    // One dry day does not split a period.
    if (
      open &&
      (daysBetween(open.last, date) <= 2 || daysBetween(open.first, date) < SHORTEST_CYCLE_DAYS)
    )
      open.last = date;
    else periods.push({ first: date, last: date });
  }
  return periods;
}

function averageOfLatest(days: number[], fallback: number): { days: number; used: number } {
  const latest = days.slice(-AVERAGED_CYCLES);
  return latest.length < 2
    ? { days: fallback, used: 0 }
    : {
        days: Math.round(latest.reduce((sum, length) => sum + length) / latest.length),
        used: latest.length,
      };
}

/** The last start plus the average of the last six cycles, or 28 days with fewer than two. */
export function predictCycle(entries: CycleEntry[]): CycleLog {
  const periods = findPeriods(entries);
  const lengths = periods
    .slice(1)
    .map(({ first }, index) => daysBetween(periods[index]?.first ?? first, first));
  const cycle = averageOfLatest(
    lengths.filter(days => days <= LONGEST_CYCLE_DAYS),
    DEFAULT_CYCLE_DAYS
  );
  const bleeding = averageOfLatest(
    periods.map(({ first, last }) => daysBetween(first, last) + 1).filter(days => days > 1),
    DEFAULT_PERIOD_DAYS
  );
  const lastStart = periods.at(-1)?.first;
  const nextPeriodOn = lastStart ? addDays(lastStart, cycle.days) : null;
  const predictedDays = nextPeriodOn
    ? Array.from({ length: bleeding.days }, (_, day) => addDays(nextPeriodOn, day))
    : [];
  return { entries, nextPeriodOn, predictedDays, cycleDays: cycle.days, cyclesUsed: cycle.used };
}
