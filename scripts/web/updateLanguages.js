// Runs in the service worker, after a line that lists this release's packs and fonts as LANGUAGE_FILES.

const withoutHash = (path) => path.replace(/\.[0-9a-f]{32}\./, '.');

/** The stored files that this release has changed, each with its new address. */
async function outdatedIn(cache) {
  const current = new Map(LANGUAGE_FILES.map((path) => [withoutHash(path), path]));
  return (await cache.keys()).flatMap((request) => {
    const path = decodeURIComponent(new URL(request.url).pathname);
    const replacement = current.get(withoutHash(path));
    return replacement && replacement !== path ? [{ request, replacement }] : [];
  });
}

// If one cannot be fetched, installing fails, and the last release goes on with its own files.
async function fetchReplacements() {
  const cache = await caches.open('languages');
  await cache.addAll(new Set((await outdatedIn(cache)).map(({ replacement }) => replacement)));
}

async function removeOutdated() {
  const cache = await caches.open('languages');
  for (const { request } of await outdatedIn(cache)) await cache.delete(request);
}

self.addEventListener('install', (event) => event.waitUntil(fetchReplacements()));
self.addEventListener('activate', (event) => event.waitUntil(removeOutdated()));
