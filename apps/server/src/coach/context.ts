import type { MemberRecord, Memory } from '@vena/core/member';

import type { Scope } from '../access';
import { loadInbox } from '../doctor';
import { loadCycleView } from '../journey';
import { loadMemberRecord } from '../record';

/** The one context that both engines answer from. */
export async function loadContext(me: Scope, memories: Memory[]): Promise<MemberRecord> {
  const record = await loadMemberRecord(me, memories);
  return {
    ...record,
    letters: (await loadInbox(me)).items,
    journey: await loadCycleView(me, record),
  };
}
