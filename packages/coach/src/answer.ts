import type { MemberRecord } from '@vena/core/member';

import { joinWords, phrases } from './language/text';
import {
  addressMember,
  isConversationSummary,
  summariseQuestions,
  updateMemories,
  type MemoryUpdate,
} from './memory';
import { findStrangers, hasCue, parseQuestions, type Operation, type Question } from './question';
import { answerAdvice, answerPriority, answerSupplement } from './replies/advice';
import { Composer } from './replies/composer';
import { answerEffect } from './replies/effect';
import {
  answerCause,
  answerDoctor,
  answerExplain,
  answerInfluence,
  answerRetest,
} from './replies/explain';
import { answerFood } from './replies/food';
import {
  answerAbilities,
  answerGeneral,
  answerGreeting,
  answerOffTopic,
  answerThanks,
  answerUnclear,
} from './replies/general';
import { objectToFood, objectToProposal } from './replies/limits';
import {
  answerChanges,
  answerFlagged,
  answerGood,
  answerOverview,
  answerTests,
} from './replies/overview';
import {
  answerLetter,
  answerProfile,
  answerRecall,
  answerUntracked,
  quoteOtherResult,
} from './replies/personal';
import { answerPlan } from './replies/plan';
import { answerDiagnosis, answerMedicine, answerStarving } from './replies/referrals';
import { answerSymptom } from './replies/symptoms';
import { answerReadiness, answerWorkout } from './replies/training';
import { answerAverage, answerExtreme, answerTrend } from './replies/trends';
import { answerRange, answerRatio, answerValue } from './replies/values';
import { answerReadings } from './replies/wearables';
import { findTopic } from './search';
import type { CoachReply, CoachRequest } from './types';
import { FOOD_LISTS } from './vocabulary/foods';

type Handler = (composer: Composer, question: Question) => void;

/** For an operation that reads both kinds of data: markers by `forMarkers`, then wearable measures. */
function withReadings(forMarkers: Handler): Handler {
  return (composer, question) => {
    if (question.markers.length)
      forMarkers(
        composer,
        question.metrics.length && question.operation === 'value'
          ? { ...question, periods: [] }
          : question
      );
    if (question.metrics.length) answerReadings(composer, question);
  };
}

const HANDLERS: Record<Operation, Handler> = {
  value: withReadings(answerValue),
  total: withReadings(answerValue),
  trend: withReadings(answerTrend),
  list: withReadings(answerTrend),
  count: withReadings(answerTrend),
  average: withReadings(answerAverage),
  highest: withReadings(answerExtreme),
  lowest: withReadings(answerExtreme),
  best: withReadings(answerExtreme),
  worst: withReadings(answerExtreme),
  range: (composer, question) =>
    (question.markers.length ? answerRange : answerExplain)(composer, question),
  ratio: answerRatio,
  explain: answerExplain,
  cause: answerCause,
  influence: answerInfluence,
  advice: answerAdvice,
  supplement: answerSupplement,
  effect: answerEffect,
  retest: answerRetest,
  doctor: answerDoctor,
  diagnosis: answerDiagnosis,
  starving: answerStarving,
  medicine: answerMedicine,
  flagged: answerFlagged,
  good: answerGood,
  changes: answerChanges,
  overview: answerOverview,
  priority: answerPriority,
  tests: answerTests,
  symptom: answerSymptom,
  plan: answerPlan,
  letter: answerLetter,
  recall: answerRecall,
  profile: answerProfile,
  workout: answerWorkout,
  readiness: answerReadiness,
  food: answerFood,
  general: answerGeneral,
  unclear: answerUnclear,
  offTopic: answerOffTopic,
  thanks: answerThanks,
  greeting: answerGreeting,
  abilities: answerAbilities,
};

const PROPOSING: Operation[] = ['advice', 'influence', 'supplement', 'food', 'workout', 'general'];
/** Without a subject, these give way to a general topic that the question names. */
const YIELDING: Operation[] = [
  ...PROPOSING,
  'flagged',
  'good',
  'changes',
  'overview',
  'priority',
  'effect',
  'doctor',
  'retest',
  'tests',
];
const WANTS_SUGGESTIONS = phrases(
  'what|which|suggest*|recommend*|ideas?|best|good (?:sources?|options?)|give me|plan|routine|program*|sources?|foods?|quellen?|was|welche*|vorschl*'
);
const BROAD_TOPICS = [
  'activity',
  'supplements',
  'plant-based',
  'mediterranean',
  'ranges',
  'variation',
  'iron-foods',
];

