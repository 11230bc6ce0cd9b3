import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer } from '../../__tests__/harness';
import { readSettings } from '../../settings';
import { buildApp } from '../app';

let server, webDir;
beforeAll(async () => {
  webDir = await mkdtemp(join(tmpdir(), 'vena-web-'));
  await mkdir(join(webDir, 'assets/node_modules/@fonts'), { recursive: true });
  await writeFile(join(webDir, 'index.html'), '<title>Vena</title>');
  await writeFile(join(webDir, 'assets/node_modules/@fonts/a.1f.ttf'), 'font');
  server = await startTestServer({ webDir, rateLimits: true });
});
afterAll(() => Promise.all([server.close(), rm(webDir, { recursive: true })]));

it('serves the app at its own paths, and 404 elsewhere', async () => {
  for (const path of ['/', '/app/markers/LDL', '/console', '/console/cases/1'])
    expect(String((await server.stranger.get(path)).body)).toContain('<title>');
  expect(
    (await server.stranger.get('/assets/node_modules/@fonts/a.1f.ttf')).headers.get('cache-control')
  ).toContain('immutable');
  for (const path of ['/me/nothing', '/assets/gone.js', '/assets/'])
    expect(await server.stranger.get(path)).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
});

it('describes each request from its schema', async () => {
  const { paths } = (await server.stranger.get('/openapi.json')).body;
  expect(paths['/me/tests'].post.requestBody.content['application/json'].schema.required).toContain(
    'drawnAt'
  );
});

it('refuses broken JSON and an oversized body in the usual shape', async () => {
  const broken = await fetch(`${server.url}/auth/refresh`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"a":',
  });
  expect([broken.status, (await broken.json()).code]).toEqual([422, 'unreadable']);
  expect(
    await server.stranger.post('/auth/refresh', { text: 'x'.repeat(1_100_000) })
  ).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

it('limits sign-in tries by address, and other calls by account', async () => {
  const [one, other] = [await server.member(), await server.member()];
  const left = async member =>
    Number((await member.get('/me')).headers.get('x-ratelimit-remaining'));
  expect(await left(one)).toBe(await left(other));
  const answers = await Promise.all(
    Array.from({ length: 21 }, () => server.stranger.post('/auth/email', {}))
  );
  expect(answers.filter(answer => answer.status === 429).map(answer => answer.body.code)).toEqual([
    'too_many_requests',
  ]);
});

it('will not start with a route that does not say who may call it', async () => {
  const subjects = [{ setUp: app => void app.get('/open', () => 'Hello') }];
  await expect(buildApp({ ...server.services, subjects })).rejects.toThrow('who may call it');
});

it('names the setting that is wrong', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    port: 8787,
    host: '127.0.0.1',
    mode: 'local',
  });
  expect(() => readSettings({ PORT: 'abc' })).toThrow('PORT');
  expect(() => readSettings({ VENA_MODE: 'production' })).toThrow(/Production mode needs/);
});
