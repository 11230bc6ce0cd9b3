import {
  MAX_IMPORTED_DAYS,
  predictCycle,
  setEntry,
  type CycleEntryInput,
  type CycleLog,
  type ImportCounts,
  type ImportedDay,
} from '@vena/core/cycle';
import type { Day } from '@vena/core/dates';

import { call } from './http';
import { preview, resource, type Edit } from './resource';

export const CYCLE = resource<CycleLog>('/me/cycle');

/** Null removes the day's entry. */
export function logDay(date: Day, entry: CycleEntryInput | null): Edit {
  return {
    method: entry ? 'PUT' : 'DELETE',
    path: `/me/cycle/${date}`,
    body: entry,
    label: 'Your cycle entry',
    previews: [preview(CYCLE, ({ entries }) => predictCycle(setEntry(entries, date, entry)))],
  };
}

/** Safe to repeat, since the server skips the days that it has. */
export async function importDays(days: ImportedDay[]): Promise<ImportCounts> {
  const total = { added: 0, kept: 0 };
  for (let start = 0; start < days.length; start += MAX_IMPORTED_DAYS) {
    const counts = await call<ImportCounts>({
      method: 'POST',
      url: '/me/cycle/imports',
      data: { days: days.slice(start, start + MAX_IMPORTED_DAYS) },
    });
    total.added += counts.added;
    total.kept += counts.kept;
  }
  return total;
}
