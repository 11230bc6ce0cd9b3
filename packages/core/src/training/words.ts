import { addDays, type Day } from '../dates';
import type { PlanSession, Sport } from './types';

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
export const SESSION_NAMES: Record<PlanSession['type'], string> = {
  run: 'Run',
  ride: 'Ride',
  strength: 'Strength',
  mobility: 'Mobility',
  rest: 'Rest',
};
/** How far back the Training tab reaches. */
export const PAST_WEEKS = 12;

/** Monday is 0. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

export function nameWeekday(day: Day): string {
  return WEEKDAYS[weekdayOf(day)] ?? '';
}

export function mondayOf(day: Day): Day {
  return addDays(day, -weekdayOf(day));
}

/** The seven days of the week that holds this day. */
export function listWeek(day: Day): Day[] {
  return WEEKDAYS.map((_name, offset) => addDays(mondayOf(day), offset));
}

export function describeSession({ type, targetMin }: PlanSession): string {
  return type === 'rest' ? SESSION_NAMES.rest : `${SESSION_NAMES[type]}, ${targetMin} min`;
}

/** "5:07", or "1:05:07" from an hour. */
export function formatClock(seconds: number): string {
  const whole = Math.floor(seconds);
  const pad = (part: number): string => String(part).padStart(2, '0');
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}

/** Rounded down, so that a kilometre never shows before its cue. */
export function formatDistance(metres: number): string {
  return `${(Math.floor(metres / 10) / 100).toFixed(2)} km`;
}

const LEAST_FOR_PACE_M = 50;

/** The average: time for a kilometre on foot, and speed on a bicycle. */
export function formatPace(type: Sport, metres: number, seconds: number): string {
  if (metres < LEAST_FOR_PACE_M || seconds <= 0) return '—';
  return type === 'run'
    ? `${formatClock(Math.round((seconds / metres) * 1000))} /km`
    : `${((metres / seconds) * 3.6).toFixed(1)} km/h`;
}
