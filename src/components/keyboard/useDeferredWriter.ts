import { startTransition, useEffect, useState } from 'react';

import type { Writer } from '@/services/talk';
import type { WriterState } from '@/services/talk/writer';

export const isBlank = ({ message }: WriterState) => message.text.trim() === '';

/**
 * Follows a fact about a writer, once the letter that changed it has been painted. A message's first
 * letter wakes every button and takes the capital off every key. `test` must not change between renders.
 */
export function useDeferredWriter({ store }: Writer, test: (state: WriterState) => boolean) {
  const [holds, setHolds] = useState(() => test(store.getState()));
  useEffect(() => {
    let shown: boolean | undefined;
    function follow(state: WriterState) {
      const now = test(state);
      if (now !== shown) startTransition(() => setHolds(now));
      shown = now;
    }
    follow(store.getState());
    return store.subscribe(follow);
  }, [store, test]);
  return holds;
}
