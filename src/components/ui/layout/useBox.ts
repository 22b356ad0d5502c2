import { useCallback, useLayoutEffect, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Box {
  width: number;
  height: number;
}

/**
 * A view's size, null until it has been laid out, and the `onLayout` that measures it. Given the
 * view's ref, it has the size before the first frame, at the cost of a layout of its own.
 */
export function useBox(viewRef?: RefObject<View | null>): [Box | null, (event: LayoutChangeEvent) => void] {
  const [box, setBox] = useState<Box | null>(null);
  const note = useCallback(({ width, height }: Box) => {
    // A screen under another one measures as nothing, and keeps its last size.
    if (width > 0)
      setBox((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  useLayoutEffect(() => {
    const view = viewRef?.current;
    if (view) note({ width: view.offsetWidth, height: view.offsetHeight });
  }, [note, viewRef]);
  return [box, useCallback(({ nativeEvent }) => note(nativeEvent.layout), [note])];
}
