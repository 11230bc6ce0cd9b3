import { afterAll, beforeAll, expect, test } from 'vitest';

import { DEFAULT_FLAGGED_MARKERS } from '@vena/core/doctor';
import { testSchema } from '@vena/core/results';

import { findQueued, openCase, PROFILE, testOf } from './clinic';
import { startTestServer } from '../../__tests__/harness';
import { writeAs } from '../../access';
import { validate } from '../../http';
import { saveTest } from '../../tests';

let server, doctor, rival, stateWithNoDoctor;
beforeAll(async () => {
  server = await startTestServer();
  stateWithNoDoctor = (await (await openCase(server)).inbox()).waiting[0].state;
  doctor = await server.staff('doctor', 'Dr Lind');
  rival = await server.staff('doctor', 'Dr Okafor');
});
afterAll(() => server.close());

test('the member is told truthfully where the review stands, and a claim lapses', async () => {
  expect(stateWithNoDoctor).toBe('no_doctor');
  const one = await openCase(server);
  const state = async () => (await one.inbox()).waiting[0]?.state;
  expect([one.test.status, await state()]).toEqual(['in_review', 'waiting']);
  await doctor.post(`${one.casePath}/claim`);
  expect(await state()).toBe('claimed');
  const refused = await rival.post(`${one.casePath}/letter`, { text: 'Mine' });
  expect([refused.status, refused.body.message]).toEqual([422, 'Dr Lind is working on this case.']);
  server.advance({ minutes: 31 });
  expect(await state()).toBe('waiting');
  expect((await rival.post(`${one.casePath}/letter`, { text: 'Mine' })).status).toBe(204);
  expect([await one.status(), await state()]).toEqual(['reviewed', undefined]);
});

test('the list decides, but a critical value or a guideline threshold always enters', async () => {
  await doctor.put('/doctor/flagged-markers', { markers: ['MCV'] });
  const statuses = [];
  for (const values of [{ LDL: 4.2 }, { MCV: 70 }, { POTASSIUM: 6.8 }, { LDL: 5.2 }])
    statuses.push((await openCase(server, values)).test.status);
  await doctor.put('/doctor/flagged-markers', { markers: DEFAULT_FLAGGED_MARKERS });
  expect(statuses).toEqual(['resulted', 'in_review', 'in_review', 'in_review']);
  expect((await doctor.get('/doctor/queue')).body.items[0].critical).toBe(true);
  expect((await doctor.get('/doctor/counts')).body.critical).toBe(1);
});

test('a correction updates the case and refuses a letter about the old numbers', async () => {
  const one = await openCase(server);
  const { revision } = (await doctor.get(one.casePath)).body;
  await one.member.put(`/me/tests/${one.id}`, testOf({ LDL: 4.6 }));
  expect(await findQueued(doctor, one)).toMatchObject({
    changed: true,
    findings: ['LDL cholesterol 4.6 mmol/L, high'],
  });
  expect(
    (await doctor.post(`${one.casePath}/letter`, { text: 'About 4.2', revision })).body.code
  ).toBe('case_changed');
  await one.member.put(`/me/tests/${one.id}`, testOf({ LDL: 2.2 }));
  expect([await findQueued(doctor, one), await one.status()]).toEqual([undefined, 'resulted']);
});

test('a correction after the letter waits for an addendum', async () => {
  const one = await openCase(server);
  await doctor.post(`${one.casePath}/letter`, { text: 'About 4.2' });
  await one.member.put(`/me/tests/${one.id}`, testOf({ LDL: 2.2 }));
  expect((await doctor.post(`${one.casePath}/letter`, { text: 'Again' })).body.code).toBe(
    'letter_sent'
  );
  expect(await findQueued(doctor, one)).toMatchObject({ changed: true, findings: [] });
  await doctor.post(`${one.casePath}/messages`, { kind: 'addendum', text: 'All well.' });
  expect(await one.thread()).toMatchObject({
    letter: 'About 4.2',
    testChange: 'corrected',
    messages: [{ kind: 'addendum' }],
  });
  expect([await findQueued(doctor, one), await one.status()]).toEqual([undefined, 'reviewed']);
});

