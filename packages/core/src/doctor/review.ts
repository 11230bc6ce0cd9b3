import { MARKERS, type MarkerCode, type SeriesCode } from '../markers';
import {
  isOutOfRange,
  presentResult,
  type InterpretedTest,
  type OtherResult,
  type Result,
} from '../results';
import type { ReviewState, TestChange } from './types';

/** Where doctors' list starts: markers whose high or low result usually needs a medical decision. */
export const DEFAULT_FLAGGED_MARKERS: MarkerCode[] = [
  'LDL',
  'TRIG',
  'APOB',
  'LPA',
  'GLUCOSE',
  'HBA1C',
  'HGB',
  'PLT',
  'WBC',
  'NEUT_ABS',
  'ALT',
  'AST',
  'GGT',
  'ALP',
  'BILI_TOTAL',
  'ALBUMIN',
  'LIPASE',
  'CREATININE',
  'EGFR',
  'SODIUM',
  'POTASSIUM',
  'CALCIUM',
  'MAGNESIUM',
  'CRP',
  'VIT_B12',
  'HOLO_TC',
  'FOLATE',
  'FERRITIN',
  'TSAT',
  'TSH',
  'FT4',
  'FT3',
  'TESTOSTERONE',
  'PROLACTIN',
  'CORTISOL',
  'PSA',
];

export interface Findings {
  results: Result[];
  /** Flagged by the laboratory. We cannot judge these, so a doctor does. */
  others: OtherResult[];
}

/** The results that need a doctor: critical, past a guideline, flagged by hand, or listed and out of range. */
export function findForReview(
  test: InterpretedTest,
  listed: readonly string[],
  byHand: readonly SeriesCode[] = []
): Findings {
  return {
    results: test.results.filter(
      result =>
        result.critical ||
        result.guideline !== undefined ||
        byHand.includes(result.series) ||
        (isOutOfRange(result) && listed.includes(result.markerCode))
    ),
    others: test.others.filter(other => other.flag),
  };
}

export function describeFindings({ results, others }: Findings): string[] {
  const judged = results.map(result => {
    const direction = isOutOfRange(result)
      ? result.flag
      : result.guideline && 'past a guideline threshold';
    const verdict = result.critical ? 'critical' : (direction ?? 'flagged by hand');
    return `${MARKERS[result.series].name} ${presentResult(result, 'si').text}, ${verdict}`;
  });
  const printed = others.map(
    ({ name, value, unit, flag }) =>
      `${[name, value, unit].filter(Boolean).join(' ')}, ${flag ?? ''}`
  );
  return [...judged, ...printed];
}

/** A claim that is not renewed lapses, so that an absent doctor holds up no case. */
export const CLAIM_MINUTES = 30;

/** How long a letter may stay unread before it returns to the doctors' queues. */
export function unreadLimitDays(critical: boolean): number {
  return critical ? 1 : 3;
}

export const REVIEW_TEXTS: Record<Exclude<ReviewState, 'not_needed'>, string> = {
  no_doctor: 'No doctor reviews results on this server. Show this test to your own doctor.',
  waiting: "This test is waiting for review; don't wait if you feel unwell.",
  claimed: "A doctor is reviewing this test now. Don't wait if you feel unwell.",
  reviewed: 'A doctor has reviewed this test and written to you.',
};

export const TEST_CHANGE_TEXTS: Record<TestChange, string> = {
  corrected: 'The test was corrected after this letter was written, so its numbers may differ.',
  deleted: 'The test that this letter is about has been deleted.',
};

/** A retest is done once later draws have held all of its markers; any later test if it names none. */
export function isRetestDone(
  markers: readonly MarkerCode[],
  laterTests: InterpretedTest[]
): boolean {
  const held = new Set(laterTests.flatMap(test => test.results.map(result => result.markerCode)));
  return laterTests.length > 0 && markers.every(code => held.has(code));
}

export function formatWait(since: string, now: Date): string {
  const minutes = Math.max(0, Math.floor((now.getTime() - Date.parse(since)) / 60_000));
  if (minutes < 60) return `${minutes} min`;
  return minutes < 48 * 60 ? `${Math.floor(minutes / 60)} h` : `${Math.floor(minutes / 1440)} days`;
}
