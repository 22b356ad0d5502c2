import fc from 'fast-check';
import { expect, test } from 'vitest';

import { errorReplySchema } from '@/types/api';
import { PASSWORD } from '@test/server';

import { NOW, onBothStores, outcome, phrase, picture } from './support';

const file = picture();
const credentials = { email: 'someone@example.com', password: PASSWORD };

/** Every route that takes a token, with a body that it accepts. */
const TOKEN_ROUTES = [
  ['GET', '/sync'],
  ['POST', '/sync', { records: [] }],
  ['POST', '/sync/save', { id: crypto.randomUUID(), part: 0, last: true, records: [phrase()] }],
  ['PUT', `/media/${file.key}`, file.bytes],
  ['GET', `/media/${file.key}`],
  ['POST', '/media/missing', { keys: [] }],
  ['POST', '/assist', { prompt: 'cold window', lang: 'en' }],
  ['POST', '/translate', { text: 'Hello', from: 'en', to: 'sv' }],
  ['POST', '/training', { preferredDate: '2027-03-15', topic: 'Switches' }],
  ['GET', '/account'],
  ['GET', '/supporters'],
  ['POST', '/invitations', { seesNotes: false }],
  ...['invitations', 'supporters', 'people'].map((list) => ['DELETE', `/${list}/${crypto.randomUUID()}`]),
  ['POST', '/auth/recovery-code', { password: PASSWORD }],
  ['POST', '/auth/password', { password: PASSWORD, newPassword: PASSWORD }],
  ['POST', '/auth/logout'],
  ['POST', '/auth/delete', { password: PASSWORD }],
];

const JSON_ROUTES = [
  ...TOKEN_ROUTES.filter(([method, , body]) => method === 'POST' && body),
  ['POST', '/auth/email', { newEmail: 'moved@example.com', password: PASSWORD }],
  ['POST', '/people', { code: 'AAAA', name: 'Room 4' }],
  ['POST', '/auth/register', credentials],
  ['POST', '/auth/login', credentials],
  ['POST', '/auth/recover', { email: credentials.email, recoveryCode: 'AAAA', newPassword: PASSWORD }],
  ['POST', '/tts', { text: 'Hello', voiceId: 'stand-in:en', rate: 1 }],
];

