import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { readLocalValues } from '@/db/repos/localValues';
import { createListeners } from '@/lib/listeners';
import { whatFits } from '@/lib/whatFits';

import { createWrites } from './writes';

/** A value that belongs to this device and never syncs. `useStore(value)` follows it. */
export interface LocalValue<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** Takes effect at once. Resolves when it is stored, or when the failure has been reported. */
  set(value: Value): Promise<void>;
}

export interface LocalValues {
  /** Call once for each name. A stored value that fails the schema keeps what fits, or what `mend` makes of it. */
  define<Value>(
    name: string,
    schema: z.ZodType<Value>,
    fallback: Value,
    mend?: (damaged: unknown) => Value,
  ): LocalValue<Value>;
  onMended(listener: () => void): void;
  /** What is stored, unchecked. */
  peek(name: string): unknown;
  /** Changes a value that has yet to be defined. */
  replace(name: string, value: unknown): Promise<void>;
  /** These values, each of which is a list. */
  exportLists(names: readonly string[]): Record<string, unknown[]>;
  /** Adds to a list those of the items that fit it, and that it lacks. */
  addToList(name: string, items: readonly unknown[]): Promise<void>;
  /** Writes again each value whose last write failed. */
  retry(): void;
}

export async function loadLocalValues(
  db: Database,
  onFailure: (error: unknown) => void,
): Promise<LocalValues> {
  const stored = await readLocalValues(db);
  const { save, retry } = createWrites(db, onFailure);
  const mended = createListeners<void>();
  const lists = new Map<string, { get(): unknown[]; set(items: unknown[]): Promise<void> }>();
  return {
    exportLists: (names) => Object.fromEntries(names.map((name) => [name, lists.get(name)?.get() ?? []])),
    async addToList(name, items) {
      const list = lists.get(name);
      await list?.set([
        ...new Map([...list.get(), ...items].map((item) => [JSON.stringify(item), item])).values(),
      ]);
    },
    onMended: mended.add,
    peek: (name) => stored.get(name),
    replace(name, value) {
      stored.set(name, value);
      return save(name, value);
    },
    retry,
    define<Value>(
      name: string,
      schema: z.ZodType<Value>,
      fallback: Value,
      mend = (damaged: unknown) => whatFits(schema, damaged, fallback),
    ) {
      const parsed = stored.has(name) ? schema.safeParse(stored.get(name)) : undefined;
      const first = !parsed ? fallback : parsed.success ? parsed.data : mend(stored.get(name));
      const { setState, ...store } = createStore<Value>(() => first);
      if (parsed?.error) {
        mended.tell();
        void save(name, first);
      }
      function set(value: Value) {
        setState(() => value, true);
        return save(name, store.getState());
      }
      if (Array.isArray(fallback)) {
        // Parsing puts an item's fields in one order, so that equal items read alike.
        const fitting = (items: unknown) => whatFits(schema, items, fallback);
        lists.set(name, {
          get: () => fitting(store.getState()) as unknown[],
          set: (items) => set(fitting(items)),
        });
      }
      return { ...store, set };
    },
  };
}
