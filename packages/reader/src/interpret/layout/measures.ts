import { findColumn, type Column } from './columns';
import type { Entry } from './entries';
import type { Finding } from './finding';
import { saysBand, saysHealthy } from './labels';
import {
  chooseValues,
  findNeighbour,
  findUnitAfter,
  listUnitsNear,
  type NumberToken,
  type Votes,
} from './values';
import type { Limits } from '../text/limits';
import { pickTokens, type PrintedFlag, type Token } from '../text/tokens';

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
        const near = listUnitsNear(entry, value);
        const flag = pickTokens(entry.rest, 'flag').find(
          token =>
            token.flag &&
            isOwn(token) &&
            !(token.text === '-' && token.cell === entry.name.at(-1)?.cell) &&
            [-1, 1].some(
              step =>
                entry.rest[entry.rest.indexOf(value) + step] === token || !/[+-]/.test(token.text)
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
