import { findMedian } from '../numbers';
import type { Word } from '../page';
import { cutLine, findLevel, measureColumns, reframeLine, type Line, type Surface } from './lines';
import { FOREIGN, FRAME_WIDTH, recogniseStrip, type Letter } from './recognise';

const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 2400;
/** The share of a line's height, margin included, that the size of its type takes. */
const TYPE_SHARE = 0.68;
const SURE = 0.9;
/** The confidence of a number that read differently the second time. */
const DISPUTED = 0.4;
const NUMBER = /^[<>]?\d+(?:[.,]\d+)*$/;

interface Reading extends Word {
  /** Two of its digits stand far enough apart to have had a point between them. */
  mayHidePoint: boolean;
}

const isDigit = (letter: Letter | undefined): boolean => /\d/.test(letter?.text ?? '');
const isPoint = (letter: Letter | undefined): boolean => /[.,]/.test(letter?.text ?? '');
const spell = (letters: Letter[]): string => letters.map(letter => letter.text).join('');

/** The widest blank between each letter and the one before. */
function measureGaps(letters: Letter[], ink: number[]): number[] {
  return letters.map((letter, index) => {
    let [widest, run] = [0, 0];
    for (let x = Math.floor(letters[index - 1]?.x ?? letter.x); x <= letter.x; x++) {
      run = ink[x] ? 0 : run + 1;
      widest = Math.max(widest, run);
    }
    return widest;
  });
}

/** The blank, in type sizes beyond the usual one, that parts two words at this letter. */
function findNeededGap(letters: Letter[], index: number): number {
  const [before, letter] = [letters[index - 1], letters[index]];
  const space = letter?.spaceBefore ?? 0;
  if (
    (isPoint(before) && isDigit(letter) && isDigit(letters[index - 2])) ||
    (isPoint(letter) && isDigit(before))
  )
    return 0.6;
  if (isDigit(before) && isDigit(letter)) {
    const isTimeAfterDate =
      /[-./]\d\d(?:\d\d)?$/.test(spell(letters.slice(Math.max(0, index - 5), index))) &&
      /^\d\d:\d\d/.test(spell(letters.slice(index, index + 5)));
    return isTimeAfterDate ? -1 : space > 0.4 ? 0.12 : 0.45;
  }
  return space > 0.4 ? -1 : space > 0.02 ? 0.14 : 0.4;
}

/** The recogniser often omits spaces and sometimes adds one after a point, so the blank paper decides too. */
function splitAtSpaces(letters: Letter[], gaps: number[]): Letter[][] {
  const usual = Math.min(0.2, findMedian(gaps.slice(1)));
  const groups: Letter[][] = [];
  letters.forEach((letter, index) => {
    const changesScript = (letters[index - 1]?.text === FOREIGN) !== (letter.text === FOREIGN);
    if (!index || changesScript || (gaps[index] ?? 0) - usual > findNeededGap(letters, index))
      groups.push([]);
    groups.at(-1)?.push(letter);
  });
  return groups.filter(group => group[0]?.text !== FOREIGN);
}

/** Mends the slips that the recogniser makes whatever the picture's quality. */
function mendSpelling(text: string): string {
  if (/^[<>]?(?=.*[\dOo])[\dOo]+(?:[.,][\dOo]+)?$/.test(text) && !/^[Oo]\d$|^[Oo]{2}/.test(text))
    return text.replace(/o/gi, '0');
  return text.replace(/mo[1I|](?=\/|$)/g, 'mol');
}

/** Reads a line with its print drawn `stretch` times as wide as it is. */
async function readOnce(surface: Surface, line: Line, stretch: number): Promise<Reading[]> {
  const length = line.right - line.left;
  const width = Math.min(
    MAX_STRIP_WIDTH,
    Math.max(3, Math.round((stretch * length * STRIP_HEIGHT) / line.height / FRAME_WIDTH)) *
      FRAME_WIDTH
  );
  const strip = cutLine(surface, line, width, STRIP_HEIGHT);
  const [scale, size] = [length / width, line.height * TYPE_SHARE];
  const letters = await recogniseStrip(strip);
  const toSizes = (gaps: number[]): number[] => gaps.map(gap => (gap * scale) / size);
  const upperInk = measureColumns(strip, 0.25, 0.55);
  return splitAtSpaces(
    letters,
    toSizes(measureGaps(letters, measureColumns(strip, 0.22, 0.8)))
  ).map(word => {
    const left = line.left + (word[0]?.x ?? 0) * scale - size * 0.28;
    const right = line.left + (word.at(-1)?.x ?? 0) * scale + size * 0.28;
    const middle = findLevel(line, (left + right) / 2);
    const upperGaps = toSizes(measureGaps(word, upperInk));
    const followsDigit = (index: number): boolean =>
      isDigit(word[index]) && isDigit(word[index - 1]);
    return {
      text: mendSpelling(spell(word)),
      left,
      top: middle - size / 2,
      right,
      bottom: middle + size / 2,
      confidence: Math.min(
        1,
        ...word.map((letter, index) =>
          Math.min(letter.confidence, followsDigit(index) ? 1 - letter.pointBefore : 1)
        )
      ),
      mayHidePoint:
        !word.some(isPoint) &&
        word.some(
          (letter, index) =>
            followsDigit(index) && (letter.pointBefore > 0.005 || (upperGaps[index] ?? 0) > 0.3)
        ),
    };
  });
}

/** A lost decimal point comes with high confidence, so a suspect number is read again, alone and wider. */
async function confirmNumber(
  surface: Surface,
  line: Line,
  { mayHidePoint, ...word }: Reading
): Promise<Word> {
  if (!NUMBER.test(word.text) || word.text.length > 8 || (word.confidence >= SURE && !mayHidePoint))
    return word;
  const margin = line.height * 0.2;
  const alone = reframeLine(
    line,
    Math.max(line.left, word.left - margin),
    Math.min(line.right, word.right + margin)
  );
  const second = (await readOnce(surface, { ...alone, height: line.height * 0.9 }, 1.35)).filter(
    reading => /\d/.test(reading.text)
  );
  const text = second
    .map(reading => reading.text)
    .join('')
    .replace(/^[^\d<>]+|\D+$/g, '');
  const confidence = Math.min(1, ...second.map(reading => reading.confidence));
  const digits = (number: string): string => number.replace(/[<>]/g, '').replaceAll(',', '.');
  if (process.env.DBG && digits(text) !== digits(word.text))
    console.log('   dispute', word.text, word.confidence.toFixed(2), text, confidence.toFixed(2));
  if (digits(text) === digits(word.text))
    return { ...word, confidence: Math.max(word.confidence, confidence) };
  const foundPoint = digits(text).replace('.', '') === digits(word.text);
  const isBetter = NUMBER.test(text) && (foundPoint || confidence > word.confidence);
  return {
    ...word,
    text: isBetter ? (/^[<>]/.exec(word.text)?.[0] ?? '') + text.replace(/^[<>]/, '') : word.text,
    confidence: Math.min(word.confidence, DISPUTED),
  };
}

export async function readWords(surface: Surface, line: Line): Promise<Word[]> {
  const words: Word[] = [];
  for (const reading of await readOnce(surface, line, +(process.env.ST ?? 1)))
    words.push(await confirmNumber(surface, line, reading));
  return words;
}
