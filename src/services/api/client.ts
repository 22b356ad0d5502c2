import type * as z from 'zod';

import {
  accountReplySchema,
  assistReplySchema,
  DEVICE_HEADER,
  ENGINE_TIMEOUT_MS,
  MAX_MEDIA_KEYS,
  missingMediaReplySchema,
  newCodeReplySchema,
  newInvitationSchema,
  personSchema,
  pullReplySchema,
  pushReplySchema,
  recoveryCodeReplySchema,
  signInReplySchema,
  supportersReplySchema,
  translateReplySchema,
  voicesReplySchema,
  type AcceptRequest,
  type AssistRequest,
  type ChangeEmailRequest,
  type ChangePasswordRequest,
  type Credentials,
  type NamePersonRequest,
  type PasswordRequest,
  type PullQuery,
  type RecoverRequest,
  type Rights,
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
  /** In milliseconds, in place of the route's own. */
  timeout?: number;
  /** For records and media: those of this person, whom the caller supports, and not the caller's own. */
  personId?: string;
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
  const patch = (url: string, data: unknown, token: string): Call => ({ method: 'PATCH', url, data, token });
  const remove = (url: string, token: string): Call => ({ method: 'DELETE', url, token });

  const device = Math.random().toString(36).slice(2);
  const request = ({ personId, url, headers, ...call }: Call & Pick<CallOptions, 'personId'>) =>
    send(serverUrl, {
      ...call,
      url: personId ? `/people/${personId}${url}` : url,
      headers: { ...headers, [DEVICE_HEADER]: device },
    });

  async function tell(call: Call) {
    const { status } = await request(call);
    // A Wi-Fi sign-in page answers 200 to anything.
    if (status !== 204) throw apiError('unexpected');
  }

  async function ask<Schema extends z.ZodType>(schema: Schema, call: Call): Promise<z.output<Schema>> {
    const answer = readReply(schema, await request(call));
    if (answer === undefined) throw apiError('unexpected');
    return answer;
  }

  async function download(call: Call): Promise<Download> {
    const { data, headers } = await request({ ...call, responseType: 'arraybuffer' });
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
    /** Revokes every token but this one, and gives the recovery code that replaces the old. */
    changePassword: (token: string, body: ChangePasswordRequest) =>
      ask(newCodeReplySchema, post('/auth/password', { ...body, withRecoveryCode: true }, { token })),
    replaceRecoveryCode: (token: string, body: PasswordRequest) =>
      ask(newCodeReplySchema, post('/auth/recovery-code', body, { token })),
    changeEmail: (token: string, body: ChangeEmailRequest) => tell(post('/auth/email', body, { token })),
    deleteAccount: (token: string, body: PasswordRequest) =>
      tell(post('/auth/delete', body, { token, ...SYNC })),
    /** The account's address, and the people whom it supports. */
    account: (token: string, options?: CallOptions) =>
      ask(accountReplySchema, { url: '/account', token, ...options }),

    supporters: (token: string) => ask(supportersReplySchema, { url: '/supporters', token }),
    invite: (token: string, rights: Rights) =>
      ask(newInvitationSchema, post('/invitations', rights, { token })),
    withdrawInvitation: (token: string, id: string) => tell(remove(`/invitations/${id}`, token)),
    setRights: (token: string, id: string, rights: Rights) => tell(patch(`/supporters/${id}`, rights, token)),
    endAccess: (token: string, id: string) => tell(remove(`/supporters/${id}`, token)),
    /** Safe to repeat after a lost reply. */
    acceptInvitation: (token: string, body: AcceptRequest) =>
      ask(personSchema, post('/people', body, { token })),
    namePerson: (token: string, id: string, body: NamePersonRequest) =>
      tell(patch(`/people/${id}`, body, token)),
    stopSupporting: (token: string, id: string) => tell(remove(`/people/${id}`, token)),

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

    /** Sending a request again under its `id` books it once. */
    bookTraining: (token: string | null, body: TrainingRequestBody, options?: CallOptions) =>
      tell(post('/training', body, { token, ...options })),
  };
}

export type Api = ReturnType<typeof createApi>;
