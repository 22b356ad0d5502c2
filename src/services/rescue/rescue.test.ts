import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { putLocalValue } from '@/db/repos/localValues';
import { createBoot } from '@/runtime/boot';
import { createShell } from '@/runtime/shell';
import { turnOn } from '@/services/access';
import { createApi } from '@/services/api';
import { living } from '@/services/library';
import { addCategory, backUp, bring } from '@test/backup';
import { fakeClock, settle } from '@test/fakes/clock';
import { fakeDevice } from '@test/fakes/device';
import { startRuntime } from '@test/runtime';
import { scratchFile } from '@test/scratchFile';
import { fileSqlite } from '@test/sqlite';

const PAGE = 4096;
const MINUTE = 60_000;
const MESSAGES = 600;

/** A switch user's device on real files, with two recordings, some history and a draft. */
async function livedIn() {
  const file = scratchFile('sayleaf.db');
  const clock = fakeClock();
  const device = {
    ...fakeDevice(clock),
    sqlite: fileSqlite(dirname(file)),
    readAsset: () => new Promise(() => {}),
  };
  const boot = createBoot(createShell({ device, clock, api: createApi('') }));
  onTestFinished(boot.close);
  await settle();
  const app = () => boot.store.getState().runtime;
  const { access, history, onboarded, talk } = app();
  await onboarded.set(true);
  const { options, keys } = access.method.getState();
  await access.propose({ options: { ...options, ...turnOn('scanning') }, keys: { ...keys, first: 'KeyA' } });
  access.keep();
  await addCategory(app(), {
    name: 'Mine',
    phrases: [
      { text: 'I love you', audio: 1 },
      { text: 'Sleep well', audio: 2 },
    ],
  });
  const said = (_, at) => ({
    id: randomUUID(),
    text: `Message ${at} of many`,
    lang: 'en',
    spokenAt: at,
    taught: true,
  });
  await history.merge(Array.from({ length: MESSAGES }, said));
  talk.insert('Half a thought');
  await settle();

  const then = (step) => step().then(settle);
  return {
    ...{ app, clock, device, file },
    method: access.method.getState(),
    problem: () => boot.store.getState().problem,
    phrases: () => living(app().library.store.getState().phrase),
    restart: () => then(boot.tryAgain),
    repair: () => then(boot.repair),
    async damage(harm) {
      await boot.close();
      const harmed = harm(readFileSync(file));
      if (harmed) writeFileSync(file, harmed);
      else rmSync(file);
      await then(boot.reopen);
      return harmed;
    },
  };
}

const wipePage = (bytes, page) => bytes.fill(0xff, page * PAGE, (page + 1) * PAGE);
const wipePagesWith =
  (...texts) =>
  (bytes) =>
    texts.reduce((_, text) => wipePage(bytes, Math.floor(bytes.indexOf(text) / PAGE)), bytes);

async function expectAccess({ app, clock, method }) {
  expect(app().access.trial.getState()).toBeNull();
  await clock.advance(5 * MINUTE);
  expect(app().access.method.getState()).toEqual(method);
}

describe.each([
  ['cut to nothing', () => Buffer.alloc(0)],
  ['missing', () => null],
  ['without its header', (bytes) => bytes.fill(0, 0, 100)],
])('a database that is %s', (_, harm) => {
  test('is noticed, and its recordings wait through restarts until they are kept', async () => {
    const phone = await livedIn();
    const recordings = await phone.app().media.keys();
    await phone.damage(harm);
    await phone.restart();
    expect(phone.problem()).toBe('damaged');

    await phone.repair();
    await expectAccess(phone);
    await phone.app().damage.set({ ...phone.app().damage.getState(), told: true });
    await phone.restart();
    await expectAccess(phone);
    expect(phone.app().onboarded.getState()).toBe(true);
    await phone.app().rescue.finish();
    expect(phone.phrases().map(({ audioKey }) => audioKey)).toEqual(recordings);
    expect(phone.app().damage.getState()).toBeNull();
  });
});

test('recordings alone show that data was here, and a backup leaves none of them stray', async () => {
  const phone = await livedIn();
  const backup = await backUp(phone.app());
  const marks = vi.spyOn(phone.device.markers, 'get').mockReturnValue(null);
  await phone.damage(() => null);
  expect(phone.problem()).toBe('damaged');
  marks.mockRestore();
  await phone.repair();
  await bring(phone.app(), backup);
  await phone.app().rescue.finish();
  expect(phone.phrases().map(({ text }) => text)).toEqual(['I love you', 'Sleep well']);
});

test('bad pages in the history cost only their own rows, in a backup and in a repair', async () => {
  const phone = await livedIn();
  await phone.damage(wipePagesWith('Message 100 ', 'Message 400 '));
  const other = await startRuntime();
  await bring(other, await backUp(phone.app()));
  const texts = (await other.history.list()).map(({ text }) => text);
  expect(texts.length).toBeGreaterThan(MESSAGES - 100);
  expect(texts).toEqual(expect.arrayContaining([0, 250, 599].map((at) => `Message ${at} of many`)));
  expect(phone.app().fileDamaged.getState()).toBe(true);

  await phone.repair();
  expect((await phone.app().history.list()).map(({ text }) => text)).toEqual(texts);
  expect([phone.app().damage.getState().lost, phone.phrases().length]).toEqual([['history'], 2]);
  expect(phone.app().talk.current().text).toBe('Half a thought');
});

