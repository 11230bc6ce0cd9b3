import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { recommend } from '@vena/core/knowledge';

import { ldlTest, result } from '../../__tests__/fixtures';
import { startTestServer } from '../../__tests__/harness';
import { openMemberAsStaff, openScope, writeAs } from '../../access';
import { changeMemories, loadMemories } from '../../memories';
import { loadMemberRecord } from '../../record';
import { saveTest, setTestStatus } from '../../tests';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const pointsOf = async (member, code = 'LDL') =>
  (await member.get(`/me/markers/${code}`)).body.points;
const countOf = async member => (await member.get('/me/body')).body.testCount;

describe('tests', () => {
  it('are flagged and charted, and the views follow a correction and a deletion', async () => {
    const member = await server.member();
    expect((await member.get('/me/body')).body).toEqual({
      markers: [],
      testCount: 0,
      tests: [],
      wearables: null,
    });
    const { body: test } = await member.post('/me/tests', ldlTest(4.2));
    expect(test).toMatchObject({ source: 'upload', results: [{ siValue: 4.2, flag: 'high' }] });
    expect(await pointsOf(member)).toMatchObject([{ drawnAt: '2026-06-01', flag: 'high' }]);
    await member.put(`/me/tests/${test.id}`, ldlTest(2.1));
    await member.post('/me/tests', ldlTest(4.4, '2025-06-01'));
    expect((await member.get('/me/markers/LDL')).body).toMatchObject({
      points: [{ siValue: 4.4 }, { siValue: 2.1 }],
      change: 'real_fall',
    });
    await member.delete(`/me/tests/${test.id}`);
    expect(await pointsOf(member)).toMatchObject([{ siValue: 4.4 }]);
  });

  it.each([
    ['results[0].value', ldlTest('abc')],
    ['results[0].value', ldlTest(0)],
    ['results[0].unit', { ...ldlTest(1), results: [result('LDL', 3, 'furlongs')] }],
    ['drawnAt', ldlTest(3, '2026-06-16')],
    ['drawnAt', ldlTest(3, '1979-01-01')],
  ])('are refused with a message at %s', async (field, test) => {
    const member = await server.member({ birthDate: '1980-01-01' });
    const { status, body } = await member.post('/me/tests', test);
    expect([status, Object.keys(body.fields), await countOf(member)]).toEqual([422, [field], 0]);
  });

  it('take “today” from the member’s time zone', async () => {
    const member = await server.member({ timeZone: 'Pacific/Honolulu' });
    expect((await member.post('/me/tests', ldlTest(3, '2026-06-15'))).status).toBe(422);
  });

  it('are judged again when the profile changes, but keep the pregnancy of their day', async () => {
    const member = await server.member({ sex: 'female', birthDate: '1990-01-01' });
    await member.post('/me/tests', { drawnAt: '2026-06-01', results: [result('HGB', 125, 'g/L')] });
    expect((await pointsOf(member, 'HGB'))[0].flag).not.toBe('low');
    await member.patch('/me', { sex: 'male' });
    expect((await pointsOf(member, 'HGB'))[0].flag).toBe('low');

    const mother = await server.member({ sex: 'female', pregnant: true });
    const { id } = (await mother.post('/me/tests', ldlTest(3))).body;
    expect((await mother.post('/me/tests', ldlTest(3, '2024-01-01'))).body.context.pregnant).toBe(
      false
    );
    await mother.patch('/me', { pregnant: false });
    expect((await mother.put(`/me/tests/${id}`, ldlTest(3.1))).body.context.pregnant).toBe(true);
    expect(
      (await mother.put(`/me/tests/${id}/context`, { biotin: true })).body.context
    ).toMatchObject({ pregnant: true, biotin: true });
  });

  it('are saved once, however often and however simultaneously they are sent', async () => {
    const member = await server.member();
    const answers = await Promise.all(
      Array.from({ length: 8 }, () =>
        member.post('/me/tests', ldlTest(3), { 'idempotency-key': 'one' })
      )
    );
    expect(new Set(answers.map(answer => answer.body.id)).size).toBe(1);
    const id = randomUUID();
    await Promise.all([1, 2].map(() => member.post('/me/tests', { ...ldlTest(2), id })));
    expect(await countOf(member)).toBe(2);
  });

  it('never leave a stale view when reads race with writes', async () => {
    const member = await server.member();
    await Promise.all(
      [1, 2, 3, 4, 5, 6].flatMap(day => [
        member.post('/me/tests', ldlTest(2, `2026-05-0${day}`)),
        countOf(member),
      ])
    );
    expect(await pointsOf(member)).toHaveLength(6);
  });

  it('are not saved when a listener fails', async () => {
    const member = await server.member();
    const failing = {
      ...server.services,
      subjects: [{ on: { testSaved: () => Promise.reject(new Error('No')) } }],
    };
    await expect(
      writeAs(failing, member.id, me => saveTest(me, { ...ldlTest(2), context: {}, others: [] }))
    ).rejects.toThrow('No');
    expect(await countOf(member)).toBe(0);
  });

  it('come in pages, and compare with a year earlier unless told otherwise', async () => {
    const member = await server.member();
    const ids = [];
    for (let month = 0; month < 24; month += 1) {
      const drawnAt = new Date(Date.UTC(2024, month, 1)).toISOString().slice(0, 10);
      ids.push((await member.post('/me/tests', ldlTest(month < 23 ? 4.5 : 2, drawnAt))).body.id);
    }
    const first = (await member.get('/me/tests')).body;
    const second = (await member.get(`/me/tests?cursor=${first.next}`)).body;
    expect([...first.items, ...second.items].map(test => test.id)).toEqual(ids.toReversed());
    expect(second.next).toBeUndefined();
    expect((await member.get(`/me/tests/${ids[23]}/comparison`)).body).toMatchObject({
      before: { id: ids[11] },
      markers: [{ outcome: 'better' }],
    });
    expect(
      (await member.get(`/me/tests/${ids[1]}/comparison?with=${ids[0]}`)).body.markers[0].outcome
    ).toBe('unchanged');
  });

  it('from the laboratory are not the member’s to correct, and staff access is recorded', async () => {
    const [member, admin] = [await server.member(), await server.staff('admin')];
    const asStaff = work =>
      writeAs(server.services, admin.id, async staff =>
        work(await openMemberAsStaff(staff, member.id, 'enter_results'))
      );
    const id = await asStaff(me => saveTest(me, { ...ldlTest(2), context: {}, others: [] }, 'lab'));
    expect((await member.put(`/me/tests/${id}`, ldlTest(1))).body.code).toBe('not_correctable');
    await countOf(member);
    await asStaff(me => setTestStatus(me, id, 'reviewed'));
    expect((await member.get('/me/body')).body.tests[0].status).toBe('reviewed');
    expect(await asStaff(me => me.selectFrom('auditEntries').select('staffId').execute())).toEqual(
      Array(3).fill({ staffId: admin.id })
    );
  });
});

