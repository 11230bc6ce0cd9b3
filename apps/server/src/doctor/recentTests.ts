import { sql } from 'kysely';

import type { List } from '@vena/core/api';
import { flagResultSchema, pageQuerySchema, type RecentTest } from '@vena/core/doctor';
import { presentResult } from '@vena/core/results';

import { openMemberAsStaff, openRowsAsStaff, type Scope } from '../access';
import { invalid, notFound, route } from '../http';
import { loadTest, selectLabTestsSince } from '../tests';
import { assessTest } from './assess';
import { PAGE_SIZE, readCursor, writeCursor } from './paging';
import { nameMember } from './queues';

const RECENT_MS = 30 * 86_400_000;

function selectRecent(doctor: Scope) {
  return selectLabTestsSince(doctor, new Date(doctor.now.getTime() - RECENT_MS));
}

async function listRecent(doctor: Scope, cursor?: string): Promise<List<RecentTest>> {
  let query = selectRecent(doctor)
    .orderBy('resultedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const { at, id } = readCursor(cursor);
    query = query.where(sql<boolean>`(resulted_at, id) < (${at}, ${id})`);
  }
  const rows = await query.execute();
  const items: RecentTest[] = [];
  for (const { row, member } of await openRowsAsStaff(
    doctor,
    rows.slice(0, PAGE_SIZE),
    'test_listed',
    ({ id }) => id
  )) {
    const { drawnAt, status, results } = await loadTest(member, row.id);
    items.push({
      testId: row.id,
      memberName: nameMember(member),
      drawnAt,
      hasCase: status !== 'resulted',
      results: results.map(result => ({
        series: result.series,
        flag: result.flag,
        text: presentResult(result, 'si').text,
      })),
    });
  }
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items, next: last && writeCursor({ rank: 0, at: last.resultedAt, id: last.id }) };
}

export const recentTestRoutes = [
  route({
    method: 'GET',
    url: '/doctor/recent-tests',
    role: 'doctor',
    query: pageQuerySchema,
    summary: 'The laboratory tests of the last 30 days, to flag from',
    handle: ({ me, query }) => listRecent(me, query.cursor),
  }),
  route({
    method: 'POST',
    url: '/doctor/tests/:id/flags',
    role: 'doctor',
    body: flagResultSchema,
    summary: 'Flag one result of a case or of a recent laboratory test',
    async handle({ me, params, body }) {
      const owner =
        (await me.unrestricted
          .selectFrom('doctorCases')
          .select('userId')
          .where('testId', '=', params.id)
          .executeTakeFirst()) ??
        (await selectRecent(me).where('id', '=', params.id).executeTakeFirstOrThrow(notFound));
      const member = await openMemberAsStaff(me, owner.userId, 'result_flagged', params.id);
      const test = await loadTest(member, params.id);
      if (!test.results.some(({ series }) => series === body.series))
        throw invalid('no_such_result', 'This test does not hold that marker.');
      await assessTest(member, test, body.series);
    },
  }),
];
