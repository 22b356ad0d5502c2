import { useTextStyle, type Box } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { useSettings } from '@/runtime/context';

import type { Cap } from './caps';
import type { KeyRoom } from './KeyFace';

/** Letters on keys wider than this grow with them, by up to half. */
const ROOMY_KEY = 64;
const MOST_GROWTH = 1.5;
/** However wide the chosen gap, it leaves two thirds of a narrow key. */
const WIDEST_GAP = 1 / 3;

const sharesOf = (row: readonly Cap[]) => row.reduce((sum, { share }) => sum + share, 0);

/** Shares a box out among rows of keys. */
export function useKeyRoom(rows: readonly Cap[][], box: Box): (cap: Cap, row: readonly Cap[]) => KeyRoom {
  const { keySpacing } = useSettings('appearance');
  const { fontSize } = useTextStyle({ preset: 'key' });
  const height = Math.floor(box.height / rows.length);
  const side = Math.min(height, box.width / Math.max(...rows.map(sharesOf)));
  const gap = Math.min(keySpacing, Math.floor(side * WIDEST_GAP));
  const wanted = fontSize * clamp(side / ROOMY_KEY, 1, MOST_GROWTH);
  // The widest letter sets the size for all, so that a row reads evenly.
  const largest = Math.floor(Math.min(wanted, (side - gap) * 0.92));
  return (cap, row) => ({
    width: Math.floor((box.width * cap.share) / sharesOf(row)),
    height,
    gap,
    largest,
  });
}
