import { array, boolean, number, object, string, type InferType } from 'yup';

import { dayField, textField, todayOf } from '../api';
import { isDay } from '../dates';
import { MARKER_CODES, SERIES_CODES } from '../markers';
import { QUEUES, URGENCIES } from './types';

export const MAX_LETTER_LENGTH = 10_000;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_QUESTIONS = 10;
export const MAX_REPLIES = 200;

const markerList = array(string().oneOf(MARKER_CODES).required()).max(MARKER_CODES.length);

/** Saved as it is typed, so anything may still be empty. */
export const draftSchema = object({
  text: string().max(MAX_LETTER_LENGTH).default(''),
  urgency: string().oneOf(URGENCIES).default('routine'),
  questions: array(string().max(500).defined()).max(MAX_QUESTIONS).default([]),
  retestDate: dayField().nullable().default(null),
  retestMarkers: markerList.default([]),
  revision: number().integer(),
});

export const letterSchema = object({
  text: textField(MAX_LETTER_LENGTH).required('Write the letter'),
  /** Left out, it is urgent for a critical value and routine otherwise. */
  urgency: string().oneOf(URGENCIES),
  questions: array(textField(500).required('Write the question, or remove it'))
    .max(MAX_QUESTIONS)
    .default([]),
  retestDate: dayField()
    .nullable()
    .default(null)
    .test(
      'ahead',
      'The retest date has passed',
      (day, { options }) => !isDay(day) || day >= todayOf(options)
    ),
  /** Left out, a retest covers the results under review. */
  retestMarkers: markerList,
  /** The case's revision that the doctor read. If the member has corrected the test since, the letter is refused. */
  revision: number().integer(),
});

export const doctorMessageSchema = object({
  kind: string()
    .oneOf(['message', 'question', 'addendum'] as const)
    .default('message'),
  text: textField(MAX_MESSAGE_LENGTH).required('Write the message'),
  revision: number().integer(),
});

export const replySchema = object({
  text: textField(MAX_MESSAGE_LENGTH).required('Write your reply'),
  replyTo: string().uuid().nullable().default(null),
});

/** How far the member has read: the count of messages shown, so that one arriving meanwhile stays unread. */
export const readSchema = object({ messages: number().integer().min(0) });

export const flaggedMarkersSchema = object({ markers: markerList.required() });
export const flagResultSchema = object({ series: string().oneOf(SERIES_CODES).required() });

/** Takes a case out of a follow-up queue, with a note of how it was dealt with. */
export const settleSchema = object({
  queue: string().oneOf(QUEUES).required(),
  note: textField(500).required('Say how this was dealt with'),
  revision: number().integer(),
});

export const queueQuerySchema = object({
  queue: string().oneOf(QUEUES).default('review'),
  search: textField(254),
  mine: boolean(),
  cursor: string().max(200),
});

export const pageQuerySchema = queueQuerySchema.pick(['cursor']);

export const accessQuerySchema = object({ cursor: string().matches(/^\d{1,18}$/, 'Not a cursor') });

export type SettleInput = InferType<typeof settleSchema>;
export type LetterInput = InferType<typeof letterSchema>;
export type DoctorMessageInput = InferType<typeof doctorMessageSchema>;
export type ReplyInput = InferType<typeof replySchema>;
export type QueueQuery = InferType<typeof queueQuerySchema>;

export const notificationsQuerySchema = object({ pending: boolean() });
