import { parse } from 'csv-parse/sync';

import { addDays } from '@vena/core/dates';

import type { Page, Word } from './page';
import { PROBLEMS, UnreadableError } from './problems';

/** The comma is last, as it loses ties: where another separator is as regular, commas are decimal marks. */
const SEPARATORS = ['\t', ';', '|', ','];
const MAX_BYTES = 1_000_000;
const MAX_CELLS = 20_000;
const CELL = { pitch: 200, width: 150, linePitch: 20, height: 10 };

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableError(PROBLEMS.notUtf8);
  }
}

function split(text: string, delimiter: string): string[][] {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_records_with_empty_values: true,
    });
  } catch {
    throw new UnreadableError(PROBLEMS.brokenTable);
  }
}

/** How many lines agree on their number of cells. */
function rateSeparator(text: string, separator: string): number {
  const counts = new Map<number, number>();
  for (const line of text.replace(/"[^"]*"/g, '').split(/[\r\n]+/)) {
    const cells = line.split(separator).length;
    if (cells > 1) counts.set(cells, (counts.get(cells) ?? 0) + 1);
  }
  return Math.max(0, ...counts.values());
}

/** The cells of a CSV file as a spreadsheet saved it, without its empty rows. */
export function readCells(bytes: Uint8Array): string[][] {
  if (bytes.length > MAX_BYTES) throw new UnreadableError(PROBLEMS.tooMuchText);
  const text = decode(bytes).replace(/^sep=.\r?\n/, '');
  const [separator = ','] = SEPARATORS.toSorted(
    (a, b) => rateSeparator(text, b) - rateSeparator(text, a)
  );
  // Spreadsheets guard text against conversion as ="…" or with a leading apostrophe.
  const clean = (cell: string): string =>
    cell
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^="(.*)"$|^'(.*)/, '$1$2')
      .normalize('NFC');
  return split(text, separator).map(cells => cells.map(clean));
}

/** A page names a result before giving it, while a table's columns come in any order. */
function putNamesFirst(rows: string[][]): string[][] {
  const names: Set<string>[] = [];
  for (const cells of rows) {
    cells.forEach((cell, column) => {
      if (!cell.includes('/') && /\p{L}{3}/u.test(cell)) (names[column] ??= new Set()).add(cell);
    });
  }
  const enough = Math.max(2, names.reduce((most, found) => Math.max(most, found.size), 0) * 0.6);
  const column = names.findIndex((found?: Set<string>) => (found?.size ?? 0) >= enough);
  return column > 0
    ? rows.map(cells => [cells[column] ?? '', ...cells.toSpliced(column, 1)])
    : rows;
}

/** Spreadsheets count days from here. These counts span the years 1982 to 2064. */
const DAY_ZERO = '1899-12-30';
const DAY_COUNT = /^[345]\d{4}(?:[.,]\d+)?$/;
const DATE_HEADING = /(?:^|[\W_])(?:dat[ea]|fecha|collected|drawn)(?:$|[\W_])|datum/i;

/** A date that lost its format is saved as a count of days: under a heading for dates, or as a heading itself. */
function restoreDates(rows: string[][]): string[][] {
  const [headings = []] = rows;
  const isHeaded = headings.every(cell => DAY_COUNT.test(cell) || !/\d|\//.test(cell));
  return rows.map((cells, row) =>
    cells.map((cell, column) =>
      DAY_COUNT.test(cell) && (row ? DATE_HEADING.test(headings[column] ?? '') : isHeaded)
        ? addDays(DAY_ZERO, Number.parseInt(cell, 10))
        : cell
    )
  );
}

/** Lays a CSV file out as a page with one word for each cell. */
export function loadTable(bytes: Uint8Array): Page {
  const rows = putNamesFirst(restoreDates(readCells(bytes)));
  const words = rows.flatMap((cells, row) =>
    cells.flatMap((content, column): Word[] => {
      const [left, top] = [column * CELL.pitch, row * CELL.linePitch];
      return content
        ? [
            {
              text: content,
              left,
              top,
              right: left + Math.min(CELL.width, content.length * 5),
              bottom: top + CELL.height,
              confidence: 1,
            },
          ]
        : [];
    })
  );
  if (words.length > MAX_CELLS) throw new UnreadableError(PROBLEMS.tooMuchText);
  return {
    width: words.reduce((widest, word) => Math.max(widest, word.left), 0) + CELL.pitch,
    height: rows.length * CELL.linePitch,
    source: 'table',
    words,
  };
}
