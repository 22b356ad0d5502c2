import { upperCase } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import { startsWithCapital } from '../message/capitals';
import type { Edit, EditOptions, Message } from '../message/types';
import { HOME_LAYERS, type Key, type KeyState } from './types';

export const START_KEYS: KeyState = { layer: 'letters', home: 'letters', shift: 'off' };

const NEXT_SHIFT = { off: 'once', once: 'locked', locked: 'off' } as const;

/** Whether the next letter will be a capital. */
export function typesCapital({ shift }: KeyState, message: Message, options: EditOptions): boolean {
  return shift === 'locked' || startsWithCapital(message, options) !== (shift === 'once');
}

export const keyFace = (key: Key, capital: boolean, lang: LanguageTag): string =>
  capital && key.kind === 'letter' && key.face !== 'ς' ? upperCase(key.face, lang) : key.face;

/** A chip ends its word, and with it any spelling or visit to another layer. */
export function afterChip(state: KeyState): KeyState {
  const home = state.home === 'spell' ? 'letters' : state.home;
  return { layer: home, home, shift: state.shift === 'locked' ? 'locked' : 'off' };
}

function follow(state: KeyState, key: Key, { text, caret }: Message): KeyState {
  const inNumber = /^[.,]$/.test(key.id) && /\p{N}/u.test(text.charAt(caret - 1));
  if (!key.to || (inNumber && state.layer === 'numbers')) return state;
  const layer = key.to === 'home' ? state.home : key.to;
  return { ...state, layer, home: HOME_LAYERS.find((home) => home === layer) ?? state.home };
}

/** What choosing a key does to the keyboard, and the edit that it sends to the message, if any. */
export function pressKey(
  current: KeyState,
  key: Key,
  message: Message,
  options: EditOptions,
): { state: KeyState; edit: Edit | null } {
  const state = follow(current, key, message);
  if (key.kind === 'shift') return { state: { ...state, shift: NEXT_SHIFT[state.shift] }, edit: null };
  if (key.kind !== 'letter' || key.edit?.type !== 'key' || state.shift === 'off') {
    return { state, edit: key.edit ?? null };
  }
  return {
    state: state.shift === 'once' ? { ...state, shift: 'off' } : state,
    edit: { ...key.edit, capital: typesCapital(current, message, options) },
  };
}
