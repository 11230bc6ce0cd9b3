import { sum } from '../numbers';
import type { Box, Page, Word } from '../page';
import type { TextLayer } from './document';

const MIN_WORDS = 3;
const MIN_WORDS_OVER_BACKGROUND = 8;
const MIN_SCAN_SHARE = 0.1;
const UNMAPPED = /[\p{Cc}\p{Co}\p{Cn}\uFFFD]/u;

/** A font with no usable character map yields control codes, or a cipher of the real text. */
function isGarbage(words: Word[]): boolean {
  const texts = words.map(word => word.text);
  if (texts.filter(text => UNMAPPED.test(text)).length > texts.length * 0.15) return true;
  const long = texts.filter(text => text.length >= 4 && /\p{L}.*\p{L}/u.test(text));
  const isWordLike = (text: string): boolean =>
    /(?:^|\P{L})(?:\p{Lu}?\p{Ll}{3,}|\p{Lu}{3,})(?:$|\P{L})/u.test(text) && /[aeiou]/i.test(text);
  const latin = long.filter(text => /\p{Script=Latin}/u.test(text));
  return latin.length >= 10 && latin.filter(isWordLike).length < latin.length * 0.45;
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
