import { AxiosError } from 'axios';

import { client } from '@/services/http';
import { createStore } from '@/store';
import { EMPTY_PROFILE } from '@vena/core/account';

export function accountOf(id) {
  const consents = { analytics: false, marketing: false, research: false, wearables: false };
  return {
    ...EMPTY_PROFILE,
    id,
    email: `${id}@example.test`,
    role: 'member',
    sample: false,
    onboarded: true,
    consents,
    name: 'Maya Lind',
    units: 'si',
    timeZone: 'UTC',
    country: 'GB',
  };
}

/**
 * Answers the app's one client in place of the network. It signs in whoever asks, and hands every
 * other call to `server.answer`, which returns `[status, body]`, or null for a lost reply.
 */
export function fakeServer(answer = () => [404, { code: 'not_found', message: 'Not here.' }]) {
  let serial = 0;
  const owners = new Map();
  const server = {
    answer,
    refreshes: 0,
    refuseRefresh: false,
    expireTokens: () => owners.clear(),
  };
  function issue(id) {
    const accessToken = `h.${btoa(JSON.stringify({ sub: id, serial: serial++ }))}.s`;
    owners.set(`Bearer ${accessToken}`, id);
    return [200, { accessToken, refreshToken: id }];
  }
  function route({ method, url, data, headers }) {
    const body = data && JSON.parse(data);
    if (url === '/auth/options') return [200, { sample: false }];
    if (url === '/auth/email') return issue(body.email.split('@')[0]);
    if (url === '/auth/sign-out') return [204];
    if (url === '/auth/refresh') {
      server.refreshes += 1;
      return server.refuseRefresh === null
        ? null
        : server.refuseRefresh
          ? [401]
          : issue(body.refreshToken);
    }
    const owner = owners.get(headers.Authorization);
    if (!owner) return [401];
    if (url === '/me' && method === 'get') return [200, accountOf(owner)];
    return server.answer({ method, url, body, owner, key: headers['Idempotency-Key'] });
  }
  client.defaults.adapter = async config => {
    const reply = await route(config);
    const response = reply && { status: reply[0], data: reply[1], headers: {}, config };
    if (!response || response.status >= 400)
      throw new AxiosError('failed', undefined, config, null, response ?? undefined);
    return response;
  };
  return server;
}

/** Starts the store from what the device holds, as a launch does. */
export async function launch() {
  const { store, persistor } = createStore();
  await new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve())
  );
  return {
    ...store,
    persistor,
    save: () => store.dispatch((_dispatch, _getState, { save }) => save()),
  };
}
