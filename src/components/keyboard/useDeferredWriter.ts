import { startTransition, useEffect, useState } from 'react';

import { cancelAll } from '@/lib/listeners';
import type { Writer, WriterState } from '@/services/talk';

export const isBlank = ({ message }: WriterState) => message.text.trim() === '';

/**
 * Follows a writer one frame late, so that what it redraws never holds up the letter. A message's first
 * letter wakes every button and takes the capital off every key. `read` must not change between renders.
 */
export function useDeferredWriter<Value>({ store }: Writer, read: (state: WriterState) => Value) {
  const [value, setValue] = useState(() => read(store.getState()));
  useEffect(() => {
    let latest: Value | undefined;
    let frame = 0;
    function follow(state: WriterState) {
      const now = read(state);
      if (now === latest) return;
      latest = now;
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => startTransition(() => setValue(now)));
    }
    follow(store.getState());
    return cancelAll([store.subscribe(follow), () => cancelAnimationFrame(frame)]);
  }, [store, read]);
  return value;
}
