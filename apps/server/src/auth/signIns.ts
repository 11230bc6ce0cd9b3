import { randomUUID, timingSafeEqual } from 'node:crypto';

import type { Role, Tokens } from '@vena/core/account';

import { closeEndedSockets, transact } from '../access';
import { wasDeleted } from '../account';
import { Refusal, signedOut } from '../http';
import { deriveKey } from '../sealing';
import type { Services } from '../services';
import { signAccessToken } from './accessTokens';

interface SignIn {
  id: string;
  userId: string;
  /** Counts the refreshes. A refresh token names one generation. */
  generation: number;
  expiresAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    signIns: SignIn;
  }
}

type TokenName = Omit<SignIn, 'expiresAt'>;

const HOUR_MS = 3_600_000;
export const MEMBER_IDLE_MS = 60 * 24 * HOUR_MS;
const STAFF_IDLE_MS = 12 * HOUR_MS;

function expiryFor({ clock }: Services, role: Role): Date {
  return new Date(clock().getTime() + (role === 'member' ? MEMBER_IDLE_MS : STAFF_IDLE_MS));
}

function writeRefreshToken({ keys }: Services, { id, generation, userId }: TokenName): string {
  const name = `${id}.${generation}.${userId}`;
  return `${name}.${deriveKey(keys.refreshTokens, name).toString('base64url')}`;
}

function readRefreshToken(services: Services, token: string): TokenName | null {
  const [id = '', generation, userId = ''] = token.split('.');
  const name = { id, generation: Number(generation), userId };
  const [given, genuine] = [Buffer.from(token), Buffer.from(writeRefreshToken(services, name))];
  return given.length === genuine.length && timingSafeEqual(given, genuine) ? name : null;
}

async function issueTokens(
  services: Services,
  { id, userId, generation }: SignIn,
  role: Role
): Promise<Tokens> {
  return {
    accessToken: await signAccessToken(services, { userId, signInId: id }, role),
    refreshToken: writeRefreshToken(services, { id, generation, userId }),
  };
}

export async function startSignIn(
  services: Services,
  user: { id: string; role: Role }
): Promise<Tokens> {
  const signIn = {
    id: randomUUID(),
    userId: user.id,
    generation: 0,
    expiresAt: expiryFor(services, user.role),
  };
  await services.unrestricted.insertInto('signIns').values(signIn).execute();
  return issueTokens(services, signIn, user.role);
}

/**
 * The previous token stays good until its successor is used, so a lost reply signs nobody out.
 * An older one can only be a copy, and ends the sign-in.
 */
export async function refreshSignIn(services: Services, token: string): Promise<Tokens> {
  const shown = readRefreshToken(services, token);
  if (!shown) throw signedOut();
  const tokens = await transact(services, async ({ db }) => {
    const signIn = await db
      .selectFrom('signIns')
      .innerJoin('users', 'users.id', 'signIns.userId')
      .selectAll('signIns')
      .select('users.role')
      .where('signIns.id', '=', shown.id)
      .forUpdate('signIns')
      .executeTakeFirst();
    if (!signIn || signIn.expiresAt <= services.clock() || shown.generation < signIn.generation - 1)
      return null;
    const next = { generation: shown.generation + 1, expiresAt: expiryFor(services, signIn.role) };
    await db.updateTable('signIns').set(next).where('id', '=', signIn.id).execute();
    return issueTokens(services, { ...signIn, ...next }, signIn.role);
  });
  if (tokens) return tokens;
  // Tells the account's other devices to wipe what they hold.
  if (await wasDeleted(services, shown.userId))
    throw new Refusal(401, { code: 'account_deleted', message: 'This account was deleted.' });
  await endSignIn(services, token);
  throw signedOut();
}

export async function endSignIn(services: Services, refreshToken: string): Promise<void> {
  const shown = readRefreshToken(services, refreshToken);
  if (!shown) return;
  await services.unrestricted.deleteFrom('signIns').where('id', '=', shown.id).execute();
  await closeEndedSockets(services);
}

export async function removeExpiredSignIns({ unrestricted, clock }: Services): Promise<void> {
  await unrestricted.deleteFrom('signIns').where('expiresAt', '<', clock()).execute();
}
