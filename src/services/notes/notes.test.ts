import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { graphemes } from '@/lib/text';
import { living } from '@/services/library';
import { MAX_NOTE_TEXT } from '@/types/records';
import { backUp, bring } from '@test/backup';
import { picture } from '@test/packages';
import { startRuntime } from '@test/runtime';
import { startServer } from '@test/server';

import { changeNote, findNotes, excerptOf, saveDrawing } from './notes';
import { createNoteSaver } from './noteSaver';

async function start(surroundings = {}) {
  const app = await startRuntime(surroundings);
  const parts = { ...app, uuid: app.device.crypto.uuid, pauseMs: 1000 };
  const id = parts.uuid();
  const notes = () => living(app.library.store.getState().note);
  return {
    ...parts,
    id,
    notes,
    saver: createNoteSaver(parts, id),
    texts: () => notes().map(({ text }) => text),
  };
}

async function write({ saver }: Awaited<ReturnType<typeof start>>, text: string) {
  saver.write({ text });
  return saver.flush();
}

test('a note is saved in each pause without being asked, and not before it has words', async () => {
  const app = await start();
  await write(app, ' ');
  expect(app.library.store.getState().note.size).toBe(0);

  const saves = vi.fn();
  app.library.onSaved(saves);
  for (const text of ['T', 'Te', 'Tea']) app.saver.write({ text, lang: 'sv' });
  await app.clock.advance(1000);
  expect(app.notes()).toMatchObject([{ text: 'Tea', lang: 'sv' }]);
  expect(saves).toHaveBeenCalledOnce();
});

test('however writing and saving overlap, one note ends with the last words', async () => {
  const app = await start();
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.string(), fc.boolean())), fc.lorem(), async (steps, last) => {
      for (const [text, waits] of steps) {
        const saving = write(app, text);
        await (waits ? saving : null);
      }
      await write(app, last);
      expect(app.texts()).toEqual([last]);
    }),
    { numRuns: 30 },
  );
});

test('a note that is cleared goes to Recently deleted with its words', async () => {
  const app = await start();
  await write(app, 'Ask about the dose');
  await write(app, '');
  expect(app.notes()).toEqual([]);
  await app.phrases.recentlyDeleted.restore((await app.phrases.recentlyDeleted.list())[0]);
  expect(app.texts()).toEqual(['Ask about the dose']);
});

test('what someone else wrote in an open note is kept as a note of its own', async () => {
  const app = await start();
  await write(app, 'Milk');
  await changeNote(app.library, app.id, { text: 'Milk and eggs' });
  await write(app, 'Milk, tea');
  expect(app.texts()).toEqual(['Milk, tea', 'Milk and eggs']);
});

test('words that are too many or cannot be stored are reported, and wait to be saved', async () => {
  const app = await start();
  await write(app, 'Kept\0');
  expect(await write(app, 'a'.repeat(MAX_NOTE_TEXT + 1))).toBe(false);
  expect([app.saver.status.getState(), app.texts()]).toEqual(['tooLong', ['Kept']]);

  vi.spyOn(app.library, 'save').mockRejectedValueOnce(new Error('disk is full'));
  expect(await write(app, 'Kept too')).toBe(false);
  expect(app.saver.status.getState()).toBe('failed');
  expect(await app.saver.flush()).toBe(true);
  expect(app.texts()).toEqual(['Kept too']);
});

test('a drawing joins its note, and never takes the place of another drawing', async () => {
  const app = await start();
  await write(app, 'Where it hurts');
  expect(await saveDrawing(app, picture(1), app.id)).toBe(app.id);
  expect(await saveDrawing(app, picture(2), app.id)).not.toBe(app.id);
  await write(app, '');
  const files = await Promise.all(app.notes().map(({ drawingKey }) => app.media.read(drawingKey!)));
  expect(files.map((file) => file?.bytes)).toEqual([picture(1), picture(2)]);
});

async function expectToArrive(carry, surroundings = {}) {
  const [from, to] = [await start(surroundings), await start(surroundings)];
  from.saver.write({ text: 'أين الألم\n💊', lang: 'ar' });
  await from.saver.flush();
  await saveDrawing(from, picture(1), from.id);
  await carry(from, to);
  expect(to.notes()).toEqual(from.notes());
  expect(await to.media.read(to.notes()[0].drawingKey!)).toEqual({ bytes: picture(1), type: 'image/png' });
}

test('a note and its drawing survive a backup and a restore', () =>
  expectToArrive(async (from, to) => bring(to, await backUp(from))));

test('a note and its drawing sync to another device', async ({ onTestFinished }) => {
  const server = await startServer();
  onTestFinished(server.close);
  const reply = await server.signUp();
  await expectToArrive(
    async (...apps) => {
      for (const { account, dialogs } of apps) {
        dialogs.store.subscribe(({ open: [question] }) => question?.answer(question.choices[0].id));
        await account.signIn(reply, 'a password');
        await account.syncNow();
      }
    },
    { api: server.api },
  );
});

test('search ignores case and accents, and the last written comes first', async () => {
  const app = await start();
  for (const text of ['Café on Sunday', 'Doctor', 'sunday: the CAFE']) {
    await changeNote(app.library, app.uuid(), { text });
    await app.clock.advance(1);
  }
  expect(findNotes(app.notes(), 'cafe sun').map(({ text }) => text)).toEqual([
    'sunday: the CAFE',
    'Café on Sunday',
  ]);
});

test('the opening of a note is short, and is never cut inside a word or a letter', () => {
  expect(excerptOf('Milk\n\n eggs ')).toBe('Milk · eggs');
  expect(excerptOf('medicine '.repeat(20))).toBe(`${'medicine '.repeat(6).trim()}…`);
  expect(graphemes(excerptOf('👩‍👩‍👧'.repeat(500)))).toEqual([...Array(60).fill('👩‍👩‍👧'), '…']);
});
