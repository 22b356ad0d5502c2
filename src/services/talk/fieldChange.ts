import type { Edit, Message } from '@/services/typing';

const SYMBOL = /^[ \p{N}\p{P}\p{Sc}\p{Sm}]$/u;
const CASED_LETTER = /^[\p{Ll}\p{Lu}]$/u;

interface Typing {
  message: Message;
  /** The whole message is selected, so that the next word replaces it. */
  finished: boolean;
  /** How much the keyboard leaves to us. Rewriting what it is composing would make it lose its place. */
  tidies: 'nothing' | 'spaces' | 'spacesAndCapitals';
}

/** The edit that a text field's new text stands for. A plain keystroke gets the same care as one of ours. */
export function editFromField(text: string, { message, finished, tidies }: Typing): Edit {
  // The field deletes all that is selected, where our Backspace goes on with the message.
  if (finished && text === '' && tidies !== 'nothing') return { type: 'backspace' };
  const before = finished ? '' : message.text.slice(0, message.caret);
  const after = finished ? '' : message.text.slice(message.caret);
  const added = text.slice(before.length, text.length - after.length);

  if (text === before + added + after) {
    // After a chip and a mark, any letter brings the chip's space back.
    const spacing =
      SYMBOL.test(added) || (!finished && message.justAdded === 'mark' && /^\p{L}$/u.test(added));
    const ours = spacing ? tidies !== 'nothing' : CASED_LETTER.test(added) && tidies === 'spacesAndCapitals';
    return ours
      ? { type: 'physical', text: added }
      : { type: 'set', text, caret: text.length - after.length };
  }
  if (message.justAdded === 'mark' && text === before.slice(0, -1) + after) return { type: 'backspace' };

  // A phone may report the caret's move before the text that moved it.
  const { caret } = message;
  if (added && text.slice(0, caret - added.length) + text.slice(caret) === message.text)
    return { type: 'set', text, caret };

  let kept = 0;
  while (kept < after.length && text.at(-1 - kept) === after.at(-1 - kept)) kept++;
  return { type: 'set', text, caret: text.length - kept };
}
