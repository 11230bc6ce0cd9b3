import { phrases } from './language/text';
import { findStrangers, hasCue, type Operation, type Question } from './question';
import { answerAdvice, answerPriority } from './replies/advice';
import { answerChanges } from './replies/changes';
import type { Composer } from './replies/composer';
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
import { answerFlagged, answerGood, answerOverview, answerTests } from './replies/overview';
import {
  answerLetter,
  answerProfile,
  answerRecall,
  answerUntracked,
  quoteOtherResult,
} from './replies/personal';
import { answerPlan } from './replies/plan';
import { answerRange } from './replies/ranges';
import { answerRatio } from './replies/ratios';
import {
  answerDiagnosis,
  answerMedicine,
  answerSomeoneElse,
  answerStarving,
  answerUnjudged,
  deferToCritical,
} from './replies/referrals';
import { answerSupplement } from './replies/supplements';
import { answerSymptom } from './replies/symptoms';
import { answerReadiness, answerWorkout } from './replies/training';
import { answerAverage, answerExtreme, answerTrend } from './replies/trends';
import { answerValue } from './replies/values';
import { answerReadings } from './replies/wearables';
import { findTopic } from './search';
import { FOOD_LISTS } from './vocabulary/foods';
import { UNJUDGED } from './vocabulary/illnesses';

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
  someoneElse: answerSomeoneElse,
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
  // "What causes jerking during exercise?" names training, but asks for no plan.
  const foreign = findStrangers(question).length >= (operation === 'supplement' ? 1 : 2);
  if (
    foreign &&
    (operation === 'supplement' ||
      (!topic && PROPOSING.includes(operation) && hasCue(text, 'cause', 'explain')))
  )
    return true;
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
    /\b(?:get|getting|more|where|enough|bekomm\w*|komme?|woher|decke?n?|genug)\b/.test(text) &&
    !/how much|wie viel/.test(text) &&
    FOOD_LISTS.some(({ cue }) => cue?.test(text))
  );
}

const GIVES_ADVICE: Operation[] = [
  'advice',
  'supplement',
  'food',
  'workout',
  'readiness',
  'priority',
];
const KEEPS_ITS_ANSWER: Operation[] = ['medicine', 'starving', 'offTopic'];

const MAY_NAME_OTHER_RESULT: Operation[] = [
  'general',
  'unclear',
  'flagged',
  'good',
  'overview',
  'changes',
];

/** Whether the answer hangs on an illness that the coach knows too little about. */
function needsClinician(composer: Composer, { text, whole, operation }: Question): boolean {
  const afterInjury =
    operation === 'workout' &&
    composer.screening.cautions.has('joint') &&
    !/stroke|hernia|schlaganfall/.test(whole);
  const covered =
    operation === 'general' ||
    operation === 'influence' ||
    /\b(?:prevent\w*|avoid getting|risk|contribute|cause)\b/.test(text);
  return UNJUDGED.test(whole) && !afterInjury && !covered;
}

const TRAINING_TOPICS = ['activity', 'steps', 'strength', 'intervals', 'easy-cardio', 'warm-up'];

/** General advice on training does not hold with an injury or in pregnancy. */
function needsOwnTraining(
  { screening: { cautions } }: Composer,
  { operation, text }: Question
): boolean {
  return (
    PROPOSING.includes(operation) &&
    (cautions.has('joint') || cautions.has('pregnant')) &&
    TRAINING_TOPICS.includes(findTopic(text.split(' '))?.id ?? '')
  );
}

function answerWithoutSubject(composer: Composer, question: Question): void {
  const { operation, text } = question;
  if (MAY_NAME_OTHER_RESULT.includes(operation) && quoteOtherResult(composer, text)) return;
  const refused =
    ['food', 'general', 'supplement'].includes(operation) && objectToFood(composer, question);
  if (refused || asksForSources(question)) answerFood(composer, question);
  else if (needsOwnTraining(composer, question)) answerWorkout(composer, question);
  else if (prefersTopic(composer, question)) answerGeneral(composer, question);
  else HANDLERS[operation](composer, question);
}

export function answerQuestion(composer: Composer, question: Question): void {
  const { operation, markers, metrics, untracked } = question;
  const proposes = PROPOSING.includes(operation);
  if (GIVES_ADVICE.includes(operation) && deferToCritical(composer)) return;
  if (proposes && objectToProposal(composer, question)) return;
  if (proposes && needsClinician(composer, question)) {
    answerUnjudged(composer);
    return;
  }
  const lookUp = !proposes && operation !== 'explain' && operation !== 'cause';
  const unknown = untracked.length > 0 && !KEEPS_ITS_ANSWER.includes(operation);
  if (unknown && lookUp) answerUntracked(composer, question);
  if (markers.length + metrics.length) HANDLERS[operation](composer, question);
  else if (!unknown) answerWithoutSubject(composer, question);
  else if (!lookUp) answerGeneral(composer, question);
}
