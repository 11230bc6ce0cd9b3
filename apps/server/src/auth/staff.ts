import { Secret, TOTP } from 'otpauth';

import { transact } from '../access';
import type { User } from '../account';
import { Refusal } from '../http';
import { openValue, sealValue } from '../sealing';
import type { Services } from '../services';

function updateStaff({ unrestricted }: Pick<Services, 'unrestricted'>, email: string) {
  return unrestricted
    .updateTable('users')
    .where('email', '=', email)
    .where('role', '<>', 'member')
    .returning('id');
}

const unknownStaff = (): Error => new Error('No staff account has that address.');

/** Makes a new secret, which replaces any earlier one, and returns its otpauth:// address. */
export async function enrolAuthenticator(services: Services, email: string): Promise<string> {
  const secret = new Secret();
  await updateStaff(services, email)
    .set({ totpSecret: sealValue(services.keys.wrapping, secret.base32), totpStep: 0 })
    .executeTakeFirstOrThrow(unknownStaff);
  return new TOTP({ issuer: 'Vena', label: email, secret }).toString();
}

export async function setStaffDisabled(
  services: Services,
  email: string,
  disabled: boolean
): Promise<void> {
  await transact(services, async ({ db }) => {
    const { id } = await updateStaff({ unrestricted: db }, email)
      .set({ disabled })
      .executeTakeFirstOrThrow(unknownStaff);
    if (disabled) await db.deleteFrom('signIns').where('userId', '=', id).execute();
  });
}

/** Staff need a code in production mode, and wherever they have enrolled. Each works once (RFC 6238, 5.2). */
export async function checkAuthenticator(
  services: Services,
  { id, role }: User,
  code: string | undefined
): Promise<void> {
  if (role === 'member') return;
  const { unrestricted: db, keys, settings, clock } = services;
  const { totpSecret } = await db
    .selectFrom('users')
    .select('totpSecret')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!totpSecret) {
    if (settings.mode !== 'production') return;
    throw new Refusal(401, {
      code: 'no_authenticator',
      message: 'Ask the operator to set up your authenticator app.',
    });
  }
  const totp = new TOTP({ secret: openValue(keys.wrapping, totpSecret) });
  const timestamp = clock().getTime();
  const drift = code ? totp.validate({ token: code, timestamp, window: 1 }) : null;
  if (drift !== null) {
    const totpStep = totp.counter({ timestamp }) + drift;
    if (
      await db
        .updateTable('users')
        .set({ totpStep })
        .where('id', '=', id)
        .where('totpStep', '<', totpStep)
        .returning('id')
        .executeTakeFirst()
    )
      return;
  }
  const message = code
    ? 'This code is wrong, or was used already.'
    : 'Enter the code from your authenticator app.';
  throw new Refusal(401, { code: 'code_needed', message, fields: { code: message } });
}
