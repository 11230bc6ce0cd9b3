import { joinWithAnd } from '@vena/core/knowledge';
import type { MemberRecord } from '@vena/core/member';

import { phrases } from './language/text';
import {
  addressMember,
  isConversationSummary,
  summariseQuestions,
  updateMemories,
  type MemoryUpdate,
} from './memory';
import { parseQuestions } from './question';
import { Composer } from './replies/composer';
import { answerAbilities } from './replies/general';
import { answerQuestion } from './route';
import { findTopic } from './search';
import type { CoachReply, CoachRequest } from './types';
import { EXTRA_DOSE } from './vocabulary/medicines';

/** The member as they are once this message's facts are kept, so that the reply already respects them. */
function applyUpdate(
  member: MemberRecord,
  { kept, replaced, dropped }: MemoryUpdate
): MemberRecord {
  const staying = member.memories.filter(
    memory => !replaced.includes(memory) && !dropped.includes(memory)
  );
  return { ...member, memories: [...staying, ...kept.map(summary => ({ id: '', summary }))] };
}

function acknowledge(
  composer: Composer,
  { kept, stated, dropped, askedToForget, denied }: MemoryUpdate,
  alone: boolean
): void {
  composer.say(
    kept.length > 0 &&
      `I’ll remember that ${joinWithAnd(kept.map(addressMember))}${alone ? ', and take it into account in what I suggest' : ''}.`,
    alone && !kept.length && stated.length > 0 && 'Thank you, I already have that in mind.',
    alone && denied && !stated.length && !dropped.length && 'Thank you, that is good to know.',
    // What was forgotten is not repeated, or the reply would carry it into the history.
    dropped.length > 0 &&
      `I have deleted ${dropped.length > 1 ? `${dropped.length} memories` : 'that memory'} and will no longer use ${dropped.length > 1 ? 'them' : 'it'}.`,
    askedToForget &&
      !dropped.length &&
      'I found no memory like that. You can see and delete each one under Memories.'
  );
}

/** Makes a request of a message that states a fact and asks no question. */
const REQUEST = phrases(
  'need|ideas?|sources?|options|help|please|tips?|advice|suggest*|recommend*|looking for|want|going to|thinking|gives me|side effects?|ran out|stopping|quitting|coming off|doubling|halving|skipping|cutting|upping|dropping|switching|decided|plan|ill|considering|wean*|setze|höre|überlege|abzusetzen|absetzen|brauche|suche|bitte|tipps?|möchte|will'
);

/** A change that the member has already made to a medicine is answered even where nothing is asked. */
const LAPSE = phrases(
  'skipped|missed|doubled|halved|stopped|quit|(?:not|havent) (?:been )?tak(?:en|ing)|abgesetzt|weggelassen|halbiert|verdoppelt|ausgelassen'
);

const MAX_SUMMARIES = 20;

const MAX_MEMORIES = 100;

/** The oldest summaries, which make room for new ones. A lasting fact goes only when the member deletes it. */
function findOverflow({ memories }: MemberRecord, added: number): string[] {
  const summaries = memories.filter(isConversationSummary);
  return summaries
    .slice(0, Math.max(0, Math.min(added, summaries.length + added - MAX_SUMMARIES)))
    .map(({ id }) => id);
}

/** Answers one message from the member's own data and the knowledge base. Emergencies are screened before this. */
export function answer({ text, member, recentTurns }: CoachRequest): CoachReply {
  const found = updateMemories(text, member);
  const full =
    member.memories.length - found.replaced.length - found.dropped.length + found.kept.length >
    MAX_MEMORIES;
  const composer = new Composer(applyUpdate(member, found));
  const update = full ? { ...found, kept: [], stated: [], replaced: [] } : found;
  const told =
    found.stated.length + update.dropped.length > 0 || update.askedToForget || update.denied;
  const questions = parseQuestions(text, recentTurns, member.today).filter(
    ({ operation, asked, text: words }) =>
      operation === 'starving' ||
      (operation === 'medicine' && (LAPSE.test(words) || EXTRA_DOSE.test(words))) ||
      !told ||
      (!update.askedToForget && (asked || REQUEST.test(words) || operation === 'symptom'))
  );
  const substantial = questions.filter(
    ({ operation }) => !['thanks', 'greeting', 'general', 'unclear', 'offTopic'].includes(operation)
  );
  for (const question of questions) {
    const filler =
      !substantial.includes(question) &&
      substantial.length > 0 &&
      (question.operation !== 'general' || !findTopic(question.rest));
    const repeated =
      question.operation === 'medicine' &&
      question !== questions.find(({ operation }) => operation === 'medicine');
    if (!filler && !repeated) answerQuestion(composer, question);
  }
  acknowledge(composer, update, composer.isEmpty);
  composer.say(
    full &&
      found.kept.length > 0 &&
      'I can’t keep any more memories until you delete some under Memories.'
  );
  if (composer.isEmpty) answerAbilities(composer);

  const summaries = told || full ? [] : summariseQuestions(questions, member.memories);
  return {
    ...composer.finish(),
    remember: [...update.kept, ...summaries],
    forget: [
      ...[...update.replaced, ...update.dropped].map(({ id }) => id),
      ...findOverflow(member, summaries.length),
    ],
  };
}
