import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/context';

/** The requests for training. They are read when Help opens, not at start-up. */
export function useTrainingRequests() {
  const { trainingRequests } = useRuntime().help;
  useEffect(() => void trainingRequests.load(), [trainingRequests]);
  return useStore(trainingRequests.store);
}
