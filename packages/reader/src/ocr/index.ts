import { findMedian } from '../numbers';
import type { Page, Word } from '../page';
import { drawFlatPage, findLayout, type Layout } from './layout';
import type { Line } from './lines';
import { DISPUTED, readWords } from './words';
import type { Raster } from '../picture/raster';

const PREVIEW_PIXELS = 2_500_000;
const LEGIBLE = 0.91;

/** Brings the real text of a partly scanned page onto the flat page, unless it runs another way than the scan. */
function placeTyped({ words, width }: Page, { picture, angle, toFlat }: Layout): Word[] {
  if (Math.cos(angle) < 0.9) return [];
  const scale = picture.width / width;
  return words.map(word => {
    const [x, y] = toFlat(
      ((word.left + word.right) / 2) * scale,
      ((word.top + word.bottom) / 2) * scale
    );
    const [halfWidth, halfHeight] = [
      ((word.right - word.left) / 2) * scale,
      ((word.bottom - word.top) / 2) * scale,
    ];
    return {
      ...word,
      left: x - halfWidth,
      top: y - halfHeight,
      right: x + halfWidth,
      bottom: y + halfHeight,
    };
  });
}

const isCovered = (line: Line, words: Word[]): boolean =>
  words.some(
    word =>
      word.top < line.middle &&
      word.bottom > line.middle &&
      word.left < line.right - line.height / 2 &&
      word.right > line.left + line.height / 2
  );

/** Reads a grey picture as a flat, upright page. Words of `typed` are taken as they are. */
export async function readPicture(picture: Raster, typed?: Page): Promise<Page> {
  const layout = await findLayout(picture);
  const known = typed ? placeTyped(typed, layout) : [];
  const read = await readWords(
    layout,
    layout.lines.filter(line => !isCovered(line, known))
  );
  const legibility = findMedian(read.map(word => word.confidence));
  // Where print is barely legible, points vanish without a trace, so no word of it is sure.
  const ceiling = legibility < LEGIBLE ? DISPUTED : 1;
  const words = [
    ...known,
    ...read.map(word => ({ ...word, confidence: Math.min(word.confidence, ceiling) })),
  ];
  const { left, top, right, bottom } = layout.frame;
  return {
    width: right - left,
    height: bottom - top,
    source: 'ocr',
    legibility,
    words: words
      .map(word => ({
        ...word,
        left: word.left - left,
        top: word.top - top,
        right: word.right - left,
        bottom: word.bottom - top,
      }))
      .sort((a, b) => a.top - b.top),
  };
}

/** Draws the page that `readPicture` places its words on. */
export const straightenPicture = async (picture: Raster): Promise<Raster> =>
  drawFlatPage(await findLayout(picture), PREVIEW_PIXELS);
