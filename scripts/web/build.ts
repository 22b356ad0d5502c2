import { execFileSync } from 'node:child_process';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';

import { generateSW } from 'workbox-build';

const DIST = 'dist';
const LANGUAGE_FILE = /\.(pack|ttf)$/;

/** The web app talks to the server that serves it, whatever address .env holds for phones. */
const OWN_ORIGIN = { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SERVER_URL: '' };

function exportApp() {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', DIST],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...OWN_ORIGIN },
    },
  );
}

/** Lets a release bring its own version of each pack and font that a browser has stored. */
async function addLanguageUpdates() {
  const files = (await readdir(DIST, { recursive: true }))
    .filter((file) => LANGUAGE_FILE.test(file))
    .map((file) => `/${file.replaceAll('\\', '/')}`);
  const script = await readFile('scripts/web/updateLanguages.js', 'utf8');
  await writeFile(
    `${DIST}/updateLanguages.js`,
    `const LANGUAGE_FILES = ${JSON.stringify(files)};\n${script}`,
  );
}

/**
 * The app is stored at once. Prediction packs and the fonts of other scripts are stored when first
 * used. A new release waits until every tab has closed, so it never reloads in mid-message.
 */
async function addServiceWorker() {
  const page = `${DIST}/index.html`;
  await copyFile('scripts/web/offline.js', `${DIST}/offline.js`);
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace('</body>', '<script src="/offline.js" defer></script></body>'),
  );
  await addLanguageUpdates();
  const { count, size, warnings } = await generateSW({
    globDirectory: DIST,
    swDest: `${DIST}/sw.js`,
    globPatterns: [
      '**/*.{html,js,css,wasm,png,ico,wav}',
      'manifest.json',
      '**/{NotoSans_,PlaypenSans_,Ionicons}*.ttf',
      '**/symbols/drawings/*.pack',
    ],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8e6,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|videos)\b/],
    runtimeCaching: [
      {
        urlPattern: LANGUAGE_FILE,
        handler: 'CacheFirst',
        options: { cacheName: 'languages', expiration: { maxEntries: 40 } },
      },
    ],
    importScripts: ['updateLanguages.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  for (const warning of warnings) console.warn(warning);
  console.log(`The service worker stores ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

exportApp();
void addServiceWorker();
