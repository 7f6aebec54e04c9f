import type { Language } from '@multiservice/domain';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { connectionChanged } from '../device';
import { selectLanguage, type WithLanguage } from '../i18n';
import { signedOut } from '../session';
import { readRefusal, refusalOf, type ApiError } from './errors';
import { SERVER_URL } from './server-url';

export const REPLY_TIMEOUT_MS = 10_000;

export const http = axios.create({
  baseURL: SERVER_URL,
  timeout: REPLY_TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

type Outcome = { data: unknown; error?: undefined } | { error: ApiError; data?: undefined };

/** One request, outside the store. It never throws. */
export async function callServer(
  call: AxiosRequestConfig,
  token: string | null,
  language: Language,
): Promise<Outcome> {
  const headers = {
    ...call.headers,
    'Accept-Language': language,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  try {
    const { status, data } = await http.request<unknown>({ ...call, headers });
    return status < 300 ? { data: data ?? null } : { error: readRefusal(data, language) };
  } catch (error) {
    const timedOut = isAxiosError(error) && error.code === 'ETIMEDOUT';
    return { error: { kind: timedOut ? 'timeout' : 'offline' } };
  }
}

export type ServerQuery = BaseQueryFn<AxiosRequestConfig, unknown, ApiError>;

export const serverQuery: ServerQuery = async (call, { getState, dispatch }) => {
  const state = getState as () => WithLanguage;
  const { token } = state().session;
  const outcome = await callServer(call, token, selectLanguage(state()));
  if (state().session.token !== token) return { error: { kind: 'dropped' } };

  const { error } = outcome;
  if (error?.kind !== 'timeout') dispatch(connectionChanged({ server: error?.kind !== 'offline' }));
  const refusal = refusalOf(error);
  if (token && refusal?.code === 'signed_out')
    dispatch(signedOut({ erased: refusal.details?.erased === true }));
  return outcome;
};
