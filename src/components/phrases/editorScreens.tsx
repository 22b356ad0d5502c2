import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { goBack, Loading, Screen } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import {
  blankCategory,
  blankPhrase,
  categoriesOf,
  colorAt,
  editableIn,
  hasChanged,
  positionAt,
} from '@/services/phrases';
import { UNSORTED_ID } from '@/types/records';

import { CategoryEditor } from './editor/CategoryEditor';
import { PhraseEditor } from './editor/PhraseEditor';
import { useBoard } from './useBoard';
import { useBoardEdits } from './useBoardEdits';

const leave = () => goBack('/phrases');

export type PhraseAddress = Partial<Record<'id' | 'category' | 'cell' | 'offered', string>>;

/** Edits the phrase with that id, or makes one in that category and cell, or one from the words on offer. */
export function PhraseEditorScreen(address: PhraseAddress) {
  const { t } = useTranslation();
  // The editor reads its draft once, so it waits for a take that may belong in it.
  return useStore(useRuntime().phrases.takes.rescuing) ? (
    <Screen title={t('common.tabs.phrases')} back={leave}>
      <Loading />
    </Screen>
  ) : (
    <KeptPhraseEditor {...address} />
  );
}

function KeptPhraseEditor({ id = '', category = '', cell, offered }: PhraseAddress) {
  const { t } = useTranslation();
  const { device, keptDrafts, languages, library, notices, phrases, speech } = useRuntime();
  const edits = useBoardEdits();
  const [phrase] = useState(() => {
    const tables = library.store.getState();
    const words = offered ? phrases.offered.getState() : null;
    const lang = words?.lang ?? languages.store.getState().active;
    const categoryId = tables.category.has(category) ? category : UNSORTED_ID;
    const begun = keptDrafts
      .begun()
      .find((other) => (id ? other.id === id : !words && other.categoryId === categoryId));
    const fresh = begun ?? { ...blankPhrase(device.crypto.uuid(), categoryId, lang), ...words };
    const columns = tables.category.get(categoryId)?.columns;
    const position = columns && cell?.match(/^\d{1,4}$/) ? positionAt(Number(cell), columns) : fresh.position;
    return editableIn(tables.phrase, id) ?? { ...fresh, position };
  });
  const [stored] = useState(() => Boolean(editableIn(library.store.getState().phrase, id)));
  const [keeper] = useState(() => keptDrafts.open(phrase));
  useEffect(() => {
    if (hasChanged(phrase, keeper.resumed)) notices.done(t('phrases.unsaved.kept'));
  }, [keeper, notices, phrase, t]);

  return (
    <PhraseEditor
      title={stored ? t('phrases.editor.editPhrase') : t('phrases.editor.newPhrase')}
      phrase={phrase}
      onSave={async (original, edited) => {
        const saved = await edits.savePhrase(original, edited);
        // The Keyboard and History show no tile to prove it.
        if (saved && offered) notices.done(t('common.saved'));
        return saved;
      }}
      onDelete={stored ? () => edits.deletePhrases([id]) : undefined}
      onClose={leave}
      keeper={keeper}
      startTake={phrases.takes.start}
      player={{ play: (source) => speech.play({ source, text: '', lang: phrase.lang }), stop: speech.stop }}
    />
  );
}

export function CategoryEditorScreen({ id = '' }: { id?: string }) {
  const { t } = useTranslation();
  const { device, keptDrafts, library, notices } = useRuntime();
  const edits = useBoardEdits();
  const count = categoriesOf(useBoard()).length;
  const [category] = useState(
    () =>
      editableIn(library.store.getState().category, id) ??
      keptDrafts.categories.begun().at(0) ??
      blankCategory(device.crypto.uuid(), colorAt(count)),
  );
  const stored = category.id === id;
  const [keeper] = useState(() => keptDrafts.categories.open(category));
  useEffect(() => {
    if (hasChanged(category, keeper.resumed)) notices.done(t('phrases.unsaved.categoryKept'));
  }, [category, keeper, notices, t]);

  return (
    <CategoryEditor
      title={stored ? t('phrases.category.edit') : t('phrases.category.new')}
      category={category}
      keeper={keeper}
      onSave={edits.saveCategory}
      onDelete={stored ? () => edits.deleteCategory(category) : undefined}
      onClose={leave}
    />
  );
}
