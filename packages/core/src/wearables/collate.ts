import { dayIn, type Day } from '../dates';
import { wearableDaySchema, type WearableDayInput } from './schemas';
import type { WearableMetric } from './types';

export interface Sample {
  at: Date;
  value: number;
}

export interface Span {
  from: Date;
  to: Date;
}

/** What a phone's health store holds, from every app and device that writes to it. */
export interface StoreReadings {
  asleep: Span[];
  hrvMs: Sample[];
  restingHr: Sample[];
  /** One total a day, as the store itself adds it up: only it can tell a watch's steps from the phone's. */
  steps: Sample[];
}

/** Sleep that ends after 18:00 belongs to the night before the next day. */
const EVENING_MS = 6 * 3_600_000;

/** Minutes asleep, counting a stretch once however many sources recorded it. */
function sleepSamples(asleep: Span[]): Sample[] {
  let counted = 0;
  return [...asleep]
    .sort((a, b) => a.from.getTime() - b.from.getTime())
    .map(({ from, to }) => {
      const fresh = Math.max(0, to.getTime() - Math.max(from.getTime(), counted));
      counted = Math.max(counted, to.getTime());
      return { at: new Date(to.getTime() + EVENING_MS), value: fresh / 60_000 };
    });
}

/** A row for each day of `[first, last]` that has a reading. A figure that cannot be right is left out. */
export function collateDays(
  readings: StoreReadings,
  source: string,
  timeZone: string | null,
  [first, last]: [Day, Day]
): WearableDayInput[] {
  const days = new Map<Day, WearableDayInput>();
  function add(metric: WearableMetric, samples: Sample[], averaged: boolean): void {
    const byDay = new Map<Day, number[]>();
    for (const { at, value } of samples) {
      const date = dayIn(timeZone, at);
      if (date >= first && date <= last) byDay.set(date, [...(byDay.get(date) ?? []), value]);
    }
    for (const [date, values] of byDay) {
      const value = Math.round(
        values.reduce((sum, each) => sum + each) / (averaged ? values.length : 1)
      );
      const day = { date, source, ...days.get(date), [metric]: value };
      if (value > 0 && wearableDaySchema.isValidSync(day, { context: { today: last } }))
        days.set(date, day);
    }
  }
  add('sleepMin', sleepSamples(readings.asleep), false);
  add('hrvMs', readings.hrvMs, true);
  add('restingHr', readings.restingHr, true);
  add('steps', readings.steps, false);
  return [...days.values()].sort((a, b) => a.date.localeCompare(b.date));
}
