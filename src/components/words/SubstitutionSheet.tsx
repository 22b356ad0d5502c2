import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, flex, Row, Sheet, TextField, useAttempt } from '@/components/ui';
import { RuntimeContext, useShell, useWorkspace } from '@/runtime/context';
import { problemsOf, type SubstitutionDraft } from '@/services/substitutions';
import type { FieldsOf, Substitution } from '@/types/records';

interface Props {
  draft: SubstitutionDraft;
  /** The entries of the same use and language. */
  saved: readonly Substitution[];
  onClose(): void;
}

export function SubstitutionSheet({ draft, saved, onClose }: Props) {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  const { library } = useWorkspace();
  // The web platform has no voice to try a pronunciation with.
  const speech = useContext(RuntimeContext)?.speech;
  const { attempt, busy } = useAttempt();
  const [from, setFrom] = useState(draft.from);
  const [to, setTo] = useState(draft.to);
  const [submitted, setSubmitted] = useState(false);

  const { id, use, lang } = draft;
  const fields = { use, lang, from: from.trim(), to: to.trim() };
  const problems = problemsOf({ id, ...fields }, saved);

  function errorOf(field: 'from' | 'to') {
    const problem = submitted ? problems[field] : null;
    return problem === 'required' ? t('account.invalid.required') : problem && t(`words.problems.${problem}`);
  }

  async function store(changes: Partial<FieldsOf<'substitution'>>) {
    if (await attempt(() => library.save([{ kind: 'substitution', id, fields: changes }]))) onClose();
  }

  async function save() {
    setSubmitted(true);
    if (!problems.from && !problems.to) await store({ ...fields, deleted: false });
  }

  async function remove() {
    const title = t('words.deleteQuestion', { word: draft.from });
    if (await dialogs.confirm({ title, label: t('common.delete'), tone: 'danger' }))
      await store({ deleted: true });
  }

  async function leave() {
    const untouched = from === draft.from && to === draft.to;
    const question = {
      title: t('phrases.editor.discard'),
      label: t('phrases.editor.discardChoice'),
      tone: 'danger',
    } as const;
    if (untouched || (await dialogs.confirm(question))) onClose();
  }

  const footer = (
    <Row>
      {saved.some((entry) => entry.id === id) && (
        <Button tone="danger" label={t('common.delete')} onSelect={remove} />
      )}
      <Button tone="primary" label={t('common.save')} busy={busy} onSelect={save} style={flex.fill} />
    </Row>
  );
  return (
    <Sheet title={t(`words.title.${use}`)} onClose={leave} footer={footer}>
      <TextField
        kind="exact"
        label={t(`words.from.${use}`)}
        lang={lang}
        value={from}
        onChange={setFrom}
        error={errorOf('from')}
      />
      <TextField
        kind={use === 'abbreviation' ? 'text' : 'exact'}
        label={t(`words.to.${use}`)}
        lang={lang}
        value={to}
        onChange={setTo}
        onSubmit={save}
        error={errorOf('to')}
      />
      {use === 'pronunciation' && speech && (
        <Button
          icon="sample"
          label={t('speech.hearSample')}
          disabled={fields.to === ''}
          stays
          onSelect={() => speech.speak(fields.to, lang)}
        />
      )}
    </Sheet>
  );
}
