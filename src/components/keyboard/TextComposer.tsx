import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/context';
import { messageOf, passageIn, type Message } from '@/services/typing';
import type { FieldRequest } from '@/stores/fieldEntry';

import { Composer } from './Composer';
import { MainButton } from './MainButton';

function valueOf({ text, caret, justAdded }: Message, multiline?: boolean): string {
  // The space after a chip is there for a next word, which may never come.
  const written = justAdded === 'space' && caret === text.length ? text.slice(0, -1) : text;
  return multiline ? written : written.replaceAll('\n', ' ');
}

/** Writes any text with the user's own keyboard and predictions. `value` is read once, at the start. */
export function TextComposer({
  label,
  value,
  kind,
  lang,
  stretches,
  multiline,
  onChange,
  onDone,
}: FieldRequest & { onDone(): void }) {
  const { t } = useTranslation();
  const { talk, prediction, languages } = useRuntime();
  const { active, other } = useStore(languages.store);
  const startLang = kind === 'email' || kind === 'url' ? 'en' : (lang ?? active);
  const [writer] = useState(() =>
    talk.newWriter({
      message: messageOf({ text: value, lang: startLang, stretches }),
      lang: startLang,
      plain: kind !== 'text',
      secret: kind === 'password',
    }),
  );
  const otherLang = startLang === active ? other : active;

  const report = useEffectEvent((message: Message) => {
    const text = valueOf(message, multiline);
    onChange(text, { stretches: null, ...passageIn({ ...message, text }, writer.store.getState().lang) });
  });
  useEffect(
    () =>
      writer.onChange(
        ({ before, after }) => (after.text !== before.text || after.langs !== before.langs) && report(after),
      ),
    [writer],
  );
  useEffect(() => prediction.store.subscribe(writer.refresh), [prediction, writer]);
  useEffect(() => talk.bringToFront(writer), [talk, writer]);

  function finish() {
    writer.edit({ type: 'commit' });
    onDone();
  }

  return (
    <Composer
      writer={writer}
      label={label}

      main={<MainButton icon="check" label={t('common.done')} onSelect={finish} />}
      chipsCue={t('keyboard.wordsOr', { action: t('common.done') })}
      pair={otherLang && { langs: [startLang, otherLang], onToggle: writer.setLang }}
      spoken={multiline === true}
      onEnter={multiline ? undefined : finish}
    />
  );
}
