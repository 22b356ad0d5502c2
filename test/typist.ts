import { LANGUAGES } from '@/lib/languages';
import { fold, lowerCase, upperCase } from '@/lib/text';
import type { Point } from '@/services/access/types';
import { createWriter, type Offer, type WordSources, type Writer, type WriterState } from '@/services/talk';
import {
  applyEdit,
  pressKey,
  typesCapital,
  type EditOptions,
  type Key,
  type KeyState,
  type Layout,
  type Message,
} from '@/services/typing';
import { textKey } from '@/services/typing/layouts/keys';

import { kanaStrokes, strokesFor } from './strokes';

/** As many as the Keyboard's long list holds. */
const CANDIDATES = 240;

export interface Typist extends Pick<EditOptions, 'lang' | 'plain'> {
  /** Without one, every character has a key of its own. */
  layout?: Layout;
  /** Without them, nothing is offered. */
  sources?: WordSources;
  /** How many chips are on show. The typist looks before every key, and takes one as soon as it helps. */
  chips?: number;
  /** How many words of the dashed row are on show. */
  row?: number;
  /** Where a touch that is aimed at a letter lands. Without it, keys are chosen by switch and never missed. */
  hand?: (wanted: Key, rows: Key[][]) => { key: Key; at: Point };
  /** The text is in lower case, and capitals are left to the app. */
  anyCase?: boolean;
  /** Chinese and Japanese: the ways in which the start of a text may be read, best first. */
  readings?: (text: string) => string[];
  /** Where its words end, if no space shows it. */
  wordEnds?: readonly number[];
}

/** What was chosen, a key's id or the slot of a chip or, after those, of a word in the row, and what was on the screen at the time. */
export interface Selection {
  target: string | number;
  screen: WriterState;
  make(writer: Writer): void;
}

