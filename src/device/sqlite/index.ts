import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from './types';

export const createSqlite = (): Sqlite => ({
  // A phone runs one copy of the app, so there is nothing to claim.
  claim: async () => undefined,
  // Android's shared handle closes, for everyone, when any earlier wrapper of it is collected.
  open: (name) => openDatabaseAsync(name, { useNewConnection: true }),
  remove: deleteDatabaseAsync,
  restartIfStalled: () => false,
});
