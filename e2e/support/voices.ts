import type { Page } from '@playwright/test';

import { LANGUAGE_TAGS } from '../../src/types/enums';

export interface FakeVoice {
  name: string;
  lang: string;
  /** False marks a network voice. */
  localService?: boolean;
  voiceURI?: string;
}

export interface VoiceOptions {
  /** By default, the offline voice `<tag>-voice` for every language. */
  voices?: FakeVoice[];
  /** The list is empty for this long. */
  lateMs?: number;
  /** How long each utterance lasts. */
  durationMs?: number;
  /** The engine takes utterances and does nothing. */
  dead?: boolean;
  /** As on an iPad: speech and each audio element are silent until they have been used within a press. */
  safari?: boolean;
}

export interface Spoken {
  text: string;
  voice: string;
  lang: string;
  rate: number;
  pitch: number;
  volume: number;
  /** `performance.now()` when the engine was called. */
  at: number;
}

type FakeEngine = SpeechSynthesis & { spoken: Spoken[]; setVoices(voices: FakeVoice[]): void };

const ALL_VOICES: FakeVoice[] = LANGUAGE_TAGS.map((lang) => ({ name: `${lang}-voice`, lang }));

// Source text, because tsx adds helpers to a function that the page would not have.
const FAKE_ENGINE = `({ voices, lateMs, durationMs, dead, safari }) => {
  const unlocked = new WeakSet();
  const maySound = (source) => {
    if (['touchend', 'click', 'keydown'].includes(window.event?.type)) unlocked.add(source);
    return !safari || unlocked.has(source);
  };
  if (safari) {
    Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' });
    const { load, play } = HTMLMediaElement.prototype;
    Object.assign(HTMLMediaElement.prototype, {
      load() {
        maySound(this);
        load.call(this);
      },
      play() {
        return maySound(this) ? play.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
      },
    });
  }
  let list = [];
  let current = null;
  let timer;
  const engine = Object.assign(new EventTarget(), {
    spoken: [],
    speaking: false,
    getVoices: () => list,
    setVoices(next) {
      list = next.map((voice) => ({ voiceURI: voice.name, localService: true, default: false, ...voice }));
      engine.dispatchEvent(new Event('voiceschanged'));
    },
    speak(utterance) {
      const { text, voice, lang, rate, pitch, volume } = utterance;
      if (!maySound(engine)) return;
      if (volume > 0) engine.spoken.push({ text, voice: voice.name, lang, rate, pitch, volume, at: performance.now() });
      if (dead) return;
      current = utterance;
      engine.speaking = true;
      queueMicrotask(() => utterance.onstart?.());
      timer = setTimeout(() => {
        current = null;
        engine.speaking = false;
        utterance.onend?.();
      }, durationMs);
    },
    cancel() {
      clearTimeout(timer);
      engine.speaking = false;
      current?.onerror?.({ error: 'interrupted' });
      current = null;
    },
  });
  if (lateMs) setTimeout(() => engine.setVoices(voices), lateMs);
  else engine.setVoices(voices);
  Object.defineProperty(window, 'speechSynthesis', { value: engine, configurable: true });
  window.SpeechSynthesisUtterance = function (text) {
    this.text = text;
  };
}`;

export const voicesScript = (options: VoiceOptions = {}) =>
  `(${FAKE_ENGINE})(${JSON.stringify({ voices: ALL_VOICES, durationMs: 50, ...options })})`;

/** Gives the page a fake speech engine from its next load on. A later call replaces an earlier one. */
export async function installVoices(page: Page, options: VoiceOptions = {}) {
  await page.addInitScript(voicesScript(options));
}

/** What the engine has been given since the page loaded. */
export const spoken = (page: Page) => page.evaluate(() => (speechSynthesis as FakeEngine).spoken);

export const spokenTexts = async (page: Page) => (await spoken(page)).map(({ text }) => text);

/** Adds or removes voices while the app runs. */
export const setVoices = (page: Page, voices: FakeVoice[]) =>
  page.evaluate((next) => (speechSynthesis as FakeEngine).setVoices(next), voices);
