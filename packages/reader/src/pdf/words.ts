import { findMedian } from '../numbers';
import type { Word } from '../page';
import type { Glyph } from './glyphs';

/** Turns PDF coordinates into those of the upright page. */
export type Placer = (x: number, y: number) => [x: number, y: number];

/** Characters of one size that were drawn one after another on one baseline. */
interface Run {
  text: string;
  left: number;
  right: number;
  lastLeft: number;
  baseline: number;
  size: number;
}

// Gaps are in font sizes.
const TOUCHING = 0.1;
const WORD_GAP = 0.3;
const TAKES_POWER = /(?:^|[^\d.,])10$|(?:^|[^a-z])m?m$/i;

function collectRuns(glyphs: Glyph[], place: Placer): Run[] {
  const runs: Run[] = [];
  for (const {
    text,
    x,
    y,
    advance,
    afterSpace,
    style: { size },
  } of glyphs) {
    const [left, baseline] = place(x, y);
    const run = runs.at(-1);
    const continues =
      run &&
      Math.abs(run.baseline - baseline) < size * 0.15 &&
      left > run.lastLeft - size * 0.1 &&
      left - run.right < size * (afterSpace ? TOUCHING / 2 : WORD_GAP) &&
      !(afterSpace && left < run.right - size * 0.3);
    if (!continues) {
      runs.push({ text, left, right: left + advance, lastLeft: left, baseline, size });
      continue;
    }
    // Bold type is often faked by drawing each glyph twice. The letters of a ligature share one place too.
    const isDoubled =
      run.text.endsWith(text) &&
      Math.abs(left - run.lastLeft) < advance * 0.3 &&
      text !== 'f' &&
      text !== 't';
    if (!isDoubled) run.text += text;
    run.lastLeft = left;
    run.right = Math.max(run.right, left + advance);
  }
  return runs;
}

/** Drops overprinted copies and joins pieces of a word that were drawn apart, superscripts among them. */
function joinRuns(runs: Run[]): Run[] {
  const joined: Run[] = [];
  let open: Run[] = [];
  for (const run of runs.sort((a, b) => a.left - b.left)) {
    open = open.filter(other => other.right + other.size * 0.5 > run.left);
    const near = open.filter(other => Math.abs(other.baseline - run.baseline) < other.size * 0.65);
    if (
      near.some(
        other =>
          other.text === run.text &&
          Math.hypot(other.left - run.left, other.baseline - run.baseline) <
            Math.min(run.size * 0.2, (run.right - run.left) * 0.4)
      )
    )
      continue;

    const before = near.findLast(other => other.right - run.left < other.size * 0.25);
    if (before) {
      const rise = (before.baseline - run.baseline) / before.size;
      const touches = run.left - before.right < before.size * TOUCHING;
      const isRaised =
        rise > 0.15 &&
        /^\d/.test(run.text) &&
        (run.size < before.size * 0.9 || (touches && TAKES_POWER.test(before.text)));
      if (isRaised) run.text = `^${run.text}`;
      // A raised number after anything but a base is a footnote's, and stays a word of its own.
      const joins = isRaised
        ? TAKES_POWER.test(before.text)
        : (touches && rise < 0.15 && rise > -0.35) ||
          (before.text.includes('^') && run.text.startsWith('/'));
      if (joins) {
        before.text += run.text;
        before.right = run.right;
        continue;
      }
    }
    joined.push(run);
    open.push(run);
  }
  return joined;
}

/** Builds the words that run in the page's main `direction`, leaving out watermarks. */
export function buildWords(glyphs: Glyph[], direction: number, place: Placer): Word[] {
  const level = glyphs.filter(glyph => glyph.style.direction === direction);
  const usualSize = findMedian(level.map(glyph => glyph.style.size));
  const printed = level.filter(({ style }) => style.size < usualSize * (style.pale ? 2.6 : 6));
  return joinRuns(collectRuns(printed, place))
    .sort((a, b) => a.baseline - b.baseline || a.left - b.left)
    .map(({ text, left, right, baseline, size }) => ({
      text: text.normalize('NFC'),
      left,
      top: baseline - size * 0.8,
      right,
      bottom: baseline + size * 0.2,
      confidence: 1,
    }));
}
