import { afterEach, expect, test, vi } from 'vitest';

import { createApi } from '@/services/api';
import { PASSWORD } from '@test/server';

import { RATE_LIMITS } from '../../server/http/rateLimits';
import { createLog } from '../../server/log';
import { DAY, onBothStores, outcome } from './support';

afterEach(() => vi.useRealTimers());

let days = 0;
const goToNextDay = () => vi.setSystemTime(vi.getRealSystemTime() + ++days * DAY);

onBothStores('rate limits', (serve) => {
  /** On a later day than any before it, so that nothing has been counted yet. */
  async function serveWithTwoOf(name, options = {}) {
    goToNextDay();
    const server = await serve({
      rateLimits: { ...RATE_LIMITS, [name]: { max: 2, minutes: 15 } },
      ...options,
    });
    goToNextDay();
    return server;
  }

  async function guessesFrom({ raw, email }, addresses, password = 'wrong') {
    const statuses = [];
    for (const address of addresses) {
      const headers = { 'X-Forwarded-For': address };
      statuses.push((await raw('POST', '/auth/login', { body: { email, password }, headers })).status);
    }
    return statuses;
  }

  const wrong = {
    password: 'wrong',
    newPassword: PASSWORD,
    newEmail: 'new@example.com',
    recoveryCode: 'wrong',
  };
  const speech = { text: 'tea', voiceId: 'stand-in:en' };
  const training = { preferredDate: '2027-03-15', topic: 'Switches' };

  test.each([
    ['signUpsByDevice', '/auth/register', { password: PASSWORD }],
    ['signUpsByNetwork', '/auth/register', { password: PASSWORD }],
    ['guessesByEmailAndDevice', '/auth/login', wrong],
    ['guessesByEmailAndNetwork', '/auth/login', wrong],
    ['firstGuessesByEmail', '/auth/login', wrong],
    ['recoveriesByEmailAndDevice', '/auth/recover', wrong],
    ...['password', 'email', 'recovery-code', 'delete'].map((name) => [
      'passwordChecksByToken',
      `/auth/${name}`,
      wrong,
    ]),
    ['invitationsByAccount', '/invitations', { seesNotes: false }],
    ['acceptancesByAccount', '/people', { code: 'wrong' }],
    ['engineCallsByAccount', '/assist', { prompt: 'tea' }],
    ['engineCallsByAccount', '/translate', { text: 'tea', from: 'en', to: 'sv' }],
    ['speechByDevice', '/tts', speech],
    ['speechByNetwork', '/tts', speech],
    ['trainingByDevice', '/training', training],
    ['trainingByNetwork', '/training', training],
  ])('%s holds %s back until its window ends', async (name, path, fields) => {
    const { raw, email, token } = await serveWithTwoOf(name);
    const send = () => raw('POST', path, { token, body: { email, ...fields } });
    const limited = (await Promise.all([send(), send(), send()])).filter(({ status }) => status === 429);
    expect(limited.map(({ headers }) => headers.get('Retry-After'))).toEqual(['900']);
    vi.setSystemTime(Date.now() + 900_000);
    expect((await send()).status).not.toBe(429);
  });

  test("past each network's first tries, all guesses at an address count together", async () => {
    const server = await serveWithTwoOf('guessesByEmail');
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3'].flatMap((address) => Array(4).fill(address));
    expect(await guessesFrom(server, addresses)).toEqual([...Array(11).fill(401), 429]);
  });

  test('a right password is no guess', async () => {
    const server = await serveWithTwoOf('guessesByEmailAndDevice');
    expect(await guessesFrom(server, Array(3).fill('192.0.2.1'), PASSWORD)).toEqual([200, 200, 200]);
  });

  test("a device that has spent its own allowance spends no more of its neighbours'", async () => {
    const two = { max: 2, minutes: 1 };
    const { api, url } = await serve({
      rateLimits: { ...RATE_LIMITS, speechByDevice: two, speechByNetwork: { ...two, max: 3 } },
    });
    expect(await Promise.all(Array.from({ length: 5 }, () => outcome(api.tts(speech))))).toContain(
      'rateLimited',
    );
    expect(await outcome(createApi(url).tts(speech))).toBe('ok');
  });

  test('servers that share a store share the count', async () => {
    const [one, two] = [
      await serveWithTwoOf('guessesByEmailAndNetwork'),
      await serveWithTwoOf('guessesByEmailAndNetwork'),
    ];
    const guess = ({ api }) => outcome(api.login({ email: one.email, password: 'wrong' }));
    expect([await guess(one), await guess(two), await guess(one)]).toEqual([
      'wrongCredentials',
      'wrongCredentials',
      'rateLimited',
    ]);
  });

  test.each([
    [['192.0.2.1', '198.51.100.7, 192.0.2.1:5123', '::ffff:192.0.2.1']],
    [['2001:db8::1', '[2001:db8::2]:5123', '2001:db8:0:0:ffff::3']],
    [['10.0.0.5', '192.0.2.1, 10.0.0.5', '192.0.2.2, 10.0.0.5']],
  ])('behind a proxy, with nothing set, %j are one caller and the owner is another', async (addresses) => {
    const server = await serveWithTwoOf('guessesByEmailAndNetwork');
    expect(await guessesFrom(server, addresses)).toEqual([401, 401, 429]);
    expect(await guessesFrom(server, ['2001:db8:0:1::1'], PASSWORD)).toEqual([200]);
  });

  test.each([
    [undefined, '', [401, 401, 401], 0],
    [0, '', [401, 401, 429], 1],
    [undefined, ', 10.0.0.2', [401, 401, 429], 1],
    [2, ', 10.0.0.2', [401, 401, 401], 0],
  ])(
    'with TRUST_PROXY %s and callers forwarded as "address%s", the log says if they share a limit',
    async (proxies, hops, statuses, warnings) => {
      const lines = [];
      const log = createLog('warn', { write: (line) => lines.push(line) });
      const server = await serveWithTwoOf('guessesByEmailAndNetwork', { proxies, log });
      expect(
        await guessesFrom(
          server,
          [1, 2, 3].map((host) => `192.0.2.${host}${hops}`),
        ),
      ).toEqual(statuses);
      expect(lines.filter((line) => line.includes('TRUST_PROXY'))).toHaveLength(warnings);
    },
  );
});
