import { Asset } from 'expo-asset';

import type { Cancel } from '@/lib/clock';
import { encodeWav } from '@/lib/wav';

import { watchAutoplay } from './autoplay';
import { appleRate, bytesOf, type Clip, type PlaybackListener, type Sound } from './types';

/** Firefox on Linux calls these remote, although speech-dispatcher runs on the same computer. */
const SPEECH_DISPATCHER = 'urn:moz-tts:speechd:';
const SILENCE = { samples: 400, sampleRate: 8000 };

function open(clip: Clip): { address: string; close?: Cancel } {
  if ('asset' in clip) return { address: Asset.fromModule(clip.asset).uri };
  if ('uri' in clip) return { address: clip.uri };
  const { bytes, format } = bytesOf(clip);
  const address = URL.createObjectURL(
    new Blob([bytes as Uint8Array<ArrayBuffer>], { type: `audio/${format}` }),
  );
  return { address, close: () => URL.revokeObjectURL(address) };
}

/**
 * The browser's engine is called directly. expo-speech first awaits the list of voices, which
 * takes the call out of the tap, and never answers when the list is empty.
 */
export function createSound(): Sound {
  // Some embedded browsers have no engine.
  const engine = globalThis.speechSynthesis as SpeechSynthesis | undefined;
  // WebKit gives its permission to an element, so every clip is played by the same one.
  const audio = Object.assign(new Audio(), { preservesPitch: false });
  const { blocked, wasDropped } = watchAutoplay(engine, audio);
  let voices: SpeechSynthesisVoice[] = [];
  let silence: Cancel | undefined;

  function stop() {
    silence?.();
    silence = undefined;
  }

  function fail({ onError }: PlaybackListener, notAllowed: boolean) {
    if (notAllowed) blocked.setState(true);
    onError();
  }

  const play: Sound['play'] = (clip, { rate, volume }, progress) => {
    stop();
    const { address, close } = open(clip);
    Object.assign(audio, { defaultPlaybackRate: rate, src: address, playbackRate: rate, volume });
    audio.onplaying = () => progress.onStart(audio.duration * 1000);
    audio.onended = progress.onEnd;
    audio.onerror = progress.onError;
    silence = () => {
      audio.pause();
      // With the clip left in it, a headset's play button would say it again.
      audio.removeAttribute('src');
      audio.load();
      close?.();
    };
    audio.play().catch(({ name }: Error) => fail(progress, name === 'NotAllowedError'));
  };

  return {
    async listVoices() {
      voices = engine?.getVoices() ?? [];
      return voices.map((voice) => ({
        id: voice.voiceURI,
        name: voice.name,
        locale: voice.lang,
        network: !voice.localService && !voice.voiceURI.startsWith(SPEECH_DISPATCHER),
        favoured: voice.default,
      }));
    },

    onVoicesChanged(listener) {
      engine?.addEventListener('voiceschanged', listener);
      return () => engine?.removeEventListener('voiceschanged', listener);
    },

    say({ text, voice: { id }, rate, pitch, volume }, progress) {
      stop();
      // Given no voice, the browser picks its own, which may be of another language or online.
      const voice = voices.find(({ voiceURI }) => voiceURI === id);
      if (!engine || !voice) return progress.onError();
      // Only Safari gives voices their Apple ids, and only Safari passes the rate on as it is.
      const apple = voices.some(({ voiceURI }) => voiceURI.startsWith('com.apple.'));
      const utterance = new SpeechSynthesisUtterance(text);
      Object.assign(utterance, {
        voice,
        lang: voice.lang,
        rate: apple ? appleRate(rate) : rate,
        pitch,
        volume,
      });
      utterance.onstart = () => progress.onStart();
      utterance.onend = progress.onEnd;
      utterance.onerror = ({ error }) => fail(progress, error === 'not-allowed');
      // This also holds on to the utterance, whose events are lost if it is collected.
      silence = () => {
        utterance.onend = utterance.onerror = null;
        engine.cancel();
      };
      // The silent utterance that unlocked the engine may still be in it.
      if (engine.speaking) engine.cancel();
      if (engine.paused) engine.resume();
      engine.speak(utterance);
      if (wasDropped()) fail(progress, true);
    },

    isSpeaking: async () => engine?.speaking ?? false,

    play,
    stop,
    restoreAudioMode: async () => undefined,

    blocked,
    checkBlocked() {
      if (silence) return;
      const wav = encodeWav(new Float32Array(SILENCE.samples), SILENCE.sampleRate);
      play({ wav }, { rate: 1, volume: 1 }, { onStart() {}, onEnd() {}, onError() {} });
    },
  };
}
