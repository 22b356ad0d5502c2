import type { Database, SqlWriter } from '@/db/database';
import { putLocalValues } from '@/db/repos/localValues';

/**
 * Each write takes every value that is still unsaved. So those that change together, such as the draft
 * and the held messages, are stored together or not at all.
 */
export function createWrites(db: Database, onFailure: (error: unknown) => void) {
  const unsaved = new Map<string, unknown>();

  async function putUnsaved(sql: SqlWriter) {
    const values = [...unsaved];
    if (values.length > 0) await putLocalValues(sql, values);
    for (const [name, value] of values) if (Object.is(unsaved.get(name), value)) unsaved.delete(name);
  }

  const write = () => db.write(putUnsaved, { single: true }).catch(onFailure);

  return {
    save(name: string, value: unknown) {
      unsaved.set(name, value);
      return write();
    },
    retry: () => void (unsaved.size > 0 && write()),
  };
}
