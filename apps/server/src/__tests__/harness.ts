import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { createAccount } from '../account';
import { startServer } from '../server';

export const PASSWORD = 'correct horse battery';

export async function createDataDir() {
  const dataDir = await mkdtemp(join(tmpdir(), 'vena-test-'));
  const template = process.env.VENA_TEST_TEMPLATE;
  if (template) await cp(template, join(dataDir, 'database'), { recursive: true });
  return dataDir;
}

/** With DATABASE_URL set, each test server gets a database of its own there. */
async function createDatabase() {
  const base = process.env.DATABASE_URL;
  if (!base) return { databaseUrl: null, drop: async () => {} };
  const run = async statement => {
    const client = new pg.Client(base);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `vena_test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  return {
    databaseUrl: base.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    drop: () => run(`drop database ${name} with (force)`),
  };
}

/** A real server on a fresh database, with a clock that stands still until a test moves it. */
export async function startTestServer({ now = '2026-06-15T09:00:00Z', ...settings } = {}) {
  const dataDir = await createDataDir();
  const { databaseUrl, drop } = await createDatabase();
  const logs = [];
  let time = new Date(now);
  const server = await startServer({
    dataDir,
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    rateLimits: false,
    logLevel: 'info',
    clock: () => time,
    logTo: { write: line => logs.push(line) },
    ...settings,
  });
  // The log withholds an error's message, which whoever reads a failed test needs.
  const logError = server.services.log.error;
  server.services.log.error = function (...args) {
    console.error(args[0]?.err);
    logError.apply(this, args);
  };

  async function send(method, path, body, headers = {}) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      headers: { ...(json && { 'content-type': 'application/json' }), ...headers },
      body: json ? JSON.stringify(body) : body,
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  function client(authorize = async () => ({})) {
    const call = async (method, path, body, headers) =>
      send(method, path, body, { ...(await authorize()), ...headers });
    const verbs = ['get', 'post', 'put', 'patch', 'delete'].map(verb => [
      verb,
      (path, body, headers) => call(verb.toUpperCase(), path, body, headers),
    ]);
    return { call, ...Object.fromEntries(verbs) };
  }

  /** Signs in again whenever the clock has moved, so that tests can travel in time. */
  async function signedIn(path, credentials) {
    let { body: tokens } = await send('POST', path, credentials);
    let issuedAt = time;
    const token = async () => {
      if (issuedAt !== time) {
        issuedAt = time;
        tokens = (await send('POST', credentials ? '/auth/email' : path, credentials)).body;
      }
      return tokens.accessToken;
    };
    const user = client(async () => ({ authorization: `Bearer ${await token()}` }));
    return { ...user, token, email: credentials?.email, id: (await user.get('/me')).body.id };
  }

  const newCredentials = () => ({ email: `${randomUUID()}@example.test`, password: PASSWORD });

  return {
    ...server,
    dataDir,
    databaseUrl,
    logs,
    stranger: client(),
    async member(profile) {
      const member = await signedIn('/auth/register', newCredentials());
      if (profile) await member.patch('/me', profile);
      return member;
    },
    async staff(role, name) {
      const credentials = newCredentials();
      await createAccount(server.services, { ...credentials, role, name });
      return signedIn('/auth/email', credentials);
    },
    sample: () => signedIn('/auth/sample'),
    setTime(instant) {
      time = new Date(instant);
    },
    advance({ days = 0, minutes = 0 }) {
      time = new Date(time.getTime() + (days * 1440 + minutes) * 60_000);
    },
    async close() {
      await server.close();
      await drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
