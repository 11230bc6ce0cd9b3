import { MARKERS, type MarkerCode } from '@vena/core/markers';
import { MAX_OTHER_RESULTS } from '@vena/core/results';
import type { UnreadRow } from '@vena/core/uploads';

import type { Page } from '../page';
import type { Finding } from './layout/findings';
import { castVotes, listMeasures } from './layout/measures';
import type { Conventions } from './meaning/ranges';
import { couldBeReal, resolveMeasure, type Result } from './meaning/results';
import { buildUnread } from './rows';

/** How many findings on each side show where a table's columns are. */
const NEIGHBOURS = 12;
/** These are not measured in urine, so one of them ends a part about it. */
const BLOOD_ONLY: MarkerCode[] = [
  'CHOL',
  'LDL',
  'HDL',
  'TRIG',
  'HBA1C',
  'TSH',
  'FT3',
  'FT4',
  'ALT',
  'AST',
  'GGT',
  'ALP',
  'HCT',
  'MCV',
  'PLT',
  'FERRITIN',
  'VIT_D',
  'VIT_B12',
  'CRP',
  'ESR',
  'PSA',
  'IRON',
];

/** Other markers are seldom too low or high to measure, so their bare "< 2" is a target. */
const isOftenBeyondLimits = (code: MarkerCode): boolean =>
  MARKERS[code].category === 'hormones' ||
  ['CRP', 'EGFR', 'LPA', 'ESR', 'BILI_DIRECT', 'FOLATE', 'VIT_B12', 'HOLO_TC'].includes(code);

/** Words, a number and a unit in one run of a sentence, with no range or colon, are prose. */
function isProse({
  code,
  comparator,
  identity,
  measure,
  finding,
  range,
  unitSource,
}: Result): boolean {
  const { name, rest } = finding.head;
  const isRunOn =
    measure.entry === finding.head &&
    name.at(-1)?.cell === measure.value.cell &&
    !rest.some(({ kind }) => kind === 'colon');
  if (range.printed) return false;
  if (comparator && !isOftenBeyondLimits(code)) return true;
  const hasTail = rest.some(
    ({ kind, text, cell }) =>
      kind === 'text' && cell === measure.value.cell && text.split(' ').length > 2
  );
  return (
    (identity.strangers > 0 &&
      (isRunOn || unitSource === 'guessed' || measure.value.comparator !== null)) ||
    (isRunOn && (hasTail || unitSource === 'guessed'))
  );
}

/** Parts the findings into results of our markers, and rows to list as unread. */
export function siftFindings(
  findings: Finding[],
  earlier: Set<Finding>,
  conventions: Conventions,
  pages: Page[]
): { results: Result[]; unread: UnreadRow[] } {
  const votes = findings.map(({ identity, values: [entry] }) =>
    identity && entry ? castVotes(entry) : []
  );
  const results: Result[] = [];
  const unread = new Map<string, UnreadRow>();
  let isBackInBlood = false;
  findings.forEach((finding, index) => {
    const around = votes
      .slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS)
      .filter(cast => cast !== votes[index]);
    const measures = listMeasures(finding, around.flat());
    const resolved = measures
      .flatMap(measure => resolveMeasure(finding, measure, conventions) ?? [])
      .filter(
        (result, place, all) =>
          !isProse(result) && all.findIndex(({ unit }) => unit === result.unit) === place
      );
    isBackInBlood =
      finding.isInOtherFluid &&
      (isBackInBlood ||
        resolved.some(
          result =>
            (BLOOD_ONLY.includes(result.code) || result.identity.meanings.includes('blood')) &&
            result.unitSource === 'printed' &&
            couldBeReal(result)
        ));
    if (resolved.length && !earlier.has(finding) && (!finding.isInOtherFluid || isBackInBlood)) {
      results.push(...resolved);
      return;
    }
    const row = buildUnread(finding, measures[0], pages);
    if (row && unread.size < MAX_OTHER_RESULTS) unread.set(`${row.name} ${row.value}`, row);
  });
  return { results, unread: [...unread.values()] };
}
