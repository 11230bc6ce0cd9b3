import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { URI } from 'otpauth';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { WebSocket } from 'ws';

import { enrolAuthenticator, setStaffDisabled } from '..';
import { dumpTables, ldlTest } from '../../__tests__/fixtures';
import { PASSWORD, startTestServer } from '../../__tests__/harness';
import { openScope } from '../../access';

const APP_ID = 'test.vena';
const NEW = 'another long password';
let server, keyHost, appleKey;

beforeAll(async () => {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const keys = JSON.stringify({ keys: [await exportJWK(publicKey)] });
  appleKey = privateKey;
  keyHost = createServer((_request, response) => response.end(keys)).listen(0, '127.0.0.1');
  await once(keyHost, 'listening');
  server = await startTestServer({
    apple: { appId: APP_ID, keysUrl: `http://127.0.0.1:${keyHost.address().port}` },
  });
});
afterAll(async () => {
  keyHost.close();
  await server.close();
});

const post = (path, body) => server.stranger.post(path, body);
const signIn = ({ email }, password = PASSWORD, code) =>
  post('/auth/email', { email, password, code });
const whoIs = ({ body }) =>
  server.stranger.get('/me', undefined, { authorization: `Bearer ${body.accessToken}` });
const outboxOf = ({ id }) => readFile(join(server.dataDir, 'outbox', `${id}.txt`), 'utf8');
const lastCode = async user => (await outboxOf(user)).match(/\d{8}(?=\. It)/g).at(-1);

async function withSettings(changes, work) {
  const before = { ...server.services.settings };
  Object.assign(server.services.settings, changes);
  await work().finally(() => Object.assign(server.services.settings, before));
}

