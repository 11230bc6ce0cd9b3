import type { Period } from './period';
import type { Subjects } from '../language/lexicon';

/** What can be asked about a marker or a wearable measure. */
export type SubjectOperation =
  | 'value'
  | 'trend'
  | 'highest'
  | 'lowest'
  | 'best'
  | 'worst'
  | 'average'
  | 'total'
  | 'count'
  | 'list'
  | 'ratio'
  | 'range'
  | 'explain'
  | 'cause'
  | 'influence'
  | 'advice'
  | 'supplement'
  | 'effect'
  | 'retest'
  | 'doctor'
  | 'diagnosis';

/** What needs no such subject. */
export type OtherOperation =
  | 'starving'
  | 'medicine'
  | 'someoneElse'
  | 'flagged'
  | 'good'
  | 'changes'
  | 'overview'
  | 'priority'
  | 'tests'
  | 'symptom'
  | 'plan'
  | 'letter'
  | 'recall'
  | 'profile'
  | 'workout'
  | 'readiness'
  | 'food'
  | 'general'
  | 'unclear'
  | 'offTopic'
  | 'thanks'
  | 'greeting'
  | 'abilities';

export type Operation = SubjectOperation | OtherOperation;

export interface Question extends Subjects {
  /** The asking clause, normalised. */
  text: string;
  /** With the statements around it. */
  whole: string;
  /** False for a message that only states something. */
  asked: boolean;
  operation: Operation;
  periods: Period[];
  /** The tests named by their place, as `Array.at` counts. */
  draws: number[];
  /** A unit such as `mg/dL`, or a whole unit system. */
  unit: string | null;
}
