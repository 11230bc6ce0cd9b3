import { invalid, isUuid } from '../http';

export const PAGE_SIZE = 25;

/** The last row of a page, by the columns that order its list. */
interface Position {
  rank: number;
  at: Date;
  id: string;
}

export function writeCursor({ rank, at, id }: Position): string {
  return `${rank}_${at.getTime()}_${id}`;
}

export function readCursor(cursor: string): Position {
  const [, rank, time, id = ''] = /^(\d)_(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!isUuid(id))
    throw invalid('invalid', 'Pass the `next` of the page before as the cursor.', {
      cursor: 'Not a cursor',
    });
  return { rank: Number(rank), at: new Date(Number(time)), id };
}