test('a restore onto a damaged history brings the phrases, and says what it could not store', async () => {
  const phone = await livedIn();
  const backup = await backUp(phone.app());
  await phone
    .app()
    .library.save(phone.phrases().map(({ kind, id }) => ({ kind, id, fields: { deleted: true } })));
  await phone.damage(wipePagesWith('Message 599 '));
  expect(await bring(phone.app(), backup)).toMatchObject({ report: { phrases: 2, personalFailed: true } });
});

test('whichever page is bad, or wherever the file ends, a repair leaves access and every recording', async () => {
  const harms = fc.record({ place: fc.nat(1000), cut: fc.boolean() });
  const property = fc.asyncProperty(harms, async ({ place, cut }) => {
    const phone = await livedIn();
    await phone.damage((bytes) => {
      const page = place % (bytes.length / PAGE);
      return cut ? bytes.subarray(0, page * PAGE) : wipePage(bytes, page);
    });
    await phone.repair();
    await expectAccess(phone);
    await phone.app().rescue.finish();
    expect(await phone.app().db.isDamaged()).toBe(false);
    expect(
      phone
        .phrases()
        .map(({ audioKey }) => audioKey)
        .sort(),
    ).toEqual((await phone.app().media.keys()).sort());
    expect(phone.phrases()).toHaveLength(2);
  });
  const firstPages = [1, 2, 4, 5].map((place) => [{ place, cut: false }]);
  await fc.assert(property, { numRuns: 12, examples: firstPages });
}, 60_000);

test('a file that ends early keeps what came before, and is set aside unchanged for 30 days', async () => {
  const phone = await livedIn();
  const harmed = await phone.damage((bytes) => bytes.subarray(0, bytes.length - 3 * PAGE));
  await phone.repair();
  expect(phone.phrases()).toHaveLength(2);
  for (const days of [1, 30, 1]) {
    expect(readFileSync(phone.file).equals(harmed)).toBe(true);
    await phone.clock.advance(days * 24 * 60 * MINUTE);
    await phone.restart();
    await phone.clock.advance(2 * MINUTE);
  }
  expect(existsSync(phone.file)).toBe(false);
});

test('someone whose profile is lost goes on in the device’s language', async () => {
  const phone = await livedIn();
  phone.device.locales = () => ['sv-SE'];
  await phone.app().library.saveSettings('profile', { primaryLang: 'sv' });
  await phone.damage(wipePagesWith('"primaryLang":"sv"'));
  await phone.repair();
  expect(phone.app().damage.getState().lost).toEqual(['records']);
  expect(phone.app().languages.store.getState().active).toBe('sv');
});

test('after a repair that lost nothing, files that nothing needs are removed again', async () => {
  const phone = await livedIn();
  const recordings = await phone.app().media.keys();
  await phone.app().media.add({ bytes: Uint8Array.of(1), type: 'audio/wav' });
  await phone.repair();
  await phone.app().damage.set({ ...phone.app().damage.getState(), told: true });
  await phone.restart();
  await phone.clock.advance(2 * MINUTE);
  expect(await phone.app().media.keys()).toEqual(recordings);
});

test('a passing failure to open is not called damage, and Try again recovers', async () => {
  const phone = await livedIn();
  vi.spyOn(phone.device.sqlite, 'open').mockRejectedValueOnce(new Error('database is locked'));
  await phone.restart();
  expect(phone.problem()).toBe('broken');
  await phone.restart();
  expect([phone.phrases().length, phone.app().damage.getState()]).toEqual([2, null]);
});

describe('a stored value that fails its schema', () => {
  async function spoiled(table, where, data) {
    const phone = await livedIn();
    await phone.app().db.write((sql) => sql.execAsync(`UPDATE ${table} SET data = ${data} WHERE ${where}`));
    return phone;
  }

  test('keeps the words of a draft, and the user is told', async () => {
    const phone = await spoiled('local_values', `name = 'draft'`, `json_set(data, '$.message.caret', 999)`);
    await phone.restart();
    expect(phone.app().talk.current().text).toBe('Half a thought');
    expect(phone.app().damage.getState()).toEqual({ lost: ['device'], told: false });
  });

  test('keeps the items of a list that fit', async () => {
    const app = await startRuntime();
    await app.db.write((sql) => putLocalValue(sql, 'tutorialsDone', ['typing', 7, 'recording']));
    expect((await startRuntime(app)).help.tutorialsDone.getState()).toEqual(['typing', 'recording']);
  });

  test('keeps the other fields of a setting', async () => {
    const phone = await spoiled(
      'records',
      `kind = 'profile'`,
      `json_set(data, '$.speechRate', 'x', '$.secondaryLang', 'sv')`,
    );
    await phone.restart();
    expect(phone.app().library.settings('profile')).toMatchObject({ speechRate: 1, secondaryLang: 'sv' });
  });

  test.each([
    ['the keychain', `'{not JSON'`, false],
    ['the record', `json_set(data, '$.options.intervalMs', 'x')`, true],
  ])('takes the confirmed access method from %s', async (_, data, keychainLost) => {
    const phone = await spoiled('local_values', `name = 'confirmedAccess'`, data);
    if (keychainLost) await phone.device.secrets.remove('sayleaf.access');
    await phone.restart();
    await expectAccess(phone);
  });

  test('lets any switch start scanning when no copy of the method is left', async () => {
    const phone = await spoiled('local_values', `name = 'confirmedAccess'`, `'{not JSON'`);
    await phone.device.secrets.remove('sayleaf.access');
    await phone.restart();
    await phone.app().damage.set({ ...phone.app().damage.getState(), told: true });
    await phone.restart();
    await phone.clock.advance(5 * MINUTE);
    expect(phone.app().damage.getState().lost).toContain('access');
  });
});
