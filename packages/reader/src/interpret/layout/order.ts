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

const holdsOnly = (line: TokenLine | undefined, wanted: Token['kind']): line is TokenLine =>
  line !== undefined && line.tokens.length > 0 && line.tokens.every(({ kind }) => kind === wanted);
const VERDICT = /^(?:high|low|normal|abnormal|[HLN])$/i;

/** Takes a line of units up into the numbers above it, where those stand under names: else they are a chart's axis. */
export function liftUnits(lines: TokenLine[]): TokenLine[] {
  const taken = new Set<TokenLine>();
  return lines.flatMap((own, index) => {
    if (taken.has(own)) return [];
    if (!holdsOnly(own, 'number') || !holdsOnly(lines[index - 1], 'text')) return [own];
    const skipped = VERDICT.test(lines[index + 1]?.line.text ?? '') ? 1 : 0;
    const units = lines[index + 1 + skipped];
    if (!holdsOnly(units, 'unit') || units.tokens.length !== own.tokens.length) return [own];
    for (const line of lines.slice(index + 1, index + 2 + skipped)) taken.add(line);
    const tokens = own.tokens.flatMap((token, place) => [
      token,
      ...units.tokens.slice(place, place + 1),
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
  const valued = new Set(values);
  const overWords = values.filter(index => lines.slice(index + 1, index + 2).some(isBareName));
  const overMarkers = overWords.filter(index => namesMarker(lines[index + 1]?.tokens ?? []));
  const isAllTiles =
    overWords.length === values.length &&
    overMarkers.length * 2 > values.length &&
    overMarkers.at(-1) === values.at(-1) &&
    !lines.slice(0, values[0]).some(({ tokens }) => namesMarker(tokens));
  const isSpacedAsTile = (index: number): boolean => {
    const [above, own, name, next] = [-1, 0, 1, 2].map(step => lines[index + step]?.line);
    const reach = 1.5 * measureStep(own, name);
    // Across a page break, the name may be the last line of the page before.
    const followsName =
      above?.page !== own?.page &&
      lines.slice(index - 1, index).some(isBareName) &&
      !valued.has(index - 2);
    return (
      !followsName &&
      reach < measureStep(above, own) &&
      !(valued.has(index + 2) && measureStep(name, next) <= reach)
    );
  };
  const tiles = isAllTiles
    ? values
    : overMarkers.filter(isSpacedAsTile).length > 1
      ? overWords.filter(isSpacedAsTile)
      : [];
  const lifted = [...lines];
  for (const index of tiles) lifted.splice(index, 2, ...lines.slice(index, index + 2).reverse());
  return lifted;
}
