import { createContext, use } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { fontSizeOf, space, TEXT_PRESETS, useTheme } from '@/theme';

import { ScanGroup, type ScanGroupProps } from '../select';

interface Gap {
  gap?: keyof typeof space;
}

/** Side by side, and scanned as one row. */
export function Row({ gap = 'sm', wrap, style, ...group }: ScanGroupProps & Gap & { wrap?: boolean }) {
  return <ScanGroup {...group} style={[styles.row, wrap && styles.wrap, { gap: space[gap] }, style]} />;
}

export function Column({ gap = 'md', style, ...view }: ViewProps & Gap) {
  return <View {...view} style={[{ gap: space[gap] }, style]} />;
}

const TABLET_SIDE = 600;
const SHORT_HEIGHT = 480;
const TWO_PANES_WIDTH = 900;

export const PaneWidthContext = createContext<number | null>(null);

export function useWindowShape() {
  const { width: whole, height } = useWindowDimensions();
  const width = use(PaneWidthContext) ?? whole;
  const tablet = Math.min(whole, height) >= TABLET_SIDE;
  return {
    /** Inside a pane, the pane's. */
    width,
    height,
    tablet,
    landscape: whole > height,
    /** There is room for a second pane, and this is not inside one already. */
    twoPanes: tablet && width === whole && whole >= TWO_PANES_WIDTH,
    /** A phone on its side. */
    short: height < SHORT_HEIGHT,
  };
}

/** A phone that shows as few lines of text as one on its side does. What matters most must come first there. */
export function useFewLines() {
  const { height, tablet } = useWindowShape();
  const growth = fontSizeOf('body', useTheme().fontScale) / TEXT_PRESETS.body.size;
  return !tablet && height < SHORT_HEIGHT * Math.max(1, growth);
}

/** `fill` takes an equal share of the room. `grow` starts from its own size, so a wrapping row can break. */
export const flex = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
});

/** Fills its parent. A browser then lays out a change inside it alone, and not the whole page. */
export const { sealedFill } = StyleSheet.create<{ sealedFill: ViewStyle }>({
  sealedFill: {
    position: 'absolute',
    inset: 0,
    ...Platform.select({ web: { contain: 'size layout style' } }),
  },
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
