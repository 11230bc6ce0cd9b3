import { SHARE_OF } from '@vena/core/aliases';

import { findColumn, type Column } from './columns';
import type { Entry } from './entries';
import type { Finding } from './findings';
import {
  isEarlierLabel,
  isRangeLabel,
  isResultLabel,
  saysBand,
  saysHealthy,
  saysPending,
} from './labels';
import { readFigure } from '../text/figures';
import type { Limits } from '../text/limits';
import { measureGap, type Span } from '../text/lines';
import { pickTokens, type PrintedFlag, type Token, type TokenOf } from '../text/tokens';

type NumberToken = TokenOf<'number'>;

export interface PrintedRange extends Limits {
  token: Token;
  unit: Token | undefined;
  /** The words beside it, such as "Women" or "Borderline". */
  label: string;
  /** Printed where it could belong to the value in either of two units. */
  isShared?: boolean;
}

/** One value of a finding, with what was printed for it. */
export interface Measure {
  entry: Entry;
  value: NumberToken;
  /** The nearest first. */
  units: Token[];
  ranges: PrintedRange[];
  flag: PrintedFlag | null;
  /** Another number on the line could as well be the result. */
  hasRival: boolean;
}

const skipFlags = (tokens: Token[]): Token[] =>
  tokens.filter(({ kind }) => kind !== 'flag' && kind !== 'colon');

function findNeighbour({ rest }: Entry, token: Token, step: 1 | -1): Token | undefined {
  const tokens = skipFlags(rest);
  return tokens[tokens.indexOf(token) + step];
}

function findUnitAfter(entry: Entry, token: Token): Token | undefined {
  const next = findNeighbour(entry, token, 1);
  return next?.kind === 'unit' ? next : undefined;
}

/** Where the rows around print their values (+1), and their ranges and other numbers (−1). */
export type Votes = { span: Span; weight: number }[];

export function castVotes(entry: Entry): Votes {
  const plain = pickTokens(entry.rest, 'number').filter(
    ({ comparator, isBracketed }) => !comparator && !isBracketed
  );
  const [first] = plain;
  const isClear =
    first &&
    (plain.length === 1 || ['unit', 'range'].includes(findNeighbour(entry, first, 1)?.kind ?? ''));
  const others = isClear ? plain.slice(1).filter(token => !findUnitAfter(entry, token)) : [];
  return [
    ...(isClear ? [{ span: first, weight: 1 }] : []),
    ...[...others, ...pickTokens(entry.rest, 'range')].map(span => ({ span, weight: -1 })),
  ];
}

/** Drops the numbers that the words beside them give away as earlier results, limits or codes. */
function listCandidates(entry: Entry): NumberToken[] {
  const numbers = pickTokens(entry.rest, 'number');
  const stop = entry.rest.findIndex(
    ({ kind, text }) => kind === 'text' && (isEarlierLabel(text) || saysPending(text))
  );
  const kept = numbers.filter((token, index) => {
    const [before, after] = [findNeighbour(entry, token, -1), findNeighbour(entry, token, 1)];
    if (stop >= 0 && entry.rest.indexOf(token) > stop && !(before && isResultLabel(before.text)))
      return false;
    if (
      index > 0 &&
      after?.kind === 'text' &&
      after.cell === token.cell &&
      after.text.includes(' ') &&
      !token.comparator
    )
      return false;
    if (token.isBracketed)
      return !token.comparator && index > 0 && after?.kind === 'unit' && before?.kind === 'unit';
    if (
      before?.kind === 'text' &&
      before.cell === token.cell &&
      !isResultLabel(before.text) &&
      (index > 0 || isRangeLabel(before.text))
    )
      return false;
    return !(token.comparator && before?.kind === 'text' && isRangeLabel(before.text));
  });
  const withoutCodes = kept.filter(
    (token, index) =>
      !/^0\d$/.test(token.text) ||
      findUnitAfter(entry, token) !== undefined ||
      (index === 0 && !kept[1])
  );
  return withoutCodes.length ? withoutCodes : kept.slice(0, 1);
}

