import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';

import { flex } from '@/components/ui';

import type { SurfaceProps } from './types';

const eachFinger =
  (handle: SurfaceProps['onDown']) =>
  ({ changedTouches }: GestureTouchEvent) => {
    for (const { id, absoluteX, absoluteY } of changedTouches)
      handle(String(id), { x: absoluteX, y: absoluteY });
  };

/** Reports where each finger lands and lifts. The input filter tells taps from swipes. */
export function Surface({ onDown, onUp, onCancel, children }: SurfaceProps) {
  const fingers = Gesture.Pan()
    .runOnJS(true)
    .onTouchesDown(eachFinger(onDown))
    .onTouchesUp(eachFinger(onUp))
    .onTouchesCancelled(eachFinger(onCancel));
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={fingers}>
        {/* A second finger must not go on to look for the control beneath it. */}
        <View collapsable={false} style={flex.fill} onTouchStart={(event) => event.stopPropagation()}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
