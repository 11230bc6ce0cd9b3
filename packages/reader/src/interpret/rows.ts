import { MARKERS } from '@vena/core/markers';
import type { PagePlace, ReadRow } from '@vena/core/uploads';

import { clamp } from '../numbers';
import type { Page } from '../page';
import type { Entry } from './layout/entries';
import { writeName } from './layout/finding';
import { findClashes, findDoubt } from './meaning/doubts';
import type { Result } from './meaning/results';
import { countDecimals } from './text/figures';

/** Laboratories convert with rounded factors; insulin's two customary ones differ most. */
const CONVERSION_SLACK = { usual: 0.03, insulin: 0.17 };

const MAX_ALTERNATIVES = 5;

export function findPlace(entries: Entry[], pages: Page[]): PagePlace | null {
  const { page = 0, source } = entries.at(-1)?.line ?? {};
  const size = pages[page];
  if (!size || source === 'table') return null;
  const onPage = entries.filter(({ line }) => line.page === page);
  const tokens = onPage.flatMap(({ name, rest }) => [...name, ...rest]);
  const share = (value: number, whole: number): number =>
    clamp(Number((value / whole).toFixed(4)), 0, 1);
  return {
    page,
    left: share(Math.min(...tokens.map(({ left }) => left)), size.width),
    top: share(Math.min(...onPage.map(({ line }) => line.top)), size.height),
    right: share(Math.max(...tokens.map(({ right }) => right)), size.width),
    bottom: share(Math.max(...onPage.map(({ line }) => line.bottom)), size.height),
  };
}

function agree(a: Result, b: Result): boolean {
  if (a.comparator !== b.comparator) return false;
  if (a.conversion.factor === b.conversion.factor) return a.value === b.value;
  const roundingOf = ({ measure, conversion }: Result): number =>
    (conversion.factor * 10 ** -countDecimals(measure.value.figure)) / 2;
  const slack = a.code === 'INSULIN' ? CONVERSION_SLACK.insulin : CONVERSION_SLACK.usual;
  return Math.abs(a.siValue - b.siValue) <= slack * a.siValue + roundingOf(a) + roundingOf(b);
}

function describe({ value, unit, comparator, range }: Result): ReadRow['alternatives'][number] {
  return { value, unit, comparator, refLow: range.refLow, refHigh: range.refHigh };
}

/** Lower is better: of several printings the soundest, plainest and fullest stands for the marker. */
function rank(result: Result): number {
  return (
    (findDoubt(result) ? 4 : 0) +
    (result.identity.meanings.includes('variant') ? 2 : 0) +
    (result.range.printed ? 0 : 1)
  );
}

/** Beside a sound, exact result, a limit or a number with no unit is a target or a remark. */
const isRemark = ({ comparator, range, unitSource }: Result): boolean =>
  comparator !== null || (!range.printed && unitSource === 'guessed');

/** One row for each marker, with any differing values as its alternatives. */
export function buildRows(results: Result[], pages: Page[]): ReadRow[] {
  const bySeries = new Map<string, Result[]>(
    results.map(({ conversion }) => [conversion.series, []])
  );
  for (const result of results) bySeries.get(result.conversion.series)?.push(result);
  const groups = [...bySeries.values()].map(group =>
    (group.some(result => !isRemark(result) && !findDoubt(result))
      ? group.filter(result => !isRemark(result))
      : group
    ).sort((a, b) => rank(a) - rank(b))
  );
  const clashes = findClashes(groups.flatMap(group => group.slice(0, 1)));
  return groups.flatMap(([best, ...others]): ReadRow[] => {
    if (!best) return [];
    const differing: Result[] = [];
    for (const other of others)
      if (
        differing.length < MAX_ALTERNATIVES &&
        ![best, ...differing].some(kept => agree(kept, other))
      )
        differing.push(other);
    const reason =
      findDoubt(best) ??
      (differing.length
        ? `The report gives more than one value for ${MARKERS[best.code].name}. Choose the one to keep.`
        : null) ??
      (clashes.has(best.code)
        ? 'This value does not fit the related results on the report.'
        : null);
    const { finding, measure } = best;
    return [
      {
        markerCode: best.code,
        ...describe(best),
        siValue: best.siValue,
        needsCheck: reason !== null,
        reason,
        printedName: writeName(finding.name),
        place: findPlace([finding.head, measure.entry], pages),
        alternatives: differing.map(describe),
      },
    ];
  });
}
