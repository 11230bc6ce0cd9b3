import type { Day } from '@vena/core/dates';
import type { ReportReading } from '@vena/core/uploads';

import {
  chooseDayOrder,
  chooseDrawDays,
  findBirthDays,
  listDays,
  type PrintedDay,
  type TokenLine,
} from './dates';
import { headBareLimits } from './layout/bounds';
import { keepNewest, readHeadings, stackHeadings, type Column } from './layout/columns';
import { splitEntries } from './layout/entries';
import { hasLostValue, type Finding } from './layout/finding';
import { FindingList } from './layout/findings';
import { findLateNames, liftNames, liftUnits } from './layout/order';
import { keepNewestRows } from './layout/series';
import { findSexOfPatient } from './patient';
import { buildRows } from './rows';
import { siftFindings } from './sift';
import type { Page } from '../page';
import type { DayOrder } from './text/days';
import { chooseDecimalMark } from './text/figures';
import { findLines, type Line } from './text/lines';
import { pickTokens, tokenise } from './text/tokens';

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

/** Ten words in a row, not a title in capitals, and no sign of a unit, a label or a date. Most lines of a long report are such. */
const isSentence = ({ text }: Line): boolean =>
  /^(?:[^\t ]+ ){9}/.test(text) &&
  /\p{Ll}|[.,]/u.test(text) &&
  !/[\t/%:]|\d\D*\d|\d ?(?:f[lL]|pg|mm)/.test(text);

function collectFindings(lines: TokenLine[], order: DayOrder, drawDays: Day[]): Finding[] {
  const list = new FindingList();
  let headings: Column[] = [];
  let columns: Column[] = [];
  let headedAt = -Infinity;
  const lateNames = findLateNames(lines);
  liftNames(liftUnits(lines)).forEach(({ line, tokens }, index) => {
    if (!tokens.length) {
      if (isSentence(line)) list.close();
      return;
    }
    const found = readHeadings(tokens, index - headedAt === 1);
    if (found.length) {
      headings = index - headedAt <= HEADING_LINES ? stackHeadings(headings, found) : found;
      columns = keepNewest(headings, order, drawDays);
      headedAt = index;
      return;
    }
    const late = lateNames.get(line);
    list.addLine(late ? [late] : splitEntries(line, tokens), columns);
    const last = list.findings.at(-1);
    if (last?.identity && last.values.at(-1)?.line === line) headedAt = -Infinity;
  });
  return headBareLimits(
    list.findings.filter(finding => finding.values.length || hasLostValue(finding))
  );
}

/** Reads results, ranges and dates from a report's positioned words. */
export function interpretPages(pages: Page[], { today, country }: Hints): ReportReading {
  const lines = pages
    .flatMap(findLines)
    .map(line => ({ line, tokens: isSentence(line) ? [] : tokenise(line, today) }));
  const days = listDays(lines);
  const order = chooseDayOrder(days, lines.map(({ line }) => line.text).join('\n'), today, country);
  const labelledDays = chooseDrawDays(
    days.filter(({ label }) => label === 'collected'),
    order,
    today
  );
  const { findings, earlier, newest } = keepNewestRows(
    collectFindings(lines, order ?? 'dayFirst', labelledDays),
    days,
    order ?? 'dayFirst'
  );
  const figures = findings.flatMap(({ values }) =>
    values.flatMap(({ rest }) => pickTokens(rest, 'number').map(({ figure }) => figure))
  );
  const { results, unread } = siftFindings(
    findings,
    earlier,
    { mark: chooseDecimalMark(figures), sex: findSexOfPatient(lines) },
    pages
  );
  const rows = buildRows(results, pages);
  const columnDays = [...new Set(results.flatMap(({ finding }) => finding.columns))].flatMap(
    ({ role, readings, isVague }): PrintedDay[] =>
      role === 'result' && readings && !isVague ? [{ readings, label: 'column' }] : []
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
