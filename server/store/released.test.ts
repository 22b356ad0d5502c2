import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { outcome, phrase, pullAll, serve } from '@test/contract/support';
import accounts from '@test/fixtures/server/1.0.0.json';
import { createDatabase, query } from '@test/postgres';

import { openStore } from '.';
import { createLog } from '../log';
import { sha256 } from '../secrets';

// 1.0.0.sql is `pg_dump --inserts` of a database that the release filled, and 1.0.0.json is what its devices held.
test('a database of 1.0.0 migrates whole', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  const withoutPsqlCommands = readFileSync('test/fixtures/server/1.0.0.sql', 'utf8').replace(/^\\.*/gm, '');
  await query(database.url, withoutPsqlCommands);
  const tables = ['accounts', 'tokens', 'records', 'save_parts', 'media', 'bookings'];
  const everyRow = () =>
    Promise.all(tables.map((table) => query(database.url, `select * from ${table} order by 1, 2`)));
  const before = await everyRow();
  expect(before.map((rows) => rows.length)).toEqual([2, 2, 10, 2, 4, 2]);

  const store = await openStore(database.url, createLog('silent'));
  onTestFinished(store.close);
  expect(await everyRow()).toMatchObject(before);

  const { api, token: supporter } = await serve({ store });
  for (const { email, password, accountId, token, recoveryCode, mediaKeys, records, next } of accounts) {
    const gone = records.find(({ deleted }) => deleted)!;
    const blank = { id: gone.id, deleted: true, text: '-' };
    expect((await pullAll(api, token)).records).toMatchObject(
      records.map((record) => (record === gone ? blank : record)),
    );
    for (const key of mediaKeys) expect(sha256((await api.getMedia(token, key)).bytes)).toBe(key);

    const theirs = { personId: accountId };
    const added = phrase();
    await api.acceptInvitation(supporter, await api.invite(token, { seesNotes: false }));
    // Neither a pull nor the reply to an outdated push tells a supporter what the device deleted.
    expect((await api.pull(supporter, {}, theirs)).records).toContainEqual(expect.objectContaining(blank));
    const outdated = phrase({ id: gone.id, updatedAt: 1, text: 'Old' });
    expect((await api.push(supporter, [outdated], theirs)).records).toMatchObject([blank]);
    await api.push(supporter, [added], theirs);
    expect((await pullAll(api, token, next)).records.at(-1)).toMatchObject(added);
    const [photo, drawing] = mediaKeys.map((key) => outcome(api.getMedia(supporter, key, theirs)));
    expect([await photo, await drawing]).toEqual(['ok', 'notFound']);

    expect(await api.login({ email, password })).toMatchObject({ accountId });
    expect(await outcome(api.recover({ email, recoveryCode, newPassword: password }))).toBe('ok');
  }
});
