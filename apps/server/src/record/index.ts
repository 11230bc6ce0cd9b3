import { addDays } from '@vena/core/dates';
import { WEARABLE_DAYS, type Memory, type MemberRecord } from '@vena/core/member';
import type { SavedTest } from '@vena/core/tests';

import type { Scope } from '../access';
import { loadHabits } from '../habits';
import { loadTests, type OpenedTests } from '../tests';
import { loadWearables } from '../wearables';

export interface LoadedRecord extends MemberRecord {
  tests: SavedTest[];
}

/** Memories are the caller's to pass in, so that they cannot reach a doctor by accident. */
export async function loadMemberRecord(
  me: Scope,
  memories: Memory[] = [],
  opened?: OpenedTests
): Promise<LoadedRecord> {
  const { today, profile } = me;
  return {
    today,
    profile,
    tests: await loadTests(me, opened),
    wearables: await loadWearables(me, [[addDays(today, -WEARABLE_DAYS), today]]),
    habits: await loadHabits(me),
    memories,
  };
}
