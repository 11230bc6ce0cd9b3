import { randomInt } from 'node:crypto';

import { CODE_DIGITS } from '@vena/core/account';

import type { Scope } from '../access';
import { invalid, type Refusal } from '../http';
import { sendAccountMail } from './accountMail';
import type { Sealed } from '../sealing';

type Purpose = 'verify' | 'reset';

declare module '../database/tables' {
  interface Tables {
    emailCodes: {
      userId: string;
      purpose: Purpose;
      code: Sealed<string>;
      tries: number;
      sentAt: Date;
    };
  }
}

const VALID_MINUTES = 15;
const MAX_TRIES = 5;
const SUBJECTS: Record<Purpose, string> = {
  verify: 'Confirm your email address',
  reset: 'Reset your Vena password',
};

export function wrongCode(): Refusal {
  const message = 'This code is wrong or has expired.';
  return invalid('wrong_code', message, { code: message });
}

/** Replaces any earlier code of the same purpose. */
export async function sendCode(me: Scope, purpose: Purpose): Promise<void> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await me.deleteFrom('emailCodes').where('purpose', '=', purpose).execute();
  await me
    .insertInto('emailCodes', { purpose, code: me.seal(code), tries: 0, sentAt: me.now })
    .execute();
  await sendAccountMail(me, {
    subject: SUBJECTS[purpose],
    text: `Your Vena code is ${code}. It works once, for ${VALID_MINUTES} minutes.\n\nIf you did not ask for it, ignore this mail and give the code to no one.`,
  });
}

/** A right code proves the address. A wrong one returns false, since a throw would undo the count of tries. */
export async function spendCode(me: Scope, purpose: Purpose, code: string): Promise<boolean> {
  const row = await me
    .updateTable('emailCodes')
    .set(eb => ({ tries: eb('tries', '+', 1) }))
    .where('purpose', '=', purpose)
    .where('tries', '<', MAX_TRIES)
    .where('sentAt', '>', new Date(me.now.getTime() - VALID_MINUTES * 60_000))
    .returning('code')
    .executeTakeFirst();
  if (!row || me.open(row.code) !== code) return false;
  await me.deleteFrom('emailCodes').execute();
  await me.unrestricted
    .updateTable('users')
    .set({ emailVerified: true })
    .where('id', '=', me.id)
    .execute();
  return true;
}
