import { living, type RecordTables } from '@/services/library';
import { TILE_COLORS } from '@/theme/tokens';
import { UNSORTED_ID, type Category, type Phrase } from '@/types/records';

import { byOrder } from './order';

/** A category with its phrases, in their order on the board. */
export interface Section {
  id: string;
  /** Null for Unsorted, which has no record. */
  category: Category | null;
  phrases: Phrase[];
}

export type BoardTables = Pick<RecordTables, 'category' | 'phrase'>;

/** Phrases whose category is deleted, or has not arrived yet, come last, in Unsorted. */
export function boardOf(tables: BoardTables): Section[] {
  const unsorted: Section = { id: UNSORTED_ID, category: null, phrases: [] };
  const sections = living(tables.category)
    .sort(byOrder)
    .map((category): Section => ({ id: category.id, category, phrases: [] }));
  const byId = new Map(sections.map((section) => [section.id, section]));
  tables.phrase.forEach((phrase) => {
    if (!phrase.deleted) (byId.get(phrase.categoryId) ?? unsorted).phrases.push(phrase);
  });
  if (unsorted.phrases.length > 0) sections.push(unsorted);
  for (const { phrases } of sections) phrases.sort(byOrder);
  return sections;
}

/** A `boardOf` that gives the same board until a table changes, so that opening a screen sorts nothing. */
export function keepingBoard(): typeof boardOf {
  let last: (BoardTables & { board: Section[] }) | undefined;
  return ({ category, phrase }) => {
    if (last?.category !== category || last.phrase !== phrase)
      last = { category, phrase, board: boardOf({ category, phrase }) };
    return last.board;
  };
}

export const categoriesOf = (board: readonly Section[]) => board.flatMap(({ category }) => category ?? []);

/** What a tile shows. Empty for a recording that has no words. */
export const captionOf = ({ label, text }: Pick<Phrase, 'label' | 'text'>) => label || text;

/** What a tile puts in the message. */
export const messageTextOf = (phrase: Phrase) => (phrase.opensOnly ? '' : phrase.text || captionOf(phrase));

/** The category that a tile opens, unless it is deleted, has not arrived yet or is the tile's own. */
export function targetOf({ opensCategoryId: id, categoryId }: Phrase, tables: BoardTables): Category | null {
  const target = id && id !== categoryId ? tables.category.get(id) : undefined;
  return target && !target.deleted ? target : null;
}

/** The category first, then all that its links lead to. */
export function reachedFrom(first: Section, board: readonly Section[]): Section[] {
  const byId = new Map<unknown, Section>(board.map((section) => [section.id, section]));
  const reached = new Set([first]);
  for (const { phrases } of reached)
    for (const { opensCategoryId } of phrases) reached.add(byId.get(opensCategoryId) ?? first);
  return [...reached];
}

const COLORS = Object.values(TILE_COLORS);

/** The colour for a new category at this place on the board. */
export const colorAt = (place: number): string => COLORS[place % COLORS.length];
