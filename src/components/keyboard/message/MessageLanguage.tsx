import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { hasRightToLeft } from '@/lib/text';
import { useShell } from '@/runtime/context';
import type { Writer, WriterState } from '@/services/talk';
import type { LanguageTag } from '@/types/enums';

import { otherOf, type LanguagePair } from '../languagePair';
import { isBlank, useDeferredWriter } from '../useDeferredWriter';

/** A message keeps the direction that it began in. */
export const directionOf = ({ message, lang }: WriterState) =>
  LANGUAGES[message.langs.at(0)?.lang ?? lang].direction;

/** Every typeface has Latin letters, so any other script in the message chooses it. */
export function typefaceLangOf({ message: { langs }, lang }: WriterState): LanguageTag {
  return (langs.find((run) => LANGUAGES[run.lang].script !== 'Latn') ?? langs.at(0))?.lang ?? lang;
}

export const reversesNumbers = (state: WriterState) =>
  directionOf(state) === 'rtl' || hasRightToLeft(state.message.text);

/** An invisible mark that holds a caret at the end of words that run against the message's direction, or ''. */
export function markAfterCaret(state: WriterState): string {
  const { direction } = LANGUAGES[state.message.langs.at(-1)?.lang ?? state.lang];
  return direction === directionOf(state) ? '' : { ltr: '\u200e', rtl: '\u200f' }[direction];
}

/** Some of the message is not in the keyboard's language. */
export const hasOtherLanguage = ({ message, lang }: WriterState) =>
  message.langs.some((run) => run.lang !== lang);

/** Makes the whole message the keyboard's language or, if it is that already, makes both the other one. */
export function MessageLanguage({ writer, pair }: { writer: Writer; pair: LanguagePair }) {
  const { t } = useTranslation();
  const { notices } = useShell();
  const empty = useDeferredWriter(writer, isBlank);

  function correct() {
    const state = writer.store.getState();
    const meant = hasOtherLanguage(state) ? state.lang : otherOf(pair, state.lang);
    writer.edit({ type: 'language', lang: meant });
    if (meant !== state.lang) pair.onToggle(meant);
    notices.done(t('keyboard.messageLanguage.changed', { language: LANGUAGES[meant].ownName }));
  }

  return (
    <Button
      shape="icon"
      tone="quiet"
      icon="languages"
      label={t('keyboard.messageLanguage.change')}
      disabled={empty}
      onSelect={correct}
    />
  );
}
