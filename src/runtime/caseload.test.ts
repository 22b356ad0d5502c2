import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { apiError } from '@/services/api';
import { living, restoring, stillLost } from '@/services/library';
import { blankCategory, blankPhrase, boardOf, deletingCategory, savingPhrase } from '@/services/phrases';
import { deletionsIn } from '@/services/webPlatform';
import { createCellEdits } from '@/services/webPlatform/cellEdits';
import { fakeClock } from '@test/fakes/clock';
import { fakeDevice } from '@test/fakes/device';
import { clip } from '@test/packages';
import { startServer, type TestServer } from '@test/server';

import { createShell } from './shell';
import { createWebPlatform } from './webPlatform';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000 });
const category = (name: string, fields = {}) => ({
  ...blankCategory(randomUUID(), '#F8E9A0'),
  name,
  ...fields,
});
const phrase = ({ id }, text: string, fields = {}) => ({
  ...blankPhrase(randomUUID(), id, 'en', text),
  ...fields,
});

/** A supporter of three people. The first is on show, and has Food, with Tea, which is recorded, and Soup. */
async function caseload() {
  const own = await server.signUp();
  const accounts = [await server.signUp(), await server.signUp(), await server.signUp()];
  for (const [index, { token }] of accounts.entries()) {
    const { code } = await server.api.invite(token, { seesNotes: false });
    await server.api.acceptInvitation(own.token, { code, name: `Room ${index + 1}` });
  }
  const clock = fakeClock();
  const [api, device] = [{ ...server.api }, fakeDevice(clock)];
  const shell = createShell({ clock, device, api });
  const platform = createWebPlatform(shell);
  await platform.open();
  await platform.signIn(own);

  const rooms = accounts.map((account) => {
    const workspace = platform.openWorkspace(account.accountId);
    const board = () => workspace.refresh().then(() => boardOf(workspace.library.store.getState()));
    return {
      ...account,
      ...workspace,
      board,
      cellEdits: () => createCellEdits({ ...shell, ...workspace }),
      add: (...records) =>
        workspace.library.save(
          records.map(({ kind, id, ...fields }, order) => ({ kind, id, fields: { ...fields, order } })),
        ),
      change: ({ kind, id }, fields) => workspace.library.save([{ kind, id, fields }]),
      texts: async () =>
        (await board()).map((each) => [each.category?.name, ...each.phrases.map(({ text }) => text)]),
    };
  });
  const [source] = rooms;
  const food = category('Food');
  const audioKey = await source.media.add({ bytes: clip(1), type: 'audio/wav' });
  const [tea, soup] = [phrase(food, 'Tea', { audioKey, useCount: 9, pinOrder: 1 }), phrase(food, 'Soup')];
  await source.add(food, tea, soup);

  async function send(recipients, options = {}, signal?: AbortSignal) {
    const sending = {
      board: await source.board(),
      categoryIds: [food.id],
      recordings: true,
      media: source.media,
      ...options,
    };
    const ids = recipients.map(({ personId }) => personId);
    const outcomes = new Map();
    await platform.send(sending, ids, (id, outcome) => outcomes.set(id, outcome), signal);
    return ids.map((id) => outcomes.get(id));
  }
  return { own, api, clock, device, shell, platform, rooms, source, food, tea, soup, audioKey, send };
}

const added = (count: number, awaited = 0) => ({ added: count, awaited });

