import axios, { type AxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';

import { SERVER_URL } from '@/config';
import type { Tokens } from '@vena/core/account';
import type { ErrorBody } from '@vena/core/api';

import { ApiError, FAULT, UNREACHABLE } from './apiError';
import { loadTokens, saveTokens } from './device/tokenStore';

export const client = axios.create({
  baseURL: SERVER_URL,
  timeout: 20_000,
  headers: Platform.OS === 'web' ? { 'X-Vena-Client': 'web' } : {},
});

/** What the client needs of the store, which it cannot import. */
interface Session {
  accountId: () => string | undefined;
  onReachable: (reachable: boolean) => void;
  onExpired: () => void;
  onDeleted: () => void;
}

let session: Session | undefined;

export function attachSession(attached: Session): void {
  session = attached;
}

/** A call that needs no sign-in. */
export async function callOpen<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  try {
    const { data } = await client.request<Answer>(request);
    session?.onReachable(true);
    return data;
  } catch (error) {
    if (!axios.isAxiosError<Partial<ErrorBody> | null>(error) || error.code === 'ERR_CANCELED')
      throw error;
    const { response } = error;
    session?.onReachable(Boolean(response));
    if (!response) throw new ApiError(null, UNREACHABLE);
    if (response.data?.code === 'account_deleted') session?.onDeleted();
    throw new ApiError(
      response.status,
      response.data?.message ? (response.data as ErrorBody) : FAULT
    );
  }
}

function isUnauthorised(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

function ownerOf(accessToken: string): unknown {
  const claims = atob((accessToken.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/'));
  return (JSON.parse(claims) as { sub?: string }).sub;
}

async function exchangeRefreshToken(): Promise<string> {
  const { refreshToken } = await loadTokens();
  const tokens = await callOpen<Tokens>({
    method: 'POST',
    url: '/auth/refresh',
    data: { refreshToken },
  });
  // Tabs share one cookie, so another tab may have signed in as someone else.
  if (ownerOf(tokens.accessToken) !== session?.accountId()) {
    throw new ApiError(401, { code: 'signed_out', message: 'Please sign in again.' });
  }
  await saveTokens(tokens);
  return tokens.accessToken;
}

let refreshing: Promise<string> | undefined;

/** An access token other than the one that was just refused. Callers at one moment share one refresh. */
export async function getAccessToken(refused?: string): Promise<string> {
  const { accessToken } = await loadTokens();
  if (accessToken && accessToken !== refused) return accessToken;
  return (refreshing ??= exchangeRefreshToken().finally(() => (refreshing = undefined)));
}

/** A call as the signed-in account. On 401 it refreshes once, then signs out; a lost network never does. */
export async function call<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  const account = session?.accountId();
  const send = (token: string) => {
    if (session?.accountId() !== account) throw new ApiError(null, UNREACHABLE);
    return callOpen<Answer>({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
  };
  try {
    const token = await getAccessToken();
    return await send(token).catch(async (error: unknown) => {
      if (!isUnauthorised(error)) throw error;
      return send(await getAccessToken(token));
    });
  } catch (error) {
    if (isUnauthorised(error) && session?.accountId() === account) session?.onExpired();
    throw error;
  }
}