function chooseByPosition(
  entry: Entry,
  numbers: NumberToken[],
  votes: Votes
): { value: NumberToken | undefined; hasRival: boolean } {
  const count = (token: Token): number => {
    const startsCell = [...entry.name, ...entry.rest].every(
      other => other.cell !== token.cell || other.kind === 'flag' || other.left >= token.left
    );
    return startsCell
      ? votes.reduce((total, { span, weight }) => total + (measureGap(span, token) ? 0 : weight), 0)
      : 0;
  };
  const limits =
    numbers.filter(({ comparator }) => comparator).length + pickTokens(entry.rest, 'range').length;
  const rate = (token: NumberToken): number =>
    Math.sign(count(token)) * 4 +
    (token.comparator && limits === 1 ? -2 : 0) +
    (findUnitAfter(entry, token) && !token.comparator ? 1 : 0);
  const [value, second] = numbers.toSorted((a, b) => rate(b) - rate(a));
  const isLabelled = value && !value.comparator && findUnitAfter(entry, value)?.cell === value.cell;
  if (!value || (!isLabelled && count(value) < (value.comparator ? 0 : -1)))
    return { value: undefined, hasRival: false };
  const isSideBySide =
    second &&
    !second.comparator &&
    !value.comparator &&
    [1, -1].some(step => findNeighbour(entry, value, step as 1 | -1) === second);
  return { value, hasRival: Boolean(isSideBySide && count(value) < 2) };
}

/** A white cell's count per microlitre, printed with no unit of its own after its percentage. */
function isCountOf(share: NumberToken, count: NumberToken): boolean {
  const times =
    Math.max(...readFigure(count.figure, null)) / Math.min(...readFigure(share.figure, null));
  return count.left > share.left && times >= 15 && times <= 400;
}

function chooseValues(
  entry: Entry,
  { columns, identity }: Finding,
  votes: Votes
): { values: NumberToken[]; hasRival: boolean } {
  const hasHeadings = columns.some(({ role }) => role === 'result');
  const roleOf = (token: Token): string | undefined => {
    const unit = findUnitAfter(entry, token);
    const span = { left: token.left, right: unit?.cell === token.cell ? unit.right : token.right };
    return hasHeadings ? findColumn(columns, span, entry.line)?.role : undefined;
  };
  const numbers = listCandidates(entry).filter(token => {
    const role = roleOf(token);
    return (
      role !== 'previous' &&
      role !== 'low' &&
      role !== 'high' &&
      !(role === 'range' && token.comparator) &&
      !(role === 'other' && /^0\d$/.test(token.text))
    );
  });
  const results = numbers.filter(token => roleOf(token) === 'result');
  const [only] = results;
  const { value, hasRival } =
    only && results.length === 1
      ? { value: only, hasRival: false }
      : chooseByPosition(entry, only ? results : numbers, votes);
  if (!value) return { values: [], hasRival };
  const findOwnUnit = (token: Token): Token | undefined =>
    findUnitAfter(entry, token) ?? findColumn(columns, token, entry.line)?.unit;
  const units = new Set([findOwnUnit(value)?.text ?? pickTokens(entry.rest, 'unit')[0]?.text]);
  const inOtherUnits = numbers.filter(token => {
    const unit = findOwnUnit(token)?.text;
    const isNew =
      token !== value &&
      unit !== undefined &&
      !units.has(unit) &&
      token.comparator === value.comparator;
    if (isNew) units.add(unit);
    return isNew;
  });
  const count =
    identity &&
    SHARE_OF[identity.code] &&
    !inOtherUnits.length &&
    numbers.find(token => isCountOf(value, token));
  if (count) inOtherUnits.push(count);
  return { values: [value, ...inOtherUnits], hasRival: hasRival && !inOtherUnits.length };
}

/** `-200` and `40-`: a range with one end left open. */
function listOpenRanges({ rest }: Entry, values: Token[]): PrintedRange[] {
  return rest.flatMap((token, index): PrintedRange[] => {
    const isDash = (other: Token | undefined): boolean =>
      other?.text === '-' && other.cell === token.cell;
    const [isTop, isBottom] = [isDash(rest[index - 1]), isDash(rest[index + 1])];
    if (token.kind !== 'number' || values.includes(token) || isTop === isBottom) return [];
    return [
      {
        low: isBottom ? token.figure : null,
        high: isTop ? token.figure : null,
        token,
        unit: undefined,
        label: '',
      },
    ];
  });
}

