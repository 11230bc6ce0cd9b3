import type { Day } from '@vena/core/dates';
import { MARKERS, type MarkerCode } from '@vena/core/markers';
import { MAX_OTHER_RESULTS } from '@vena/core/results';
import type { ReportReading, UnreadRow } from '@vena/core/uploads';

import {
  chooseDayOrder,
  chooseDrawDays,
  findBirthDays,
  listDays,
  type PrintedDay,
  type TokenLine,
} from './dates';
import { keepNewest, readHeadings, stackHeadings, type Column } from './layout/columns';
import { splitEntries } from './layout/entries';
import { FindingList, type Finding } from './layout/findings';
import { castVotes, listMeasures } from './layout/measures';
import { keepNewestRows } from './layout/series';
import { findSexOfPatient } from './patient';
import type { Conventions } from './meaning/ranges';
import { couldBeReal, resolveMeasure, type Result } from './meaning/results';
import { buildRows, buildUnread } from './rows';
import type { DayOrder } from './text/days';
import { chooseDecimalMark } from './text/figures';
import { findLines } from './text/lines';
import { pickTokens, tokenise } from './text/tokens';
import type { Page } from '../page';

export interface Hints {
  today: Day;
  /** The member's, as two capital letters. */
  country: string | null;
}

const NO_RESULTS = {
  code: 'no_results',
  message: 'No blood results were found in this file. You can enter them by hand.',
} as const;
/** Headings this few lines apart, with no result between them, belong to one table. */
const HEADING_LINES = 6;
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

function collectFindings(lines: TokenLine[], order: DayOrder, drawDays: Day[]): Finding[] {
  const list = new FindingList();
  let headings: Column[] = [];
  let columns: Column[] = [];
  let headedAt = -Infinity;
  lines.forEach(({ line, tokens }, index) => {
    const found = readHeadings(tokens, index - headedAt === 1);
    if (found.length) {
      headings = index - headedAt <= HEADING_LINES ? stackHeadings(headings, found) : found;
      columns = keepNewest(headings, order, drawDays);
      headedAt = index;
      return;
    }
    list.addLine(splitEntries(line, tokens), columns);
    const last = list.findings.at(-1);
    if (last?.identity && last.values.at(-1)?.line === line) headedAt = -Infinity;
  });
  return list.findings.filter(({ values }) => values.length);
}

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

function resolveFindings(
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

/** Reads results, ranges and dates from a report's positioned words. */
export function interpretPages(pages: Page[], { today, country }: Hints): ReportReading {
  const lines = pages.flatMap(findLines).map(line => ({ line, tokens: tokenise(line, today) }));
  const days = listDays(lines);
  const order = chooseDayOrder(days, lines.map(({ line }) => line.text).join('\n'), today, country);
  const labelledDays = chooseDrawDays(
    days.filter(({ label }) => label === 'collected'),
    order,
    today
  );
  const { findings, earlier, newest } = keepNewestRows(
    collectFindings(lines, order ?? 'dayFirst', labelledDays),
    order ?? 'dayFirst'
  );
  const figures = findings.flatMap(({ values }) =>
    values.flatMap(({ rest }) => pickTokens(rest, 'number').map(({ figure }) => figure))
  );
  const { results, unread } = resolveFindings(
    findings,
    earlier,
    { mark: chooseDecimalMark(figures), sex: findSexOfPatient(lines) },
    pages
  );
  const rows = buildRows(results, pages);
  const columnDays = [...new Set(results.flatMap(({ finding }) => finding.columns))].flatMap(
    ({ role, readings }): PrintedDay[] =>
      role === 'result' && readings ? [{ readings, label: 'column' }] : []
  );
  const drawDays = chooseDrawDays(
    [...days, ...columnDays, ...(newest ? [{ readings: newest, label: 'column' as const }] : [])],
    order,
    today
  );
  return {
    drawnAt: drawDays.length === 1 ? (drawDays[0] ?? null) : null,
    dateChoices: drawDays.length > 1 ? drawDays : [],
    birthDates: findBirthDays(days),
    rows,
    unread,
    pageCount: pages.length,
    problem: rows.length || unread.length ? null : NO_RESULTS,
  };
}
