import type { FastifyReply, FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import { appleSignInSchema, registerSchema, signInSchema, type Tokens } from '@vena/core/account';

import { createAccount, findByPassword, findOrCreateSample } from '../account';
import { notFound, publicRoute, Refusal } from '../http';
import type { Services } from '../services';
import { allowsStandIns } from '../settings';
import { signInWithApple } from './apple';
import { countGuess, forgiveGuesses } from './guesses';
import { endSignIn, MEMBER_IDLE_MS, refreshSignIn, startSignIn } from './signIns';
import { checkAuthenticator } from './staff';

const COOKIE = 'vena_refresh';
const COOKIE_PATH = '/auth';
const refreshSchema = object({ refreshToken: string().max(200).nullable() });

interface Exchange {
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Another site's page cannot send this header, so it also keeps such pages from using the cookie. */
function isWeb(request: FastifyRequest): boolean {
  return request.headers['x-vena-client'] === 'web';
}

/** A browser gets its refresh token where no script can read it. */
function deliver(
  { services, request, reply }: Exchange,
  tokens: Tokens
): Tokens | Pick<Tokens, 'accessToken'> {
  if (!isWeb(request)) return tokens;
  void reply.setCookie(COOKIE, tokens.refreshToken, {
    httpOnly: true,
    sameSite: 'strict',
    secure: services.settings.mode === 'production',
    path: COOKIE_PATH,
    maxAge: MEMBER_IDLE_MS / 1000,
  });
  return { accessToken: tokens.accessToken };
}

function shownToken({
  request,
  body,
}: Exchange & { body: { refreshToken?: string | null } }): string {
  return (isWeb(request) ? request.cookies[COOKIE] : body.refreshToken) ?? '';
}

export const routes = [
  publicRoute({
    method: 'POST',
    url: '/auth/register',
    summary: 'Create a member account, recording consent to process health data',
    body: registerSchema,
    perMinute: 20,
    async handle(input) {
      const { email, password } = input.body;
      const user = await createAccount(input.services, { email, password, role: 'member' });
      return deliver(input, await startSignIn(input.services, user));
    },
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/email',
    summary: 'Sign in as a member or as staff',
    body: signInSchema,
    perMinute: 20,
    async handle(input) {
      const target = `password ${input.body.email}` as const;
      await countGuess(input.services, target);
      const user = await findByPassword(input.services, input.body);
      if (!user)
        throw new Refusal(401, {
          code: 'wrong_sign_in',
          message: 'The email address or the password is wrong.',
        });
      await checkAuthenticator(input.services, user, input.body.code);
      await forgiveGuesses(input.services, target);
      return deliver(input, await startSignIn(input.services, user));
    },
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/apple',
    summary: 'Sign in, or with consent register, by Apple’s identity token',
    body: appleSignInSchema,
    perMinute: 20,
    handle: async input =>
      deliver(
        input,
        await startSignIn(input.services, await signInWithApple(input.services, input.body))
      ),
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshSchema,
    handle: async input => deliver(input, await refreshSignIn(input.services, shownToken(input))),
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End the sign-in that a refresh token belongs to',
    body: refreshSchema,
    async handle(input) {
      await endSignIn(input.services, shownToken(input));
      void input.reply.clearCookie(COOKIE, { path: COOKIE_PATH });
    },
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/sample',
    summary: 'Sign in as the sample member (local mode, on loopback only)',
    async handle(input) {
      if (!allowsStandIns(input.services.settings)) throw notFound();
      return deliver(
        input,
        await startSignIn(input.services, await findOrCreateSample(input.services))
      );
    },
  }),
  publicRoute({
    method: 'GET',
    url: '/auth/options',
    summary: 'Which ways of signing in this server offers',
    handle: ({ services }) => ({
      sample: allowsStandIns(services.settings),
      apple: services.settings.apple !== null,
    }),
  }),
];
