/** What the builder writes and the app reads. Every pack is JSON. */

export const SYMBOL_GROUPS = [
  'words',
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

/** The ids in each group. A symbol can be in two. */
export type CataloguePack = Record<SymbolGroup, string[]>;

export const idsOf = (catalogue: CataloguePack) => [
  ...new Set(SYMBOL_GROUPS.flatMap((group) => catalogue[group])),
];

/** In the order of `idsOf`: each symbol's name, its further keywords and any core or care words that it stands for. */
export type KeywordPack = [name: string, keywords: string, words?: string[]][];

/** What stands inside each symbol's `<svg>`, by id. */
export type DrawingPack = Record<string, string>;

export const DRAWING_PACKS = 32;

/** A tile finds its drawing from the id alone, and reads one small pack for it. Neighbours share a pack. */
export const drawingPackOf = (id: string) => (parseInt(id, 16) >> 3) & (DRAWING_PACKS - 1);

export const svgOf = (drawing: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72">${drawing}</svg>`;
