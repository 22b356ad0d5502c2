import { useTextStyle, type Box } from '@/components/ui';
import { useSettings } from '@/runtime/context';

import type { Cap } from './caps';
import type { KeyRoom } from './KeyFace';
import { letterSize } from './keySizes';

/** However wide the chosen gap, it leaves two thirds of a narrow key. */
const WIDEST_GAP = 1 / 3;

const sharesOf = (row: readonly Cap[]) => row.reduce((sum, { share }) => sum + share, 0);

/** Shares a box out among rows of keys. */
export function useKeyRoom(rows: readonly Cap[][], box: Box): (cap: Cap, row: readonly Cap[]) => KeyRoom {
  const { keySpacing } = useSettings('appearance');
  const { fontSize } = useTextStyle({ preset: 'key' });
  const height = Math.floor(box.height / rows.length);
  const columns = Math.max(...rows.map(sharesOf));
  const gap = Math.min(keySpacing, Math.floor(Math.min(height, box.width / columns) * WIDEST_GAP));
  const largest = letterSize(fontSize, { width: box.width, columns, keyHeight: height, gap });
  return (cap, row) => ({
    width: Math.floor((box.width * cap.share) / sharesOf(row)),
    height,
    gap,
    largest,
  });
}
