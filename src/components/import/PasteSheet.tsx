import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, flex, Row, Sheet, TextField, useSystemUiWarning } from '@/components/ui';
import { useSettings, useShell } from '@/runtime/context';
import type { LanguageTag } from '@/types/enums';

const LINES_IN_VIEW = 6;

interface Props {
  /** The screen keeps it, so closing the sheet or the preview loses nothing. */
  value: string;
  /** If not the user's first language. */
  lang?: LanguageTag;
  error?: string | null;
  onChange(list: string): void;
  onContinue(): void;
  onClose(): void;
}

export function PasteSheet({ value, lang, error, onChange, onContinue, onClose }: Props) {
  const { t } = useTranslation();
  const { device } = useShell();
  const { primaryLang } = useSettings('profile');
  const mayAskSystem = useSystemUiWarning();
  const [refused, setRefused] = useState(false);

  async function paste() {
    if (!(await mayAskSystem())) return;
    const copied = await device.sharing.paste().catch(() => '');
    setRefused(copied === '');
    // A second tap pastes nothing more.
    if (!value.endsWith(copied)) onChange(value === '' ? copied : `${value}\n${copied}`);
  }

  const footer = (
    <Row wrap>
      <Button style={flex.grow} label={t('import.paste.fromClipboard')} onSelect={() => void paste()} />
      <Button
        tone="primary"
        style={flex.grow}
        label={t('common.continue')}
        disabled={value.trim() === ''}
        onSelect={onContinue}
      />
    </Row>
  );
  return (
    <Sheet title={t('import.paste.title')} onClose={onClose} footer={footer}>
      <TextField
        multiline
        numberOfLines={LINES_IN_VIEW}
        label={t('webPlatform.list.text')}
        lang={lang ?? primaryLang}
        value={value}
        onChange={onChange}
        error={refused && value === '' ? t('import.paste.nothingCopied') : error}
      />
    </Sheet>
  );
}
