import { loadTokens, saveTokens } from '@/services/device/tokenStore';
import { call, callOpen } from '@/services/http';
import type { Account, ConsentsInput, ProfileInput, Tokens } from '@vena/core/account';

import type { Thunk } from '..';
import { sendEdit } from './edits';
import { accountChanged, signedIn, wiped } from '../slices/session';

/** Signs in through any route that answers with tokens. */
export function signIn(url: string, data: object = {}): Thunk {
  return async (dispatch, getState) => {
    await saveTokens(await callOpen<Tokens>({ method: 'POST', url, data }));
    const account = await call<Account>({ url: '/me' });
    if (account.id !== getState().session.ownerId) dispatch(wiped());
    dispatch(signedIn(account));
  };
}

/** Wipes the cache, the queue and the drafts, whether or not the server can be told. */
export function signOut(reason?: 'deleted'): Thunk {
  return async (dispatch, _getState, { save }) => {
    const { refreshToken } = await loadTokens();
    await saveTokens({});
    dispatch(wiped(reason));
    await save();
    await callOpen({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } }).catch(
      () => undefined
    );
  };
}

/** Never queued: the member must see it happen. */
export function deleteAccount(data: { confirm: string }): Thunk {
  return async dispatch => {
    await call({ method: 'DELETE', url: '/me', data });
    await dispatch(signOut('deleted'));
  };
}

export function refreshAccount(): Thunk {
  return async (dispatch, getState) => {
    const before = getState();
    const account = await call<Account>({ url: '/me' }).catch(() => null);
    const { session, outbox } = getState();
    // An edit made meanwhile is newer than this answer.
    const unedited = session.account === before.session.account && outbox.edits.length === 0;
    if (account && unedited && JSON.stringify(account) !== JSON.stringify(session.account))
      dispatch(accountChanged(account));
  };
}

export function saveProfile(changes: ProfileInput): Thunk {
  return async dispatch => {
    await dispatch(
      sendEdit({ method: 'PATCH', path: '/me', body: changes, label: 'Your profile' })
    );
    dispatch(accountChanged(changes));
  };
}

export function saveConsents(changes: ConsentsInput): Thunk {
  return async (dispatch, getState) => {
    const { account } = getState().session;
    if (account) dispatch(accountChanged({ consents: { ...account.consents, ...changes } }));
    await dispatch(
      sendEdit({ method: 'PATCH', path: '/me/consents', body: changes, label: 'Your consent' })
    );
  };
}
