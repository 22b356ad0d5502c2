import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { Client } from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { outcome, phrase, picture, pullAll, serve } from '@test/contract/support';
import { createDatabase, query } from '@test/postgres';
import { PASSWORD } from '@test/server';
import { startWorld } from '@test/sync';

import { openStore } from '.';
import { createLog } from '../log';

async function serveOnPostgres() {
  const database = await createDatabase();
  onTestFinished(database.drop);
  const lines = [];
  const log = createLog('info', { write: (line) => lines.push(line) });
  const store = await openStore(database.url, log);
  onTestFinished(store.close);
  return { ...(await serve({ store, log })), database, lines };
}

test('processes that start together migrate one database', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  const stores = await Promise.all([1, 2, 3].map(() => openStore(database.url, createLog('silent'))));
  for (const store of stores) {
    expect(await store.trainingRequests.list()).toEqual([]);
    await store.close();
  }
});

test('the database holds no secret as it was given, and nothing of a deleted account', async () => {
  const { api, database, accountId, email, token, recoveryCode } = await serveOnPostgres();
  const everything = async () =>
    (await query(database.url, `select schema_to_xml('public', true, false, '') as xml`))[0].xml;
  const { key, bytes } = picture();
  await api.login({ email, password: PASSWORD });
  await api.putMedia(token, key, bytes);
  await api.push(token, [phrase()]);
  await api.bookTraining(token, { preferredDate: '2027-03-15', topic: 'Switches' });

  expect(await everything()).toContain('$argon2id$');
  for (const secret of [PASSWORD, token, recoveryCode, '127.0.0.1'])
    expect(await everything()).not.toContain(secret);
  await api.deleteAccount(token, { password: PASSWORD });
  for (const trace of [accountId, email]) expect(await everything()).not.toContain(trace);
});

test("a failed query is logged by its code, and the log never holds a user's words", async () => {
  const { api, raw, database, lines, email, token } = await serveOnPostgres();
  await query(database.url, 'alter table records add check (false)');
  const text = 'private\n    at private';
  await raw('GET', '/private?private');
  await raw('POST', '/assist', { token, body: '{"prompt": private' });
  await api.assist(token, { prompt: text });
  const reply = await raw('POST', '/sync', { token, body: { records: [phrase({ text })] } });

  expect(await reply.json()).toEqual({ error: { code: 'serverError' } });
  const entries = lines.map((line) => JSON.parse(line));
  expect(entries.find(({ level }) => level === 'error').fault.cause.code).toBe('23514');
  expect(entries).toContainEqual(expect.objectContaining({ method: 'POST', route: '/assist', status: 200 }));
  const withoutPaths = lines.join().replaceAll(process.cwd(), '');
  for (const secret of ['private', email, token, PASSWORD]) expect(withoutPaths).not.toContain(secret);
});

test('the server says so while its database is away, and carries on when it is back', async () => {
  const { api, raw, token, database } = await serveOnPostgres();
  const { name, serverUrl } = database;
  const acknowledged = [];
  const writers = Array.from({ length: 20 }, async () => {
    for (;;) {
      const record = phrase();
      const result = await outcome(api.push(token, [record]));
      if (result !== 'ok') return result;
      acknowledged.push(record);
    }
  });
  await expect.poll(() => acknowledged.length, { timeout: 30_000 }).toBeGreaterThan(20);

  await query(serverUrl, `alter database ${name} allow_connections false`);
  await query(
    serverUrl,
    'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  expect(new Set(await Promise.all(writers))).toEqual(new Set(['unavailable']));
  expect((await raw('GET', '/health')).status).toBe(503);

  await query(serverUrl, `alter database ${name} allow_connections true`);
  expect((await raw('GET', '/health')).status).toBe(200);
  expect((await pullAll(api, token)).records).toEqual(expect.arrayContaining(acknowledged));
});

/** Stands in front of a database. Frozen, it keeps every connection open and passes nothing on. */
async function relayTo(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const held = [];
  let frozen = false;
  const relay = createServer((caller) => {
    const database = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    caller.on('data', (bytes) => (frozen ? held.push(() => database.write(bytes)) : database.write(bytes)));
    caller.on('close', () => database.destroy()).on('error', () => {});
    database.on('error', () => caller.destroy()).pipe(caller);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    freeze: () => void (frozen = true),
    thaw() {
      frozen = false;
      for (const passOn of held.splice(0)) passOn();
    },
  };
}

test('while its database is frozen the server fails its health check, and voices go on speaking', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  const relay = await relayTo(database.url);
  const store = await openStore(relay.url, createLog('silent'));
  onTestFinished(store.close);
  const { api, raw, clock } = await serve({ store });

  relay.freeze();
  const pinged = vi.spyOn(store, 'ping');
  const health = raw('GET', '/health');
  await vi.waitFor(() => expect(pinged).toHaveBeenCalled(), 30_000);
  await clock.advance(2000);
  expect((await health).status).toBe(503);
  expect(await outcome(api.tts({ text: 'I need help', voiceId: 'stand-in:en' }))).toBe('ok');
  relay.thaw();
  expect((await raw('GET', '/health')).status).toBe(200);
});

test('after a snapshot is put back, devices heal unaided, even if one that lost nothing writes first', async () => {
  const { store, database } = await serveOnPostgres();
  const world = await startWorld({ store });
  const [ahead, behind] = [await world.signedInPhone(), await world.signedInPhone()];
  async function add(phone, text) {
    world.pass(60_000);
    await phone.add(text);
    await phone.sync();
  }
  // Rows are copied and the tables stay, since a snapshot too leaves no trace of itself.
  const forEachTable = (statement) =>
    query(database.url, ['accounts', 'tokens', 'records', 'clock_gaps'].map(statement).join(';'));

  await add(behind, 'Before');
  await forEachTable((table) => `create table kept_${table} as table ${table}`);
  await add(ahead, 'Lost');
  await forEachTable((table) => `delete from ${table}; insert into ${table} table kept_${table}`);
  await add(behind, 'After');

  for (const phone of [ahead, behind]) {
    await phone.sync();
    expect(phone.texts()).toEqual(['After', 'Before', 'Lost']);
  }
});
