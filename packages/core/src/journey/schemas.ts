import {
  boolean,
  mixed,
  number,
  object,
  string,
  type AnyObject,
  type InferType,
  type NumberSchema,
  type Schema,
} from 'yup';

import { pastDayField, textField } from '../api';
import { CYCLE_WEEKS, MOVES } from './calendar';
import { BARRIERS } from './types';

export const MAX_NOTE_LENGTH = 1000;

function wholeNumber(min: number, max: number, message: string): NumberSchema<number> {
  return number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .required(message);
}

/** An object from action ids to values of one kind. */
function byAction<Value>(
  allowed: readonly Value[],
  message: string
): Schema<Record<string, Value>, AnyObject, object, 'd'> {
  const isTable = (table: unknown): table is Record<string, Value> =>
    typeof table === 'object' &&
    table !== null &&
    !Array.isArray(table) &&
    Object.values(table).every(value => allowed.includes(value as Value));
  return mixed(isTable)
    .typeError(message)
    .defined()
    .default(() => ({}));
}

const rating = wholeNumber(1, 5, 'Choose from 1 to 5');

export const checkInSchema = object({
  weekNo: wholeNumber(1, CYCLE_WEEKS, 'A cycle has weeks 1 to 12'),
  /** The day on which it was filled in, where that was not today. */
  filledOn: pastDayField(),
  adherence: byAction<number>(
    [0, 1, 2, 3, 4, 5, 6, 7],
    'Count the days for each action, from 0 to 7'
  ),
  barriers: byAction(BARRIERS, 'Choose one of the listed reasons'),
  mood: rating,
  energy: rating,
  sleep: rating,
  note: textField(MAX_NOTE_LENGTH).nullable(),
});

export type CheckInInput = InferType<typeof checkInSchema>;

export const tickSchema = object({
  date: pastDayField().required('Give the day'),
  actionId: textField(60).required('Name the action'),
  done: boolean().required('Say whether it was done'),
});

export type TickInput = InferType<typeof tickSchema>;

export const moveSchema = object({
  move: string().oneOf(MOVES).required(),
  on: pastDayField(),
});

export const swapSchema = object({
  actionId: textField(60).required('Name the action'),
  /** Without it, the best alternative. */
  forActionId: textField(60),
});
