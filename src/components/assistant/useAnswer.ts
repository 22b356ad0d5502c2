import { QueryClient, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/context';
import { failureOf, type ApiFailure } from '@/services/api';
import { obstacleTo, type Obstacle } from '@/services/shortcuts';
import type { Passage } from '@/services/speech/types';

/** With neither an obstacle nor a failure, the answer is on its way. */
export interface Progress {
  obstacle: Obstacle | null;
  failure: ApiFailure | null;
  /** Tells one failure from the next, however quickly it follows. */
  failures: number;
  retry(): void;
}

/** The Keyboard's message as it was when the screen opened. */
export function useOpeningMessage(): Passage {
  const { message, lang } = useRuntime().talk.writer.store.getState();
  return useState({ text: message.text.trim(), lang })[0];
}

interface Question<Answer> {
  text: string;
  /** Whatever else the answer depends on. */
  variant?: string;
  /** Null when there is no second language to ask about. */
  ask: ((signal: AbortSignal) => Promise<Answer>) | null;
}

/** Asks the server as soon as nothing stands in the way. Leaving the screen cancels the request. */
export function useAnswer<Answer>({ text, variant, ask }: Question<Answer>): Progress & { answer?: Answer } {
  const signedIn = useStore(useRuntime().account.store, ({ userId }) => userId !== null);
  const obstacle = ask ? obstacleTo(text, signedIn) : 'oneLanguage';
  // A client of the screen's own, so that no message outlives it in a cache.
  const [client] = useState(() => new QueryClient());
  const { data, error, errorUpdateCount, isFetching, refetch } = useQuery(
    {
      queryKey: [text, variant],
      queryFn: ({ signal }) => ask?.(signal),
      enabled: obstacle === null,
      gcTime: 0,
      // Someone is waiting mid-conversation: a failure is shown at once, never paused or retried unseen.
      networkMode: 'always',
      retry: false,
    },
    client,
  );
  return {
    answer: data,
    obstacle,
    failure: error && !isFetching ? failureOf(error) : null,
    failures: errorUpdateCount,
    retry: () => void refetch(),
  };
}
