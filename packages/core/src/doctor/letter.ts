import type { MarkerSummary } from '../body';
import { MARKER_TEXTS } from '../content';
import { formatDay, type Day } from '../dates';
import { MARKER_CODES, MARKERS, type MarkerCode } from '../markers';
import {
  criticalAdvice,
  isOutOfRange,
  isRecentDraw,
  needsAttention,
  presentResult,
  type InterpretedTest,
  type OtherResult,
  type Result,
} from '../results';
import type { UnitSystem } from '../units';
import type { Findings } from './review';
import { MAX_LETTER_LENGTH } from './schemas';
import type { LetterDraft, Urgency } from './types';

export const URGENCY_TEXTS: Record<Urgency, { name: string; advice: string | null }> = {
  routine: { name: 'Routine', advice: null },
  soon: {
    name: 'Soon',
    advice: 'Your doctor asks you to act on this letter in the next few days.',
  },
  urgent: {
    name: 'Urgent',
    advice:
      'Your doctor asks you to act on this letter today. If you feel unwell, contact emergency services.',
  },
};

export interface LetterFacts {
  memberName: string | null;
  /** The member's units, so that the letter agrees with their screens. */
  units: UnitSystem;
  today: Day;
  test: InterpretedTest;
  findings: Findings;
  trends: MarkerSummary[];
}

function stateResult(result: Result, units: UnitSystem): string {
  const { text, reference } = presentResult(result, units);
  const verdict = result.critical
    ? ', at a critical level'
    : isOutOfRange(result)
      ? `, which is ${result.flag ?? ''}`
      : '';
  return `${MARKERS[result.series].name} is ${text}${verdict}${reference ? ` (reference: ${reference})` : ''}.`;
}

function explainResult(result: Result, { units, trends }: LetterFacts): string {
  if (result.critical) return stateResult(result, units);
  const trend = trends.find(({ series }) => series === result.series);
  const before = trend?.recent.at(-2);
  const change =
    before &&
    trend?.change &&
    trend.change.verdict !== 'unknown' &&
    `I compared it with your test of ${formatDay(before.drawnAt)}. ${trend.change.text}`;
  const texts = MARKER_TEXTS[result.series];
  const meaning = result.guideline
    ? `This is ${result.guideline.text.replace(/^./, first => first.toLowerCase())}`
    : (result.flag === 'low' || result.flag === 'high') && texts[result.flag];
  return [stateResult(result, units), meaning, change].filter(Boolean).join(' ');
}

function stateOther({ name, value, unit, flag }: OtherResult): string {
  return `The laboratory marked ${name} (${[value, unit].filter(Boolean).join(' ')}) as ${flag ?? 'abnormal'}.`;
}

/** It must never call the rest normal when some of it is out of range or could not be judged. */
function describeRest({ test, findings }: LetterFacts): string | null {
  const rest = test.results.filter(
    result => !result.calculated && !findings.results.includes(result)
  );
  const outside = rest.filter(needsAttention).map(result => MARKERS[result.series].name);
  if (outside.length > 0) return `Also outside the reference range: ${outside.join(', ')}.`;
  const allJudged =
    rest.every(result => result.flag && !result.comparator) && test.others.length === 0;
  return rest.length > 0 && allJudged
    ? 'Your other measured results are within their reference ranges.'
    : null;
}

export function suggestUrgency({ results, others }: Findings, drawnAt: Day, today: Day): Urgency {
  if (results.some(result => result.critical))
    return isRecentDraw(drawnAt, today) ? 'urgent' : 'soon';
  return others.length > 0 || results.some(result => result.guideline) ? 'soon' : 'routine';
}

/** What a retest of these findings measures: a calculated result cannot be ordered by itself. */
export function suggestRetestMarkers({ results }: Findings): MarkerCode[] {
  const measured = results.map(({ markerCode, calculated }) =>
    markerCode === 'EGFR' && calculated ? 'CREATININE' : markerCode
  );
  return MARKER_CODES.filter(code => measured.includes(code));
}

/** A starting point for the doctor, who edits or approves it. When to retest is left to them. */
export function draftLetter(facts: LetterFacts): LetterDraft {
  const { memberName, test, findings, today, units } = facts;
  const urgency = suggestUrgency(findings, test.drawnAt, today);
  const compose = (describe: (result: Result) => string): string =>
    [
      memberName ? `Dear ${memberName},` : 'Hello,',
      `I have reviewed your blood test of ${formatDay(test.drawnAt)}.`,
      ...findings.results.map(result =>
        result.critical
          ? `${describe(result)} ${criticalAdvice(test.drawnAt, today)}`
          : describe(result)
      ),
      ...findings.others.map(stateOther),
      describeRest(facts),
      urgency === 'soon' && 'Please book a visit with your own doctor, and bring this letter.',
      'You can reply here if anything is unclear.',
    ]
      .filter(Boolean)
      .join('\n\n');
  const full = compose(result => explainResult(result, facts));
  return {
    text: full.length <= MAX_LETTER_LENGTH ? full : compose(result => stateResult(result, units)),
    urgency,
    questions: [],
    retestDate: null,
    retestMarkers: suggestRetestMarkers(findings),
  };
}
