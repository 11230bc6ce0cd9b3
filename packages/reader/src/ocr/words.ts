import { findMedian } from '../numbers';
import type { Word } from '../page';
import type { Raster } from '../picture/raster';
import { cutLine, type Layout, type Line } from './layout';
import { FOREIGN, FRAME_WIDTH, recogniseStrip, type Letter } from './recognise';

const STRIP_HEIGHT = +(process.env.SH ?? 48);
const MAX_STRIP_WIDTH = 2400;
/** The share of a line's height, margin included, that the size of its type takes. */
const TYPE_SHARE = 0.75;

const isDigit = (letter: Letter | undefined): boolean => /\d/.test(letter?.text ?? '');
const isPoint = (letter: Letter | undefined): boolean => /[.,]/.test(letter?.text ?? '');

/** For each column of a strip, whether it holds print. Rules along the edges are left out. */
function findInk({ data, width, height }: Raster): boolean[] {
  return Array.from({ length: width }, (_, x) => {
    for (let y = Math.round(height * 0.22); y < height * 0.8; y++)
      if ((data[y * width + x] ?? 255) < 150) return true;
    return false;
  });
}

function measureGap(ink: boolean[], from: number, to: number): number {
  let [widest, run] = [0, 0];
  for (let x = Math.floor(from); x <= to; x++) {
    run = ink[x] ? 0 : run + 1;
    widest = Math.max(widest, run);
  }
  return widest;
}

/** The recogniser often omits spaces and sometimes adds one after a point, so the blank paper decides too. */
function splitAtSpaces(letters: Letter[], ink: boolean[], typeSize: number): Letter[][] {
  const gaps = letters.map(
    (letter, index) => measureGap(ink, letters[index - 1]?.x ?? letter.x, letter.x) / typeSize
  );
  const usual = Math.min(0.2, findMedian(gaps.slice(1)));
  const groups: Letter[][] = [];
  letters.forEach((letter, index) => {
    const [before, gap] = [letters[index - 1], (gaps[index] ?? 0) - usual];
    const isDecimal =
      (isPoint(before) && isDigit(letter) && isDigit(letters[index - 2])) ||
      (isPoint(letter) && isDigit(before));
    const isNumber = isDigit(before) && isDigit(letter);
    const needed = isDecimal
      ? 0.55
      : letter.spaceBefore > 0.4
        ? isNumber
          ? 0.12
          : -1
        : isNumber
          ? 0.4
          : letter.spaceBefore > 0.02
            ? 0.12
            : 0.26;
    if (!before || gap > needed || (before.text === FOREIGN) !== (letter.text === FOREIGN))
      groups.push([]);
    groups.at(-1)?.push(letter);
  });
  return groups.filter(group => group[0]?.text !== FOREIGN);
}

/** Reads a line, with its print drawn `stretch` times as wide as it is. */
export async function readWords(layout: Layout, line: Line, stretch: number): Promise<Word[]> {
  const length = line.right - line.left;
  const width = Math.min(
    MAX_STRIP_WIDTH,
    Math.max(2, Math.round((stretch * length * STRIP_HEIGHT) / line.height / FRAME_WIDTH)) *
      FRAME_WIDTH
  );
  const strip = cutLine(layout, line, width, STRIP_HEIGHT);
  const [scale, size] = [length / width, line.height * TYPE_SHARE];
  return splitAtSpaces(await recogniseStrip(strip), findInk(strip), size / scale).map(letters => {
    const left = line.left + (letters[0]?.x ?? 0) * scale - size * 0.25;
    const right = line.left + (letters.at(-1)?.x ?? 0) * scale + size * 0.25;
    const middle = line.middle + ((left + right - line.left - line.right) / 2) * line.slope;
    const doubts = letters.map((letter, index) =>
      isDigit(letter) && isDigit(letters[index - 1])
        ? Math.min(letter.confidence, 1 - letter.pointBefore)
        : letter.confidence
    );
    return {
      text: letters.map(letter => letter.text).join(''),
      left,
      top: middle - size / 2,
      right,
      bottom: middle + size / 2,
      confidence: Math.min(1, ...doubts),
    };
  });
}
