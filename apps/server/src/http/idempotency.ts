import type { FastifyRequest } from 'fastify';

import type { Scope } from '../access';
import type { Sealed } from '../sealing';
import type { Services } from '../services';

declare module '../database/tables' {
  interface Tables {
    idempotentAnswers: {
      userId: string;
      key: string;
      answer: Sealed<{ value: unknown }>;
      createdAt: Date;
    };
  }
}

/** As long as a sign-in lasts unused, since a queued edit can wait that long. */
const KEPT_MS = 60 * 86_400_000;

/** Runs a write unless its `Idempotency-Key` has an answer. The account's lock orders two at once. */
export async function answerOnce(
  me: Scope,
  request: FastifyRequest,
  write: () => unknown
): Promise<unknown> {
  // An earlier answer may hold what is now being deleted. Its key stays, so its write is not redone.
  if (request.method === 'DELETE')
    await me
      .updateTable('idempotentAnswers')
      .set({ answer: me.seal<{ value: unknown }>({ value: undefined }) })
      .execute();
  const header = request.headers['idempotency-key'];
  if (!header) return write();
  const key = me.blind(`${request.method} ${request.url} ${String(header)}`);
  const earlier = await me
    .selectFrom('idempotentAnswers')
    .select('answer')
    .where('key', '=', key)
    .executeTakeFirst();
  if (earlier) return me.open(earlier.answer).value;
  const value = await write();
  await me
    .insertInto('idempotentAnswers', { key, answer: me.seal({ value }), createdAt: me.now })
    .execute();
  return value;
}

export async function forgetOldAnswers({ unrestricted, clock }: Services): Promise<void> {
  await unrestricted
    .deleteFrom('idempotentAnswers')
    .where('createdAt', '<', new Date(clock().getTime() - KEPT_MS))
    .execute();
}
