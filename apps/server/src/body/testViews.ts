import type { TestView } from '@vena/core/tests';

import type { Scope } from '../access';
import { loadTest } from '../tests';

export function viewTest(me: Scope, id: string): Promise<TestView> {
  return loadTest(me, id);
}

export function viewTests(me: Scope, ids: string[]): Promise<TestView[]> {
  return Promise.all(ids.map(id => viewTest(me, id)));
}
