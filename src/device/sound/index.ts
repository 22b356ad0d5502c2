import { createAudioPlayer, setAudioModeAsync, type AudioSource } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { systemClock, type Cancel } from '@/lib/clock';
import { cancelAll, createListeners } from '@/lib/listeners';

import { createSynthesizer } from './synthesizer';
import { appleRate, bytesOf, type Clip, type Sound } from './types';

/** The player takes no bytes, so they go through a file that lasts as long as the clip. */
function open(clip: Clip): { source: AudioSource; close?: Cancel } {
  if ('asset' in clip) return { source: clip.asset };
  if ('uri' in clip) return { source: clip };
  const { bytes, format } = bytesOf(clip);
  const file = new File(Paths.cache, `speech-${randomUUID()}.${format}`);
  file.write(bytes);
  return { source: { uri: file.uri }, close: () => file.exists && file.delete() };
}

/** Android needs no mode, and setting any there switches the speakerphone on, even during a call. */
export async function setAudioMode(mode: 'playing' | 'recording') {
  if (Platform.OS !== 'ios') return;
  // A field that is left out is reset, so all of them are given.
  await setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: mode === 'recording',
    shouldRouteThroughEarpiece: false,
    interruptionMode: mode === 'recording' ? 'doNotMix' : 'mixWithOthers',
  });
}

export function createSound(clock = systemClock): Sound {
  const voiceListeners = createListeners<void>();
  const synthesizer = createSynthesizer(clock, voiceListeners.tell);
  let silence: Cancel | undefined;

  function stop() {
    const current = silence;
    silence = undefined;
    current?.();
  }

  return {
    ...synthesizer,
    blocked: createStore(() => false),

    // Voices are added and removed in the system's settings, so they change while we are away.
    onVoicesChanged(listener) {
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
      return cancelAll([voiceListeners.add(listener), () => subscription.remove()]);
    },

    say({ rate, ...utterance }, progress) {
      stop();
      silence = synthesizer.stop;
      synthesizer.say({ ...utterance, rate: Platform.OS === 'ios' ? appleRate(rate) : rate }, progress);
    },

    play(clip, { rate, volume }, { onStart, onEnd, onError }) {
      stop();
      const { source, close } = open(clip);
      // Otherwise iOS ends the audio session after the clip, and cuts off the speech that follows.
      const player = createAudioPlayer(source, { keepAudioSessionActive: true });
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) onError();
        else if (status.didJustFinish) onEnd();
        else if (status.playing) onStart(status.duration * 1000);
      });
      silence = () => {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
        close?.();
      };
      player.volume = volume;
      player.shouldCorrectPitch = false;
      player.setPlaybackRate(rate);
      player.play();
    },

    stop,
    restoreAudioMode: () => setAudioMode('playing'),
  };
}
