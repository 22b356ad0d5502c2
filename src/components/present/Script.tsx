import { memo, useRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { PassageText } from '@/components/shortcuts/PassageText';
import { Card, PaneWidthContext, Scroller, useBox, useWindowShape } from '@/components/ui';
import { groupBy } from '@/lib/groupBy';
import type { Sentence } from '@/services/present/sentences';
import { corner, space, useTheme } from '@/theme';

/** Only this many sentences on either side are drawn, so that a long note is as quick as a short one. */
const IN_REACH = 60;
/** The share of the window that keeps what has been said in view. */
const SAID_SHARE = 0.12;

interface WordsProps extends Pick<Sentence, 'text' | 'lang'> {
  state: 'said' | 'current' | 'ahead';
}

const Words = memo(function Words({ text, lang, state }: WordsProps) {
  const { colors } = useTheme();
  const { tablet } = useWindowShape();
  return (
    <PassageText
      text={text}
      lang={lang}
      preset={tablet ? 'message' : 'key'}
      face={state === 'current' ? 'bold' : 'regular'}
      color={{ said: colors.softInk, current: colors.onChip, ahead: colors.ink }[state]}
    />
  );
});

const paragraphsOf = (sentences: readonly Sentence[], state: WordsProps['state']) =>
  Array.from(
    groupBy(sentences, ({ paragraph }) => paragraph),
    ([paragraph, own]) => (
      <Words
        key={paragraph}
        text={own
          .map(({ text }) => text)
          .join('')
          .trim()}
        lang={own[0].lang}
        state={state}
      />
    ),
  );

interface Props {
  sentences: readonly Sentence[];
  /** The sentences that are being said, or that Next will say. */
  start: number;
  end: number;
}

/** The text on a taped sheet, which keeps the marked place in view. */
export function Script({ sentences, start, end }: Props) {
  const { colors } = useTheme();
  const { height } = useWindowShape();
  const scroller = useRef<ScrollView>(null);
  const [box, onLayout] = useBox();
  const follow = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - height * SAID_SHARE),
      animated: false,
    });

  return (
    <Card taped style={styles.sheet}>
      <Scroller ref={scroller} tabIndex={0} contentContainerStyle={styles.text} onLayout={onLayout}>
        <PaneWidthContext value={box?.width ?? null}>
          {paragraphsOf(sentences.slice(Math.max(0, start - IN_REACH), start), 'said')}
          <View
            key={start}
            onLayout={follow}
            style={end > start && [styles.marked, { backgroundColor: colors.chip }]}
          >
            {paragraphsOf(sentences.slice(start, end), 'current')}
          </View>
          {paragraphsOf(sentences.slice(end, end + IN_REACH), 'ahead')}
        </PaneWidthContext>
      </Scroller>
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, paddingHorizontal: 0, paddingVertical: space.sm },
  text: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.lg },
  marked: {
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.key,
  },
});
