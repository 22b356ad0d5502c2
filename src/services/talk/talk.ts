import { createStore } from 'zustand/vanilla';

import type { Cancel } from '@/lib/clock';
import type { Passage } from '@/lib/text';
import { living } from '@/services/library';
import type { LocalValues } from '@/services/localValues';
import { createScatter, type Prediction } from '@/services/prediction';
import { EMPTY_MESSAGE, passageIn, type Insertion } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import { justEnded } from './asTyped';
import type { WordSources } from './chips';
import { createDraft } from './draft';
import { createHeld, isUnsaid } from './held';
import { createSaying, type SayingDeps } from './saying';
import { createWriter, type Writer, type WriterSetup } from './writer';

interface TalkDeps extends SayingDeps {
  local: LocalValues;
  prediction: Prediction;
  /** Makes it the keyboard's language, if it is still one of the user's. */
  switchTo(lang: LanguageTag): void;
  reportStorageFailure(error: unknown): void;
  /** Tells the user why nothing happened. */
  refuse(reason: 'nothingToSay' | 'tooLong'): void;
}

/** A message longer than this is searched for recordings only after its key has been drawn. */
const LONG_MESSAGE = 500;
const AFTER_DRAWING_MS = 150;

/** Beside an unsaid message, a pinned phrase or a tile is stopped where it was chosen, and Speak stays Speak. */
export const speakTurnsIntoStop = ({ tag }: { tag?: string | null }, unsaid: boolean) => !(tag && unsaid);

