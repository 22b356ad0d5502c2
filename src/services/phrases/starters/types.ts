import type { ParseKeys } from 'i18next';

type StarterString = Extract<ParseKeys, `starters.${string}` | `phrases.starter.${string}`>;

export interface StarterTile {
  /** The name of its string, or the number that it says. */
  text: StarterString | number;
  symbol: string;
  /** Without one, it takes its category's. */
  color?: string;
  opens?: StarterSet;
  opensOnly?: boolean;
}

/** A model-written category. Adding one also adds those that its tiles open. */
export interface StarterSet {
  name: StarterString;
  icon: string;
  color: string;
  addsToMessage?: boolean;
  columns?: number;
  /** Row by row. Null is a gap. */
  tiles: readonly (StarterTile | null)[];
}

export const tilesOf = <Key extends string>(
  symbols: Record<Key, string>,
  textOf: (key: Key) => StarterString,
): StarterTile[] =>
  (Object.keys(symbols) as Key[]).map((key) => ({ text: textOf(key), symbol: symbols[key] }));