describe('advice', () => {
  const offered = async (member, id) =>
    [
      ...(await member.get(`/me/tests/${id}`)).body.recommendations,
      ...(await member.get('/me/markers/LDL')).body.actions,
    ].map(offer => offer.actionId);

  it('names the member’s value and a source', async () => {
    const [first] = (await (await server.member()).post('/me/tests', ldlTest(4.2))).body
      .recommendations;
    expect(first).toMatchObject({
      markerCode: 'LDL',
      rationale: expect.stringContaining('4.2'),
      sourceRef: expect.any(String),
    });
  });

  it('heeds what the coach was told', async () => {
    const member = await server.member();
    const { id } = (await member.post('/me/tests', ldlTest(4.2))).body;
    const before = await offered(member, id);
    await writeAs(server.services, member.id, me =>
      changeMemories(me, { remember: ['Is allergic to nuts.'] })
    );
    const nuts = ids => ids.filter(actionId => /nuts/.test(actionId));
    expect(nuts(before)).not.toEqual([]);
    expect(nuts(await offered(member, id))).toEqual([]);
  });

  it('is the same from the stored views as from the whole record', async () => {
    const member = await server.sample();
    await member.post('/me/tests', { drawnAt: '2020-01-01', results: [result('CK', 900, 'U/L')] });
    await member.post('/me/tests', ldlTest(4.2));
    const me = await openScope(server.services, member.id);
    const record = await loadMemberRecord(me, await loadMemories(me));
    const { items } = (await member.get('/me/tests')).body;
    expect(items.map(test => test.recommendations).reverse()).toEqual(
      record.tests.map(test => recommend(test, record))
    );
  });
});

describe('wearables', () => {
  const put = (member, ...days) => member.put('/me/wearables', { days });

  it('need the consent, both to be saved and to be shown', async () => {
    const member = await server.member();
    const day = { date: '2026-05-30', sleepMin: 400 };
    expect((await put(member, day)).body.code).toBe('consent_needed');
    await member.patch('/me/consents', { wearables: true });
    await put(
      member,
      day,
      { date: '2026-05-31', sleepMin: 420 },
      { date: '2026-06-01', sleepMin: 60 },
      { date: '2026-06-14', steps: 9000 }
    );
    await member.post('/me/tests', ldlTest(2));
    expect((await member.get('/me/body')).body.wearables.recent).toMatchObject({
      steps: { average: 9000, days: 1 },
      sleepMin: null,
    });
    expect((await member.get('/me/markers/LDL')).body.beforeDraws).toMatchObject([
      { averages: { sleepMin: { average: 410, days: 2 } } },
    ]);
    await member.patch('/me/consents', { wearables: false });
    expect((await member.get('/me/body')).body.wearables).toBeNull();
    expect((await member.get('/me/markers/LDL')).body.beforeDraws).toEqual([]);
  });

  it('merge a day across sources, and can be erased', async () => {
    const member = await server.member();
    await member.patch('/me/consents', { wearables: true });
    const date = '2026-06-10';
    await put(member, { date, sleepMin: 400, source: 'manual' });
    await put(member, { date, sleepMin: null, hrvMs: 50, source: 'healthkit' });
    await put(member, { date, steps: 0, source: 'manual' });
    expect((await member.get('/me/wearables')).body.items).toEqual([
      { date, sleepMin: 400, hrvMs: 50, restingHr: null, steps: 0, source: 'healthkit' },
    ]);
    await member.delete('/me/wearables');
    expect((await member.get('/me/wearables')).body.items).toEqual([]);
  });
});

it('adds, ends and deletes a habit', async () => {
  const member = await server.member();
  const { body: habit } = await member.post('/me/habits', {
    kind: 'supplement',
    name: 'Creatine',
    startsOn: '2026-02-01',
  });
  const path = `/me/habits/${habit.id}`;
  expect((await member.put(path, { ...habit, endsOn: '2026-01-01' })).body.fields).toHaveProperty(
    'endsOn'
  );
  await member.put(path, { ...habit, endsOn: '2026-04-01' });
  expect((await member.get('/me/habits')).body.items).toEqual([{ ...habit, endsOn: '2026-04-01' }]);
  expect([(await member.delete(path)).status, (await member.delete(path)).status]).toEqual([
    204, 404,
  ]);
});
