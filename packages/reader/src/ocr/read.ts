import type { Page, Word } from '../page';
import type { Layout } from './layout';
import { readWords } from './words';

export async function readLayout(layout: Layout): Promise<Page> {
  const words: Word[] = [];
  for (const line of layout.lines)
    words.push(...(await readWords(layout, line, +(process.env.ST ?? 1))));
  const { left, top, right, bottom } = layout.frame;
  return {
    width: right - left,
    height: bottom - top,
    source: 'ocr',
    words: words.map(word => ({
      ...word,
      left: word.left - left,
      right: word.right - left,
      top: word.top - top,
      bottom: word.bottom - top,
    })),
  };
}
