import type { TFunction } from 'i18next';

import type { RecordChange } from '@/services/library';
import type { LanguageTag } from '@/types/enums';

import { categoriesOf, type Section } from '../board';
import { plainName } from '../drafts';
import { ordersIn } from '../edits';
import { ordersAfter } from '../order';
import { keepingPlaces, positionAt } from '../positions';
import { CARE_SETS } from './care';
import { CORE_WORDS } from './coreWords';
import { EMERGENCIES, EVERYDAY_SETS } from './everyday';
import type { StarterSet, StarterTile } from './types';

export type { StarterSet };

export const STARTER_SETS: readonly StarterSet[] = [EMERGENCIES, CORE_WORDS, ...CARE_SETS, ...EVERYDAY_SETS];

export const textOf = ({ text }: StarterTile, t: TFunction) =>
  typeof text === 'number' ? String(text) : t(text);

/** The categories that a set's tiles open. */
export const topicsOf = ({ tiles }: StarterSet) => tiles.flatMap((tile) => tile?.opens ?? []);

interface Wording {
  lang: LanguageTag;
  /** The strings of that language, which need not be the interface's. */
  t: TFunction;
  uuid(): string;
}

/**
 * A set that is on the board already only gets back what it lacks, and none of its tiles moves.
 * Emergencies goes to the front of the board, and linked topics go after all the chosen sets.
 */
export function addingStarters(
  board: readonly Section[],
  chosen: readonly StarterSet[],
  { lang, t, uuid }: Wording,
): RecordChange[] {
  const categories = categoriesOf(board);
  const named = (set: StarterSet) => {
    const name = plainName({ name: t(set.name) });
    return board.find(({ category }) => category && plainName(category) === name);
  };
  const phraseFor = (tile: StarterTile, section?: Section) => {
    const text = textOf(tile, t);
    return section?.phrases.find((phrase) => phrase.text === text);
  };

  const sections = new Map(chosen.map((set) => [set, named(set)]));
  for (const [set, section] of sections) {
    for (const tile of set.tiles) {
      if (!tile?.opens) continue;
      // Its tile still leads to a topic that has been renamed.
      const targetId = phraseFor(tile, section)?.opensCategoryId;
      sections.set(tile.opens, board.find(({ id }) => id === targetId) ?? named(tile.opens));
    }
  }
  const ids = new Map(Array.from(sections, ([set, section]) => [set, section?.id ?? uuid()]));

  function addingTiles(set: StarterSet, categoryId: string, section?: Section) {
    const orderAt = ordersIn(board, categoryId);
    return set.tiles.flatMap((tile, cell): RecordChange | [] => {
      if (!tile) return [];
      const opensCategoryId = tile.opens && ids.get(tile.opens);
      const present = phraseFor(tile, section);
      if (present) {
        const lostItsTopic = opensCategoryId && present.opensCategoryId !== opensCategoryId;
        return lostItsTopic ? { kind: 'phrase', id: present.id, fields: { opensCategoryId } } : [];
      }
      const fields = {
        categoryId,
        text: textOf(tile, t),
        lang,
        symbol: tile.symbol,
        color: tile.color ?? null,
        order: orderAt(cell),
        ...(set.columns && { position: positionAt(cell, set.columns) }),
        ...(opensCategoryId && { opensCategoryId, opensOnly: Boolean(tile.opensOnly) }),
      };
      return { kind: 'phrase', id: uuid(), fields };
    });
  }

  const front = (categories.at(0)?.order ?? 0) - ordersAfter([])(0);
  const orderAt = ordersAfter(categories);
  const changes = Array.from(ids).flatMap(([set, id], place): RecordChange[] => {
    const section = sections.get(set);
    if (section) return addingTiles(set, id, section);
    const { name, tiles: _, ...look } = set;
    const fields = { ...look, name: t(name), order: set === EMERGENCIES ? front : orderAt(place) };
    return [{ kind: 'category', id, fields }, ...addingTiles(set, id)];
  });
  return keepingPlaces(board, changes);
}
