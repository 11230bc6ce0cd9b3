import type { MemberRecord, Memory } from '@vena/core/member';

import type { Scope } from '../access';
import { loadInbox } from '../doctor';
import { loadCycleView } from '../journey';
import { loadMemberRecord } from '../record';
import type { OpenedTests } from '../tests';

/** The one context that both engines answer from. */
export async function loadContext(
  me: Scope,
  memories: Memory[],
  opened?: OpenedTests
): Promise<MemberRecord> {
  const record = await loadMemberRecord(me, memories, opened);
  return {
    ...record,
    letters: (await loadInbox(me)).items,
    journey: await loadCycleView(me, record),
  };
}
