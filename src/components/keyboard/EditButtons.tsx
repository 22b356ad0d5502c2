import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, legibleWidthOf, useSelector, useWindowShape } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { graphemes } from '@/lib/text';
import type { Writer } from '@/services/talk';
import { canUndo } from '@/services/typing';
import { size, space, useTheme } from '@/theme';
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
        firm
        icon="undo"
        label={t('common.undo')}
        stays
        disabled={!undoable}
        onSelect={() => writer.edit({ type: 'undo' })}
      />
      <Button
        shape="stacked"
        firm
        icon="deleteWord"
        label={t('keyboard.deleteWord')}
        caption={t('keyboard.deleteWordShort')}
        stays
        disabled={empty}
        onSelect={() => writer.edit({ type: 'deleteWord' })}
      />
      <Button
        shape="stacked"
        firm
        icon="clear"
        label={t('common.clear')}
        disabled={empty}
        onSelect={() => writer.edit({ type: 'clear' })}
      />
    </>
  );
});

/** A row of buttons at least this wide can spare the toggle more than the least target. */
const ROOMY_ROW = 330;
/** The row's share of the width of a phone on its side. */
const SIDEWAYS_SHARE = 0.4;

/** "Nederlands" as NED, and "Bahasa Indonesia" as IND. */
const shortened = (name: string) => graphemes(name.replace(/.* /, '')).slice(0, 3).join('').toUpperCase();

/** As wide for both languages, so that it stays under the finger. A name too long for it is shortened. */
function Toggle({ lang, onSelect }: { lang: LanguageTag; onSelect(): void }) {
  const { width, short, tablet } = useWindowShape();
  const { ownName } = LANGUAGES[lang];
  const minWidth = size.target + (width * (short ? SIDEWAYS_SHARE : 1) < ROOMY_ROW ? 0 : space.sm);
  const fits = legibleWidthOf(ownName, useTheme()) <= minWidth || tablet;
  return (
    <Button
      shape="stacked"
      even
      icon="swap"
      label={ownName}
      caption={fits ? ownName : shortened(ownName)}
      lang={lang}
      style={{ minWidth }}
      onSelect={onSelect}
    />
  );
}

/** The language toggle, Undo, Delete word and Clear, for a row to hold. */
export function EditButtons({ writer, otherLang, onToggle }: LanguageToggle & { writer: Writer }) {
  const { announce } = useSelector();

  function toggleTo(lang: LanguageTag) {
    onToggle(lang);
    announce({ text: LANGUAGES[lang].ownName, lang });
  }

  return (
    <>
      {otherLang && <Toggle lang={otherLang} onSelect={() => toggleTo(otherLang)} />}
      <Corrections writer={writer} />
    </>
  );
}
