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
  const { handsFree, scanOrder } = useMethodNeeds();
  const pressesNothing = handsFree && !scanOrder;
  // Whoever opened the page for such a user is told before they walk away.
  useEffect(() => void (pressesNothing && device.sound.checkBlocked?.()), [device, pressesNothing]);

  if (blocked) return <StatusStrip icon="mute" text={t('speech.needsPress')} />;
  return waiting && <StatusStrip text={t('speech.waitingForVoice')} style={styles.floating} />;
}

const styles = StyleSheet.create({
  // It comes and goes in mid-conversation, so it must not move the keys.
  floating: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1, pointerEvents: 'none' },
});
