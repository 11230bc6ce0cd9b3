import { flattenText } from '@vena/core/aliases';
import type { Day } from '@vena/core/dates';

import { WORDS, type Role } from './labels';
import { remember } from '../remember';
import { matchDay, type DayOrder, type DayReadings } from '../text/days';
import { measureGap, type Line, type Span } from '../text/lines';
import { pickTokens, type Token } from '../text/tokens';

export interface Column extends Span {
  role: Role;
  /** The date that heads a column of results. */
  readings?: DayReadings;
  /** Only its month or year was printed. */
  isVague?: boolean;
  /** A unit given once, in the heading. */
  unit?: Token;
}

const ROLES = Object.keys(WORDS) as Role[];
const ROLE_WORDS = new RegExp(
  `(?<![a-z])(?:${ROLES.map(role => `(?<${role}>${WORDS[role]})`).join('|')}|normal)(?![a-z])`,
  'g'
);
/** How much of a heading line must be words that head columns. */
const MIN_COVER = 0.55;

const findRoleWords = remember(text => [...flattenText(text).matchAll(ROLE_WORDS)]);

function findColumns(token: Token): { columns: Column[]; covered: number } {
  const { length } = token.text;
  const findX = (index: number): number =>
    token.left + ((token.right - token.left) * index) / length;
  const matches = findRoleWords(token.text);
  return {
    columns: matches.map(({ groups, index, 0: words }) => ({
      role: ROLES.find(role => groups?.[role]) ?? 'range',
      left: findX(index),
      right: findX(index + words.length),
    })),
    covered: matches.reduce((total, [words]) => total + words.length, 0),
  };
}

function readWordHeadings(tokens: Token[]): Column[] {
  // A sentence beside the headings is a note in the margin.
  const texts = pickTokens(tokens, 'text').filter(({ text }) => !/(?:\b\p{Ll}+ ){3}/u.test(text));
  const found = texts.map(findColumns);
  const covered = found.reduce((total, part) => total + part.covered, 0);
  if (covered < MIN_COVER * texts.reduce((total, { text }) => total + text.length, 0)) return [];
  const columns = found.flatMap(part => part.columns);
  // Beside "Abnormal", "Normal" heads results and not ranges.
  const normal =
    texts.some(({ text }) => /abnormal/i.test(text)) &&
    texts.find(({ text }) => /^normal$/i.test(text));
  return columns.map(column =>
    normal && !measureGap(column, normal) ? { ...column, role: 'result' } : column
  );
}

/** Columns headed by a month or a year alone, such as "Nov 2026". */
function readPeriods(tokens: Token[]): Column[] {
  return tokens.flatMap((token, index): Column[] => {
    const before = tokens[index - 1]?.cell === token.cell ? tokens[index - 1] : undefined;
    const [, month, year] = /^(?:(\d\d?)[/.])?(20\d\d)$/.exec(token.text) ?? [];
    const printed = before ? `1 ${before.text} ${year}` : `1.${month ?? 1}.${year}`;
    const readings = year && matchDay(printed, 0, `${year}-12-31`)?.readings;
    return readings
      ? [
          {
            role: 'result',
            left: (before ?? token).left,
            right: token.right,
            readings,
            isVague: true,
          },
        ]
      : [];
  });
}

