import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { UNSORTED_ID } from '@/types/records';
import { clip, startBoard } from '@test/phrases';

const MINUTE = 60_000;
const fileOf = (app) => app.device.sqlite.open('sayleaf.db');

test('a message written while the disk was full is stored once there is room, with no further key', async () => {
  const app = await startBoard();
  const writes = vi.spyOn(await fileOf(app), 'runAsync').mockRejectedValue(new Error('disk is full'));
  app.talk.insert('Ten minutes of work');
  await app.clock.advance(5 * MINUTE);
  expect(app.storageProblem.getState()).toBe('full');

  writes.mockRestore();
  await app.clock.advance(MINUTE);
  const { talk } = await startBoard(app);
  expect(talk.current().text).toBe('Ten minutes of work');
});

test('what was said while the disk was full joins the history once there is room, unless it was cleared', async () => {
  const app = await startBoard();
  const said = async () => (await app.history.list()).map(({ text }) => text).sort();
  async function sayWhileFull(...texts) {
    const writes = vi.spyOn(await fileOf(app), 'runAsync').mockRejectedValue(new Error('disk is full'));
    for (const text of texts) await app.history.add(text, 'en');
    writes.mockRestore();
  }

  await sayWhileFull('One', 'Two');
  expect(await said()).toEqual([]);
  await app.clock.advance(MINUTE);
  expect(await said()).toEqual(['One', 'Two']);

  await sayWhileFull('Private');
  await app.history.clear();
  await app.clock.advance(MINUTE);
  expect(await said()).toEqual([]);
});

test('phrases that could not be read keep their warning and their recordings, and come when they can', async () => {
  const earlier = await startBoard();
  const audioKey = await earlier.media.add(clip('tea'));
  await earlier.addPhrase(UNSORTED_ID, { text: 'Tea', audioKey });
  await earlier.close();

  const file = await fileOf(earlier);
  const read = file.getAllAsync;
  const reads = vi
    .spyOn(file, 'getAllAsync')
    .mockImplementation((sql, params) =>
      String(params).includes('"phrase"') ? Promise.reject(new Error('disk I/O error')) : read(sql, params),
    );
  const app = await startBoard(earlier);
  await app.clock.advance(5 * MINUTE);
  app.talk.insert('Writing still works');
  await app.clock.advance(0);
  expect(app.storageProblem.getState()).toBe('broken');

  reads.mockRestore();
  await app.clock.advance(MINUTE);
  expect(app.outline()).toEqual([['Unsorted', 'Tea']]);
  expect(await app.media.keys()).toEqual([audioKey]);
});

test('closing waits for the saves that were asked for before it', async () => {
  const app = await startBoard();
  const file = await fileOf(app);
  vi.spyOn(file, 'closeAsync').mockImplementation(async () => {
    vi.spyOn(file, 'execAsync').mockRejectedValue(new Error('The database is closed'));
  });
  const saves = ['One', 'Two'].map((text) =>
    app.library.save([{ kind: 'note', id: randomUUID(), fields: { text } }]),
  );
  await Promise.allSettled([...saves, app.close()]);
  expect(app.library.store.getState().note.size).toBe(2);
});
