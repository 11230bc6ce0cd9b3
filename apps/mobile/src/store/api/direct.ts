import { randomUUID } from 'expo-crypto';

import { call } from '@/services/http';
import type { Edit } from '@/services/resource';

import type { Thunk } from '..';
import { outdated } from '../slices/requests';

/** A write that must not wait in the queue, such as taking a slot. */
export function sendNow<Answer = unknown>(
  method: Edit['method'],
  url: string,
  data: unknown = {}
): Thunk<Promise<Answer>> {
  return dispatch =>
    call<Answer>({ method, url, data, headers: { 'Idempotency-Key': randomUUID() } }).finally(() =>
      dispatch(outdated())
    );
}
