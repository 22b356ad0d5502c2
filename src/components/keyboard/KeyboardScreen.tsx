import { useIsFocused } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { RestButton } from '@/components/access/pointer/RestButton';
import { useSaveAsPhrase } from '@/components/phrases/useSaveAsPhrase';
import { Button, useMethodNeeds, useSpoken, useWindowShape, type IconName } from '@/components/ui';
import type { Passage } from '@/lib/text';
import { useRuntime, useSettings } from '@/runtime/context';
import type { Languages } from '@/runtime/parts/languages';
import { isUnsaid, speakTurnsIntoStop } from '@/services/talk';
import { size, space } from '@/theme';

import { CallButton } from './CallButton';
import { SentenceSlot } from './chips/SentenceSlot';
import { Composer } from './Composer';
import { HoldButton, HoldOrResume, Resume } from './conversation/Held';
import { PausedBadge } from './conversation/PausedBadge';
import { Pinned } from './conversation/Pinned';
import { useHasPins } from './conversation/usePins';
import { MainButton } from './MainButton';
import { isBlank, useDeferredWriter } from './useDeferredWriter';

function SpeakButton() {
  const { t } = useTranslation();
  const { talk, speech } = useRuntime();
  const unsaid = useDeferredWriter(talk.writer, isUnsaid);
  const speaking = useStore(
    speech.store,
    ({ sounding }) => sounding?.kind === 'message' && speakTurnsIntoStop(sounding, unsaid),
  );
  const recorded = useStore(talk.recording) === 'plays';
  if (speaking) return <MainButton icon="stop" label={t('common.stop')} onSelect={speech.stop} />;
  return (
    <MainButton
      icon={recorded ? 'recording' : 'speak'}
      label={t('common.speak')}
      detail={recorded ? t('keyboard.ownVoice.plays') : undefined}
      onSelect={talk.speak}
    />
  );
}

function RecordingToggle() {
  const { t } = useTranslation();
  const { talk } = useRuntime();
  const plays = useStore(talk.recording) === 'plays';
  return (
    <Button
      shape="icon"
      tone="quiet"
      role="switch"
      icon={plays ? 'recording' : 'recordingOff'}
      label={t('keyboard.ownVoice.use')}
      checked={plays}
      onSelect={() => talk.chooseRecording(!plays)}
    />
  );
}

/** A button on the sheet that does something with the message, if there is one. */
function MessageTool({ onUse, ...button }: { icon: IconName; label: string; onUse(message: Passage): void }) {
  const { talk } = useRuntime();
  const empty = useDeferredWriter(talk.writer, isBlank);
  return (
    <Button {...button} shape="icon" tone="quiet" disabled={empty} onSelect={() => onUse(talk.current())} />
  );
}

/** A scan has Call in its bar of tools, and so has a pointer on a phone. */
function Call() {
  const { tools, hover } = useMethodNeeds();
  const { tablet } = useWindowShape();
  if (tools && !(tablet && hover)) return null;
  if (!tablet) return <CallButton />;
  return (
    <View style={styles.callRow}>
      <CallButton style={styles.half} />
      <RestButton style={styles.half} />
    </View>
  );
}

/** In an order that a toggle does not change. */
const bothOf = ({ active, other }: Languages) =>
  other && (active < other ? ([active, other] as const) : ([other, active] as const));

interface Props {
  /** The bar of shortcuts. Leave it out when there are none. */
  shortcuts?: ReactNode;
  /** Holds the dashed row while that is on show. */
  sentenceRef?: Ref<View>;
}

/** The home screen. */
export function KeyboardScreen({ shortcuts, sentenceRef }: Props) {
  const { t } = useTranslation();
  const { talk, speech, languages } = useRuntime();
  const langs = useStore(languages.store, useShallow(bothOf));
  const { learningPaused, suggestSentences } = useSettings('typing');
  const saveAsPhrase = useSaveAsPhrase();
  const recorded = useStore(talk.recording, (state) => state !== 'none');
  const hasHeld = useStore(talk.held.store, (waiting) => waiting.length > 0);
  const hasPins = useHasPins();
  useSpoken(t('common.tabs.keyboard'));
  return (
    <Composer
      writer={talk.writer}
      pair={langs && { langs, onToggle: languages.toggle }}
      label={t('keyboard.message')}
      focused={useIsFocused()}
      main={<SpeakButton />}
      chipsCue={t('keyboard.wordsOr', { action: t('common.speak') })}
      tools={[
        <MessageTool key="large" icon="showLarge" label={t('keyboard.showLarge')} onUse={talk.showLarge} />,
        <MessageTool
          key="save"
          icon="savePhrase"
          label={t('keyboard.saveAsPhrase')}
          onUse={({ text, lang, stretches }) => saveAsPhrase(text, lang, stretches)}
        />,
        ...(recorded ? [<RecordingToggle key="recording" />] : []),
      ]}
      toolsCue={t('keyboard.messageTools')}
      badge={learningPaused && <PausedBadge />}
      sentence={suggestSentences && <SentenceSlot ref={sentenceRef} />}
      conversation={{
        hold: <HoldButton />,
        resume: <Resume />,
        holdOrResume: <HoldOrResume />,
        call: <Call />,
        pinned: <Pinned />,
        shortcuts,
        hasHeld,
        hasPins,
      }}
      onEnter={talk.speak}
      onEscape={speech.stop}
    />
  );
}

const styles = StyleSheet.create({
  callRow: { flexDirection: 'row', gap: space.xs, height: size.target + space.xl },
  half: { flexGrow: 1, flexBasis: 0 },
});
