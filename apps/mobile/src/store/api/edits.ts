import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/services/apiError';
import type { Edit } from '@/services/resource';

import type { Thunk } from '..';
import { MAX_ENTRY_LENGTH } from '../persistence';
import type { Outcome } from './courier';
import { cached } from '../slices/cache';
import { editQueued } from '../slices/outbox';

export function deliverEdits(): Thunk {
  return (dispatch, getState, { courier }) => courier.deliver(dispatch, getState);
}

/**
 * Queues a write and resolves once it is saved, or is known to be waiting. If the server refuses it
 * straight away, it throws that ApiError.
 */
export function sendEdit<Answer = unknown>({
  previews = [],
  ...edit
}: Edit): Thunk<Promise<Outcome<Answer>>> {
  return async (dispatch, getState, { courier, save }) => {
    const queued = { ...edit, id: randomUUID(), holds: previews.map(({ path }) => path) };
    const { edits } = getState().outbox;
    if (JSON.stringify([edits, queued]).length > MAX_ENTRY_LENGTH) {
      throw new ApiError(null, {
        code: 'queue_full',
        message: 'Too many changes are waiting on this device. Connect, then try again.',
      });
    }
    const outcome = courier.waitFor(queued.id) as Promise<Outcome<Answer>>;
    dispatch(editQueued(queued));
    for (const { path, apply } of previews) {
      const entry = getState().cache.entries[path];
      if (entry) dispatch(cached({ ...entry, path, data: apply(entry.data) }));
    }
    const saved = save();
    void dispatch(deliverEdits());
    return (await Promise.all([outcome, saved]))[0];
  };
}
