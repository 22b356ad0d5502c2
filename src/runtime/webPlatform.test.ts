import { resolveObjectURL } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { apiError } from '@/services/api';
import { living, restoring, stillLost } from '@/services/library';
import { blankPhrase, boardOf, deletingCategory } from '@/services/phrases';
import { deletionsIn } from '@/services/webPlatform';
import { UNSORTED_ID } from '@/types/records';
import { pullAll } from '@test/contract/records';
import { fakeClock } from '@test/fakes/clock';
import { fakeDevice } from '@test/fakes/device';
import { clip } from '@test/packages';
import { PASSWORD, startServer, type TestServer } from '@test/server';

import { createShell } from './shell';
import { createWebPlatform } from './webPlatform';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterEach(() => server.setFault('none'));
afterAll(() => server.close());

const DAY_MS = 86_400_000;
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000 });

const phrase = (fields = {}) => ({
  ...blankPhrase(randomUUID(), UNSORTED_ID, 'en', 'Tea'),
  ...fields,
  updatedAt: Date.now(),
  editId: randomUUID(),
});

/** A supporter whose clock is a year fast, signed in to an account that holds one phrase. */
async function startManaging() {
  const { email, token } = await server.signUp();
  const tea = phrase();
  const onDevice = (...records) => server.api.push(token, records);
  await onDevice(tea);

  const clock = fakeClock(Date.now() + 365 * DAY_MS);
  const api = { ...server.api };
  const shell = createShell({ clock, device: fakeDevice(clock), api });
  const supporter = createWebPlatform(shell);
  const signIn = async (password = PASSWORD) => {
    const reply = await server.api.login({ email, password });
    await supporter.signIn(reply);
    return reply;
  };
  const { token: ownToken } = await signIn();
  const account = supporter.store.getState().account!;
  const { refresh } = account;
  await refresh();

  return {
    ...{ shell, api, supporter, account, tea, token, ownToken, signIn, refresh, onDevice },
    edit: (text: string) => account.library.save([{ kind: 'phrase', id: tea.id, fields: { text } }]),
    shown: () => living(account.library.store.getState().phrase),
    onServer: async () => (await pullAll(server.api, token)).records.filter(({ copyOf }) => !copyOf),
  };
}

test('a save keeps what the device has changed meanwhile, and is stamped by the server’s clock', async () => {
  const { tea, onDevice, edit, onServer } = await startManaging();
  await onDevice({ ...tea, updatedAt: tea.updatedAt + 60_000, label: 'Cuppa', useCount: 4 });
  await edit('Green tea');
  expect(await onServer()).toMatchObject([{ text: 'Green tea', label: 'Cuppa', useCount: 4 }]);
});

test('a save that loses to an edit of the same moment says so, and wins when it is made again', async () => {
  const { api, tea, onDevice, edit, shown, onServer } = await startManaging();
  vi.spyOn(api, 'save').mockImplementationOnce(async (...call) => {
    await onDevice({ ...tea, updatedAt: Date.now() + 60_000, text: 'Coffee' });
    return server.api.save(...call);
  });
  await expect(edit('Green tea')).rejects.toThrow('editedElsewhere');
  expect(shown()[0].text).not.toBe('Green tea');
  await edit('Green tea');
  expect(await onServer()).toMatchObject([{ text: 'Green tea' }]);
});

test('a lost reply is asked for again, and a save that fails changes nothing', async () => {
  const { api, edit, shown } = await startManaging();
  vi.spyOn(api, 'save').mockImplementationOnce(async (...call) => {
    await server.api.save(...call);
    throw apiError('noConnection');
  });
  await edit('Green tea');
  await server.setFault('500');
  await expect(edit('Coffee')).rejects.toThrow('serverError');
  expect(shown()).toMatchObject([{ text: 'Green tea' }]);
});

const adding = (length: number, categoryId = UNSORTED_ID) =>
  Array.from({ length }, () => ({ kind: 'phrase', id: randomUUID(), fields: phrase({ categoryId }) }));

