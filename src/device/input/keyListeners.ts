import { createStore } from 'zustand/vanilla';

import type { KeyEdge, KeyListener } from './types';

export function createKeyListeners() {
  const store = createStore<readonly KeyListener[]>(() => []);
  return {
    store,
    offer: (edge: KeyEdge) => store.getState().some((listener) => listener(edge)),
    add(listener: KeyListener) {
      store.setState((others) => [listener, ...others], true);
      return () => store.setState((all) => all.filter((other) => other !== listener), true);
    },
  };
}

export type KeyListeners = ReturnType<typeof createKeyListeners>;
