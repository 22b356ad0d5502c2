// Plain elements: every letter redraws the chips and every shift the keys, and View and Text cost far more.
import type { CSSProperties } from 'react';

import { useTextStyle } from '@/components/ui';

import type { LetteringProps, PlateProps } from './types';

export function Plate({ children, ...paint }: PlateProps) {
  return <div style={{ ...styles.plate, ...paint }}>{children}</div>;
}

export function Lettering({ children, style, ...look }: LetteringProps) {
  const text = { ...useTextStyle({ ...look, align: 'center' }), ...style };
  return (
    <div
      dir="auto"
      lang={look.lang}
      style={{ ...styles.lettering, ...(text as CSSProperties), lineHeight: `${text.lineHeight}px` }}
    >
      {children}
    </div>
  );
}

const styles = {
  plate: {
    position: 'absolute',
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'solid',
    borderWidth: 0,
    // A change inside is then laid out alone.
    contain: 'size layout style',
  },
  lettering: { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' },
} satisfies Record<string, CSSProperties>;
