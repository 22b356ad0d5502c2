import { useIsFocused } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSaveAsPhrase } from '@/components/phrases/useSaveAsPhrase';
import { Button, useSpoken, type IconName } from '@/components/ui';
import { useRuntime, useSettings } from '@/runtime/context';
import type { Passage } from '@/services/speech/types';

import { SentenceSlot } from './chips/SentenceSlot';
import { Composer } from './Composer';
import { MainButton } from './MainButton';

function SpeakButton() {
  const { t } = useTranslation();
  const { talk, speech } = useRuntime();
  const speaking = useStore(speech.store, ({ sounding }) => sounding?.kind === 'message');
  return (
    <MainButton
      icon={speaking ? 'stop' : 'speak'}
      label={speaking ? t('common.stop') : t('common.speak')}
      onSelect={speaking ? speech.stop : talk.speak}
    />
  );
}

/** A button on the sheet that does something with the message, if there is one. */
function MessageTool({ onUse, ...button }: { icon: IconName; label: string; onUse(message: Passage): void }) {
  const { talk } = useRuntime();
  const empty = useStore(talk.writer.store, ({ message }) => message.text.trim() === '');
  return (
    <Button {...button} shape="icon" tone="quiet" disabled={empty} onSelect={() => onUse(talk.current())} />
  );
}

/** Follows the language by itself, so that a toggle does not redraw the parts that it is handed. */
function ComposerWithToggle(props: Omit<ComponentProps<typeof Composer>, 'otherLang' | 'onToggle'>) {
  const { store, toggle } = useRuntime().languages;
  return <Composer {...props} otherLang={useStore(store, ({ other }) => other)} onToggle={toggle} />;
}

/** The home screen. `shortcuts` is the bar of shortcuts: leave it out when there are none. */
export function KeyboardScreen({ shortcuts }: { shortcuts?: ReactNode }) {
  const { t } = useTranslation();
  const { talk, speech } = useRuntime();
  const { suggestSentences } = useSettings('typing');
  const saveAsPhrase = useSaveAsPhrase();
  useSpoken(t('common.tabs.keyboard'));
  return (
    <ComposerWithToggle
      writer={talk.writer}
      label={t('keyboard.message')}
      focused={useIsFocused()}
      main={<SpeakButton />}
      actionsCue={t('keyboard.actions')}
      tools={[
        <MessageTool key="large" icon="showLarge" label={t('keyboard.showLarge')} onUse={talk.showLarge} />,
        <MessageTool
          key="save"
          icon="savePhrase"
          label={t('keyboard.saveAsPhrase')}
          onUse={({ text, lang }) => saveAsPhrase(text, lang)}
        />,
        <Button
          key="call"
          shape="icon"
          tone="quiet"
          icon="call"
          label={t('keyboard.call')}
          onSelect={speech.call}
        />,
      ]}
      toolsCue={t('keyboard.tools')}
      sentence={suggestSentences && <SentenceSlot />}
      shortcuts={shortcuts}
      onEnter={talk.speak}
      onEscape={speech.stop}
    />
  );
}
