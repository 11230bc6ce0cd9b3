import {
  isEarlierLabel,
  isNameLabel,
  isRangeLabel,
  isResultLabel,
  isWordResult,
  saysBand,
  saysPending,
} from './labels';
import { identify, isFragment, type PrintedName } from '../meaning/names';
import type { Line } from '../text/lines';
import type { Token } from '../text/tokens';

/** A name and what follows it on one line. A line can hold several, side by side or run on. */
export interface Entry {
  line: Line;
  /** The words before the first figure. */
  name: Token[];
  /** Everything else, in order. */
  rest: Token[];
}

export const isFigure = ({ kind }: Token): boolean => kind === 'number' || kind === 'range';
const endsName = (token: Token): boolean =>
  token.kind === 'text'
    ? saysPending(token.text) || isWordResult(token.text)
    : isFigure(token) && !(token.isBracketed && token.kind === 'range');

/** Whether a number belongs to the name around it, as in "Vitamin B 12" or "Vitamin D, 25 Hydroxy". */
function isInName(tokens: Token[], index: number): boolean {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (
    token?.kind !== 'number' ||
    token.comparator ||
    !/^(?:\d+|1[.,]25|1[.,]73)$/.test(token.figure)
  )
    return false;
  const [joinsLeft, joinsRight] = [before, after].map(
    other => other?.kind === 'text' && other.cell === token.cell
  );
  const hasLaterFigure = tokens
    .slice(index + 1)
    .some(other => other.kind === 'number' && !other.isBracketed);
  if (
    joinsRight &&
    /^(?:-?oh|h[iy]dro|idro|di-?h|beta|alpha|h\b|hr|hour|hora|heure|ora|std|stunde|uur|min|sq|m\^?2)/i.test(
      after?.text ?? ''
    )
  )
    return true;
  if (
    joinsLeft &&
    /\b(?:b 12|b 9|[tdf]?t [34]|d [23]|a 1|co 2|epi 20\d\d|b 100)$/i.test(
      `${before?.text} ${token.figure}`
    )
  )
    return hasLaterFigure || after?.kind !== 'unit' || after.cell !== token.cell;
  if (!hasLaterFigure || after?.kind === 'unit') return false;
  if (token.isBracketed || (!before && joinsRight)) return true;
  const nextFigure = tokens.slice(index + 1).find(isFigure);
  return Boolean(
    joinsLeft &&
    nextFigure?.kind === 'number' &&
    !nextFigure.comparator &&
    nextFigure.cell !== token.cell &&
    after?.kind !== 'flag'
  );
}

function absorbNumbers(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  let isPastName = false;
  tokens.forEach((original, index) => {
    const isNamePart =
      (!isPastName || /^(?:25|1[.,]25)$/.test(original.text)) && isInName(tokens, index);
    const token: Token = isNamePart ? { ...original, kind: 'text' } : original;
    const last = joined.at(-1);
    isPastName ||= token.kind === 'number' && index > 0;
    if (
      token.kind === 'text' &&
      last?.kind === 'text' &&
      last.cell === token.cell &&
      last.isBracketed === token.isBracketed
    ) {
      joined[joined.length - 1] = {
        ...last,
        text: `${last.text} ${token.text}`,
        right: token.right,
      };
    } else {
      joined.push(token);
    }
  });
  return joined;
}

const TRAILING_LABEL =
  /(?: view trends?)? ((?:normal|reference|ref\.?|standard) (?:range|value|interval)|your (?:value|result)(?: is)?)$/i;

/** Portals run a label on after the name: "Hemoglobin Normal range". */
function partLabel(token: Token): Token[] {
  const match = token.kind === 'text' ? TRAILING_LABEL.exec(token.text) : null;
  return match?.[1]
    ? [
        { ...token, text: token.text.slice(0, match.index) },
        { ...token, text: match[1] },
      ]
    : [token];
}

const HEADS_RANGE = /^(?:normal|reference) /i;
const namesMarker = (token: Token): boolean =>
  token.kind === 'text' &&
  !token.isBracketed &&
  !saysPending(token.text) &&
  identify({ main: token.text, asides: [] })?.strangers === 0;
const isLabel = (text: string): boolean =>
  isRangeLabel(text) || isEarlierLabel(text) || isResultLabel(text);

