import { notFound, signedOut } from '../http/errors';
import type { Services } from '../services';
import { Scope, type Task, type Unit } from './scope';

/** Whom an access token names. */
export interface Caller {
  userId: string;
  signInId: string;
}

export function outsideTransaction(services: Services): Unit {
  return { db: services.unrestricted, afterCommit: null };
}

/** Keep it short: the embedded database runs one transaction at a time. */
export async function transact<Value>(
  services: Services,
  work: (unit: Unit) => Promise<Value>
): Promise<Value> {
  const afterCommit: Task[] = [];
  const value = await services.unrestricted.transaction().execute(db => work({ db, afterCommit }));
  for (const task of afterCommit) {
    try {
      await task();
    } catch (err) {
      services.log.error({ err }, 'a task failed after its commit');
    }
  }
  return value;
}

/**
 * One query checks the sign-in and fetches the key and profile. In a transaction it also locks the
 * account, so that one member's writes run one after another. A bare id skips the sign-in check.
 */
export async function openScope(
  services: Services,
  who: Caller | string,
  unit = outsideTransaction(services)
): Promise<Scope> {
  let query = unit.db
    .selectFrom('users')
    .select(['id', 'email', 'role', 'sample', 'wrappedKey', 'details'])
    .where('id', '=', typeof who === 'string' ? who : who.userId);
  if (typeof who !== 'string') {
    query = query.where(eb =>
      eb.exists(
        eb.selectFrom('signIns').select('signIns.id').where('signIns.id', '=', who.signInId)
      )
    );
  }
  const user = await (unit.afterCommit ? query.forNoKeyUpdate() : query).executeTakeFirst();
  if (!user) throw typeof who === 'string' ? notFound() : signedOut();
  return new Scope(services, unit, user);
}

/** A write outside a route, as from a socket or a sweep. */
export function writeAs<Value>(
  services: Services,
  who: Caller | string,
  work: (scope: Scope) => Promise<Value>
): Promise<Value> {
  return transact(services, async unit => work(await openScope(services, who, unit)));
}
