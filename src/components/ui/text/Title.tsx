import { StyleSheet, View } from 'react-native';

import { fittedSize, lastLineInEms, space, TEXT_PRESETS, useTheme } from '@/theme';

import { useBox } from '../layout/useBox';
import { useSpoken } from '../select';
import { Prose, type ProseProps } from './Prose';
import { Text, useTextStyle, type TextLook } from './Text';

interface Props extends Pick<TextLook, 'lang'> {
  children: string;
  centered?: boolean;
}

/** Of the full size. They are far enough apart that a title which is expected to wrap surely does. */
const SHARES = { oneLine: 0.64, wrapped: 0.72 };

/** A handwritten heading over a marker stroke. A long one shrinks a little before it wraps. */
export function Title({ children, centered, lang }: Props) {
  const { colors, plain } = useTheme();
  const [box, onLayout] = useBox();
  useSpoken(children, lang);
  const { fontSize: largest } = useTextStyle({ preset: 'title' });
  const sizeOn = (maxLines: number) =>
    box
      ? fittedSize(children, { width: box.width - space.lg, height: Infinity, largest, leading: 1, maxLines })
      : largest;
  // A third line keeps a title legible, but is never taken just to enlarge it.
  const wrappedSize = () =>
    Math.max(
      Math.min(largest * SHARES.wrapped, sizeOn(2)),
      Math.min(Math.min(largest, TEXT_PRESETS.title.size) * SHARES.wrapped, sizeOn(3)),
    );
  const size = sizeOn(1) >= largest * SHARES.oneLine ? sizeOn(1) : wrappedSize();
  // Wrapped text is as wide as its room, and the stroke should end with the last line.
  const wrapped = box && size > sizeOn(1);
  const width = wrapped ? lastLineInEms(children, (box.width - space.sm) / size) * size + space.sm : '100%';
  return (
    <View onLayout={onLayout} style={centered ? styles.centered : styles.leading}>
      <View style={styles.stroke}>
        {!plain && (
          <View
            style={[
              styles.marker,
              centered ? styles.middle : styles.start,
              { backgroundColor: colors.marker, width, height: size * 0.36, bottom: size * 0.14 },
            ]}
          />
        )}
        <Text
          role="heading"
          {...{ 'aria-level': 1 }}
          preset="title"
          size={size}
          lang={lang}
          align={centered ? 'center' : 'start'}
        >
          {children}
        </Text>
      </View>
    </View>
  );
}

/** The heading of one part of a screen. */
export function Heading(text: ProseProps) {
  return <Prose role="heading" {...{ 'aria-level': 2 }} preset="label" tone="softInk" {...text} />;
}

const styles = StyleSheet.create({
  leading: { alignItems: 'flex-start' },
  centered: { alignItems: 'center', alignSelf: 'stretch' },
  stroke: { maxWidth: '100%', paddingHorizontal: space.xs },
  marker: { position: 'absolute', maxWidth: '100%' },
  start: { start: 0 },
  middle: { alignSelf: 'center' },
});
