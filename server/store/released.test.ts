import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { outcome, phrase, pullAll, serve } from '@test/contract/support';
import accounts from '@test/fixtures/server/1.0.0.json';
import supported from '@test/fixtures/server/2.0.0.json';
import { createDatabase, query } from '@test/postgres';

import { openStore } from '.';
import { createLog } from '../log';
import { sha256 } from '../secrets';

/** Each release's .sql is `pg_dump --inserts` of a database that it filled, and its .json is what the devices held. */
async function migrate(release: string, rowCounts: Record<string, number>) {
  const database = await createDatabase();
  onTestFinished(database.drop);
  const withoutPsqlCommands = readFileSync(`test/fixtures/server/${release}.sql`, 'utf8').replace(
    /^\\.*/gm,
    '',
  );
  await query(database.url, withoutPsqlCommands);
  const everyRow = () =>
    Promise.all(
      Object.keys(rowCounts).map((table) => query(database.url, `select * from ${table} order by 1, 2`)),
    );
  const before = await everyRow();
  expect(before.map((rows) => rows.length)).toEqual(Object.values(rowCounts));

  const store = await openStore(database.url, createLog('silent'));
  onTestFinished(store.close);
  expect(await everyRow()).toMatchObject(before);
  const miscounted = `select id from accounts
    where media_bytes <> (select coalesce(sum(octet_length(bytes)), 0) from media where account_id = id)`;
  expect(await query(database.url, miscounted)).toEqual([]);
  return store;
}

test('a database of 1.0.0 migrates whole', async () => {
  const store = await migrate('1.0.0', {
    accounts: 2,
    tokens: 2,
    records: 10,
    save_parts: 2,
    media: 4,
    bookings: 2,
  });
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

test('a database of 2.0.0 migrates whole, with its supporters and invitations', async () => {
  const store = await migrate('2.0.0', {
    accounts: 2,
    tokens: 4,
    records: 11,
    media: 2,
    supporters: 1,
    invitations: 1,
  });
  const { api, token: invited } = await serve({ store });
  const { owner, supporterToken, invitationCode, mediaKeys, records } = supported;
  expect((await pullAll(api, owner.token)).records).toMatchObject(records);
  for (const key of mediaKeys) expect(sha256((await api.getMedia(owner.token, key)).bytes)).toBe(key);
  expect(await api.login(owner)).toMatchObject({ accountId: owner.accountId });

  expect((await api.account(supporterToken)).people).toMatchObject([{ id: owner.accountId, name: 'Room 4' }]);
  await api.acceptInvitation(invited, { code: invitationCode });
  const seesNotes = async (token) =>
    (await api.pull(token, {}, { personId: owner.accountId })).records.some(({ kind }) => kind === 'note');
  expect([await seesNotes(supporterToken), await seesNotes(invited)]).toEqual([false, true]);
});
