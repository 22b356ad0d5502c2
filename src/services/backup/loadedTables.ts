import type { Library, RecordTables } from '@/services/library';

/** Every record, once all are read. Without them a backup would be hollow and a merge would overwrite. */
export async function loadedTables(library: Library): Promise<RecordTables> {
  const { loaded, ...tables } = await library.exclusively(async () => library.store.getState());
  if (!loaded) throw new Error('The phrases could not be read');
  return tables;
}
