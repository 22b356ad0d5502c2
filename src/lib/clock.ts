export type Cancel = () => void;

export interface Clock {
  /** UTC milliseconds. */
  now(): number;
  /** Monotonic milliseconds, for durations. */
  elapsed(): number;
  after(ms: number, run: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** Waits for the job, but goes on without it after `ms`. The job itself is not stopped. */
export const waitAtMost = (clock: Clock, ms: number, job: Promise<void>) =>
  new Promise<void>((resolve, reject) => {
    job.then(resolve, reject).finally(clock.after(ms, resolve));
  });
