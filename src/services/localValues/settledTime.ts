import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

import type { Clock } from '@/lib/clock';

import type { LocalValues } from '.';

/**
 * The time by which anything is thrown away for its age. A reading of the clock is believed only once
 * the clock has gone on from it for a day, so one that is wrong for a while removes nothing.
 */
export function createSettledTime(local: LocalValues, clock: Clock) {
  const readings = local.define('clockReadings', z.object({ believed: z.number(), latest: z.number() }), {
    believed: 0,
    latest: 0,
  });
  return {
    read() {
      const { believed, latest } = readings.getState();
      const now = clock.now();
      if (now < latest) void readings.set({ believed, latest: now });
      if (now - latest >= millisecondsInDay) void readings.set({ believed: latest, latest: now });
      return Math.min(now, readings.getState().believed);
    },
    /** When to count an age from. A clock that has fallen back must not make something old at birth. */
    startOfAge: () => Math.max(clock.now(), readings.getState().believed),
  };
}

export type SettledTime = ReturnType<typeof createSettledTime>;
