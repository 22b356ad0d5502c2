import express from 'express';
import { expect, onTestFinished, test } from 'vitest';

import { listen } from './listen';

test('closing lets a request that is under way finish', async () => {
  let arrive;
  const arrived = new Promise((resolve) => (arrive = resolve));
  const server = await listen(
    express().use((_request, response) => arrive(response)),
    0,
    '127.0.0.1',
  );
  const reply = fetch(`http://127.0.0.1:${server.port}`);
  const response = await arrived;

  const closed = server.close();
  response.end('done');
  expect(await (await reply).text()).toBe('done');
  await closed;
});

test('a port that is taken is explained', async () => {
  const { port, close } = await listen(express(), 0, '127.0.0.1');
  onTestFinished(() => close());
  await expect(listen(express(), port, '127.0.0.1')).rejects.toThrow(
    `cannot listen on port ${port} (EADDRINUSE)`,
  );
});
