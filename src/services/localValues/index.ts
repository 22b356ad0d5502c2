import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { putLocalValue, readLocalValues } from '@/db/repos/localValues';

/** A value that belongs to this device and never syncs. `useStore(value)` follows it. */
export interface LocalValue<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** Takes effect at once. Resolves when it is stored, or when the failure has been reported. */
  set(value: Value): Promise<void>;
}

export interface LocalValues {
  /** Call once for each name. */
  define<Value>(name: string, schema: z.ZodType<Value>, fallback: Value): LocalValue<Value>;
  /** Writes again each value whose last write failed. */
  retry(): void;
}

export async function loadLocalValues(
  db: Database,
  onFailure: (error: unknown) => void,
): Promise<LocalValues> {
  const stored = await readLocalValues(db);
  const retries = new Map<string, () => unknown>();
  return {
    retry: () => retries.forEach((retry) => retry()),
    define<Value>(name: string, schema: z.ZodType<Value>, fallback: Value) {
      const parsed = stored.has(name) ? schema.safeParse(stored.get(name)) : undefined;
      const { setState, ...store } = createStore<Value>(() => (parsed?.success ? parsed.data : fallback));
      // Changes made while a write waits for its turn ride along with it.
      let waiting: Promise<void> | null = null;
      const write = (): Promise<void> =>
        (waiting ??= db
          .write((sql) => {
            waiting = null;
            retries.delete(name);
            return putLocalValue(sql, name, store.getState());
          })
          .catch((error: unknown) => {
            waiting = null;
            retries.set(name, write);
            onFailure(error);
          }));
      return {
        ...store,
        set(value: Value) {
          setState(() => value, true);
          return write();
        },
      };
    },
  };
}
