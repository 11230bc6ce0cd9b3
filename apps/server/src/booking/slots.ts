import { TZDate } from '@date-fns/tz';

import { addDays, dayIn } from '@vena/core/dates';
import {
  BOOKING_DAYS,
  FASTING_HOURS,
  parseHours,
  SLOT_MINUTES,
  type Location,
} from '@vena/core/shop';

const MINUTE_MS = 60_000;

/** The starts that the opening hours give, in milliseconds, leaving time to fast before the first. */
export function listStarts(
  { hours, timeZone }: Pick<Location, 'hours' | 'timeZone'>,
  now: Date
): number[] {
  const spans = parseHours(hours) ?? [];
  const today = dayIn(timeZone, now);
  const starts = new Set<number>();
  for (let ahead = 0; ahead <= BOOKING_DAYS; ahead++) {
    const day = new Date(addDays(today, ahead));
    const instantAt = (minutes: number) =>
      new TZDate(
        day.getUTCFullYear(),
        day.getUTCMonth(),
        day.getUTCDate(),
        0,
        minutes,
        timeZone
      ).getTime();
    for (const { from, to } of spans.filter(({ weekday }) => weekday === day.getUTCDay())) {
      const last = instantAt(to) - SLOT_MINUTES * MINUTE_MS;
      for (let start = instantAt(from); start <= last; start += SLOT_MINUTES * MINUTE_MS)
        starts.add(start);
    }
  }
  return [...starts]
    .filter(start => start >= now.getTime() + FASTING_HOURS * 60 * MINUTE_MS)
    .sort((a, b) => a - b);
}
