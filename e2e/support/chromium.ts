import { execFileSync } from 'node:child_process';

// prettier-ignore
const UNUSED_FEATURES = [
  // The address bar's own pages, which cost more than a short test does.
  'InitialWebUI', 'PreloadTopChromeWebUI', 'WebUIOmniboxAimPopup', 'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats that one, which keeps the browser off the network.
  'AimEnabled', 'AvoidCorsURLLoaderRestartOnRedirect', 'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose', 'HttpsFirstBalancedModeAutoEnable', 'HttpsUpgrades', 'LensOverlay',
  'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PaintHolding', 'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

/** Starts the installed Chromium: the one that `CHROMIUM` names, or else the one on the PATH. */
export const chromiumOptions = (extraArgs: string[] = []) => ({
  executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--no-first-run',
    '--disable-gpu',
    `--disable-features=${UNUSED_FEATURES.join()}`,
    '--use-fake-device-for-media-stream',
    ...extraArgs,
  ],
});
