import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useState } from 'react';

// By default an answer waits for a timer, which costs a busy page a frame or more.
notifyManager.setScheduler((show) => void Promise.resolve().then(show));

/**
 * What `read` gives, read again whenever `key` changes. The last value stays on screen until the next
 * arrives. The cache is the screen's own, so that nobody's words outlive it there.
 */
export function useScreenQuery<Value>(
  key: QueryKey,
  read: (signal: AbortSignal) => Promise<Value>,
  options?: Pick<UseQueryOptions<Value>, 'enabled' | 'placeholderData'>,
) {
  const [client] = useState(() => new QueryClient());
  return useQuery<Value>(
    {
      queryKey: key,
      queryFn: ({ signal }) => read(signal),
      placeholderData: keepPreviousData,
      gcTime: 0,
      structuralSharing: false,
      // Someone is waiting mid-conversation: a failure is shown at once, never paused or retried unseen.
      networkMode: 'always',
      retry: false,
      ...options,
    },
    client,
  );
}
