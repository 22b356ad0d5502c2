import { use, useId, useMemo, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { clamp } from '@/lib/clamp';
import type { Placed, ScrollArea } from '@/services/access';
import { size } from '@/theme';

import { ParentContext, useSelector } from './context';
import { useEntry } from './useEntry';

/** Less than this is only padding. */
const WORTH_A_TURN = 4;

/** Lets the pointer's page buttons turn a ScrollView. Call `measured` whenever one of its measures changes. */
export function usePaging(scroller: RefObject<ScrollView | null>, paged: boolean) {
  const id = useId();
  const parentId = use(ParentContext);
  const measures = useRef({ offset: 0, height: 0, contentHeight: 0 });
  const [up, setUp] = useState(false);
  const [down, setDown] = useState(false);
  const area = useMemo(
    (): ScrollArea => ({
      kind: 'scroller',
      id,
      parentId,
      hasMore: { up: paged && up, down: paged && down },
      view: () => (scroller.current?.getNativeScrollRef() ?? null) as Placed | null,
      turnPage(way) {
        const { offset, height, contentHeight } = measures.current;
        // Pages overlap, so that a row cut by the edge of one is whole on the next.
        const step = Math.max(height - size.row, height / 2);
        const y = clamp(offset + (way === 'up' ? -step : step), 0, contentHeight - height);
        scroller.current?.scrollTo({ y, animated: false });
      },
    }),
    [id, parentId, paged, up, down, scroller],
  );
  useEntry(useSelector(), area);

  function measured(changed: Partial<typeof measures.current>) {
    const { offset, height, contentHeight } = Object.assign(measures.current, changed);
    setUp(offset > WORTH_A_TURN);
    setDown(height > 0 && contentHeight - height - offset > WORTH_A_TURN);
  }
  return { measured, moreBelow: down };
}
