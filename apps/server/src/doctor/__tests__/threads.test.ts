import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { findQueued, openCase, testOf } from './clinic';
import { startTestServer } from '../../__tests__/harness';

let server, doctor;
beforeAll(async () => {
  server = await startTestServer();
  doctor = await server.staff('doctor', 'Dr Lind');
});
beforeEach(() => server.setTime('2026-06-15T09:00:00Z'));
afterAll(() => server.close());

async function answeredCase(letter = {}, values) {
  const one = await openCase(server, values);
  expect(
    (await doctor.post(`${one.casePath}/letter`, { text: 'Your LDL is 4.2.', ...letter })).status
  ).toBe(204);
  return one;
}

test('a letter gives an unread thread and one notification without a health value, shown once per device', async () => {
  const { member, id, thread } = await answeredCase();
  expect(await thread()).toMatchObject({
    testId: id,
    letter: 'Your LDL is 4.2.',
    doctorName: 'Dr Lind',
    unread: true,
    retestDate: null,
  });
  const pending = async () => (await member.get('/me/notifications?pending=true')).body.items;
  const [notification, ...rest] = await pending();
  expect([rest, notification.link]).toEqual([[], `/app/doctor/${id}`]);
  expect(notification.title + notification.body).not.toMatch(/LDL|\d/);
  await member.post(`/me/notifications/${notification.id}/shown`);
  expect(await pending()).toEqual([]);
  // Moving the clock signs the member in anew, as another device would.
  server.advance({ minutes: 1 });
  expect(await pending()).toHaveLength(1);
  await member.post(`/me/doctor-threads/${id}/read`);
  expect([await pending(), (await thread()).unread]).toEqual([[], false]);
});

test('an unread letter returns after three days, or one if critical, until it is read or settled', async () => {
  const [routine, critical] = [await answeredCase(), await answeredCase({}, { POTASSIUM: 6.8 })];
  const queued = async () => [
    Boolean(await findQueued(doctor, routine, 'unread')),
    Boolean(await findQueued(doctor, critical, 'unread')),
  ];
  expect([(await critical.thread()).urgency, await queued()]).toEqual(['urgent', [false, false]]);
  server.advance({ days: 1 });
  expect(await queued()).toEqual([false, true]);
  await doctor.post(`${routine.casePath}/messages`, { text: 'Have you seen this?' });
  server.advance({ days: 2 });
  await routine.member.post(`${routine.threadPath}/read`, { messages: 0 });
  expect(await queued()).toEqual([true, true]);
  await routine.member.post(`${routine.threadPath}/read`, { messages: 1 });
  await doctor.post(`${critical.casePath}/settle`, { queue: 'unread', note: 'Reached by phone' });
  expect(await queued()).toEqual([false, false]);
});

test('an emergency reply goes first, and an answer written before it is refused', async () => {
  const [calm, unwell] = [
    await answeredCase({ questions: ['Do you smoke?'] }),
    await answeredCase(),
  ];
  await calm.member.post(`${calm.threadPath}/messages`, {
    text: 'No',
    replyTo: (await calm.thread()).messages[0].id,
  });
  server.advance({ minutes: 5 });
  const { revision } = (await doctor.get(unwell.casePath)).body;
  const reply = await unwell.member.post(`${unwell.threadPath}/messages`, {
    text: 'I have crushing chest pain and cannot breathe',
  });
  expect(reply.body.emergency).toBe(true);
  const queue = async () =>
    (await doctor.get('/doctor/queue?queue=replied')).body.items.map(item => item.testId);
  expect(await queue()).toEqual([unwell.id, calm.id]);
  expect(
    (await doctor.post(`${unwell.casePath}/messages`, { text: 'Take care', revision })).body.code
  ).toBe('case_changed');
  await doctor.post(`${unwell.casePath}/messages`, { text: 'Call an ambulance.' });
  expect(await queue()).toEqual([calm.id]);
});

test('a retest reminds once, falls overdue, and is closed only by a new test that holds its markers', async () => {
  const one = await answeredCase({ retestDate: '2026-09-01' });
  expect((await one.thread()).retestMarkers).toEqual(['LDL']);
  server.setTime('2026-08-30T09:00:00Z');
  await server.sweep();
  await server.sweep();
  expect((await one.member.get('/me/notifications')).body.items.map(item => item.title)).toEqual([
    'A reminder from your doctor',
    'You have a message from your doctor',
  ]);
  expect(await findQueued(doctor, one, 'retest')).toBeUndefined();
  server.setTime('2026-09-03T09:00:00Z');
  await one.member.post('/me/tests', testOf({ TSH: 2 }, '2026-09-02'));
  await one.member.post('/me/tests', testOf({ LDL: 2 }, '2025-01-01'));
  expect(await findQueued(doctor, one, 'retest')).toBeDefined();
  const { body: retest } = await one.member.post('/me/tests', testOf({ LDL: 2.5 }, '2026-09-02'));
  expect([await findQueued(doctor, one, 'retest'), (await one.thread()).retestDone]).toEqual([
    undefined,
    true,
  ]);
  await one.member.delete(`/me/tests/${retest.id}`);
  expect(await findQueued(doctor, one, 'retest')).toBeDefined();
});

test('bad letters are refused, and a thread is closed to other members and to operations staff', async () => {
  const one = await openCase(server);
  for (const letter of [
    { text: '  ' },
    { text: 'x', retestDate: '2020-01-01' },
    { text: 'x', questions: [''] },
    { text: 'x'.repeat(10_001) },
  ])
    expect((await doctor.post(`${one.casePath}/letter`, letter)).status).toBe(422);
  await doctor.post(`${one.casePath}/letter`, { text: 'Private' });
  expect(
    (await (await server.member()).post(`${one.threadPath}/messages`, { text: 'Hi' })).status
  ).toBe(404);
  expect((await (await server.staff('admin')).get(one.casePath)).status).toBe(403);
});

test('the sample member has a letter that is signed as a sample', async () => {
  const { items } = (await (await server.sample()).get('/me/doctor-threads')).body;
  expect(items).toMatchObject([{ doctorName: 'Sample doctor', unread: true }]);
});
