import { clamp, findMedian } from '../numbers';
import type { Word } from '../page';
import { cutLine, findLevel, measureColumns, reframeLine, type Line, type Surface } from './lines';
import { FOREIGN, FRAME_WIDTH, recogniseStrips, type Letter } from './recognise';
import type { Raster } from '../picture/raster';

const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 2400;
/** The share of a line's height, margin included, that the size of its type takes. */
const TYPE_SHARE = 0.72;
const SURE = 0.9;
/** The confidence of a number that read differently the second time. */
export const DISPUTED = 0.4;
const NUMBER = /^[<>]?\d+(?:[.,]\d+)*$/;

interface Reading {
  word: Word;
  /** The place of a number that deserves a second reading. */
  closeUp: Line | null;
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
  return text
    .replace(/mo[1I|](?=\/|$)/g, 'mol')
    .replace(/moU(?=[Ll]$|mol)/, 'mol/')
    .replace(/10~(?=\d)/, '10^');
}

/** Whether digits stand as they would if a point, or one of several equal digits, had been skipped. */
function looksShort(word: Letter[], upperGaps: number[]): boolean {
  const steps = word.flatMap((letter, index) =>
    isDigit(letter) && isDigit(word[index - 1])
      ? [{ letter, pitch: letter.x - (word[index - 1]?.x ?? 0), gap: upperGaps[index] ?? 0 }]
      : []
  );
  if (/(\d)\1/.test(spell(word)) && findMedian(steps.map(step => step.pitch)) < FRAME_WIDTH * 2.4)
    return true;
  const pitches = steps.map(step => step.pitch);
  if (Math.max(...pitches) > Math.min(...pitches) * 1.9) return true;
  return (
    !word.some(isPoint) && steps.some(({ letter, gap }) => letter.pointBefore > 0.002 || gap > 0.24)
  );
}

function collectWords(line: Line, strip: Raster, letters: Letter[]): Reading[] {
  const [scale, size] = [(line.right - line.left) / strip.width, line.height * TYPE_SHARE];
  const findGaps = (some: Letter[], ink: number[]): number[] =>
    measureGaps(some, ink).map(gap => (gap * scale) / size);
  const place = (letter: Letter | undefined, fallback: number): number =>
    letter ? line.left + letter.x * scale : fallback;
  const upperInk = measureColumns(strip, 0.25, 0.55);
  return splitAtSpaces(letters, findGaps(letters, measureColumns(strip, 0.22, 0.8))).map(
    (word, index, words) => {
      const [first, last] = [place(word[0], 0), place(word.at(-1), 0)];
      const middle = findLevel(line, (first + last) / 2);
      const confidences = word.map((letter, at) =>
        Math.min(
          letter.confidence,
          isDigit(letter) && isDigit(word[at - 1]) ? 1 - letter.pointBefore : 1
        )
      );
      const text = mendSpelling(spell(word));
      const confidence = Math.min(1, ...confidences);
      const isSuspect =
        NUMBER.test(text) &&
        text.length <= 8 &&
        (confidence < SURE || looksShort(word, findGaps(word, upperInk)));
      const left = Math.max(
        line.left,
        first - size * 0.8,
        (first + place(words[index - 1]?.at(-1), -Infinity)) / 2
      );
      const right = Math.min(
        line.right,
        last + size * 0.8,
        (last + place(words[index + 1]?.[0], Infinity)) / 2
      );
      return {
        word: {
          text,
          left: first - size * 0.28,
          top: middle - size / 2,
          right: last + size * 0.28,
          bottom: middle + size / 2,
          confidence,
        },
        closeUp: isSuspect
          ? { ...reframeLine(line, left, right), height: line.height * 0.9 }
          : null,
      };
    }
  );
}

/** Reads each line with its print drawn `findStretch` times as wide as it is. */
async function readLines(
  surface: Surface,
  lines: Line[],
  findStretch: (aspect: number) => number
): Promise<Reading[][]> {
  const cuts = lines.map(line => {
    const aspect = (line.right - line.left) / line.height;
    const frames = Math.round((findStretch(aspect) * aspect * STRIP_HEIGHT) / FRAME_WIDTH);
    return {
      line,
      strip: cutLine(
        surface,
        line,
        clamp(frames * FRAME_WIDTH, STRIP_HEIGHT / 2, MAX_STRIP_WIDTH),
        STRIP_HEIGHT
      ),
    };
  });
  const letters = await recogniseStrips(cuts.map(cut => cut.strip));
  return cuts.map(({ line, strip }, index) => collectWords(line, strip, letters[index] ?? []));
}

/** Two readings of a number that agree make it surer. If they differ, the likelier is kept and doubted. */
function reconcile(word: Word, again: Word[]): Word {
  const second = again.filter(({ text }) => /\d/.test(text));
  const sign = /^[<>]/.exec(word.text)?.[0] ?? '';
  const text =
    sign +
    second
      .map(part => part.text)
      .join('')
      .replace(/^\D+|\D+$/g, '');
  const confidence = Math.min(1, ...second.map(part => part.confidence));
  if (text.replaceAll(',', '.') === word.text.replaceAll(',', '.'))
    return { ...word, confidence: Math.max(word.confidence, confidence) };
  const findsPoint = text.replace(/[.,]/, '') === word.text;
  const losesPoint = word.text.replace(/[.,]/, '') === text;
  const isLikelier =
    NUMBER.test(text) &&
    !losesPoint &&
    (findsPoint || confidence > Math.min(word.confidence, SURE));
  return {
    ...word,
    text: isLikelier ? text : word.text,
    confidence: Math.min(word.confidence, DISPUTED),
  };
}

/** A lost decimal point comes with high confidence, so suspect numbers are read again, alone and wider. */
export async function readWords(surface: Surface, lines: Line[]): Promise<Word[]> {
  // Width costs time and keeps narrow letters apart. Cells get more of it than prose.
  const readings = (await readLines(surface, lines, aspect => (aspect < 16 ? 1.1 : 0.9))).flat();
  const suspects = readings.flatMap(({ word, closeUp }) => (closeUp ? [{ word, closeUp }] : []));
  const again = await readLines(
    surface,
    suspects.map(suspect => suspect.closeUp),
    () => 1.35
  );
  return [
    ...readings.filter(reading => !reading.closeUp).map(reading => reading.word),
    ...suspects.map(({ word }, index) =>
      reconcile(
        word,
        (again[index] ?? []).map(reading => reading.word)
      )
    ),
  ];
}
