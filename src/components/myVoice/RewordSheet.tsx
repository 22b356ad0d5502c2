import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardQuestion } from '@/components/phrases/editor/EditorFrame';
import { Button, Sheet, TextField, useAttempt } from '@/components/ui';
import type { Banking } from '@/services/banking/banking';
import { checkPhrase } from '@/services/phrases';
import { reworded } from '@/services/typing';
import { MAX_PHRASE_TEXT } from '@/types/records';

/** Puts the current line in the user's own words. */
export function RewordSheet({ banking, onClose }: { banking: Banking; onClose(): void }) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const { attempt, busy } = useAttempt();
  const [original] = useState(banking.draft);
  const [draft, setDraft] = useState(original);
  const { record, problems } = checkPhrase(draft);
  const problem = draft.text.trim() === '' ? 'textOrRecording' : problems?.text;

  async function save() {
    if (record && (await attempt(() => banking.reword(record.id, record)))) onClose();
  }

  async function leave() {
    if (draft.text === original.text || (await askToDiscard())) onClose();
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
        onChange={(text, written) => setDraft({ ...draft, ...(written ?? reworded(draft, text)) })}
      />
    </Sheet>
  );
}