test('a save of 1,200 phrases that loses the connection half way leaves none, and can be made again', async () => {
  const { api, account, refresh, shown, onServer } = await startManaging();
  const line = vi
    .spyOn(api, 'save')
    .mockImplementationOnce(server.api.save)
    .mockRejectedValue(apiError('timeout'));
  const changes = adding(1200);
  await expect(account.library.save(changes)).rejects.toThrow('timeout');
  expect(await onServer()).toHaveLength(1);
  line.mockRestore();
  await account.library.save(changes);
  await refresh();
  expect([shown().length, (await onServer()).length]).toEqual([1201, 1201]);
});

test('a deleted category comes back with its phrases, and what the device deleted is not listed', async () => {
  const { account, tea, onDevice, onServer } = await startManaging();
  const { save, store } = account.library;
  await onDevice({ ...tea, updatedAt: tea.updatedAt + 1, deleted: true });
  const id = randomUUID();
  await save([
    { kind: 'category', id, fields: { name: 'Food', color: '#F8E9A0', order: 0 } },
    ...adding(2, id),
  ]);
  await save(deletingCategory(boardOf(store.getState())[0], 'delete'));

  const deletions = stillLost(deletionsIn(store.getState()), store.getState());
  expect(deletions.map((group) => group.map(({ record }) => record))).toMatchObject([
    [{ name: 'Food' }, { categoryId: id }, { categoryId: id }],
  ]);
  await save(restoring(deletions[0], store.getState(), randomUUID));
  expect((await onServer()).filter(({ deleted }) => deleted)).toMatchObject([{ id: tea.id }]);
});

test('a record that only a newer page can read is never saved over', async () => {
  const { api, account, onServer } = await startManaging();
  vi.spyOn(api, 'pull').mockImplementationOnce(async (...call) => ({
    ...(await server.api.pull(...call)),
    unreadable: [{ kind: 'access', id: 'access' }],
  }));
  await expect(account.library.saveSettings('access', { holdMs: 500 })).rejects.toThrow('pageTooOld');
  expect(await onServer()).toHaveLength(1);
});

test('a refresh brings every page, and drops a phrase whose tombstone has been purged', async () => {
  const { tea, onDevice, refresh, shown } = await startManaging();
  await onDevice({ ...tea, updatedAt: tea.updatedAt + 1, deleted: true });
  await server.purge(Date.now() + 31 * DAY_MS);
  for (const length of [500, 20]) await onDevice(...Array.from({ length }, () => phrase()));
  await refresh();
  expect(shown()).toHaveLength(520);
});

test('after a 401 a save waits for the new sign-in, and then goes through', async () => {
  const { supporter, account, token, signIn, edit, onServer } = await startManaging();
  await server.api.changePassword(token, { password: PASSWORD, newPassword: 'another password' });
  const saving = edit('Green tea');
  await eventually(() => expect(account.expired.getState()).toBe(true));
  await signIn('another password');
  await saving;
  expect(supporter.store.getState().account).toBe(account);
  expect(await onServer()).toMatchObject([{ text: 'Green tea' }]);
});

test('a waiting save never goes to a different account that signs in', async () => {
  const { supporter, account, ownToken, edit } = await startManaging();
  await server.api.logout(ownToken);
  const saving = Promise.allSettled([edit('Private words')]);
  await eventually(() => expect(account.expired.getState()).toBe(true));
  const other = await server.signUp();
  await supporter.signIn(other);
  expect(await saving).toMatchObject([{ status: 'rejected' }]);
  expect((await server.api.pull(other.token, {})).records).toEqual([]);
});

test('a recording is fetched once when asked for, or as soon as the device has sent it', async () => {
  const { shell, api, account, token, refresh } = await startManaging();
  const bytes = clip('late');
  const key = await shell.device.crypto.sha256(bytes);
  const arrived = vi.fn();
  account.media.onAdded(arrived);
  expect([await account.media.uri(key), await account.media.read(key)]).toEqual([null, null]);

  await server.api.putMedia(token, key, bytes);
  await refresh();
  await eventually(() => expect(arrived).toHaveBeenCalledWith(key));
  const downloads = vi.spyOn(api, 'getMedia');
  const [address] = await Promise.all([account.media.uri(key), account.media.uri(key)]);
  expect(await account.media.uri(key)).toBe(address);
  expect(resolveObjectURL(address!)?.size).toBe(bytes.length);
  expect(downloads).toHaveBeenCalledOnce();
});

