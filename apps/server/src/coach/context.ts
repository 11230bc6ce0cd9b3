import type { MemberRecord, Memory } from '@vena/core/member';
import { listWeek, mondayOf } from '@vena/core/training';

import type { Scope } from '../access';
import { loadInbox } from '../doctor';
import { loadCycleView } from '../journey';
import { loadMemberRecord } from '../record';
import type { OpenedTests } from '../tests';
import { loadSessions } from '../training';

/** The one context that both engines answer from. */
export async function loadContext(
  me: Scope,
  memories: Memory[],
  opened?: OpenedTests
): Promise<MemberRecord> {
  const record = await loadMemberRecord(me, memories, opened);
  return {
    ...record,
    sessions: (await loadSessions(me, mondayOf(me.today))).filter(({ date }) =>
      listWeek(me.today).includes(date)
    ),
    letters: (await loadInbox(me)).items,
    journey: await loadCycleView(me, record),
  };
}