function startsEntry(tokens: Token[], index: number, current: Entry): boolean {
  const token = tokens[index];
  if (token?.kind !== 'text' || token.isBracketed) return false;
  const startsCell = tokens[index - 1]?.cell !== token.cell;
  const ahead = tokens
    .slice(index + 1)
    .filter(
      ({ kind, isBracketed }) =>
        kind !== 'colon' && kind !== 'flag' && !(kind === 'text' && isBracketed)
    );
  if (namesMarker(token))
    return (
      ahead.slice(0, 3).some(({ kind }) => kind === 'number') ||
      (startsCell && token.text.length > 4 && !ahead.length && !current.name.length)
    );
  if (isLabel(token.text))
    return (
      startsCell &&
      current.name.some(
        ({ text }) =>
          text === token.text || (HEADS_RANGE.test(text) && HEADS_RANGE.test(token.text))
      )
    );
  if (
    saysBand(token.text) ||
    saysPending(token.text) ||
    isFragment(token.text) ||
    token.text.length < 3
  )
    return false;
  const [first, second] = ahead;
  return (
    first?.kind === 'number' &&
    (second?.kind === 'unit' || second?.kind === 'range') &&
    current.rest.some(({ kind }) => kind === 'number') &&
    !first.comparator
  );
}

/** Cuts a line into entries. */
export function splitEntries(line: Line, printed: Token[]): Entry[] {
  const tokens = absorbNumbers(printed).flatMap(partLabel);
  // A row's own number or code, printed before its name.
  while (
    tokens[0]?.kind === 'number' &&
    /^\d+$/.test(tokens[0].text) &&
    tokens[1]?.kind === 'text' &&
    tokens.slice(2).some(isFigure)
  )
    tokens.shift();
  const hasFigures = tokens.some(isFigure);
  let current: Entry = { line, name: [], rest: [] };
  const entries = [current];
  let isNamed = false;
  tokens.forEach((token, index) => {
    const isNewHeading =
      !hasFigures &&
      current.name.length > 0 &&
      tokens[index - 1]?.cell !== token.cell &&
      tokens[index - 1]?.kind !== 'colon' &&
      token.kind === 'text' &&
      !token.isBracketed &&
      (token.left - (tokens[index - 1]?.right ?? 0) > 3 * line.height || namesMarker(token)) &&
      !endsName(token);
    if (isNewHeading || (isNamed && startsEntry(tokens, index, current))) {
      current = { line, name: [], rest: [] };
      entries.push(current);
      isNamed = false;
    }
    isNamed ||= endsName(token);
    if (
      !isNamed &&
      current.rest.some(({ kind }) => kind === 'date') &&
      namesMarker(token) &&
      !current.name.some(namesMarker)
    )
      current.name = [];
    const isLabelInName =
      current.name.length > 0 &&
      token.kind === 'text' &&
      token.text.length > 1 &&
      isLabel(token.text) &&
      !namesMarker(token);
    (token.kind === 'text' && !isNamed && !isLabelInName ? current.name : current.rest).push(token);
  });
  for (const entry of entries) {
    const lateName = entry.name.length
      ? undefined
      : entry.rest.find(token => token.text.length > 2 && namesMarker(token));
    if (lateName)
      Object.assign(entry, {
        name: [lateName],
        rest: entry.rest.filter(token => token !== lateName),
      });
    if (entry.name.length > 1 && isNameLabel(entry.name[0]?.text ?? '')) entry.name.shift();
  }
  return entries;
}

/** The ways to read an entry's name, where it has several cells: a panel, the name, a method. */
export function listNames({ name }: Entry): PrintedName[] {
  const cells = [...new Set(name.filter(token => !token.isBracketed).map(({ cell }) => cell))];
  const build = (cell: number | undefined, skipsEarlier: boolean): PrintedName => {
    const isMain = (token: Token): boolean => token.cell === cell && !token.isBracketed;
    const kept = name.filter(token => !skipsEarlier || token.cell >= (cell ?? 0));
    return {
      main: kept
        .filter(isMain)
        .map(({ text }) => text)
        .join(' '),
      asides: kept.filter(token => !isMain(token)).map(({ text }) => text),
    };
  };
  return cells.length
    ? cells.map((cell, index) => build(cell, index > 0))
    : [build(undefined, false)];
}
