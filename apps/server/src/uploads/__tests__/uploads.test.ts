import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { UPLOAD_LIMITS } from '@vena/core/uploads';

import { asForm, ldlTest, makeReport } from '../../__tests__/fixtures';
import { startTestServer } from '../../__tests__/harness';

let server, report;
beforeAll(async () => {
  [server, report] = await Promise.all([startTestServer(), makeReport()]);
});
afterAll(() => server.close());

const upload = async (member, bytes = report, type) =>
  (await member.post('/uploads', asForm(bytes, type))).body;
const isOnDisk = (member, fileId) => existsSync(join(server.dataDir, 'files', member.id, fileId));

it('reads a report, and gives back the original and a picture of its page', async () => {
  const member = await server.member();
  const { fileId, ...reading } = await upload(member);
  expect(reading).toMatchObject({
    drawnAt: '2026-06-01',
    warnings: [],
    rows: [{ markerCode: 'LDL', value: 4.2, refHigh: 3 }, { markerCode: 'TRIG' }],
  });
  expect((await member.get(`/uploads/${fileId}/files/0`)).body.equals(report)).toBe(true);
  expect((await member.get(`/uploads/${fileId}/pages/0`)).headers.get('content-type')).toBe(
    'image/jpeg'
  );
  expect((await member.get(`/uploads/${fileId}/pages/1`)).status).toBe(404);
});

it('gives an empty table and a reason for a file that is no report, and never serves it as a page', async () => {
  const member = await server.member();
  const { fileId, rows, problem } = await upload(member, '<html><b>Hello</b></html>', 'text/html');
  expect([rows, problem.message.length > 0]).toEqual([[], true]);
  expect((await member.get(`/uploads/${fileId}/files/0`)).headers.get('content-type')).toBe(
    'application/octet-stream'
  );
});

it('warns of another birth date, and of a report already saved', async () => {
  const member = await server.member({ birthDate: '1980-05-17' });
  const { fileId, rows, drawnAt } = await upload(member);
  const { id } = (await member.post('/me/tests', { drawnAt, fileId, results: rows })).body;
  expect((await upload(member)).warnings).toMatchObject([{ code: 'already_saved', testId: id }]);
  expect(
    (await upload(member, await makeReport('Date of birth: 1975-03-21'))).warnings
  ).toMatchObject([{ code: 'other_birth_date' }, { code: 'already_saved' }]);
});

it('keeps a file as long as its test, and an unconfirmed one for a day', async () => {
  const member = await server.member();
  const [kept, dropped] = [(await upload(member)).fileId, (await upload(member)).fileId];
  const { id } = (await member.post('/me/tests', { ...ldlTest(4.2), fileId: kept })).body;
  server.advance({ days: 2 });
  await server.sweep();
  expect([isOnDisk(member, kept), isOnDisk(member, dropped)]).toEqual([true, false]);
  expect(await member.post('/me/tests', { ...ldlTest(4.2), fileId: dropped })).toMatchObject({
    status: 200,
    body: { fileId: null },
  });
  await member.delete(`/me/tests/${id}`);
  expect([isOnDisk(member, kept), (await member.get(`/uploads/${kept}`)).status]).toEqual([
    false,
    404,
  ]);
});

it('refuses a request with no file or too large a one', async () => {
  const member = await server.member();
  expect((await member.post('/uploads', {})).body.code).toBe('no_file');
  expect(
    (await member.post('/uploads', asForm(Buffer.alloc(UPLOAD_LIMITS.bytes + 1)))).status
  ).toBe(413);
  expect(
    (await member.post('/uploads', asForm(Buffer.alloc(UPLOAD_LIMITS.bytes * 2)))).body.message
  ).toContain('25 MB');
});
