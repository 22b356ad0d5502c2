import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { stampChanges } from '@/lib/records';
import { pushBatches } from '@/services/api';
import { DEFAULT_SETTINGS, MAX_NOTE_TEXT, noteSchema } from '@/types/records';

import { DAY, NOW, onBothStores, outcome, phrase, pullAll } from './support';

onBothStores('pushing', (serve) => {
  test('a record comes back whole, with fields that the server does not know', async () => {
    const { api, token } = await serve();
    const sent = phrase({
      text: `It's "tea" 🍵 أريد شاي \\ '); drop table records; --`,
      later: { odd: ['\0', '\ud83d'] },
    });
    expect(await api.push(token, [sent])).toMatchObject({
      records: [],
      refused: [],
      serverTime: new Date(NOW).toISOString(),
    });
    expect((await api.pull(token, {})).records).toEqual([sent]);
  });

  test('the later edit wins, then the greater edit id, and a loser gets the winner back', async () => {
    const { api, token } = await serve();
    const first = phrase();
    await api.push(token, [first]);
    const answerTo = async (fields) =>
      (await api.push(token, [{ ...first, text: 'Changed', ...fields }])).records;

    expect(await answerTo({ updatedAt: first.updatedAt - 1, editId: 'z' })).toEqual([first]);
    expect(await answerTo({ editId: 'Z' })).toEqual([first]);
    expect(await answerTo({ editId: 'n' })).toMatchObject([{ text: 'Changed', editId: 'n' }]);
    await answerTo({ updatedAt: first.updatedAt + 1, editId: 'a', text: 'Last' });
    expect((await api.pull(token, {})).records).toMatchObject([{ text: 'Last' }]);
  });

  test('a push repeated after a lost reply changes nothing', async () => {
    const { api, token, setFault } = await serve();
    const sent = phrase();
    await setFault('drop-reply');
    expect(await outcome(api.push(token, [sent]))).toBe('noConnection');
    await setFault('none');
    const { records, next } = await pullAll(api, token);
    expect(records).toEqual([sent]);

    expect((await api.push(token, [sent])).records).toEqual([]);
    expect((await api.pull(token, next)).records).toEqual([]);
  });

  test("a fresh install's choices fill a gap and replace nothing", async () => {
    const { api, token } = await serve();
    const first = { ...DEFAULT_SETTINGS.profile, primaryLang: 'sv' };
    expect((await api.push(token, [first])).records).toEqual([]);
    expect((await api.push(token, [{ ...first, primaryLang: 'de', editId: 'z' }])).records).toEqual([first]);
  });

  test('use counts merge by maximum, and use neither undoes an edit nor revives a phrase', async () => {
    const { api, token } = await serve();
    const used = phrase({ useCount: 5 });
    await api.push(token, [used]);
    const edited = { ...used, useCount: 2, text: 'Coffee', updatedAt: NOW - 1 };
    expect((await api.push(token, [edited])).records).toMatchObject([{ ...edited, useCount: 5 }]);
    expect((await api.push(token, [{ ...used, useCount: 7 }])).records).toMatchObject([
      { ...edited, useCount: 7 },
    ]);

    const deleted = { ...used, useCount: 2, deleted: true, updatedAt: NOW };
    expect((await api.push(token, [deleted])).records).toMatchObject([{ deleted: true }]);

    const { next } = await pullAll(api, token);
    await api.push(token, [{ ...used, useCount: 9 }]);
    expect((await api.pull(token, next)).records).toEqual([]);
  });

  test('each bad record is refused alone, with its reason', async () => {
    const { api, token } = await serve();
    const good = phrase({ updatedAt: NOW + 5 * 60_000 });
    const bad = [
      ['invalid', { ...phrase(), text: 'a\0b' }],
      ['invalid', { ...phrase(), text: 'half \ud83d' }],
      ['invalid', { ...phrase(), link: 'javascript:alert(1)' }],
      ['invalid', { kind: 'history' }],
      ['invalid', null],
      ['tooLarge', phrase({ padding: 'x'.repeat(200_000) })],
      ['future', phrase({ updatedAt: NOW + 5 * 60_000 + 1 })],
    ];
    const { refused } = await api.push(token, [...bad.map(([, record]) => record), good]);
    expect(refused).toEqual(bad.map(([reason], index) => ({ index, reason })));
    expect((await api.pull(token, {})).records).toEqual([good]);
  });

  test('fields that are too large together are not merged into one record', async () => {
    const { api, token } = await serve();
    const start = phrase();
    const adding = (field, at) =>
      stampChanges(
        start,
        { ...start, updatedAt: at, [field]: 'x'.repeat(100_000) },
        { at, by: field, names: [] },
      );
    const { refused } = await api.push(token, [adding('one', NOW - 1), adding('two', NOW)]);
    expect(refused).toEqual([{ index: 1, reason: 'tooLarge' }]);
  });

  test('a field stamped years ahead of its record does not win for ever', async () => {
    const { api, token } = await serve();
    const start = phrase();
    const edit = (text, updatedAt, at) =>
      stampChanges(start, { ...start, updatedAt, text }, { at, by: text, names: [] });
    await api.push(token, [edit('Ahead', NOW - 1, NOW + 999 * DAY), edit('Later', NOW, NOW)]);
    expect((await api.pull(token, {})).records).toMatchObject([{ text: 'Later' }]);
  });

  test('a record nested too deep to serialise is refused', async () => {
    const { raw, token } = await serve();
    const body = JSON.stringify({ records: [phrase({ deep: 'HERE' })] }).replace(
      '"HERE"',
      '['.repeat(50_000) + ']'.repeat(50_000),
    );
    const reply = await raw('POST', '/sync', { token, body });
    expect((await reply.json()).refused).toEqual([{ index: 0, reason: 'invalid' }]);
  });

  test('one id twice in a push keeps the later edit', async () => {
    const { api, token } = await serve();
    const earlier = phrase();
    const later = { ...earlier, text: 'Later', updatedAt: NOW };
    expect((await api.push(token, [later, earlier])).records).toEqual([later]);
    expect((await api.pull(token, {})).records).toEqual([later]);
  });

  test('the longest notes go up and come down in as many parts as they need', async () => {
    const { api, token } = await serve();
    const notes = Array.from({ length: 60 }, () =>
      noteSchema.parse({
        kind: 'note',
        id: randomUUID(),
        updatedAt: NOW,
        editId: 'a',
        text: '🍵'.repeat(MAX_NOTE_TEXT),
      }),
    );
    expect(await outcome(api.push(token, notes))).toBe('tooLarge');
    for (const batch of pushBatches(notes)) await api.push(token, batch);
    const { pages, records } = await pullAll(api, token);
    expect(pages).toHaveLength(3);
    expect(records).toEqual(notes);

    const stale = notes.map((note) => ({ ...note, text: 'Tea', updatedAt: 1 }));
    expect(await outcome(api.push(token, stale))).toBe('tooLarge');
  });

  test('a full account refuses what would add to it, and has room again once deletions are purged', async () => {
    const [first, second, third] = [phrase(), phrase(), phrase()];
    const recordQuota = 2 * JSON.stringify(first).length;
    const { api, token, signUp, purge } = await serve({ recordQuota });
    const refusedOf = async (...records) => (await api.push(token, records)).refused;
    expect(await refusedOf(first, second, third)).toEqual([{ index: 2, reason: 'recordsFull' }]);
    expect((await pullAll(api, token)).records).toEqual([first, second]);
    expect((await api.push((await signUp()).token, [third])).refused).toEqual([]);

    const longer = { ...first, updatedAt: NOW, text: 'I want tea with milk' };
    expect(await refusedOf(longer, { ...second, updatedAt: NOW, text: 'I want ale' })).toEqual([
      { index: 0, reason: 'recordsFull' },
    ]);
    expect(await refusedOf({ ...first, updatedAt: NOW, useCount: 1000, deleted: true })).toEqual([]);
    expect(await refusedOf({ ...third, deleted: true })).toHaveLength(1);
    expect(await refusedOf({ ...second, updatedAt: NOW + 1, deleted: true })).toEqual([]);
    await purge(NOW + 31 * DAY);
    expect(await refusedOf(third)).toEqual([]);
  });

  test('a reader that polls while eight devices write misses no record, and the last edit of a shared one wins', async () => {
    const { api, token } = await serve();
    const shared = phrase();
    const written = new Set([shared.id]);
    let writing = true;
    const writers = Promise.all(
      Array.from({ length: 8 }, async (_, writer) => {
        for (let round = 0; round < 25; round++) {
          const own = phrase();
          written.add(own.id);
          await api.push(token, [own, { ...shared, updatedAt: NOW + round * 8 + writer }]);
        }
      }),
    ).finally(() => (writing = false));

    const seen = new Map();
    let query = {};
    for (let last = false; !last;) {
      last = !writing;
      const { records, next } = await pullAll(api, token, query);
      for (const record of records) seen.set(record.id, record);
      query = next;
    }
    await writers;
    expect(new Set(seen.keys())).toEqual(written);
    expect(seen.get(shared.id).updatedAt).toBe(NOW + 199);
  });
});