function listRanges(
  entry: Entry,
  columns: Column[],
  values: Token[],
  isNote: boolean
): PrintedRange[] {
  const ranges = entry.rest.flatMap((token): PrintedRange[] => {
    if (
      values.includes(token) ||
      (!isNote &&
        findColumn(columns, token, entry.line)?.role === 'previous' &&
        token.kind === 'number')
    )
      return [];
    const limits =
      token.kind === 'number' && token.comparator
        ? {
            low: token.comparator === '>' ? token.figure : null,
            high: token.comparator === '<' ? token.figure : null,
          }
        : token.kind === 'range'
          ? token
          : null;
    if (!limits) return [];
    const unit = findUnitAfter(entry, token);
    const before = findNeighbour(entry, token, -1) ?? (isNote ? entry.name.at(-1) : undefined);
    const after = findNeighbour(entry, unit ?? token, 1);
    const trailing = after?.kind === 'text' && after.cell === token.cell ? after : undefined;
    const leading =
      before?.kind === 'text' && !(before.isBracketed && !token.isBracketed) ? before : undefined;
    const label =
      (trailing?.isBracketed && !token.isBracketed ? trailing : (leading ?? trailing))?.text ?? '';
    return [{ low: limits.low, high: limits.high, token, unit, label }];
  });
  const [low, high] = (['low', 'high'] as const).map(role =>
    pickTokens(entry.rest, 'number').find(
      token => findColumn(columns, token, entry.line)?.role === role
    )
  );
  const token = low ?? high;
  const underHeading = ranges.filter(
    range => findColumn(columns, range.token, entry.line)?.role === 'range'
  );
  if (
    !token &&
    underHeading.length &&
    ranges.every(range => range.low && range.high) &&
    values.length < 2 &&
    ranges.some(range => findColumn(columns, range.token, entry.line)?.role === 'other')
  )
    return underHeading;
  if (!token && !ranges.length) return listOpenRanges(entry, values);
  return token && !isNote
    ? [
        { low: low?.figure ?? null, high: high?.figure ?? null, token, unit: undefined, label: '' },
        ...ranges,
      ]
    : ranges;
}

/** A limit with a band's name and nothing else, as in "LDL <100 optimal", is advice. */
function isAdvice(entry: Entry, value: NumberToken): boolean {
  const words = entry.rest.filter(({ kind }) => kind === 'text');
  if (value.comparator && pickTokens(entry.rest, 'range').length > 1 && !words.length) return true;
  return (
    value.comparator !== null &&
    pickTokens(entry.rest, 'range').length + pickTokens(entry.rest, 'number').length === 1 &&
    words.some(({ text }) => saysBand(text) || saysHealthy(text) || text.includes(' '))
  );
}

/** Tells a finding's values from its ranges, earlier results and codes. */
export function listMeasures(finding: Finding, votes: Votes): Measure[] {
  const { values: entries, notes, columns } = finding;
  const noteRanges = notes.flatMap(note => listRanges(note, columns, [], true));
  const noteUnits = notes.flatMap(({ rest }) => pickTokens(rest, 'unit'));
  return entries.flatMap((entry, entryIndex) => {
    const { values, hasRival } = chooseValues(entry, finding, votes);
    const ranges = listRanges(entry, columns, values, false);
    const inOrder = values.toSorted((a, b) => a.left - b.left);
    const isInterleaved = ranges.some(({ token }) => token.left < (inOrder.at(-1)?.left ?? 0));
    return values
      .filter(value => !isAdvice(entry, value))
      .map((value): Measure => {
        const end = inOrder[inOrder.indexOf(value) + 1]?.left ?? Infinity;
        const isOwn = (token: Token): boolean =>
          token.left < end && (value === inOrder[0] || token.left > value.left);
        const own = findUnitAfter(entry, value);
        const heading = findColumn(columns, value, entry.line)?.unit;
        const near = pickTokens(entry.rest, 'unit').sort(
          (a, b) => measureGap(a, value) - measureGap(b, value)
        );
        const flag = pickTokens(entry.rest, 'flag').find(
          token =>
            token.flag &&
            isOwn(token) &&
            !(token.text === '-' && token.cell === entry.name.at(-1)?.cell) &&
            [-1, 1].some(
              step =>
                entry.rest[entry.rest.indexOf(value) + step] === token || !/^[+-]/.test(token.text)
            ) &&
            findColumn(columns, token, entry.line)?.role !== 'previous'
        );
        return {
          entry,
          value,
          units: (values.length > 1
            ? [own ?? heading ?? near.find(unit => isOwn(unit) || value === values[0])]
            : [own, ...near, ...(entryIndex ? [] : noteUnits), heading]
          ).filter(unit => unit !== undefined),
          ranges: [
            ...[
              ...ranges.filter(({ token }) => isOwn(token)),
              ...ranges.filter(({ token }) => !isOwn(token)),
            ].map(range => ({
              ...range,
              isShared: values.length > 1 && !(isOwn(range.token) && isInterleaved),
            })),
            ...noteRanges.map(range => ({
              ...range,
              isShared: values.length + entries.length > 2,
            })),
          ],
          flag: flag?.flag ?? null,
          hasRival,
        };
      });
  });
}
