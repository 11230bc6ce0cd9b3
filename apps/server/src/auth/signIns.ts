import { randomUUID, timingSafeEqual } from 'node:crypto';

import type { Role, Tokens } from '@vena/core/account';

import { transact } from '../access';
import { signedOut } from '../http';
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

const HOUR_MS = 3_600_000;
export const MEMBER_IDLE_MS = 60 * 24 * HOUR_MS;
const STAFF_IDLE_MS = 12 * HOUR_MS;

function expiryFor({ clock }: Services, role: Role): Date {
  return new Date(clock().getTime() + (role === 'member' ? MEMBER_IDLE_MS : STAFF_IDLE_MS));
}

function writeRefreshToken({ keys }: Services, id: string, generation: number): string {
  const name = `${id}.${generation}`;
  return `${name}.${deriveKey(keys.refreshTokens, name).toString('base64url')}`;
}

function readRefreshToken(
  services: Services,
  token: string
): Pick<SignIn, 'id' | 'generation'> | null {
  const [id = '', generation] = token.split('.');
  const [given, genuine] = [
    Buffer.from(token),
    Buffer.from(writeRefreshToken(services, id, Number(generation))),
  ];
  return given.length === genuine.length && timingSafeEqual(given, genuine)
    ? { id, generation: Number(generation) }
    : null;
}

async function issueTokens(
  services: Services,
  { id, userId, generation }: SignIn,
  role: Role
): Promise<Tokens> {
  return {
    accessToken: await signAccessToken(services, { userId, signInId: id }, role),
    refreshToken: writeRefreshToken(services, id, generation),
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
  await endSignIn(services, token);
  throw signedOut();
}

export async function endSignIn(services: Services, refreshToken: string): Promise<void> {
  const shown = readRefreshToken(services, refreshToken);
  if (shown) await services.unrestricted.deleteFrom('signIns').where('id', '=', shown.id).execute();
}

export async function removeExpiredSignIns({ unrestricted, clock }: Services): Promise<void> {
  await unrestricted.deleteFrom('signIns').where('expiresAt', '<', clock()).execute();
}
