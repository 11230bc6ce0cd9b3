import type { Day } from '@vena/core/dates';

import { splitClauses, type Clause } from './clauses';
import {
  findGuard,
  hasCue,
  readMarkerOperation,
  readMetricOperation,
  readOtherOperation,
  type Parsed,
} from './operation';
import { findDraws, findPeriods, stepBack } from './period';
import { findWantedUnit } from './quantity';
import type { Operation, Question } from './types';
import { findSubjects, type Subjects } from '../language/lexicon';
import { readWords } from '../language/spelling';
import { phrases, toWords } from '../language/text';
import { findTopic } from '../search';
import type { Turn } from '../types';
import { CUES, FILLERS } from '../vocabulary/cues';
import { MARKER_HINTS, OTHER_HINTS } from '../vocabulary/hints';
import { findSymptoms } from '../vocabulary/symptoms';

export { hasCue } from './operation';
export type * from './types';

function hasSubject({ markers, metrics, untracked }: Subjects): boolean {
  return markers.length + metrics.length + untracked.length > 0;
}

function withSubjects(parsed: Parsed, { markers, metrics, untracked }: Subjects): Parsed {
  return { ...parsed, markers, metrics, untracked };
}

const EVERY_CUE = Object.entries(CUES)
  .filter(([name]) => !['offTopic', 'illness', 'workout', 'profile'].includes(name))
  .map(([, cue]) => new RegExp(cue.source, 'g'));

const EVERY_HINT = [...OTHER_HINTS, ...MARKER_HINTS].map(
  ([, hint]) => new RegExp(hint.source, 'g')
);

/** The words that are neither a subject, a cue nor a filler: a sign of some other subject. */
export function findStrangers({ rest, text }: Parsed): string[] {
  const cued = new Set(
    [...EVERY_CUE, ...EVERY_HINT].flatMap(cue => text.match(cue) ?? []).flatMap(toWords)
  );
  return rest.filter(word => !FILLERS.has(word) && !cued.has(word) && !/[\d/]/.test(word));
}

function findNouns(parsed: Parsed): string[] {
  return findStrangers(parsed).filter(
    word =>
      /^\w+$/.test(word) &&
      new RegExp(`\\b(?:my|an?|the|mein\\w*|ein\\w*|de[nrm]|die) (?:\\w+ )?${word}\\b`).test(
        parsed.text
      )
  );
}

function isAboutSomethingElse(parsed: Parsed, operation: Operation | null): boolean {
  const strangers = findStrangers(parsed).length;
  if (operation === 'advice' || operation === 'good') return strangers > 0;
  return strangers > 2 || (findNouns(parsed).length > 0 && !hasCue(parsed.text, 'everything'));
}

const ABOUT_ALL = phrases(
  'anything(?! (?:i can|i could|i should (?:do|eat|avoid|take)|to do))|everything|something else|what else(?! (?:can|could|should))|which (?:\\w+ )?(?:results|markers|values|ones)|overall|other (?:results|markers|values)|my (?:\\w+ )?(?:results|bloods|bloodwork|labs|markers|values|numbers)|(?:what|whats) (?:is |was |has )?(?:out|flagged|changed(?! (?:it|that))|improved)|irgend*|alles|sonst|welche werte|meine (?:blut )?werte'
);
const STANDS_ALONE: (Operation | null)[] = [
  'offTopic',
  'abilities',
  'letter',
  'readiness',
  'profile',
  'plan',
  'priority',
];
const CARRIES_OVER: Operation[] = [
  'trend',
  'highest',
  'lowest',
  'best',
  'worst',
  'average',
  'total',
  'list',
  'range',
  'explain',
  'cause',
  'advice',
  'supplement',
  'retest',
];

function isSmallTalk(parsed: Parsed): boolean {
  const left = parsed.text.replace(
    new RegExp(`${CUES.thanks.source}|${CUES.greeting.source}`, 'g'),
    ''
  );
  return (
    left !== parsed.text &&
    !/\b(?:is|are|ist|what|how|why|when|which|was|wie|should|and|und|in)\b/.test(left) &&
    toWords(left).length <= 4
  );
}

/** Whether a clause without a subject is about the subject before it. */
function leansOnEarlier(parsed: Parsed, near: boolean): boolean {
  const { text } = parsed;
  if (STANDS_ALONE.includes(readOtherOperation(parsed)) || isSmallTalk(parsed)) return false;
  if (ABOUT_ALL.test(text) && !hasCue(text, 'pointer')) return false;
  if (near) return true;
  if (hasCue(text, 'workout') && !hasCue(text, 'pointer', 'influence', 'continuation'))
    return false;
  const strangers = findStrangers(parsed).length;
  if (!strangers) return true;
  if (hasCue(text, 'influence', 'cause') && hasCue(text, 'pointer')) return true;
  if (findSymptoms(text).length || findTopic(parsed.rest))
    return hasCue(text, 'advice', 'food') && hasCue(text, 'pointer');
  return (
    strangers <=
    (hasCue(text, 'pointer', 'continuation')
      ? 3
      : Number(readMarkerOperation(parsed) !== null && !hasCue(text, 'advice')))
  );
}

