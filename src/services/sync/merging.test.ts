import { describe, expect, test } from 'vitest';

import { putUnreadable } from '@/db/repos/sync';
import { apiError } from '@/services/api';
import { DAY, phrase } from '@test/contract/records';
import { clearLine, startWorld } from '@test/sync';

const HOUR = DAY / 24;

/** Two devices that both have the phrases Tea and Water. */
async function twoPhones() {
  const world = await startWorld();
  const first = await world.signedInPhone();
  const tea = await first.add('Tea');
  await first.add('Water');
  await first.sync();
  world.pass(HOUR);
  return { ...world, first, second: await world.signedInPhone(), tea };
}

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

describe('two edits of one phrase', () => {
  test.each(['earlier', 'later'])(
    'the later wins, and the author of the other is told and can restore it, when the %s is sent first',
    async (order) => {
      const { first, second, tea, pass } = await twoPhones();
      await first.edit(tea, { text: 'Green tea' });
      pass(1000);
      await second.edit(tea, { text: 'Black tea' });
      const [sender, finder] = order === 'earlier' ? [first, second] : [second, first];
      await syncInTurn(sender, finder, sender);
      expect([first.texts(), second.texts()]).toEqual(Array(2).fill(['Black tea', 'Water']));

      expect([first.state().overruled, second.state().overruled]).toEqual([1, 0]);
      expect(first.app.notices.store.getState().latest.text).toContain('Recently deleted');

      const { list, restore } = first.app.phrases.recentlyDeleted;
      await restore((await list()).filter(({ lost }) => lost === 'overruled'));
      await syncInTurn(first, second);
      expect(second.texts()).toEqual(['Green tea', 'Water']);
      expect(await second.deletedTexts()).toContain('Black tea');
    },
  );

  test('one after the other are no clash, and nobody is told', async () => {
    const { first, second, tea } = await twoPhones();
    for (const [phone, text] of [
      [first, 'One'],
      [first, 'Two'],
      [second, 'Three'],
    ]) {
      await phone.edit(tea, { text });
      await syncInTurn(phone, first, second);
    }
    expect([first.state().overruled, second.state().overruled]).toEqual([0, 0]);
  });

  test('the second, made while the first is being sent, stays unsent until the next sync', async () => {
    const { first, second, tea } = await twoPhones();
    await first.edit(tea, { text: 'One' });
    first.line = async (send, route) =>
      route === 'push' ? first.edit(tea, { text: 'Two' }).then(send) : send();
    await first.sync();
    expect([first.phrase(tea).text, first.state().unsent]).toEqual(['Two', 1]);
    first.line = clearLine;
    await syncInTurn(first, second);
    expect([second.phrase(tea).text, first.state().overruled]).toEqual(['Two', 0]);
  });
});

describe('a clock that has jumped a day ahead', () => {
  test('does not beat an edit made later', async () => {
    const { first, second, tea, pass } = await twoPhones();
    first.skew = DAY;
    await first.edit(tea, { text: 'Earlier' });
    pass(HOUR);
    await second.edit(tea, { text: 'Later' });
    pass(HOUR);
    await syncInTurn(first, second, first);
    expect(first.phrase(tea).text).toBe('Later');
  });

  test('and then a year still sends its edit', async () => {
    const { first, second, tea } = await twoPhones();
    first.skew = DAY;
    await first.edit(tea, { text: 'Coffee' });
    first.skew = 365 * DAY;
    await syncInTurn(first, second);
    expect(second.phrase(tea).text).toBe('Coffee');
  });
});

test('use counts merge by maximum, and a use beats no edit', async () => {
  const { first, second, tea, pass } = await twoPhones();
  await first.use(tea);
  await first.edit(tea, { text: 'Coffee' });
  pass(HOUR);
  for (let use = 0; use < 3; use++) await second.use(tea);
  await syncInTurn(first, second, first);
  for (const phone of [first, second])
    expect(phone.phrase(tea)).toMatchObject({ text: 'Coffee', useCount: 3 });
});

