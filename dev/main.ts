import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import express from 'express';

import { listen } from '../server/listen';
import { onStopSignal, runCommand } from '../server/process';
import { environment, readSettings } from '../server/settings';
import { devSettingsSchema, startDevApi, type DevSettings } from './api';

const startExpo = ({ PORT, HOST }: DevSettings, serverUrl: string) =>
  spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--web',
      '--port',
      String(PORT),
      HOST === 'localhost' ? '--localhost' : '--lan',
    ],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        // Expo would otherwise call its own services, announce itself on the network and open windows.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  );

const answers = (url: string) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

runCommand(async () => {
  const settings = readSettings(devSettingsSchema, environment());
  const address = `http://localhost:${settings.PORT}`;
  // Expo would move to another port, and the browser keeps the app's data by port.
  await (await listen(express(), settings.PORT, settings.HOST)).close();

  const api = await startDevApi(settings, settings.PORT + 1);
  const expo = startExpo(settings, api.url);
  const exited = once(expo, 'exit');
  const running = () => expo.exitCode === null && expo.signalCode === null;
  onStopSignal(async () => void expo.kill());

  while (running() && !(await answers(`${address}/status`))) await setTimeout(250);
  if (running()) console.log(['', `Sayleaf is ready. Open ${address}`, '', ...api.summary, ''].join('\n  '));

  const [status] = await exited;
  await api.close();
  process.exitCode = expo.killed ? 0 : (status ?? 1);
});