test('a deleted test takes its case along, unless a doctor had taken it up', async () => {
  const [untouched, taken] = [await openCase(server), await openCase(server)];
  await doctor.post(`${taken.casePath}/claim`);
  expect(
    (await doctor.post(`${taken.casePath}/settle`, { queue: 'review', note: 'Fine' })).body.code
  ).toBe('needs_letter');
  for (const { member, id } of [untouched, taken]) await member.delete(`/me/tests/${id}`);
  expect((await doctor.get(untouched.casePath)).status).toBe(404);
  expect((await doctor.get(taken.casePath)).body).toMatchObject({
    withdrawn: true,
    findings: [],
    test: null,
    queues: ['review'],
  });
  await doctor.post(`${taken.casePath}/settle`, { queue: 'review', note: 'Wrong person’s report' });
  expect((await doctor.get(taken.casePath)).status).toBe(404);
});

test('a result that the profile turns into a flag enters review', async () => {
  const one = await openCase(server, { HGB: 125 });
  expect(one.test.status).toBe('resulted');
  await one.member.patch('/me', { sex: 'male' });
  expect(await one.status()).toBe('in_review');
});

test('a doctor reaches only cases and recent laboratory tests, and the member sees who looked', async () => {
  const upload = await openCase(server, { LDL: 2 });
  expect((await doctor.get(upload.casePath)).status).toBe(404);
  expect((await doctor.post(`${upload.casePath}/flags`, { series: 'LDL' })).status).toBe(404);
  expect((await upload.member.get('/me/access-log')).body.items).toEqual([]);

  const saveLabTest = () =>
    writeAs(server.services, upload.member.id, me =>
      saveTest(me, validate(testSchema, testOf({ LDL: 2.1 }), me), 'lab')
    );
  const old = await saveLabTest();
  server.advance({ days: 31 });
  const recent = await saveLabTest();
  expect((await doctor.get('/doctor/recent-tests')).body.items.map(item => item.testId)).toEqual([
    recent,
  ]);
  expect((await doctor.post(`/doctor/tests/${old}/flags`, { series: 'LDL' })).status).toBe(404);
  await doctor.post(`/doctor/tests/${recent}/flags`, { series: 'LDL' });
  await doctor.get(`/doctor/tests/${recent}`);
  expect((await doctor.get(`/doctor/tests/${recent}`)).body.findings).toEqual([
    'LDL cholesterol 2.1 mmol/L, flagged by hand',
  ]);
  const { items } = (await upload.member.get('/me/access-log')).body;
  expect(items.map(({ staffName, action, times }) => [staffName, action, times])).toEqual([
    ['Dr Lind', 'case_read', 2],
    ['Dr Lind', 'result_flagged', 1],
    ['Dr Lind', 'test_listed', 1],
  ]);
});

test('a case shows the trend, a draft and the saved draft, and sends nothing by itself', async () => {
  const one = await openCase(server, { LDL: 4.2 }, { ...PROFILE, medicines: ['Warfarin'] });
  await one.member.post('/me/tests', testOf({ LDL: 2.4 }, '2025-06-01'));
  await doctor.put(`${one.casePath}/draft`, { text: 'Half a thou' });
  const { body } = await doctor.get(one.casePath);
  expect(body).toMatchObject({
    member: { age: 45, medicines: ['Warfarin'] },
    saved: { text: 'Half a thou' },
    trends: [{ change: { verdict: 'real_rise' } }],
  });
  expect(body.suggested.text).toContain('LDL cholesterol is 4.2 mmol/L, which is high');
  expect((await one.inbox()).items).toEqual([]);
});

test('search finds a name without its accents, and pages leave out and repeat nothing', async () => {
  const { member, id } = await openCase(server, { LDL: 4 }, { ...PROFILE, name: 'Zoë Ångström' });
  const ids = [id];
  for (let day = 0; day < 30; day += 1)
    ids.push((await member.post('/me/tests', testOf({ LDL: 4 + day / 100 }))).body.id);
  const first = (await doctor.get('/doctor/queue?search=angstrom+ZOE')).body;
  const second = (await doctor.get(`/doctor/queue?search=angstrom&cursor=${first.next}`)).body;
  expect([...first.items, ...second.items].map(item => item.testId).sort()).toEqual(ids.sort());
  expect(second.next).toBeUndefined();
  expect((await doctor.get('/doctor/queue?search=%25')).body.items).toEqual([]);
  expect((await doctor.get('/doctor/queue?cursor=junk')).status).toBe(422);
});
