/** A 4-point grid. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { paper: 4, key: 8, control: 12, card: 16, curl: 24, round: 999 } as const;

export const size = {
  /** The smallest thing that can be selected. */
  target: 48,
  action: 54,
  row: 60,
  icon: 22,
  smallIcon: 18,
  /** The smallest font size that a label is laid out for. */
  legible: 10,
  /** Forms keep to this width. */
  readable: 640,
  dialog: 440,
  scanOutline: 4,
} as const;

export const opacity = { disabled: 0.45, pressed: 0.72 } as const;

export const TILE_COLORS = {
  yellow: '#F8E9A0',
  pink: '#F6C9C6',
  blue: '#C4DFF0',
  green: '#CBDDB5',
  orange: '#F7D3A8',
  purple: '#D9CFEC',
} as const;

/** What Appearance offers for keys and the background. */
export const SURFACE_COLORS = {
  white: '#FFFFFF',
  ...TILE_COLORS,
  navy: '#16294A',
  forest: '#173A2A',
  wine: '#4A1726',
  black: '#000000',
} as const;

export type ColorName = keyof typeof SURFACE_COLORS;
