import type { Progress } from '@/types/progress';

/** Each way. A browser opens six connections to a server, and records and voices need theirs. */
const AT_ONCE = 2;

/** A queue of files that are going one way. */
export function createTransfers(
  move: (key: string) => Promise<void>,
  show: (progress: Progress | null) => void,
) {
  let waiting = new Set<string>();
  /** Moved or moving since the queue was last at rest. */
  const begun = new Set<string>();
  const failedBefore = new Set<string>();
  let done = 0;
  let draining: Promise<void> | null = null;

  const showProgress = () => show({ done, total: begun.size + waiting.size });

  /** Stops at its first failure: without a connection, every other file would fail too. */
  async function work(failures: unknown[]) {
    while (waiting.size > 0) {
      const key = waiting.values().next().value as string;
      waiting.delete(key);
      begun.add(key);
      showProgress();
      try {
        await move(key);
      } catch (error) {
        failedBefore.add(key);
        return void failures.push(error);
      }
      done++;
      showProgress();
    }
  }

  async function drain() {
    const failures: unknown[] = [];
    do await Promise.all(Array.from({ length: AT_ONCE }, () => work(failures)));
    while (waiting.size > 0 && failures.length === 0);
    draining = null;
    begun.clear();
    done = 0;
    show(null);
    if (failures.length > 0) throw failures[0];
  }

  return {
    /** Replaces what is waiting. A file that has failed goes last, so that it cannot block the others. */
    want(keys: readonly string[]) {
      const inTurn = [...keys].sort((a, b) => Number(failedBefore.has(a)) - Number(failedBefore.has(b)));
      waiting = new Set(inTurn.filter((key) => !begun.has(key)));
    },
    /** Moves what is waiting, or joins in waiting for it. Rejects if any file failed. */
    drain: () => (draining ??= drain()),
  };
}
