import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import { useStore } from 'zustand';

import { useWorkspace } from '@/runtime/context';
import { TILE_COLORS } from '@/theme';
import type { Category } from '@/types/records';

/** The categories in order, each with its phrases. */
export function useBoard() {
  const { library, boardOf } = useWorkspace();
  return useStore(library.store, boardOf);
}

/** Null is the board. */
export const hrefOfCategory = (id: string | null): Href => (id === null ? '/phrases' : `/phrases/${id}`);

export const UNSORTED_LOOK = { icon: '1F5C2', color: TILE_COLORS.yellow };

/** A category's name, icon and colour. Null is Unsorted. */
export const lookOf = (category: Category | null, t: TFunction): Pick<Category, 'name' | 'icon' | 'color'> =>
  category ?? { ...UNSORTED_LOOK, name: t('phrases.unsorted') };
