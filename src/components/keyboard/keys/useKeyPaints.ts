import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

/** A key's box and ink in each state. They are made once for the pad, since a toggle redraws every key. */
export function useKeyPaints(gap: number) {
  const { colors, outlineWidth, shadow } = useTheme();
  return useMemo(() => {
    const paint = (backgroundColor: string, ink: string, on = false) => ({
      ink,
      ...StyleSheet.create({
        box: {
          backgroundColor,
          borderColor: on ? colors.accent : colors.outline,
          borderWidth: on ? outlineWidth * 2 : outlineWidth,
          boxShadow: shadow.key,
          margin: gap / 2,
        },
      }),
    });
    return {
      letter: paint(colors.key, colors.onKey),
      control: paint(colors.functionKey, colors.ink),
      on: paint(colors.accentWash, colors.ink, true),
      locked: paint(colors.accent, colors.onAccent, true),
      lit: paint(colors.scanFill, colors.onScanFill),
    };
  }, [colors, gap, outlineWidth, shadow]);
}

export type KeyPaints = ReturnType<typeof useKeyPaints>;