describe('sending a category', () => {
  test('gives each person the phrases and their media, but not how the first person uses them', async () => {
    const { rooms, audioKey, send } = await caseload();
    expect(await send(rooms.slice(1))).toEqual([added(2), added(2)]);
    for (const room of rooms.slice(1)) {
      expect(await room.texts()).toEqual([['Food', 'Tea', 'Soup']]);
      expect((await room.board())[0].phrases[0]).toMatchObject({ audioKey, useCount: 0, pinOrder: null });
      expect((await server.api.getMedia(room.token, audioKey)).bytes).toEqual(clip(1));
    }
  });

  test('again adds only what is new, and undoes nothing that the person has changed', async () => {
    const { api, rooms, source, food, tea, soup, send } = await caseload();
    const [, room] = rooms;
    await send([room]);
    await room.change(food, { name: 'Meals' });
    await room.change(tea, { text: 'Green tea' });
    await room.change(soup, { deleted: true });
    await source.add(phrase(food, 'Toast'));
    const uploads = vi.spyOn(api, 'putMedia');
    expect([await send([room]), await send([room])]).toEqual([[added(1)], [added(0)]]);
    expect(await room.texts()).toEqual([['Meals', 'Green tea', 'Toast']]);

    await room.library.save(deletingCategory((await room.board())[0], 'delete'));
    await send([room]);
    expect(await room.texts()).toEqual(await source.texts());
    expect(uploads).not.toHaveBeenCalled();
  });

  test('joins a category of the same name, without the words that it has', async () => {
    const { rooms, send } = await caseload();
    const theirs = category('Food');
    await rooms[1].add(theirs, phrase(theirs, 'Tea', { audioKey: 'b'.repeat(64) }), phrase(theirs, 'Rice'));
    await send([rooms[1]]);
    await send([rooms[1]]);
    expect(await rooms[1].texts()).toEqual([['Food', 'Tea', 'Rice', 'Soup']]);
  });

  test('fails for one person alone, who is left with none of it', async () => {
    const { own, api, rooms, send } = await caseload();
    await server.api.endAccess(rooms[1].token, own.accountId);
    const full = vi.spyOn(api, 'putMedia').mockRejectedValue(apiError('quotaExceeded'));
    expect(await send(rooms.slice(1))).toEqual([
      { error: apiError('noAccess') },
      { error: apiError('quotaExceeded') },
    ]);
    expect(await rooms[2].texts()).toEqual([]);
    full.mockRestore();
    expect(await send(rooms.slice(1))).toEqual([{ error: apiError('noAccess') }, added(2)]);
  });

  test('stops when asked to', async () => {
    const { api, rooms, send } = await caseload();
    const stopping = new AbortController();
    vi.spyOn(api, 'putMedia').mockImplementation(async () => stopping.abort());
    expect(await send([rooms[1]], {}, stopping.signal)).toEqual([{ error: apiError('cancelled') }]);
    expect(await rooms[1].texts()).toEqual([]);
  });

  test('without recordings sends no voice, and a phrase whose file is awaited is left for later', async () => {
    const { rooms, source, food, audioKey, send } = await caseload();
    await source.add(phrase(food, '', { audioKey }), phrase(food, 'Cake', { imageKey: 'a'.repeat(64) }));
    expect(await send([rooms[1]], { recordings: false })).toEqual([added(2, 1)]);
    expect((await rooms[1].board())[0].phrases).toMatchObject([{ audioKey: null }, { text: 'Soup' }]);
    expect(await server.api.missingMedia(rooms[1].token, [audioKey])).toEqual([audioKey]);
  });

  test('keeps positions and links, and leaves no tile that leads nowhere', async () => {
    const { rooms, source, food, soup, send } = await caseload();
    const drinks = category('Drinks');
    const position = { row: 2, column: 1 };
    await source.add(
      drinks,
      phrase(drinks, 'Milk'),
      phrase(food, 'Drinks', { opensCategoryId: drinks.id, opensOnly: true }),
    );
    await source.change(food, { columns: 3, order: -1 });
    await source.change(soup, { opensCategoryId: drinks.id, position });

    await send([rooms[1]]);
    expect(await rooms[1].board()).toMatchObject([
      { category: { columns: 3 }, phrases: [{ text: 'Tea' }, { position, opensCategoryId: null }] },
    ]);
    await send([rooms[2]], { categoryIds: [food.id, drinks.id] });
    expect(await rooms[2].texts()).toEqual(await source.texts());
    expect((await rooms[2].board())[0].phrases).toContainEqual(
      expect.objectContaining({ opensOnly: true, opensCategoryId: drinks.id }),
    );
  });
});

describe('the table', () => {
  test('saves what was typed last, even if that undoes a save that is under way', async () => {
    const { api, source, soup } = await caseload();
    const edits = source.cellEdits();
    const cell = { phrase: soup, field: 'text' } as const;
    vi.spyOn(api, 'save').mockImplementationOnce((...call) => {
      edits.type(cell, ' Soup ');
      return server.api.save(...call);
    });
    edits.type(cell, 'Stew');
    await edits.save(cell);
    expect(await edits.saveAll()).toBe(true);
    expect(await source.texts()).toEqual([['Food', 'Tea', 'Soup']]);
  });

  test.each([
    [true, 'Stew'],
    [false, 'Soup'],
  ])('once it is gone, saves what was being typed only if that is wanted (%s)', async (wanted, saved) => {
    const { source, soup } = await caseload();
    const edits = source.cellEdits();
    edits.type({ phrase: soup, field: 'text' }, 'Stew');
    const ask = vi.fn(async () => wanted);
    await edits.saveLast(ask);
    expect(ask.mock.calls).toMatchObject([[[{ typed: 'Stew' }]]]);
    expect(await source.texts()).toEqual([['Food', 'Tea', saved]]);
  });

  test('keeps what could not be saved, and says why', async () => {
    const { api, source, tea, soup } = await caseload();
    const edits = source.cellEdits();
    vi.spyOn(api, 'save').mockRejectedValueOnce(apiError('timeout'));
    edits.type({ phrase: tea, field: 'label' }, 'Cuppa');
    edits.type({ phrase: soup, field: 'text' }, ' ');
    expect(await edits.saveAll()).toBe(false);
    expect([...edits.store.getState().values()]).toMatchObject([
      { typed: 'Cuppa', failure: { error: apiError('timeout') } },
      { problem: 'textOrRecording' },
    ]);
    edits.discard({ phrase: soup, field: 'text' });
    expect(await edits.saveAll({ again: true })).toBe(true);
    expect((await source.board())[0].phrases).toMatchObject([{ label: 'Cuppa' }, { text: 'Soup' }]);
  });
});

