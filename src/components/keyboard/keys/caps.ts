import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import type { Writer, WriterState } from '@/services/talk';
import { keyFace, type Edit, type Key, type Layout } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import type { KeyLook } from './KeyFace';

/** A key as the pad draws it. */
export interface Cap extends KeyLook {
  id: string;
  label: string;
  cue?: string;
  cueLang?: LanguageTag;
  /** Its share of the row. */
  share: number;
  stays?: boolean;
  /** A key of the layout, or what any other key does. */
  does: Key | ((writer: Writer) => void);
}

type PadState = Pick<WriterState, 'lang' | 'capital'> & Omit<WriterState['keys'], 'home'>;

export function capOf(key: Key, { lang, capital, shift }: PadState, t: TFunction): Cap {
  const label = key.name ? t(`keys.${key.name}`) : (key.spoken ?? key.face);
  const cap = {
    id: key.id,
    label,
    cue: key.cue,
    cueLang: key.name ? undefined : lang,
    share: key.width,
    does: key,
  };
  if (key.kind === 'backspace') return { ...cap, control: true, icon: 'backspace', stays: true };
  if (key.kind === 'shift')
    return { ...cap, control: true, icon: 'shift', on: capital, locked: shift === 'locked' };
  return {
    ...cap,
    ...(key.face ? { face: keyFace(key, capital, lang), lang } : { face: label }),
    hint: key.hint,
    control: key.kind === 'space' || (key.kind === 'layer' && key.hint === undefined),
    on: key.active,
  };
}

const toCursorKeys = (writer: Writer) => writer.showCursorKeys(true);

/** Letters are scanned the way that they are read, like the chips above them. Digits run from the left. */
export const startsAtRight = ({ lang, layer }: PadState) =>
  layer === 'letters' && LANGUAGES[lang].direction === 'rtl';

/** Rows from the top, each in the order in which it is scanned. */
export function layerCaps(layout: Layout, state: PadState, t: TFunction): Cap[][] {
  const rows = (layout[state.layer] ?? layout.letters).map((row) => row.map((key) => capOf(key, state, t)));
  if (state.layer === 'numbers') {
    const label = t('keyboard.cursor.move');
    rows
      .at(-1)
      ?.splice(-1, 0, { id: 'cursor', label, icon: 'cursor', control: true, share: 1.5, does: toCursorKeys });
  }
  return startsAtRight(state) ? rows.map((row) => row.reverse()) : rows;
}

/** Keys that move the caret, for people who cannot point at a place in the text. */
export function cursorCaps(t: TFunction): Cap[][] {
  const cap = (label: string, icon: IconName, does: Cap['does'], stays = true): Cap => ({
    id: label,
    label,
    face: label,
    icon,
    control: true,
    share: 1,
    stays,
    does,
  });
  const send = (edit: Edit) => (writer: Writer) => writer.edit(edit);
  return [
    [
      cap(t('keyboard.cursor.wordBack'), 'back', send({ type: 'move', by: 'word', step: -1 })),
      cap(t('keyboard.cursor.wordOn'), 'forward', send({ type: 'move', by: 'word', step: 1 })),
    ],
    [
      cap(t('keyboard.cursor.letterBack'), 'previous', send({ type: 'move', by: 'character', step: -1 })),
      cap(t('keyboard.cursor.letterOn'), 'next', send({ type: 'move', by: 'character', step: 1 })),
    ],
    [
      cap(t('keyboard.cursor.start'), 'toStart', send({ type: 'moveTo', position: 0 }), false),
      cap(t('keyboard.cursor.end'), 'toEnd', send({ type: 'moveTo', position: Infinity }), false),
    ],
    [
      cap(t('keys.letters'), 'text', (writer) => writer.showCursorKeys(false), false),
      cap(t('keys.backspace'), 'backspace', send({ type: 'backspace' })),
    ],
  ];
}
