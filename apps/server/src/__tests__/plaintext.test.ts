import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { asForm, dumpTables, makeReport, query, result } from './fixtures';
import { startTestServer } from './harness';

/** The free-form columns of members' tables that may stay readable, as none holds their data. */
const READABLE = [
  'wallets.referral_code',
  'orders.payment_ref',
  'audit_entries.action',
  'body_views.key',
  'coach_exchanges.id',
  'consent_changes.purpose',
  'doctor_cases.name_keys',
  'idempotent_answers.key',
  'notifications.body',
  'notifications.link',
  'notifications.shown_to',
  'notifications.title',
  'uploads.fingerprint',
  'wearable_months.month',
];

const WORD = 'Zanzibarquux';
const MARKED = [WORD, '7.654321', '63.98765', '1971-02-03', 'HOMOCYSTEINE', '%PDF-'];

let server, member;

beforeAll(async () => {
  server = await startTestServer();
  member = await server.member({ name: WORD, birthDate: '1971-02-03', conditions: [WORD] });
  const once = { 'idempotency-key': WORD };
  const { fileId } = (await member.post('/uploads', asForm(await makeReport(WORD)), once)).body;
  const answers = [
    await member.patch('/me/consents', { wearables: true }),
    await member.post(
      '/me/tests',
      {
        drawnAt: '2026-06-01',
        fileId,
        results: [result('HOMOCYSTEINE', 7.654321, 'µmol/L'), result('POTASSIUM', 6.9, 'mmol/L')],
        others: [{ name: WORD, value: WORD }],
      },
      once
    ),
    await member.put('/me/wearables', {
      days: [{ date: '2026-06-01', hrvMs: 63.98765, source: WORD }],
    }),
    await member.post('/me/habits', { kind: 'other', name: WORD, startsOn: '2026-01-01' }, once),
    await member.get('/me/markers/HOMOCYSTEINE'),
    await member.post('/me/tests', { drawnAt: WORD }),
  ];
  expect(answers.map(answer => answer.status)).toEqual([200, 200, 204, 200, 200, 422]);
});
afterAll(() => server.close());

const leaksIn = bytes => MARKED.filter(mark => bytes.includes(mark));

it('shows no marked value in any row of any table', async () => {
  const dump = await dumpTables(server);
  expect(dump.body_views.length).toBeGreaterThan(0);
  // Catalogues, such as the products, name markers without being about anyone.
  const personal = Object.values(dump)
    .flat()
    .filter(row => Object.values(row).includes(member.id));
  const cells = personal
    .flatMap(Object.values)
    .map(cell => (Buffer.isBuffer(cell) ? cell : Buffer.from(JSON.stringify(cell))));
  expect(leaksIn(Buffer.concat(cells))).toEqual([]);
  expect(leaksIn(JSON.stringify(dump)).filter(mark => mark !== 'HOMOCYSTEINE')).toEqual([]);
});

it('shows none in the data folder', async () => {
  const entries = await readdir(server.dataDir, { recursive: true, withFileTypes: true });
  const files = entries
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
  expect(files.some(file => file.includes(member.id))).toBe(true);
  for (const file of files) {
    expect(
      leaksIn(await readFile(file)).filter(mark => mark !== 'HOMOCYSTEINE'),
      file
    ).toEqual([]);
  }
});

it('logs route patterns, and no value, token or address', async () => {
  server.services.log.warn({ err: new Error(`bad value\n    at ${WORD}`) });
  const log = server.logs.join('');
  expect(log).toContain('/me/markers/:code');
  expect(leaksIn(log)).toEqual([]);
  expect(log).not.toContain(member.email);
  expect(log).not.toContain(await member.token());
});

it('keeps every free-form column of a member’s table sealed', async () => {
  const columns = await query(
    server,
    `select table_name || '.' || column_name as name from information_schema.columns c
    where table_schema = 'public'
      and data_type not in ('uuid', 'bytea', 'boolean', 'smallint', 'integer', 'bigint', 'date', 'timestamp with time zone')
      and table_name in (select table_name from information_schema.columns where column_name = 'user_id')
      and not exists (select from pg_constraint k where k.contype = 'c' and k.conrelid = c.table_name::regclass and c.ordinal_position = any (k.conkey))`
  );
  expect(columns.map(column => column.name).filter(name => !READABLE.includes(name))).toEqual([]);
});

it('removes every row and file with the account', async () => {
  const unchained = await query(
    server,
    `select table_name from information_schema.columns c
    where table_schema = 'public' and column_name = 'user_id'
      and not exists (select from pg_constraint k where k.contype = 'f' and k.confdeltype = 'c' and k.conrelid = c.table_name::regclass and c.ordinal_position = any (k.conkey))`
  );
  expect(unchained).toEqual([]);
  expect((await member.delete('/me', { confirm: 'DELETE' })).status).toBe(204);
  const { deleted_users: deleted, ...rest } = await dumpTables(server);
  expect(deleted).toMatchObject([{ id: member.id, files_removed: true }]);
  expect(JSON.stringify(rest)).not.toContain(member.id);
  expect(await readdir(join(server.dataDir, 'files'))).toEqual([]);
});
