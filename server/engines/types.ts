import type { AssistRequest, OnlineVoice, TranslateRequest, TtsRequest } from '@/types/api';

// An engine stops and rejects when its signal aborts.

export type Assist = (request: AssistRequest, signal: AbortSignal) => Promise<string[]>;

export type Translate = (request: TranslateRequest, signal: AbortSignal) => Promise<string>;

export interface Speech {
  voices(signal: AbortSignal): Promise<OnlineVoice[]>;
  /** WAV audio. A voice that is not listed is refused as `unsupportedVoice`. */
  speak(request: Required<TtsRequest>, signal: AbortSignal): Promise<Buffer>;
}

/** A route whose engine is missing answers 503. */
export interface Engines {
  assist?: Assist;
  translate?: Translate;
  speech?: Speech;
}