/** The fewest selections that end on a key, through layers and Shift. A stroke is a key's id or its capital. */
export function routeTo(stroke: string, from: KeyState, message: Message, typist: Typist): Key[] | null {
  const { layout, lang } = typist;
  if (!layout) return stroke === 'backspace' ? null : [textKey(lowerCase(stroke, lang), lang)];
  const id = stroke === ' ' ? 'space' : lowerCase(stroke, lang);
  const hasCase = /^[\p{Lu}\p{Ll}]$/u.test(stroke);
  const routes = new Map([[JSON.stringify(from), { state: from, route: [] as Key[] }]]);
  for (const { state, route } of routes.values()) {
    const keys = layout[state.layer].flat();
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

/**
 * The ideal user of the tests, the benchmarks and the pack builder, who types a text on the app's own writer.
 * `typed` is the whole text, or as much of it as the keyboard could give.
 */
export function typeOut(text: string, typist: Typist): { typed: string; selections: Selection[] } {
  const { lang, layout, sources, chips = 0, row = 0, hand, anyCase } = typist;
  const selections: Selection[] = [];
  let writer = replay();
  const screen = () => writer.store.getState();

  function replay() {
    // A secret text asks nothing of its sources.
    const fresh = createWriter({
      lang,
      plain: typist.plain,
      sources: sources ?? ({} as WordSources),
      secret: !sources,
    });
    fresh.setChipCount(chips);
    fresh.setLayout(layout ?? null);
    selections.forEach(({ make }) => make(fresh));
    return fresh;
  }

  function select(target: Selection['target'], make: Selection['make']) {
    selections.push({ target, screen: screen(), make });
    make(writer);
  }

  /** How much of the text a message has right, or -1 if it has gone astray. */
  function reach(message = screen().message): number {
    const written = (anyCase ? lowerCase(message.text, lang) : message.text).replaceAll('\u00a0', ' ');
    if (text.startsWith(written)) return written.length;
    return message.justAdded === 'space' && text.startsWith(written.slice(0, -1)) ? written.length - 1 : -1;
  }

  /** Takes the offer that gets furthest, if any finishes a word beyond `least`. */
  function takeBest(offers: readonly Offer[], least: number): boolean {
    const ends = offers.map(({ chip }) => {
      const end = reach(applyEdit(screen().message, { type: 'chip', ...chip }, typist));
      const cutsAWord = LANGUAGES[lang].spaced && /^\S['\p{L}\p{M}\p{N}]/u.test(text.slice(end - 1));
      return cutsAWord || typist.wordEnds?.includes(end) === false ? -1 : end;
    });
    const slot = ends.indexOf(Math.max(least + 1, ...ends));
    if (slot >= 0) select(slot, ({ pick }) => pick(offers[slot]));
    return slot >= 0;
  }

  const onShow = () => [...screen().offers, ...(row > 0 ? writer.rowOf(screen()).offers.slice(0, row) : [])];

  function attempt(strokes: string[], done: number): boolean {
    for (const stroke of strokes) {
      const { keys, message, capital } = screen();
      if (takeBest(onShow(), strokes.length > 1 || typist.wordEnds ? done : done + 1)) return true;
      const isLetter = stroke.length === 1 && anyCase && capital;
      const route = routeTo(isLetter ? upperCase(stroke, lang) : stroke, keys, message, typist);
      if (!route) return false;
      for (const key of route) select(key.id, ({ press }) => press(key));
    }
    if (reach() > done) return true;
    return screen().message.composing > 0 && takeBest(writer.allOffers(CANDIDATES), done);
  }

  /**
   * Types on past its misses in the hope of a correction. If none has come by the end of the word, it deletes back
   * to the first miss. On the third try it takes each miss back at once, as it always does a touch that types nothing.
   */
  function touchWord(done: number, aim: NonNullable<Typist['hand']>, rows: Key[][]): boolean {
    const wanted = Array.from(text.slice(done).split(' ', 1)[0], (it) =>
      rows.flat().find(({ id }) => id === it),
    );
    if (wanted.length === 0 || screen().keys.layer !== 'letters' || !wanted.every((key) => key !== undefined))
      return false;
    const typed = () => screen().message.text.length - done;
    const takeBack = () => select('backspace', ({ edit }) => edit({ type: 'backspace' }));
    for (const careful of [false, false, true]) {
      const right = wanted.findIndex(
        ({ id }, at) => id !== lowerCase(screen().message.text.charAt(done + at), lang),
      );
      if (typed() > right * 2 + 1) select('delete word', ({ edit }) => edit({ type: 'deleteWord' }));
      while (reach() < 0) takeBack();
      while (typed() < wanted.length) {
        if (takeBest(onShow(), done + 1)) return true;
        const { key, at } = aim(wanted[typed()], rows);
        if (key.kind === 'letter' || (key.edit?.type === 'key' && typed() > 0)) {
          select(key.id, ({ press }) => press(key, at));
          if (careful && reach() < 0) takeBack();
        } else for (const target of [key.id, 'undo']) select(target, () => {});
      }
      if (reach() > 0 || takeBest(onShow(), done)) return true;
    }
    return false;
  }

  /** Ten-key: one press for each letter of the next word, and a space. */
  function groupsFor(done: number): string[][] {
    if (!layout?.spell || chips === 0 || /\S/.test(text.charAt(done - 1))) return [];
    const keys = layout.letters.flat();
    const ids = Array.from(
      fold(text.slice(done).split(' ', 1)[0], lang),
      (letter) => keys.find(({ edit }) => edit?.type === 'press' && edit.letters.includes(letter))?.id ?? [],
    );
    return [[...ids.flat(), ' ']];
  }

  /** The user knows which way will work, so one that fails costs nothing. */
  function advance(): boolean {
    const done = reach();
    if (hand && layout && touchWord(done, hand, layout.letters)) return true;
    const rest = text.slice(done);
    const withModifiers = layout?.letters.flat().some((key) => key.id === '゛') ?? false;
    const spelled =
      layout || LANGUAGES[lang].inputMethod === 'hangul' ? strokesFor(rest, lang) : [...rest][0];
    const ways = [...(typist.readings?.(rest) ?? []), spelled].map((it) => [
      ...kanaStrokes(it, withModifiers),
    ]);
    // Space accepts unfinished input or an automatic space, and Backspace takes that space away.
    const openings = screen().message.composing > 0 ? [[' '], []] : [[], [' '], ['backspace']];
    const made = selections.length;
    for (const strokes of [...groupsFor(done), ...ways]) {
      for (const opening of openings) {
        if (attempt([...opening, ...strokes], done)) return true;
        if (selections.splice(made).length > 0) writer = replay();
      }
    }
    return false;
  }

  while (reach() < text.length && advance());
  return { typed: text.slice(0, reach()), selections };
}
