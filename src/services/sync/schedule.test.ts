import { expect, test } from 'vitest';

import { apiError } from '@/services/api';
import { phrase } from '@test/contract/records';
import { clearLine, startWorld, until } from '@test/sync';

/** Checks that the next sync starts after exactly this long, and waits for it. */
async function expectSyncAfter(phone, ms) {
  await phone.clock.advance(ms - 1);
  await phone.atRest();
  expect(phone.calls).toEqual([]);
  await phone.clock.advance(1);
  await phone.atRest();
  expect(phone.calls.splice(0)).toContain('pull');
}

async function quietPhone() {
  const world = await startWorld();
  const phone = await world.signedInPhone();
  phone.calls = [];
  return { ...world, phone };
}

test('without an account nothing is sent', async () => {
  const phone = await (await startWorld()).newPhone();
  await phone.add('Tea');
  await phone.sync();
  await phone.clock.advance(3_600_000);
  expect(phone.calls).toEqual([]);
  expect(phone.state()).toMatchObject({ userId: null, status: 'signedOut', lastSyncAt: null, unsent: 0 });
});

test('a sync runs just after the start, and lastSyncAt outlives a restart', async () => {
  const { phone, pass, now, account } = await quietPhone();
  await phone.restart();
  expect(phone.state()).toMatchObject({ userId: account.accountId, lastSyncAt: now() });
  pass(5000);
  await expectSyncAfter(phone, 500);
  expect(phone.state().lastSyncAt).toBe(now());
});

test('an edit is shown as unsent, and goes 10 s later however many follow it', async () => {
  const { phone, onServer } = await quietPhone();
  await phone.add('Tea');
  await phone.clock.advance(6000);
  const id = await phone.add('Water');
  await until(() => phone.state().unsent === 2);
  await expectSyncAfter(phone, 4000);
  expect([(await onServer()).length, phone.state().unsent]).toEqual([2, 0]);

  await phone.use(id);
  await phone.clock.advance(60_000);
  expect([phone.calls, phone.state().unsent]).toEqual([[], 0]);
});

test('an open device looks for changes every 2 min without a word, and one in the background does not', async () => {
  const { phone, server, account } = await quietPhone();
  await server.api.push(account.token, [phrase({ text: 'Tea' })]);
  await phone.clock.advance(120_000);
  expect(phone.state().status).toBe('idle');
  await until(() => phone.texts().includes('Tea'));

  await phone.sync();
  phone.calls = [];
  phone.device.foreground.set(false);
  await phone.clock.advance(3_600_000);
  expect(phone.calls).toEqual([]);
});

test('a failure is retried after 30 s, 2 min and then every 10 min, and a success starts that afresh', async () => {
  const { phone, server } = await quietPhone();
  await server.setFault('500');
  await phone.add('Tea');
  for (const ms of [10_000, 30_000, 120_000, 600_000, 600_000]) await expectSyncAfter(phone, ms);
  expect(phone.state()).toMatchObject({ status: 'error', lastError: 'serverError', unsent: 1 });

  await server.setFault('none');
  await expectSyncAfter(phone, 600_000);
  expect(phone.state()).toMatchObject({ status: 'idle', lastError: null, unsent: 0 });

  await server.setFault('drop');
  await phone.add('Water');
  for (const ms of [10_000, 30_000]) await expectSyncAfter(phone, ms);
  expect(phone.state().lastError).toBe('noConnection');
});

test.each(['online', 'foreground'])('a sync runs when the device is %s again', async (signal) => {
  const { phone } = await quietPhone();
  phone.device[signal].set(true);
  phone.device[signal].set(false);
  expect(phone.state().status).toBe('idle');
  phone.device[signal].set(true);
  expect(phone.state().status).toBe('syncing');
  await phone.atRest();
});

test('however often it is asked for, one sync runs at a time, and pulls before it pushes', async () => {
  const { phone } = await quietPhone();
  await phone.add('Tea');
  let open = 0;
  let most = 0;
  phone.line = (send) => {
    most = Math.max(most, ++open);
    return send().finally(() => open--);
  };
  const first = phone.sync();
  await until(() => phone.calls.length > 0);
  await Promise.all([first, phone.sync(), phone.sync(), phone.sync()]);
  expect([most, phone.calls]).toEqual([1, ['pull', 'push', 'pull', 'pull']]);
});

test('a full disk is named, and the page that could not be stored comes again', async () => {
  const { phone, signedInPhone } = await quietPhone();
  const other = await signedInPhone();
  await other.add('Tea');
  await other.sync();

  const connection = await phone.device.sqlite.open('sayleaf.db');
  const { runAsync } = connection;
  connection.runAsync = (sql, params) =>
    sql.includes('INTO records')
      ? Promise.reject(new Error('database or disk is full'))
      : runAsync(sql, params);
  await phone.sync();
  expect([phone.state().lastError, phone.texts()]).toEqual(['full', []]);
  connection.runAsync = runAsync;
  await phone.sync();
  expect(phone.texts()).toEqual(['Tea']);
});

test('a server that never answers holds up neither editing nor speech', async () => {
  const { phone } = await quietPhone();
  let giveUp;
  phone.line = () => new Promise((_resolve, reject) => (giveUp = reject));
  const syncing = phone.sync();
  await until(() => giveUp);

  void phone.app.phrases.say(phone.phrase(await phone.add('Tea')));
  await phone.clock.advance(1000);
  expect(phone.device.sound.said).toMatchObject([{ text: 'Tea' }]);
  phone.line = clearLine;
  giveUp(apiError('timeout'));
  await syncing;
  expect(phone.state()).toMatchObject({ status: 'error', lastError: 'timeout', unsent: 1 });
});
