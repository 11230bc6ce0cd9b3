import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../../__tests__/harness';
import { writeAs } from '../../access';
import { verifyAccessToken } from '../../auth';
import { changeMemories } from '../../memories';

let server;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => server.setTime('2026-06-15T09:00:00Z'));
afterAll(() => server.close());

const PROFILE = { sex: 'female', birthDate: '1985-02-01', goals: ['sleep'] };
const ldl = (value, drawnAt) => ({
  drawnAt,
  results: [{ markerCode: 'LDL', value, unit: 'mmol/L' }],
});
const view = async member => (await member.get('/me/journey')).body;

async function begin(profile) {
  const member = await server.member({ ...PROFILE, ...profile });
  await member.post('/me/tests', ldl(4.2, '2026-02-01'));
  return { member, journey: (await member.post('/me/journey', {})).body };
}

function checkIn(member, { actions, week }, answers) {
  const adherence = Object.fromEntries(actions.map(action => [action.id, action.frequencyPerWeek]));
  return member.post('/me/journey/check-ins', {
    weekNo: week,
    adherence,
    mood: 4,
    energy: 4,
    sleep: 4,
    ...answers,
  });
}

it('starts a cycle from the results, and only one at a time', async () => {
  const { member, journey } = await begin();
  expect(journey).toMatchObject({
    week: 1,
    status: 'active',
    focusDomain: 'cardiometabolic',
    checkedIn: false,
  });
  expect(journey.actions[0]).toMatchObject({
    dose: expect.any(String),
    evidenceRef: expect.stringMatching(/^10\./),
    why: expect.stringContaining('4.2 mmol/L'),
  });
  expect((await member.post('/me/journey', {})).body.code).toBe('cycle_running');
});

it('takes one check-in a week, also from several devices at once', async () => {
  const { member, journey } = await begin();
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => checkIn(member, journey, { energy: 1 }))
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(422)]);
  expect(answers.find(({ status }) => status === 422).body.code).toBe('already_checked_in');
  expect(await view(member)).toMatchObject({
    checkedIn: true,
    checkIns: [{ weekNo: 1 }],
    changes: [{ kind: 'lightened' }],
  });
});

it.each([
  [{ mood: 6 }],
  [{ energy: undefined }],
  [{ weekNo: 2 }],
  [{ adherence: { oats: 8 } }],
  [{ adherence: { constructor: 1 } }],
  [{ adherence: [1] }],
  [{ barriers: { oats: 'lazy' } }],
  [{ filledOn: '2026-06-16' }],
  [{ filledOn: '2026-05-01' }],
  [{ note: 'x'.repeat(1001) }],
])('refuses bad answers and keeps the week open: %#', async answers => {
  const { member, journey } = await begin();
  expect((await checkIn(member, journey, answers)).status).toBe(422);
  expect((await view(member)).checkedIn).toBe(false);
});

it('counts a check-in filled in offline for the week in which it was filled in', async () => {
  const { member, journey } = await begin();
  server.advance({ days: 9 });
  expect((await checkIn(member, journey)).body.code).toBe('wrong_week');
  expect((await checkIn(member, journey, { filledOn: '2026-06-21' })).status).toBe(200);
  expect(await view(member)).toMatchObject({
    week: 2,
    checkedIn: false,
    checkIns: [{ weekNo: 1 }],
  });
});

describe('week 2 opens at the member’s own midnight', () => {
  it.each([
    ['Europe/Berlin', '2026-03-25T12:00:00Z', '2026-03-31T22:00:00Z'],
    ['America/Los_Angeles', '2026-10-29T03:00:00Z', '2026-11-04T08:00:00Z'],
    ['Pacific/Kiritimati', '2026-06-15T11:00:00Z', '2026-06-22T10:00:00Z'],
  ])('in %s', async (timeZone, start, midnight) => {
    server.setTime(start);
    const { member } = await begin({ timeZone });
    server.setTime(Date.parse(midnight) - 1000);
    expect((await view(member)).week).toBe(1);
    server.setTime(midnight);
    expect((await view(member)).week).toBe(2);
  });
});

it('updates Key Results from a new test, wearable days and check-ins', async () => {
  const { member, journey } = await begin();
  await member.patch('/me/consents', { wearables: true });
  const day = (date, steps) => ({ date, steps, source: 'manual' });
  server.advance({ days: 2 });
  await checkIn(member, journey, { energy: 3 });
  server.advance({ days: 8 });
  await member.put('/me/wearables', { days: [day('2026-06-10', 5000), day('2026-06-24', 6000)] });
  await member.post('/me/tests', ldl(2.8, '2026-06-24'));
  expect((await view(member)).keyResults).toMatchObject([
    {
      kind: 'marker',
      metric: 'LDL',
      baseline: 4.2,
      target: 3.864,
      current: 2.8,
      change: 'real_fall',
      progress: 1,
    },
    { kind: 'wearable', metric: 'steps', baseline: 5000, target: 6500, current: 6000 },
    { kind: 'feeling', metric: 'energy', baseline: 3, target: 4, current: 3 },
  ]);
});

it('takes an action out when a memory rules it out, and keeps no trace of a deleted memory', async () => {
  const { member, journey } = await begin();
  expect(journey.actions.map(({ id }) => id)).toContain('sterols');
  const caller = await verifyAccessToken(server.services, await member.token());
  const { kept } = await writeAs(server.services, caller, me =>
    changeMemories(me, { remember: ['Is pregnant.'] })
  );
  const after = await view(member);
  expect(after.actions.map(({ id }) => id)).not.toContain('sterols');
  expect(after.changes[0]).toMatchObject({
    kind: 'excluded',
    canUndo: false,
    reason: expect.stringContaining('pregnant'),
  });
  await member.delete(`/me/memories/${kept[0].id}`);
  expect(JSON.stringify(await view(member))).not.toContain('pregnant');
});

it('swaps, undoes and ticks, each for its own member only', async () => {
  const { member, journey } = await begin();
  const [{ id, alternatives }] = journey.actions;
  const swapped = await member.post('/me/journey/swaps', {
    actionId: id,
    forActionId: alternatives[1].id,
  });
  expect(swapped.body.actions[0].id).toBe(alternatives[1].id);
  expect(
    (
      await member.post('/me/journey/swaps', {
        actionId: alternatives[1].id,
        forActionId: 'folic_acid',
      })
    ).status
  ).toBe(422);
  expect((await (await server.member()).post('/me/journey/changes/1/undo', {})).status).toBe(404);
  expect((await member.post('/me/journey/changes/1/undo', {})).body.actions[0].id).toBe(id);
  expect((await member.post('/me/journey/changes/1/undo', {})).body.code).toBe('cannot_undo');
  await member.put('/me/journey/ticks', { date: '2026-06-15', actionId: id, done: true });
  expect(
    (await member.put('/me/journey/ticks', { date: '2026-06-01', actionId: id, done: true })).status
  ).toBe(422);
  expect((await view(member)).ticks).toEqual({ '2026-06-15': [id] });
});

it('puts the sample member in week 4', async () => {
  expect(await view(await server.sample())).toMatchObject({
    week: 4,
    checkedIn: false,
    status: 'active',
  });
});
