import { use, useDeferredValue, type ReactNode } from 'react';

import { Loading } from '@/components/ui';

// What two routes share is loaded at start-up, so they reach the whole platform through one chunk.
const load = () => import('./screens');
let loading: ReturnType<typeof load> | undefined;
const useScreens = () => use((loading ??= Promise.resolve(load())));

function Loaded({ children }: { children: ReactNode }) {
  const screens = useScreens();
  return <screens.WebPlatform>{children}</screens.WebPlatform>;
}

/** It waits in a deferred render, because React keeps a Suspense fallback on show for at least 300 ms. */
export function WebPlatform({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? <Loaded>{children}</Loaded> : <Loading />;
}

export function WebPlatformPage({ name }: { name: string }) {
  const screens = useScreens();
  return <screens.WebPlatformPage name={name} />;
}
