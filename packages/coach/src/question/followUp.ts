import { type Subjects } from '../language/lexicon';
import { phrases } from '../language/text';
import { findTopic } from '../search';
import { hasCue, readMarkerOperation, readOtherOperation, type Parsed } from './operation';
import { stepBack } from './period';
import { findStrangers, isSmallTalk, readSubjectOperation } from './stray';
import type { Operation, Question } from './types';
import { findSymptoms } from '../vocabulary/symptoms';

export function withSubjects(parsed: Parsed, { markers, metrics, untracked }: Subjects): Parsed {
  return { ...parsed, markers, metrics, untracked };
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

/** Whether a clause without a subject is about the subject before it. */
export function leansOnEarlier(parsed: Parsed, near: boolean): boolean {
  const { text } = parsed;
  if (STANDS_ALONE.includes(readOtherOperation(parsed)) || isSmallTalk(parsed)) return false;
  if (ABOUT_ALL.test(text) && !hasCue(text, 'pointer')) return false;
  if (near) return true;
  if (hasCue(text, 'workout') && !hasCue(text, 'pointer', 'influence', 'continuation'))
    return false;
  const strangers = findStrangers(parsed).length;
  if (!strangers || (strangers === 1 && hasCue(text, 'range'))) return true;
  if (hasCue(text, 'influence', 'cause') && hasCue(text, 'pointer')) return true;
  if (findSymptoms(text).length || findTopic(findStrangers(parsed)))
    return hasCue(text, 'advice', 'food') && hasCue(text, 'pointer');
  return (
    strangers <=
    (hasCue(text, 'pointer', 'continuation')
      ? 3
      : Number(readMarkerOperation(parsed) !== null && !hasCue(text, 'advice')))
  );
}

/** "And HDL?" asks of HDL whatever was asked before. */
export function repeatFor(parsed: Parsed, earlier: Question): Question {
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

export function followUp(parsed: Parsed, earlier: Question): Question {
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
  const keepsPeriod =
    earlier.metrics.length > 0 &&
    !parsed.periods.length &&
    (operation !== 'trend' || period?.from === period?.to);
  return {
    ...inherited,
    operation,
    periods: keepsPeriod ? earlier.periods : parsed.periods,
    unit: parsed.unit ?? earlier.unit,
  };
}
