import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, useSelector } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import type { Writer } from '@/services/talk';
import { canUndo } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

export interface LanguageToggle {
  /** Where the toggle leads. With null there is none. */
  otherLang: LanguageTag | null;
  onToggle(lang: LanguageTag): void;
}

const Corrections = memo(function Corrections({ writer }: { writer: Writer }) {
  const { t } = useTranslation();
  const empty = useStore(writer.store, ({ message }) => message.text === '');
  const undoable = useStore(writer.store, ({ message }) => canUndo(message));
  return (
    <>
      <Button
        shape="stacked"
        icon="undo"
        label={t('common.undo')}
        stays
        disabled={!undoable}
        onSelect={() => writer.edit({ type: 'undo' })}
      />
      <Button
        shape="stacked"
        icon="deleteWord"
        label={t('keyboard.deleteWord')}
        caption={t('keyboard.deleteWordShort')}
        stays
        disabled={empty}
        onSelect={() => writer.edit({ type: 'deleteWord' })}
      />
      <Button
        shape="stacked"
        icon="clear"
        label={t('common.clear')}
        disabled={empty}
        onSelect={() => writer.edit({ type: 'clear' })}
      />
    </>
  );
});

/** The language toggle, Undo, Delete word and Clear, for a row to hold. */
export function EditButtons({ writer, otherLang, onToggle }: LanguageToggle & { writer: Writer }) {
  const { announce } = useSelector();

  function toggleTo(lang: LanguageTag) {
    onToggle(lang);
    announce({ text: LANGUAGES[lang].ownName, lang });
  }

  return (
    <>
      {otherLang && (
        <Button
          shape="stacked"
          even
          icon="swap"
          label={LANGUAGES[otherLang].ownName}
          lang={otherLang}
          onSelect={() => toggleTo(otherLang)}
        />
      )}
      <Corrections writer={writer} />
    </>
  );
}
