// Runs in the built web app: installs the service worker that lets it start with no connection.

/** Files that came before the worker took over are asked for again, so that it keeps them too. */
function keepEarlierFiles() {
  const asked = new Set();
  new PerformanceObserver((entries) => {
    for (const { name, workerStart } of entries.getEntries()) {
      if (workerStart > 0 || asked.has(name) || !/\.(pack|ttf)$/.test(name)) continue;
      asked.add(name);
      fetch(name)
        .then((response) => response.blob())
        .catch(() => asked.delete(name));
    }
  }).observe({ type: 'resource', buffered: true });
}

navigator.serviceWorker?.addEventListener('controllerchange', keepEarlierFiles, { once: true });
window.addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));
