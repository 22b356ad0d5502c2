import type { Cancel } from '@/lib/clock';
import type { AccessOptions } from '@/types/records';

import type { Cue, ScanContext, ScanTone } from '../scanning/scanner';

/** The part of the speech service that access needs. */
export interface PreviewVoice {
  /** Resolves when the cue ends, fails, times out or is replaced. */
  cue(cue: Cue, options: AccessOptions): Promise<void>;
  stopCue(): void;
  tone(tone: ScanTone, options: AccessOptions): Promise<void>;
  /** Whether the user's own message, recording or call is sounding. */
  isSpeaking(): boolean;
  onSpeakingChange(listener: () => void): Cancel;
  stopSpeaking(): void;
}

/** For screens that have no speech service. */
export const SILENT_VOICE: PreviewVoice = {
  cue: async () => undefined,
  stopCue: () => undefined,
  tone: async () => undefined,
  isSpeaking: () => false,
  onSpeakingChange: () => () => undefined,
  stopSpeaking: () => undefined,
};

/**
 * Shares the preview voice between cues, which replace each other, and announcements, which wait
 * their turn behind the user's message and each other.
 */
export function createPreview(voice: PreviewVoice, options: () => AccessOptions, onSoundChange: () => void) {
  let turn = 0;
  let talking = false;
  let announcements: Cue[] = [];
  /** How many of them have been begun. */
  let read = 0;

  /** Speaks pieces until they run out or something else takes the voice. */
  async function speak(next: () => Cue | undefined, after?: Promise<void>): Promise<boolean> {
    const mine = ++turn;
    talking = true;
    if (after) await after;
    for (let cue; mine === turn && (cue = next());) await voice.cue(cue, options());
    if (mine === turn) talking = false;
    return mine === turn;
  }

  async function readAnnouncements() {
    read = 0;
    if (!(await speak(() => announcements[read++]))) return;
    announcements = [];
    onSoundChange();
  }

  function stopTalking() {
    turn++;
    if (talking) voice.stopCue();
    talking = false;
  }

  const sound = (): ScanContext['sound'] =>
    voice.isSpeaking() ? 'message' : announcements.length > 0 ? 'announcement' : null;

  return {
    sound,
    cue(pieces: readonly Cue[], after?: Promise<void>) {
      let said = 0;
      return speak(() => pieces[said++], after);
    },
    stopCue() {
      if (announcements.length === 0) stopTalking();
    },
    announce(pieces: readonly Cue[]) {
      const wasQuiet = sound() === null;
      announcements.push(...pieces);
      if (!wasQuiet || pieces.length === 0) return;
      void readAnnouncements();
      onSoundChange();
    },
    /** Takes back what is no longer on the screen, even in mid-sentence. */
    withdraw(gone: readonly Cue[]) {
      const isGone = (cue?: Cue) => gone.some(({ text }) => text === cue?.text);
      const begun = sound() === 'announcement' ? read : 0;
      if (isGone(announcements[begun - 1])) voice.stopCue();
      announcements = announcements.filter((cue, place) => place < begun || !isGone(cue));
    },
    /** Cuts an announcement short, and drops those behind it. */
    interrupt() {
      if (sound() !== 'announcement') return;
      announcements = [];
      stopTalking();
    },
    follow: (): Cancel =>
      voice.onSpeakingChange(() => {
        if (voice.isSpeaking()) stopTalking();
        else if (announcements.length > 0) void readAnnouncements();
        onSoundChange();
      }),
  };
}

export type Preview = ReturnType<typeof createPreview>;
