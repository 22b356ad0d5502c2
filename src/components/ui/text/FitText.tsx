import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fittedSize } from '@/theme';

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
  const size = box ? fittedSize(children, { ...box, largest, leading, maxLines }) : largest;
  return (
    <View style={style ?? styles.remainingRoom} onLayout={onLayout}>
      <View style={[styles.content, !box && styles.unmeasured]}>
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
