import { expect, onTestFinished, test, vi } from 'vitest';

import { createApi } from '@/services/api';
import { PASSWORD } from '@test/server';

import { createMemoryStore } from '../../dev/memoryStore';
import { SLOWED_SIGN_IN_MS } from '../../server/http/guesses';
import { RATE_LIMITS } from '../../server/http/rateLimits';
import { SPEECH_GATE } from '../../server/routes/engines';
import { outcome, phrase, picture, serve } from './support';

const times = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));
const until = (check) => vi.waitUntil(check, 30_000);
const from = (address) => ({ 'X-Forwarded-For': address });

/** Holds up whatever waits for it, until `release`. */
function jam() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  onTestFinished(() => release());
  return { release, wait: vi.fn(() => released) };
}

test('sixty requests from one address keep nobody else from speaking, and are all answered in the end', async () => {
  const { wait, release } = jam();
  const speak = async ({ text }) => (text === 'noise' && (await wait()), Buffer.from('RIFF'));
  const { raw } = await serve({ rateLimits: RATE_LIMITS, engines: { speech: { speak } } });
  const say = async (text, address) =>
    (await raw('POST', '/tts', { body: { text, voiceId: 'any' }, headers: from(address) })).status;

  const noise = times(60, () => say('noise', '192.0.2.99'));
  await until(() => wait.mock.calls.length === SPEECH_GATE.each);
  expect(await times(6, (host) => say('I need help', `192.0.2.${host}`))).toEqual(Array(6).fill(200));
  release();
  expect(await noise).toEqual(Array(60).fill(200));
});

test.each([
  ['downloads', 'media', 'get', ({ api, token }, key) => api.getMedia(token, key)],
  ['pushes', 'records', 'update', ({ api, token }) => api.push(token, [phrase()])],
])(
  "one account's 80 %s take at most two of the database's connections",
  async (_what, part, method, call) => {
    const store = createMemoryStore();
    const noisy = await serve({ store });
    const quiet = { ...noisy, ...(await noisy.signUp()) };
    const { key, bytes } = picture();
    for (const { api, token } of [noisy, quiet]) await api.putMedia(token, key, bytes);
    const { wait, release } = jam();
    const real = store[part][method];
    store[part][method] = async (id, ...rest) => (
      id === noisy.accountId && (await wait()),
      real(id, ...rest)
    );
    const arrived = vi.spyOn(store.accounts, 'byToken');

    const noise = times(80, () => outcome(call(noisy, key)));
    await until(() => arrived.mock.calls.length === 80);
    expect(await outcome(call(quiet, key))).toBe('ok');
    expect(wait.mock.calls.length).toBeLessThanOrEqual(2);
    release();
    expect(await noise).toEqual(Array(80).fill('ok'));
  },
);

test('a care home of 40, on devices that do not name themselves, signs up, signs in and speaks all at once', async () => {
  const { raw } = await serve({ rateLimits: RATE_LIMITS });
  for (const path of ['/auth/register', '/auth/login', ...Array(7).fill('/tts')]) {
    const statuses = await times(40, async (room) => {
      const body = {
        email: `room${room}@example.com`,
        password: PASSWORD,
        text: 'Hello',
        voiceId: 'stand-in:en',
      };
      return (await raw('POST', path, { body })).status;
    });
    expect(statuses, path).toEqual(Array(40).fill(200));
  }
});

test("one device's wrong passwords slow its network's sign-ins, and lock nobody out", async () => {
  const rateLimits = { ...RATE_LIMITS, guessesByNetwork: { max: 20, minutes: 15 } };
  const { api, url, clock, email, recoveryCode } = await serve({ rateLimits });
  expect(await times(120, () => outcome(api.login({ email, password: 'wrong' })))).toContain('rateLimited');
  await times(20, () => outcome(api.recover({ email, recoveryCode: 'wrong', newPassword: PASSWORD })));
  await times(5, (room) => outcome(api.login({ email: `room${room}@example.com`, password: 'wrong' })));

  const neighbour = createApi(url);
  const paused = vi.spyOn(clock, 'after');
  const signIn = outcome(neighbour.login({ email, password: PASSWORD }));
  await until(() => paused.mock.calls.length > 0);
  await clock.advance(SLOWED_SIGN_IN_MS);
  expect(await signIn).toBe('ok');
  expect(await outcome(neighbour.recover({ email, recoveryCode, newPassword: PASSWORD }))).toBe('ok');
});

test('guesses from 20 networks do not lock the owner out', async () => {
  const rateLimits = { ...RATE_LIMITS, guessesByEmail: { max: 10, minutes: 60 } };
  const { raw, email } = await serve({ rateLimits });
  const signIn = async (password, host) =>
    (await raw('POST', '/auth/login', { body: { email, password }, headers: from(`192.0.2.${host}`) }))
      .status;
  expect(await times(20 * 15, (index) => signIn('wrong', index % 20))).toContain(429);
  expect([await signIn('a typo', 99), await signIn(PASSWORD, 99)]).toEqual([401, 200]);
});

test('a signed-in device in the wrong hands cannot keep the owner from changing the password', async () => {
  const { api, email, token } = await serve({ rateLimits: RATE_LIMITS });
  const lost = await api.login({ email, password: PASSWORD });
  expect(await times(11, () => outcome(api.deleteAccount(lost.token, { password: 'wrong' })))).toContain(
    'rateLimited',
  );
  expect(await outcome(api.changePassword(token, { password: PASSWORD, newPassword: PASSWORD }))).toBe('ok');
});
