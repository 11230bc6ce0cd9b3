import { readFile } from 'node:fs/promises';
import { Socket } from 'node:net';
import { join } from 'node:path';

import { unzipSync } from 'fflate';
import { expect, it, onTestFinished, vi } from 'vitest';

import { expectAccessible, PASSWORD, press, see, setUpApp, type } from './support';
import { asForm, ldlTest, makeReport } from '../apps/server/src/__tests__/fixtures';

const app = setUpApp();
const lastCode = async ({ id }) =>
  (await readFile(join(app.server.dataDir, 'outbox', `${id}.txt`), 'utf8'))
    .match(/\d{8}(?=\. It)/g)
    .at(-1);

async function trySignIn(page, { email }, password) {
  await type(page, 'Email', email);
  await type(page, 'Password', password);
  await press(page, 'Sign in');
}

it('acceptance 12: deleting takes two steps, signs out everywhere, and signing in fails', async () => {
  const member = await app.member();
  const [page, elsewhere] = await Promise.all([
    app.openAs(member, '/app/profile'),
    app.openAs(member),
  ]);
  await see(elsewhere, 'Hello, Maya');
  await press(page, 'Delete account');
  await see(page, 'This cannot be undone');
  await expectAccessible(page, 'delete-warning');
  await press(page, 'Continue');
  await type(page, 'Type DELETE to confirm', 'yes');
  await press(page, 'Delete my account');
  await see(page, 'in capitals');
  await expectAccessible(page, 'delete-confirm');
  expect((await member.get('/me')).status).toBe(200);
  await type(page, 'Type DELETE to confirm', 'DELETE');
  await press(page, 'Delete my account');
  for (const device of [page, elsewhere])
    await see(device, 'Your account and its data were deleted.');
  await trySignIn(page, member, PASSWORD);
  await see(page, 'The email address or the password is wrong.');
  await expectAccessible(page, 'deleted');
});

it('acceptance 11: after a reload offline, a marker shows from the cache and the coach is disabled', async () => {
  const member = await app.member();
  await member.post('/me/tests', ldlTest(4.2, '2025-06-01'));
  const page = await app.openAs(member, '/', { serviceWorkers: 'allow' });
  await see(page, /LDL/);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  const isKept = async name => {
    const loaded = performance
      .getEntriesByType('resource')
      .map(entry => entry.name)
      .filter(url => url.includes('/_expo/'));
    const kept = await Promise.all(loaded.map(url => caches.match(url)));
    return kept.every(Boolean) && loaded.some(url => url.includes(name));
  };
  for (const name of ['MarkerScreen', 'CoachScreen'])
    await expect.poll(() => page.evaluate(isKept, name), { timeout: 20_000 }).toBe(true);
  // Offline emulation leaves a service worker's own requests alone, so those are cut as well.
  await page.context().route('**', route => route.abort());
  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('button', { name: /^LDL/ }).first().click();
  await see(page, /Saved copy from/);
  await see(page, /4\.2/);
  await expectAccessible(page, 'reloaded-offline');
  await page.goto('/app/coach');
  await see(page, 'Coach needs a connection');
  expect(await page.getByRole('textbox').first().isEditable()).toBe(false);
});

it('confirms an address and resets a forgotten password by mailed codes', async () => {
  const member = await app.member();
  const page = await app.open('/app/profile/security');
  await press(page, 'Forgot your password?');
  await type(page, 'Email', member.email);
  await press(page, 'Send me a code');
  await type(page, 'New password', 'a new long password');
  await type(page, 'Code', await lastCode(member));
  await expectAccessible(page, 'reset');
  await press(page, 'Set new password');
  await see(page, 'Your password is changed');
  await trySignIn(page, member, 'a new long password');
  await see(page, 'is confirmed');
  await type(page, 'Current password', 'a new long password');
  await type(page, 'New password', PASSWORD);
  await expectAccessible(page, 'security');
  await press(page, 'Change password');
  await see(page, 'other devices are signed out');
});

it('lists consents, and offers to erase wearable data once that one is withdrawn', async () => {
  const member = await app.member();
  await member.patch('/me/consents', { wearables: true });
  await member.put('/me/wearables', {
    days: [{ date: '2025-06-01', steps: 9000, source: 'watch' }],
  });
  const page = await app.openAs(member, '/app/profile/privacy');
  await press(page, 'Wearables', 'switch');
  await see(page, 'Wearables: withdrawn');
  await expectAccessible(page, 'consent-history');
  await press(page, 'Erase wearable data');
  await press(page, 'Erase');
  await see(page, 'Your wearable data is erased.');
  await member.patch('/me/consents', { wearables: true });
  expect((await member.get('/me/wearables?from=2025-01-01')).body.items).toEqual([]);
});

it('contacts no other host, from the browser or the server, through every tab and an export', async () => {
  const connect = vi.spyOn(Socket.prototype, 'connect');
  onTestFinished(() => connect.mockRestore());
  const page = await app.open('/health');
  const urls = [];
  page.context().on('request', request => urls.push(request.url()));
  page.on('websocket', socket => urls.push(socket.url()));
  // What the page's policy blocks makes no request, but was still an attempt.
  page.on(
    'console',
    message =>
      /Content Security Policy/.test(message.text()) && urls.push('https://blocked.invalid')
  );
  await page.goto('/');
  await press(page, 'Explore with sample data');
  await see(page, /Hello/);
  for (const tab of await page.getByRole('tab').all()) await tab.click();
  await (await app.member()).post('/uploads', asForm(await makeReport()));
  await page.goto('/app/profile/export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download archive'),
  ]);
  expect(unzipSync(await readFile(await download.path()))).toHaveProperty(['results.fhir.json']);
  await expectAccessible(page, 'export');

  const own = new URL(app.server.url);
  expect(new Set(urls.filter(url => /^(http|ws)/.test(url)).map(url => new URL(url).host))).toEqual(
    new Set([own.host])
  );
  const targets = connect.mock.calls
    .map(([first]) => [first].flat()[0])
    .filter(({ path }) => !path);
  expect(targets.filter(({ host, port }) => `${host}:${port}` !== own.host)).toEqual([]);
});
