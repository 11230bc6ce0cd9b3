import { sideOfRange } from '@vena/core/knowledge';
import { MARKERS } from '@vena/core/markers';
import type { MemberRecord } from '@vena/core/member';

import { nameOf } from './language/lexicon';
import { Composer } from './replies/composer';
import { findFlagged } from './replies/overview';
import { summariseRecent } from './replies/readings';
import { isPlural } from './replies/wording';

const SUGGESTIONS = 4;

/** Questions worth asking, given this member's own data. */
export function suggestQuestions(member: MemberRecord): string[] {
  const composer = new Composer(member);
  const flagged = findFlagged(composer);
  const [first] = flagged;
  const second = flagged.find(
    ({ series }) => first && MARKERS[series].group !== MARKERS[first.series].group
  );
  const habit = member.habits.find(({ kind }) => kind === 'supplement');
  return [
    first &&
      (first.critical
        ? `What does my ${nameOf(first.series)} result mean?`
        : `How can I ${sideOfRange(first) === 'low' ? 'raise' : 'lower'} my ${nameOf(first.series)}?`),
    second &&
      `Why ${isPlural(second.series) ? 'are' : 'is'} my ${nameOf(second.series)} ${sideOfRange(second) ?? 'flagged'}?`,
    member.tests.length > 1 && 'What has changed since my last test?',
    summariseRecent(composer, 'sleepMin') && 'How has my sleep changed this week?',
    habit && 'Did my supplement work?',
    member.tests.length > 0 && 'Summarise my latest results',
    member.tests.length > 0 ? 'When should I retest?' : 'How do I prepare for a blood test?',
    'Suggest some workouts for this week',
    'How much sleep do I need?',
    'What does LDL cholesterol tell you?',
  ]
    .filter(question => typeof question === 'string')
    .slice(0, SUGGESTIONS);
}