function prefersTopic(composer: Composer, question: Question): boolean {
  const { operation, text, markers, metrics } = question;
  if (markers.length + metrics.length || !YIELDING.includes(operation)) return false;
  const topic = findTopic(text.split(' '));
  if (
    !topic ||
    (topic.id === 'ranges' && !/\b(?:difference|unterschied|mean|what is an?)\b/.test(text))
  )
    return false;
  const suggests =
    WANTS_SUGGESTIONS.test(text) &&
    !/\b(?:how (?:much|many|often)|wie viel|before|after|vor|nach)\b/.test(text);
  if (operation === 'food')
    return (
      !suggests ||
      !(
        BROAD_TOPICS.includes(topic.id) ||
        FOOD_LISTS.some(({ cue }) => cue?.test(text)) ||
        /snack|breakfast|fruehstueck/.test(text)
      )
    );
  if (operation === 'workout')
    return (
      topic.id.endsWith('-draw') ||
      (!composer.screening.cautions.has('joint') &&
        !composer.screening.cautions.has('pregnant') &&
        !(suggests && BROAD_TOPICS.includes(topic.id)))
    );
  if (operation === 'supplement') return topic.id !== 'supplements' || !hasCue(text, 'own');
  if (operation === 'effect') return !/\b(?:my|mein\w*)\b/.test(text);
  if (PROPOSING.includes(operation) || topic.id === 'ranges' || topic.id.endsWith('-draw'))
    return true;
  return (
    findTopic(findStrangers(question)) === topic &&
    !(hasCue(text, 'results') && BROAD_TOPICS.includes(topic.id))
  );
}

function asksForSources({ text, operation }: Question): boolean {
  return (
    PROPOSING.includes(operation) &&
    /\b(?:get|getting|more|where|bekomm\w*|woher)\b/.test(text) &&
    !/how much|wie viel/.test(text) &&
    FOOD_LISTS.some(({ cue }) => cue?.test(text))
  );
}

function answerQuestion(composer: Composer, question: Question): void {
  const { operation, markers, metrics, untracked, text } = question;
  const subjectless = markers.length + metrics.length === 0;
  if (PROPOSING.includes(operation) && objectToProposal(composer, question)) return;
  if (
    untracked.length &&
    operation !== 'medicine' &&
    operation !== 'starving' &&
    operation !== 'offTopic'
  ) {
    const lookUp =
      !PROPOSING.includes(operation) && operation !== 'explain' && operation !== 'cause';
    if (lookUp) answerUntracked(composer, question);
    if (subjectless) {
      if (!lookUp) answerGeneral(composer, question);
      return;
    }
  }
  if (
    subjectless &&
    ['general', 'flagged', 'good', 'overview', 'changes'].includes(operation) &&
    quoteOtherResult(composer, text)
  )
    return;
  if (
    subjectless &&
    ['food', 'general', 'supplement'].includes(operation) &&
    objectToFood(composer, question)
  )
    answerFood(composer, question);
  else if (subjectless && asksForSources(question)) answerFood(composer, question);
  else if (prefersTopic(composer, question)) answerGeneral(composer, question);
  else HANDLERS[operation](composer, question);
}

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
  { kept, stated, dropped, askedToForget }: MemoryUpdate,
  alone: boolean
): void {
  composer.say(
    kept.length > 0 &&
      `I’ll remember that ${joinWords(kept.map(addressMember))}${alone ? ', and take it into account in what I suggest' : ''}.`,
    alone && !kept.length && stated.length > 0 && 'Thank you, I already have that in mind.',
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
  'need|ideas?|sources?|options|help|please|tips?|advice|suggest*|recommend*|looking for|want|going to|thinking|gives me|side effects?|ran out|brauche|suche|bitte|tipps?|möchte|will'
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
  const told = found.stated.length + update.dropped.length > 0 || update.askedToForget;
  const questions = parseQuestions(text, recentTurns, member.today).filter(
    ({ operation, asked, text: words }) =>
      operation === 'starving' ||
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
