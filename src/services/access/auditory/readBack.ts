import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';

import type { Cancel, Clock } from '@/lib/clock';
import { graphemeBefore, graphemes, wordSpans, type Passage } from '@/lib/text';
import type { Change, Writer } from '@/services/talk/writer';
import { passageIn, type Message } from '@/services/typing';
import { textKey } from '@/services/typing/layouts/keys';
import type { LanguageTag } from '@/types/enums';

import type { Cue } from '../scanning/scanner';
import type { Readable } from '../types';

/** A letter can take a minute. Beyond this, the user may be stuck and waiting for help. */
const STILL_WRITING_MS = 120_000;

function nameOf(character: string, lang: LanguageTag, t: TFunction): Cue {
  if (character === ' ') return { text: t('keys.space') };
  const { name, spoken } = textKey(character, lang);
  return name ? { text: t(`keys.${name}`) } : { text: spoken ?? character, lang };
}

const lastWord = ({ text, caret }: Message) => wordSpans(text.slice(0, caret)).at(-1)?.text ?? '';

/** Silence would not tell someone who cannot see that there is nothing there. */
const readingOf = ({ text, ...languages }: Passage, t: TFunction): Cue =>
  text.trim() === '' ? { text: t('access.cues.empty') } : { text: text.trim(), ...languages };

/** The word at the caret, letter by letter. */
function spellingOf(message: Message, lang: LanguageTag, t: TFunction): Cue[] {
  const letters = graphemes(lastWord(message)).map((letter) => nameOf(letter, lang, t));
  return letters.length > 0 ? letters : [readingOf({ text: '', lang }, t)];
}

/** What the preview voice says to confirm an edit. It is never the whole draft. */
function echoOf({ edit, before, after }: Change, lang: LanguageTag, t: TFunction): Cue[] {
  const deleted = { text: t('access.cues.deleted') };
  const word = (message: Message) => readingOf({ text: lastWord(message), lang }, t);
  const letter = (message: Message) =>
    message.caret === 0 ? word(message) : nameOf(graphemeBefore(message.text, message.caret), lang, t);

  switch (edit.type) {
    case 'key':
    case 'physical':
      return [edit.text === ' ' ? word(after) : nameOf(edit.text, lang, t)];
    case 'chip':
    case 'insert':
    case 'replace':
      return [{ text: edit.text, lang: edit.lang ?? lang }];
    case 'backspace':
      return before.caret === 0 ? [word(before)] : [deleted, letter(before)];
    case 'deleteWord':
      return before.caret === 0 ? [word(before)] : [deleted, word(before)];
    case 'set': {
      const removed = before.text.slice(after.caret, before.caret).trim();
      return removed && after.text.length < before.text.length ? [deleted, { text: removed, lang }] : [];
    }
    case 'move':
      return [edit.by === 'word' ? word(after) : letter(after)];
    case 'moveTo':
      return [{ text: t('keyboard.cursor.move') }, word(after)];
    case 'press':
    case 'undo':
    case 'clear':
      return [word(after)];
    default:
      return [];
  }
}

/** Follows whichever text is being written: the message, or a field in front of it. */
export function followDraft(inFront: Readable<Writer>, clock: Clock, t: TFunction) {
  const latest = createStore<{ change: Change; at: number } | null>(() => null);
  const current = () => inFront.getState().store.getState();
  const follow = (writer: Writer) =>
    writer.onChange((change) => latest.setState({ change, at: clock.elapsed() }));
  let stopFollowing = follow(inFront.getState());
  const stopWatching = inFront.subscribe((writer) => {
    stopFollowing();
    stopFollowing = follow(writer);
  });

  return {
    reading: () => readingOf(passageIn(current().message, current().lang), t),
    spelling: () => spellingOf(current().message, current().lang, t),
    onEdit: (listener: (change: Change, echo: () => Cue[]) => void): Cancel =>
      latest.subscribe(
        (edited) => edited && listener(edited.change, () => echoOf(edited.change, current().lang, t)),
      ),
    isBeingWritten() {
      const { message, finished } = current();
      const sinceEditMs = clock.elapsed() - (latest.getState()?.at ?? -Infinity);
      return message.text !== '' && !finished && sinceEditMs < STILL_WRITING_MS;
    },
    close() {
      stopWatching();
      stopFollowing();
    },
  };
}
