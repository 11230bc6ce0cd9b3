import { expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../../__tests__/harness';
import { readSettings } from '../../settings';

const PRODUCTION = {
  VENA_MODE: 'production',
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  VENA_MASTER_KEY: Buffer.alloc(32).toString('base64'),
};

it('will not start in production without TLS files or a trusted proxy', () => {
  expect(() => readSettings(PRODUCTION)).toThrow('needs HTTPS');
  expect(() => readSettings({ ...PRODUCTION, VENA_TLS_CERT: 'cert.pem' })).toThrow('VENA_TLS_KEY');
  expect(
    readSettings({ ...PRODUCTION, VENA_TLS_CERT: 'cert.pem', VENA_TLS_KEY: 'key.pem' }).tls
  ).not.toBeNull();
  expect(readSettings({ ...PRODUCTION, VENA_TRUST_PROXY: '127.0.0.1' }).trustProxy).toBe(
    '127.0.0.1'
  );
});

it('behind a proxy, answers only what reached it over HTTPS, and offers no sample sign-in', async () => {
  const server = await startTestServer({ trustProxy: '127.0.0.1' });
  onTestFinished(() => server.close());
  const options = protocol =>
    server.stranger.get('/auth/options', undefined, { 'x-forwarded-proto': protocol });
  expect((await options('https')).body.sample).toBe(false);
  server.services.settings.mode = 'production';
  expect(
    [await options('https'), await options('http'), await server.stranger.get('/health')].map(
      answer => answer.status
    )
  ).toEqual([200, 403, 200]);
});
