import { requireOptionalNativeModule } from 'expo';

import type { Utterance } from './types';

export interface SpeechRequest extends Omit<Utterance, 'voice'> {
  /** Comes back in each `progress` event. */
  id: string;
  voice: string;
  /** Android's engine, by its package. */
  engine?: string;
}

interface SpeechModule {
  /** False if the engine or the voice is not there. */
  speak(request: SpeechRequest): Promise<boolean>;
  stop(): Promise<unknown>;
  isSpeaking(): Promise<boolean>;
  addListener(
    event: 'progress',
    listener: (progress: { id: string; stage: 'started' | 'ended' | 'failed' }) => void,
  ): unknown;
}

interface AppleSpeechModule extends SpeechModule {
  requestPersonalVoice(): Promise<void>;
}

export interface AndroidEngine {
  /** Its package. */
  name: string;
  label: string;
}

export interface AndroidVoice {
  name: string;
  language: string;
  country: string;
  network: boolean;
  installed: boolean;
  enhanced: boolean;
  ofDefaultEngine: boolean;
}

export interface AndroidSpeechModule extends SpeechModule {
  getEngines(): Promise<AndroidEngine[]>;
  /** Drops any earlier binding. Resolves when the engine has started or failed to, which may be never. */
  bind(engine: string): Promise<void>;
  /** Empty while the engine is not bound. */
  getVoices(engine: string): Promise<AndroidVoice[]>;
}

/** The Swift or Kotlin in modules/speech. Null in an app that was built without it. */
export const findSpeechModule = () =>
  requireOptionalNativeModule<AppleSpeechModule | AndroidSpeechModule>('SayleafSpeech');
