import { array, object, type InferType } from 'yup';

import { decimalField, pastDayField, textField } from '../api';

export const MAX_WEARABLE_DAYS = 2000;

function reading(low: number, high: number, unit: string) {
  const message = `Enter ${low} to ${high} ${unit}`;
  return decimalField().min(low, message).max(high, message).nullable();
}

export const wearableDaySchema = object({
  date: pastDayField().required('Enter the date'),
  sleepMin: reading(0, 1440, 'minutes'),
  hrvMs: reading(1, 500, 'ms'),
  restingHr: reading(20, 220, 'beats a minute'),
  steps: reading(0, 200_000, 'steps'),
  source: textField(40).default('manual'),
});

export const wearablesSchema = object({
  days: array(wearableDaySchema.required())
    .required('Send the days')
    .max(MAX_WEARABLE_DAYS, `Send at most ${MAX_WEARABLE_DAYS} days at a time`),
});

export type WearableDayInput = InferType<typeof wearableDaySchema>;
