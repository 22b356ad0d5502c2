import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField, useAttempt } from '@/components/ui';
import { useShell } from '@/runtime/context';
import type { Banking } from '@/services/banking/banking';
import { checkPhrase } from '@/services/phrases';
import { MAX_PHRASE_TEXT } from '@/types/records';

/** Puts the current line in the user's own words. */
export function RewordSheet({ banking, onClose }: { banking: Banking; onClose(): void }) {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  const { attempt, busy } = useAttempt();
  const [original] = useState(banking.draft);
  const [draft, setDraft] = useState(original);
  const { record, problems } = checkPhrase(draft);
  const problem = draft.text.trim() === '' ? 'textOrRecording' : problems?.text;

  async function save() {
    if (record && (await attempt(() => banking.reword(record.id, record)))) onClose();
  }

  async function leave() {
    const question = {
      title: t('phrases.editor.discard'),
      label: t('phrases.editor.discardChoice'),
      tone: 'danger',
    } as const;
    if (draft.text === original.text || (await dialogs.confirm(question))) onClose();
  }

  return (
    <Sheet
      title={t('myVoice.reword')}
      onClose={leave}
      footer={
        <Button
          tone="primary"
          icon="check"
          label={t('common.save')}
          disabled={Boolean(problem)}
          busy={busy}
          onSelect={save}
        />
      }
    >
      <TextField
        multiline
        autoFocus
        label={t('phrases.editor.text')}
        value={draft.text}
        lang={draft.lang}
        stretches={draft.stretches}
        error={problem && t(`phrases.problems.${problem}`, { max: MAX_PHRASE_TEXT })}
        onChange={(text, written) => setDraft({ ...draft, ...written, text })}
      />
    </Sheet>
  );
}