test('a phrase that the device deletes while its form is open is saved, less the recording that is gone', async () => {
  const { source } = await caseload();
  const [opened] = (await source.board())[0].phrases;
  await server.api.push(source.token, [
    { ...opened, deleted: true, updatedAt: Date.now() + 1000, editId: 'device' },
  ]);
  expect(await source.texts()).toEqual([['Food', 'Soup']]);
  await source.library.save(
    savingPhrase(source.library.store.getState(), opened, { ...opened, label: 'Cuppa' }),
  );
  expect((await source.board())[0].phrases).toContainEqual(
    expect.objectContaining({ text: 'Tea', label: 'Cuppa', audioKey: null }),
  );
});

test('a supporter who still has a file can add it again after the device has deleted it', async () => {
  const { source, soup, audioKey } = await caseload();
  const [recorded] = (await source.board())[0].phrases;
  const file = await source.media.read(audioKey);
  await server.api.push(source.token, [
    { ...recorded, deleted: true, updatedAt: Date.now() + 1000, editId: 'device' },
  ]);
  await source.change(soup, { audioKey: await source.media.add(file) });
  expect(await source.media.read(audioKey)).toEqual(file);
});

test('a save that hangs says so after five seconds, until it ends', async () => {
  const { api, clock, source, soup } = await caseload();
  let answer;
  const save = vi.spyOn(api, 'save').mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const saving = source.change(soup, { text: 'Stew' });
  await eventually(() => expect(save).toHaveBeenCalled());
  expect(save.mock.lastCall![2]).toMatchObject({ timeout: 30_000 });
  await clock.advance(4900);
  expect(source.saveHangs.getState()).toBe(false);
  await clock.advance(100);
  expect(source.saveHangs.getState()).toBe(true);
  answer();
  await saving;
  expect(source.saveHangs.getState()).toBe(false);
});

describe('a take', () => {
  async function recording() {
    const setUp = await caseload();
    const { clock, platform, source, food } = setUp;
    const draft = phrase(food, 'Hello');
    const take = await platform.startTake(source, () => draft);
    await clock.advance(2000);
    take.decibels();
    async function lost() {
      await source.refresh();
      const tables = source.library.store.getState();
      return stillLost(deletionsIn(tables), tables).flat();
    }
    return { ...setUp, draft, take, lost };
  }

  test('that a crash cut short is in its person’s Recently deleted at the next visit', async () => {
    const { device, shell, platform, rooms, source, lost } = await recording();
    await platform.choose(rooms[1].personId);
    await createWebPlatform(shell).open();
    await eventually(() =>
      expect(shell.dialogs.store.getState().open).toMatchObject([
        { body: expect.stringMatching(/Room 1.*Recently deleted/) },
      ]),
    );
    await source.library.save(restoring(await lost(), source.library.store.getState(), randomUUID));
    const restored = living(source.library.store.getState().phrase).find(({ text }) => text === 'Hello')!;
    expect(restored.waveform?.ms).toBe(2000);
    expect(await source.media.read(restored.audioKey!)).not.toBeNull();
    expect(device.media.world.remnants.size).toBe(0);
  });

  test('stays in the browser until the server has it, and goes with signing out', async () => {
    const { own, api, device, shell, platform } = await recording();
    const upload = vi.spyOn(api, 'putMedia').mockRejectedValue(apiError('timeout'));
    await createWebPlatform(shell).open();
    await eventually(() => expect(upload).toHaveBeenCalled());
    expect(device.media.world.remnants.size).toBe(1);
    await platform.signOut();
    expect([
      device.media.world.remnants.size,
      await device.secrets.get(`sayleaf.takes.${own.accountId}`),
    ]).toEqual([0, null]);
  });

  test('that is finished is kept before its phrase is saved, and listed once after it is replaced', async () => {
    const { device, source, draft, take, lost } = await recording();
    const audioKey = await source.media.add(await take.stop());
    await take.close({ audioKey });
    await eventually(() => expect(device.media.world.remnants.size).toBe(0));
    expect(await lost()).toMatchObject([{ record: { text: 'Hello', audioKey } }]);
    await source.add({ ...draft, audioKey });
    expect(await lost()).toEqual([]);
    await source.change(draft, { audioKey: null });
    expect(await lost()).toHaveLength(1);
  });
});
