import { findMedian, sum } from '../../numbers';
import type { Box, Page, Word } from '../../page';
import { remember } from '../remember';

/** One printed line. A tab in `text` is a gap between cells. */
export interface Line extends Box {
  text: string;
  /** For each character, the word that it belongs to and where that word starts in `text`. */
  owners: { word: Word; start: number }[];
  height: number;
  page: number;
  source: Page['source'];
}

/** In heights of the text. */
const SAME_LINE = 0.5;
const OFFSET_NAME = 0.95;
const CELL_GAP = 0.85;
const WATERMARK = 2.6;
/** No result is this long, and the patterns need not face more. */
const LONGEST_LINE = 600;

/** A space beside a decimal mark, as in `4. 4`, which OCR and wide letter spacing leave. */
const SPLIT_NUMBER = /(?:^|[\s(<>])\d+(?:[.,] \d[^\s\p{L}]*| [.,]\d\S*)$/u;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const heightOf = (box: Box): number => box.bottom - box.top;
const middleOf = (box: Box): number => (box.top + box.bottom) / 2;

const cleanText = remember(text => {
  return text
    .replace(/\s/g, ' ')
    .replace(/^\^\d+$/, '')
    .replace(
      /[⁰¹²³⁴-⁹]+/g,
      raised => `^${[...raised].map(digit => SUPERSCRIPTS.indexOf(digit)).join('')}`
    )
    .normalize('NFKC')
    .replace(/[\u00ad\u2010-\u2015\u2212]/g, '-')
    .replace(/(\d)[·’'](?=\d{3}\b)/g, (match, digit: string) =>
      match.endsWith('·') ? `${digit}.` : digit
    )
    .replace(/(\d)·(?=\d\d?\b(?![\^/]))/g, '$1.')
    .replace(/\( ?a ?\)/gi, ' a')
    .replace(/^-+>$|[➔➜⟶]/g, '→')
    .replace(/\(oh\)/gi, 'OH')
    .replace(/^[°*](?=\d+[./]\d+[./]\d)/, '° ')
    .replace(/10\((\d\d?)\)/, '10^$1')
    .replace(/(?<=10)[~'"”°^]+(?=\d)/g, '^')
    .replace(/\.{2,}(?!\d)|\.{3,}|_{2,}|-{4,}|[|│]/g, '\t')
    .replace(/[\u0400-\u1dff\u2e80-\ud7ff\ue000-\uf8ff\u200b-\u200f]+/g, '')
    .replace(/^ +| +$/g, '');
});

/** Undoes what OCR does to figures: letters for digits, and a name run into its value. */
function mendFigures(text: string): string {
  const isFigure =
    /^[(<>]?[\dOoIl]+(?:[.,][\dOoIl]+)?(?:-[\dOoIl]+(?:[.,][\dOoIl]+)?)?\)?$/.test(text) &&
    /\d/.test(text) &&
    !/^[Oo]2$/.test(text);
  if (
    /^(?:[<>][\dBDS.,]{2,}|[\dBDS]+[.,][\dBDS]+)$/.test(text) &&
    /\d/.test(text) &&
    !/^[BD]\d+,/.test(text)
  )
    return text.replace(/B/g, '8').replace(/D/g, '0').replace(/S/g, '5');
  if (isFigure) return text.replace(/o/gi, '0').replace(/[Il]/g, '1');
  return text
    .replace(/(?<=\p{L}\/[dmuµμ]?)[1I|]$/u, 'l')
    .replace(/^l(?=[eè]re$|st$)/, '1')
    .replace(/^l(?=ron|nsulin)/, 'I')
    .replace(/(?<=ei)B\b/, 'ß')
    .replace(/^(\p{L}{3,})(\d+[.,]\d+|\d{2,}$)/u, (whole, name: string, figure: string) =>
      /b$/i.test(name) && figure === '12' ? whole : `${name} ${figure}`
    );
}

function joinWords(words: Word[], page: number, source: Page['source']): Line {
  words.sort((a, b) => a.left - b.left);
  const height = findMedian(words.map(heightOf));
  const letterWidth =
    sum(words.map(word => word.right - word.left)) / sum(words.map(word => word.text.length));
  // OCR's boxes are tight, which makes a typewriter's single space look wide.
  const cellGap = Math.max(CELL_GAP * height, source === 'ocr' ? 1.9 * letterWidth : 0);
  const owners: Line['owners'] = [];
  let text = '';
  let right = -Infinity;
  for (const word of words) {
    if (text.length + word.text.length > LONGEST_LINE) break;
    const isSplitNumber =
      word.left - right < cellGap &&
      /^[\d.,]/.test(word.text) &&
      SPLIT_NUMBER.test(`${text.slice(-8)} ${word.text.slice(0, 3)}`);
    const isSpaced = text !== '' && !isSplitNumber;
    const owner = { word, start: text.length + (isSpaced ? 1 : 0) };
    if (isSpaced) text += word.left - right > (word.text === '000' ? 2 : 1) * cellGap ? '\t' : ' ';
    text += word.text;
    while (owners.length < text.length) owners.push(owner);
    right = word.right;
  }
  const middle = findMedian(words.map(middleOf));
  return {
    text,
    owners,
    height,
    page,
    source,
    left: words[0]?.left ?? 0,
    right,
    top: middle - height / 2,
    bottom: middle + height / 2,
  };
}

/** Words at one height. */
interface Band {
  words: Word[];
  middle: number;
  height: number;
}

const holdsNumber = ({ words }: Band): boolean =>
  words.some(({ text }) => /^[<>]?[\d.,]+$/.test(text));

/** A name centred in a tall cell stands half a line off its value, and still belongs to that line. */
function joinOffsetNames(bands: Band[]): Band[] {
  const joined = new Set<Band>();
  bands.forEach((band, index) => {
    if (joined.has(band) || !holdsNumber(band)) return;
    const [name] = [bands[index - 1], bands[index + 1]]
      .filter(other => other !== undefined)
      .filter(
        other =>
          Math.abs(other.middle - band.middle) < OFFSET_NAME * band.height && !joined.has(other)
      )
      .filter(other => {
        const start = band.words.reduce((least, { left }) => Math.min(least, left), Infinity);
        return other.words.every(({ right }) => right < start);
      });
    if (!name) return;
    band.words = band.words.concat(name.words);
    joined.add(name);
  });
  return bands.filter(band => !joined.has(band));
}

export function findLines({ words, source }: Page, page: number): Line[] {
  const usual = findMedian(words.map(heightOf));
  const kept = words
    .filter(word => heightOf(word) < WATERMARK * usual || /\d/.test(word.text))
    .map(word => {
      const text = cleanText(source === 'ocr' ? mendFigures(word.text) : word.text);
      const isMended = source === 'ocr' && /[BDS]/.test(word.text) && !/\p{L}/u.test(text);
      return text === word.text
        ? word
        : { ...word, text, confidence: isMended ? 0 : word.confidence };
    })
    .filter(word => word.text)
    .sort((a, b) => middleOf(a) - middleOf(b));
  const groups: Band[] = [];
  for (const word of kept) {
    const group = groups.at(-1);
    if (
      group &&
      middleOf(word) - group.middle < (SAME_LINE * (group.height + heightOf(word))) / 2
    ) {
      group.words.push(word);
      group.middle += (middleOf(word) - group.middle) / group.words.length;
      group.height += (heightOf(word) - group.height) / group.words.length;
    } else {
      groups.push({ words: [word], middle: middleOf(word), height: heightOf(word) });
    }
  }
  return joinOffsetNames(groups).map(group => joinWords(group.words, page, source));
}

export interface Span {
  left: number;
  right: number;
}

function findX(line: Line, index: number, offset: number): number {
  const owner = line.owners[index];
  if (!owner) return line.right;
  const { left, right, text } = owner.word;
  return left + ((right - left) * Math.max(0, index + offset - owner.start)) / text.length;
}

/** Where a stretch of a line's text stands, and how sure its reading is. */
export function locate(line: Line, start: number, end: number): Span & { confidence: number } {
  let confidence = 1;
  for (let index = start; line.source === 'ocr' && index < end; index++) {
    confidence = Math.min(confidence, line.owners[index]?.word.confidence ?? 1);
  }
  return { left: findX(line, start, 0), right: findX(line, end - 1, 1), confidence };
}

/** The empty width between two spans; 0 where they overlap. */
export const measureGap = (a: Span, b: Span): number =>
  Math.max(0, a.left - b.right, b.left - a.right);
