import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useMethodNeeds } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { StatusStrip } from './StatusStrip';

/** Says why nothing is being heard: the browser wants a press, or an online voice has not answered yet. */
export function SoundStatus() {
  const { t } = useTranslation();
  const { device, speech } = useRuntime();
  const blocked = useStore(device.sound.blocked);
  const waiting = useStore(speech.waiting);
  const { hover } = useMethodNeeds();
  // Someone who points may never press anything, so whoever opened the page is told before walking away.
  useEffect(() => void (hover && device.sound.checkBlocked?.()), [device, hover]);

  if (blocked) return <StatusStrip icon="mute" text={t('speech.needsPress')} />;
  return waiting && <StatusStrip text={t('speech.waitingForVoice')} style={styles.floating} />;
}

const styles = StyleSheet.create({
  // It comes and goes in mid-conversation, so it must neither move the keys nor cover the message.
  floating: { position: 'absolute', bottom: 0, start: 0, end: 0, zIndex: 1, pointerEvents: 'none' },
});
