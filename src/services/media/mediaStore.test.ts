import { createHash } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { openDatabase, unsavedDatabase } from '@/db/database';
import { eraseRecords } from '@/db/repos/records';
import { createRuntime } from '@/runtime/createRuntime';
import { createShell } from '@/runtime/shell';
import { deletingPhrases } from '@/services/phrases';
import { UNSORTED_ID } from '@/types/records';
import { clip, startBoard } from '@test/phrases';

const DAY = 86_400_000;

async function restartAfter(app: Awaited<ReturnType<typeof startBoard>>, ms: number) {
  await app.close();
  await app.clock.advance(ms);
  const next = await startBoard(app);
  await next.clock.advance(60_000);
  return next;
}

test('a file is stored once, under its SHA-256, and its arrival is announced', async () => {
  const { media } = await startBoard();
  const onAdded = vi.fn();
  media.onAdded(onAdded);
  const key = await media.add(clip('tea'));
  await media.add(clip('tea'));
  expect(await media.keys()).toEqual([createHash('sha256').update('tea').digest('hex')]);
  expect(onAdded).toHaveBeenCalledWith(key);
});

test('a file that no record needs yet is spared until the app has been restarted', async () => {
  const app = await startBoard();
  const key = await app.media.add(clip('in an open editor'));
  await app.clock.advance(DAY);
  expect(await app.media.keys()).toEqual([key]);
  expect(await (await restartAfter(app, 0)).media.keys()).toEqual([]);
});

test('discarding spares a file that a phrase, or another adder, also has', async () => {
  const app = await startBoard();
  const [saved, inEditor] = [await app.media.add(clip('saved')), await app.media.add(clip('in editor'))];
  await app.addPhrase(UNSORTED_ID, { audioKey: saved });
  await app.media.discard([saved, await app.media.add(clip('in editor')), await app.media.add(clip('new'))]);
  expect(await app.media.keys()).toEqual([saved, inEditor]);
});

test('a recording outlasts its tombstone while Recently deleted has it, and a shared one stays for good', async () => {
  let app = await startBoard();
  const [own, shared] = [await app.media.add(clip('own')), await app.media.add(clip('shared'))];
  const gone = [
    await app.addPhrase(UNSORTED_ID, { audioKey: own }),
    await app.addPhrase(UNSORTED_ID, { audioKey: shared }),
  ];
  await app.addPhrase(UNSORTED_ID, { audioKey: shared });
  await app.library.save(deletingPhrases(gone.map(({ id }) => id)));
  await app.db.write((sql) => eraseRecords(sql, gone));
  app = await restartAfter(app, 29 * DAY);
  expect(await app.media.keys()).toEqual([own, shared]);
  // A new date is believed only once it has held for a day.
  app = await restartAfter(app, 2 * DAY);
  expect(await app.media.keys()).toEqual([own, shared]);
  expect(await (await restartAfter(app, 2 * DAY)).media.keys()).toEqual([shared]);
});

test.each(['talking without storage', 'the phrases could not be read'])(
  'nothing is swept when %s',
  async (trouble) => {
    const app = await startBoard();
    const { device, clock, api } = app;
    const { audioKey } = await app.addPhrase(UNSORTED_ID, { audioKey: await app.media.add(clip('voice')) });
    await app.db.write((sql) => sql.execAsync(`UPDATE records SET data = '{' WHERE kind = 'phrase'`));
    await app.close();
    const durable = trouble !== 'talking without storage';
    const db = durable
      ? await openDatabase(await device.sqlite.open(`${app.space.name}.db`))
      : unsavedDatabase();
    const { media } = await createRuntime(createShell({ device, clock, api }), { ...app.space, db, durable });
    await media.sweep();
    expect(await media.keys()).toEqual([audioKey]);
  },
);
