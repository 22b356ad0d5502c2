import type { StoreApi } from 'zustand/vanilla';

import type { LanguageTag } from '@/types/enums';
import type { AccessOptions, SwitchKeys } from '@/types/records';

export interface Point {
  x: number;
  y: number;
}

/** Where a finger is. */
export interface Contact extends Point {
  /** When the system felt it there, which on a busy device is well before we hear of it. */
  time?: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export type Readable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** How a person works the app on this device. */
export interface AccessMethod {
  options: AccessOptions;
  keys: SwitchKeys;
}

/** Changes to a method that are not in use yet. */
export interface MethodEdits {
  options?: Partial<AccessOptions>;
  keys?: Partial<SwitchKeys>;
  /** The keys that have been heard meanwhile, and so are known to work. */
  pressed?: string[];
}

export interface ScanMark {
  /** `member` is inside a lit group. `open` is a group entered with nothing lit, `back` one to leave. */
  look: 'lit' | 'member' | 'open' | 'back';
  /** Keeping still for this long will choose it. */
  countdownMs?: number;
}

export interface TouchMark {
  /** `heard` has been spoken, and the next touch will choose it. */
  look: 'pressed' | 'ignored' | 'heard';
  /** Holding on for this long will make the touch count. */
  countdownMs?: number;
}

export type DwellMark =
  /** `done` is from 0 to 1. With `leftMs`, the ring closes in that time. */
  | { look: 'ring'; done: number; leftMs?: number }
  /** A switch would choose it. */
  | { look: 'aimed' };

/** The two methods that a browser's elements and React Native's have in common. */
export interface Placed {
  getBoundingClientRect(): Rect;
  compareDocumentPosition(other: Placed): number;
}

interface Registered {
  id: string;
  /** The enclosing group or scope. */
  parentId: string | null;
  view(): Placed | null;
  /** Lower comes first. Equals keep the order that they have on screen. */
  order?: number;
  cue?: string;
  cueLang?: LanguageTag;
}

export interface Control extends Registered {
  kind: 'control';
  label: string;
  checked?: boolean;
  selected?: boolean;
  disabled?: boolean;
  stays?: boolean;
  repeats?: boolean;
  /** A hold that this control needs, in place of the user's own touch filters. */
  holdMs?: number;
  /** Controls with the same key count as one for the repeat guard. */
  guardKey?: string;
  safeToLookAt?: boolean;
  whileResting?: boolean;
  replacesTools?: boolean;
  locates?: boolean;
  onSelect(at?: Point): void;
  onLongPress?(): void;
  showScan(mark: ScanMark | null): void;
  showTouch(mark: TouchMark | null): void;
  showDwell(mark: DwellMark | null): void;
}

export interface Group extends Registered {
  kind: 'group';
  showScan(mark: ScanMark | null): void;
}

export interface Scope extends Registered {
  kind: 'scope';
  /** A microphone is open: nothing sounds, and any press chooses the scope's one control. */
  silent?: boolean;
}

/** Text that a sighted user would notice: a title, an error, an empty state. */
export interface Announcement {
  kind: 'announcement';
  id: string;
  parentId: string | null;
  text: string;
  lang?: LanguageTag;
}

/** A view that scrolls. It hides what lies beyond its edges. */
export interface ScrollArea extends Registered {
  kind: 'scroller';
  hasMore: Record<'up' | 'down', boolean>;
  turnPage(way: 'up' | 'down'): void;
}

export type RegistryEntry = Control | Group | Scope | Announcement | ScrollArea;
