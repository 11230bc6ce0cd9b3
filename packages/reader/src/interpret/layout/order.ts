import { isFigure, type Entry } from './entries';
import type { TokenLine } from '../dates';
import { identify } from '../meaning/names';
import type { Line } from '../text/lines';
import { pickTokens, type Token } from '../text/tokens';

const isMarker = (text: string): boolean => identify({ main: text, asides: [] }) !== null;
const namesMarker = (tokens: Token[]): boolean =>
  pickTokens(tokens, 'text').some(({ text }) => isMarker(text));

/** A line that begins with figures and has one cell of words, read with those words as its name. */
function readLateName({ line, tokens }: TokenLine): Entry | null {
  const start = tokens.findIndex(({ kind }) => kind === 'text');
  const cell = tokens[start]?.cell;
  if (start < 1 || tokens[start - 1]?.cell === cell) return null;
  const rest = tokens.filter(token => token.cell !== cell);
  const own = tokens.filter(token => token.cell === cell);
  const isRow =
    pickTokens(tokens.slice(0, start), 'number').length > 0 &&
    tokens.slice(0, start).some(({ kind }) => kind === 'unit' || kind === 'range') &&
    rest.every(({ kind }) => kind !== 'text') &&
    !own.some(({ kind }, index) => kind === 'unit' && own[index - 1]?.kind === 'number');
  return isRow ? { line, rest, name: own.map(token => ({ ...token, kind: 'text' })) } : null;
}

/** The rows of tables that print the name after the value. Two such rows together make a table. */
export function findLateNames(lines: TokenLine[]): Map<Line, Entry> {
  const entries = lines.map(readLateName);
  const isAligned = (a: Entry, b: Entry): boolean =>
    Math.abs((a.name[0]?.left ?? 0) - (b.name[0]?.left ?? 0)) < a.line.height;
  const proof = entries.find((entry, index) => {
    const next = entries[index + 1];
    return (
      entry && next && isAligned(entry, next) && namesMarker(entry.name) && namesMarker(next.name)
    );
  });
  return new Map(
    entries.flatMap(entry =>
      entry && proof && isAligned(entry, proof) ? [[entry.line, entry] as const] : []
    )
  );
}

/** Takes a line of units up into the line of as many numbers above it. One alone may be a chart's axis. */
export function liftUnits(lines: TokenLine[]): TokenLine[] {
  const isPair = (upper: TokenLine | undefined, lower: TokenLine | undefined): boolean =>
    upper !== undefined &&
    upper.tokens.length > 1 &&
    upper.tokens.length === lower?.tokens.length &&
    upper.tokens.every(
      ({ kind }, index) => kind === 'number' && lower.tokens[index]?.kind === 'unit'
    );
  return lines.flatMap((own, index) => {
    const below = lines[index + 1];
    if (isPair(lines[index - 1], own)) return [];
    if (!isPair(own, below)) return [own];
    const tokens = own.tokens.flatMap((token, place) => [
      token,
      ...(below?.tokens.slice(place, place + 1) ?? []),
    ]);
    return [{ ...own, tokens }];
  });
}

const isBareValue = ({ tokens }: TokenLine): boolean =>
  tokens[0]?.kind === 'number' &&
  tokens.some(({ kind }) => kind === 'unit') &&
  tokens.every(({ kind }) => kind === 'number' || kind === 'unit' || kind === 'flag');
const isBareName = ({ tokens }: TokenLine): boolean =>
  tokens[0]?.kind === 'text' && !tokens.some(isFigure);
const measureStep = (upper: Line | undefined, lower: Line | undefined): number =>
  upper && upper.page === lower?.page ? lower.top - upper.bottom : Infinity;

/**
 * Tiles print the value over its name, which read downwards would give every name the next tile's
 * value. Spacing gives them away, or else a list that opens with a value and closes with a name.
 */
export function liftNames(lines: TokenLine[]): TokenLine[] {
  const values = lines.flatMap((line, index) => (isBareValue(line) ? [index] : []));
  const isName = (line: TokenLine | undefined): boolean =>
    line !== undefined && isBareName(line) && namesMarker(line.tokens);
  const [first = 0, last = 0] = [values[0], values.at(-1)];
  const overWords = values.filter(index => lines.slice(index + 1, index + 2).some(isBareName));
  const overMarkers = overWords.filter(index => isName(lines[index + 1]));
  if (overWords.length < values.length || overMarkers.length * 2 <= values.length) return lines;
  const isSpacedSo = values.every(index => {
    const [above, own, below] = [-1, 0, 1].map(step => lines[index + step]?.line);
    return 1.5 * measureStep(own, below) < measureStep(above, own);
  });
  const opensWithValue = !lines.slice(0, first).some(({ tokens }) => namesMarker(tokens));
  if (!(isName(lines[last + 1]) && (isSpacedSo || opensWithValue))) return lines;
  const lifted = [...lines];
  for (const index of values) lifted.splice(index, 2, ...lines.slice(index, index + 2).reverse());
  return lifted;
}
