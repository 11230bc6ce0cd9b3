import type { ErrorBody } from '@vena/core/api';

/** A refusal whose message is fit to show. Any other error is a 500 that says nothing. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody
  ) {
    super(body.message);
  }
}

/** Bad input or a broken rule. */
export function invalid(code: string, message: string, fields?: ErrorBody['fields']): Refusal {
  return new Refusal(422, { code, message, fields });
}

/** Also the answer for someone else's row. */
export function notFound(): Refusal {
  return new Refusal(404, {
    code: 'not_found',
    message: 'This does not exist, or is no longer there.',
  });
}

export function forbidden(): Refusal {
  return new Refusal(403, { code: 'forbidden', message: 'Your account may not do this.' });
}

export function signedOut(): Refusal {
  return new Refusal(401, { code: 'signed_out', message: 'Please sign in again.' });
}

const BY_STATUS: Record<number, Refusal> = {
  404: notFound(),
  413: new Refusal(413, { code: 'too_large', message: 'This request is too large.' }),
  429: new Refusal(429, {
    code: 'too_many_requests',
    message: 'Too many tries. Wait a minute, then try again.',
  }),
};

/** PostgreSQL's text cannot hold a NUL character. */
const UNSTORABLE_TEXT = '22021';

/** Puts the framework's own refusals into our shape. Null for a fault of ours. */
export function toRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code } = error as { statusCode?: number; code?: string };
  if (statusCode >= 500 && code !== UNSTORABLE_TEXT) return null;
  return (
    BY_STATUS[statusCode] ??
    invalid('unreadable', 'The request is not in a form that this route reads.')
  );
}
