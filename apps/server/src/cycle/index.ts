import {
  addImported,
  cycleDateSchema,
  cycleEntrySchema,
  cycleImportSchema,
  predictCycle,
  setEntry,
  type CycleEntry,
  type CycleEntryInput,
  type CycleLog,
  type ImportCounts,
} from '@vena/core/cycle';

import type { Scope } from '../access';
import { invalid, route, validate } from '../http';
import type { Sealed } from '../sealing';
import type { Subject } from '../services';

declare module '../database/tables' {
  interface Tables {
    /** One row a member, since a row a day would show her periods in its dates. */
    cycleLogs: { userId: string; entries: Sealed<CycleEntry[]> };
  }
}

const MAX_ENTRIES = 10_000;

async function loadEntries(me: Scope): Promise<CycleEntry[]> {
  const row = await me.selectFrom('cycleLogs').select('entries').executeTakeFirst();
  return row ? me.open(row.entries) : [];
}

async function saveEntries(me: Scope, list: CycleEntry[]): Promise<void> {
  if (list.length > MAX_ENTRIES)
    throw invalid('too_many_days', `A cycle log holds at most ${MAX_ENTRIES} days.`);
  const entries = me.seal(list);
  await me
    .insertInto('cycleLogs', { entries })
    .onConflict(conflict => conflict.column('userId').doUpdateSet({ entries }))
    .execute();
}

async function logDay(
  me: Scope,
  params: { date: string },
  input: CycleEntryInput | null
): Promise<Pick<CycleLog, 'nextPeriodOn'>> {
  const { date } = validate(cycleDateSchema, { ...params }, { today: me.today });
  const entries = setEntry(await loadEntries(me), date, input);
  await saveEntries(me, entries);
  return { nextPeriodOn: predictCycle(entries).nextPeriodOn };
}

export const cycle: Subject = {
  routes: [
    route({
      method: 'GET',
      url: '/me/cycle',
      summary: 'The logged days and the predicted period',
      role: 'member',
      handle: async ({ me }) => predictCycle(await loadEntries(me)),
    }),
    route({
      method: 'PUT',
      url: '/me/cycle/:date',
      summary: 'Log a day',
      role: 'member',
      body: cycleEntrySchema,
      handle: ({ me, params, body }) => logDay(me, params, body),
    }),
    route({
      method: 'DELETE',
      url: '/me/cycle/:date',
      summary: "Remove a day's entry",
      role: 'member',
      handle: ({ me, params }) => logDay(me, params, null),
    }),
    route({
      method: 'POST',
      url: '/me/cycle/imports',
      summary: 'Add days from another app; a day that has an entry keeps it',
      role: 'member',
      body: cycleImportSchema,
      async handle({ me, body: { days } }): Promise<ImportCounts> {
        const before = await loadEntries(me);
        const after = addImported(before, days);
        await saveEntries(me, after);
        const added = after.length - before.length;
        return { added, kept: days.length - added };
      },
    }),
  ],
};
