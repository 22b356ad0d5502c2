import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import {
  flex,
  sealedFill,
  StickyStrip,
  useBox,
  useRaised,
  useTextStyle,
  useWindowShape,
} from '@/components/ui';
import { corner, size, space, useTheme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { fitLines } from './lines';

/** How text is set on the paper, and how much height it has. */
export interface Ruling {
  fontSize: number;
  lineHeight: number;
  room: number;
  /** The rules move with the text. */
  onScroll(y: number): void;
}

interface Props {
  lang: LanguageTag;
  /** Icon buttons down the far edge. On a low sheet they take more columns. */
  tools?: readonly ReactNode[];
  /** One more, which is left out where a narrow sheet has all its tools side by side. */
  spareTool?: ReactNode;
  children(ruling: Ruling): ReactNode;
}

/** A line holds a long word of the language, or a low sheet would show only the end of one. */
const LINE_EMS: Partial<Record<LanguageTag, number>> = {
  ta: 9.5,
  de: 7.5,
  el: 7,
  fi: 7,
  hu: 7,
  ru: 7,
  te: 7,
  uk: 7,
};
const USUAL_LINE_EMS = 5.5;
const TABLET_GROWTH = 1.25;

const Rules = memo(function Rules({
  lineHeight,
  room,
  scroll,
}: Pick<Ruling, 'lineHeight' | 'room'> & { scroll: StoreApi<number> }) {
  const { colors } = useTheme();
  const shift = useStore(scroll, (y) => Math.round(y) % lineHeight);
  return Array.from(
    { length: Math.max(0, Math.floor((room + shift - space.xs) / lineHeight)) },
    (_, line) => (
      <View
        key={line}
        style={[
          styles.rule,
          { top: space.xs + (line + 1) * lineHeight - shift, backgroundColor: colors.rule },
        ]}
      />
    ),
  );
});

/** A taped sheet of ruled paper that fills its parent. */
export function RuledPaper({ lang, tools: needed = [], spareTool, children }: Props) {
  const { plain, shadow, outlineWidth } = useTheme();
  const { tablet } = useWindowShape();
  const [box, onLayout] = useBox();
  const [scroll] = useState(() => createStore(() => 0));
  const text = useTextStyle({ preset: 'message', lang });
  // Read at one size, so that its rounding cannot shrink the text as the setting grows.
  const leading = useTextStyle({ preset: 'message', lang, size: 100 }).lineHeight / 100;

  const height = box?.height ?? (needed.length + (spareTool ? 1 : 0)) * size.target;
  const perColumn = Math.max(1, Math.floor(height / size.target));
  const spareFits = tablet || perColumn > 1 || needed.length === 0;
  const tools = spareTool && spareFits ? [...needed, spareTool] : needed;
  const room = height - space.xs - outlineWidth * 2;
  const toolColumns = Math.ceil(tools.length / perColumn);
  const oneWord = box
    ? (box.width - toolColumns * size.target - space.xl) / (LINE_EMS[lang] ?? USUAL_LINE_EMS)
    : Infinity;
  const { fontSize, lineHeight } = fitLines(text.fontSize * (tablet ? TABLET_GROWTH : 1), {
    leading,
    oneWord,
    room: box ? room : Infinity,
  });

  return (
    <View style={[sealedFill, styles.sheet, useRaised(), { boxShadow: shadow.paper }]} onLayout={onLayout}>
      <View style={styles.tape}>
        <StickyStrip />
      </View>
      <View style={[flex.fill, styles.text, tools.length === 0 && styles.alone]}>
        {children({ fontSize, lineHeight, room, onScroll: scroll.setState })}
      </View>
      {!plain && <Rules lineHeight={lineHeight} room={room} scroll={scroll} />}
      <View style={[styles.tools, { width: toolColumns * size.target }]}>{tools}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexDirection: 'row', borderRadius: corner.key },
  // Higher than on other paper, to be clear of the first line.
  tape: { position: 'absolute', top: -space.xs, start: 0, end: 0 },
  text: { marginTop: space.xs, marginStart: space.md },
  alone: { marginEnd: space.md },
  rule: { position: 'absolute', start: 0, end: 0, height: 1, pointerEvents: 'none' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignContent: 'flex-start' },
});