test.each([0, 31])(
  'a phrase deleted elsewhere %i days ago is not revived by a use or a move, and can be restored',
  async (days) => {
    const { first, second, tea, pass, now, server } = await twoPhones();
    await first.edit(tea, { deleted: true });
    await first.sync();
    pass(days * DAY);
    await server.purge(now());
    await second.use(tea);
    await second.edit(tea, { order: 7 });
    await syncInTurn(second, first);
    expect([first.texts(), second.texts()]).toEqual([['Water'], ['Water']]);

    const { recentlyDeleted } = second.app.phrases;
    await recentlyDeleted.restore((await recentlyDeleted.list())[0]);
    pass(1000);
    await syncInTurn(second, first);
    expect(first.texts()).toEqual(['Tea', 'Water']);
  },
);

test('a tombstone is kept for 30 days, and longer while it is unsent', async () => {
  const { first, tea, pass } = await twoPhones();
  await first.edit(tea, { deleted: true });
  await first.sync();
  const unsent = await first.add('Milk', { deleted: true });
  async function keptAfter(days) {
    pass(days * DAY);
    first.line = () => Promise.reject(apiError('noConnection'));
    await first.restart();
    await first.clock.advance(50_000);
    return [tea, unsent].map((id) => first.phrase(id) !== undefined);
  }
  expect(await keptAfter(29)).toEqual([true, true]);
  await keptAfter(2);
  // The date is believed once it has stood for a day.
  expect(await keptAfter(1)).toEqual([false, true]);
});

test('an empty reply from the server deletes nothing', async () => {
  const { first } = await twoPhones();
  first.line = async (send, route) =>
    route === 'pull' ? { ...(await send()), records: [], reset: true } : send();
  await first.sync();
  expect(first.texts()).toEqual(['Tea', 'Water']);
});

test('a server restored from a backup gets back what it lost, even from the very last push', async () => {
  const world = await startWorld();
  const phone = await world.signedInPhone();
  const tea = await phone.add('Tea');
  await phone.sync();

  // A second server stands for the backup. Its generation is left out, as a real one's would not differ.
  const backup = await startWorld();
  await backup.server.api.push(backup.account.token, await world.onServer());
  world.pass(1000);
  await phone.edit(tea, { text: 'Coffee' });
  await phone.add('Water');
  await phone.sync();

  backup.pass(2000);
  phone.line = (_send, route, [, body]) =>
    backup.server.api[route](backup.account.token, route === 'pull' ? { since: body.since } : body);
  await phone.sync();
  expect((await backup.onServer()).map(({ text }) => text).sort()).toEqual(['Coffee', 'Water']);
  expect([phone.texts(), await phone.deletedTexts()]).toEqual([['Coffee', 'Water'], ['Tea']]);
});

test.each([200_000, 600_000])(
  'a refused record of %i bytes stays here, is shown, and blocks no other',
  async (size) => {
    const { first, second } = await twoPhones();
    await first.add('Huge', { extra: 'x'.repeat(size) });
    await first.add('Milk');
    await syncInTurn(first, second);
    expect(first.state()).toMatchObject({ status: 'idle', unsent: 1, refused: 1, recordsFull: false });
    expect(first.texts()).toContain('Huge');
    expect(second.texts()).toEqual(['Milk', 'Tea', 'Water']);
  },
);

test('short edits of records that are too large to be read together still arrive', async () => {
  const { first, onServer } = await twoPhones();
  for (let count = 0; count < 20; count++) await first.add('Long', { extra: 'x'.repeat(120_000) });
  await first.sync();
  for (const { id } of first.phrases()) await first.edit(id, { extra: '' });
  await first.sync();
  expect((await onServer()).filter(({ extra }) => extra === '')).toHaveLength(22);
});

test('a full account is named as the reason for a refusal', async () => {
  const phone = await (await startWorld({ recordQuota: 100 })).signedInPhone();
  await phone.add('Tea');
  await phone.sync();
  expect(phone.state()).toMatchObject({ status: 'idle', unsent: 1, recordsFull: true });
});

