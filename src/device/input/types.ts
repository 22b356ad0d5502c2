import type { ComponentType, ReactNode } from 'react';

import type { Cancel } from '@/lib/clock';

/** A hardware key going down or coming up. Switch interfaces act as keyboards. */
export interface KeyEdge {
  /** As `KeyboardEvent.code`: `Space`, `Enter`, `Digit1`. */
  code: string;
  down: boolean;
  /** The system is repeating a key that is held. */
  repeat: boolean;
  /** A field or a button has the keyboard's focus. */
  aimed: boolean;
}

/** Returns true to take the key, so that nothing else sees it. */
export type KeyListener = (edge: KeyEdge) => boolean;

export interface KeySourceProps {
  /** Names the screen on show. */
  place: string;
  /** Someone depends on the keys, so not even one that nobody takes may move the focus away. */
  keepsFocus: boolean;
}

/** Hears where a hovering pointer is in the window, or null when it has gone. */
export type PointerListener = (at: { x: number; y: number } | null) => void;

export interface PointerAreaProps {
  /** Null while nobody listens. */
  onPoint: PointerListener | null;
  children: ReactNode;
}

export interface Input {
  /** The latest listener is asked first. */
  onKey(listener: KeyListener): Cancel;
  /** Draws nothing. Keys arrive while one is mounted. */
  KeySource: ComponentType<KeySourceProps>;
  onPointer(listener: PointerListener): Cancel;
  /** The pointer is followed over its children. */
  PointerSource: ComponentType<{ children: ReactNode }>;
  keepAwake(): Cancel;
}
