import { finishWord } from './capitals';
import { characterStop, moveTo, wordStop } from './caret';
import { insertText, takeChip } from './chips';
import { backspace, deleteWord } from './deleting';
import { typeKey, typePhysical } from './keys';
import { withLanguages } from './languages';
import { rewrite } from './splice';
import type { Edit, EditOptions, Message } from './types';
import { remember, undo } from './undo';
import { settle, splitUnfinished, withPresses } from './unfinished';

function commit(current: Message, options: EditOptions): Message {
  const message = settle(current);
  const finished =
    message.caret === message.text.length ? finishWord(message.text, ' ', options) : message.text;
  return finished === message.text ? message : rewrite(message, finished);
}

function addPress(current: Message, letters: string, options: EditOptions): Message {
  // A reading that was spelled out stays as it is.
  const message = current.presses.length > 0 ? current : settle(current);
  return withPresses(message, splitUnfinished(message).settled, [...message.presses, letters], options);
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
      return moveTo(settle(message), stop(message, edit.step, options));
    }
    case 'moveTo':
      return moveTo(settle(message), edit.position);
    case 'backspace':
      return backspace(message, options);
    case 'deleteWord':
      return deleteWord(message, options);
    case 'clear':
      return rewrite(message, '', '');
    case 'language':
      return settle(message);
    case 'commit':
      return commit(message, options);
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
