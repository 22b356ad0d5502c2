import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import type { PointerAreaProps } from './types';

/** Follows a mouse, trackpad or hovering pen. React Native's own pointer events are off in a release. */
export function PointerArea({ onPoint, children }: PointerAreaProps) {
  const hover = useMemo(() => {
    const tell = (event: { absoluteX: number; absoluteY: number }) =>
      onPoint?.({ x: event.absoluteX, y: event.absoluteY });
    return Gesture.Hover()
      .enabled(onPoint !== null)
      .runOnJS(true)
      .cancelsTouchesInView(false)
      .onStart(tell)
      .onUpdate(tell)
      .onFinalize(() => onPoint?.(null));
  }, [onPoint]);
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={hover}>
        <View collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
