import type { en } from '@/i18n/en';
import type { LetterOrder } from '@/types/enums';

import type { Edit } from '../message/types';

export type Arrangement = LetterOrder | 'tenKey';
export type KeyName = keyof typeof en.keys;

/** The layers on which whole words are typed. The others are visits, which end where they began. */
export const HOME_LAYERS = ['letters', 'latin', 'romaji', 'spell'] as const;
type HomeLayer = (typeof HOME_LAYERS)[number];

type LayerId =
  HomeLayer | 'more' | 'numbers' | 'symbols' | 'accents' | 'punctuation' | 'digits' | `spell${number}`;

export interface Key {
  /** Unique within its layer. */
  id: string;
  kind: 'letter' | 'symbol' | 'group' | 'space' | 'backspace' | 'shift' | 'layer';
  /** Empty on a key that shows an icon or its translated name. */
  face: string;
  /** The digit of a ten-key key. */
  hint?: string;
  /** Its name in the interface's language. */
  name?: KeyName;
  /** Its name in the keyboard's own language. A key with neither name is called by its face. */
  spoken?: string;
  /** What auditory preview says, where a voice would read the face as a word. */
  cue?: string;
  /** Its share of the row. */
  width: number;
  /** It stands for a mode that is on. */
  active?: boolean;
  edit?: Edit;
  /** The layer that shows once it has been pressed. */
  to?: LayerId | 'home';
}

/** Rows from the top, each from the left whatever the language's direction. */
export type Layer = Key[][];

/** Layers by their id. There is always `letters`, and every layer that a key leads to. */
export type Layout = Record<string, Layer>;

export interface KeyState {
  layer: LayerId;
  home: HomeLayer;
  /** `once` reverses the next letter's case, so it also takes an automatic capital off. */
  shift: 'off' | 'once' | 'locked';
}
