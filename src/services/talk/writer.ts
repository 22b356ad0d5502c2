import { createStore } from 'zustand/vanilla';

import { createListeners } from '@/lib/listeners';
import type { Point } from '@/services/access/types';
import {
  afterChip,
  applyEdit,
  atEndOfReading,
  chipFace,
  EMPTY_MESSAGE,
  endsAClause,
  pressKey,
  remember,
  START_KEYS,
  typesCapital,
  type Chip,
  type Edit,
  type EditOptions,
  type Key,
  type KeyState,
  type Layout,
  type Message,
} from '@/services/typing';
import type { LanguageTag } from '@/types/enums';
import { MAX_NOTE_TEXT } from '@/types/records';

import { chipsFor, reachesBack, unknownWordsIn, type Offer, type OfferRow, type WordSources } from './chips';
import { ROW_WORDS, rowFor } from './row';
import { createTypingTrail, type KeyPress } from './typingTrail';

interface Writing {
  lang: LanguageTag;
  message: Message;
  keys: KeyState;
  /** The message has been said. A new word starts the next one, and any other edit goes on with this one. */
  finished: boolean;
  /** The keys that move the caret are on show in place of the letters. */
  cursorKeys: boolean;
}

export interface WriterState extends Writing {
  offers: readonly Offer[];
  /** The next letter will be a capital. */
  capital: boolean;
}

export interface Change {
  edit: Edit;
  before: Message;
  after: Message;
}

export interface WriterSetup extends Pick<Writing, 'lang'>, Partial<Pick<Writing, 'message' | 'finished'>> {
  sources: WordSources;
  /** A password, which gets no chips and is neither shown nor read back. */
  secret?: boolean;
  /** No automatic spaces or capitals. */
  plain?: boolean;
  onTooLong?(): void;
}

/** Room for the longest note, in UTF-16 units. A pasted book would make every key slow. */
const LONGEST_TEXT = MAX_NOTE_TEXT * 2;

export const PHONE_CHIPS = 4;
export const TABLET_CHIPS = 6;

/** A space or a mark that ends something goes on with a message that was said. Any other key starts the next. */
function startsAMessage(edit: Edit): boolean {
  if (edit.type === 'key' || edit.type === 'physical')
    return !/^[\s)\]]/.test(edit.text) && !endsAClause(edit.text);
  return ['press', 'chip', 'insert', 'replace', 'set'].includes(edit.type);
}

const isMarkedSinceSaid = ({ justAdded, afterSpeech }: Message) => justAdded === 'mark' && afterSpeech;

/** The point or comma after a message that was said, if a digit now shows that it began the next, as in .5 mg. */
function leadingPoint(message: Message, edit: Edit): string | undefined {
  const isDigit = (edit.type === 'key' || edit.type === 'physical') && /^\p{Nd}/u.test(edit.text);
  const mark = message.text[message.caret - 1];
  return isDigit && isMarkedSinceSaid(message) && /[.,،]/.test(mark) ? mark : undefined;
}

