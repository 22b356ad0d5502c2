import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerBox } from '@/components/ui';
import { LanguageSheet } from '@/components/voices/LanguagePicker';
import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag } from '@/types/enums';

export function LanguageBox(choice: { value: LanguageTag; onChange(lang: LanguageTag): void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('phrases.editor.language');
  return (
    <>
      <PickerBox
        label={label}
        title={LANGUAGES[choice.value].ownName}
        lang={choice.value}
        onSelect={() => setOpen(true)}
      />
      {open && <LanguageSheet title={label} {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
