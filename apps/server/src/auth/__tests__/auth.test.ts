import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { PASSWORD, startTestServer } from '../../__tests__/harness';

let server, post;
beforeAll(async () => {
  server = await startTestServer();
  post = server.stranger.post;
});
afterAll(() => server.close());

const fresh = () => ({ email: `${randomUUID()}@example.test`, password: PASSWORD });
const register = async () => (await post('/auth/register', fresh())).body;
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const bearer = ({ accessToken }) => ({ authorization: `Bearer ${accessToken}` });
const statusWith = async tokens =>
  (await server.stranger.get('/me', undefined, bearer(tokens))).status;

describe('signing in', () => {
  it('ignores the case of the address, and refuses a wrong password and a taken address', async () => {
    const { email } = fresh();
    await post('/auth/register', { email, password: PASSWORD });
    expect(
      await statusWith(
        (await post('/auth/email', { email: ` ${email.toUpperCase()}`, password: PASSWORD })).body
      )
    ).toBe(200);
    expect((await post('/auth/email', { email, password: 'another one' })).status).toBe(401);
    expect((await post('/auth/email', fresh())).status).toBe(401);
    expect(await post('/auth/register', { email, password: PASSWORD })).toMatchObject({
      status: 422,
      body: { code: 'email_taken' },
    });
  });

  it('registers only members, and only with consent', async () => {
    const { body } = await post('/auth/register', { ...fresh(), role: 'doctor' });
    expect((await server.stranger.get('/me', undefined, bearer(body))).body.role).toBe('member');
    expect((await post('/auth/register', { ...fresh(), healthDataConsent: false })).status).toBe(
      422
    );
  });

  it('opens one sample member, with three tests, on loopback only', async () => {
    const [one, other] = await Promise.all([server.sample(), server.sample()]);
    expect(one.id).toBe(other.id);
    expect((await one.get('/me/body')).body.testCount).toBe(3);
    server.services.settings.host = '0.0.0.0';
    expect((await post('/auth/sample')).status).toBe(404);
    expect((await server.stranger.get('/auth/options')).body).toMatchObject({ sample: false });
    server.services.settings.host = '127.0.0.1';
  });
});

describe('tokens', () => {
  it('last 15 minutes, and can be refreshed for 60 days', async () => {
    const tokens = await register();
    server.advance({ minutes: 14 });
    expect(await statusWith(tokens)).toBe(200);
    server.advance({ minutes: 2 });
    expect(await statusWith(tokens)).toBe(401);
    const { body } = await refresh(tokens);
    expect(await statusWith(body)).toBe(200);
    server.advance({ days: 61 });
    expect((await refresh(body)).status).toBe(401);
  });

  it('survive a lost reply, but an outdated one ends the sign-in', async () => {
    const first = await register();
    await refresh(first);
    const second = (await refresh(first)).body;
    const third = (await refresh(second)).body;
    expect(await statusWith(third)).toBe(200);
    expect((await refresh(first)).status).toBe(401);
    expect(await statusWith(third)).toBe(401);
  });

  it('refuse an altered refresh token, and stop at sign-out', async () => {
    const tokens = await register();
    expect(
      (await refresh({ refreshToken: tokens.refreshToken.replace('.0.', '.1.') })).status
    ).toBe(401);
    expect(await statusWith(tokens)).toBe(200);
    await post('/auth/sign-out', tokens);
    expect([await statusWith(tokens), (await refresh(tokens)).status]).toEqual([401, 401]);
  });

  it('reach a browser as an HttpOnly cookie, which works only with the app’s header', async () => {
    const web = { 'x-vena-client': 'web' };
    const { body, headers } = await post('/auth/register', fresh(), web);
    expect(Object.keys(body)).toEqual(['accessToken']);
    expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
    const cookie = headers.get('set-cookie').split(';')[0];
    expect((await post('/auth/refresh', {}, { cookie })).status).toBe(401);
    expect((await post('/auth/refresh', {}, { cookie, ...web })).status).toBe(200);
  });
});

describe('the account', () => {
  it('changes only the fields sent', async () => {
    const member = await server.member({ name: 'Ada', goals: ['sleep'] });
    expect((await member.patch('/me', { weightKg: '61,5', role: 'admin' })).body).toMatchObject({
      name: 'Ada',
      goals: ['sleep'],
      weightKg: 61.5,
      role: 'member',
    });
    expect(
      (await member.patch('/me', { name: 'Eve', birthDate: '2020-01-01' })).body.fields
    ).toHaveProperty('birthDate');
    expect((await member.get('/me')).body.name).toBe('Ada');
  });

  it('records each change of consent once', async () => {
    const member = await server.member();
    for (const research of [true, true, false]) await member.patch('/me/consents', { research });
    expect((await member.get('/me/consents/history')).body.items).toMatchObject([
      { purpose: 'research', granted: false },
      { purpose: 'research', granted: true },
      { purpose: 'health_data', granted: true },
    ]);
  });

  it('is deleted only when confirmed, and frees its address', async () => {
    const member = await server.member();
    const credentials = { email: member.email, password: PASSWORD };
    expect((await member.delete('/me', { confirm: 'yes' })).status).toBe(422);
    expect(
      (await member.delete('/me', { confirm: 'DELETE' }, { 'idempotency-key': 'k' })).status
    ).toBe(204);
    expect((await member.get('/me')).status).toBe(401);
    expect((await post('/auth/email', credentials)).status).toBe(401);
    expect((await post('/auth/register', credentials)).status).toBe(200);
  });
});
