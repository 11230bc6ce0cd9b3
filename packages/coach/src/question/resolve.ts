import type { Day } from '@vena/core/dates';

import { findSubjects, type Subjects } from '../language/lexicon';
import { phrases, toWords } from '../language/text';
import { findTopic } from '../search';
import { type Clause } from './clauses';
import { followUp, leansOnEarlier, repeatFor, withSubjects } from './followUp';
import { findGuard, hasCue, readOtherOperation, type Parsed } from './operation';
import { findDraws, findPeriods } from './period';
import { findWantedUnit } from './quantity';
import {
  findNouns,
  findStrangers,
  hasSubject,
  isAboutSomethingElse,
  isSmallTalk,
  readSubjectOperation,
} from './stray';
import type { Operation, Question } from './types';
import { findSymptoms } from '../vocabulary/symptoms';

function parseClause({ ask: text, context, asked }: Clause, today: Day): Parsed {
  const whole = `${context} ${text}`.trim();
  return {
    ...findSubjects(text),
    text,
    whole,
    asked,
    periods: findPeriods(text, today),
    draws: findDraws(text),
    unit: findWantedUnit(text) ?? findWantedUnit(context),
  };
}

/** "Is everything fine apart from cholesterol?" names the one marker that it does not ask about. */
const THE_REST = phrases(
  '(?:everything|anything|else|rest|all|alles|sonst|etwas|noch) ~ (?:apart from|besides|other than|aside from|except|außer(?!halb)|abgesehen)|(?:apart from|besides|other than|aside from|except|außer|abgesehen) ~ (?:everything|anything|else|rest|alles|sonst|etwas|noch)'
);

const BLAMES = phrases(
  '(?:is|could|might) (?:it|that|this) (?:be )?(?:my|the|down to|because|from|low|high)|liegt (?:das|es)|(?:ist|kann) (?:das|es) (?:mein*|die|am|an)'
);

const NEW_QUESTION = phrases('whats|what is|hows|how is|wie ist mein*');

/** A clause that names its subject may still take the operation, period or unit from before. */
function resolveNamed(
  parsed: Parsed,
  { ask, context }: Clause,
  earlier: Question | undefined
): Question {
  const operation = readSubjectOperation(parsed);
  const { markers, metrics, draws, periods } = parsed;
  const length = toWords(ask).length;
  const joins = hasCue(ask, 'continuation') || hasCue(context, 'continuation');
  if (earlier && hasSubject(earlier)) {
    const sameMeasure = metrics.length > 0 && earlier.metrics.join() === metrics.join();
    if (operation && sameMeasure && !periods.length && length <= 3)
      return { ...parsed, periods: earlier.periods, operation };
    if (!operation && (joins || length <= 2) && !NEW_QUESTION.test(ask))
      return repeatFor(parsed, earlier);
    const pointsBack =
      hasCue(ask, 'compare', 'ratio') &&
      (hasCue(ask, 'pointer') ||
        /^(?:and |und )?(?:compared|vs|against|im vergleich|verglichen)/.test(ask)) &&
      markers.length === 1 &&
      !draws.length &&
      !periods.length;
    if (pointsBack && earlier.markers.length)
      return {
        ...parsed,
        markers: [...earlier.markers, ...markers],
        operation: operation === 'ratio' ? 'ratio' : 'value',
      };
  }
  // "My ferritin is low, but is my haemoglobin too?" is about both.
  const both = joins && (operation ?? 'value') === 'value';
  return {
    ...parsed,
    markers: both ? [...findSubjects(context).markers, ...markers] : markers,
    operation: operation ?? 'value',
  };
}

