import { useEffect, useState } from 'react';

import { useShell } from '@/runtime/context';

/** The minutes and seconds left until a moment, kept up to date. */
export function useCountdown(until: number): string {
  const { clock } = useShell();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.after(1000, () => setNow(clock.now())), [clock, now]);
  const seconds = Math.max(0, Math.round((until - now) / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
