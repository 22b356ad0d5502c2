import { expect, test } from 'vitest';

import { PASSWORD } from '@test/server';

import { RATE_LIMITS } from '../../server/http/rateLimits';
import { DAY, NOW, onBothStores, outcome } from './support';

onBothStores('rate limits', (serve) => {
  async function serveWithTwoOf(name, options = {}) {
    const server = await serve({
      rateLimits: { ...RATE_LIMITS, [name]: { max: 2, minutes: 15 } },
      ...options,
    });
    await server.purge(NOW + DAY);
    return server;
  }

  const guessFrom = async ({ raw, email }, address, password = 'wrong') =>
    (await raw('POST', '/auth/login', { body: { email, password }, headers: { 'X-Forwarded-For': address } }))
      .status;

  test.each([
    ['signUpsByNetwork', '/auth/register', { password: PASSWORD }],
    ['signInsByNetwork', '/auth/login', { password: 'wrong' }],
    ['signInsByNetwork', '/auth/recover', { recoveryCode: 'wrong', newPassword: PASSWORD }],
    ['signInsByEmail', '/auth/login', { password: 'wrong' }],
    ['passwordChecksByAccount', '/auth/password', { password: 'wrong', newPassword: PASSWORD }],
    ['passwordChecksByAccount', '/auth/delete', { password: 'wrong' }],
    ['engineCallsByAccount', '/assist', { prompt: 'tea' }],
    ['engineCallsByAccount', '/translate', { text: 'tea', from: 'en', to: 'sv' }],
    ['speechByNetwork', '/tts', { text: 'tea', voiceId: 'stand-in:en' }],
    ['trainingByNetwork', '/training', { preferredDate: '2027-03-15', topic: 'Switches' }],
  ])('%s holds %s back until its window ends', async (name, path, fields) => {
    const { raw, clock, email, token } = await serveWithTwoOf(name);
    const send = () => raw('POST', path, { token, body: { email, ...fields } });
    const limited = (await Promise.all([send(), send(), send()])).filter(({ status }) => status === 429);
    expect(limited.map(({ headers }) => headers.get('Retry-After'))).toEqual(['900']);
    await clock.advance(900_000);
    expect((await send()).status).not.toBe(429);
  });

  test('servers that share a store share the count', async () => {
    const [one, two] = [await serveWithTwoOf('signInsByEmail'), await serveWithTwoOf('signInsByEmail')];
    const guess = ({ api }) => outcome(api.login({ email: one.email, password: 'wrong' }));
    expect([await guess(one), await guess(two), await guess(one)]).toEqual([
      'wrongCredentials',
      'wrongCredentials',
      'rateLimited',
    ]);
  });

  test('with no proxy, a forwarded address is not believed', async () => {
    const server = await serveWithTwoOf('signInsByNetwork');
    for (const address of ['192.0.2.1', '192.0.2.2']) await guessFrom(server, address);
    expect(await guessFrom(server, '192.0.2.3')).toBe(429);
  });

  test.each([
    [['192.0.2.1', '198.51.100.7, 192.0.2.1:5123', '::ffff:192.0.2.1']],
    [['2001:db8::1', '[2001:db8::2]:5123', '2001:db8:0:0:ffff::3']],
  ])('behind a proxy %j are one caller, whose guesses do not lock the owner out', async (addresses) => {
    const server = await serveWithTwoOf('signInsByEmailAndNetwork', { proxies: 1 });
    const statuses = [];
    for (const address of addresses) statuses.push(await guessFrom(server, address));
    expect(statuses).toEqual([401, 401, 429]);
    expect(await guessFrom(server, '2001:db8:0:1::1', PASSWORD)).toBe(200);
  });
});
