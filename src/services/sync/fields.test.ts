import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { putRecords } from '@/db/repos/records';
import { apiError } from '@/services/api';
import { restoring, stillLost } from '@/services/library';
import { deletionsIn } from '@/services/webPlatform';
import { photo, recording, startWorld } from '@test/sync';

/** A communicator and a supporter who both have the phrase. Each step comes a second after the last. */
async function startSupporting() {
  const world = await startWorld();
  const phone = await world.signedInPhone();
  const id = await phone.add('I take 5 mg');
  await phone.sync();
  const supporter = await world.supporter();
  async function inTurn(...steps) {
    for (const step of steps) {
      world.pass(1000);
      await step();
    }
  }
  return { ...world, phone, id, supporter, openAgain: world.supporter, inTurn };
}

const lostOn = ({ library }) =>
  stillLost(deletionsIn(library.store.getState()), library.store.getState()).flat();

describe('a supporter and the communicator change one phrase', () => {
  test('moving the tile leaves the corrected dose and its recording', async () => {
    const { phone, id, supporter, inTurn } = await startSupporting();
    const audioKey = await supporter.media.add(recording(80));
    await inTurn(
      () => supporter.edit(id, { text: 'I take 10 mg', audioKey }),
      () => phone.edit(id, { order: 7 }),
      phone.sync,
      supporter.refresh,
    );
    for (const side of [phone, supporter])
      expect(side.phrase(id)).toMatchObject({ text: 'I take 10 mg', audioKey, order: 7 });
    expect([phone.state().overruled, supporter.notice()]).toEqual([0, undefined]);
  });

  test.each([
    [{ order: 7 }, true],
    [{ text: 'I take 20 mg' }, false],
  ])('after a deletion, %o leaves it deleted: %s', async (fields, deleted) => {
    const { phone, id, supporter, inTurn } = await startSupporting();
    await inTurn(
      () => supporter.edit(id, { deleted: true }),
      () => phone.edit(id, fields),
      phone.sync,
      supporter.refresh,
    );
    expect([phone.phrase(id).deleted, supporter.phrase(id).deleted, phone.state().unsent]).toEqual([
      deleted,
      deleted,
      0,
    ]);
  });

  test('a supporter whose words lose is told, even on a later visit, and can restore them', async () => {
    const { phone, id, supporter, openAgain, inTurn } = await startSupporting();
    await inTurn(
      () => supporter.edit(id, { text: 'I take 10 mg' }),
      () => phone.edit(id, { text: 'I take 5 mg daily' }),
      phone.sync,
      supporter.refresh,
    );
    const later = await openAgain();
    for (const page of [supporter, later]) expect(page.notice()).toContain('replaced by a later one');

    const overruled = lostOn(later).filter(({ lost }) => lost === 'overruled');
    await inTurn(
      () => later.library.save(restoring(overruled, later.library.store.getState(), randomUUID)),
      phone.sync,
    );
    expect([phone.texts(), (await openAgain()).notice()]).toEqual([['I take 10 mg'], undefined]);
  });

  test('a recording that a supporter replaces before any device has it can be restored', async () => {
    const { phone, id, supporter, inTurn } = await startSupporting();
    const [first, second] = [
      await supporter.media.add(recording(8)),
      await supporter.media.add(recording(9)),
    ];
    await inTurn(
      () => supporter.edit(id, { audioKey: first }),
      () => supporter.edit(id, { audioKey: second }),
      supporter.refresh,
    );
    const { save, store } = supporter.library;
    await inTurn(() => save(restoring(lostOn(supporter), store.getState(), randomUUID)), phone.sync);
    expect([phone.phrase(id).audioKey, await phone.app.media.keys()]).toEqual([first, [first]]);
  });
});

test('a correction that a move left unsent by 1.0.0 undoes can be restored', async () => {
  const { phone, id, server, account, now } = await startSupporting();
  const byRelease1 = (fields, later) => ({
    ...phone.phrase(id),
    ...fields,
    updatedAt: now() + later,
    editId: randomUUID(),
  });
  await server.api.push(account.token, [byRelease1({ text: 'I take 10 mg' }, 1000)]);
  await phone.app.db.write((sql) => putRecords(sql, [byRelease1({ order: 7 }, 2000)], { unsent: true }));
  // That release's server stored no stamps.
  phone.line = async (send, route) => {
    const reply = await send();
    return route === 'pull'
      ? { ...reply, records: reply.records.map(({ edits, ...record }) => record) }
      : reply;
  };
  await phone.restart();
  await phone.sync();
  expect([phone.phrase(id).order, await phone.deletedTexts()]).toEqual([7, ['I take 10 mg']]);
});

