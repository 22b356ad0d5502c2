import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { byOrder, checkPhrase, savePhrase, type Problem, type RewordingDeps } from '@/services/phrases';
import { reworded } from '@/services/typing';
import type { Phrase } from '@/types/records';

export interface CellAddress {
  phrase: Phrase;
  field: 'text' | 'label';
}

export interface CellEdit extends CellAddress {
  typed: string;
  /** Why it cannot be saved as it is. */
  problem?: Problem;
  /** Why the server does not have it. */
  failure?: { error: unknown };
}

export const cellKey = ({ phrase, field }: CellAddress) => `${phrase.id}/${field}`;

/** A page of phrases, with any that are being typed in but have left it, as when a device deletes one. */
export function withTypedIn(page: readonly Phrase[], typedIn: readonly Phrase[]): Phrase[] {
  const rows = [...page];
  for (const phrase of typedIn) {
    if (rows.some(({ id }) => id === phrase.id)) continue;
    rows.splice(rows.findLastIndex((other) => byOrder(other, phrase) < 0) + 1, 0, phrase);
  }
  return rows;
}

/** What has been typed in the table of phrases. It stays here until it is saved or given up. */
export function createCellEdits(deps: RewordingDeps) {
  const { library } = deps;
  const store = createStore<ReadonlyMap<string, CellEdit>>(() => new Map());
  const inTurn = pLimit(1);
  const editAt = (cell: CellAddress) => store.getState().get(cellKey(cell));

  function put(cell: CellAddress, edit: CellEdit | null) {
    const edits = new Map(store.getState());
    if (edit) edits.set(cellKey(cell), edit);
    else edits.delete(cellKey(cell));
    store.setState(edits, true);
  }

  /** Resolves to what is left to do, if anything. */
  async function attempt({ phrase, field, typed }: CellEdit): Promise<CellEdit | null> {
    const held = library.store.getState().phrase.get(phrase.id);
    const latest = held?.deleted === false ? held : phrase;
    const { record, problems } = checkPhrase({
      ...latest,
      ...(field === 'text' ? reworded(latest, typed.trim()) : { label: typed }),
    });
    if (problems) return { phrase, field, typed, problem: Object.values(problems)[0] };
    return savePhrase(deps, latest, record).then(
      () => null,
      (error: unknown) => ({ phrase, field, typed, failure: { error } }),
    );
  }

  /** One that has failed waits to be asked for `again`, so that leaving it does not mean another wait. */
  const save = (cell: CellAddress, { again = false } = {}) =>
    inTurn(async () => {
      const edit = editAt(cell);
      if (!edit || (edit.failure && !again)) return;
      const left = await attempt(edit);
      // More may have been typed meanwhile.
      if (editAt(cell) === edit) put(cell, left);
    });

  /** Resolves to whether nothing is left unsaved. */
  async function saveAll(options?: { again: boolean }) {
    await Promise.all(Array.from(store.getState().values(), (edit) => save(edit, options)));
    return store.getState().size === 0;
  }

  return {
    store,
    type: (cell: CellAddress, typed: string) => put(cell, { ...cell, typed }),
    save,
    saveAll,
    /** For when the table has gone, perhaps in mid-word. What is unsaved is saved only if that is wanted. */
    async saveLast(askToSave: (unsaved: CellEdit[]) => Promise<boolean>) {
      await inTurn(() => undefined);
      while (store.getState().size > 0 && (await askToSave([...store.getState().values()])))
        await saveAll({ again: true });
    },
    discard: (cell: CellAddress) => put(cell, null),
    discardAll: () => store.setState(new Map(), true),
  };
}

export type CellEdits = ReturnType<typeof createCellEdits>;
