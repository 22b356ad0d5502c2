import type { ReactNode } from 'react';

import type { TextLook } from '@/components/ui';

export interface KeyBackgroundProps {
  /** From each edge of its cell. */
  inset: number;
  borderRadius: number;
  backgroundColor: string;
  borderColor?: string;
  borderWidth?: number;
  boxShadow?: string;
  opacity?: number;
  children?: ReactNode;
}

export const UNKNOWN_MARK = { textDecorationLine: 'underline', textDecorationStyle: 'dotted' } as const;

export interface KeyLabelProps extends Omit<TextLook, 'align'> {
  style?: {
    width?: number;
    lineHeight?: number;
    position?: 'absolute' | 'relative';
    top?: number;
    left?: number;
  } & Partial<typeof UNKNOWN_MARK>;
  children: string;
}
