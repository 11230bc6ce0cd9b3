import {
  changePasswordSchema,
  emailCodeSchema,
  forgottenSchema,
  resetSchema,
  type SignInStatus,
} from '@vena/core/account';

import { closeEndedSockets, writeAs, type Scope } from '../access';
import { findByPassword, hashPassword } from '../account';
import { ANY_ROLE, callerOf, invalid, publicRoute, route } from '../http';
import type { Services } from '../services';
import { requireMail, sendAccountMail } from './accountMail';
import { sendCode, spendCode, wrongCode } from './emailCodes';
import { countGuess, forgiveGuesses } from './guesses';

/** Ends every sign-in but the one named. */
async function setPassword(
  me: Scope,
  passwordHash: string,
  keptSignIn: string | null
): Promise<void> {
  await me.unrestricted
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', me.id)
    .execute();
  await me.deleteFrom('signIns').where('id', 'is distinct from', keptSignIn).execute();
  await me.deleteFrom('emailCodes').execute();
  await sendAccountMail(me, {
    subject: 'Your Vena password was changed',
    text: 'Your password was changed and your other devices were signed out. If this was not you, choose "Forgot your password?" in Vena now.',
  });
  me.afterCommit(() => closeEndedSockets(me.services));
}

async function findId({ unrestricted }: Services, email: string): Promise<string | undefined> {
  const user = await unrestricted
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('disabled', '=', false)
    .executeTakeFirst();
  return user?.id;
}

export const passwordRoutes = [
  publicRoute({
    method: 'POST',
    url: '/auth/forgotten',
    summary: 'Mail a reset code; the answer is the same for an unknown address',
    body: forgottenSchema,
    perMinute: 10,
    async handle({ services, body: { email } }) {
      requireMail(services.settings);
      await countGuess(services, `mail ${email}`);
      const id = await findId(services, email);
      if (id) await writeAs(services, id, me => sendCode(me, 'reset'));
    },
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/reset',
    summary: 'Set a new password with a mailed code, ending every sign-in',
    body: resetSchema,
    perMinute: 20,
    async handle({ services, body: { email, code, password } }) {
      await countGuess(services, `code ${email}`);
      const [id, passwordHash] = await Promise.all([
        findId(services, email),
        hashPassword(password),
      ]);
      const done =
        id &&
        (await writeAs(services, id, async me => {
          const right = await spendCode(me, 'reset', code);
          if (right) await setPassword(me, passwordHash, null);
          return right;
        }));
      if (!done) throw wrongCode();
      await forgiveGuesses(services, `code ${email}`);
      await forgiveGuesses(services, `password ${email}`);
    },
  }),
  route({
    method: 'PUT',
    url: '/account/password',
    summary: 'Change the password, ending every other sign-in',
    role: ANY_ROLE,
    body: changePasswordSchema,
    perMinute: 20,
    async prepare({ me: { email }, services, body }) {
      await countGuess(services, `password ${email}`);
      const message = 'This is not your current password.';
      if (!(await findByPassword(services, { email, password: body.current })))
        throw invalid('wrong_password', message, { current: message });
      await forgiveGuesses(services, `password ${email}`);
      return hashPassword(body.password);
    },
    handle: ({ me, prepared, request }) => setPassword(me, prepared, callerOf(request).signInId),
  }),
  route({
    method: 'GET',
    url: '/me/sign-in',
    summary: 'Whether the address is confirmed, and the ways of signing in',
    role: 'member',
    async handle({ me }): Promise<SignInStatus> {
      const user = await me.unrestricted
        .selectFrom('users')
        .select(['emailVerified', 'passwordHash', 'appleId'])
        .where('id', '=', me.id)
        .executeTakeFirstOrThrow();
      return {
        emailVerified: user.emailVerified,
        password: user.passwordHash !== null,
        apple: user.appleId !== null,
      };
    },
  }),
  route({
    method: 'POST',
    url: '/me/email/code',
    summary: 'Mail a code that confirms the address',
    role: 'member',
    perMinute: 10,
    async prepare({ me, services }) {
      requireMail(services.settings);
      await countGuess(services, `mail ${me.email}`);
    },
    handle: ({ me }) => sendCode(me, 'verify'),
  }),
  route({
    method: 'POST',
    url: '/me/email/confirm',
    summary: 'Confirm the address with the mailed code',
    role: 'member',
    body: emailCodeSchema,
    perMinute: 20,
    async prepare({ me, services, body }) {
      await countGuess(services, `code ${me.email}`);
      return writeAs(services, me.id, locked => spendCode(locked, 'verify', body.code));
    },
    handle({ prepared: right }) {
      if (!right) throw wrongCode();
    },
  }),
];
