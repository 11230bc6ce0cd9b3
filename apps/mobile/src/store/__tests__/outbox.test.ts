import AsyncStorage from '@react-native-async-storage/async-storage';

import { fakeServer, launch } from '@/__tests__/fakeServer';
import { call } from '@/services/http';
import { preview, resource } from '@/services/resource';

import { deliverEdits, sendEdit } from '../api/edits';
import { fetchResource } from '../api/resources';
import { signIn, signOut } from '../api/session';
import { keepWhatFits, MAX_ENTRY_LENGTH } from '../persistence';

const note = (body, rest) =>
  sendEdit({ method: 'POST', path: '/me/notes', body, label: 'Your note', ...rest });
const REFUSAL = [422, { code: 'invalid', message: 'Wrong.', fields: { text: 'Too long' } }];

async function signedIn(id = 'maya') {
  const app = await launch();
  await app.dispatch(signIn('/auth/email', { email: `${id}@example.test` }));
  return app;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await AsyncStorage.clear();
});
afterEach(() => jest.clearAllTimers());

it('lands 1,000 edits once each and in order, through lost replies, 5xx, 401 and restarts', async () => {
  let seed = 7;
  const chance = share => (seed = (seed * 48271) % 2147483647) / 2147483647 < share;
  const landed = new Map();
  const server = fakeServer(({ key, body }) => {
    if (chance(0.1)) return chance(0.5) ? [503] : null;
    if (!landed.has(key)) landed.set(key, body.n);
    if (chance(0.05)) server.expireTokens();
    return chance(0.15) ? null : [200, {}];
  });
  let app = await signedIn();
  for (let n = 0; n < 1000; n++) {
    await app.dispatch(note({ n }));
    if (chance(0.03)) {
      app.persistor.pause();
      jest.clearAllTimers();
      app = await launch();
    }
  }
  while (app.getState().outbox.edits.length) await app.dispatch(deliverEdits());
  expect([...landed.values()]).toEqual([...Array(1000).keys()]);
});

it('retries a 5xx by itself, waiting longer each time', async () => {
  const times = [];
  fakeServer(() => (times.push(Date.now()) < 4 ? [500] : [200, {}]));
  const app = await signedIn();
  expect(await app.dispatch(note({}))).toEqual({ queued: true });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(times.map(time => time - times[0])).toEqual([0, 1000, 3000, 7000]);
  expect(app.getState().outbox.edits).toEqual([]);
});

it('hands a 422 to the form, or to the banner if the edit had waited, and goes on', async () => {
  const server = fakeServer(() => REFUSAL);
  const app = await signedIn();
  await expect(app.dispatch(note({}))).rejects.toMatchObject({
    body: { fields: { text: 'Too long' } },
  });
  server.answer = () => null;
  await app.dispatch(note({ bad: true }));
  await app.dispatch(note({}));
  server.answer = ({ body }) => (body.bad ? REFUSAL : [200, {}]);
  await app.dispatch(deliverEdits());
  expect(app.getState().outbox).toMatchObject({
    edits: [],
    refusals: [{ label: 'Your note', message: 'Too long' }],
  });
});

it('shows a waiting edit in the cache, and lets no fetch undo it', async () => {
  fakeServer(({ method }) => (method === 'get' ? [200, ['old']] : [503]));
  const app = await signedIn();
  await app.dispatch(fetchResource('/me/notes'));
  await app.dispatch(
    note({}, { previews: [preview(resource('/me/notes'), notes => [...notes, 'new'])] })
  );
  await app.dispatch(fetchResource('/me/notes', true));
  expect(app.getState().cache.entries['/me/notes'].data).toEqual(['old', 'new']);
});

it('refreshes once for calls refused together, signs out if that is refused, and never for a lost network', async () => {
  const server = fakeServer(() => [200, 'fine']);
  const app = await signedIn();
  server.expireTokens();
  expect(await Promise.all([call({ url: '/a' }), call({ url: '/b' })])).toEqual(['fine', 'fine']);
  expect(server.refreshes).toBe(1);
  server.expireTokens();
  server.refuseRefresh = null;
  await expect(call({ url: '/a' })).rejects.toMatchObject({ status: null });
  expect(app.getState().session.account).not.toBeNull();
  server.refuseRefresh = true;
  await expect(call({ url: '/a' })).rejects.toMatchObject({ status: 401 });
  expect(app.getState().session.account).toBeNull();
});

it.each([
  ['maya', ['maya']],
  ['ada', []],
])('after an expired sign-in, %s signing in replays %j', async (next, expected) => {
  const senders = [];
  const server = fakeServer(({ owner }) => senders.push(owner) && [200, {}]);
  const app = await signedIn();
  server.expireTokens();
  server.refuseRefresh = true;
  await app.dispatch(note({}));
  await app.dispatch(signIn('/auth/email', { email: `${next}@example.test` }));
  await app.dispatch(deliverEdits());
  expect(senders).toEqual(expected);
});

it('keeps cache and queue sealed on the device, and wipes both at sign-out', async () => {
  fakeServer(({ method }) => (method === 'get' ? [200, 'ferritin 12'] : null));
  const app = await signedIn();
  await app.dispatch(fetchResource('/me/body'));
  await app.dispatch(note({ text: 'ferritin 13' }));
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.map(([, value]) => value + atob(value)).join()).not.toMatch(/ferritin|Maya/);

  const again = await launch();
  expect(JSON.stringify(again.getState())).toMatch(/ferritin 12.*ferritin 13/);
  await again.dispatch(signOut());
  expect(JSON.stringify((await launch()).getState())).not.toMatch(/ferritin|Maya/);
});

it('caps the cache, keeping dashboards before details', () => {
  const entry = fetchedAt => ({ fetchedAt, data: 'x'.repeat(MAX_ENTRY_LENGTH * 0.4) });
  const kept = keepWhatFits({
    '/me/tests/1': entry(2),
    '/me/tests/2': entry(3),
    '/me/body': entry(1),
  });
  expect(Object.keys(kept)).toEqual(['/me/body', '/me/tests/2']);
});
