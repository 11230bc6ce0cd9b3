import {
  collectSeries,
  summariseMarkers,
  summariseTest,
  traceHistory,
  type BodyOverview,
  type MarkerHistory,
  type TestSummary,
} from '@vena/core/body';
import { findLatestResults } from '@vena/core/knowledge';
import { SERIES_CODES, type SeriesCode } from '@vena/core/markers';
import type { InterpretedTest } from '@vena/core/results';

import { writeAs, type Scope } from '../access';
import type { Sealed } from '../sealing';
import { loadTests } from '../tests';
import { EDITION } from './edition';

interface Views extends Record<SeriesCode, MarkerHistory> {
  overview: Omit<BodyOverview, 'wearables'>;
  summaries: TestSummary[];
  latest: InterpretedTest[];
}

declare module '../database/tables' {
  interface Tables {
    bodyViews: { userId: string; key: string; content: Sealed<unknown> };
  }
}

const RECENT_TESTS = 10;

function keyOf(me: Scope, name: string): string {
  return me.blind(`${EDITION} ${name}`);
}

async function findView<Name extends keyof Views>(
  me: Scope,
  name: Name
): Promise<Views[Name] | undefined> {
  const row = await me
    .selectFrom('bodyViews')
    .select('content')
    .where('key', '=', keyOf(me, name))
    .executeTakeFirst();
  return row && (me.open(row.content) as Views[Name]);
}

export async function forgetViews(me: Scope): Promise<void> {
  await me.deleteFrom('bodyViews').execute();
}

/** The tests without their superseded results. The last stays in any case, for its context. */
function keepLatest(tests: InterpretedTest[]): InterpretedTest[] {
  const latest = findLatestResults(tests);
  return tests
    .map(test => ({
      ...test,
      others: [],
      results: test.results.filter(({ series }) => latest.get(series)?.testId === test.id),
    }))
    .filter((test, index) => test.results.length > 0 || index === tests.length - 1);
}

async function rebuildViews(me: Scope): Promise<Views> {
  const { sex } = me.profile;
  const tests = await loadTests(me);
  const series = collectSeries(tests);
  const summaries = tests.map(summariseTest).reverse();
  // Unmeasured series get a row too, so that a missing row always means "rebuild".
  const histories = SERIES_CODES.map(code => [
    code,
    traceHistory(code, series.get(code) ?? [], tests, sex),
  ]);
  const views: Views = {
    ...(Object.fromEntries(histories) as Record<SeriesCode, MarkerHistory>),
    overview: {
      markers: summariseMarkers(series, sex),
      testCount: tests.length,
      tests: summaries.slice(0, RECENT_TESTS),
    },
    summaries,
    latest: keepLatest(tests),
  };
  // In the keys' order, since the catalogue's order would tell which row is which marker.
  const rows = Object.entries(views)
    .map(([name, view]: [string, unknown]) => ({ key: keyOf(me, name), content: me.seal(view) }))
    .sort((a, b) => a.key.localeCompare(b.key));
  await forgetViews(me);
  await me.insertInto('bodyViews', rows).execute();
  return views;
}

/** One row, however long the history. The first use after a change rebuilds, under the member's lock. */
export async function readView<Name extends keyof Views>(
  me: Scope,
  name: Name
): Promise<Views[Name]> {
  const stored = await findView(me, name);
  if (stored) return stored;
  if (me.unit.afterCommit) return (await rebuildViews(me))[name];
  return writeAs(me.services, me.id, locked => readView(locked, name));
}
