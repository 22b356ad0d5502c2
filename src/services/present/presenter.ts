import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/lib/clock';
import type { Passage } from '@/lib/text';
import type { Speech } from '@/services/speech';
import { LATE_STOP_MS } from '@/services/speech/types';
import type { Talk } from '@/services/talk';

import type { Presenting } from '.';
import { findPlace, placeAt, sentencesIn } from './sentences';

interface Dependencies {
  clock: Clock;
  presenting: Presenting;
  speech: Pick<Speech, 'stop'>;
  talk: Pick<Talk, 'say' | 'partsOf'>;
}

/** A selection this soon after another is a double tap. */
const DOUBLE_TAP_MS = 800;

/** Says a passage a step at a time. `id` names its place, which passes a sentence only once that has been said. */
export function createPresenter(
  { clock, presenting, speech, talk }: Dependencies,
  id: string,
  passage: Passage,
) {
  const sentences = sentencesIn(passage, talk.partsOf);
  const kept = presenting.placeOf(id);
  const store = createStore(() => ({
    /** The sentence that Next says. After the last one, their number. */
    at: kept ? findPlace(sentences, kept) : 0,
    speaking: null as number | null,
  }));
  const times = { began: -Infinity, ended: -Infinity };
  const isJustAfter = (time: number, ms = DOUBLE_TAP_MS) => clock.elapsed() - time < ms;
  let turn = 0;

  /** The sentences that are said together with this one. */
  function stepAround(index: number) {
    const paragraph = presenting.byParagraph.getState() ? sentences.at(index)?.paragraph : undefined;
    let [start, end] = [index, Math.min(index + 1, sentences.length)];
    while (start > 0 && sentences[start - 1].paragraph === paragraph) start--;
    while (end < sentences.length && sentences[end].paragraph === paragraph) end++;
    return { start, end };
  }

  function moveTo(at: number) {
    store.setState({ at });
    presenting.keepPlace(id, placeAt(sentences, at));
  }

  function finish() {
    turn++;
    times.ended = clock.elapsed();
    store.setState({ speaking: null });
  }

  async function say(start: number, end: number) {
    const own = ++turn;
    times.began = clock.elapsed();
    for (let index = start; index < end; index++) {
      store.setState({ speaking: index });
      const outcome = await talk.say(sentences[index]);
      if (own !== turn) return;
      // What could not be spoken has been shown large, for the listener to read.
      if (outcome !== 'stopped' && index >= store.getState().at) moveTo(index + 1);
      if (outcome !== 'spoken') break;
    }
    finish();
  }

  function stop() {
    if (store.getState().speaking === null) return;
    finish();
    speech.stop();
  }

  function goTo(at: number) {
    stop();
    moveTo(at);
  }

  return {
    sentences,
    store,
    stepAround,
    stop,
    goTo,

    /** Never cuts in on the step before. After the last one, it goes back to the start and says nothing. */
    async next() {
      const { at, speaking } = store.getState();
      if (speaking !== null || isJustAfter(times.began)) return;
      if (at < sentences.length) return say(at, stepAround(at).end);
      times.began = clock.elapsed();
      moveTo(0);
    },

    /** Moves back in silence. */
    previous: () => goTo(stepAround(Math.max(0, store.getState().at - 1)).start),

    /** Says the step under way, or else the last one, from its start. */
    async again() {
      const { at, speaking } = store.getState();
      if ((speaking === null && at === 0) || isJustAfter(times.began)) return;
      const { start, end } = stepAround(speaking ?? at - 1);
      await say(start, end);
    },

    async speakTheRest() {
      const { at, speaking } = store.getState();
      if (speaking === null && !isJustAfter(times.ended, LATE_STOP_MS)) await say(at, sentences.length);
    },
  };
}

export type Presenter = ReturnType<typeof createPresenter>;
