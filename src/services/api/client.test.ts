import express from 'express';
import { expect, onTestFinished, test } from 'vitest';

import { outcome, picture, serve } from '@test/contract/support';

import { createApi, failureOf } from '.';
import { listen } from '../../../server/listen';
import { send } from './send';

async function apiBehind(status, page) {
  const server = await listen(
    express().use((_request, response) => response.status(status).send(page)),
    0,
    '127.0.0.1',
  );
  onTestFinished(() => server.close(0));
  return createApi(`http://127.0.0.1:${server.port}`);
}

test('a phone build with no address has no connection', async () => {
  expect(await outcome(createApi('').voices())).toBe('noConnection');
});

test.each([
  ['delay:10', 'ok'],
  ['drop', 'noConnection'],
  ['401', 'signedOut'],
  ['500', 'serverError'],
])('a server set to %s ends a call as %s', async (fault, expected) => {
  const { api, token, setFault } = await serve();
  await setFault(fault);
  expect(await outcome(api.pull(token, {}))).toBe(expected);
});

test('a server that hangs ends a call as a timeout', async () => {
  const { url, setFault } = await serve();
  await setFault('hang');
  expect(await outcome(send(url, { url: '/health', timeout: 10 }))).toBe('timeout');
});

test("a Wi-Fi network's sign-in page is never taken for an answer", async () => {
  const api = await apiBehind(200, '<h1>Accept the terms</h1>');
  const { key, bytes } = picture();
  const calls = [api.pull('t', {}), api.push('t', []), api.putMedia('t', key, bytes), api.getMedia('t', key)];
  expect(await Promise.all(calls.map(outcome))).toEqual(Array(4).fill('unexpected'));
});

test("a proxy's error page is a server error", async () => {
  expect(await outcome((await apiBehind(502, 'Bad gateway')).voices())).toBe('serverError');
});

test('a view into a larger buffer is uploaded alone', async () => {
  const { api, token } = await serve();
  const { key, bytes } = picture();
  expect(await outcome(api.putMedia(token, key, Uint8Array.of(0, ...bytes, 0).subarray(1, -1)))).toBe('ok');
});

test('an error from elsewhere is unexpected', () => {
  expect(failureOf(new Error('signedOut'))).toBe('unexpected');
});