/** The Keyboard's message: a writer whose text is kept, spoken and learned from. */
export function createTalk(deps: TalkDeps, startLang: LanguageTag) {
  const { library, prediction, history, speech } = deps;
  const draft = createDraft(deps.local);
  const isPaused = () => library.settings('typing').learningPaused;

  const sources: WordSources = {
    prediction,
    scatter: createScatter(),
    sentence: history.suggest,
    otherLang(lang) {
      const { primaryLang, secondaryLang } = library.settings('profile');
      return lang === primaryLang ? secondaryLang : primaryLang;
    },
    abbreviations: (lang) =>
      living(library.store.getState().substitution).filter(
        (it) => it.use === 'abbreviation' && it.lang === lang,
      ),
  };
  const newWriter = (setup: Omit<WriterSetup, 'sources'>) =>
    createWriter({ ...setup, sources, onTooLong: () => deps.refuse('tooLong') });
  const writer = newWriter({ ...draft.get(), lang: startLang });
  const { say, partsOf, isRecorded, justSaid, forgetJustSaid, ...largeText } = createSaying(deps);
  const recording = createStore<'none' | 'plays' | 'declined'>(() => 'none');
  const inFront = createStore(() => writer);
  const held = createHeld(deps.local, writer, { switchTo: deps.switchTo, draft });
  let latestSaying: Promise<unknown> | undefined;
  let cancelSearch: Cancel | undefined;

  function findRecording() {
    const { message, lang } = writer.store.getState();
    const found = message.text !== '' && isRecorded(passageIn(message, lang));
    recording.setState((now) => (!found ? 'none' : now === 'none' ? 'plays' : now), true);
  }

  writer.store.subscribe(({ message: { text, langs } }, { message: before }) => {
    if (text === before.text && langs === before.langs) return;
    cancelSearch?.();
    if (text.length > LONG_MESSAGE) cancelSearch = deps.clock.after(AFTER_DRAWING_MS, findRecording);
    else findRecording();
  });

  writer.store.subscribe(({ message, finished }, before) => {
    if (message !== before.message || finished !== before.finished) draft.update({ message, finished });
    if (message !== before.message) forgetJustSaid();
  });

  writer.onChange(draft.followEdit);

  function chooseRecording(wanted: boolean) {
    if (recording.getState() !== 'none') recording.setState(wanted ? 'plays' : 'declined', true);
    forgetJustSaid();
  }

  writer.onChange((change) => {
    // Writing the same words again is saying them again, which does count.
    if (change.before.text === '' && change.edit.type !== 'undo') {
      draft.update({ taught: null });
      chooseRecording(true);
    }
    const { speakAsTyped } = library.settings('typing');
    const { lang } = writer.store.getState();
    const ended = speakAsTyped !== 'off' && justEnded(speakAsTyped, change, lang, prediction);
    if (!ended) return;
    if (isPaused()) draft.doNotKeep(change.after);
    const recorded = speakAsTyped === 'sentence' && recording.getState() === 'plays' && isRecorded(ended);
    void (recorded
      ? say(ended)
      : speech.speak(ended.text, ended.lang, { asTyped: true, stretches: ended.stretches }));
  });

  // The wrong voice is usually what shows that a message was written in the wrong language.
  writer.onChange(({ before, after }) => {
    if (before.text !== after.text || before.langs === after.langs || before.langs.length === 0) return;
    const [wrong, meant] = [before, after].map((message) => passageIn(message, writer.store.getState().lang));
    history.correctLanguages(meant).catch(deps.reportStorageFailure);
    if (draft.get().taught !== meant.text.trim()) return;
    prediction
      .unlearn([wrong])
      .then(() => prediction.learn(meant.text, meant.lang, meant.stretches))
      .catch(deps.reportStorageFailure);
  });

  /** The message as others should get it, with any unfinished input accepted. Its text may be empty. */
  function current(): Passage {
    if (!writer.store.getState().finished) writer.edit({ type: 'commit' });
    const { message, lang } = writer.store.getState();
    return { ...passageIn(message, lang), text: message.text.trim() };
  }

  const teaches = ({ text }: Passage) => !isPaused() && draft.get().taught !== text;

  function learn(passage: Passage) {
    if (!teaches(passage)) return;
    draft.update({ taught: passage.text });
    prediction.learn(passage.text, passage.lang, passage.stretches).catch(deps.reportStorageFailure);
  }

  async function speak() {
    const said = justSaid();
    if (said && speakTurnsIntoStop(said, isUnsaid(writer.store.getState()))) return;
    const synthetic = recording.getState() === 'declined';
    const passage = current();
    if (passage.text === '') return deps.refuse('nothingToSay');
    const saying = (latestSaying = say(passage, { synthetic, taught: teaches(passage) }));
    learn(passage);
    writer.setFinished(true);

    const { message } = writer.store.getState();
    if (isPaused()) draft.doNotKeep(message);
    const outcome = await saying;
    if (saying !== latestSaying || writer.store.getState().message !== message) return;
    // Someone who stops a message has usually not finished writing it.
    if (outcome === 'stopped') writer.setFinished(false);
    if (outcome === 'spoken' && library.settings('typing').clearAfterSpeaking) writer.edit({ type: 'clear' });
  }

  /** Takes messages that were deleted from History out of everywhere else that could bring them back. */
  function forget(wasDeleted: (text: string) => boolean) {
    if (wasDeleted(writer.store.getState().message.text)) writer.open(EMPTY_MESSAGE);
    else writer.forgetPast();
    if (wasDeleted(draft.get().taught ?? '')) draft.update({ taught: null });
    held.forget(wasDeleted);
  }

  /** When a pause ends, Undo is stored again, so it first loses what was said meanwhile. */
  function followPause() {
    if (isPaused() || !draft.hasUnkept()) return;
    writer.forgetPast();
    draft.forgetUnkept();
  }

  return {
    writer,
    /** A writer for another text, which offers the user's words and teaches nothing. */
    newWriter,
    ...largeText,
    current,
    speak,
    say,
    partsOf,
    isRecorded,
    /** Whether Speak will play a recording of the message, or of a sentence in it. */
    recording,
    findRecording,
    /** Holds for this message only. */
    chooseRecording,
    held,
    forget,
    followPause,
    /** Adds text to the message at the caret, as one step of Undo. */
    insert: (text: string, { lang, stretches }: Omit<Insertion, 'text'> = {}) =>
      writer.edit({ type: 'insert', text: text.trim(), lang, stretches }),
    /** Call with `current()` once it has been shared, which teaches as speaking does. */
    shared: learn,

    /** The writer in use: the Keyboard's, unless a field or a note is being written. */
    inFront,
    bringToFront(other: Writer): Cancel {
      inFront.setState(other, true);
      return () => inFront.setState(writer, true);
    },
  };
}

export type Talk = ReturnType<typeof createTalk>;
