import type { Passage } from '@/lib/text';

import { finishWord } from './capitals';
import { characterStop, moveTo, wordStop } from './caret';
import { insertText, takeChip } from './chips';
import { backspace, deleteWord } from './deleting';
import { typeKey, typePhysical } from './keys';
import { passageIn, withLanguages } from './languages';
import { beforeKey } from './punctuation';
import { rewrite } from './splice';
import { messageOf, type Edit, type EditOptions, type Message } from './types';
import { remember, undo } from './undo';
import { accept, moveInReading, settle, splitUnfinished, withPresses } from './unfinished';

/** The last word is finished wherever the caret has gone since. */
function commit(message: Message, options: EditOptions): Message {
  const text = finishWord(message, message.text, ' ', options);
  if (text === message.text) return message;
  return { ...message, text, caret: message.caret === message.text.length ? text.length : message.caret };
}

function addPress(current: Message, letters: string, options: EditOptions): Message {
  const message = current.presses.length > 0 ? current : accept(current, options);
  const { presses, ahead } = message;
  const settled =
    presses.length > 0 ? splitUnfinished(message).settled : beforeKey(message, letters[0], options);
  const at = presses.length - ahead;
  return withPresses(message, settled, [...presses.slice(0, at), letters, ...presses.slice(at)], options);
}

/** Leaving unfinished input accepts it, which may change its length. */
function moveCaret(message: Message, position: number, options: EditOptions): Message {
  const inside = moveInReading(message, Math.min(position, message.text.length));
  if (inside) return inside;
  const accepted = accept(message, options);
  return moveTo(
    accepted,
    position < message.caret ? position : position + accepted.text.length - message.text.length,
  );
}

function setFromField(message: Message, text: string, caret: number): Message {
  // A field reports our own changes back, which must not end a composition.
  if (text === message.text && caret === message.caret) return message;
  const moved = moveTo({ ...message, text }, caret);
  return text === message.text ? moved : { ...moved, inWord: moved.inWord && message.inWord };
}

function change(message: Message, edit: Exclude<Edit, { type: 'undo' }>, options: EditOptions): Message {
  switch (edit.type) {
    case 'key':
      return typeKey(message, edit, options);
    case 'physical':
      return typePhysical(message, edit.text, options);
    case 'press':
      return addPress(message, edit.letters, options);
    case 'chip':
      return takeChip(message, edit, options);
    case 'insert':
      return insertText(message, edit.text, options);
    case 'replace':
      return insertText(rewrite(message, '', ''), edit.text, options);
    case 'set':
      return setFromField(message, edit.text, edit.caret);
    case 'move': {
      const stop = edit.by === 'word' ? wordStop : characterStop;
      return moveCaret(message, stop(message, edit.step, options), options);
    }
    case 'moveTo':
      return moveCaret(message, edit.position, options);
    case 'backspace':
      return backspace(message, options);
    case 'deleteWord':
      return deleteWord(message, options);
    case 'clear':
      return rewrite(message, '', '');
    case 'language':
      return settle(message);
    case 'commit':
      return commit(edit.asTyped ? settle(message) : accept(message, options), options);
  }
}

/** Input left unfinished in another language stays as plain text. */
const inLanguage = (message: Message, { lang }: EditOptions) =>
  message.composedIn === lang ? message : settle(message);

/** The one way in which a message changes. */
export function applyEdit(current: Message, edit: Edit, options: EditOptions): Message {
  if (edit.type === 'undo') return inLanguage(undo(current), options);
  const { lang } = options;
  const message =
    current.langs.length > 0 ? current : withLanguages(current, current, { type: 'language', lang }, lang);
  const changed = change(inLanguage(message, options), edit, options);
  return remember(message, withLanguages(message, changed, edit, lang));
}

/** A passage after a plain text field has changed it. The words that stayed keep their languages. */
export function reworded(passage: Passage, text: string): Passage {
  const { lang, stretches } = passage;
  if (!stretches) return { text, lang };
  const message = applyEdit(messageOf(passage), { type: 'set', text, caret: text.length }, { lang });
  return { stretches: null, ...passageIn(message, lang) };
}
