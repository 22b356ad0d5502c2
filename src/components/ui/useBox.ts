import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Box {
  width: number;
  height: number;
}

/** A view's size, null until it has been laid out, and the `onLayout` that measures it. */
export function useBox(): [Box | null, (event: LayoutChangeEvent) => void] {
  const [box, setBox] = useState<Box | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen under another one measures as nothing, and keeps its last size.
    if (width > 0)
      setBox((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [box, onLayout];
}
