import { useEffect, useState } from 'react';

import { minutesAndSeconds } from '@/lib/minutesAndSeconds';
import { useShell } from '@/runtime/context';

/** The minutes and seconds left until a moment, kept up to date. */
export function useCountdown(until: number): string {
  const { clock } = useShell();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.after(1000, () => setNow(clock.now())), [clock, now]);
  return minutesAndSeconds(Math.max(0, Math.round((until - now) / 1000)));
}
