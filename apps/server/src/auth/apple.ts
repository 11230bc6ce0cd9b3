import { createHash } from 'node:crypto';

import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

import type { AppleSignInInput } from '@vena/core/account';

import { transact, type Unit } from '../access';
import { insertUser, type User } from '../account';
import { invalid, notFound, Refusal } from '../http';
import type { Services } from '../services';

declare module '../database/tables' {
  interface Tables {
    spentNonces: { nonce: string; expiresAt: Date };
  }
}

interface Claims {
  sub: string;
  exp: number;
  nonce: string;
  email?: string;
  /** Apple sends either a boolean or its text. */
  email_verified?: boolean | string;
}

const keySets = new WeakMap<Services, JWTVerifyGetKey>();
const refused = (): Refusal =>
  new Refusal(401, {
    code: 'wrong_sign_in',
    message: 'Apple’s answer could not be verified. Please try again.',
  });

/** https://developer.apple.com/documentation/signinwithapple/verifying-a-user */
async function verifyIdentity(
  services: Services,
  { identityToken, nonce }: AppleSignInInput
): Promise<Claims> {
  const { apple } = services.settings;
  if (!apple) throw notFound();
  const keys = keySets.get(services) ?? createRemoteJWKSet(new URL(apple.keysUrl));
  keySets.set(services, keys);
  const { payload } = await jwtVerify<Claims>(identityToken, keys, {
    algorithms: ['RS256'],
    issuer: 'https://appleid.apple.com',
    audience: apple.appId,
    requiredClaims: ['sub', 'exp', 'nonce'],
    currentDate: services.clock(),
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? refused() : error;
  });
  // The token holds only the hash, so a copy of it is useless without the app's secret.
  if (payload.nonce !== createHash('sha256').update(nonce).digest('hex')) throw refused();
  return payload;
}

async function findOrCreateByEmail(
  services: Services,
  unit: Unit,
  claims: Claims,
  { healthDataConsent }: AppleSignInInput
): Promise<string> {
  const email = claims.email?.toLowerCase();
  if (!email || String(claims.email_verified) !== 'true')
    throw invalid(
      'no_email',
      'Apple gave no confirmed email address. Create an account by email instead.'
    );
  const known = await unit.db
    .selectFrom('users')
    .select(['id', 'role', 'emailVerified', 'appleId'])
    .where('email', '=', email)
    .executeTakeFirst();
  // Whoever registered an unconfirmed address may not own it, and would keep their password.
  if (known?.role === 'member' && known.emailVerified && !known.appleId) return known.id;
  if (!known && !healthDataConsent)
    throw invalid('consent_needed', 'Vena cannot read your results without your consent.');
  const created = await insertUser(services, unit, {
    email,
    role: 'member',
    passwordHash: null,
    sample: false,
  });
  if (created) return created.id;
  throw invalid(
    'email_taken',
    'This address already has an account. Sign in with its password, or reset it, and confirm the address in your profile.'
  );
}

export async function signInWithApple(services: Services, input: AppleSignInInput): Promise<User> {
  const claims = await verifyIdentity(services, input);
  return transact(services, async unit => {
    const fresh = await unit.db
      .insertInto('spentNonces')
      .values({ nonce: claims.nonce, expiresAt: new Date(claims.exp * 1000) })
      .onConflict(conflict => conflict.doNothing())
      .returning('nonce')
      .executeTakeFirst();
    if (!fresh) throw refused();
    const linked = await unit.db
      .selectFrom('users')
      .select(['id', 'role'])
      .where('appleId', '=', claims.sub)
      .executeTakeFirst();
    if (linked) return linked;
    const id = await findOrCreateByEmail(services, unit, claims, input);
    await unit.db
      .updateTable('users')
      .set({ appleId: claims.sub, emailVerified: true })
      .where('id', '=', id)
      .execute();
    return { id, role: 'member' };
  });
}

export async function forgetOldNonces({ unrestricted, clock }: Services): Promise<void> {
  await unrestricted.deleteFrom('spentNonces').where('expiresAt', '<', clock()).execute();
}
