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
}

export interface Delivery {
  /** 1 is the normal speed. */
  rate: number;
  /** From 0 to 1. */
  volume: number;
}

export interface Utterance extends Delivery {
  text: string;
  voice: Pick<DeviceVoice, 'id' | 'locale'>;
}

/** A file by its address, a bundled file, or a WAV file in memory. */
export type Clip = { uri: string } | { asset: number } | { wav: Uint8Array };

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
  /** Makes a phone sound through its loudspeaker, even when it is set to silent. */
  restoreAudioMode(): Promise<void>;
}