describe('settings', () => {
  test('that a supporter and the communicator change side by side all survive', async () => {
    const { phone, supporter, inTurn } = await startSupporting();
    const { library, access } = phone.app;
    await inTurn(
      () => access.adopt({ scanEnabled: true }),
      phone.sync,
      () => supporter.library.saveSettings('profile', { secondaryLang: 'sv' }),
      () => supporter.library.saveSettings('typing', { learningPaused: true }),
      () => supporter.library.saveSettings('access', { debounceMs: 400 }),
      () => library.saveSettings('profile', { speechRate: 0.8 }),
      () => library.saveSettings('typing', { speakAsTyped: 'word' }),
      () => access.adjust('slower'),
      phone.sync,
      supporter.refresh,
    );
    for (const { settings } of [library, supporter.library]) {
      expect(settings('profile')).toMatchObject({ secondaryLang: 'sv', speechRate: 0.8 });
      expect(settings('typing')).toMatchObject({ learningPaused: true, speakAsTyped: 'word' });
      expect(settings('access')).toMatchObject({ debounceMs: 400, intervalMs: 1200 });
    }
  });

  test('at a first sign-in, no default on either side beats a choice on the other', async () => {
    const { supporter, newPhone, account, inTurn } = await startSupporting();
    const fresh = await newPhone();
    const { saveSettings } = fresh.app.library;
    await inTurn(
      () => saveSettings('profile', { primaryLang: 'sv' }, { keepStamp: true }),
      () => supporter.library.saveSettings('profile', { keyboardType: 'numeric10', secondaryLang: 'fi' }),
      () => saveSettings('profile', { speechRate: 0.8 }),
      () => fresh.signIn(account),
      supporter.refresh,
    );
    const chosen = { primaryLang: 'sv', secondaryLang: 'fi', keyboardType: 'numeric10', speechRate: 0.8 };
    for (const { library } of [fresh.app, supporter])
      expect(library.settings('profile')).toMatchObject(chosen);
  });

  test('a carer’s Swedish phone does not change the language that the communicator started in', async () => {
    const { phone, newPhone, account, inTurn } = await startSupporting();
    const carer = await newPhone();
    await carer.app.library.saveSettings('profile', { primaryLang: 'sv' }, { keepStamp: true });
    await inTurn(
      () => phone.app.onboarded.set(true),
      phone.sync,
      () => carer.signIn(account),
      phone.sync,
    );
    expect(phone.app.library.settings('profile').primaryLang).toBe('en');
  });

  test('a carer’s phone that ignores a trial takes scanning from nobody', async () => {
    const { phone, supporter, signedInPhone, inTurn } = await startSupporting();
    await inTurn(() => phone.app.access.adopt({ scanEnabled: true }), phone.sync);
    const carer = await signedInPhone();
    await inTurn(
      () => carer.clock.advance(31_000),
      carer.sync,
      () => supporter.library.saveSettings('access', { intervalMs: 2000, wentBackTo: null }),
      phone.sync,
    );
    expect(carer.app.access.method.getState().options.scanEnabled).toBe(false);
    expect(phone.app.access.method.getState().options).toMatchObject({ scanEnabled: true, intervalMs: 2000 });
  });
});

describe('a note deleted on the device', () => {
  async function withNote(phone) {
    const id = randomUUID();
    const sent = [];
    phone.line = (send, _route, [, body]) => (sent.push(body), send());
    const save = (fields) => phone.app.library.save([{ kind: 'note', id, fields }]);
    await save({ text: 'A private matter' });
    return { id, sent, save };
  }

  test('before the first sign-in is never sent', async () => {
    const { newPhone, account } = await startWorld();
    const phone = await newPhone();
    const { id, sent, save } = await withNote(phone);
    await save({ deleted: true });
    await phone.signIn(account);
    expect(JSON.stringify(sent)).not.toContain(id);
    expect(phone.state().unsent).toBe(0);
  });

  test.each([
    ['between two syncs', () => undefined],
    ['after a push that never arrived', (phone) => phone.sync()],
    ['before a restart', (phone) => phone.restart()],
  ])('%s is never sent, and nor is its drawing', async (_, meanwhile) => {
    const { signedInPhone, onServer, server, account } = await startWorld();
    const phone = await signedInPhone();
    const { id, sent, save } = await withNote(phone);
    const drawingKey = await phone.app.media.add(photo());
    await save({ drawingKey });
    const online = phone.line;
    phone.line = (send, route) => (route === 'pull' ? send() : Promise.reject(apiError('timeout')));
    await meanwhile(phone);
    await save({ deleted: true });
    await meanwhile(phone);
    await phone.atRest();
    phone.line = online;
    await phone.sync();
    expect(sent).not.toEqual([]);
    expect(JSON.stringify([sent, await onServer()])).not.toContain(id);
    expect(await server.api.missingMedia(account.token, [drawingKey])).toEqual([drawingKey]);
    expect(phone.state().unsent).toBe(0);
  });

  test('under one account is not sent to the next', async () => {
    const { signedInPhone, server } = await startWorld();
    const phone = await signedInPhone();
    const { id, sent, save } = await withNote(phone);
    await phone.sync();
    await save({ deleted: true });
    await phone.sync();
    await phone.app.account.signOut();
    sent.length = 0;
    await phone.signIn(await server.signUp(), 'here');
    expect(JSON.stringify(sent)).not.toContain(id);
  });

  test('is deleted on a server that got it, though the reply was lost', async () => {
    const { signedInPhone, onServer } = await startWorld();
    const phone = await signedInPhone();
    const { id, save } = await withNote(phone);
    const online = phone.line;
    phone.line = (send, route) =>
      send().then((reply) => (route === 'push' ? Promise.reject(apiError('timeout')) : reply));
    await phone.sync();
    await save({ deleted: true });
    phone.line = online;
    await phone.sync();
    expect(await onServer()).toMatchObject([{ id, deleted: true, text: '' }]);
  });

  test('leaves no words in its tombstone, and the communicator’s other device can still restore it', async () => {
    const { signedInPhone, onServer, pass } = await startWorld();
    const phone = await signedInPhone();
    const { id, sent, save } = await withNote(phone);
    await phone.sync();
    const tablet = await signedInPhone();
    sent.length = 0;
    await save({ deleted: true });
    for (const device of [phone, tablet]) await device.sync();
    expect(JSON.stringify([sent, await onServer()])).not.toContain('private');

    pass(1000);
    const { list, restore } = tablet.app.phrases.recentlyDeleted;
    await restore(await list());
    for (const device of [tablet, phone]) await device.sync();
    expect(phone.app.library.store.getState().note.get(id)).toMatchObject({
      text: 'A private matter',
      deleted: false,
    });
  });
});
