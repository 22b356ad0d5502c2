import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryBox } from '@/components/phrases/editor/CategoryPicker';
import { EditorFrame, type EditorHost } from '@/components/phrases/editor/EditorFrame';
import { LanguageBox } from '@/components/phrases/editor/LanguageBox';
import { useBoard } from '@/components/phrases/useBoard';
import { Callout, Field, TextField, useAttempt } from '@/components/ui';
import { useShell, useWorkspace } from '@/runtime/context';
import type { RecordChange } from '@/services/library';
import { ordersIn } from '@/services/phrases';
import { explainList, readPastedList } from '@/services/webPlatform';

const LINES_IN_VIEW = 10;

interface Props extends EditorHost {
  /** The category to offer first. */
  into: string;
  onAdded(categoryId: string, firstId: string): void;
}

/** Adds a phrase for each line of a list. */
export function ListEditor({ into, onAdded, ...host }: Props) {
  const { t } = useTranslation();
  const { device, notices } = useShell();
  const { library } = useWorkspace();
  const { attempt } = useAttempt();
  const board = useBoard();
  const [pasted, setPasted] = useState('');
  const [categoryId, setCategoryId] = useState(into);
  const [lang, setLang] = useState(library.settings('profile').primaryLang);
  // A line keeps its id, so that saving again after a lost reply doubles nothing.
  const [ids] = useState(() => new Map<string, string>());

  const { texts, repeats, problem } = useMemo(() => {
    const present = board.find(({ id }) => id === categoryId)?.phrases.map(({ text }) => text);
    return readPastedList(pasted, present);
  }, [board, categoryId, pasted]);
  const error = problem && explainList(problem, t);

  async function save() {
    if (error) {
      notices.problem(error);
      return false;
    }
    const orderAt = ordersIn(board, categoryId);
    const changes = texts.map((text, index): RecordChange => {
      const id = ids.get(text) ?? device.crypto.uuid();
      ids.set(text, id);
      return { kind: 'phrase', id, fields: { categoryId, text, lang, order: orderAt(index) } };
    });
    if (changes.length === 0) return true;
    return attempt(async () => {
      await library.save(changes);
      notices.done(t('import.report.added', { count: changes.length }));
      onAdded(categoryId, changes[0].id);
    });
  }

  return (
    <EditorFrame {...host} unsaved={pasted.trim() !== ''} onSave={save}>
      <TextField
        multiline
        autoFocus
        numberOfLines={LINES_IN_VIEW}
        label={t('webPlatform.list.text')}
        lang={lang}
        value={pasted}
        onChange={setPasted}
        hint={t('phrases.count', { count: texts.length })}
        error={error}
      />
      {repeats > 0 && <Callout text={t('webPlatform.list.repeats', { number: repeats })} />}
      <Field label={t('phrases.editor.category')}>
        <CategoryBox value={categoryId} onChange={setCategoryId} />
      </Field>
      <Field label={t('phrases.editor.language')}>
        <LanguageBox value={lang} onChange={setLang} />
      </Field>
    </EditorFrame>
  );
}