/** The columns that a line heads: by words, by dates, or both. Empty for any other line. */
export function readHeadings(tokens: Token[], isUnderHeadings: boolean): Column[] {
  const periods = tokens.some(({ text }) => /20\d\d$/.test(text)) ? readPeriods(tokens) : [];
  const others =
    periods.length > 1
      ? readWordHeadings(tokens.filter(token => periods.every(period => measureGap(period, token))))
      : [];
  if (others.length) return [...others, ...periods].sort((a, b) => a.left - b.left);
  if (
    tokens.some(
      ({ kind, isBracketed }, index) =>
        (kind === 'number' || kind === 'range') &&
        !isBracketed &&
        tokens[index + 1]?.cell !== tokens[index]?.cell
    )
  )
    return [];
  if (
    tokens.some(
      ({ kind }, index) =>
        kind === 'unit' && ['number', 'range'].includes(tokens[index - 1]?.kind ?? '')
    )
  )
    return [];
  const columns = readWordHeadings(tokens);
  const dates = pickTokens(tokens, 'date');
  const firstDate = tokens.findIndex(({ kind }) => kind === 'date');
  const roles = new Set(columns.map(({ role }) => role));
  const isTable =
    roles.size + Math.min(1, dates.length) >= 2 &&
    ['result', 'range', 'unit', 'previous', ...(dates.length > 1 ? ['name'] : [])].some(role =>
      roles.has(role as Role)
    );
  const isRowOfDates =
    dates.length > 1 &&
    new Set(dates.map(({ cell }) => cell)).size > 1 &&
    tokens.slice(firstDate).every(({ kind }) => kind !== 'text');
  const isRowOfUnits =
    new Set(pickTokens(tokens, 'unit').map(({ text }) => text)).size > 1 &&
    tokens.every(({ cell }, index) => cell !== tokens[index - 1]?.cell) &&
    pickTokens(tokens, 'text').length <= 1 + roles.size;
  const isLabelled = tokens.some(({ kind }) => kind === 'colon') && roles.size < 3;
  const isSecondLine =
    isUnderHeadings &&
    dates.length > 0 &&
    tokens.every(({ kind }) => kind === 'date' || kind === 'time');
  if (!(isTable && !isLabelled) && !isRowOfDates && !isSecondLine && !isRowOfUnits) return [];
  for (const { left, right, readings, cell } of dates) {
    const label = tokens.find(token => token.kind === 'text' && token.cell === cell);
    const named =
      label &&
      columns.findLast(
        column =>
          !measureGap(column, label) && (column.role === 'result' || column.role === 'previous')
      );
    if (named) Object.assign(named, { readings, right: Math.max(right, named.right) });
    else columns.push({ role: 'result', left, right, readings });
  }
  for (const unit of pickTokens(tokens, 'unit')) {
    const owner = columns.findLast(column => column.left <= unit.left);
    if (owner?.role === 'result' && !owner.unit) owner.unit = unit;
    else columns.push({ role: 'result', left: unit.left, right: unit.right, unit });
  }
  return columns.sort((a, b) => a.left - b.left);
}

/** Joins headings that take two lines, such as "Previous" over its date. */
export function stackHeadings(upper: Column[], lower: Column[]): Column[] {
  const joined = upper.map(column => ({ ...column }));
  for (const column of lower) {
    const above = joined.find(other => !measureGap(other, column));
    if (!above) joined.push(column);
    else if (column.readings) above.readings ??= column.readings;
    else if (above.role === 'result') above.role = column.role;
  }
  return joined.sort((a, b) => a.left - b.left);
}

/** Of several dated columns of results only the newest is this report's. */
export function keepNewest(columns: Column[], order: DayOrder, drawDays: Day[]): Column[] {
  const dayOf = ({ readings }: Column): Day | null =>
    readings?.[order] ?? readings?.dayFirst ?? readings?.monthFirst ?? null;
  const results = columns.filter(({ role }) => role === 'result');
  const newest = results
    .map(dayOf)
    .filter(day => day !== null)
    .sort()
    .at(-1);
  const hasUndated = results.some(column => !column.readings);
  return columns.map(column =>
    column.role === 'result' &&
    column.readings &&
    (dayOf(column) !== newest || (hasUndated && !drawDays.includes(newest)))
      ? { ...column, role: 'previous' }
      : column
  );
}

/** False for a run-on line, and where unit and range both stand away from their headings, which were then another table's. */
export function fitsColumns(columns: Column[], tokens: Token[], line: Line): boolean {
  if (!line.text.includes('\t') && tokens.length > 1) return false;
  return (['unit', 'range'] as const).some(kind => {
    const [token] = pickTokens(tokens, kind);
    return (
      !token ||
      columns.every(({ role }) => role !== kind) ||
      findColumn(columns, token, line)?.role === kind
    );
  });
}

/** Figures are set left, right or centred under their heading, so any edge counts. */
function measureOffset(column: Span, span: Span): number {
  const [left, right] = [column.left - span.left, column.right - span.right];
  return (
    measureGap(column, span) +
    Math.min(Math.abs(left), Math.abs(right), Math.abs(left + right) / 2) / 4
  );
}

/** The column that something stands under. */
export function findColumn(
  columns: Column[],
  span: Span,
  { height, source }: Line
): Column | undefined {
  let nearest: Column | undefined;
  for (const column of columns) {
    if (!nearest || measureOffset(column, span) < measureOffset(nearest, span)) nearest = column;
  }
  return nearest && measureGap(nearest, span) < (source === 'table' ? 4 : 8) * height
    ? nearest
    : undefined;
}
