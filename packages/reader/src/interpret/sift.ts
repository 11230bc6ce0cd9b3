import { MARKERS, type MarkerCode } from '@vena/core/markers';
import { MAX_OTHER_RESULTS } from '@vena/core/results';
import type { UnreadRow } from '@vena/core/uploads';

import type { Page } from '../page';
import type { Finding } from './layout/finding';
import { listMeasures, type Measure } from './layout/measures';
import { castVotes, type Votes } from './layout/values';
import type { Conventions } from './meaning/ranges';
import { couldBeReal, resolveMeasure, type Result } from './meaning/results';
import { measureOddness } from './meaning/typical';
import { buildUnread } from './unread';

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

const hasRangeOfBlood = ({ range: { refLow, refHigh }, conversion, unitSource }: Result): boolean =>
  unitSource === 'printed' &&
  [refLow, refHigh].every(end => end && measureOddness(end, conversion) < 1.2);

/** Other markers are seldom too low or high to measure, so their bare "< 2" is a target. */
const isOftenBeyondLimits = (code: MarkerCode): boolean =>
  MARKERS[code].category === 'hormones' ||
  ['CRP', 'EGFR', 'LPA', 'ESR', 'BILI_DIRECT', 'FOLATE', 'VIT_B12', 'HOLO_TC'].includes(code);

/** Words, a number and a unit in one run of a sentence, with no range or colon, are prose. */
function isProse({
  code,
  value,
  conversion,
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
    !rest.some(({ kind, left }) => kind === 'colon' && left > (name.at(-1)?.left ?? 0));
  if (range.printed) return false;
  if (unitSource === 'guessed' && measureOddness(value, conversion) > 5) return true;
  if (comparator && !isOftenBeyondLimits(code)) return true;
  const hasTail = rest.some(
    ({ kind, text, cell }) =>
      kind === 'text' && cell === measure.value.cell && /^\p{Ll}+ /u.test(text)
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
  const list = (finding: Finding, measure: Measure | undefined): void => {
    const row = buildUnread(finding, measure, pages);
    if (row && unread.size < MAX_OTHER_RESULTS) unread.set(`${row.name} ${row.value}`, row);
  };
  let isBackInBlood = false;
  findings.forEach((finding, index) => {
    const around = votes
      .slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS)
      .filter(cast => cast !== votes[index]);
    const measures = listMeasures(finding, ([] as Votes).concat(...around));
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
    if (
      resolved.length &&
      !earlier.has(finding) &&
      (!finding.isInOtherFluid || isBackInBlood || resolved.some(hasRangeOfBlood))
    ) {
      results.push(...resolved);
      return;
    }
    list(finding, measures[0]);
  });
  const named = new Set(
    results.filter(({ identity }) => !identity.strangers).map(({ code }) => code)
  );
  // Beside the marker under its own name, a name with unknown words is some relative of it.
  const isRelative = ({ identity, code }: Result): boolean =>
    identity.strangers > 0 && named.has(code);
  for (const { finding, measure } of results.filter(isRelative)) list(finding, measure);
  return { results: results.filter(result => !isRelative(result)), unread: [...unread.values()] };
}
