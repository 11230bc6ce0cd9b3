import { webcrypto } from 'node:crypto';

import { jwtVerify, SignJWT } from 'jose';

import type { Role } from '@vena/core/account';

import type { Caller } from '../access';
import { signedOut } from '../http';
import type { Keys } from '../sealing';
import type { Services } from '../services';

const LIFETIME_S = 15 * 60;

// Given bytes, jose would import the key again for every request.
const imported = new WeakMap<Keys, Promise<webcrypto.CryptoKey>>();

function signingKey(keys: Keys): Promise<webcrypto.CryptoKey> {
  const key =
    imported.get(keys) ??
    webcrypto.subtle.importKey('raw', keys.accessTokens, { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
  imported.set(keys, key);
  return key;
}

export async function signAccessToken(
  { keys, clock }: Services,
  { userId, signInId }: Caller,
  role: Role
): Promise<string> {
  return new SignJWT({ sub: userId, sid: signInId, role })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(Math.ceil(clock().getTime() / 1000) + LIFETIME_S)
    .sign(await signingKey(keys));
}

/** Checks signature and age. `openScope` then checks that the sign-in still stands. */
export async function verifyAccessToken(
  { keys, clock }: Services,
  token: string
): Promise<Caller & { role: Role }> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; role: Role }>(
      token,
      await signingKey(keys),
      { algorithms: ['HS256'], currentDate: clock() }
    );
    return { userId: payload.sub, signInId: payload.sid, role: payload.role };
  } catch {
    throw signedOut();
  }
}
