import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CategoryEditor } from '@/components/phrases/editor/CategoryEditor';
import type { EditorHost } from '@/components/phrases/editor/EditorFrame';
import { PhraseEditor } from '@/components/phrases/editor/PhraseEditor';
import { useBoardEdits } from '@/components/phrases/useBoardEdits';
import { Button, flex, Heading } from '@/components/ui';
import { useDismissal } from '@/components/ui/overlays/useDismissal';
import { useShell, useWorkspace } from '@/runtime/context';
import { space } from '@/theme';
import type { Category, Phrase } from '@/types/records';

import { useOpenAccount } from '../context';
import { ListEditor } from './ListEditor';

/** What is being edited: a stored or blank record, or a list of phrases for the category with that id. */
export type Subject = Phrase | Category | { kind: 'list'; id: string };

interface Props {
  subject: Subject;
  /** Beside the tiles, and not in their place. */
  beside: boolean;
  /** Brings what has been saved into view. */
  onShow(categoryId: string, phraseId?: string): void;
  onClose(): void;
}

export function Panel({ subject, beside, onShow, onClose }: Props) {
  const { t } = useTranslation();
  const { notices } = useShell();
  const edits = useBoardEdits();
  const { account, platform, openForm, leaveForm } = useOpenAccount();
  const stored = useStore(
    useWorkspace().library.store,
    (tables) => subject.kind !== 'list' && tables[subject.kind].has(subject.id),
  );
  const title = {
    phrase: stored ? t('phrases.editor.editPhrase') : t('phrases.editor.newPhrase'),
    category: stored ? t('phrases.category.edit') : t('phrases.category.new'),
    list: t('webPlatform.list.title'),
  }[subject.kind];
  const host: EditorHost = { title: beside ? undefined : title, ref: openForm, onClose };

  const panel = useRef<View>(null);
  const close = () => leaveForm(onClose);
  useDismissal(panel, close);

  async function savePhrase(original: Phrase, edited: Phrase) {
    const saved = await edits.savePhrase(original, edited);
    if (saved) notices.done(t('common.saved'));
    if (saved && !stored) onShow(edited.categoryId, edited.id);
    return saved;
  }

  const saveCategory: typeof edits.saveCategory = async (...edit) => {
    const saved = await edits.saveCategory(...edit);
    if (saved) onShow(subject.id);
    return saved;
  };

  // As a form, it would reload the page on Enter in a lone field.
  return (
    <View ref={panel} role="region" aria-label={title} tabIndex={-1} style={styles.panel}>
      {beside && (
        <View style={styles.header}>
          <View style={flex.fill}>
            <Heading preset="action" tone="ink">
              {title}
            </Heading>
          </View>
          <Button shape="icon" tone="quiet" icon="close" label={t('common.close')} onSelect={close} />
        </View>
      )}
      {subject.kind === 'phrase' && (
        <PhraseEditor
          {...host}
          phrase={subject}
          onSave={savePhrase}
          startTake={(draft) => platform.startTake(account, draft)}
          onDelete={stored ? () => edits.deletePhrases([subject.id]) : undefined}
        />
      )}
      {subject.kind === 'category' && (
        <CategoryEditor
          {...host}
          category={subject}
          onSave={saveCategory}
          onDelete={stored ? () => edits.deleteCategory(subject) : undefined}
        />
      )}
      {subject.kind === 'list' && <ListEditor {...host} into={subject.id} onAdded={onShow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  // It takes the place of the form's own margin, so it lies over that.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.md,
    marginBottom: -space.sm,
    marginStart: space.lg,
    marginEnd: space.xs,
    zIndex: 1,
  },
});
