import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, it, onTestFinished } from 'vitest';

import { createDataDir } from '../../__tests__/harness';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));
const DOCTOR = { email: 'lee@example.test', password: 'a long password' };

it.skipIf(process.env.DATABASE_URL)(
  'guards the embedded database, and keeps it through a kill',
  { timeout: 240_000 },
  async () => {
    const dataDir = await createDataDir();
    onTestFinished(() => rm(dataDir, { recursive: true, force: true }));

    function vena(...args) {
      const env = {
        ...process.env,
        VENA_DATA_DIR: dataDir,
        PORT: '0',
        HOST: '127.0.0.1',
        VENA_LOG_LEVEL: 'silent',
        VENA_RATE_LIMITS: 'off',
        VENA_STAFF_PASSWORD: DOCTOR.password,
      };
      const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { env });
      onTestFinished(() => void child.kill('SIGKILL'));
      let errors = '';
      child.stderr.on('data', text => (errors += text));
      return {
        child,
        url: once(child.stdout, 'data').then(([text]) => /http\S+/.exec(text)?.[0]),
        ended: once(child, 'close').then(([code]) => ({ code, errors })),
      };
    }
    const signIn = async url =>
      (
        await fetch(`${url}/auth/email`, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(DOCTOR),
        })
      ).status;

    const first = vena('serve');
    const url = await first.url;
    const rival = vena('serve');
    const adding = vena('staff', 'add', '--role', 'doctor', '--email', DOCTOR.email);
    // The server stays busy meanwhile, as both share one database session.
    while (adding.child.exitCode === null) expect([200, 401]).toContain(await signIn(url));
    expect(await adding.ended).toEqual({ code: 0, errors: '' });
    expect(await rival.ended).toMatchObject({
      code: 1,
      errors: expect.stringContaining('Another Vena'),
    });

    first.child.kill('SIGKILL');
    await first.ended;
    const second = vena('serve');
    expect(await signIn(await second.url)).toBe(200);
    second.child.kill('SIGTERM');
    expect((await second.ended).code).toBe(0);

    await rename(join(dataDir, 'master.key'), join(dataDir, 'moved.key'));
    expect(await vena('serve').ended).toMatchObject({
      code: 1,
      errors: expect.stringContaining('master key is missing'),
    });
  }
);
