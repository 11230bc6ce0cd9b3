import type { Habit } from '@vena/core/habits';

import type { Scope } from '../access';
import { invalid, notFound } from '../http';
import type { Sealed } from '../sealing';

declare module '../database/tables' {
  interface Tables {
    habits: { userId: string; id: string; content: Sealed<Habit> };
  }
}

const MAX_HABITS = 200;

/** Earliest start first. */
export async function loadHabits(me: Scope): Promise<Habit[]> {
  const rows = await me.selectFrom('habits').select('content').orderBy('id').execute();
  return rows.map(row => me.open(row.content)).sort((a, b) => a.startsOn.localeCompare(b.startsOn));
}

/** Adds the habit, or replaces the one with its id. */
export async function saveHabit(me: Scope, habit: Habit): Promise<Habit> {
  const others = await me.selectFrom('habits').select('id').where('id', '!=', habit.id).execute();
  if (others.length >= MAX_HABITS)
    throw invalid('too_many_habits', `An account holds at most ${MAX_HABITS} habits.`);
  const content = me.seal(habit);
  await me
    .insertInto('habits', { id: habit.id, content })
    .onConflict(conflict => conflict.columns(['userId', 'id']).doUpdateSet({ content }))
    .execute();
  return habit;
}

export async function deleteHabit(me: Scope, id: string): Promise<void> {
  await me
    .deleteFrom('habits')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
