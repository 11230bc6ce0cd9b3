import { sum } from '../numbers';
import type { Box, Page, Word } from '../page';
import type { TextLayer } from './document';

const MIN_WORDS = 3;
const MIN_LETTERS = 120;
const MIN_WORDS_OVER_BACKGROUND = 8;
const MIN_SCAN_SHARE = 0.1;
const UNMAPPED = /[\p{Cc}\p{Co}\p{Cn}\uFFFD]/u;

/** A font with no usable character map yields control codes, or a cipher of the real text. */
function isGarbage(words: Word[]): boolean {
  const texts = words.map(word => word.text);
  if (texts.filter(text => UNMAPPED.test(text)).length > texts.length * 0.15) return true;
  // A third or more of the letters of real words are vowels, in every language that is read.
  const letters = texts
    .filter(text => /\p{Script=Latin}.{3,}\p{Script=Latin}/u.test(text))
    .join('');
  const count = (pattern: RegExp): number => letters.match(pattern)?.length ?? 0;
  return letters.length >= MIN_LETTERS && count(/[aeiouy]/gi) < count(/\p{Script=Latin}/gu) * 0.25;
}

/** A letterhead has the report's text across its middle; a scan has at most a stamp along its edges. */
function measureScanned(picture: Box, { words, width, height }: Page): number {
  const [left, right] = [Math.max(0, picture.left), Math.min(width, picture.right)];
  const [top, bottom] = [Math.max(0, picture.top), Math.min(height, picture.bottom)];
  const edge = (bottom - top) * 0.1;
  const over = words.filter(
    word =>
      word.left > left && word.right < right && word.top > top + edge && word.bottom < bottom - edge
  );
  const isBanner = bottom < height * 0.2 || top > height * 0.8;
  return over.length >= MIN_WORDS_OVER_BACKGROUND || isBanner
    ? 0
    : (Math.max(0, right - left) * Math.max(0, bottom - top)) / (width * height);
}

/** Whether the text layer holds all of the page, only the part outside its pictures, or nothing usable. */
export function judgeTextLayer({
  page,
  pictures,
  isBlank,
}: TextLayer): 'whole' | 'partial' | 'useless' {
  if (isBlank) return 'whole';
  if (isGarbage(page.words)) return 'useless';
  return page.words.length < MIN_WORDS ||
    sum(pictures.map(picture => measureScanned(picture, page))) > MIN_SCAN_SHARE
    ? 'partial'
    : 'whole';
}
