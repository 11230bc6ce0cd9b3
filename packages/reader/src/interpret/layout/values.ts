import { SHARE_OF } from '@vena/core/aliases';

import { findColumn } from './columns';
import type { Entry } from './entries';
import type { Finding } from './finding';
import { isEarlierLabel, isRangeLabel, isResultLabel, saysPending } from './labels';
import { readFigure } from '../text/figures';
import { measureGap, type Span } from '../text/lines';
import { pickTokens, type Token, type TokenOf } from '../text/tokens';

export type NumberToken = TokenOf<'number'>;

const skipFlags = (tokens: Token[]): Token[] =>
  tokens.filter(({ kind }) => kind !== 'flag' && kind !== 'colon');

export function findNeighbour({ rest }: Entry, token: Token, step: 1 | -1): Token | undefined {
  const tokens = skipFlags(rest);
  return tokens[tokens.indexOf(token) + step];
}

export function findUnitAfter(entry: Entry, token: Token): Token | undefined {
  const next = findNeighbour(entry, token, 1);
  return next?.kind === 'unit' ? next : undefined;
}

/** The units of a line, nearest to a value first, and last those that another number carries. */
export function listUnitsNear(entry: Entry, value: Token): Token[] {
  const isTaken = (unit: Token): boolean => {
    const before = findNeighbour(entry, unit, -1);
    return (
      before?.kind === 'number' &&
      before !== value &&
      !before.comparator &&
      before.cell === unit.cell
    );
  };
  return pickTokens(entry.rest, 'unit').sort(
    (a, b) => Number(isTaken(a)) - Number(isTaken(b)) || measureGap(a, value) - measureGap(b, value)
  );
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
  const limits = isClear
    ? pickTokens(entry.rest, 'number').filter(({ comparator }) => comparator)
    : [];
  return [
    ...(isClear ? [{ span: first, weight: 1 }] : []),
    ...[...others, ...limits, ...pickTokens(entry.rest, 'range')].map(span => ({
      span,
      weight: -1,
    })),
  ];
}

/** Drops the numbers that the words beside them give away as earlier results, limits or codes. */
function listCandidates(entry: Entry): NumberToken[] {
  const numbers = pickTokens(entry.rest, 'number');
  // In "22 → 61" the first is where the value came from.
  const arrived = numbers.findLast((token, index) => {
    const before = findNeighbour(entry, token, -1);
    return before?.text === '→' && numbers[index - 1]?.cell === token.cell;
  });
  if (arrived) return [arrived];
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
  const unit = findUnitAfter(entry, value);
  // With a unit each and nothing between them, neither is more like a result than the other.
  const isTwin =
    unit &&
    second &&
    !second.comparator &&
    findNeighbour(entry, unit, 1) === second &&
    findUnitAfter(entry, second)?.text === unit.text;
  return { value, hasRival: Boolean(isTwin) || Boolean(isSideBySide && count(value) < 2) };
}

/** A white cell's count per microlitre, printed with no unit of its own after its percentage. */
function isCountOf(share: NumberToken, count: NumberToken): boolean {
  const times =
    Math.max(...readFigure(count.figure, null)) / Math.min(...readFigure(share.figure, null));
  return count.left > share.left && times >= 15 && times <= 400;
}

/** The result among a line's numbers, and then the same result in other units. */
export function chooseValues(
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
  const units = new Set([findOwnUnit(value)?.text ?? listUnitsNear(entry, value)[0]?.text]);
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
