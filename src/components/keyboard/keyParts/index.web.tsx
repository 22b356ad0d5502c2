// Plain elements: every letter redraws the chips and every shift the keys, and View and Text cost far more.
import type { CSSProperties } from 'react';

import { useTextStyle } from '@/components/ui';

import type { KeyLabelProps, KeyBackgroundProps } from './types';

export function KeyBackground({ children, ...paint }: KeyBackgroundProps) {
  return <div style={{ ...styles.background, ...paint }}>{children}</div>;
}

export function KeyLabel({ children, style, ...look }: KeyLabelProps) {
  const text = { ...useTextStyle({ ...look, align: 'center' }), ...style };
  return (
    <div
      dir="auto"
      lang={look.lang}
      style={{ ...styles.label, ...(text as CSSProperties), lineHeight: `${text.lineHeight}px` }}
    >
      {children}
    </div>
  );
}

const styles = {
  background: {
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
  label: { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' },
} satisfies Record<string, CSSProperties>;
