import type { Day } from '@vena/core/dates';

import { findSubjects } from '../language/lexicon';
import { readWords } from '../language/spelling';
import type { Turn } from '../types';
import { splitClauses } from './clauses';
import { resolve } from './resolve';
import { hasSubject } from './stray';
import type { Operation, Question } from './types';

export { hasCue } from './operation';
export { findStrangers } from './stray';
export type * from './types';
const REMEMBERED_TURNS = 12;

/** The end of a long message holds its question, and reading no more keeps a follow-up quick. */
const REMEMBERED_CHARACTERS = 400;

const KEEPS_FOCUS: Operation[] = ['thanks', 'greeting', 'abilities', 'offTopic', 'recall'];

const FINDS_SUBJECTS: Operation[] = ['flagged', 'priority', 'symptom', 'changes', 'overview'];

function parseMessage(text: string, earlier: Question | undefined, today: Day): Question[] {
  let focus = earlier;
  return splitClauses(text).map(clause => {
    const question = resolve(clause, focus, today);
    if (!KEEPS_FOCUS.includes(question.operation)) focus = question;
    return question;
  });
}

/** The last question with a subject in it, from which a follow-up takes what it leaves out. */
function findFocus(turns: Turn[], today: Day): Question | undefined {
  let focus: Question | undefined;
  for (const { role, text } of turns.slice(-REMEMBERED_TURNS)) {
    if (role === 'user') {
      focus =
        parseMessage(text.slice(-REMEMBERED_CHARACTERS), focus, today).findLast(
          ({ operation }) => !KEEPS_FOCUS.includes(operation)
        ) ?? focus;
    } else if (focus && !hasSubject(focus) && FINDS_SUBJECTS.includes(focus.operation)) {
      // After "what is out of range?", "them" means the markers that the reply led with.
      const named = findSubjects(readWords(text.split('\n\n')[0] ?? '')).markers.filter(
        ({ condition, series }) => !condition && series.length === 1
      );
      focus = {
        ...focus,
        markers: named.slice(
          0,
          focus.operation === 'priority' || focus.operation === 'symptom' ? 1 : 4
        ),
        draws: [],
        periods: [],
      };
    }
  }
  return focus;
}

/** Each question of a message, with its subjects, operation, period and unit filled in from the conversation. */
export function parseQuestions(text: string, recentTurns: Turn[], today: Day): Question[] {
  return parseMessage(text, findFocus(recentTurns, today), today);
}