describe('from a newer app', () => {
  test('an unknown field survives an edit here', async () => {
    const { first, server, account, onServer } = await twoPhones();
    const newer = phrase({ gesture: 'nod' });
    await server.api.push(account.token, [newer]);
    await first.sync();
    await first.edit(newer.id, { text: 'Yes' });
    await first.sync();
    expect((await onServer()).at(-1)).toMatchObject({ text: 'Yes', gesture: 'nod' });
  });

  test('a record that cannot be read is counted, and left as it is on both sides', async () => {
    const { first, tea, server, account, now } = await twoPhones();
    const newer = { ...first.phrase(tea), lang: 'tlh', updatedAt: now(), editId: 'newer' };
    await server.store.records.update(account.accountId, [`phrase/${tea}`], now(), () => [newer]);
    await first.use(tea);
    await first.add('Milk');
    await first.sync();
    expect(first.state()).toMatchObject({ status: 'idle', unsent: 0, unreadable: 1 });
    expect(first.texts()).toEqual(['Milk', 'Tea', 'Water']);
    expect((await server.api.pull(account.token, {})).unreadable).toMatchObject([{ lang: 'tlh' }]);
  });

  test('a record that was set aside appears once the app can read it', async () => {
    const { first } = await twoPhones();
    await first.app.db.write((sql) => putUnreadable(sql, [phrase({ text: 'At last' })]));
    await first.sync();
    expect([first.texts(), first.state().unreadable]).toEqual([['At last', 'Tea', 'Water'], 0]);
  });
});

test('onboarding choices fill a gap in the account, and replace nothing', async () => {
  const { first, newPhone, account } = await twoPhones();
  await first.app.library.saveSettings('profile', { primaryLang: 'sv' });
  await first.sync();
  const fresh = await newPhone();
  await fresh.app.library.saveSettings('profile', { primaryLang: 'de' }, { keepStamp: true });
  await fresh.app.library.saveSettings('appearance', { theme: 'dark' }, { keepStamp: true });
  await fresh.signIn(account);
  await first.sync();
  expect(fresh.asked).toEqual([]);
  for (const { app } of [first, fresh]) {
    expect([app.library.settings('profile').primaryLang, app.library.settings('appearance').theme]).toEqual([
      'sv',
      'dark',
    ]);
  }
});

test('a remote change of access method is a trial, and the supporter hears that it went back', async () => {
  const { first, server, account, now, onServer } = await twoPhones();
  const { access, library } = first.app;
  const scanning = { ...library.settings('access'), scanEnabled: true, updatedAt: now(), editId: 'remote' };
  await server.api.push(account.token, [scanning]);
  await first.sync();
  expect(access.method.getState().options.scanEnabled).toBe(true);
  expect(access.trial.getState()).not.toBeNull();

  await first.clock.advance(40_000);
  await first.atRest();
  expect(access.method.getState().options.scanEnabled).toBe(false);
  expect((await onServer()).at(-1)).toMatchObject({ scanEnabled: true, wentBackFrom: { scanEnabled: true } });
});

test('history, the PIN, the active language and a Bluetooth keyboard stay on the device', async () => {
  const { first, second } = await twoPhones();
  const sent = [];
  first.line = (send, _route, [, body]) => (sent.push(body), send());
  const { library, history, lock, languages, keyboardType } = first.app;
  await library.saveSettings('profile', { secondaryLang: 'sv' });
  await history.add('A private matter', 'en');
  await lock.setPin('2468');
  await keyboardType.set('bluetooth');
  languages.toggle();
  await syncInTurn(first, second);

  for (const secret of ['private', 'bluetooth', await first.device.secrets.get('sayleaf.pin')]) {
    expect(JSON.stringify(sent)).not.toContain(secret);
  }
  expect(second.app.languages.store.getState()).toEqual({ active: 'en', other: 'sv' });
});
