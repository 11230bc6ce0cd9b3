import type { Column } from './columns';
import type { Entry } from './entries';
import { isWordResult, saysPending } from './labels';
import type { Identity, PrintedName } from '../meaning/names';
import type { Line, Span } from '../text/lines';

export interface Naming {
  name: PrintedName;
  identity: Identity | null;
}

/** One name with everything printed for it, on its own line and on those below. */
export interface Finding extends Naming {
  head: Entry;
  /** The entries that hold its value: the first, then the same result in other units. */
  values: Entry[];
  /** Further lines with ranges or a unit. */
  notes: Entry[];
  columns: Column[];
  /** Under a heading about urine or another fluid. */
  isInOtherFluid: boolean;
  /** The width that is this finding's, where several stand side by side. */
  zone: Span;
  lastLine: Line;
  linesBelow: number;
}

export const hasNumber = ({ rest }: Entry): boolean => rest.some(token => token.kind === 'number');
export const hasKind = (entries: Entry[], kind: 'unit' | 'range'): boolean =>
  entries.some(({ rest }) => rest.some(token => token.kind === kind));
/** The result is in words, or is still to come. */
export const isClosed = ({ rest }: Entry): boolean =>
  rest.some(({ kind, text }) => kind === 'text' && (saysPending(text) || isWordResult(text)));
export const isDatedLine = ({ name, rest }: Entry): boolean =>
  !name.length && rest[0]?.kind === 'date';
export const writeName = ({ main, asides }: PrintedName): string =>
  [main, ...asides.map(aside => `(${aside})`)].join(' ').trim();
export const joinNames = (a: PrintedName, b: PrintedName): PrintedName => ({
  main: `${a.main} ${b.main}`.trim(),
  asides: [...a.asides, ...b.asides],
});

/** A marker's row in a picture, with its range and no value: a stamp or a fold may hide it. */
export function hasLostValue({ identity, head, values, columns }: Finding): boolean {
  return (
    identity !== null &&
    !values.length &&
    head.line.source === 'ocr' &&
    hasKind([head], 'range') &&
    head.rest.every(({ cell }) => cell !== head.name[0]?.cell) &&
    columns.some(({ role }) => role === 'result')
  );
}