/** "My LDL is high. What should I eat?": the subject is in the statements around the question. */
function resolveStated(parsed: Parsed, clause: Clause, stated: Subjects, today: Day): Question {
  const joined = withSubjects(parsed, stated);
  const whole = withSubjects(
    parseClause({ ...clause, ask: parsed.whole, context: '' }, today),
    stated
  );
  const own = readSubjectOperation(joined);
  const aboutSymptom =
    findSymptoms(clause.context).length > 0 &&
    (own === 'cause' || own === 'influence' || own === 'explain');
  if (own && own !== 'value' && !aboutSymptom) {
    return {
      ...joined,
      operation: own,
      periods: joined.periods.length || stated.markers.length ? joined.periods : whole.periods,
    };
  }
  const operation = readSubjectOperation(whole) ?? 'value';
  return { ...whole, text: own && operation === 'value' ? joined.text : whole.text, operation };
}

/** Their cues are everyday words, so "how do I fix my bike" has the form of a request for advice. */
const VAGUE: Operation[] = [
  'overview',
  'advice',
  'flagged',
  'good',
  'changes',
  'effect',
  'priority',
];

const PER_TEST: Operation[] = ['flagged', 'overview', 'good'];

const OWN_RESULTS = phrases(
  '(?:my|mein*|the|these|latest) (?:\\w+ )?(?:results?|bloods|blood (?:tests?|work|panel|say|show|look)|blood$|bloodwork|labs|markers|numbers|values|report|werten?|blutbild|befund|ergebnis*)'
);

function readWithoutSubject(parsed: Parsed, earlier: Question | undefined): Operation {
  const { text, whole, asked, draws, periods, rest } = parsed;
  const own = readOtherOperation(parsed);
  if (!own && isSmallTalk(parsed)) return hasCue(text, 'greeting') ? 'greeting' : 'thanks';
  const operation = own ?? (whole === text ? null : readOtherOperation({ ...parsed, text: whole }));
  if (
    !operation &&
    earlier &&
    PER_TEST.includes(earlier.operation) &&
    draws.length + periods.length
  )
    return earlier.operation;
  const aboutHealth = hasCue(whole, 'results') || /\b(?:health|gesund)/.test(whole);
  if (
    operation &&
    (aboutHealth || !VAGUE.includes(operation) || !isAboutSomethingElse(parsed, operation))
  )
    return operation;
  if (findTopic(rest)) return 'general';
  const strangers = findStrangers(parsed).length;
  // A question about "my results" that fits no cue is best served by what stands out in them.
  if (OWN_RESULTS.test(whole) && strangers <= 3) return 'overview';
  const unclear =
    !operation &&
    asked &&
    !/\d/.test(text) &&
    strangers <=
      Number(hasCue(text, 'own') && !/\b(?:should|can|do|will|soll|kann) (?:i|ich)\b/.test(text)) &&
    !findNouns(parsed).length;
  return unclear ? 'unclear' : 'general';
}

export function resolve(clause: Clause, earlier: Question | undefined, today: Day): Question {
  const parsed = parseClause(clause, today);
  const stated = findSubjects(clause.context);
  const guard = findGuard(parsed, earlier);
  if (guard)
    return { ...(hasSubject(parsed) ? parsed : withSubjects(parsed, stated)), operation: guard };
  if (
    parsed.markers.length &&
    THE_REST.test(parsed.text) &&
    !hasCue(parsed.text, 'advice', 'food', 'cause', 'influence', 'supplement')
  )
    return {
      ...parsed,
      markers: [],
      operation: hasCue(parsed.text, 'trend') ? 'changes' : 'flagged',
    };
  if (parsed.markers.length && BLAMES.test(parsed.text) && findSymptoms(clause.context).length)
    return { ...parsed, text: parsed.whole, operation: 'symptom' };
  if (hasSubject(parsed)) return resolveNamed(parsed, clause, earlier);
  if (hasSubject(stated) && leansOnEarlier(parsed, true))
    return resolveStated(parsed, clause, stated, today);
  if (
    earlier &&
    hasSubject(earlier) &&
    !findSymptoms(clause.context).length &&
    leansOnEarlier(parsed, false)
  )
    return followUp(parsed, earlier);
  return { ...parsed, operation: readWithoutSubject(parsed, earlier) };
}
