import type { Library, LibraryState } from '@/services/library';

/** Every record, once all are read. Without them a backup would be hollow and a merge would overwrite. */
export async function loadedTables(library: Library): Promise<LibraryState> {
  const tables = await library.exclusively(async () => library.store.getState());
  if (!tables.loaded) throw new Error('The phrases could not be read');
  return tables;
}
