import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { failureOf } from '@/services/api';
import { MAX_TRAINING_TOPIC } from '@/types/api';
import { settle } from '@test/fakes/clock';
import { startRuntime } from '@test/runtime';
import { startServer, type TestServer } from '@test/server';

type App = Awaited<ReturnType<typeof startRuntime>>;

const FIELDS = { preferredDate: '2027-01-20', topic: 'Two switches', contact: 'carer@example.com' };

let server: TestServer;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

async function open(surroundings = {}) {
  const app = await startRuntime({ api: server.api, ...surroundings });
  await app.help.trainingRequests.load();
  return { app, ...app.help.trainingRequests, state: app.help.trainingRequests.store.getState };
}

async function restart({ close, device, clock }: App) {
  await close();
  return open({ device, clock });
}

const received = () => server.store.trainingRequests.list();

test('a draft is kept as it is written, and is there after a restart', async () => {
  const { app, change } = await open();
  await change({ topic: 'Half a sent' });
  const { state } = await restart(app);
  expect(state().current).toMatchObject({ topic: 'Half a sent', preferredDate: null, status: 'draft' });
  expect(await received()).toEqual([]);
});

test('a failed request outlasts a restart, and resending books it once', async () => {
  const first = await open();
  await first.change(FIELDS);
  await server.setFault('drop-reply');
  expect(await first.send().catch(failureOf)).toBe('noConnection');
  expect(first.state()).toMatchObject({ current: { status: 'failed' }, sent: [], sending: false });

  await server.setFault('none');
  const second = await restart(first.app);
  expect(second.state().current).toMatchObject({ ...FIELDS, status: 'failed' });
  await second.send();
  expect(second.state()).toMatchObject({ current: { status: 'sent' }, sent: [FIELDS] });
  expect(await received()).toMatchObject([{ ...FIELDS, accountId: null }]);

  const { state } = await restart(second.app);
  expect(state()).toMatchObject({ current: { topic: '', status: 'draft' }, sent: [FIELDS] });
});

test('a request resent with a new date after a lost reply is booked once', async () => {
  const { change, send } = await open();
  await change(FIELDS);
  await server.setFault('drop-reply');
  await send().catch(failureOf);
  await server.setFault('none');
  await change({ preferredDate: '2027-01-21' });
  await send();
  expect(await received()).toMatchObject([{ preferredDate: '2027-01-21' }]);
});

test('a request on its way cannot change or go twice, and closing the app leaves it to be resent', async () => {
  let calls = 0;
  const bookTraining = () => new Promise(() => calls++);
  const { app, change, send } = await open({ api: { ...server.api, bookTraining } });
  await change(FIELDS);
  void send();
  await send();
  await change({ topic: 'Something else' });
  await settle();
  expect(calls).toBe(1);
  expect((await restart(app)).state().current).toMatchObject({ ...FIELDS, status: 'failed' });
});

test('a sent request stays as it was, and the next one starts with its address', async () => {
  const { change, send, startAnother, state } = await open();
  await change(FIELDS);
  await send();
  await change({ topic: 'Too late' });
  startAnother();
  await change({ topic: 'Voices', preferredDate: '2027-02-01' });
  await send();
  expect(state().sent).toMatchObject([{ topic: 'Voices', contact: FIELDS.contact }, FIELDS]);
});

test('an account needs no address, until the server signs it out', async () => {
  const { app, change, check, send, startAnother, state } = await open();
  await app.account.signIn(await server.signUp('me@example.com'), 'a password');
  const fields = { ...FIELDS, contact: '' };
  await change(fields);
  await send();
  expect(await received()).toMatchObject([{ contact: 'me@example.com', accountId: expect.any(String) }]);
  expect(state().current?.contact).toBe('me@example.com');

  startAnother();
  await change(fields);
  await server.setFault('401');
  expect(await send().catch(failureOf)).toBe('signedOut');
  expect(state().current).toMatchObject({ ...fields, status: 'failed' });
  expect(check(fields).problems).toEqual({ contact: 'badEmail' });
});

test.each([
  ['preferredDate', null],
  ['preferredDate', '2027-01-13'],
  ['topic', '  '],
  ['topic', 'x'.repeat(MAX_TRAINING_TOPIC + 1)],
  ['contact', 'nobody'],
])('a request with a bad %s stays a draft', async (name, value) => {
  const { change, check, send, state } = await open();
  const fields = { ...FIELDS, [name]: value };
  await change(fields);
  await send();
  expect(Object.keys(check(fields).problems)).toEqual([name]);
  expect(state().current).toMatchObject({ ...fields, status: 'draft' });
  expect(await received()).toEqual([]);
});

test('a day that has passed while the draft waited is asked for again', async () => {
  const { app, check } = await open();
  expect(check(FIELDS).problems).toEqual({});
  await app.clock.advance(7 * millisecondsInDay);
  expect(check(FIELDS).problems).toHaveProperty('preferredDate');
});
