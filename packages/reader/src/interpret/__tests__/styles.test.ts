import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { describeRows, parseRows, read } from './typeset';

// Each file holds invented reports: "### title | date", the page, "---", and the rows expected.
const folder = new URL('styles/', import.meta.url);
const reports = readdirSync(folder).flatMap(file =>
  readFileSync(new URL(file, folder), 'utf8').split(/^### /m).slice(1)
);

for (const report of reports) {
  const [, title, drawnAt, page, rows] = /^(.*?) \| (.*?)\n(.*)\n---\n(.*)$/s.exec(report);
  test(title, () => {
    const reading = read(page, { source: title.includes('OCR') ? 'ocr' : 'text' });
    expect([reading.drawnAt ?? 'none', ...describeRows(reading)]).toEqual([
      drawnAt,
      ...parseRows(rows),
    ]);
  });
}