onBothStores('guards', (serve) => {
  test('every route that takes a token works with one, and not with a missing, unknown or revoked one', async () => {
    const { api, raw, email, token: revoked } = await serve();
    await api.logout(revoked);
    for (const [method, path, body] of TOKEN_ROUTES) {
      for (const token of [undefined, 'unknown', revoked]) {
        const { error } = await (await raw(method, path, { token, body })).json();
        const needsContact = path === '/training' && !token;
        expect(error, path).toEqual(
          needsContact ? { code: 'invalid', fields: ['contact'] } : { code: 'signedOut' },
        );
      }
      const { token } = await api.login({ email, password: PASSWORD });
      expect((await raw(method, path, { token, body })).ok, path).toBe(true);
    }
  });

  test('another account reads nothing and changes nothing, on any route', async () => {
    const { api, raw, store, signUp, email, token, accountId } = await serve();
    const own = phrase({ text: 'A private matter', label: 'Private', imageKey: file.key, useCount: 7 });
    await api.putMedia(token, file.key, file.bytes);
    await api.push(token, [own]);
    await api.bookTraining(token, { preferredDate: '2027-03-15', topic: 'Switches' });

    const other = await signUp();
    expect((await api.pull(other.token, { accountId })).records).toEqual([]);
    expect(await outcome(api.getMedia(other.token, file.key))).toBe('notFound');
    expect(await api.missingMedia(other.token, [file.key])).toEqual([file.key]);
    // A push under the same id gets the answers that any other id gets, so it cannot even be told to exist.
    async function answersFor(id) {
      const answers = [];
      for (const updatedAt of [1, NOW, 1]) {
        const theirs = phrase({ id, accountId, categoryId: own.categoryId, text: `${updatedAt}`, updatedAt });
        answers.push(await api.push(other.token, [theirs]));
      }
      return JSON.stringify(answers).replaceAll(id, '');
    }
    expect(await answersFor(own.id)).toBe(await answersFor(crypto.randomUUID()));
    expect(
      await outcome(api.recover({ email, recoveryCode: other.recoveryCode, newPassword: PASSWORD })),
    ).toBe('wrongRecoveryCode');
    for (const [method, path, body] of TOKEN_ROUTES) {
      const stranger = await api.login({ email: other.email, password: PASSWORD });
      const naming = method === 'POST' ? { ...body, email, accountId } : body;
      const reply = await raw(method, path, { token: stranger.token, body: naming });
      expect(await reply.text()).not.toContain(own.text);
    }

    expect((await api.pull(token, {})).records).toEqual([own]);
    expect(await outcome(api.getMedia(token, file.key))).toBe('ok');
    expect(await outcome(api.login({ email, password: PASSWORD }))).toBe('ok');
    expect(await store.trainingRequests.list()).toMatchObject([{ accountId }]);
  });

  test('a malformed body gets a 4xx with a code', async () => {
    const { raw, token } = await serve();
    for (const [method, path, valid] of JSON_ROUTES) {
      const requests = [
        ...['', '{', 'null', '[]', '"text"', '{}', '\0', '['.repeat(10_000), ' '.repeat(3e6)].map((body) => ({
          body,
        })),
        ...Object.keys(valid).flatMap((field) =>
          [null, typeof valid[field] === 'boolean' ? 'yes' : true, {}].map((wrong) => ({
            body: { ...valid, [field]: wrong },
          })),
        ),
        ...['text/plain', 'application/json; charset=latin1', ';;'].map((type) => ({
          body: valid,
          headers: { 'Content-Type': type },
        })),
        ...['gzip', 'br', 'zip'].map((encoding) => ({
          body: valid,
          headers: { 'Content-Encoding': encoding },
        })),
      ];
      for (const request of requests) {
        const reply = await raw(method, path, { token, ...request });
        expect([400, 413], path).toContain(reply.status);
        errorReplySchema.parse(await reply.json());
      }
    }
  });

  test('no value in any field causes a 5xx', async () => {
    const { raw, token } = await serve();
    const awkward = fc.oneof(
      fc.constantFrom('\0', 'a\0@example.com', '\ud83d', '0000-01-01', 'x'.repeat(5000), 2 ** 53 - 1, -1e308),
      fc.string({ unit: 'binary' }),
      fc.jsonValue(),
    );
    const spoilt = (valid) =>
      fc
        .tuple(fc.constantFrom(...Object.keys(valid)), awkward)
        .map(([field, value]) => ({ ...valid, [field]: value }));
    const requests = fc.oneof(
      fc.constantFrom(...JSON_ROUTES).chain(([, path, valid]) => spoilt(valid).map((body) => [path, body])),
      spoilt(phrase()).map((record) => ['/sync', { records: [record] }]),
    );
    await fc.assert(
      fc.asyncProperty(requests, async ([path, body]) => {
        expect((await raw('POST', path, { token, body })).status).toBeLessThan(500);
      }),
      { numRuns: 300 },
    );
  });

  test('a malformed address gets a 4xx, and a far-off cursor an answer', async () => {
    const { raw, token } = await serve();
    const statuses = {
      '/sync?since=yesterday': 400,
      '/sync?since=2027-02-30T00:00:00Z': 400,
      '/sync?since=2027-01-01T00:00:00Z&since=2027-01-01T00:00:00Z': 400,
      '/sync?since=': 200,
      '/sync?since=0000-01-01T00:00:00Z&floor=1970-01-01T00:00:00Z': 200,
      '/sync?since=9999-12-31T23:59:59-23:59&generation=%00': 200,
      '/media/%ff': 400,
      '/media/%00': 400,
      '/nothing': 404,
    };
    for (const [path, status] of Object.entries(statuses)) {
      expect((await raw('GET', path, { token })).status, path).toBe(status);
    }
  });
});
