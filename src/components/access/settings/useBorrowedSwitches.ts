import { use, useEffect, useEffectEvent } from 'react';

import { RuntimeContext, useShell } from '@/runtime/context';

/** Holds the app's own scan, but never for long: its user may have no other way to get it back. */
export function useBorrowedSwitches(borrowed: boolean, forMs: number, onTimeUp: () => void) {
  const { clock } = useShell();
  const access = use(RuntimeContext)?.access;
  const timeUp = useEffectEvent(onTimeUp);
  useEffect(() => {
    if (!borrowed) return;
    const stops = [access?.standAside(), clock.after(forMs, () => timeUp())];
    return () => stops.forEach((stop) => stop?.());
  }, [access, borrowed, clock, forMs]);
}
