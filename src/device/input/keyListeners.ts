import { createStore } from 'zustand/vanilla';

import type { KeyEdge, KeyListener } from './types';

/** Listeners in a store, so that their source can run only while there are any. */
export function createLatestFirst<Listener>() {
  const store = createStore<readonly Listener[]>(() => []);
  return {
    store,
    add(listener: Listener) {
      store.setState((others) => [listener, ...others], true);
      return () => store.setState((all) => all.filter((other) => other !== listener), true);
    },
  };
}

export function createKeyListeners() {
  const { store, add } = createLatestFirst<KeyListener>();
  return { store, add, offer: (edge: KeyEdge) => store.getState().some((listener) => listener(edge)) };
}

export type KeyListeners = ReturnType<typeof createKeyListeners>;
