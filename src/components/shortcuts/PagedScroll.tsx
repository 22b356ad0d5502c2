import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { Pager, Scroller, useBox, useTextStyle } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { space } from '@/theme';

/** Fills its parent with content that scrolls, and adds page buttons for those who cannot drag it. */
export function PagedScroll({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const [box, onLayout] = useBox();
  const [contentHeight, setContentHeight] = useState(0);
  const [page, setPage] = useState(0);
  const hidden = box ? Math.max(0, Math.floor(contentHeight - box.height)) : 0;
  // Pages overlap, so that a line cut by the edge of one is whole on the next.
  const { lineHeight } = useTextStyle({ preset: 'message' });
  const turns = box?.height ? Math.ceil(hidden / Math.max(box.height - lineHeight, box.height / 2)) : 0;
  const step = hidden / turns;

  function turnTo(next: number) {
    setPage(next);
    scroller.current?.scrollTo({ y: next * step, animated: false });
  }

  return (
    <>
      <Scroller
        ref={scroller}
        paged={false}
        tabIndex={turns > 0 ? 0 : undefined}
        style={styles.scroller}
        contentContainerStyle={styles.content}
        onLayout={onLayout}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => turns > 0 && setPage(Math.round(nativeEvent.contentOffset.y / step))}
        scrollEventThrottle={100}
      >
        {children}
      </Scroller>
      <Pager page={clamp(page, 0, turns)} pages={turns + 1} onPage={turnTo} />
    </>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for tape, shadows and the scan outline, which the scroller would clip.
  scroller: { flex: 1, margin: -space.sm, marginBottom: -space.xs },
  content: { flexGrow: 1, gap: space.md, padding: space.sm, paddingTop: space.md, paddingBottom: space.xs },
});
