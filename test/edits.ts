import { applyEdit, EMPTY_MESSAGE, type Edit, type EditOptions, type Message } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

export const BACKSPACE: Edit = { type: 'backspace' };
export const DELETE_WORD: Edit = { type: 'deleteWord' };
export const CLEAR: Edit = { type: 'clear' };
export const UNDO: Edit = { type: 'undo' };
export const COMMIT: Edit = { type: 'commit' };

/** The message after a run of edits. A string stands for its keys, one by one. */
export function write(setting: LanguageTag | EditOptions, ...steps: (string | Edit)[]): Message {
  const options = typeof setting === 'string' ? { lang: setting } : setting;
  return steps
    .flatMap((step) =>
      typeof step === 'string' ? Array.from(step, (text): Edit => ({ type: 'key', text })) : step,
    )
    .reduce((message, edit) => applyEdit(message, edit, options), EMPTY_MESSAGE);
}

/** The text with a bar for the caret, and a bracket where unfinished input starts. */
export const shown = ({ text, caret, composing }: Message): string =>
  `${text.slice(0, caret - composing)}${composing ? '[' : ''}${text.slice(caret - composing, caret)}|${text.slice(caret)}`;
