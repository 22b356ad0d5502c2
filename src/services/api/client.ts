import type * as z from 'zod';

import {
  assistReplySchema,
  ENGINE_TIMEOUT_MS,
  MAX_MEDIA_KEYS,
  missingMediaReplySchema,
  pullReplySchema,
  pushReplySchema,
  recoveryCodeReplySchema,
  signInReplySchema,
  translateReplySchema,
  voicesReplySchema,
  type AssistRequest,
  type ChangePasswordRequest,
  type Credentials,
  type DeleteAccountRequest,
  type PullQuery,
  type RecoverRequest,
  type SaveRequest,
  type TrainingRequestBody,
  type TranslateRequest,
  type TtsRequest,
} from '@/types/api';
import type { SyncedRecord } from '@/types/records';

import { apiError } from './failure';
import { readReply, send, type Call } from './send';

export interface CallOptions {
  signal?: AbortSignal;
}

/** Makes a call with the token of the account that is signed in. */
export type WithToken = <Reply>(call: (token: string) => Promise<Reply>) => Promise<Reply>;

interface Download {
  bytes: Uint8Array<ArrayBuffer>;
  /** The MIME type. */
  type: string;
}

/** Long enough for a full page of records, and for the largest file, on a slow mobile connection. */
const SYNC = { timeout: 2 * 60_000 };
const MEDIA = { timeout: 5 * 60_000 };
/** A function, because reading the import here would build every API schema before the database opens. */
const toEngine = (call?: Call): Call => ({ timeout: ENGINE_TIMEOUT_MS, ...call });

/** The server's routes. An empty `serverUrl` is the page's own origin. Read a rejection with `failureOf`. */
export function createApi(serverUrl: string) {
  const post = (url: string, data: unknown, rest?: Call): Call => ({ method: 'POST', url, data, ...rest });

  async function tell(call: Call) {
    const { status } = await send(serverUrl, call);
    // A Wi-Fi sign-in page answers 200 to anything.
    if (status !== 204) throw apiError('unexpected');
  }

  async function ask<Schema extends z.ZodType>(schema: Schema, call: Call): Promise<z.output<Schema>> {
    const answer = readReply(schema, await send(serverUrl, call));
    if (answer === undefined) throw apiError('unexpected');
    return answer;
  }

  async function download(call: Call): Promise<Download> {
    const { data, headers } = await send(serverUrl, { ...call, responseType: 'arraybuffer' });
    const [type] = String(headers['content-type']).split(';');
    if (!/^(audio|image|video)\//.test(type)) throw apiError('unexpected');
    return { bytes: new Uint8Array(data as ArrayBuffer), type };
  }

  return {
    serverUrl,
    /** The address of a tutorial video or its captions. */
    videoUrl: (file: string) => `${serverUrl.replace(/\/$/, '')}/videos/${file}`,

    register: (body: Credentials, options?: CallOptions) =>
      ask(recoveryCodeReplySchema, post('/auth/register', body, options)),
    login: (body: Credentials, options?: CallOptions) =>
      ask(signInReplySchema, post('/auth/login', body, options)),
    /** Sets a new password, signs out everywhere else and gives a new code. */
    recover: (body: RecoverRequest, options?: CallOptions) =>
      ask(recoveryCodeReplySchema, post('/auth/recover', body, options)),
    logout: (token: string, options?: CallOptions) => tell(post('/auth/logout', {}, { token, ...options })),
    /** Every token but this one is revoked. */
    changePassword: (token: string, body: ChangePasswordRequest, options?: CallOptions) =>
      tell(post('/auth/password', body, { token, ...options })),
    deleteAccount: (token: string, body: DeleteAccountRequest, options?: CallOptions) =>
      tell(post('/auth/delete', body, { token, ...SYNC, ...options })),

    /** One page of changes. */
    pull: (token: string, query: PullQuery, options?: CallOptions) =>
      ask(pullReplySchema, { url: '/sync', params: query, token, ...SYNC, ...options }),
    /** One batch from `pushBatches`. */
    push: (token: string, records: readonly SyncedRecord[], options?: CallOptions) =>
      ask(pushReplySchema, post('/sync', { records }, { token, ...SYNC, ...options })),
    /** One batch of a save. Nothing shows until the last is in, and then all of it does. */
    save: (token: string, body: SaveRequest, options?: CallOptions) =>
      tell(post('/sync/save', body, { token, ...SYNC, ...options })),

    /** Those of any number of keys that the account has not uploaded. */
    async missingMedia(token: string, keys: readonly string[], options?: CallOptions) {
      let missing: string[] = [];
      for (let start = 0; start < keys.length; start += MAX_MEDIA_KEYS) {
        const body = { keys: keys.slice(start, start + MAX_MEDIA_KEYS) };
        const reply = await ask(missingMediaReplySchema, post('/media/missing', body, { token, ...options }));
        missing = missing.concat(reply.missing);
      }
      return missing;
    },
    putMedia: (token: string, key: string, bytes: Uint8Array, options?: CallOptions) =>
      tell({
        method: 'PUT',
        url: `/media/${key}`,
        // A copy, since axios would send the whole buffer behind a view.
        data: new Uint8Array(bytes).buffer,
        headers: { 'Content-Type': 'application/octet-stream' },
        token,
        ...MEDIA,
        ...options,
      }),
    getMedia: (token: string, key: string, options?: CallOptions) =>
      download({ url: `/media/${key}`, token, ...MEDIA, ...options }),

    assist: async (token: string, body: AssistRequest, options?: CallOptions) =>
      (await ask(assistReplySchema, post('/assist', body, toEngine({ token, ...options })))).suggestions,
    translate: async (token: string, body: TranslateRequest, options?: CallOptions) =>
      (await ask(translateReplySchema, post('/translate', body, toEngine({ token, ...options })))).text,
    voices: async (options?: CallOptions) =>
      (await ask(voicesReplySchema, toEngine({ url: '/tts/voices', ...options }))).voices,
    /** WAV audio of the text. */
    tts: (body: TtsRequest, options?: CallOptions) => download(post('/tts', body, toEngine(options))),

    /** Sending the same request again books it once. */
    bookTraining: (token: string | null, body: TrainingRequestBody, options?: CallOptions) =>
      tell(post('/training', body, { token, ...options })),
  };
}

export type Api = ReturnType<typeof createApi>;
