import { createStore } from 'zustand/vanilla';

import type { Passage } from '@/lib/text';
import type { History } from '@/services/history';
import { LATE_STOP_MS, type SpeakOptions } from '@/services/speech/types';
import type { HistoryEntry } from '@/types/history';

import { createOwnVoice, type OwnVoiceDeps, type Part } from './ownVoice';

/** Words, and the phrase that they stand for if they come from one. */
type Utterance = Passage & Pick<HistoryEntry, 'phraseId'>;

export interface SayOptions extends Pick<SpeakOptions, 'urgent'> {
  /** Marks it in the speech store while it sounds, for the control that says it and then stops it. */
  tag?: string;
  /** The user has chosen the synthetic voice over their recordings. */
  synthetic?: boolean;
  /** A quick reply, which Say again passes over. */
  aside?: boolean;
  /** Prediction has learned from it. */
  taught?: boolean;
}

export type SayingDeps = OwnVoiceDeps & { history: History };

/** How anything is said to a listener: a message, a tile, a note or an entry of History. */
export function createSaying(deps: SayingDeps) {
  const ownVoice = createOwnVoice(deps);
  const large = createStore<Passage | null>(() => null);
  const showLarge = (passage: Passage | null) => large.setState(passage, true);
  let turn = 0;
  let ended: { at: number; tag?: string } | null = null;

  /** What has just ended by itself, after long enough for someone to be reaching for Stop. */
  const justSaid = () => (ended && deps.clock.elapsed() - ended.at < LATE_STOP_MS ? ended : null);

  function forgetJustSaid() {
    turn++;
    ended = null;
  }

  function partsOf({ text, lang, stretches, phraseId }: Utterance): Part[] {
    const phrase = deps.library.store.getState().phrase.get(phraseId ?? '');
    // The same words may be recorded in several tones, and a laugh has no words at all.
    const itsOwn = phrase?.audioKey && !phrase.deleted && ['', text.trim()].includes(phrase.text.trim());
    return itsOwn ? [phrase] : ownVoice.partsOf({ text, lang, stretches });
  }

  /** Leaves the draft alone, and keeps the words in History. What cannot be heard is shown large. */
  async function say(
    utterance: Utterance,
    { tag, urgent, synthetic, aside, taught = false }: SayOptions = {},
  ) {
    // An urgent phrase's button and the synthetic voice's never turn into Stop.
    if (tag && tag === justSaid()?.tag && !urgent && !synthetic) return 'stopped';
    forgetJustSaid();
    const [own, began] = [turn, deps.clock.elapsed()];
    const { text, lang, stretches, phraseId } = utterance;
    const passage = { text, lang, stretches };
    const parts: Part[] = synthetic ? [passage] : partsOf(utterance);
    const sounding = ownVoice.sound(parts, { tag, urgent });
    void deps.history.add(text, lang, { stretches, phraseId, aside, taught });
    const outcome = await sounding;
    const at = deps.clock.elapsed();
    if (outcome === 'spoken' && own === turn && at - began >= LATE_STOP_MS) ended = { at, tag };
    if (outcome === 'unspoken' && parts.some((part) => part.text || part.label)) showLarge(passage);
    return outcome;
  }

  return {
    say,
    justSaid,
    /** The user has gone on to something else, so their next selection is no late Stop. */
    forgetJustSaid,
    /** Cuts words round the recordings that would say them. */
    partsOf,
    /** Whether saying it would play a recording. */
    isRecorded: (utterance: Utterance) => partsOf(utterance).some(({ audioKey }) => audioKey),
    /** What fills the screen for a listener to read. */
    large,
    showLarge,
  };
}
