import { expect, test } from 'vitest';

import { pushBatches } from '@/services/api';

import { operatorCommand } from '../../server/operatorCommands';
import { DAY, NOW, onBothStores, phrase, pullAll } from './support';

async function pushPhrases(api, token, count) {
  const phrases = Array.from({ length: count }, () => phrase());
  for (const batch of pushBatches(phrases)) await api.push(token, batch);
  return phrases;
}

onBothStores('pulling', (serve) => {
  test('an edit made offline long ago still reaches a device that has synced since', async () => {
    const { api, token } = await serve();
    const { pages, next } = await pullAll(api, token);
    expect(pages).toMatchObject([{ records: [], reset: true, restored: false }]);
    expect(await api.pull(token, next)).toMatchObject({
      records: [],
      reset: false,
      more: false,
      cursor: next.since,
    });

    const old = phrase({ updatedAt: NOW - 90 * DAY });
    await api.push(token, [old]);
    expect(await api.pull(token, { since: next.since })).toMatchObject({ records: [old], reset: false });
  });

  test('an import that arrives within one millisecond is paged without loss', async () => {
    const { api, token } = await serve();
    const phrases = await pushPhrases(api, token, 1200);
    const { pages, records } = await pullAll(api, token);
    expect(pages.map((page) => [page.records.length, page.reset])).toEqual([
      [500, true],
      [500, false],
      [200, false],
    ]);
    expect(records).toEqual(phrases);
    expect(await api.pull(token, { limit: 1200 })).toMatchObject({ records: phrases, more: false });
  });

  test('a tombstone lasts 30 days from its arrival, and a device that missed it starts again', async () => {
    const { api, token, purge } = await serve();
    const [kept, gone] = await pushPhrases(api, token, 2);
    const away = await pullAll(api, token);
    await api.push(token, [{ ...gone, deleted: true, updatedAt: NOW }]);
    const present = await pullAll(api, token);

    await purge(NOW + 30 * DAY);
    expect(await api.pull(token, away.next)).toMatchObject({
      reset: false,
      records: [{ id: gone.id, deleted: true }],
    });
    await purge(NOW + 31 * DAY);
    expect(await api.pull(token, away.next)).toMatchObject({ reset: true, restored: false, records: [kept] });
    expect(await api.pull(token, present.next)).toMatchObject({ reset: false, records: [] });
  });

  test('a full pass goes on below the floor, and starts again if a purge moves it', async () => {
    const { api, token, purge } = await serve();
    const phrases = await pushPhrases(api, token, 600);
    const deleteAndPurge = async (record) => {
      await api.push(token, [{ ...record, deleted: true, updatedAt: NOW }]);
      await purge(NOW + 31 * DAY);
    };
    await deleteAndPurge(phrases[0]);
    const { cursor, floor, generation } = await api.pull(token, {});
    const secondPage = () => api.pull(token, { since: cursor, floor, generation });
    expect(await secondPage()).toMatchObject({ reset: false, more: false, records: phrases.slice(501) });

    await deleteAndPurge(phrases[1]);
    expect(await secondPage()).toMatchObject({ reset: true, more: true });
  });

  test('a cursor ahead of the server shows lost writes, and the other devices are told once', async () => {
    const { api, token } = await serve();
    const records = await pushPhrases(api, token, 1);
    const { next } = await pullAll(api, token);

    const ahead = await pullAll(api, token, { ...next, since: new Date(NOW + DAY).toISOString() });
    const other = await pullAll(api, token, next);
    for (const device of [ahead, other]) {
      expect(device.pages).toMatchObject([{ reset: true, restored: true, records }]);
      expect(await api.pull(token, device.next)).toMatchObject({ reset: false, restored: false });
    }
  });

  test('the operator can tell every device that the database was restored', async () => {
    const { api, store, token } = await serve();
    const { next } = await pullAll(api, token);
    await operatorCommand(['restored'])(store);
    expect(await api.pull(token, next)).toMatchObject({ reset: true, restored: true });
  });

  test('a record from a newer app holds up no other', async () => {
    const { api, store, token, accountId } = await serve();
    const known = phrase();
    const newer = { kind: 'gesture', id: 'nod', updatedAt: NOW, editId: 'a', deleted: false };
    await store.records.update(accountId, ['gesture/nod', `phrase/${known.id}`], NOW, () => [newer, known]);
    expect(await api.pull(token, {})).toMatchObject({
      records: [known],
      unreadable: [{ kind: 'gesture', id: 'nod' }],
    });
  });
});
