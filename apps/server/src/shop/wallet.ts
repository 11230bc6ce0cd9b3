import { randomUUID } from 'node:crypto';

import { addDays } from '@vena/core/dates';
import { normaliseCode, REFERRAL_CREDIT_CENTS, type Wallet } from '@vena/core/shop';

import type { Scope } from '../access';
import { invalid } from '../http';
import { makeCode } from './codes';

const REFERRAL_CODE_LENGTH = 12;

async function findOrCreateWallet(me: Scope) {
  const mine = me.selectFrom('wallets').selectAll();
  const found = await mine.executeTakeFirst();
  if (found) return found;
  await me
    .insertInto('wallets', { referralCode: makeCode(REFERRAL_CODE_LENGTH) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return mine.executeTakeFirstOrThrow();
}

/** The one that ends soonest comes first. A gift can run beside a bought one. */
export function listRunningMemberships(
  me: Scope
): Promise<{ id: string; endsOn: string; testsRemaining: number }[]> {
  return me
    .selectFrom('memberships')
    .select(['id', 'endsOn', 'testsRemaining'])
    .where('endsOn', '>=', me.today)
    .orderBy('endsOn')
    .execute();
}

export async function loadWallet(me: Scope): Promise<Wallet> {
  const { referralCode, creditsCents, referredBy, referralClosed } = await findOrCreateWallet(me);
  const running = await listRunningMemberships(me);
  const testsRemaining = running.reduce((sum, membership) => sum + membership.testsRemaining, 0);
  const last = running.at(-1);
  return {
    referralCode,
    creditsCents,
    mayBeReferred: !referredBy && !referralClosed,
    membership: last ? { endsOn: last.endsOn, testsRemaining } : null,
  };
}

export async function startMembership(
  me: Scope,
  source: 'purchase' | 'gift',
  testsRemaining: number
): Promise<string> {
  const id = randomUUID();
  const anniversary = new Date(me.today);
  anniversary.setUTCFullYear(anniversary.getUTCFullYear() + 1);
  const endsOn = addDays(anniversary.toISOString().slice(0, 10), -1);
  await me
    .insertInto('memberships', { id, source, startsOn: me.today, endsOn, testsRemaining })
    .execute();
  return id;
}

export async function addMembershipTests(me: Scope, id: string, tests: number): Promise<void> {
  await me
    .updateTable('memberships')
    .set(eb => ({ testsRemaining: eb('testsRemaining', '+', tests) }))
    .where('id', '=', id)
    .execute();
}

/** Relative, since a friend's result can credit a wallet while its owner is spending. */
export async function addCredits(me: Scope, cents: number, ownerId = me.id): Promise<void> {
  await me.unrestricted
    .updateTable('wallets')
    .set(eb => ({ creditsCents: eb('creditsCents', '+', cents) }))
    .where('userId', '=', ownerId)
    .execute();
}

export async function acceptReferral(me: Scope, code: string): Promise<void> {
  const refuse = (message: string) => invalid('bad_code', message, { code: message });
  if (!(await loadWallet(me)).mayBeReferred)
    throw refuse("A friend's code can be entered once, before your first lab test.");
  const inviter = await me.unrestricted
    .selectFrom('wallets')
    .select('userId')
    .where('referralCode', '=', normaliseCode(code))
    .executeTakeFirst();
  if (!inviter) throw refuse('No member has this code. Check it for typing slips.');
  if (inviter.userId === me.id) throw refuse('That is your own code.');
  await me.updateTable('wallets').set({ referredBy: inviter.userId }).execute();
}

/** For a lab test's results. Only the first counts, so that credits cannot be minted. */
export async function rewardInviter(friend: Scope): Promise<void> {
  const { referredBy, referralClosed } = await findOrCreateWallet(friend);
  if (referralClosed) return;
  await friend.updateTable('wallets').set({ referralClosed: true, referredBy: null }).execute();
  if (referredBy) await addCredits(friend, REFERRAL_CREDIT_CENTS, referredBy);
}
