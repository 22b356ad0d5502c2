import { setImmediate } from 'node:timers/promises';

/** Lets every promise that can settle do so. */
export const settle = () => setImmediate();

export function fakeClock(start = Date.UTC(2027, 0, 15, 12)) {
  let elapsed = 0;
  const timers = new Set<{ at: number; run: () => void }>();
  return {
    now: () => start + elapsed,
    elapsed: () => elapsed,
    after(ms: number, run: () => void) {
      const timer = { at: elapsed + Math.max(0, ms), run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Moves time on, running each timer at its moment. */
    async advance(ms: number) {
      const end = elapsed + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        elapsed = next.at;
        next.run();
      }
      elapsed = end;
    },
  };
}