async function withApple(claims, { key = appleKey, ...body } = {}) {
  const nonce = randomUUID();
  const identityToken = await new SignJWT({
    iss: 'https://appleid.apple.com',
    aud: APP_ID,
    sub: randomUUID(),
    exp: server.services.clock() / 1000 + 600,
    nonce: createHash('sha256').update(nonce).digest('hex'),
    email: `${randomUUID()}@example.test`,
    email_verified: 'true',
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(key);
  const again = () =>
    post('/auth/apple', { identityToken, nonce, healthDataConsent: true, ...body });
  return { ...(await again()), again };
}

it('registers through Apple only with consent, and finds the account again', async () => {
  expect((await withApple({}, { healthDataConsent: false })).body.code).toBe('consent_needed');
  const first = await withApple({ sub: 'maya' });
  const second = await withApple({ sub: 'maya', email: undefined }, { healthDataConsent: false });
  expect((await whoIs(second)).body).toEqual((await whoIs(first)).body);
  expect([second.status, (await second.again()).status]).toEqual([200, 401]);
});

it('refuses an Apple token with a wrong signature, issuer, audience, expiry or nonce', async () => {
  expect((await withApple({}, { key: (await generateKeyPair('RS256')).privateKey })).status).toBe(
    401
  );
  for (const claims of [
    { iss: 'https://example.test' },
    { aud: 'other' },
    { exp: 1 },
    { exp: undefined },
    { nonce: 'other' },
  ])
    expect((await withApple(claims)).status, JSON.stringify(claims)).toBe(401);
});

it('joins Apple to an email account only once its address is confirmed', async () => {
  const member = await server.member();
  const { email } = member;
  expect((await withApple({ email })).body.code).toBe('email_taken');
  await member.post('/me/email/code');
  expect((await member.post('/me/email/confirm', { code: await lastCode(member) })).status).toBe(
    204
  );
  expect((await withApple({ email, email_verified: false })).status).toBe(422);
  expect((await whoIs(await withApple({ email }))).body.id).toBe(member.id);
});

it('resets a password once with a code, ending every sign-in', async () => {
  const member = await server.member();
  const { email } = member;
  expect((await post('/auth/forgotten', { email: 'nobody@example.test' })).status).toBe(204);
  await post('/auth/forgotten', { email });
  const reset = { email, password: NEW, code: await lastCode(member) };
  expect([
    (await post('/auth/reset', reset)).status,
    (await post('/auth/reset', reset)).status,
  ]).toEqual([204, 422]);
  expect(
    [await member.get('/me'), await signIn(member), await signIn(member, NEW)].map(
      answer => answer.status
    )
  ).toEqual([401, 401, 200]);
});

it('voids a code after five wrong tries, and after 15 minutes', async () => {
  const member = await server.member();
  const reset = async code =>
    (await post('/auth/reset', { email: member.email, password: NEW, code })).status;
  await post('/auth/forgotten', { email: member.email });
  for (let n = 0; n < 5; n++) await reset('xxxxxxxx');
  expect(await reset(await lastCode(member))).toBe(422);
  await post('/auth/forgotten', { email: member.email });
  server.advance({ minutes: 15 });
  expect(await reset(await lastCode(member))).toBe(422);
});

it('changes a password only with the old one, and ends the other sign-ins', async () => {
  const member = await server.member();
  const elsewhere = await signIn(member);
  expect(
    (await member.put('/account/password', { current: 'wrong', password: NEW })).body.fields
  ).toHaveProperty('current');
  await member.put('/account/password', { current: PASSWORD, password: NEW });
  expect(
    [await member.get('/me'), await whoIs(elsewhere), await signIn(member, NEW)].map(
      answer => answer.status
    )
  ).toEqual([200, 401, 200]);
});

it('slows guessing at one account, even all at once', async () => {
  const member = await server.member();
  await withSettings({ rateLimits: true }, async () => {
    const answers = await Promise.all(Array.from({ length: 8 }, () => signIn(member, 'wrong')));
    expect(answers.map(answer => answer.status).sort()).toEqual([
      401, 401, 401, 401, 401, 429, 429, 429,
    ]);
    server.advance({ minutes: 1 });
    expect((await signIn(member)).status).toBe(200);
  });
});

it('asks staff for a one-time code in production, and signs out the disabled', async () => {
  const doctor = await server.staff('doctor');
  await withSettings({ mode: 'production' }, async () => {
    expect((await signIn(doctor)).body.code).toBe('no_authenticator');
    const totp = URI.parse(await enrolAuthenticator(server.services, doctor.email));
    const withCode = () =>
      signIn(doctor, PASSWORD, totp.generate({ timestamp: +server.services.clock() }));
    expect((await signIn(doctor)).body.code).toBe('code_needed');
    const first = await withCode();
    expect([first.status, (await withCode()).status]).toEqual([200, 401]);
    await setStaffDisabled(server.services, doctor.email, true);
    server.advance({ minutes: 1 });
    expect([(await whoIs(first)).status, (await withCode()).status]).toEqual([401, 401]);
  });
});

it('closes a deleted member’s sockets, and tells their other devices why', async () => {
  const member = await server.member();
  await member.post('/me/email/code');
  const { body: tokens } = await signIn(member);
  const [coach, signals] = ['/coach', '/signals'].map(
    path => new WebSocket(server.url.replace('http', 'ws') + path)
  );
  coach.on('open', () => coach.send(JSON.stringify({ type: 'auth', token: tokens.accessToken })));
  signals.on('open', () => signals.send(tokens.accessToken));
  await Promise.all([once(coach, 'message'), once(signals, 'message')]);
  const closed = Promise.all([once(coach, 'close'), once(signals, 'close')]);
  await member.delete('/me', { confirm: 'DELETE' });
  expect((await closed).map(([code]) => code)).toEqual([1008, 1008]);
  expect((await post('/auth/refresh', tokens)).body.code).toBe('account_deleted');
  await expect(outboxOf(member)).rejects.toMatchObject({ code: 'ENOENT' });
});

it('keeps no copy of a deleted test for retries, and does not save it again', async () => {
  const member = await server.member();
  const save = () => member.post('/me/tests', ldlTest(4.321), { 'idempotency-key': 'once' });
  await member.delete(`/me/tests/${(await save()).body.id}`);
  const me = await openScope(server.services, member.id);
  expect(
    (await dumpTables(server, member.id)).idempotent_answers.map(row => me.open(row.answer))
  ).toEqual([{}]);
  expect((await save()).status).toBe(204);
  expect((await member.get('/me/tests')).body.items).toEqual([]);
});
