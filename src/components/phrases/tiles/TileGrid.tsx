import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  flex,
  Pager,
  ScanGroup,
  useBox,
  useWindowShape,
  type Box,
  type ButtonProps,
} from '@/components/ui';
import { RuntimeContext, useSettings, useShell } from '@/runtime/context';
import { size, space, useTheme } from '@/theme';

import { gridIn, idealWidthOf } from './geometry';

const ROOMY_WIDTH = 360;

/** Whether a button beside the page buttons has to drop its label. */
export const useCramped = () => useWindowShape().width / useTheme().fontScale < ROOMY_WIDTH;

interface Props<Item> {
  items: readonly Item[];
  /** Gives a tile of that size, with its `key`. */
  renderTile(item: Item, box: Box): ReactElement;
  /** In place of the user's tile size. */
  idealWidth?: number;
  /** When it changes, as a search text does, the grid goes back to its first page. */
  listKey?: string;
  /** The index of the item to open on. */
  start?: number;
  /** The index of an item to keep in view. */
  follow?: number;
  onFirstShown?(item: Item): void;
  /** A button that shares the row of the page buttons. */
  toggle?: ButtonProps;
}

const GAP = space.md;

/** Tiles that fill their room a page at a time. */
export function TileGrid<Item>(props: Props<Item>) {
  const { items, renderTile, idealWidth, listKey, start = 0, follow = -1, onFirstShown, toggle } = props;
  const room = useRef<View>(null);
  const [box, onLayout] = useBox(room);
  const list = useRef<FlashListRef<number>>(null);
  const { tileSize } = useSettings('appearance');
  const { fontScale } = useTheme();
  const cramped = useCramped();
  const scanning = useStore(useShell().fieldEntry.store, ({ required }) => required);
  const { releaseSelect } = useSettings('access');
  const forCommunicator = use(RuntimeContext) !== null;
  // The scan must meet only the tiles on show, and a finger that travels to its tile must not drag them.
  const still = (forCommunicator && releaseSelect) || scanning;

  const tileWidth = idealWidth ?? idealWidthOf(forCommunicator ? tileSize : 'medium', fontScale);
  const { columns, rows, rowHeight, tile } = useMemo(
    () => gridIn(box ?? { width: size.target, height: size.target }, tileWidth, GAP),
    [box, tileWidth],
  );
  const perPage = rows * columns;
  const pageHeight = rows * rowHeight;
  const pages = box ? Math.max(1, Math.ceil(items.length / perPage)) : 1;
  // The place is kept as an item, so that turning the device shows the same tiles.
  const [firstShown, setFirstShown] = useState(Math.max(0, start));
  const [last, setLast] = useState({ follow, listKey });
  if (follow !== last.follow || listKey !== last.listKey) {
    setLast({ follow, listKey });
    if (follow >= 0 || listKey !== last.listKey) setFirstShown(Math.max(0, follow));
  }
  const page = Math.min(pages - 1, Math.floor(firstShown / perPage));
  const first = items[page * perPage];
  useEffect(() => void onFirstShown?.(first), [first, onFirstShown]);

  const [firstRow, rowCount] = still ? [page * rows, rows] : [0, pages * rows];
  const data = useMemo(
    () => Array.from({ length: rowCount }, (_, row) => firstRow + row),
    [firstRow, rowCount],
  );

  const scrollTo = (to: number) =>
    list.current?.scrollToOffset({ offset: still ? 0 : to * pageHeight, animated: false });
  const onRearranged = useEffectEvent(() => scrollTo(page));
  useEffect(() => onRearranged(), [follow, listKey, pageHeight, perPage, still]);

  function noteScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    // A list that has just been replaced may still report, with no size.
    if (layoutMeasurement.height === 0) return;
    setFirstShown(Math.max(0, Math.round(contentOffset.y / pageHeight)) * perPage);
  }

  function turnTo(next: number) {
    setFirstShown(next * perPage);
    scrollTo(next);
  }

  return (
    <View style={flex.fill}>
      <View ref={room} style={styles.room} onLayout={onLayout}>
        {box && (
          <FlashList
            // A list that has scrolled has reused its views, and the scan would meet its rows out of order.
            // It also remembers the height of each row that it has passed.
            key={still ? rows : `scrolling ${rowHeight}`}
            ref={list}
            data={data}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item: row }) => (
              <ScanGroup key={row} style={[styles.row, { height: rowHeight }]}>
                {items.slice(row * columns, (row + 1) * columns).map((item) => renderTile(item, tile))}
              </ScanGroup>
            )}
            style={{ maxHeight: pageHeight }}
            onLoad={() => scrollTo(page)}
            drawDistance={0}
            overrideProps={{ initialDrawBatchSize: rows }}
            scrollEnabled={!still}
            alwaysBounceVertical={false}
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onScroll={({ nativeEvent }) => still || noteScroll(nativeEvent)}
          />
        )}
      </View>
      <View style={styles.foot}>
        <View style={styles.pager}>
          <Pager page={page} pages={pages} onPage={turnTo} />
        </View>
        {toggle && (
          <View style={[styles.toggle, !cramped && styles.labelled]}>
            <Button shape={cramped ? 'icon' : 'stacked'} {...toggle} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The rows' padding keeps tape, shadows and the scan outline inside the scroller, which would clip them.
  room: { flex: 1, minHeight: size.target + GAP, marginHorizontal: -GAP / 2, marginTop: -space.sm },
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: GAP / 2, paddingTop: space.sm },
  foot: {
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.action,
    marginTop: space.sm,
  },
  toggle: { flexDirection: 'row' },
  labelled: { width: size.target * 1.75 },
  pager: { flex: 1, justifyContent: 'center' },
});
