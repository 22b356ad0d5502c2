import { expect, onTestFinished, test } from 'vitest';

import { createApi } from '@/services/api';
import { phrase } from '@test/contract/support';
import { createDatabase } from '@test/postgres';
import { PASSWORD } from '@test/server';
import { spawnServer } from '@test/serverProcess';

test('the server migrates, stops cleanly, and has everything when it starts again', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  async function start() {
    const server = spawnServer({ DATABASE_URL: database.url });
    onTestFinished(() => server.stop('SIGKILL'));
    return { ...server, api: createApi(await server.url()) };
  }

  const first = await start();
  const { token } = await first.api.register({ email: 'someone@example.com', password: PASSWORD });
  const record = phrase({ updatedAt: 1 });
  await first.api.push(token, [record]);
  expect(await first.stop()).toEqual({ status: 0, errors: '' });

  const second = await start();
  expect((await second.api.pull(token, {})).records).toEqual([record]);
});

test('a database that cannot be used is one line', async () => {
  const database = await createDatabase();
  await database.drop();
  const { status, errors } = await spawnServer({ DATABASE_URL: database.url }).ended;
  expect(status).toBe(1);
  expect(errors).toMatch(
    new RegExp(`^sayleaf: cannot use the database at DATABASE_URL: .*${database.name}.*\\n$`),
  );
});
