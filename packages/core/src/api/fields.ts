import { number, string, type NumberSchema, type StringSchema } from 'yup';

import { isDay, type Day } from '../dates';

/** Passed as yup's `context` by forms and routes alike: rules about dates need the member's day. */
export interface SchemaContext {
  today: Day;
}

export function todayOf(options: { context?: unknown }): Day {
  return (options.context as SchemaContext).today;
}

/** "1,250" is 1.25 to some people and 1250 to others. */
const READS_TWO_WAYS = /^[1-9]\d{0,2},\d{3}$/;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

function parseTyped(original: unknown): unknown {
  if (typeof original !== 'string') return original;
  const text = original.trim();
  if (text === '') return null;
  return DECIMAL.test(text) && !READS_TWO_WAYS.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** A number as JSON sends it or as a person types it, with a decimal point or comma. Blank is null. */
export function decimalField(): NumberSchema {
  return number()
    .transform((_cast: unknown, original: unknown) => parseTyped(original))
    .typeError(({ originalValue }: { originalValue: unknown }) =>
      typeof originalValue === 'string' && READS_TWO_WAYS.test(originalValue.trim())
        ? 'That comma could mean decimals or thousands. Use a point for decimals, and nothing for thousands.'
        : 'Enter a number, such as 4.2'
    )
    .test('finite', 'That number is too large', value => value == null || Math.abs(value) < 1e12);
}

export function dayField(): StringSchema {
  return string()
    .trim()
    .test(
      'day',
      'Enter a real date, as YYYY-MM-DD',
      value => value == null || (isDay(value) && value >= '1900')
    );
}

export function pastDayField(): StringSchema {
  return dayField().test(
    'past',
    'The date cannot be in the future',
    (value, { options }) => !isDay(value) || value <= todayOf(options)
  );
}

export function textField(maxLength: number): StringSchema {
  return string().trim().max(maxLength, `Keep it to ${maxLength} characters`);
}
