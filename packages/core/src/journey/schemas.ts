import {
  boolean,
  lazy,
  number,
  object,
  string,
  type InferType,
  type Lazy,
  type NumberSchema,
  type Schema,
} from 'yup';

import { pastDayField, textField } from '../api';
import { CYCLE_WEEKS, MOVES } from './calendar';
import { BARRIERS } from './types';

export const MAX_NOTE_LENGTH = 1000;
const MAX_ACTIONS_NAMED = 20;

function wholeNumber(min: number, max: number, message: string): NumberSchema<number> {
  return number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .required(message);
}

/** An object from action ids to values of one kind. */
function byAction<Value>(field: Schema<Value>): Lazy<Record<string, Value>> {
  return lazy((value: unknown) => {
    const ids = value && typeof value === 'object' ? Object.keys(value) : [];
    const fields = Object.fromEntries(ids.slice(0, MAX_ACTIONS_NAMED).map(id => [id, field]));
    return object(fields).typeError('Give one answer for each action').default({});
  }) as Lazy<Record<string, Value>>;
}

const rating = wholeNumber(1, 5, 'Choose from 1 to 5');

export const checkInSchema = object({
  weekNo: wholeNumber(1, CYCLE_WEEKS, 'A cycle has weeks 1 to 12'),
  /** The day on which it was filled in, where that was not today. */
  filledOn: pastDayField(),
  adherence: byAction(wholeNumber(0, 7, 'Count the days, from 0 to 7')),
  barriers: byAction(string().oneOf(BARRIERS, 'Choose one of the listed reasons').required()),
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
