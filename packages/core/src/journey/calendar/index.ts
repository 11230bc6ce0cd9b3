import { addDays, daysBetween, type Day } from '../../dates';
import type { ActionId } from '../../knowledge';
import type { CheckIn, CycleStatus, Timeline } from '../types';

// This folder imports no content, so that Home can use it without loading the action library.

export const CYCLE_WEEKS = 12;
const WEEK_DAYS = 7;
const MISSES_BEFORE_ASKING = 3;
/** Week 1's check-in is open at once, but is only called due when there is something to report. */
const FIRST_DUE_DAY = 4;
const RETEST_NOTICE_WEEK = 9;
export const RETEST_WEEK = 11;

export type WeekState = 'checked' | 'missed' | 'open' | 'ahead';

export interface Calendar {
  status: CycleStatus;
  week: number;
  checkedIn: boolean;
  due: boolean;
  /** The day on which the next week and its check-in open; null unless one is coming. */
  nextOpensOn: Day | null;
  /** The last day of this week. */
  closesOn: Day;
  weeks: WeekState[];
  asksToPause: boolean;
  /** From week 9: the days on which a draw is in time for the summary. */
  retestWindow: [Day, Day] | null;
}

/** How many days of the cycle had passed when this day began. */
export function countActiveDays({ startsOn, pauses }: Timeline, day: Day): number {
  const paused = pauses.map(({ from, to }) =>
    Math.max(0, daysBetween(from, to && to < day ? to : day))
  );
  return Math.max(0, daysBetween(startsOn, day) - paused.reduce((sum, days) => sum + days, 0));
}

/** Past 12 once the cycle has run out. */
export function weekOn(timeline: Timeline, day: Day): number {
  return Math.floor(countActiveDays(timeline, day) / WEEK_DAYS) + 1;
}

function statusOf(timeline: Timeline, today: Day): CycleStatus {
  if (timeline.abandonedOn) return 'abandoned';
  if (
    weekOn(timeline, today) > CYCLE_WEEKS ||
    timeline.checkIns.some(({ weekNo }) => weekNo === CYCLE_WEEKS)
  )
    return 'completed';
  return timeline.pauses.at(-1)?.to === null ? 'paused' : 'active';
}

export function hasEnded(status: CycleStatus): boolean {
  return status === 'completed' || status === 'abandoned';
}

export function readCalendar(timeline: Timeline, today: Day): Calendar {
  const status = statusOf(timeline, today);
  const checked = timeline.checkIns.map(({ weekNo }) => weekNo);
  // Flying west can turn the day back; a week that has been checked in is never left again.
  const reached = Math.max(weekOn(timeline, timeline.abandonedOn ?? today), ...checked);
  const week = Math.min(reached, CYCLE_WEEKS);
  const weeks = Array.from({ length: CYCLE_WEEKS }, (_, index): WeekState => {
    if (checked.includes(index + 1)) return 'checked';
    if (index + 1 < reached) return 'missed';
    return index + 1 === reached && !hasEnded(status) ? 'open' : 'ahead';
  });
  const elapsed = countActiveDays(timeline, today);
  const endOf = (weekNo: number) => addDays(today, weekNo * WEEK_DAYS - elapsed - 1);
  const active = status === 'active';
  const checkedIn = checked.includes(week);
  const countsFrom = Math.max(timeline.freshStartWeek, ...checked.map(weekNo => weekNo + 1));
  return {
    status,
    week,
    checkedIn,
    weeks,
    due: active && !checkedIn && elapsed >= FIRST_DUE_DAY,
    closesOn: endOf(week),
    nextOpensOn: active && week < CYCLE_WEEKS ? addDays(endOf(week), 1) : null,
    asksToPause: active && week - countsFrom >= MISSES_BEFORE_ASKING,
    retestWindow:
      active && week >= RETEST_NOTICE_WEEK
        ? [addDays(endOf(RETEST_WEEK - 1), 1), endOf(CYCLE_WEEKS)]
        : null,
  };
}

export const MOVES = ['pause', 'resume', 'carry_on', 'abandon'] as const;
export type Move = (typeof MOVES)[number];

/** Pauses, resumes, declines to pause, or abandons. A move that is already in effect changes nothing. */
export function applyMove<Kept extends Timeline>(timeline: Kept, move: Move, day: Day): Kept {
  const { status, week } = readCalendar(timeline, day);
  if (hasEnded(status)) return timeline;
  const { pauses, startsOn } = timeline;
  const last = pauses.at(-1);
  const earliest = last?.to ?? last?.from ?? startsOn;
  const on = day < earliest ? earliest : day;
  switch (move) {
    case 'pause':
      return status === 'paused'
        ? timeline
        : { ...timeline, pauses: [...pauses, { from: on, to: null }] };
    case 'resume':
      return {
        ...timeline,
        freshStartWeek: week,
        pauses: pauses.map(pause => ({ ...pause, to: pause.to ?? on })),
      };
    case 'carry_on':
      return { ...timeline, freshStartWeek: week };
    case 'abandon':
      return { ...timeline, abandonedOn: on };
  }
}

export function setTick<Kept extends Timeline>(
  timeline: Kept,
  day: Day,
  actionId: ActionId,
  done: boolean
): Kept {
  const others = (timeline.ticks[day] ?? []).filter(id => id !== actionId);
  return {
    ...timeline,
    ticks: { ...timeline.ticks, [day]: done ? [...others, actionId] : others },
  };
}

/** On how many of the seven days up to `day` an action was ticked. Paused days are skipped over. */
export function countTicks(timeline: Timeline, actionId: ActionId, day: Day): number {
  const since = countActiveDays(timeline, day) - WEEK_DAYS;
  const days = Object.entries(timeline.ticks).filter(
    ([date, ids]) =>
      date <= day && countActiveDays(timeline, date) > since && ids.includes(actionId)
  );
  return Math.min(days.length, WEEK_DAYS);
}

/** The share of the plan that was done. Doing more of one action does not make up for another. */
export function measureAdherence({ efforts }: Pick<CheckIn, 'efforts'>): number {
  const shares = efforts.map(({ done, planned }) => Math.min(1, done / planned));
  return shares.reduce((sum, share) => sum + share, 0) / Math.max(1, shares.length);
}
