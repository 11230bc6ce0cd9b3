import { addDays, type Day } from '@vena/core/dates';
import { mergeWearableDay, type WearableDay, type WearableDayInput } from '@vena/core/wearables';

import type { Scope } from '../access';
import { invalid } from '../http';
import type { Sealed } from '../sealing';

declare module '../database/tables' {
  interface Tables {
    /** A month to a row: a dashboard then opens three or four rows, not seventy. */
    wearableMonths: { userId: string; month: string; days: Sealed<WearableDay[]> };
  }
}

/** First and last day, both included. */
export type Period = [from: Day, to: Day];

const monthOf = (day: Day): string => day.slice(0, 7);

function monthsOf([from, to]: Period): string[] {
  const months = [];
  for (let month = monthOf(from); month <= monthOf(to); month = monthOf(addDays(`${month}-01`, 31)))
    months.push(month);
  return months;
}

async function openMonths(me: Scope, months: string[]): Promise<WearableDay[]> {
  if (months.length === 0) return [];
  const rows = await me
    .selectFrom('wearableMonths')
    .select('days')
    .where('month', 'in', months)
    .orderBy('month')
    .execute();
  return rows.flatMap(row => me.open(row.days));
}

/** The days within any of the periods, oldest first; null without the wearables consent. */
export async function loadWearables(me: Scope, periods: Period[]): Promise<WearableDay[] | null> {
  if (!me.consents.wearables) return null;
  const days = await openMonths(me, periods.flatMap(monthsOf));
  return days.filter(({ date }) => periods.some(([from, to]) => date >= from && date <= to));
}

export async function saveWearables(me: Scope, inputs: WearableDayInput[]): Promise<void> {
  if (!me.consents.wearables)
    throw invalid('consent_needed', 'Turn on the wearables consent in your profile first.');
  const months = [...new Set(inputs.map(input => monthOf(input.date)))];
  if (months.length === 0) return;
  const byDate = new Map((await openMonths(me, months)).map(day => [day.date, day]));
  for (const input of inputs) {
    const merged = mergeWearableDay(byDate.get(input.date), input);
    if (merged) byDate.set(input.date, merged);
    else byDate.delete(input.date);
  }
  const days = [...byDate.values()].sort((a, b) => a.date.localeCompare(b.date));
  await me
    .insertInto(
      'wearableMonths',
      months.map(month => ({
        month,
        days: me.seal(days.filter(day => day.date.startsWith(month))),
      }))
    )
    .onConflict(conflict =>
      conflict.columns(['userId', 'month']).doUpdateSet(eb => ({ days: eb.ref('excluded.days') }))
    )
    .execute();
}

export async function eraseWearables(me: Scope): Promise<void> {
  await me.deleteFrom('wearableMonths').execute();
}
