import { ApiError, messageOf } from '@/services/apiError';
import { call } from '@/services/http';

import type { Thunk } from '..';
import { cached, evicted } from '../slices/cache';
import { requestChanged } from '../slices/requests';

const FRESH_FOR_MS = 30_000;

/** Fetches into the cache, unless a fresh answer is there or on its way. */
export function fetchResource(path: string, force = false): Thunk {
  return async (dispatch, getState) => {
    const { generation, byPath } = getState().requests;
    const last = byPath[path];
    const at = Date.now();
    if (
      last?.generation === generation &&
      (last.loading || (!force && at - last.at < FRESH_FOR_MS))
    )
      return;
    const account = getState().session.account?.id;
    dispatch(requestChanged({ path, loading: true, error: null, generation, at }));

    const outcome = await call({ url: path }).then(
      data => ({ data }),
      (error: unknown) => ({ error })
    );
    const state = getState();
    const superseded = state.requests.byPath[path]?.generation !== generation;
    if (superseded || state.session.account?.id !== account) return;
    if ('data' in outcome) {
      const previewed =
        state.cache.entries[path] && state.outbox.edits.some(edit => edit.holds.includes(path));
      if (!previewed) dispatch(cached({ path, data: outcome.data, fetchedAt: at }));
    } else if (outcome.error instanceof ApiError && !outcome.error.passing) {
      dispatch(evicted(path));
    }
    const error = 'error' in outcome ? messageOf(outcome.error) : null;
    dispatch(requestChanged({ path, loading: false, error, generation, at }));
  };
}
