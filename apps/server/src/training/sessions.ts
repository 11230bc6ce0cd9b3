import { randomUUID } from 'node:crypto';

import { addDays, type Day } from '@vena/core/dates';
import {
  listWeek,
  mondayOf,
  PAST_WEEKS,
  type Plan,
  type PlanRequest,
  type PlanSession,
  type TrainingView,
} from '@vena/core/training';
import { planWeek } from '@vena/core/trainingPlan';

import type { Scope } from '../access';
import { invalid, notFound } from '../http';
import { loadCycleView } from '../journey';
import { loadMemories } from '../memories';
import { loadMemberRecord } from '../record';
import type { Sealed } from '../sealing';

declare module '../database/tables' {
  interface Tables {
    trainingPlans: { userId: string; content: Sealed<Plan> };
    planSessions: { userId: string; id: string; date: Day; content: Sealed<PlanSession> };
  }
}

const MAX_SESSIONS_A_DAY = 6;

/** Earliest first, from this day on. */
export async function loadSessions(me: Scope, from: Day): Promise<PlanSession[]> {
  const rows = await me
    .selectFrom('planSessions')
    .select('content')
    .where('date', '>=', from)
    .orderBy('date')
    .orderBy('id')
    .execute();
  return rows.map(row => me.open(row.content));
}

export async function loadTraining(me: Scope): Promise<TrainingView> {
  const row = await me.selectFrom('trainingPlans').select('content').executeTakeFirst();
  return {
    plan: row ? me.open(row.content) : null,
    sessions: await loadSessions(me, addDays(mondayOf(me.today), -7 * PAST_WEEKS)),
  };
}

export async function storeSession(me: Scope, session: PlanSession): Promise<PlanSession> {
  const row = { date: session.date, content: me.seal(session) };
  await me
    .insertInto('planSessions', { id: session.id, ...row })
    .onConflict(conflict => conflict.columns(['userId', 'id']).doUpdateSet(row))
    .execute();
  return session;
}

/** A generated session that the member moves or changes becomes their own; a tick does not do that. */
export async function saveSession(
  me: Scope,
  session: Omit<PlanSession, 'generated'>
): Promise<PlanSession> {
  const rows = await me
    .selectFrom('planSessions')
    .select('content')
    .where('date', '=', session.date)
    .execute();
  const sameDay = rows.map(row => me.open(row.content));
  const old = sameDay.find(({ id }) => id === session.id);
  if (!old && sameDay.length >= MAX_SESSIONS_A_DAY)
    throw invalid('day_full', `A day holds at most ${MAX_SESSIONS_A_DAY} sessions.`);
  const generated = Boolean(
    old?.generated && old.type === session.type && old.targetMin === session.targetMin
  );
  return storeSession(me, { ...session, generated });
}

export async function deleteSession(me: Scope, id: string): Promise<void> {
  await me
    .deleteFrom('planSessions')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}

/** Replaces only what an earlier plan put on days still to come, and was not done. */
export async function generatePlan(me: Scope, request: PlanRequest): Promise<TrainingView> {
  const weekOf = mondayOf(request.weekOf);
  const existing = await loadSessions(me, addDays(weekOf, -7));
  const open = listWeek(weekOf).filter(day => day >= me.today);
  const replaced = existing.filter(
    ({ generated, done, date }) => generated && !done && open.includes(date)
  );
  const record = await loadMemberRecord(me, await loadMemories(me));
  const member = { ...record, journey: await loadCycleView(me, record) };
  const outcome = planWeek(
    request,
    member,
    existing.filter(session => !replaced.includes(session))
  );
  if ('refusal' in outcome) throw invalid('no_plan', outcome.refusal);

  for (const { id } of replaced) await deleteSession(me, id);
  for (const session of outcome.sessions)
    await storeSession(me, { ...session, id: randomUUID(), done: false, generated: true });
  const content = me.seal<Plan>({ ...request, weekOf, reasons: outcome.reasons });
  await me
    .insertInto('trainingPlans', { content })
    .onConflict(conflict => conflict.column('userId').doUpdateSet({ content }))
    .execute();
  return loadTraining(me);
}
