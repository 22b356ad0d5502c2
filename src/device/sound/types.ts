import type { StoreApi } from 'zustand/vanilla';

import type { Cancel } from '@/lib/clock';

export interface DeviceVoice {
  id: string;
  name: string;
  /** As the engine spells it: `sv-SE`, `sv_SE`, `cmn`, `iw`. */
  locale: string;
  /** The engine sends the text away to speak it. */
  network: boolean;
  /** The system's default voice, or one of its better ones. */
  favoured: boolean;
  /** The name of its engine, if that is not the one chosen in Android's settings. */
  otherEngine?: string;
}

export interface Delivery {
  /** 1 is the normal speed. A clip that is played faster also sounds higher. */
  rate: number;
  /** From 0 to 1. */
  volume: number;
}

export interface Utterance extends Delivery {
  text: string;
  voice: Pick<DeviceVoice, 'id' | 'locale'>;
  /** 1 is the voice's own. */
  pitch: number;
}

/** The rate to give Apple's engine, on whose scale 2 is about four times the normal speed. */
export const appleRate = (rate: number) => (rate > 1 ? 1 + (rate - 1) / 3 : rate);

/** A file by its address, a bundled file, or a file in memory. */
export type Clip = { uri: string } | { asset: number } | { wav: Uint8Array } | { aac: Uint8Array };

/** A clip, or just a file's address. */
export type Playable = Clip | string;

export const clipOf = (source: Playable): Clip => (typeof source === 'string' ? { uri: source } : source);

export const bytesOf = (clip: { wav: Uint8Array } | { aac: Uint8Array }) =>
  'wav' in clip ? { bytes: clip.wav, format: 'wav' } : { bytes: clip.aac, format: 'aac' };

/** Any of these may come late, twice or never. */
export interface PlaybackListener {
  onStart(durationMs?: number): void;
  onEnd(): void;
  onError(): void;
}

/** One thing sounds at a time: `say` and `play` cut off whatever came before. */
export interface Sound {
  listVoices(): Promise<DeviceVoice[]>;
  onVoicesChanged(listener: () => void): Cancel;
  say(utterance: Utterance, progress: PlaybackListener): void;
  isSpeaking(): Promise<boolean>;
  play(clip: Clip, delivery: Delivery, progress: PlaybackListener): void;
  stop(): void;
  /** Makes an iPhone sound through its loudspeaker, even when it is set to silent. */
  restoreAudioMode(): Promise<void>;
  /** True from when a browser refuses to make sound until someone taps, clicks or presses a key. */
  blocked: Omit<StoreApi<boolean>, 'setState'>;
  /** Finds out, silently, whether a browser would refuse. */
  checkBlocked?(): void;
  /** Has Android's engines bound afresh, after one took a message and did not say it. */
  reconnect?(): void;
  /** Has iOS ask, once, whether Personal Voices may be used. From then on they are listed. */
  requestPersonalVoice?(): Promise<void>;
}
