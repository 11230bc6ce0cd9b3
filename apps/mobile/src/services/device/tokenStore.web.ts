import type { Tokens } from '@vena/core/account';

/** The access token lives in memory; the refresh token is a cookie that no script can read. */
let held: Partial<Tokens> = {};

export function loadTokens(): Promise<Partial<Tokens>> {
  return Promise.resolve(held);
}

export function saveTokens(tokens: Partial<Tokens>): Promise<void> {
  held = tokens;
  return Promise.resolve();
}
