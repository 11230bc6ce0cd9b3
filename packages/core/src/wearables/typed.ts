import type { InferType, NumberSchema } from 'yup';

import { decimalField } from '../api';
import { wearableDaySchema, type WearableDayInput } from './schemas';
import { WEARABLE_METRICS, type WearableDay } from './types';

const CLOCK = /^\s*(\d{1,2})\s*[:h]\s*([0-5]\d)?\s*m?\s*$/i;
const GROUPED = /^\s*\d{1,3}([., ]\d{3})+\s*$/;
const STEPS_MESSAGE = 'Enter a whole number, such as 8430';
const SLEEP_MESSAGE = 'Enter 0 to 24 hours, such as 7:30 or 7.5';

/** A day as a person copies it from a watch: sleep in hours, and steps with any thousands mark. */
export const typedDaySchema = wearableDaySchema.pick(['date', 'hrvMs', 'restingHr']).shape({
  sleep: decimalField()
    .transform((cast: unknown, typed: unknown) => {
      const clock = CLOCK.exec(String(typed));
      return clock ? Number(clock[1]) + Number(clock[2] ?? 0) / 60 : cast;
    })
    .typeError(SLEEP_MESSAGE)
    .min(0, SLEEP_MESSAGE)
    .max(24, SLEEP_MESSAGE)
    .nullable(),
  steps: (wearableDaySchema.fields.steps as NumberSchema<number | null | undefined>)
    .transform((cast: unknown, typed: unknown) =>
      typeof typed === 'string' && GROUPED.test(typed) ? Number(typed.replace(/\D/g, '')) : cast
    )
    .typeError(STEPS_MESSAGE)
    .integer(STEPS_MESSAGE),
});

export function writeTypedDay(
  day: WearableDay | undefined
): Record<'sleep' | 'hrvMs' | 'restingHr' | 'steps', string> {
  const minutes = day?.sleepMin == null ? null : Math.round(day.sleepMin);
  return {
    sleep:
      minutes === null
        ? ''
        : `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
    hrvMs: String(day?.hrvMs ?? ''),
    restingHr: String(day?.restingHr ?? ''),
    steps: String(day?.steps ?? ''),
  };
}

/** Only what differs from `old`, so that a blank field erases nothing unseen. Null if nothing does. */
export function readTypedDay(
  { date, sleep, ...rest }: InferType<typeof typedDaySchema>,
  old?: WearableDay
): WearableDayInput | null {
  const typed = { ...rest, sleepMin: sleep == null ? null : Math.round(sleep * 60) };
  const changed = WEARABLE_METRICS.filter(
    metric => (typed[metric] ?? null) !== (old?.[metric] ?? null)
  );
  if (!changed.length) return null;
  return {
    date,
    source: old?.source ?? 'manual',
    ...Object.fromEntries(changed.map(metric => [metric, typed[metric] ?? null])),
  };
}