const EVERYDAY_WORDS = [
  'iron',
  'liver',
  'kidney',
  'sodium',
  'calcium',
  'zinc',
  'magnesium',
  'potassium',
  'ALT',
  'AST',
  'glucose',
  'electrolytes',
];

/** "Sleep" and "iron" are also said of laptops and shirts. "Ferritin" and "my sleep" are not. */
function isAboutOwnBody({ text, markers }: Parsed): boolean {
  if (
    markers.some(({ label }) => !EVERYDAY_WORDS.includes(label)) &&
    !/\b(?:dog|cat|hund|katze|poem|gedicht|song|joke)/.test(text)
  )
    return true;
  const owned = [...text.matchAll(/\b(?:my|mein\w*|did i|have i|do i|am i) \w+(?: \w+)?/g)];
  return (
    owned.some(([words]) => hasSubject(findSubjects(words)) && !hasCue(words, 'offTopic')) &&
    !/\biron (?:a|an|the|my)\b/.test(text)
  );
}

function readSubjectOperation(parsed: Parsed): Operation | null {
  const { text, markers, metrics } = parsed;
  const impersonal =
    !markers.length &&
    !hasCue(parsed.whole, 'own', 'pointer') &&
    /^(?:how many|how (?:long|much) do(?:es)?|whats the|what is the)\b/.test(text) &&
    findNouns(parsed).length > 0 &&
    !findTopic(findStrangers(parsed));
  if (impersonal || (hasCue(text, 'offTopic') && !isAboutOwnBody(parsed))) return 'offTopic';
  const operation = markers.length ? readMarkerOperation(parsed) : readMetricOperation(parsed);
  const linked =
    operation === null ||
    ['cause', 'explain', 'influence', 'value', 'diagnosis'].includes(operation);
  if (linked && findSymptoms(text).length) return 'symptom';
  if (linked && markers.length && hasCue(text, 'illness') && hasCue(text, 'diagnosis'))
    return 'diagnosis';
  return markers.length && metrics.length && operation === 'average' ? 'value' : operation;
}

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

/** "And HDL?" asks of HDL whatever was asked before. */
function repeatFor(parsed: Parsed, earlier: Question): Question {
  const sameKind = parsed.markers.length > 0 === earlier.markers.length > 0;
  const timed = parsed.periods.length + parsed.draws.length > 0;
  if (!sameKind) return { ...parsed, operation: earlier.operation === 'trend' ? 'trend' : 'value' };
  return {
    ...parsed,
    operation:
      CARRIES_OVER.includes(earlier.operation) && !(timed && earlier.operation === 'trend')
        ? earlier.operation
        : 'value',
    periods: timed ? parsed.periods : earlier.periods,
    draws: timed ? parsed.draws : earlier.draws,
    unit: parsed.unit ?? earlier.unit,
  };
}

function followUp(parsed: Parsed, earlier: Question): Question {
  const inherited = withSubjects(parsed, earlier);
  const [period] = earlier.periods;
  if (
    period &&
    earlier.metrics.length &&
    /\b(?:day|night|one|tag|nacht) (?:before|davor|vorher)(?! (?:yesterday|last))|^(?:and|und) (?:before that|davor)/.test(
      parsed.text
    )
  ) {
    return { ...earlier, text: parsed.text, periods: [stepBack(period)] };
  }
  const operation = readSubjectOperation(inherited);
  if (!operation) {
    const repeated = repeatFor(inherited, earlier);
    const narrowed = parsed.unit !== null || parsed.periods.length + parsed.draws.length > 0;
    if (narrowed)
      return earlier.markers.length && !parsed.unit
        ? { ...repeated, operation: 'value' }
        : repeated;
    return { ...inherited, operation: earlier.operation === 'advice' ? 'advice' : 'value' };
  }
  const keepsPeriod = earlier.metrics.length > 0 && !parsed.periods.length && operation !== 'trend';
  return {
    ...inherited,
    operation,
    periods: keepsPeriod ? earlier.periods : parsed.periods,
    unit: parsed.unit ?? earlier.unit,
  };
}

