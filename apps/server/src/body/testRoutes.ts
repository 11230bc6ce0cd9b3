import { number, object, string } from 'yup';

import type { List } from '@vena/core/api';
import { compareTests, findYearEarlier, type Comparison } from '@vena/core/body';
import { drawContextSchema, testSchema } from '@vena/core/results';
import type { TestView } from '@vena/core/tests';

import type { Scope } from '../access';
import { notFound, route } from '../http';
import { correctTest, deleteTest, listTests, loadTest, noteContext, saveTest } from '../tests';
import { viewTest, viewTests } from './advice';

const PAGE_SIZE = 20;

async function pageOfTests(me: Scope, start: number): Promise<List<TestView>> {
  const all = (await listTests(me)).reverse();
  const end = start + PAGE_SIZE;
  const items = await viewTests(
    me,
    all.slice(start, end).map(test => test.id)
  );
  return { items, ...(end < all.length && { next: String(end) }) };
}

async function compare(me: Scope, id: string, otherId: string | undefined): Promise<Comparison> {
  const test = await loadTest(me, id);
  const others = (await listTests(me)).filter(other => other.id !== test.id);
  const chosen =
    otherId ??
    (
      findYearEarlier(others, test.drawnAt) ??
      others.findLast(other => other.drawnAt <= test.drawnAt)
    )?.id;
  if (!chosen) throw notFound();
  return compareTests(await loadTest(me, chosen), test, me.profile.sex);
}

export const testRoutes = [
  route({
    method: 'POST',
    url: '/me/tests',
    summary: 'Save a test; the app may choose its id',
    role: 'member',
    body: testSchema.shape({ id: string().uuid() }),
    handle: async ({ me, body }) => viewTest(me, await saveTest(me, body)),
  }),
  route({
    method: 'GET',
    url: '/me/tests',
    summary: 'The tests, newest draw first',
    role: 'member',
    query: object({ cursor: number().integer().min(0).default(0) }),
    handle: ({ me, query }) => pageOfTests(me, query.cursor),
  }),
  route({
    method: 'GET',
    url: '/me/tests/:id',
    summary: 'One test with its recommendations',
    role: 'member',
    handle: ({ me, params }) => viewTest(me, params.id),
  }),
  route({
    method: 'PUT',
    url: '/me/tests/:id',
    summary: 'Correct an uploaded test',
    role: 'member',
    body: testSchema,
    async handle({ me, params, body }) {
      await correctTest(me, params.id, body);
      return viewTest(me, params.id);
    },
  }),
  route({
    method: 'PUT',
    url: '/me/tests/:id/context',
    summary: 'Note the circumstances of a draw',
    role: 'member',
    body: drawContextSchema,
    async handle({ me, params, body }) {
      await noteContext(me, params.id, body);
      return viewTest(me, params.id);
    },
  }),
  route({
    method: 'DELETE',
    url: '/me/tests/:id',
    summary: 'Delete a test and its report',
    role: 'member',
    handle: ({ me, params }) => deleteTest(me, params.id),
  }),
  route({
    method: 'GET',
    url: '/me/tests/:id/comparison',
    summary: 'A test beside another: by default that of a year earlier, else the one before',
    role: 'member',
    query: object({ with: string().uuid() }),
    handle: ({ me, params, query }) => compare(me, params.id, query.with),
  }),
];
