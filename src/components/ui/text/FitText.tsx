import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fittedSize, size as sizes } from '@/theme';

import { useBox } from '../layout/useBox';
import { Text, useTextStyle, type TextLook } from './Text';

interface Props extends TextLook {
  children: string;
  maxLines?: number;
  /** The box. By default it takes the room that its parent has left, whatever the text. */
  style?: StyleProp<ViewStyle>;
}

/** Text that wraps and shrinks to fit its box, and is never cut off. */
export function FitText({ children, maxLines = Infinity, style, align = 'center', ...look }: Props) {
  const [box, onLayout] = useBox();
  const largest = useTextStyle(look).fontSize;
  const leading = useTextStyle({ ...look, size: 100 }).lineHeight / 100;
  const fit = (most: number, extra = 0) =>
    box
      ? fittedSize(children, {
          width: box.width,
          height: box.height + extra,
          largest: most,
          leading,
          maxLines,
        })
      : most;
  // The blank above the first line and below the last may leave the box, sooner than the text be tiny.
  const overhang = Math.ceil((sizes.legible * (leading - 1)) / 2);
  const inside = fit(largest);
  const size = inside < sizes.legible ? fit(Math.min(largest, sizes.legible), 2 * overhang) : inside;
  return (
    <View style={style ?? styles.remainingRoom} onLayout={onLayout}>
      <View style={[styles.content, { marginVertical: -overhang }, !box && styles.unmeasured]}>
        <Text {...look} align={align} size={size}>
          {children}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  remainingRoom: { flex: 1, alignSelf: 'stretch' },
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
  unmeasured: { overflow: 'hidden' },
});
