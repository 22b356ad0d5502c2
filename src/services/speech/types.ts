import type { Playable } from '@/device/sound/types';
import type { Passage } from '@/lib/text';
import type { Api } from '@/services/api';
import type { LanguageTag } from '@/types/enums';
import type { AccessSettings } from '@/types/records';

/** A press this soon after speech has ended was meant to stop it. */
export const LATE_STOP_MS = 800;

export interface Voice {
  id: string;
  name: string;
  /** The engine's own tag. */
  locale: string;
  /** Null for a language that is not one of Sayleaf's. */
  lang: LanguageTag | null;
  /** Only `device` keeps the text here: `network` sends it to the voice's maker, `server` to ours. */
  source: 'device' | 'network' | 'server';
  /** It borrows another language's sounds. */
  approximate?: boolean;
}

/** After `unspoken` the user has been told why, and the caller shows the text instead. */
export type SpeechOutcome = 'spoken' | 'stopped' | 'unspoken';

/** What others can hear. Cues and tones are not part of it. */
export interface Sounding {
  /** A `call` is the call sound or an urgent phrase, which no switch cuts short. */
  kind: 'message' | 'typed' | 'call' | 'sample';
  /** The caller's own mark, so that a tile can show that it is the one playing. */
  tag: string | null;
}

export interface SpeakOptions extends Pick<Passage, 'stretches'> {
  tag?: string;
  /** For a word or sentence just typed: it waits its turn, and never opens a dialog. */
  asTyped?: boolean;
  /** For a call for help: it is at full volume, and takes an offline voice without asking. */
  urgent?: boolean;
}

export type { Passage };

export interface Recording extends Passage {
  /** Null if the file is not on this device. */
  source: Playable | null | Promise<Playable | null>;
  /** Tells the user so, in place of the notice that it cannot be played. */
  onMissing?(): void;
}

/** How cues sound. The practice area passes settings that are not saved yet. */
export type PreviewSettings = Pick<AccessSettings, 'previewVoiceId' | 'previewRate' | 'previewVolume'>;

export type Tone = 'wrap' | 'leave' | 'pause';

export type OnlineEngine = Pick<Api, 'voices' | 'tts'>;
