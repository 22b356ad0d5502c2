import type { Cancel } from './clock';

export function createListeners<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    add(listener: (event: Event) => void): Cancel {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (event: Event) => listeners.forEach((listener) => listener(event)),
  };
}

/** One way to stop several timers or subscriptions. */
export const cancelAll =
  (cancels: readonly Cancel[]): Cancel =>
  () =>
    cancels.forEach((cancel) => cancel());

interface Followed<State> {
  subscribe(listener: (state: State) => void): Cancel;
}

/** Resolves at the store's next change to a state that is wanted. */
export const nextState = <State>(store: Followed<State>, isWanted: (state: State) => boolean) =>
  new Promise<undefined>((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!isWanted(state)) return;
      unsubscribe();
      resolve(undefined);
    });
  });
