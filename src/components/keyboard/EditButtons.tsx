import { useTranslation } from 'react-i18next';

import { Button, legibleWidthOf, useSelector, useWindowShape } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { graphemes } from '@/lib/text';
import type { Writer } from '@/services/talk';
import { canUndo, type Message } from '@/services/typing';
import { size, space, useTheme } from '@/theme';

import { otherOf, useWriterLang, type LanguagePair } from './languagePair';
import { useDeferredWriter } from './useDeferredWriter';

const EDITS = {
  clear: { label: 'common.clear', stays: false, flexGrow: 1 },
  deleteWord: { label: 'keyboard.deleteWord', stays: true, flexGrow: 1.5 },
  undo: { label: 'common.undo', stays: true, flexGrow: 1 },
} as const;

const hasPast = ({ message }: { message: Message }) => canUndo(message);
const hasText = ({ message }: { message: Message }) => message.text !== '';

/** The least width in which all three can be read, with their gaps. */
export function useEditsWidth() {
  const { t } = useTranslation();
  const theme = useTheme();
  return Object.values(EDITS).reduce((sum, { label }) => sum + legibleWidthOf(t(label), theme) + space.xs, 0);
}

export function EditButton({ writer, type }: { writer: Writer; type: keyof typeof EDITS }) {
  const { t } = useTranslation();
  const { label, stays, flexGrow } = EDITS[type];
  const possible = useDeferredWriter(writer, type === 'undo' ? hasPast : hasText);
  return (
    <Button
      shape="stacked"
      firm
      icon={type}
      label={t(label)}
      stays={stays}
      repeats={false}
      disabled={!possible}
      style={{ flexGrow }}
      onSelect={() => writer.edit({ type })}
    />
  );
}

/** A row of buttons at least this wide can spare the toggle more than the least target. */
const ROOMY_ROW = 330;
/** The row's share of the width of a phone on its side. */
const SIDEWAYS_SHARE = 0.4;

/** "Nederlands" as NED, and "Bahasa Indonesia" as IND. */
const shortened = (name: string) => graphemes(name.replace(/.* /, '')).slice(0, 3).join('').toUpperCase();

/** As wide for both languages, so that it stays under the finger. A name too long for it is shortened. */
export function LanguageToggle({ writer, pair }: { writer: Writer; pair: LanguagePair }) {
  const lang = otherOf(pair, useWriterLang(writer));
  const { announce } = useSelector();
  const { width, short, tablet } = useWindowShape();
  const { ownName } = LANGUAGES[lang];
  const roomy = width * (short ? SIDEWAYS_SHARE : 1) >= ROOMY_ROW;
  const minWidth = size.target + (tablet ? space.xl : roomy ? space.sm : 0);
  const fits = legibleWidthOf(ownName, useTheme()) <= minWidth;

  function toggle() {
    pair.onToggle(lang);
    announce({ text: ownName, lang });
  }

  return (
    <Button
      shape="stacked"
      even
      icon="swap"
      label={ownName}
      caption={fits ? ownName : shortened(ownName)}
      lang={lang}
      style={{ minWidth }}
      onSelect={toggle}
    />
  );
}
