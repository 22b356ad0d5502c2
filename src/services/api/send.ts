import type { AxiosError, AxiosRequestConfig, AxiosResponse } from 'axios';
import type * as z from 'zod';

import { errorReplySchema } from '@/types/api';

import { apiError, type ApiFailure } from './failure';

export type Call = AxiosRequestConfig & { token?: string | null };
type Reply = AxiosResponse<string | ArrayBuffer>;

const TIMEOUT_MS = 30_000;

/** Undefined for anything but the expected JSON, such as the page of a proxy or a Wi-Fi sign-in. */
export function readReply<Schema extends z.ZodType>(schema: Schema, { data }: Reply) {
  try {
    const json = typeof data === 'string' ? data : new TextDecoder().decode(data);
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

function whyRefused(reply: Reply): ApiFailure {
  const refusal = readReply(errorReplySchema, reply);
  if (refusal) return refusal.error.code;
  if (reply.status === 401) return 'signedOut';
  if (reply.status === 413) return 'tooLarge';
  return reply.status >= 500 ? 'serverError' : 'unexpected';
}

function whyUnanswered({ code }: AxiosError): ApiFailure {
  if (code === 'ERR_CANCELED') return 'cancelled';
  return code === 'ETIMEDOUT' ? 'timeout' : 'noConnection';
}

/** Resolves with a successful reply, or rejects with an error that `failureOf` can read. */
export async function send(serverUrl: string, { token, headers, ...call }: Call): Promise<Reply> {
  // Only a page has an origin of its own to fall back on.
  if (serverUrl === '' && typeof document === 'undefined') throw apiError('noConnection');

  let reply: Reply;
  try {
    const { default: axios } = await import('axios');
    reply = await axios.request({
      baseURL: serverUrl,
      timeout: TIMEOUT_MS,
      responseType: 'text',
      transformResponse: [],
      validateStatus: null,
      transitional: { clarifyTimeoutError: true },
      headers: { ...headers, ...(token ? { Authorization: `Bearer ${token}` } : {}) },
      ...call,
    });
  } catch (error) {
    throw apiError(whyUnanswered(error as AxiosError));
  }
  if (reply.status >= 300) throw apiError(whyRefused(reply));
  return reply;
}