/** One text being written, with its keys and chips: the Keyboard's message, a field or a note. */
export function createWriter({
  sources,
  plain,
  onTooLong,
  secret = false,
  lang,
  message = EMPTY_MESSAGE,
  finished = false,
}: WriterSetup) {
  const listeners = createListeners<Change>();
  let chipCount = PHONE_CHIPS;
  let deviceInput = false;
  let layout: Layout | null = null;
  const trail = createTypingTrail(sources);

  const optionsOf = ({ lang }: Writing): EditOptions => ({
    lang,
    plain,
    deviceInput,
    firstChip: (open) => (secret ? undefined : chipsFor(sources, open, { lang, count: 1 }).at(0)),
    guess: (before, presses) => sources.prediction.resolve({ lang, before, presses, count: 1 }).shown,
    segment: (run) => sources.prediction.segment(run, lang),
  });
  /** What the next word will be added to. */
  const openMessage = (writing: Writing) => (writing.finished ? EMPTY_MESSAGE : writing.message);

  const queryOf = ({ lang }: Writing, count: number) => ({
    ...trail.evidence(),
    lang,
    count,
    otherLang: sources.otherLang?.(lang),
  });

  function offersOf(writing: Writing, chips: Chip[]): Offer[] {
    const open = atEndOfReading(openMessage(writing));
    return chips.map((chip) => ({
      chip,
      face: chipFace(open, chip, optionsOf(writing)),
      caret: open.caret,
      corrects: reachesBack(open, chip),
    }));
  }

  const offersFor = (writing: Writing, count: number) =>
    offersOf(
      writing,
      secret ? [] : chipsFor(sources, atEndOfReading(openMessage(writing)), queryOf(writing, count)),
    );

  const stateOf = (writing: Writing): WriterState => ({
    ...writing,
    offers: offersFor(writing, chipCount),
    capital: typesCapital(writing.keys, openMessage(writing), optionsOf(writing)),
  });
  const { setState, ...store } = createStore(() =>
    stateOf({ lang, message, finished, keys: START_KEYS, cursorKeys: false }),
  );
  const update = (changes?: Partial<Writing>) => setState((state) => stateOf({ ...state, ...changes }));

  function apply(edit: Edit, keys = store.getState().keys, press?: KeyPress) {
    const state = store.getState();
    const point = leadingPoint(state.message, edit);
    const before = point ? EMPTY_MESSAGE : startsAMessage(edit) ? openMessage(state) : state.message;
    const begun = point ? applyEdit(before, { type: 'key', text: point }, optionsOf(state)) : before;
    const edited = applyEdit(begun, edit, optionsOf(state));
    if (edited.text.length > LONGEST_TEXT) return onTooLong?.();
    // One Undo brings back the message that a new one has taken the place of.
    const after = before === state.message ? edited : remember(state.message, edited);
    const goesOn = (state.finished || isMarkedSinceSaid(before)) && before === state.message;
    // Its last word is as finished as a chip's, so whatever follows the mark is kept apart from it.
    const marked = goesOn && 'text' in edit && endsAClause(edit.text);
    if (!secret) trail.follow(edit, before, after, state, press);
    update({
      message: marked ? { ...after, justAdded: 'mark', afterSpeech: true } : after,
      keys,
      finished: state.finished && edit.type === 'language',
    });
    listeners.tell({ edit, before, after });
  }

  return {
    store,
    secret,
    edit: (edit: Edit) => apply(edit),

    /** `at` is where the key was touched, in shares of its width and height. A switch gives none. */
    press(key: Key, at?: Point) {
      const state = store.getState();
      const { state: keys, edit } = pressKey(state.keys, key, openMessage(state), optionsOf(state));
      if (edit) apply(edit, keys, layout ? { key, at, rows: layout[state.keys.layer] ?? [] } : undefined);
      else update({ keys });
    },

    pick({ chip, caret }: Offer) {
      const state = store.getState();
      // Another finger may have typed since this one came down. The word holds, but not what it replaces.
      const current = caret === atEndOfReading(openMessage(state)).caret;
      apply({ type: 'chip', ...(current ? chip : { text: chip.text }) }, afterChip(state.keys));
    },

    /** More than the chips have room for. */
    allOffers: (count: number) => offersFor(store.getState(), count),

    /** The dashed row, each of whose words takes those before it too. It is worked out only when asked for. */
    rowOf(state: WriterState): OfferRow {
      const shown = state.offers.map(({ chip }) => chip.text);
      const { chips, saved } = rowFor(
        sources,
        atEndOfReading(openMessage(state)),
        queryOf(state, ROW_WORDS),
        shown,
      );
      trail.noteRow(chips.at(0));
      return { offers: offersOf(state, chips), saved };
    },

    unknownWords: ({ message, lang }: WriterState) =>
      secret || plain ? [] : unknownWordsIn(sources, message, lang),

    /** Unfinished input is accepted first. */
    setLang(next: LanguageTag) {
      const state = store.getState();
      if (next === state.lang) return;
      if (state.message.composedIn) apply({ type: 'commit' });
      update({ lang: next, keys: START_KEYS });
    },

    setChipCount(count: number) {
      if (count === chipCount) return;
      chipCount = count;
      update();
    },

    /** The keys on show, which tell what a typo may have meant. */
    setLayout(next: Layout | null) {
      deviceInput = next === null;
      layout = next;
      if (store.getState().keys !== START_KEYS) update({ keys: START_KEYS });
    },

    showCursorKeys: (cursorKeys: boolean) => update({ cursorKeys, keys: afterChip(store.getState().keys) }),
    setFinished: (value: boolean) =>
      update({ finished: value, keys: afterChip(store.getState().keys), cursorKeys: false }),
    /** Puts another message, with its own caret and Undo, in place of this one. */
    open: (message: Message) => update({ message, finished: false, keys: START_KEYS, cursorKeys: false }),
    /** Asks for the chips again, because their sources have changed. */
    refresh: () => update(),
    /** Empties Undo, which could bring back earlier messages. */
    forgetPast: () => update({ message: { ...store.getState().message, past: [] } }),

    onChange: listeners.add,
  };
}

export type Writer = ReturnType<typeof createWriter>;
