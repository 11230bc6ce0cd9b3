import type { Comparator } from '@vena/core/results';

import { FIGURE, readFigure, SPACED_FIGURE } from './figures';

/** A range's ends as printed. */
export interface Limits {
  low: string | null;
  high: string | null;
}

export interface LimitsMatch extends Limits {
  length: number;
  /** Set for `<5` and `>90`, which can be a result as well as a range. */
  comparator: Comparator | null;
}

const TO = String.raw`(?:\s*(?:-{1,2}|~|÷|\.\.)\s*(?:<=?\s?)?|\s?(?:to|à|a|bis)\s?|\s(?:tot|al|até|ate|hasta|e|y|et|and|und|en)\s)`;
const ANY_FIGURE = `(${SPACED_FIGURE}|${FIGURE})`;
const END = String.raw`(?![\d^]|[.,]\d)`;
const BETWEEN = [
  new RegExp(`(${SPACED_FIGURE})${TO}(${SPACED_FIGURE})`, 'iy'),
  new RegExp(
    String.raw`(?:>=?\s?)?(${FIGURE})(?: ?(?:%|[a-zµμ]{1,4}/[a-zµμ]{1,2}(?= )))?${TO}${ANY_FIGURE}${END}`,
    'iy'
  ),
];
const OR_EQUAL = String.raw`(?: (?:or equal to|ou [ée]gale?s?|o[u]? igual|o uguale|oder gleich))?(?: (?:than|to|à|a|als|dan|que|de|di|al))?`;
const BELOW = String.raw`up ?to|less|below|under|bis(?: zu)?|unter|kleiner|inf(?:[ée]rieure?s?|erior(?:e|es)?)?|jusqu'?[àa]|hasta|menor(?:es)?|menos|fino|minore|at[ée]|abaixo|tot|max`;
const ABOVE = String.raw`greater|more|above|over|ab|[üu]ber|gr[öo](?:ss|ß)er|sup(?:[ée]rieure?s?|erior(?:e|es)?)?|mayor(?:es)?|maior|acima|maggiore|oltre|groter|vanaf`;
const WORDED = new RegExp(
  String.raw`(?:(${BELOW})|${ABOVE})\.?${OR_EQUAL}:? ?${ANY_FIGURE}${END}`,
  'iy'
);
const SIGNED = new RegExp(
  String.raw`=?([<>≤≥⩽⩾])(?: ?(?:or|ou|o|/) ?=| ?=)?\s*${ANY_FIGURE}${END}`,
  'iy'
);
/** Unlike "up to", these words are also used for results. */
const STRICT = /^(?:less|greater|inf|sup|menor|mayor|maior|minore|maggiore|kleiner|gr[oö])/i;
const VALUE_CELL = /\t[^\p{L}\t\d(]*\d[\d.,]*(?: ?[^\s\d-]+)?\t/u;
const FURTHER_END = new RegExp(String.raw`^${TO}\d`, 'i');

function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/**
 * Whether a range really has its ends in two cells. The same characters can be a value before an
 * open range (`107  bis 130`), or a value flagged low before its range (`11.6 -  12.0 - 15.6`).
 */
function bridgesCells(range: string, before: string, after: string): boolean {
  if (FURTHER_END.test(after) || /^[^\t]*\p{L} $/u.test(before)) return false;
  if (/\t.*\t/.test(range)) return true;
  const followsValue = VALUE_CELL.test(before) || !before.includes('\t');
  return /\d\s*-/.test(range) && (followsValue || /\t- /.test(range));
}

function matchBetween(text: string, index: number): LimitsMatch | null {
  for (const pattern of BETWEEN) {
    const [whole, low, high] = matchAt(pattern, text, index) ?? [];
    if (!whole || !low || !high) continue;
    if (
      !whole.includes('\t') ||
      bridgesCells(whole, text.slice(0, index), text.slice(index + whole.length))
    ) {
      // Ends out of order within one cell are still a range, if a misread one.
      const isRising = (['.', ','] as const).some(
        mark => (readFigure(low, mark)[0] ?? 0) < (readFigure(high, mark)[0] ?? 0)
      );
      if (isRising || !whole.includes('\t'))
        return { low, high, length: whole.length, comparator: null };
    }
  }
  return null;
}

/** The range, or the number with `<` or `>`, that starts at `index`. */
export function matchLimits(text: string, index: number): LimitsMatch | null {
  const between = matchBetween(text, index);
  if (between) return between;
  const signed = matchAt(SIGNED, text, index);
  const match = signed ?? matchAt(WORDED, text, index);
  if (!match?.[2]) return null;
  const isBelow = signed ? /[<≤⩽]/.test(match[1] ?? '') : Boolean(match[1]);
  return {
    low: isBelow ? null : match[2],
    high: isBelow ? match[2] : null,
    length: match[0].length,
    comparator: signed || STRICT.test(match[0]) ? (isBelow ? '<' : '>') : null,
  };
}
