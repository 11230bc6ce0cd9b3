import type { Memory } from '@vena/core/member';

import { unique } from '../language/text';
import { hasCue, type Question } from '../question';
import { METRICS } from '../replies/readings';
import { findSymptoms } from '../vocabulary/symptoms';

/** Summaries start with "Asked", so that nothing in them is taken for a fact about the member. */
export function isConversationSummary({ summary }: Memory): boolean {
  return summary.startsWith('Asked ');
}

function summarise({ operation, markers, metrics, whole }: Question): string[] {
  const subjects = [
    ...markers.filter(({ condition }) => !condition).map(({ label }) => label),
    ...metrics.map(metric => METRICS[metric].name),
  ];
  if (operation === 'advice' && !/\btreatments?\b/.test(whole))
    return subjects.map(subject => `Asked how to improve their ${subject}.`);
  if (operation === 'symptom' && hasCue(whole, 'own'))
    return findSymptoms(whole).map(
      ({ label }) => `Asked whether their results could explain ${label}.`
    );
  return [];
}

const MAX_PER_MESSAGE = 2;

/** What was worked on in a message that was more than a look-up, unless that is already remembered. */
export function summariseQuestions(questions: Question[], memories: Memory[]): string[] {
  return unique(questions.flatMap(summarise))
    .slice(0, MAX_PER_MESSAGE)
    .filter(summary => !memories.some(memory => memory.summary === summary));
}
