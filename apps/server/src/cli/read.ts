import { readFile } from 'node:fs/promises';

import { dayIn } from '@vena/core/dates';
import { MARKERS } from '@vena/core/markers';
import type { ReadRow, ReportReading } from '@vena/core/uploads';
import { createReader } from '@vena/reader';

export interface ReadCommandOptions {
  json?: boolean;
  country?: string;
}

function describeRange({ refLow, refHigh }: ReadRow): string {
  if (refLow === null) return refHigh === null ? '' : `up to ${refHigh}`;
  return refHigh === null ? `${refLow} or more` : `${refLow}–${refHigh}`;
}

function alignColumns(rows: string[][]): string[] {
  // A report's own text must not reach the terminal as control codes.
  const clean = rows.map(cells => cells.map(cell => cell.replace(/\p{Cc}/gu, ' ')));
  const findWidth = (column: number): number =>
    Math.max(...clean.map(cells => cells[column]?.length ?? 0));
  return clean.map(cells =>
    cells
      .map((cell, column) => cell.padEnd(findWidth(column)))
      .join('  ')
      .trimEnd()
  );
}

function formatReading({ drawnAt, dateChoices, rows, unread }: ReportReading): string[] {
  const results = rows.map(row => [
    MARKERS[row.markerCode].name,
    `${row.comparator ?? ''}${row.value}`,
    row.unit ?? '',
    describeRange(row),
    row.reason ?? '',
  ]);
  const others = unread.map(row => [
    row.name,
    row.value,
    row.unit ?? '',
    row.range ?? '',
    'Not a marker that Vena knows.',
  ]);
  if (!results.length && !others.length) return [];
  return [
    `Collected: ${drawnAt ?? (dateChoices.join(' or ') || 'no date found')}`,
    '',
    ...alignColumns([['Marker', 'Value', 'Unit', 'Range', 'To check'], ...results, ...others]),
  ];
}

export async function printReport(
  paths: string[],
  { json, country }: ReadCommandOptions
): Promise<void> {
  const files = await Promise.all(paths.map(path => readFile(path)));
  const today = dayIn(Intl.DateTimeFormat().resolvedOptions().timeZone, new Date());
  const reader = createReader();
  const reading = await reader
    .read(files, {
      today,
      country: country?.toUpperCase(),
      password: process.env.VENA_PDF_PASSWORD,
    })
    .finally(() => reader.close());
  const lines = json ? [JSON.stringify(reading, null, 2)] : formatReading(reading);
  process.stdout.write(lines.map(line => `${line}\n`).join(''));
  if (!reading.problem) return;
  const hint = reading.problem.code === 'password_needed' ? ' Set it in VENA_PDF_PASSWORD.' : '';
  throw new Error(reading.problem.message + hint);
}
