import type { Day } from '@vena/core/dates';
import type { Comparator, OtherResult } from '@vena/core/results';
import { parseUnit } from '@vena/core/units';

import { matchDay, type DayReadings } from './days';
import { FIGURE, SPACED_FIGURE } from './figures';
import { matchLimits, type Limits } from './limits';
import { locate, type Line, type Span } from './lines';
import { remember } from '../remember';

export type PrintedFlag = NonNullable<OtherResult['flag']>;

type Content =
  | { kind: 'text' | 'unit' | 'time' | 'colon' }
  | { kind: 'number'; figure: string; comparator: Comparator | null }
  | ({ kind: 'range' } & Limits)
  | { kind: 'flag'; flag: PrintedFlag | null }
  | { kind: 'date'; readings: DayReadings };

export type Token = Content &
  Span & { text: string; cell: number; isBracketed: boolean; confidence: number };
export type TokenOf<Kind extends Token['kind']> = Token & { kind: Kind };
type Match = [length: number, content: Content];

export const pickTokens = <Kind extends Token['kind']>(
  tokens: Token[],
  kind: Kind
): TokenOf<Kind>[] => tokens.filter((token): token is TokenOf<Kind> => token.kind === kind);

const TIME = /^(?:[01]?\d|2[0-3])[:h][0-5]\d(?::\d\d)?(?: ?[ap]m)?(?![\d.,])/i;
const PLAIN_NUMBER = new RegExp(`^${FIGURE}`);
const SPACED_NUMBER = new RegExp(`^${SPACED_FIGURE}`);
const WORD = /^[^\s()[\]:;=<>≤≥]+/;
/** Words with more words after them start no date, range, unit or flag. Most of a report is such text. */
const PLAIN_WORDS = /^\p{L}[\p{L} ,'-]*\p{L}(?=(?: [\p{L},]+){5})/u;
/** OCR drops a unit's slash, or takes it for an i. */
const SLASHLESS_UNIT =
  /^(?:[munpµμ]mol?i?[lL1]?|[munpµμ]?gi?[dm][lL1]|[munpµμ]gi?L|[muµμ]?I?Ui?m?L|x?10\^?(?:9|12)L)$/;
const POWER = /^10 ?(?:[\^*]|e\d|exp)/i;
const MAX_UNIT_WORDS = 6;
const FLAGS: [RegExp, PrintedFlag | null][] = [
  [/^(?:hh?|hi|high|hoch|erh[öo]ht|[ée]lev[ée]|alt[oa]|elevad[oa]|hoog|\++|[↑▲⬆]+)$/i, 'high'],
  [/^(?:ll?|lo|low|niedrig|tief|erniedrigt|baj[oa]|baix[oa]|bass[oa]|laag|-+|[↓▼⬇]+)$/i, 'low'],
  [/^(?:|a|abn|abnormal|critical|borderline)$/i, 'abnormal'],
  [/^(?:n|normal|ok|final|f)$/i, null],
];

const isUnit = remember((text: string) => parseUnit(text).length > 0);

function matchUnit(rest: string, before: Token | undefined): Match | null {
  const followsNumber =
    before?.kind === 'number' || before?.kind === 'range' || before?.kind === 'flag';
  // "103/µL" after a value is a power of ten that lost its superscript; elsewhere it is a value.
  if (
    /^\d/.test(rest) &&
    !POWER.test(rest) &&
    !(followsNumber && /^1(?:0 ?\d\d?|[.,]?000)?\s?\//.test(rest))
  )
    return null;
  const cell = /^[^\t:;<>]{1,32}/.exec(rest.replace(/^([^\t/]+)\t(?=\/)/, '$1 '))?.[0] ?? '';
  if (!/[/%]|^(?:f[lme]|pg|pico|mm|[uµμ]|cu|cmm|amol|percent|ratio)/i.test(cell)) return null;
  const ends = [...cell.matchAll(/[^\s()[\]](?=[\s()[\]]|,(?!\d)|$)/g)].slice(0, MAX_UNIT_WORDS);
  for (const { index } of ends.reverse()) {
    const text = cell.slice(0, index + 1);
    if (!followsNumber && /^(?:ratio|fraction|percent)$/i.test(text)) continue;
    if (isUnit(text)) return [text.length, { kind: 'unit' }];
  }
  return null;
}

function matchFlag(
  word: string,
  rest: string,
  before: Token | undefined,
  startsCell: boolean
): Match | null {
  const after = rest.slice(word.length);
  if (after.startsWith(':')) return null;
  const isSign = !/[\p{L}\d]/u.test(word);
  const followsValue =
    before &&
    before.kind !== 'text' &&
    before.kind !== 'colon' &&
    !/^ \p{L}{3,}(?![\p{L}]*\/)/u.test(after);
  const standsApart = (startsCell || isSign) && /^(?:[)\]]?(?:\t|$)|[)\]]? ?[<>]?\d)/.test(after);
  if (!followsValue && !(standsApart && before)) return null;
  const flag = FLAGS.find(([pattern]) => pattern.test(word.replace(/[*!#]/g, '')));
  return flag ? [word.length, { kind: 'flag', flag: flag[1] }] : null;
}

function matchNumber(rest: string, isOnItsOwn: boolean): Match | null {
  const spaced = SPACED_NUMBER.exec(rest)?.[0];
  const afterSpaced = rest.slice(spaced?.length);
  const isOneNumber =
    spaced &&
    (spaced.endsWith('000') ||
      /^\s?\//.test(afterSpaced) ||
      (isOnItsOwn &&
        !/^ ?(?:-|to|à) ?\d/.test(afterSpaced) &&
        (/^\d\d? /.test(spaced) || /^(?:\t|$)/.test(afterSpaced))));
  const figure = isOneNumber ? spaced : PLAIN_NUMBER.exec(rest)?.[0];
  if (!figure) return null;
  const after = rest.slice(figure.length);
  if (/^10(?:9|12)L\b/.test(rest)) return null;
  if (/^10[^\s\d]{1,2}\//.test(rest) && !/^10[\p{L}]+\//u.test(rest)) return null;
  // Letters run into a number make it part of a name (25-OH, 3rd), unless they are a unit or a flag.
  const isName =
    /^-?\p{L}|^-\(|^\/\d/u.test(after) &&
    !/^(?:[HL]{1,2}\b|[x×]?[\p{L}\d^*]*\/\p{L}|f[lL]\b|pg\b|mm|gm?s?%|[x×] ?10)/u.test(after);
  return isName ? null : [figure.length, { kind: 'number', figure, comparator: null }];
}

function matchToken(
  text: string,
  index: number,
  before: Token | undefined,
  startsCell: boolean,
  today: Day
): Match {
  const rest = text.slice(index);
  if (/^(?:>>|<<)/.test(rest))
    return [2, { kind: 'flag', flag: rest.startsWith('>') ? 'high' : 'low' }];
  const plain = PLAIN_WORDS.exec(rest)?.[0];
  if (plain) return [plain.length, { kind: 'text' }];
  if (/^[:=](?![<>])|^:/.test(rest)) return [1, { kind: 'colon' }];
  if (/^.{0,28}\d/.test(rest)) {
    const day = /^(?:\d{1,4}\D|\p{L}{3})/u.test(rest) && matchDay(text, index, today);
    if (day) return [day.length, { kind: 'date', readings: day.readings }];
    const time = TIME.exec(rest);
    if (time) return [time[0].length, { kind: 'time' }];
    const limits = matchLimits(text, index);
    if (limits) {
      const { length, low, high, comparator } = limits;
      return [
        length,
        comparator
          ? { kind: 'number', figure: low ?? high ?? '', comparator }
          : { kind: 'range', low, high },
      ];
    }
  }
  const match =
    matchUnit(rest, before) ??
    matchNumber(rest, startsCell || before?.kind === 'flag' || before?.kind === 'colon');
  if (match) return match;
  const word =
    /^(?:[*#!+↑↓▲▼]+|-+|[HL])(?=[<>]?\d+(?:[.,]\d+)?(?:[\s*]|$))/.exec(rest)?.[0] ??
    WORD.exec(rest)?.[0] ??
    rest.charAt(0);
  if (before?.kind === 'number' && SLASHLESS_UNIT.test(word))
    return [word.length, { kind: 'unit' }];
  const isOtherUnit =
    before &&
    before.kind !== 'text' &&
    before.kind !== 'unit' &&
    before.kind !== 'colon' &&
    before.kind !== 'date' &&
    /^[^/]{0,8}\/(?:\p{L}[^/]{0,6}|1?|100\p{L}+|24\p{L}*)(?:\/.*)?$/u.test(word) &&
    !/^n\/a$/i.test(word);
  return (
    matchFlag(word, rest, before, startsCell) ?? [
      word.length,
      { kind: isOtherUnit ? 'unit' : 'text' },
    ]
  );
}

/** Cuts a line into names, numbers, ranges, units, flags and dates. Words of one cell stay together. */
export function tokenise(line: Line, today: Day): Token[] {
  const tokens: Token[] = [];
  let [index, cell, depth] = [0, 0, 0];
  while (index < line.text.length) {
    const character = line.text.charAt(index);
    if (
      ' \t()[];'.includes(character) ||
      (',.'.includes(character) && !/\d/.test(line.text.charAt(index + 1)))
    ) {
      if (character === '\t') cell++;
      if ('(['.includes(character)) depth++;
      if (')]\t'.includes(character)) depth = character === '\t' ? 0 : Math.max(0, depth - 1);
      index++;
      continue;
    }
    const before = tokens.at(-1);
    const [length, content] = matchToken(line.text, index, before, before?.cell !== cell, today);
    const text = line.text.slice(index, index + length);
    const { left, right, confidence } = locate(line, index, index + length);
    const token = Object.assign(content, {
      text,
      left,
      right,
      confidence,
      cell,
      isBracketed: depth > 0,
    });
    if (
      token.kind === 'text' &&
      before?.kind === 'text' &&
      before.cell === cell &&
      before.isBracketed === token.isBracketed
    ) {
      before.text += ` ${text}`;
      before.right = token.right;
      before.confidence = Math.min(before.confidence, token.confidence);
    } else {
      tokens.push(token);
    }
    index += length;
  }
  return tokens;
}
