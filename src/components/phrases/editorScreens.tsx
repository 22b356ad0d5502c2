import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { blankCategory, blankPhrase, categoriesOf, colorAt } from '@/services/phrases';
import { UNSORTED_ID } from '@/types/records';

import { CategoryEditor } from './editor/CategoryEditor';
import { PhraseEditor } from './editor/PhraseEditor';
import { useBoard } from './useBoard';
import { useBoardEdits } from './useBoardEdits';

const leave = () => goBack('/phrases');

export type PhraseAddress = Partial<Record<'id' | 'category' | 'offered', string>>;

/** Edits the phrase with that id, or makes one in that category, or one from the words on offer. */
export function PhraseEditorScreen({ id = '', category = '', offered }: PhraseAddress) {
  const { t } = useTranslation();
  const { device, languages, library, notices, phrases, reportStorageFailure, speech } = useRuntime();
  const edits = useBoardEdits();
  const [phrase] = useState(() => {
    const tables = library.store.getState();
    const { text, lang } = (offered && phrases.offered.getState()) || {
      text: '',
      lang: languages.store.getState().active,
    };
    const categoryId = tables.category.has(category) ? category : UNSORTED_ID;
    return tables.phrase.get(id) ?? blankPhrase(device.crypto.uuid(), categoryId, lang, text);
  });
  const stored = phrase.id === id;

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
      onTake={(draft) => phrases.recentlyDeleted.keepTake(draft).catch(reportStorageFailure)}
      player={{ play: (uri) => speech.play({ uri, text: '', lang: phrase.lang }), stop: speech.stop }}
    />
  );
}

export function CategoryEditorScreen({ id = '' }: { id?: string }) {
  const { t } = useTranslation();
  const { device, library } = useRuntime();
  const edits = useBoardEdits();
  const count = categoriesOf(useBoard()).length;
  const [category] = useState(
    () => library.store.getState().category.get(id) ?? blankCategory(device.crypto.uuid(), colorAt(count)),
  );
  const stored = category.id === id;

  return (
    <CategoryEditor
      title={stored ? t('phrases.category.edit') : t('phrases.category.new')}
      category={category}
      onSave={edits.saveCategory}
      onDelete={stored ? () => edits.deleteCategory(category) : undefined}
      onClose={leave}
    />
  );
}
