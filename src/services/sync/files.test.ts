import { expect, test } from 'vitest';

import { apiError } from '@/services/api';
import { DAY, phrase, picture } from '@test/contract/records';
import { clearLine, photo, recording, startWorld, until } from '@test/sync';

async function twoPhones(options) {
  const world = await startWorld(options);
  return { ...world, first: await world.signedInPhone(), second: await world.signedInPhone() };
}

async function addWithPhoto(phone, text, file = photo()) {
  const imageKey = await phone.app.media.add(file);
  return { id: await phone.add(text, { imageKey }), imageKey };
}

test('a photo and a recording go before their phrase, arrive whole, and are sent once', async () => {
  const { first, second } = await twoPhones();
  const files = [photo(), recording(800)];
  const [imageKey, audioKey] = await Promise.all(files.map(first.app.media.add));
  const id = await first.add('Tea', { imageKey, audioKey });
  await first.sync();
  await first.edit(id, { text: 'Coffee' });
  await first.sync();
  expect(first.calls.filter((route) => /putMedia|push/.test(route))).toEqual([
    'putMedia',
    'putMedia',
    'push',
    'push',
  ]);

  const shown = new Set();
  second.app.account.store.subscribe(
    ({ downloads }) => downloads && shown.add(`${downloads.done}/${downloads.total}`),
  );
  await second.sync();
  expect(await Promise.all([imageKey, audioKey].map(second.app.media.read))).toEqual(files);
  expect([...shown, second.state().downloads]).toEqual(['0/2', '1/2', '2/2', null]);

  second.calls = [];
  await second.sync();
  expect(second.calls).toEqual(['pull']);
});

test('a slow upload holds up its own phrase and no other, even one made later', async () => {
  const { first, second, onServer } = await twoPhones();
  let finish;
  first.line = (send, route) =>
    route === 'putMedia' ? new Promise((resolve) => (finish = resolve)).then(send) : send();
  await addWithPhoto(first, 'With a photo');
  await first.add('Before');
  void first.sync();
  await until(() => finish);
  await first.add('During');
  await first.clock.advance(10_000);
  await until(async () => (await onServer()).length === 2 && first.state().unsent === 1);
  await second.sync();
  expect(second.texts()).toEqual(['Before', 'During']);
  expect(first.state()).toMatchObject({ status: 'syncing', uploads: { done: 0, total: 1 } });

  finish();
  await first.atRest();
  await second.sync();
  expect(second.texts()).toContain('With a photo');
});

test('files that always fail do not keep the rest of the queue waiting', async () => {
  const { first, second } = await twoPhones();
  const failing = [(await addWithPhoto(first, 'One')).imageKey, (await addWithPhoto(first, 'Two')).imageKey];
  await addWithPhoto(first, 'Three');
  first.line = (send, _route, [, key]) =>
    failing.includes(key) ? Promise.reject(apiError('timeout')) : send();
  for (const phone of [first, first, second]) await phone.sync();
  expect(second.texts()).toEqual(['Three']);
  expect(first.state()).toMatchObject({ status: 'error', unsent: 2, uploads: null });
});

test('with the account full, the words go without the file, which stays on the device', async () => {
  const { first, second } = await twoPhones({ mediaQuota: 500 });
  const { imageKey } = await addWithPhoto(first, 'Tea', photo(1000));
  await first.sync();
  await second.sync();
  expect(first.state()).toMatchObject({ status: 'idle', unsent: 0, refusedFiles: 1 });
  expect([second.texts(), second.state().awaitedFiles]).toEqual([['Tea'], 1]);

  await first.restart();
  await first.app.media.sweep();
  expect(await first.app.media.keys()).toEqual([imageKey]);
});

test('a file that reaches the server after its record is fetched without anyone asking', async () => {
  const { first, server, account } = await twoPhones();
  const { key, bytes } = picture();
  await server.api.push(account.token, [phrase({ imageKey: key })]);
  await first.sync();
  await server.api.putMedia(account.token, key, bytes);
  await first.clock.advance(30_000);
  await first.atRest();
  expect([await first.app.media.keys(), first.state().awaitedFiles]).toEqual([[key], 0]);
});

test('a damaged download is not kept, and is fetched again', async () => {
  const { first, second } = await twoPhones();
  const { imageKey } = await addWithPhoto(first, 'Tea');
  await first.sync();
  second.line = async (send, route) => (route === 'getMedia' ? photo() : send());
  await second.sync();
  expect([second.texts(), await second.app.media.keys(), second.state().status]).toEqual([
    ['Tea'],
    [],
    'error',
  ]);
  second.line = clearLine;
  await second.sync();
  expect(await second.app.media.keys()).toEqual([imageKey]);
});

test('a file that the server has purged is sent again when it comes back into use', async () => {
  const { first, second, server, pass, now } = await twoPhones();
  const file = photo();
  const { id, imageKey } = await addWithPhoto(first, 'Tea', file);
  await first.sync();
  await first.edit(id, { imageKey: null });
  await first.sync();
  for (let month = 0; month < 2; month++) {
    pass(31 * DAY);
    await server.purge(now());
  }
  await addWithPhoto(first, 'Tea again', file);
  await first.sync();
  await second.sync();
  expect(first.calls.filter((route) => route === 'putMedia')).toHaveLength(2);
  expect(await second.app.media.keys()).toEqual([imageKey]);
});

test('downloads stop short of filling the device, and go on when there is room', async () => {
  const { first, second } = await twoPhones();
  const { imageKey } = await addWithPhoto(first, 'Tea');
  await first.sync();
  second.device.files.disk.free = 1_000_000;
  await second.sync();
  expect([second.texts(), await second.app.media.keys()]).toEqual([['Tea'], []]);
  expect(second.state()).toMatchObject({ status: 'error', lastError: 'full' });

  second.device.files.disk.free = Infinity;
  await second.sync();
  expect(await second.app.media.keys()).toEqual([imageKey]);
});
