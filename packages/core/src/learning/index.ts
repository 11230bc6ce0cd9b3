import { object } from 'yup';

import { decimalField } from '../api';
import { COURSES } from './courses';
import { EXPLAINERS } from './explainers';
import type { Lesson, Progress } from './types';

export type * from './types';

export const LESSONS: Lesson[] = [...COURSES, ...EXPLAINERS];

export function findLesson(id: string): Lesson | undefined {
  return LESSONS.find(lesson => lesson.id === id);
}

const WORDS_A_MINUTE = 130;

export function minutesOf({ parts }: Lesson): number {
  return Math.ceil(parts.flatMap(({ text }) => text.split(' ')).length / WORDS_A_MINUTE);
}

export const progressSchema = object({
  percent: decimalField().integer().min(0).max(100).required(),
});

export function withProgress(progress: Progress, id: string, percent: number): Progress {
  return { ...progress, [id]: Math.max(percent, progress[id] ?? 0) };
}
