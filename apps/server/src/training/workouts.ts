import { dayIn } from '@vena/core/dates';
import type { Route, Workout, WorkoutSummary } from '@vena/core/training';

import type { Scope } from '../access';
import { notFound } from '../http';
import type { Sealed } from '../sealing';
import { loadSessions, storeSession } from './sessions';

declare module '../database/tables' {
  interface Tables {
    workouts: {
      userId: string;
      id: string;
      startedAt: Date;
      summary: Sealed<WorkoutSummary>;
      route: Sealed<Route>;
    };
  }
}

const LISTED = 200;

export async function listWorkouts(me: Scope): Promise<WorkoutSummary[]> {
  const rows = await me
    .selectFrom('workouts')
    .select('summary')
    .orderBy('startedAt', 'desc')
    .limit(LISTED)
    .execute();
  return rows.map(row => me.open(row.summary));
}

export async function loadWorkout(me: Scope, id: string): Promise<Workout> {
  const row = await me
    .selectFrom('workouts')
    .select(['summary', 'route'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { ...me.open(row.summary), route: me.open(row.route) };
}

/** Ticks off a session of that day and sport, if the workout lasted at least half of it. */
async function completeSession(
  me: Scope,
  { startedAt, type, durationS }: WorkoutSummary
): Promise<void> {
  const day = dayIn(me.profile.timeZone, new Date(startedAt));
  const planned = (await loadSessions(me, day)).find(
    session =>
      session.date === day &&
      session.type === type &&
      !session.done &&
      durationS / 60 >= session.targetMin / 2
  );
  if (planned) await storeSession(me, { ...planned, done: true });
}

/** A workout never changes, so saving one again does nothing. */
export async function saveWorkout(
  me: Scope,
  { route, ...summary }: Workout
): Promise<WorkoutSummary> {
  const added = await me
    .insertInto('workouts', {
      id: summary.id,
      startedAt: new Date(summary.startedAt),
      summary: me.seal(summary),
      route: me.seal(route),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) await completeSession(me, summary);
  return summary;
}

export async function deleteWorkout(me: Scope, id: string): Promise<void> {
  await me
    .deleteFrom('workouts')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
