import { openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from './types';

/** A phone runs one copy of the app, so there is nothing to claim. */
export const createSqlite = (): Sqlite => ({ claim: async () => undefined, open: openDatabaseAsync });
