import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { asForm, dumpTables, ldlTest, makeReport } from './fixtures';
import { startTestServer } from './harness';

/** Opening a route to strangers takes a line here as well. The sockets check their own token. */
const PUBLIC = [
  /^\/auth\//,
  /^\/(health|openapi\.json|coach|signals|\*)?$/,
  /^\/(app|console)(\/\*)?$/,
];
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
/** Passes most schemas, so that a write gets as far as looking for its row. */
const ANY_BODY = {
  ...ldlTest(2),
  text: 'Hello',
  name: 'Walking',
  kind: 'other',
  startsOn: '2026-06-01',
  biotin: true,
};

let server, users, guarded;

beforeAll(async () => {
  server = await startTestServer();
  users = {
    member: await server.member(),
    doctor: await server.staff('doctor', 'Dr Lee'),
    admin: await server.staff('admin', 'Sam'),
  };
  guarded = server.routes.filter(route => route.access !== 'public');
});
afterAll(() => server.close());

function call(user, { method, url }, id = randomUUID(), body = ANY_BODY) {
  const path = url
    .replace(/:(id|\w+Id)\b/g, id)
    .replace(':code', 'LDL')
    .replace(':date', '2026-06-01')
    .replace(/:\w+/g, '0');
  return user.call(method, path, method === 'GET' ? undefined : body);
}

const nameOf = ({ method, url }) => `${method} ${url}`;

it('opens only the listed routes to strangers', () => {
  const open = server.routes.filter(route => route.access === 'public');
  expect(open.filter(({ url }) => !PUBLIC.some(pattern => pattern.test(url)))).toEqual([]);
  expect(guarded.length).toBeGreaterThan(20);
});

it('gives each area to its own role', () => {
  const areas = {
    '/me/': 'member',
    '/uploads': 'member',
    '/doctor/': 'doctor',
    '/admin/': 'admin',
  };
  for (const route of guarded) {
    const role = Object.entries(areas).find(([start]) => route.url.startsWith(start))?.[1];
    if (role) expect.soft(route.access, nameOf(route)).toEqual([role]);
  }
});

it('answers a stranger with 401 and each wrong role with 403', async () => {
  for (const route of guarded) {
    expect.soft((await call(server.stranger, route)).status, nameOf(route)).toBe(401);
    for (const [role, user] of Object.entries(users)) {
      if (!route.access.includes(role))
        expect.soft((await call(user, route)).status, `${role} ${nameOf(route)}`).toBe(403);
    }
  }
});

it('neither shows nor changes the rows of another member', async () => {
  const owner = await server.sample();
  const { fileId } = (await owner.post('/uploads', asForm(await makeReport()))).body;
  await owner.post('/me/tests', { ...ldlTest(9), fileId });
  const before = await dumpTables(server, owner.id);
  const firstRows = Object.values(before).map(rows => rows[0]);
  const shared = JSON.stringify((await owner.get('/products')).body);
  const ids = [...new Set(JSON.stringify(firstRows).match(UUID))].filter(
    id => !shared.includes(id)
  );
  expect(ids).toContain(fileId);

  for (const route of guarded.filter(({ access }) => access.includes('member'))) {
    if (!/:(id|\w+Id)\b/.test(route.url)) {
      if (route.method !== 'GET') continue;
      const shown = JSON.stringify((await call(users.member, route)).body);
      expect.soft(shown, nameOf(route)).not.toContain(owner.id);
      expect.soft(shown, nameOf(route)).not.toContain(fileId);
      continue;
    }
    const [intruder, unknown] = [await server.member(), await call(users.member, route)];
    for (const id of ids) {
      const { status } = await call(intruder, route, id);
      // Someone else's row is answered like one that does not exist.
      expect.soft(status, nameOf(route)).toBe(unknown.status);
      if (route.method === 'GET') expect.soft(status, nameOf(route)).toBe(404);
    }
  }
  expect((await users.member.post('/me/tests', { ...ldlTest(2), fileId })).status).toBe(404);
  expect(
    (await users.member.post('/me/tests', { ...ldlTest(2), id: before.tests[0].id })).status
  ).toBe(404);
  expect(await dumpTables(server, owner.id)).toEqual(before);
});

it('answers malformed input on every route without a server error', async () => {
  const { paths } = (await server.stranger.get('/openapi.json')).body;
  const values = [
    ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 7, numRuns: 3 }),
    null,
    [null],
    { toString: 1 },
    'a\u0000',
    1e308,
  ];
  const nested = JSON.parse('['.repeat(500) + ']'.repeat(500));
  for (const route of server.routes.filter(({ method }) => method !== 'GET')) {
    const described = paths[route.url.replace(/:(\w+)/g, '{$1}')]?.[route.method.toLowerCase()];
    const fields = Object.keys(
      described?.requestBody?.content['application/json'].schema.properties ?? {}
    );
    const user = users[route.access[0]] ?? server.stranger;
    const bodies = values.map(value => Object.fromEntries(fields.map(field => [field, value])));
    for (const body of [...bodies, nested, 'text']) {
      expect
        .soft(
          (await call(user, route, undefined, body)).status,
          `${nameOf(route)} ${JSON.stringify(body).slice(0, 80)}`
        )
        .toBeLessThan(500);
    }
  }
});
