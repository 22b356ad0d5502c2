import type { DOMAttributes, PointerEvent } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { SurfaceProps } from './types';

const pointOf = ({ clientX, clientY }: PointerEvent) => ({ x: clientX, y: clientY });

/** Reports where each pointer lands and lifts. The input filter tells taps from swipes. */
export function Surface({ onDown, onUp, onCancel, children }: SurfaceProps) {
  const handlers: DOMAttributes<HTMLElement> = {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      onDown(String(event.pointerId), pointOf(event));
    },
    onPointerUp: (event) => onUp(String(event.pointerId), pointOf(event)),
    onPointerCancel: (event) => onCancel(String(event.pointerId)),
    onContextMenu: (event) => event.preventDefault(),
  };
  return (
    <View {...(handlers as ViewProps)} style={styles.surface}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' },
});
