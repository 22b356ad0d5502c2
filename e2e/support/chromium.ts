import { execFileSync } from 'node:child_process';

/** Starts the installed Chromium: the one that `CHROMIUM` names, or else the one on the PATH. */
export const chromiumOptions = (extraArgs: string[] = []) => ({
  executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--no-first-run',
    '--use-fake-device-for-media-stream',
    ...extraArgs,
  ],
});
