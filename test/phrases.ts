import { randomUUID } from 'node:crypto';

import { blankCategory, blankPhrase, boardOf, savingCategory, savingPhrase } from '@/services/phrases';
import type { Phrase } from '@/types/records';

import { startRuntime } from './runtime';

export const clip = (name: string) => ({ bytes: new TextEncoder().encode(name), type: 'audio/wav' });

/** The runtime, with the editors' ways of saving. */
export async function startBoard(earlier?: Parameters<typeof startRuntime>[0]) {
  const runtime = await startRuntime(earlier);
  const { save, store } = runtime.library;
  const phraseWith = (id: string) => store.getState().phrase.get(id)!;
  const board = () => boardOf(store.getState());

  async function edit(original: Phrase, fields: Partial<Phrase>) {
    await save(savingPhrase(store.getState(), original, { ...original, ...fields }));
    return phraseWith(original.id);
  }

  return {
    ...runtime,
    board,
    phraseWith,
    edit,
    addPhrase: (categoryId: string, fields: Partial<Phrase>) =>
      edit(blankPhrase(randomUUID(), categoryId, 'en'), fields),
    async addCategory(name: string, place?: number) {
      const blank = blankCategory(randomUUID(), '#F8E9A0');
      await save(savingCategory(store.getState(), blank, { ...blank, name }, place));
      return blank.id;
    },
    /** Each category's name, followed by its phrases' texts. */
    outline: () =>
      board().map(({ category, phrases }) => [
        category?.name ?? 'Unsorted',
        ...phrases.map(({ text }) => text),
      ]),
  };
}
