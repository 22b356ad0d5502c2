import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { serverSettingsSchema } from '../server/settings';

/** Empty, so that neither the environment nor a .env file points the process at anything real. */
const NO_SETTINGS = Object.fromEntries(Object.keys(serverSettingsSchema.shape).map((name) => [name, '']));

/** What `npm start` runs, on a free loopback port. */
export function spawnServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...process.env, ...NO_SETTINGS, PORT: '0', HOST: '127.0.0.1', ...settings },
  });
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[status], errors]) => ({
    status,
    errors,
  }));

  const listening = new Promise<string>((resolve) => {
    child.stdout.on('data', function findPort(lines) {
      const port = /"port":(\d+)/.exec(String(lines))?.[1];
      if (!port) return;
      child.stdout.off('data', findPort).resume();
      resolve(`http://127.0.0.1:${port}`);
    });
  });

  return {
    ended,
    url: () => Promise.race([listening, ended.then(({ errors }) => Promise.reject(new Error(errors)))]),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
