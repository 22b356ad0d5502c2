import { createStore } from 'zustand/vanilla';

import type { Cancel, Clock } from '@/lib/clock';
import type { AccessOptions } from '@/types/records';

import type { Preview, PreviewVoice } from '../auditory/preview';
import type { Reach } from '../registry';
import type { Control } from '../types';
import { createHighlight } from './highlight';
import {
  arrange,
  BACK_STOP,
  cuesOf,
  isBounce,
  isScanning,
  scan,
  SCAN_OFF,
  targetsOf,
  type Command,
  type Cue,
  type ScanEffect,
  type ScanEvent,
  type ScanNode,
} from './scanner';

interface Dependencies {
  clock: Clock;
  options(): AccessOptions;
  reach(): Reach;
  voice: PreviewVoice;
  preview: Preview;
  backCue(): Cue;
  choose(control: Control): void;
  readyAt(): number;
  /** The scan has gone into a row, or has left one with nothing chosen. */
  onRow(type: 'enteredRow' | 'leftRow'): void;
}

/** Long enough for a selection's result and new predictions to be on screen. */
const DRAWN_AFTER_MS = 50;
const MOVES_BETWEEN_ROWS: ScanEvent['type'][] = ['select', 'back', 'timer'];

/** Runs the scanner against the clock, the voice and the controls on screen. */
export function createScanDriver(dependencies: Dependencies) {
  const { clock, options, reach, voice, preview, backCue, choose, readyAt, onRow } = dependencies;
  const store = createStore(() => SCAN_OFF);
  const highlight = createHighlight(reach);
  let cancelTimer: Cancel | undefined;

  function activate({ id }: ScanNode) {
    const entry = reach().entries.get(id);
    if (entry?.kind === 'control') choose(entry);
  }

  function perform(effects: readonly ScanEffect[], now: number) {
    let tone: Promise<void> | undefined;
    for (const effect of effects) {
      if (effect.type === 'tone') tone = voice.tone(effect.tone, options());
      else if (effect.type === 'stopSpeech') voice.stopSpeaking();
      else if (effect.type === 'timer') {
        const ms = effect.ms - (clock.elapsed() - now);
        cancelTimer = clock.after(ms, () => send({ type: 'timer', ticket: effect.ticket }));
      } else if (effect.type === 'cue') {
        const pieces = effect.stop === BACK_STOP ? [backCue()] : cuesOf(effect.stop);
        void preview.cue(pieces, tone).then(() => send({ type: 'cued', ticket: effect.ticket }));
      } else {
        // The timer is set first, so that a control which throws cannot stop the scan.
        cancelTimer = clock.after(DRAWN_AFTER_MS, () => send({ type: 'drawn', ticket: effect.ticket }));
        activate(effect.target);
      }
    }
  }

  function send(event: ScanEvent) {
    const before = store.getState();
    if (before.phase === 'off' && event.type !== 'start') return;
    const now = clock.elapsed();
    const tree = arrange(reach().tree, options().scanPattern);
    const context = { options: options(), tree, sound: preview.sound(), now, readyAt: readyAt() };
    const { state, effects } = scan(before, event, context);
    const deeper = state.levels.length - before.levels.length;
    if (
      deeper !== 0 &&
      MOVES_BETWEEN_ROWS.includes(event.type) &&
      isScanning(before) &&
      isScanning(state) &&
      !before.staying
    )
      onRow(deeper > 0 ? 'enteredRow' : 'leftRow');
    if (state.ticket !== before.ticket) {
      cancelTimer?.();
      if (before.phase === 'cueing') preview.stopCue();
    }
    highlight(state, options());
    store.setState(state, true);
    perform(effects, now);
  }

  /** A command from the user, who waits neither for the screen nor for an announcement. */
  function command(type: Command, at?: number) {
    if (reach().silent) {
      send({ type: 'release' });
      // A double press on Record would put an empty take in place of a good one.
      if (!isBounce(store.getState(), at ?? clock.elapsed())) activate(targetsOf(reach().tree)[0]);
      return;
    }
    const { phase, ticket } = store.getState();
    if (phase === 'recovering') send({ type: 'drawn', ticket });
    preview.interrupt();
    send({ type, at });
  }

  return { store, send, command };
}
