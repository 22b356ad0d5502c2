import { Asset } from 'expo-asset';

import type { Cancel } from '@/lib/clock';

import type { Clip, Sound } from './types';

function open(clip: Clip): { address: string; close?: Cancel } {
  if ('asset' in clip) return { address: Asset.fromModule(clip.asset).uri };
  if ('uri' in clip) return { address: clip.uri };
  const address = URL.createObjectURL(new Blob([clip.wav as Uint8Array<ArrayBuffer>], { type: 'audio/wav' }));
  return { address, close: () => URL.revokeObjectURL(address) };
}

/**
 * The browser's engine is called directly. expo-speech first awaits the list of voices, which
 * takes the call out of the tap, and never answers when the list is empty.
 */
export function createSound(): Sound {
  // Some embedded browsers have no engine.
  const engine = globalThis.speechSynthesis as SpeechSynthesis | undefined;
  let voices: SpeechSynthesisVoice[] = [];
  let silence: Cancel | undefined;

  function stop() {
    silence?.();
    silence = undefined;
  }

  return {
    async listVoices() {
      voices = engine?.getVoices() ?? [];
      return voices.map((voice) => ({
        id: voice.voiceURI,
        name: voice.name,
        locale: voice.lang,
        network: !voice.localService,
        favoured: voice.default,
      }));
    },

    onVoicesChanged(listener) {
      engine?.addEventListener('voiceschanged', listener);
      return () => engine?.removeEventListener('voiceschanged', listener);
    },

    say({ text, voice: { id }, rate, volume }, { onStart, onEnd, onError }) {
      stop();
      // Given no voice, the browser picks its own, which may be of another language or online.
      const voice = voices.find(({ voiceURI }) => voiceURI === id);
      if (!engine || !voice) return onError();
      const utterance = new SpeechSynthesisUtterance(text);
      Object.assign(utterance, { voice, lang: voice.lang, rate, volume, pitch: 1 });
      utterance.onstart = () => onStart();
      utterance.onend = onEnd;
      utterance.onerror = onError;
      // This also holds on to the utterance, whose events are lost if it is collected.
      silence = () => {
        utterance.onend = utterance.onerror = null;
        engine.cancel();
      };
      if (engine.paused) engine.resume();
      engine.speak(utterance);
    },

    isSpeaking: async () => engine?.speaking ?? false,

    play(clip, { rate, volume }, { onStart, onEnd, onError }) {
      stop();
      const { address, close } = open(clip);
      const audio = Object.assign(new Audio(address), { playbackRate: rate, volume });
      audio.onplaying = () => onStart(audio.duration * 1000);
      audio.onended = onEnd;
      audio.onerror = onError;
      silence = () => {
        audio.pause();
        close?.();
      };
      audio.play().catch(onError);
    },

    stop,
    restoreAudioMode: async () => undefined,
  };
}
