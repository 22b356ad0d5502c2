import { expect, test } from 'vitest';

import { deletingPhrases } from '@/services/phrases';
import { UNSORTED_ID } from '@/types/records';
import { backUp, bring } from '@test/backup';
import { fakeClock } from '@test/fakes/clock';
import { clip, startBoard } from '@test/phrases';

const DAY = 86_400_000;

/** `runAt` restarts the app with its clock so many days out, and lets it tidy up. */
async function withSettableClock() {
  const right = fakeClock();
  let error = 0;
  const clock = { ...right, now: () => right.now() + error };
  let app = await startBoard({ clock });
  async function runAt(days) {
    await app.close();
    error = days * DAY;
    app = await startBoard(app);
    await clock.advance(2 * 60_000);
    return app;
  }
  async function deleteRecording() {
    const { id } = await app.addPhrase(UNSORTED_ID, {
      text: 'Tea',
      audioKey: await app.media.add(clip('tea')),
    });
    await app.library.save(deletingPhrases([id]));
  }
  const kept = async () => [
    (await app.phrases.recentlyDeleted.list()).length,
    (await app.media.keys()).length,
  ];
  return { runAt, deleteRecording, kept };
}

test('a clock that is ahead for a while removes nothing, and time that really passes does', async () => {
  const { runAt, deleteRecording, kept } = await withSettableClock();
  await deleteRecording();
  for (const days of [0, 31, 31, 0, 400, 0]) await runAt(days);
  expect(await kept()).toEqual([1, 1]);
  for (const days of [400, 401, 402]) await runAt(days);
  expect(await kept()).toEqual([0, 0]);
});

test('what is deleted while the clock is years behind is still there when it is put right', async () => {
  const { runAt, deleteRecording, kept } = await withSettableClock();
  for (const days of [0, 1, -9000]) await runAt(days);
  await deleteRecording();
  for (const days of [2, 3, 4]) await runAt(days);
  expect(await kept()).toEqual([1, 1]);
});

test('Say again follows the order of speaking, whatever the dates, and a restore does not change it', async () => {
  const { runAt } = await withSettableClock();
  await (await runAt(365)).history.add('From the future', 'en');
  await (await runAt(0)).history.add('Just now', 'en');
  const app = await runAt(0);
  const other = await startBoard();
  await other.history.add('Said elsewhere', 'en');
  await bring(app, await backUp(other));
  expect((await runAt(0)).history.store.getState().last.text).toBe('Just now');
});

test('words from before 1970 back up and restore', async () => {
  const app = await (await withSettableClock()).runAt(-30_000);
  await app.history.add('Long ago', 'en');
  await app.prediction.learn('Long ago', 'en');
  const other = await startBoard();
  await bring(other, await backUp(app));
  expect(await other.history.list()).toMatchObject([{ text: 'Long ago' }]);
  expect(await other.prediction.listWords('en')).toHaveLength(2);
});
