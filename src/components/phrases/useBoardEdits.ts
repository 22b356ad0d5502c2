import { useTranslation } from 'react-i18next';

import { useAttempt } from '@/components/ui';
import { useShell, useWorkspace } from '@/runtime/context';
import type { RecordChange } from '@/services/library';
import {
  categoriesOf,
  deletingCategory,
  deletingPhrases,
  keepingPlaces,
  movingPhrases,
  movingToCell,
  reordering,
  savingCategory,
  savingPhrase,
  type Section,
} from '@/services/phrases';
import type { Category, Phrase } from '@/types/records';

/** Each asks what it has to, tells the user of a failure, and resolves to whether it was done. */
export function useBoardEdits() {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  const { library, boardOf } = useWorkspace();
  const { attempt } = useAttempt();
  const tables = library.store.getState;
  const save = (changes: readonly RecordChange[]) =>
    attempt(() => library.save(keepingPlaces(boardOf(tables()), changes)));
  const body = t('phrases.deleted.kept');

  return {
    savePhrase: (original: Phrase, edited: Phrase) => save(savingPhrase(tables(), original, edited)),
    saveCategory: (original: Category, edited: Category, place?: number) =>
      save(savingCategory(tables(), original, edited, place)),
    changePhrases: (ids: readonly string[], fields: Partial<Phrase>) =>
      save(
        ids
          .flatMap((id) => tables().phrase.get(id) ?? [])
          .flatMap((phrase) =>
            phrase.deleted ? [] : savingPhrase(tables(), phrase, { ...phrase, ...fields }),
          ),
      ),
    movePhrases: (ids: readonly string[], categoryId: string) =>
      save(movingPhrases(boardOf(tables()), ids, categoryId)),
    /** To an index among the category's cells. */
    placePhrase: (section: Section, id: string, to: number) =>
      save(
        section.category?.columns
          ? movingToCell(section, id, to)
          : reordering('phrase', section.phrases, id, to),
      ),
    placeCategory: (id: string, to: number) =>
      save(reordering('category', categoriesOf(boardOf(tables())), id, to)),

    async deletePhrases(ids: readonly string[]) {
      const title = t('phrases.arrange.delete', { count: ids.length });
      return (
        (await dialogs.confirm({ title, body, label: t('common.delete'), tone: 'danger' })) &&
        save(deletingPhrases(ids))
      );
    },

    async deleteCategory({ id, name }: Category) {
      const section = boardOf(tables()).find((other) => other.id === id);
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
      return itsPhrases !== null && save(deletingCategory(section, itsPhrases));
    },
  };
}
