import {
  assess,
  recheckExclusions,
  viewCycle,
  type Cycle,
  type CycleView,
  type Situation,
} from '@vena/core/journey';
import type { MemberRecord } from '@vena/core/member';

import type { Scope } from '../access';
import { loadMemories } from '../memories';
import { loadMemberRecord } from '../record';
import type { Sealed } from '../sealing';

declare module '../database/tables' {
  interface Tables {
    /** A cycle is read and written whole. The lock that every write holds on its member orders them. */
    journeyCycles: { userId: string; number: number; content: Sealed<Cycle>; updatedAt: Date };
  }
}

export async function loadLatestCycle(me: Scope): Promise<Cycle | null> {
  const row = await me
    .selectFrom('journeyCycles')
    .select('content')
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? me.open(row.content) : null;
}

export async function saveCycle(me: Scope, cycle: Cycle): Promise<void> {
  const values = { content: me.seal(cycle), updatedAt: me.now };
  await me
    .insertInto('journeyCycles', { number: cycle.number, ...values })
    .onConflict(conflict => conflict.columns(['userId', 'number']).doUpdateSet(values))
    .execute();
}

export async function loadSituation(me: Scope): Promise<Situation> {
  return assess(await loadMemberRecord(me, await loadMemories(me)));
}

/** The latest cycle, rechecked against what is known now, so that nothing excluded is ever served. */
export async function openJourney(
  me: Scope
): Promise<{ cycle: Cycle | null; situation: Situation }> {
  const [stored, situation] = [await loadLatestCycle(me), await loadSituation(me)];
  return { cycle: stored && recheckExclusions(stored, situation), situation };
}

/** For the coach, which has loaded the record already. */
export async function loadCycleView(me: Scope, member: MemberRecord): Promise<CycleView | null> {
  const stored = await loadLatestCycle(me);
  if (!stored) return null;
  const situation = assess(member);
  return viewCycle(recheckExclusions(stored, situation), situation);
}

export async function recheckPlan(me: Scope): Promise<void> {
  const stored = await loadLatestCycle(me);
  if (!stored) return;
  const cycle = recheckExclusions(stored, await loadSituation(me));
  if (cycle !== stored) await saveCycle(me, cycle);
}