function resolve(clause: Clause, earlier: Question | undefined, today: Day): Question {
  const parsed = parseClause(clause, today);
  const stated = findSubjects(clause.context);
  const guard = findGuard(parsed, earlier);
  if (guard)
    return { ...(hasSubject(parsed) ? parsed : withSubjects(parsed, stated)), operation: guard };

  if (hasSubject(parsed)) {
    const operation = readSubjectOperation(parsed);
    if (
      earlier?.metrics.join() === parsed.metrics.join() &&
      parsed.metrics.length &&
      !parsed.periods.length &&
      toWords(clause.ask).length <= 3 &&
      operation
    )
      return { ...parsed, periods: earlier.periods, operation };
    const joins = hasCue(clause.ask, 'continuation') || hasCue(clause.context, 'continuation');
    if (
      !operation &&
      earlier &&
      hasSubject(earlier) &&
      (joins || toWords(clause.ask).length <= 2) &&
      !/\b(?:whats|what is|hows|how is|wie ist m\w+n)\b/.test(clause.ask)
    )
      return repeatFor(parsed, earlier);
    const pointsBack =
      hasCue(clause.ask, 'compare', 'ratio') &&
      hasCue(clause.ask, 'pointer') &&
      parsed.markers.length === 1 &&
      !parsed.draws.length &&
      !parsed.periods.length;
    if (pointsBack && earlier?.markers.length)
      return {
        ...parsed,
        markers: [...earlier.markers, ...parsed.markers],
        operation: operation === 'ratio' ? 'ratio' : 'value',
      };
    // "My ferritin is low, but is my haemoglobin too?" is about both.
    const markers =
      joins && (operation ?? 'value') === 'value'
        ? [...stated.markers, ...parsed.markers]
        : parsed.markers;
    return { ...parsed, markers, operation: operation ?? 'value' };
  }
  if (hasSubject(stated) && leansOnEarlier(parsed, true)) {
    const joined = withSubjects(parsed, stated);
    const whole = withSubjects(
      parseClause({ ...clause, ask: parsed.whole, context: '' }, today),
      stated
    );
    const own = readSubjectOperation(joined);
    if (
      own &&
      own !== 'value' &&
      !(findSymptoms(clause.context).length && ['cause', 'influence', 'explain'].includes(own))
    )
      return {
        ...joined,
        operation: own,
        periods: joined.periods.length || stated.markers.length ? joined.periods : whole.periods,
      };
    const operation = readSubjectOperation(whole) ?? 'value';
    return { ...whole, text: own && operation === 'value' ? joined.text : whole.text, operation };
  }
  if (
    earlier &&
    hasSubject(earlier) &&
    !findSymptoms(clause.context).length &&
    leansOnEarlier(parsed, false)
  )
    return followUp(parsed, earlier);
  if (isSmallTalk(parsed) && !readOtherOperation(parsed))
    return { ...parsed, operation: hasCue(parsed.text, 'greeting') ? 'greeting' : 'thanks' };
  const operation =
    readOtherOperation(parsed) ??
    (clause.context ? readOtherOperation({ ...parsed, text: parsed.whole }) : null);
  if (
    !operation &&
    earlier &&
    ['flagged', 'overview', 'good'].includes(earlier.operation) &&
    parsed.draws.length + parsed.periods.length
  )
    return { ...parsed, operation: earlier.operation };
  // "How do I fix my bike" has the form of a request for advice, but about something else.
  const vague: (Operation | null)[] = [
    'overview',
    'advice',
    'flagged',
    'good',
    'changes',
    'effect',
    'priority',
  ];
  const strays =
    vague.includes(operation) &&
    !hasCue(parsed.whole, 'results') &&
    !/\b(?:health|gesund)/.test(parsed.whole) &&
    isAboutSomethingElse(parsed, operation);
  if (operation && !strays) return { ...parsed, operation };
  const unclear =
    !operation &&
    parsed.asked &&
    findStrangers(parsed).length <= Number(hasCue(parsed.text, 'own')) &&
    !findNouns(parsed).length &&
    !findTopic(parsed.rest);
  if (unclear) return { ...parsed, operation: 'unclear' };
  // A question about "my results" that fits no cue is best served by what stands out in them.
  const aboutResults =
    /\b(?:my|mein\w*|the|these|latest) (?:\w+ )?(?:results?|bloods?|bloodwork|labs|markers|numbers|values|report|werten?|blutbild|befund|ergebnis\w*)\b/.test(
      parsed.whole
    );
  return {
    ...parsed,
    operation:
      aboutResults &&
      !findTopic(parsed.rest) &&
      findStrangers(parsed).length <= 3 &&
      !/\bblood (?!test|result|work|value|number|panel|say|show|look)\w/.test(parsed.whole)
        ? 'overview'
        : 'general',
  };
}

const REMEMBERED_TURNS = 12;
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
        parseMessage(text, focus, today).findLast(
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
