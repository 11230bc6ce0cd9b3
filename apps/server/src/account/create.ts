import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { EMPTY_PROFILE, type Role, type SignInInput } from '@vena/core/account';

import { Scope, transact, type Unit } from '../access';
import type { AccountDetails } from '../database';
import { invalid } from '../http';
import { createKey, sealBytes, sealValue } from '../sealing';
import type { Services } from '../services';
import { recordConsents } from './consents';

export interface User {
  id: string;
  role: Role;
}

interface NewUser {
  email: string;
  role: Role;
  name?: string;
  passwordHash: string | null;
  sample: boolean;
}

/** Null if the address is taken. */
export async function insertUser(
  services: Services,
  unit: Unit,
  { name, ...user }: NewUser
): Promise<Scope | null> {
  const key = createKey();
  const details: AccountDetails = {
    profile: { ...EMPTY_PROFILE, name: name ?? null },
    consents: { analytics: false, marketing: false, research: false, wearables: false },
    onboarded: user.role !== 'member',
  };
  const row = {
    ...user,
    id: randomUUID(),
    wrappedKey: sealBytes(services.keys.wrapping, key),
    details: sealValue(key, details),
    createdAt: services.clock(),
  };
  const inserted = await unit.db
    .insertInto('users')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return null;
  const scope = new Scope(services, unit, row);
  if (user.role === 'member') await recordConsents(scope, [['health_data', true]]);
  return scope;
}

/** Keyboards differ in how they compose an accented letter. The library's default is argon2id. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function createAccount(
  services: Services,
  { password, ...user }: SignInInput & Pick<NewUser, 'role' | 'name'>
): Promise<User> {
  const passwordHash = await hashPassword(password);
  const created = await transact(services, unit =>
    insertUser(services, unit, { ...user, passwordHash, sample: false })
  );
  if (created) return { id: created.id, role: created.role };
  const message = 'This email address already has an account.';
  throw invalid('email_taken', message, { email: message });
}

export async function findByPassword(
  { unrestricted }: Services,
  { email, password }: SignInInput
): Promise<User | null> {
  const user = await unrestricted
    .selectFrom('users')
    .select(['id', 'role', 'passwordHash'])
    .where('email', '=', email)
    .where('disabled', '=', false)
    .executeTakeFirst();
  if (user?.passwordHash)
    return (await verify(user.passwordHash, password.normalize('NFKC'))) ? user : null;
  // An unknown address takes as long as a wrong password.
  await hashPassword(password);
  return null;
}

/** No one can register this, as it is not a valid address. */
const SAMPLE_ADDRESS = 'Sample member';

export function findOrCreateSample(services: Services): Promise<User> {
  return transact(services, async unit => {
    const created = await insertUser(services, unit, {
      email: SAMPLE_ADDRESS,
      role: 'member',
      passwordHash: null,
      sample: true,
    });
    await created?.emit('sampleCreated', null);
    return unit.db
      .selectFrom('users')
      .select(['id', 'role'])
      .where('sample', '=', true)
      .executeTakeFirstOrThrow();
  });
}
