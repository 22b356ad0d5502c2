import { useTranslation } from 'react-i18next';

import { useAttempt } from '@/components/ui';
import { useShell, useWorkspace } from '@/runtime/context';
import type { RecordChange, RecordTables } from '@/services/library';
import {
  categoriesOf,
  cellsOf,
  deletingCategory,
  deletingPhrases,
  keepingPlaces,
  moving,
  movingPhrases,
  movingToCell,
  reordering,
  savePhrase,
  savingCategory,
  savingPhrase,
  type Move,
  type Section,
} from '@/services/phrases';
import type { Category, Phrase } from '@/types/records';

/** Each asks what it has to, tells the user of a failure, and resolves to whether it was done. */
export function useBoardEdits() {
  const { t, i18n } = useTranslation();
  const { dialogs } = useShell();
  const { library, boardOf } = useWorkspace();
  const { attempt } = useAttempt();
  const save = (changesTo: (board: Section[], tables: RecordTables) => readonly RecordChange[]) =>
    attempt(() =>
      library.save((tables) => keepingPlaces(boardOf(tables), changesTo(boardOf(tables), tables))),
    );
  const saveIn = (categoryId: string, changesTo: (section: Section) => readonly RecordChange[]) =>
    save((board) => board.filter(({ id }) => id === categoryId).flatMap(changesTo));
  const body = t('phrases.deleted.kept');

  return {
    savePhrase: (original: Phrase, edited: Phrase) =>
      attempt(() => savePhrase({ dialogs, i18n, library }, original, edited)),
    saveCategory: (original: Category, edited: Category, place?: number) =>
      save((_, tables) => savingCategory(tables, original, edited, place)),
    changePhrases: (ids: readonly string[], fields: Partial<Phrase>) =>
      save((_, tables) =>
        ids
          .flatMap((id) => tables.phrase.get(id) ?? [])
          .flatMap((phrase) =>
            phrase.deleted ? [] : savingPhrase(tables, phrase, { ...phrase, ...fields }),
          ),
      ),
    movePhrases: (ids: readonly string[], categoryId: string) =>
      save((board) => movingPhrases(board, ids, categoryId)),
    /** Among the category's cells, with their spare row. */
    placePhrase: (categoryId: string, id: string, move: Move) =>
      saveIn(categoryId, (section) =>
        moving(cellsOf(section, 1), id, move, (to) =>
          section.category?.columns
            ? movingToCell(section, id, to)
            : reordering('phrase', section.phrases, id, to),
        ),
      ),
    placeCategory: (id: string, move: Move) =>
      save((board) => {
        const categories = categoriesOf(board);
        return moving(categories, id, move, (to) => reordering('category', categories, id, to));
      }),

    async deletePhrases(ids: readonly string[]) {
      const title = t('phrases.arrange.delete', { count: ids.length });
      return (
        (await dialogs.confirm({ title, body, label: t('common.delete'), tone: 'danger' })) &&
        save(() => deletingPhrases(ids))
      );
    },

    async deleteCategory({ id, name }: Category) {
      const section = boardOf(library.store.getState()).find((other) => other.id === id);
      if (!section) return true;
      const itsPhrases = await dialogs.ask({
        title: t('phrases.category.delete', { name }),
        body,
        choices:
          section.phrases.length === 0
            ? [{ id: 'keep', label: t('common.delete'), tone: 'danger' }]
            : [
                { id: 'keep', label: t('phrases.category.keepPhrases'), tone: 'primary' },
                { id: 'delete', label: t('phrases.category.deletePhrases'), tone: 'danger' },
              ],
      });
      return itsPhrases !== null && saveIn(id, (latest) => deletingCategory(latest, itsPhrases));
    },
  };
}