test('signing out revokes its own token alone, frees the files and signs the other tabs out', async () => {
  const { shell, supporter, account, ownToken, onServer } = await startManaging();
  const address = await account.media.uri(await account.media.add({ bytes: clip(1), type: 'audio/wav' }));
  const otherTab = createWebPlatform(shell);
  await otherTab.open();
  const { queries, changesQuery } = otherTab.store.getState().account!;

  await supporter.signOut();
  expect(resolveObjectURL(address!)).toBeUndefined();
  await expect(server.api.pull(ownToken, {})).rejects.toThrow('signedOut');
  expect(await onServer()).toHaveLength(1);
  await queries.query(changesQuery).catch(() => undefined);
  expect([supporter, otherTab].map(({ store }) => store.getState().account)).toEqual([null, null]);
});

/** A supporter with an empty account of their own, signed in, who supports Room 4 and Room 10. */
async function startSupporting() {
  const own = await server.signUp();
  const rooms = [await server.signUp(), await server.signUp()];
  for (const [index, name] of ['Room 4', 'Room 10'].entries()) {
    await server.api.push(rooms[index].token, [phrase({ text: name })]);
    const { code } = await server.api.invite(rooms[index].token, { seesNotes: false });
    await server.api.acceptInvitation(own.token, { code, name });
  }
  const clock = fakeClock();
  const shell = createShell({ clock, device: fakeDevice(clock), api: server.api });
  const platform = createWebPlatform(shell);
  await platform.open();
  await platform.signIn(own);
  async function textsIn({ store }) {
    const { refresh, library } = store.getState().account;
    await refresh();
    return living(library.store.getState().phrase).map(({ text }) => text);
  }
  return { own, rooms, shell, platform, textsIn };
}

test('a supporter starts on their first person, and a reload stays with the one last chosen', async () => {
  const { rooms, shell, platform, textsIn } = await startSupporting();
  expect(await textsIn(platform)).toEqual(['Room 4']);
  await platform.choose(rooms[1].accountId);
  const reloaded = createWebPlatform(shell);
  await reloaded.open();
  expect(await textsIn(reloaded)).toEqual(['Room 10']);
});

test('a workspace opened beside the one on show saves to its own person alone', async () => {
  const { own, rooms, platform, textsIn } = await startSupporting();
  const beside = platform.openWorkspace(rooms[1].accountId);
  const audioKey = await beside.media.add({ bytes: clip(1), type: 'audio/wav' });
  const { kind, id, updatedAt, editId, ...fields } = phrase({ audioKey });
  await beside.library.save([{ kind, id, fields }]);
  beside.close();

  expect(await textsIn(platform)).toEqual(['Room 4']);
  expect((await server.api.pull(own.token, {})).records).toEqual([]);
  expect((await server.api.pull(rooms[1].token, {})).records).toMatchObject([{}, { audioKey }]);
  expect(await server.api.missingMedia(rooms[1].token, [audioKey])).toEqual([]);
});

test('when access ends, the next call closes that person and says why', async () => {
  const { own, rooms, shell, platform, textsIn } = await startSupporting();
  await platform.refreshPeople();
  const { library } = platform.store.getState().account!;
  await textsIn(platform);
  await server.api.endAccess(rooms[0].token, own.accountId);
  await expect(textsIn(platform)).rejects.toThrow('noAccess');
  await eventually(() =>
    expect(shell.dialogs.store.getState().open).toMatchObject([{ body: expect.stringContaining('Room 4') }]),
  );
  expect(await textsIn(platform)).toEqual(['Room 10']);
  await expect(library.saveSettings('appearance', { theme: 'dark' })).rejects.toThrow('noAccess');
});

test('it opens in the first of the browser’s languages that Sayleaf has, and opens no database', async () => {
  const clock = fakeClock();
  const device = { ...fakeDevice(clock), locales: () => ['is-IS', 'sv-SE', 'en'] };
  const databases = vi.spyOn(device.sqlite, 'open');
  const shell = createShell({ clock, device, api: server.api });
  const supporter = createWebPlatform(shell);
  await supporter.open();
  await supporter.signIn(await server.signUp());
  await supporter.store.getState().account!.library.saveSettings('profile', { primaryLang: 'ar' });
  expect(shell.i18n.language).toBe('sv');
  expect(databases).not.toHaveBeenCalled();
});
