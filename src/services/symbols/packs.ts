/** What the builder writes and the app reads. Every pack is JSON. */

export const SYMBOL_GROUPS = [
  'care',
  'faces',
  'people',
  'food',
  'things',
  'places',
  'activities',
  'nature',
  'signs',
] as const;
export type SymbolGroup = (typeof SYMBOL_GROUPS)[number];

/** The ids in each group. */
export type CataloguePack = Record<SymbolGroup, string[]>;

/** One language's name and further keywords for each symbol, in the catalogue's order. */
export type KeywordPack = [name: string, keywords: string][];

/** What stands inside each symbol's `<svg>`, by id. */
export type DrawingPack = Record<string, string>;

export const DRAWING_PACKS = 32;

/** A tile finds its drawing from the id alone, and reads one small pack for it. Neighbours share a pack. */
export const drawingPackOf = (id: string) => (parseInt(id, 16) >> 3) & (DRAWING_PACKS - 1);

export const svgOf = (drawing: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72">${drawing}</svg>`;
