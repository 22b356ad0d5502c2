import { LANGUAGES } from '@/lib/languages';
import { lowerCase } from '@/lib/text';
import {
  afterChip,
  applyEdit,
  EMPTY_MESSAGE,
  pressKey,
  START_KEYS,
  typesCapital,
  type Chip,
  type EditOptions,
  type Key,
  type KeyState,
  type Layout,
  type Message,
} from '@/services/typing';

import { kanaStrokes, strokesFor } from './strokes';

export interface Typist extends EditOptions {
  layout: Layout;
  /** The chips on show. The typist looks before every key, and takes one as soon as it helps. */
  chips?: (message: Message) => Chip[];
  /** Chinese and Japanese: the ways in which the start of a text may be read, best first. */
  readings?: (text: string) => string[];
  /** The long list, which the typist opens once a reading is complete. */
  candidates?: (message: Message) => Chip[];
}

export type Selection = { key: Key } | { chip: Chip };

interface Typed {
  message: Message;
  keys: KeyState;
  selections: Selection[];
}

function press({ message, keys, selections }: Typed, key: Key, typist: Typist): Typed {
  const { state, edit } = pressKey(keys, key, message, typist);
  return {
    message: edit ? applyEdit(message, edit, typist) : message,
    keys: state,
    selections: [...selections, { key }],
  };
}

/** The fewest selections that end on a key, through layers and Shift. A stroke is a key's id or its capital. */
export function routeTo(stroke: string, from: KeyState, message: Message, typist: Typist): Key[] | null {
  const id = stroke === ' ' ? 'space' : lowerCase(stroke, typist.lang);
  const hasCase = /^[\p{Lu}\p{Ll}]$/u.test(stroke);
  const routes = new Map([[JSON.stringify(from), { state: from, route: [] as Key[] }]]);
  for (const { state, route } of routes.values()) {
    const keys = typist.layout[state.layer].flat();
    const wanted = keys.find((key) => key.id === id);
    if (wanted && (!hasCase || typesCapital(state, message, typist) === (id !== stroke)))
      return [...route, wanted];
    for (const key of keys.filter(({ edit }) => !edit)) {
      const next = pressKey(state, key, message, typist).state;
      if (!routes.has(JSON.stringify(next)))
        routes.set(JSON.stringify(next), { state: next, route: [...route, key] });
    }
  }
  return null;
}

/** How much of `target` a message has right, or -1 if it has gone astray. */
function reach({ text, justAdded }: Message, target: string): number {
  if (target.startsWith(text)) return text.length;
  return justAdded === 'space' && target.startsWith(text.slice(0, -1)) ? text.length - 1 : -1;
}

/** Takes the chip that gets furthest beyond `done`, if any finishes a word of the target. */
function takeBest(
  progress: Typed,
  chips: Chip[],
  target: string,
  done: number,
  typist: Typist,
): Typed | null {
  let best: Typed | null = null;
  let furthest = done;
  for (const chip of chips) {
    const message = applyEdit(progress.message, { type: 'chip', ...chip }, typist);
    const end = reach(message, target);
    const cutsAWord = LANGUAGES[typist.lang].spaced && /^\S[\p{L}\p{M}]/u.test(target.slice(end - 1));
    if (end <= furthest || cutsAWord) continue;
    furthest = end;
    best = { message, keys: afterChip(progress.keys), selections: [...progress.selections, { chip }] };
  }
  return best;
}

function attempt(start: Typed, strokes: string[], target: string, typist: Typist): Typed | null {
  const done = reach(start.message, target);
  let progress = start;
  for (const stroke of strokes) {
    const byChip = takeBest(progress, typist.chips?.(progress.message) ?? [], target, done, typist);
    if (byChip) return byChip;
    const route = routeTo(stroke, progress.keys, progress.message, typist);
    if (!route) return null;
    for (const key of route) progress = press(progress, key, typist);
  }
  const { message } = progress;
  if (reach(message, target) > done) return progress;
  if (message.composing === 0) return null;
  return takeBest(progress, typist.candidates?.(message) ?? [], target, done, typist);
}

function advance(progress: Typed, target: string, typist: Typist): Typed | null {
  const rest = target.slice(reach(progress.message, target));
  const withModifiers = typist.layout.letters.flat().some((key) => key.id === '゛');
  for (const keys of [...(typist.readings?.(rest) ?? []), strokesFor(rest, typist.lang)]) {
    // Space accepts unfinished input or an automatic space, and Backspace takes that space away.
    for (const first of [[], [' '], ['backspace']]) {
      const next = attempt(progress, [...first, ...kanaStrokes(keys, withModifiers)], target, typist);
      if (next) return next;
    }
  }
  return null;
}

/**
 * An ideal user, who types a text by plain selections on a real layout and through the real message model.
 * `typed` is the whole text, or as much of it as the keyboard could give.
 */
export function typeOut(target: string, typist: Typist): { typed: string; selections: Selection[] } {
  let progress: Typed = { message: EMPTY_MESSAGE, keys: START_KEYS, selections: [] };
  while (reach(progress.message, target) < target.length) {
    const next = advance(progress, target, typist);
    if (!next) break;
    progress = next;
  }
  const { message, selections } = progress;
  return { typed: message.text.slice(0, reach(message, target)), selections };
}
