import { authApi } from '@naranhi/domain/accounts/api';
import { type Endpoint, type InputOf, pathTo, type ReplyOf } from '@naranhi/domain/api/endpoint';
import { Refusal } from '@naranhi/domain/api/refusal';
import { SECOND } from '@naranhi/domain/common/time';
import axios, { type AxiosRequestConfig } from 'axios';

import { runtime } from '../config/runtime';
import { dropTokens, keepTokens, type Session, useSessionStore } from '../stores/session.store';
import { noteAnswer, recheckConnection } from './connection';
import { isRefusal, refusalFrom, Unreachable } from './failures';

export const TIMEOUT = 15 * SECOND;

/** Gives the endpoint's reply, or throws a `Refusal` or `Unreachable`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  input?: InputOf<E>,
  overrides?: AxiosRequestConfig,
): Promise<ReplyOf<E>> {
  const sendWith = (accessToken?: string): Promise<ReplyOf<E>> =>
    send({
      method: endpoint.method,
      url: pathTo(endpoint, input?.id),
      params: input?.query,
      data: input?.body,
      ...overrides,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Idempotency-Key': input?.idempotencyKey,
        ...overrides?.headers,
      },
    });
  if (endpoint.access === 'anyone') return sendWith();

  const accessToken = await freshAccessToken();
  try {
    return await sendWith(accessToken);
  } catch (failure) {
    if (!isRefusal(failure, 'signed_out')) throw failure;
    return sendWith(await refreshTokens());
  }
}

async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  const response = await axios
    .request({ baseURL: runtime().apiUrl, timeout: TIMEOUT, validateStatus: null, ...request })
    .catch((error: unknown) => {
      recheckConnection();
      const timedOut = axios.isAxiosError(error) && error.code === 'ECONNABORTED';
      throw new Unreachable(timedOut ? 'timeout' : 'network');
    });

  if (response.status < 500) noteAnswer();
  if (response.status >= 400) throw refusalFrom(response.data?.error);
  return response.data;
}

function currentSession(): Session {
  const { session } = useSessionStore.getState();
  if (!session) throw new Refusal('signed_out');
  return session;
}

export async function freshAccessToken(): Promise<string> {
  const { tokens, refreshAt } = currentSession();
  return Date.now() < refreshAt ? tokens.accessToken : refreshTokens();
}

let refreshUnderWay: Promise<string> | undefined;

/** One refresh serves every call that is waiting. Gives the new access token. */
export function refreshTokens(): Promise<string> {
  refreshUnderWay ??= refresh().finally(() => (refreshUnderWay = undefined));
  return refreshUnderWay;
}

async function refresh(): Promise<string> {
  const session = currentSession();
  const isStillCurrent = (): boolean => useSessionStore.getState().session?.id === session.id;
  try {
    const { refreshToken } = session.tokens;
    const tokens = await call(authApi.refresh, { body: { refreshToken } });
    if (!isStillCurrent()) throw new Refusal('signed_out');
    await keepTokens(tokens);
    return tokens.accessToken;
  } catch (failure) {
    // Only the server's own word ends a session. A network failure never does.
    if (isRefusal(failure, 'signed_out') && isStillCurrent()) await dropTokens();
    throw failure;
  }
}
