import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Cancel } from '@/lib/clock';
import type { History } from '@/services/history';
import { living, type Library } from '@/services/library';
import type { LocalValues } from '@/services/localValues';
import type { Prediction } from '@/services/prediction';
import type { Speech } from '@/services/speech';
import type { Passage, SpeakOptions } from '@/services/speech/types';
import { EMPTY_MESSAGE, messageSchema, passageIn, type Insertion } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import { justEnded } from './asTyped';
import type { WordSources } from './chips';
import { createWriter, type Writer, type WriterSetup } from './writer';

interface TalkDeps {
  local: LocalValues;
  library: Library;
  prediction: Prediction;
  history: History;
  speech: Pick<Speech, 'speak'>;
  reportStorageFailure(error: unknown): void;
  /** Tells the user why nothing happened. */
  refuse(reason: 'nothingToSay' | 'tooLong'): void;
}

const draftSchema = z.object({
  message: messageSchema,
  finished: z.boolean(),
  /** What this draft has taught the predictor, so that repeating it teaches nothing more. */
  taught: z.string().nullable(),
});

/** The Keyboard's message: a writer whose text is kept, spoken and learned from. */
export function createTalk(deps: TalkDeps, startLang: LanguageTag) {
  const { library, prediction, history, speech } = deps;
  const draft = deps.local.define('draft', draftSchema, {
    message: EMPTY_MESSAGE,
    finished: false,
    taught: null,
  });
  const keep = (changes: Partial<z.infer<typeof draftSchema>>) =>
    void draft.set({ ...draft.getState(), ...changes });

  const sources: WordSources = {
    prediction,
    abbreviations: (lang) =>
      living(library.store.getState().substitution).filter(
        (it) => it.use === 'abbreviation' && it.lang === lang,
      ),
  };
  const newWriter = (setup: Omit<WriterSetup, 'sources'>) =>
    createWriter({ ...setup, sources, onTooLong: () => deps.refuse('tooLong') });
  const writer = newWriter({ ...draft.getState(), lang: startLang });
  const large = createStore<Passage | null>(() => null);
  const sentence = createStore<string | null>(() => null);
  const inFront = createStore(() => writer);
  let latestSaying: Promise<unknown> | undefined;

  function suggestSentence() {
    const { message, lang, finished } = writer.store.getState();
    const open = !finished && message.caret === message.text.length;
    sentence.setState(open ? history.suggest(message.text, lang) : null, true);
  }

  writer.store.subscribe(({ message, finished }, before) => {
    if (message !== before.message || finished !== before.finished) keep({ message, finished });
    suggestSentence();
  });

  writer.onChange((change) => {
    // Writing the same words again is saying them again, which does count.
    if (change.before.text === '' && change.edit.type !== 'undo') keep({ taught: null });
    const { speakAsTyped } = library.settings('typing');
    const { lang } = writer.store.getState();
    const ended = speakAsTyped !== 'off' && justEnded(speakAsTyped, change, lang);
    if (ended) void speech.speak(ended, lang, { asTyped: true });
  });

  /** The message as others should get it, with any unfinished input accepted. Its text may be empty. */
  function current(): Passage {
    if (!writer.store.getState().finished) writer.edit({ type: 'commit' });
    const { message, lang } = writer.store.getState();
    return { ...passageIn(message, lang), text: message.text.trim() };
  }

  /** Returns whether there was anything to learn. */
  function learn({ text, lang, stretches }: Passage): boolean {
    if (library.settings('typing').learningPaused || draft.getState().taught === text) return false;
    keep({ taught: text });
    prediction.learn(text, lang, stretches).catch(deps.reportStorageFailure);
    return true;
  }

  const showLarge = (passage: Passage | null) => large.setState(passage, true);

  /** Speaks without touching the draft, history or learning. What cannot be heard is shown large. */
  async function say(text: string, lang: LanguageTag, options?: SpeakOptions) {
    const outcome = await speech.speak(text, lang, options);
    if (outcome === 'unspoken') showLarge({ text, lang, stretches: options?.stretches });
    return outcome;
  }

  async function speak() {
    const { text, lang, stretches } = current();
    if (text === '') return deps.refuse('nothingToSay');
    const saying = (latestSaying = say(text, lang, { stretches }));
    const taught = learn({ text, lang, stretches });
    if (taught || history.store.getState().last?.text !== text)
      void history.add(text, lang, { taught, stretches });
    writer.setFinished(true);

    const { message } = writer.store.getState();
    const outcome = await saying;
    if (saying !== latestSaying || writer.store.getState().message !== message) return;
    // Someone who stops a message has usually not finished writing it.
    if (outcome === 'stopped') writer.setFinished(false);
    if (outcome === 'spoken' && library.settings('typing').clearAfterSpeaking) writer.edit({ type: 'clear' });
  }

  return {
    writer,
    /** A writer for another text, which offers the user's words and teaches nothing. */
    newWriter,
    /** What fills the screen for a listener to read. */
    large,
    showLarge,
    current,
    speak,
    say,
    /** Adds text to the message at the caret, as one step of Undo. */
    insert: (text: string, { lang, stretches }: Omit<Insertion, 'text'> = {}) =>
      writer.edit({ type: 'insert', text: text.trim(), lang, stretches }),
    /** Call with `current()` once it has been shared, which teaches as speaking does. */
    shared: (passage: Passage) => void learn(passage),
    /** An earlier message or a phrase that starts with what has been typed. */
    sentence,
    suggestSentence,

    /** The writer in use: the Keyboard's, unless a field or a note is being written. */
    inFront,
    bringToFront(other: Writer): Cancel {
      inFront.setState(other, true);
      return () => inFront.setState(writer, true);
    },
  };
}

export type Talk = ReturnType<typeof createTalk>;
