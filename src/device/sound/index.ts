import { createAudioPlayer, setAudioModeAsync, type AudioSource } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as Speech from 'expo-speech';
import { AppState } from 'react-native';

import type { Cancel } from '@/lib/clock';

import type { Clip, Sound } from './types';

/** The player takes no bytes, so they go through a file that lasts as long as the clip. */
function open(clip: Clip): { source: AudioSource; close?: Cancel } {
  if ('asset' in clip) return { source: clip.asset };
  if ('uri' in clip) return { source: clip };
  const file = new File(Paths.cache, `speech-${randomUUID()}.wav`);
  file.write(clip.wav);
  return { source: { uri: file.uri }, close: () => file.exists && file.delete() };
}

export function createSound(): Sound {
  let silence: Cancel | undefined;

  function stop() {
    const current = silence;
    silence = undefined;
    current?.();
  }

  return {
    listVoices: async () =>
      (await Speech.getAvailableVoicesAsync()).map(({ identifier, name, language, quality }) => ({
        id: identifier,
        name,
        locale: language,
        // Android's own flag is not passed on, but its engines name such voices this way.
        network: identifier.endsWith('-network'),
        favoured: quality === Speech.VoiceQuality.Enhanced,
      })),

    // Voices are added and removed in the system's settings, so they change while we are away.
    onVoicesChanged(listener) {
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
      return () => subscription.remove();
    },

    say({ text, voice, rate, volume }, { onStart, onEnd, onError }) {
      stop();
      silence = () => void Speech.stop();
      Speech.speak(text, {
        voice: voice.id,
        // Android takes `sv-SE` for the name of a language, and keeps the last pitch unless given one.
        language: voice.locale.split(/[-_]/)[0],
        pitch: 1,
        rate,
        volume,
        onStart: () => onStart(),
        onDone: onEnd,
        onStopped: onEnd,
        onError,
      });
    },

    isSpeaking: Speech.isSpeakingAsync,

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
      player.shouldCorrectPitch = true;
      player.setPlaybackRate(rate);
      player.play();
    },

    stop,

    // A field that is left out is reset, so all of them are given.
    restoreAudioMode: () =>
      setAudioModeAsync({
        playsInSilentMode: true,
        allowsRecording: false,
        shouldRouteThroughEarpiece: false,
        interruptionMode: 'mixWithOthers',
      }),
  };
}
