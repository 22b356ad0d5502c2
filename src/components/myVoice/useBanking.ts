import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/context';
import { createBanking, progressOf } from '@/services/banking/banking';

/** How the sitting stands, and what can be done with it. */
export function useBanking() {
  const runtime = useRuntime();
  const sitting = useStore(runtime.sitting);
  const phrases = useStore(runtime.library.store, ({ phrase }) => phrase);
  return {
    banking: useMemo(() => createBanking(runtime), [runtime]),
    source: sitting.source,
    ...useMemo(() => progressOf(sitting, phrases), [sitting, phrases]),
  };
}
