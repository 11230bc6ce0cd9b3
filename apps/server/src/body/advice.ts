import {
  findMarkerActions,
  findPatterns,
  offerAction,
  recommend,
  screenMember,
  type Offer,
} from '@vena/core/knowledge';
import type { SeriesCode } from '@vena/core/markers';
import type { MemberRecord } from '@vena/core/member';
import type { SavedTest, TestView } from '@vena/core/tests';

import type { Scope } from '../access';
import { loadHabits } from '../habits';
import { loadMemories } from '../memories';
import { loadTest } from '../tests';
import { readView } from './views';

/** As much of the record as exclusions read, at a cost that does not grow with the history. */
async function loadPresent(me: Scope): Promise<MemberRecord> {
  return {
    today: me.today,
    profile: me.profile,
    tests: await readView(me, 'latest'),
    wearables: null,
    habits: await loadHabits(me),
    memories: await loadMemories(me),
  };
}

function advise(test: SavedTest, member: MemberRecord): TestView {
  // A test that is missing here holds no latest result, so it may stand as the oldest.
  const tests = member.tests.some(({ id }) => id === test.id)
    ? member.tests
    : [test, ...member.tests];
  return {
    ...test,
    recommendations: recommend(test, { ...member, tests }),
    patterns: findPatterns(test, member),
  };
}

/** For the member alone: what is left out can betray what they told the coach. */
export async function viewTest(me: Scope, id: string): Promise<TestView> {
  return advise(await loadTest(me, id), await loadPresent(me));
}

export async function viewTests(me: Scope, ids: string[]): Promise<TestView[]> {
  const member = await loadPresent(me);
  return Promise.all(ids.map(async id => advise(await loadTest(me, id), member)));
}

export async function offerForMarker(me: Scope, series: SeriesCode): Promise<Offer[]> {
  return findMarkerActions(series, screenMember(await loadPresent(me))).map(action =>
    offerAction(action)
  );
}
