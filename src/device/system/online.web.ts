import type { Signal } from './types';

export const watchOnline = (): Signal => ({
  get: () => navigator.onLine,
  subscribe(listener) {
    const watching = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
    }
    return () => watching.abort();
  },
});
