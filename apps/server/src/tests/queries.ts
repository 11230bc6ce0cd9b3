import { sql, type Generated, type Selectable, type SelectQueryBuilder } from 'kysely';

import type { Day } from '@vena/core/dates';
import {
  interpretTest,
  type PrintedTest,
  type TestSource,
  type TestStatus,
} from '@vena/core/results';
import type { SavedTest } from '@vena/core/tests';

import type { Scope } from '../access';
import type { Tables } from '../database';
import { notFound } from '../http';
import type { Sealed } from '../sealing';

declare module '../database/tables' {
  interface Tables {
    tests: {
      id: string;
      userId: string;
      /** Orders the tests of one day. */
      position: Generated<string>;
      source: TestSource;
      status: TestStatus;
      drawnAt: Day;
      fileId: string | null;
      content: Sealed<PrintedTest>;
      resultedAt: Date;
    };
  }
}

function openTest(
  me: Scope,
  { id, source, status, fileId, content }: Selectable<Tables['tests']>
): SavedTest {
  return { ...interpretTest({ ...me.open(content), id }, me.profile), source, status, fileId };
}

/** Tests already interpreted, by id, for a caller that loads one member's again and again. */
export type OpenedTests = Map<string, { version: string; test: SavedTest }>;

/** Oldest draw first. */
export async function loadTests(me: Scope, opened: OpenedTests = new Map()): Promise<SavedTest[]> {
  const rows = await me
    .selectFrom('tests')
    .selectAll()
    .orderBy('drawnAt')
    .orderBy('position')
    .execute();
  const profile = JSON.stringify(me.profile);
  return rows.map(row => {
    const version = [
      row.content.toString('base64'),
      row.source,
      row.status,
      row.fileId,
      profile,
    ].join();
    const known = opened.get(row.id);
    const test = known?.version === version ? known.test : openTest(me, row);
    opened.set(row.id, { version, test });
    return test;
  });
}

export async function loadTest(me: Scope, id: string): Promise<SavedTest> {
  return openTest(
    me,
    await me.selectFrom('tests').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound)
  );
}

/** Oldest draw first, without opening them. */
export function listTests(me: Scope): Promise<Pick<SavedTest, 'id' | 'drawnAt' | 'fileId'>[]> {
  return me
    .selectFrom('tests')
    .select(['id', 'drawnAt', 'fileId'])
    .orderBy('drawnAt')
    .orderBy('position')
    .execute();
}

/** Every member's, unopened: for staff lists, which then open each member under audit. */
export function selectLabTestsSince(
  staff: Scope,
  since: Date
): SelectQueryBuilder<Tables, 'tests', { id: string; userId: string; resultedAt: Date }> {
  return staff.unrestricted
    .selectFrom('tests')
    .select(['id', 'userId', 'resultedAt'])
    .where('source', '=', sql.lit('lab'))
    .where('resultedAt', '>=', since);
}
