import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  use,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  flex,
  Pager,
  ScanGroup,
  useBox,
  useMethodNeeds,
  useSelector,
  useWindowShape,
  type Box,
  type ButtonProps,
} from '@/components/ui';
import { RuntimeContext, useSettings } from '@/runtime/context';
import { size, space, useTheme } from '@/theme';

import { fixedGridIn, gridIn, grownGridIn, idealWidthOf, pagingOf } from './geometry';

const ROOMY_WIDTH = 360;

interface Props<Item> {
  items: readonly Item[];
  /** Gives a tile of that size, with its `key`. */
  renderTile(item: Item, box: Box): ReactElement;
  /** In place of the user's tile size. */
  idealWidth?: number;
  /** Every row has this many items, whatever the window. */
  columns?: number | null;
  /** A few tiles grow to fill a tablet. Not for a list that changes as the user types. */
  grows?: boolean;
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
const FOOT = size.action + space.sm;
const NO_ROWS: number[] = [];

const range = (from: number, length: number) => Array.from({ length }, (_, index) => from + index);

/** Without a toggle there is no foot to measure, and page buttons take their room from the tiles. */
function useGrid<Item>(box: Box | null, { items, idealWidth, columns, grows, toggle }: Props<Item>) {
  const { tileSize } = useSettings('appearance');
  const { fontScale } = useTheme();
  const ownSize = use(RuntimeContext) ? tileSize : 'medium';
  const width = idealWidth ?? idealWidthOf(ownSize, fontScale);
  const count = items.length;
  const hasFoot = toggle !== undefined;
  return useMemo(() => {
    function layOut(page: Box) {
      const grid = columns
        ? fixedGridIn(page, columns, count, GAP)
        : grows
          ? grownGridIn(page, width, count, GAP)
          : gridIn(page, width, GAP);
      return { ...grid, ...pagingOf(grid, box ? count : 0, columns ?? grid.columns) };
    }
    const page = box ?? { width: size.target, height: size.target };
    const whole = layOut(page);
    return hasFoot || whole.pages === 1 ? whole : layOut({ ...page, height: page.height - FOOT });
  }, [box, columns, count, grows, hasFoot, width]);
}

/** Tiles that fill their room a page at a time. */
export function TileGrid<Item>(props: Props<Item>) {
  const { items, renderTile, listKey, start = 0, follow = -1, onFirstShown, toggle } = props;
  const room = useRef<View>(null);
  const [box, onLayout] = useBox(room);
  const list = useRef<FlashListRef<number>>(null);
  const cramped = useWindowShape().width / useTheme().fontScale < ROOMY_WIDTH;
  const { paging } = useMethodNeeds();
  const releaseSelect = useStore(useSelector().method, ({ options }) => options.releaseSelect);
  const { rows, rowHeight, gap, tile, pages, pageOf, spanOf } = useGrid(box, props);
  // The scan must meet only the tiles on show, and a finger that travels to its tile must not drag them.
  const scrolls = pages > 1 && !props.columns && !releaseSelect && !paging;
  const pageHeight = rows * rowHeight;

  // The place is kept as an item, so that turning the device shows the same tiles.
  const [firstShown, setFirstShown] = useState(Math.max(0, start));
  const [last, setLast] = useState({ follow, listKey });
  if (follow !== last.follow || listKey !== last.listKey) {
    setLast({ follow, listKey });
    if (follow >= 0 || listKey !== last.listKey) setFirstShown(Math.max(0, follow));
  }
  const page = Math.min(pages - 1, pageOf(firstShown));
  const firstOn = (index: number) => spanOf(index * rows)[0];
  const first = box ? items.at(firstOn(page)) : undefined;
  useEffect(() => void (first && onFirstShown?.(first)), [first, onFirstShown]);

  const renderRow = (row: number) => (
    <ScanGroup key={row} style={[styles.row, { height: rowHeight, gap }]}>
      {items.slice(...spanOf(row)).map((item) => renderTile(item, tile))}
    </ScanGroup>
  );

  // FlashList measures each row that it is given. So the first page is its header, and the rest follow the first frame.
  const laterRows = useMemo(
    () => (scrolls ? range(rows, (pages - 1) * rows) : NO_ROWS),
    [pages, rows, scrolls],
  );
  const deferredRows = useDeferredValue(laterRows, NO_ROWS);

  const scrollTo = (to: number) => list.current?.scrollToOffset({ offset: to * pageHeight, animated: false });
  const scrolled = useRef(false);
  const realign = () => void ((page > 0 || scrolled.current) && scrollTo(page));
  const onRearranged = useEffectEvent(realign);
  useEffect(() => onRearranged(), [follow, listKey, pageHeight, tile.width, scrolls]);

  function noteScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    // A list that has just been replaced may still report, with no size.
    if (layoutMeasurement.height === 0) return;
    scrolled.current = true;
    setFirstShown(firstOn(Math.max(0, Math.round(contentOffset.y / pageHeight))));
  }

  function turnTo(next: number) {
    setFirstShown(firstOn(next));
    scrollTo(next);
  }

  return (
    <View style={flex.fill}>
      <View ref={room} style={[styles.room, !toggle && styles.roomWithFoot]} onLayout={onLayout}>
        {box &&
          (scrolls ? (
            <FlashList
              // It remembers the height of each row that it has passed.
              key={rowHeight}
              ref={list}
              ListHeaderComponent={<>{range(0, rows).map(renderRow)}</>}
              data={page > 0 || deferredRows === laterRows ? laterRows : NO_ROWS}
              keyExtractor={(_, index) => String(index)}
              renderItem={({ item }) => renderRow(item)}
              style={{ maxHeight: pageHeight }}
              onLoad={realign}
              drawDistance={0}
              overrideProps={{ initialDrawBatchSize: 1 }}
              alwaysBounceVertical={false}
              showsVerticalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
            />
          ) : (
            range(page * rows, rows).map(renderRow)
          ))}
      </View>
      {(toggle || pages > 1) && (
        <View style={[styles.foot, !toggle && styles.inRoom]}>
          <View style={styles.pager}>
            <Pager page={page} pages={pages} onPage={turnTo} />
          </View>
          {toggle && (
            <View style={[styles.toggle, !cramped && styles.labelled]}>
              <Button shape={cramped ? 'icon' : 'stacked'} {...toggle} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The rows' padding keeps tape, shadows and the scan outline inside the scroller, which would clip them.
  room: { flex: 1, minHeight: size.target + GAP, marginHorizontal: -GAP / 2, marginTop: -space.sm },
  roomWithFoot: { minHeight: size.target + GAP + FOOT },
  row: { flexDirection: 'row', paddingHorizontal: GAP / 2, paddingTop: space.sm },
  foot: { flexDirection: 'row', gap: space.sm, minHeight: size.action, marginTop: space.sm },
  inRoom: { position: 'absolute', start: 0, end: 0, bottom: 0 },
  toggle: { flexDirection: 'row' },
  labelled: { width: size.target * 1.75 },
  pager: { flex: 1, justifyContent: 'center' },
});
