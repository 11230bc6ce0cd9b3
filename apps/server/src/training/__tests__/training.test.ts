import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer } from '../../__tests__/harness';

const [MONDAY, NEXT_MONDAY] = ['2026-06-15', '2026-06-22'];
let server;
beforeAll(async () => {
  server = await startTestServer({ now: `${MONDAY}T09:00:00Z` });
});
afterAll(() => server.close());

const plan = (member, changes) =>
  member.post('/me/training/plan', {
    goal: 'running',
    freeDays: [0, 2, 5],
    weekOf: MONDAY,
    ...changes,
  });
const put = (member, { id = randomUUID(), date, type, targetMin, done }) =>
  member.put(`/me/training/sessions/${id}`, { date, type, targetMin, done });
const outline = ({ body }) =>
  body.sessions.map(({ date, type, targetMin }) => `${date.slice(8)} ${type} ${targetMin}`);
const join = profile => server.member({ activity: 'moderate', ...profile });

it('plans the free days, and replaces only its own undone sessions', async () => {
  const member = await join();
  const first = await plan(member);
  expect(outline(first)).toEqual(['15 run 30', '17 run 30', '20 strength 30']);
  await put(member, { ...first.body.sessions[0], done: true });
  await put(member, { ...first.body.sessions[1], date: '2026-06-18' });
  expect(outline(await plan(member, { goal: 'cycling', freeDays: [0, 6] }))).toEqual([
    '15 run 30',
    '18 run 30',
    '21 ride 45',
  ]);
});

it.each([
  [true, 44],
  [false, 32],
])('follows the week before (done: %s)', async (done, minutes) => {
  const member = await join();
  await put(member, { date: '2026-06-10', type: 'run', targetMin: 40, done });
  expect(outline(await plan(member, { freeDays: [1] })).at(-1)).toBe(`16 run ${minutes}`);
});

it('does not take sessions still to come as missed', async () => {
  const member = await join();
  await plan(member);
  expect(outline(await plan(member, { weekOf: NEXT_MONDAY }))).toContain('22 run 30');
});

it('eases with the Journey, even after a full week', async () => {
  const member = await join();
  await put(member, { date: '2026-06-10', type: 'run', targetMin: 40, done: true });
  await member.post('/me/journey', {});
  const { actions } = (await member.get('/me/journey')).body;
  const adherence = Object.fromEntries(
    actions.map(({ id, frequencyPerWeek }) => [id, frequencyPerWeek])
  );
  await member.post('/me/journey/check-ins', {
    weekNo: 1,
    mood: 3,
    energy: 1,
    sleep: 3,
    adherence,
  });
  const answer = await plan(member, { freeDays: [1] });
  expect(outline(answer).at(-1)).toBe('16 run 32');
  expect(answer.body.plan.reasons[0]).toContain('Journey');
});

it('heeds cautions', async () => {
  expect(outline(await plan(await join({ conditions: ['knee injury'] })))).toEqual([
    '15 ride 30',
    '17 ride 30',
    '20 mobility 21',
  ]);
  expect((await plan(await join({ conditions: ['heart failure'] }))).body.message).toContain(
    'Ask your doctor'
  );
});

it('refuses no days, a past week and a session of no length', async () => {
  const member = await join();
  const answers = [
    await plan(member, { freeDays: [] }),
    await plan(member, { weekOf: '2026-06-01' }),
    await put(member, { date: MONDAY, type: 'run', targetMin: 0 }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([422, 422, 422]);
});

it('saves a workout once, ticks its session, and keeps it from others', async () => {
  const member = await join();
  await plan(member);
  const path = `/me/workouts/${randomUUID()}`;
  const route = {
    type: 'MultiLineString',
    coordinates: [
      [
        [13.4, 52.5],
        [13.41, 52.5],
      ],
    ],
  };
  const workout = {
    type: 'run',
    startedAt: `${MONDAY}T07:00:00.000Z`,
    durationS: 1500,
    distanceM: 4000,
    route,
  };
  expect(
    (
      await member.put(path, {
        ...workout,
        route: {
          ...route,
          coordinates: [
            [
              [1, 99],
              [1, 2],
            ],
          ],
        },
      })
    ).status
  ).toBe(422);
  await member.put(path, workout);
  await member.put(path, workout);
  expect((await member.get('/me/workouts')).body.items).toHaveLength(1);
  expect((await member.get(path)).body).toMatchObject(workout);
  expect((await member.get('/me/training')).body.sessions.map(({ done }) => done)).toEqual([
    true,
    false,
    false,
  ]);
  expect((await (await join()).get(path)).status).toBe(404);
});
