import { ApiError } from '@/services/apiError';
import { call } from '@/services/http';

import type { AppDispatch, RootState } from '..';
import { draftDiscarded } from '../slices/drafts';
import { deliveryStalled, editSettled, type QueuedEdit } from '../slices/outbox';
import { outdated } from '../slices/requests';

export type Outcome<Answer> = { queued: true } | { queued: false; answer: Answer };

interface Waiter {
  resolve: (outcome: Outcome<unknown>) => void;
  reject: (error: ApiError) => void;
}

/** Sends the queued edits one at a time, in order. */
export interface Courier {
  /** Sends until the queue is empty or its head must wait; then it tries again by itself. */
  deliver: (dispatch: AppDispatch, getState: () => RootState) => Promise<void>;
  /** Settles with the edit's first outcome. A refusal rejects. */
  waitFor: (id: string) => Promise<Outcome<unknown>>;
}

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;

export function createCourier(): Courier {
  const waiters = new Map<string, Waiter>();
  let running: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function attempt({
    id,
    method,
    path,
    body,
  }: QueuedEdit): Promise<{ answer: unknown } | ApiError | null> {
    try {
      return {
        answer: await call({
          method,
          url: path,
          data: body ?? {},
          headers: { 'Idempotency-Key': id },
        }),
      };
    } catch (error) {
      return error instanceof ApiError && !error.passing ? error : null;
    }
  }

  function settle(
    dispatch: AppDispatch,
    { id, label, draftKey }: QueuedEdit,
    outcome: { answer: unknown } | ApiError
  ): void {
    const waiter = waiters.get(id);
    waiters.delete(id);
    if (outcome instanceof ApiError) {
      const message = Object.values(outcome.body.fields ?? {})[0] ?? outcome.message;
      dispatch(editSettled({ id, refusal: waiter ? undefined : { id, label, message } }));
      waiter?.reject(outcome);
    } else {
      dispatch(editSettled({ id }));
      if (draftKey) dispatch(draftDiscarded(draftKey));
      waiter?.resolve({ queued: false, answer: outcome.answer });
    }
    dispatch(outdated());
  }

  async function drain(dispatch: AppDispatch, getState: () => RootState): Promise<void> {
    clearTimeout(retry);
    const next = () => (getState().session.account ? getState().outbox.edits[0] : undefined);
    for (let edit = next(); edit; edit = next()) {
      const outcome = await attempt(edit);
      if (next()?.id !== edit.id) continue;
      if (!outcome) {
        const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LAST_RETRY_MS);
        retry = setTimeout(() => void deliver(dispatch, getState), wait);
        dispatch(deliveryStalled());
        break;
      }
      failures = 0;
      settle(dispatch, edit, outcome);
    }
    for (const waiter of waiters.values()) waiter.resolve({ queued: true });
    waiters.clear();
    running = undefined;
  }

  const deliver: Courier['deliver'] = (dispatch, getState) =>
    (running ??= Promise.resolve().then(() => drain(dispatch, getState)));

  return {
    deliver,
    waitFor: id => new Promise((resolve, reject) => waiters.set(id, { resolve, reject })),
  };
}
