import { transact } from '../access';
import { Refusal } from '../http';
import { deriveKey } from '../sealing';
import type { Services } from '../services';

declare module '../database/tables' {
  interface Tables {
    guesses: { key: string; count: number; lastAt: Date };
  }
}

const FREE_GUESSES = 5;
const FIRST_WAIT_S = 15;
const LONGEST_WAIT_S = 15 * 60;
const REMEMBERED_MS = 86_400_000;

/** What is being guessed, and for which email address. */
export type Target = `${'password' | 'code' | 'mail'} ${string}`;

const keyOf = ({ keys }: Services, target: Target): string =>
  deriveKey(keys.refreshTokens, `guess ${target}`).toString('base64url');

/** Counts a try before it is checked, so that many at once gain nothing. Refuses one that comes too soon. */
export async function countGuess(services: Services, target: Target): Promise<void> {
  if (!services.settings.rateLimits) return;
  const [key, now] = [keyOf(services, target), services.clock()];
  await transact(services, async ({ db }) => {
    const { count, lastAt } = await db
      .insertInto('guesses')
      .values({ key, count: 0, lastAt: now })
      .onConflict(conflict => conflict.column('key').doUpdateSet({ key }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const wait = Math.min(FIRST_WAIT_S * 2 ** (count - FREE_GUESSES), LONGEST_WAIT_S);
    const left = Math.ceil(wait - (now.getTime() - lastAt.getTime()) / 1000);
    if (count >= FREE_GUESSES && left > 0) {
      const time = left > 90 ? `${Math.ceil(left / 60)} minutes` : `${Math.max(left, 2)} seconds`;
      throw new Refusal(429, {
        code: 'too_many_requests',
        message: `Too many tries. Try again in ${time}.`,
      });
    }
    await db
      .updateTable('guesses')
      .set({ count: count + 1, lastAt: now })
      .where('key', '=', key)
      .execute();
  });
}

export async function forgiveGuesses(services: Services, target: Target): Promise<void> {
  await services.unrestricted
    .deleteFrom('guesses')
    .where('key', '=', keyOf(services, target))
    .execute();
}

export async function forgetOldGuesses({ unrestricted, clock }: Services): Promise<void> {
  await unrestricted
    .deleteFrom('guesses')
    .where('lastAt', '<', new Date(clock().getTime() - REMEMBERED_MS))
    .execute();
}
