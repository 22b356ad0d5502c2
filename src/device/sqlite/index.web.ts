import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from './types';

const LOCK = 'sayleaf-database';

/** Takes the lock and keeps it until the tab closes. False if `ifAvailable` finds it taken. */
function holdLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(reject);
  });
}

/** A second tab that opens the files is left broken until it reloads, so it waits for its turn. */
export function createSqlite(): Sqlite {
  let claimed: Promise<void> | undefined;
  const claim = async (onHeldElsewhere: () => void) => {
    if (await holdLock({ ifAvailable: true })) return;
    onHeldElsewhere();
    await holdLock({});
  };
  // expo-sqlite's worker starts only once. That fails while the last page's worker still has the files.
  let stalled = false;
  return {
    claim: (onHeldElsewhere) => (claimed ??= claim(onHeldElsewhere)),
    async open(name) {
      stalled = true;
      const connection = await openDatabaseAsync(name);
      stalled = false;
      return connection;
    },
    remove: deleteDatabaseAsync,
    restartIfStalled() {
      if (stalled) location.reload();
      return stalled;
    },
  };
}
