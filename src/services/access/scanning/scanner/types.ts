import type { Passage } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';
import type { AccessOptions } from '@/types/records';

/** Words for the preview voice. Without a language they are in the interface's. */
export interface Cue {
  text: string;
  lang?: LanguageTag;
  stretches?: Passage['stretches'];
}

/** A target, or with `children` a group. */
export interface ScanNode {
  id: string;
  /** A group without one is named by its contents. */
  cue?: Cue;
  children?: readonly ScanNode[];
  /** Often wanted twice, so the highlight stays on it after it is chosen. */
  stays?: boolean;
  /** False if a double press must then count as one. */
  repeats?: boolean;
  /** Call, where it is offered first. A scope has it among its children, and a group offers it before them. */
  call?: ScanNode;
}

export type Command = 'next' | 'previous' | 'select' | 'back';

export type ScanPhase =
  | 'off'
  /** Nothing is lit, and the press that ends the pause selects nothing. */
  | 'paused'
  /** A stop is lit, and its cue waits for something else that the preview voice is saying. */
  | 'announcing'
  | 'cueing'
  | 'waiting'
  /** The result of a selection is being drawn. */
  | 'recovering'
  | 'speaking'
  | 'suspended';

export interface Level {
  group: ScanNode;
  index: number;
}

export interface ScanState {
  phase: ScanPhase;
  /** From the whole screen down to the group being scanned. */
  levels: readonly Level[];
  /** False when the place is kept but nothing there can be chosen. The next move lights it. */
  lit: boolean;
  /** Moves that the timer has made since the user last acted. */
  idleSteps: number;
  /** The highlight is lingering on the control just chosen. */
  staying: boolean;
  /** Stray presses must do nothing, so the scan pauses again as soon as it can. */
  resting: boolean;
  /** A press is being judged, and the timer waits for the verdict. */
  held: boolean;
  /** The lit stop came while that press was down, so the press was not meant for it. */
  litWhileHeld: boolean;
  /** How long the lit stop has, or had left when the timer was frozen. Null is for ever. */
  waitMs: number | null;
  due: number;
  /** When the lit stop's cue began, and when enough of it had been said to know the stop by. */
  naming: { from: number; until: number } | null;
  /** Where the highlight was, if it was the timer that moved it here, and when. */
  passed: { levels: readonly Level[]; at: number } | null;
  /** Null until the first selection. */
  chosenAt: number | null;
  /** Until then a press was meant to stop the message that has just ended. */
  lateStopUntil: number;
  /** Numbers the current timer or cue. An answer with an older number is dropped. */
  ticket: number;
}

export type ScanEvent =
  /** `at` is when the press began, if not just now. */
  | { type: Command; at?: number }
  | { type: 'start' | 'stop' | 'suspend' | 'resume' | 'rest' | 'wake' | 'hold' | 'release' }
  /** The context's tree, or its sound, is no longer what it was. */
  | { type: 'treeChanged' | 'soundChanged' }
  | { type: 'timer' | 'cued' | 'drawn'; ticket: number };

export type ScanTone = 'wrap' | 'leave' | 'pause';

export type ScanEffect =
  | { type: 'timer'; ticket: number; ms: number }
  | { type: 'cue'; ticket: number; stop: ScanNode }
  /** Answered with `drawn`. */
  | { type: 'activate'; ticket: number; target: ScanNode }
  | { type: 'tone'; tone: ScanTone }
  | { type: 'stopSpeech' };

export interface ScanContext {
  options: AccessOptions;
  /** The topmost scope, as `arrange` returns it. */
  tree: ScanNode;
  sound: 'message' | 'announcement' | null;
  /** Monotonic milliseconds. */
  now: number;
  /** From when a new press would count. It is infinite while the last one is still held. */
  readyAt?: number;
}

export interface ScanTransition {
  state: ScanState;
  effects: readonly ScanEffect[];
}
