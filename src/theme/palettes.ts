/** A drawing is the same in every theme, because it is saved and shared as a picture. */
export const DRAWING_PAPER = '#FFFFFF';

export const INKS = {
  black: '#2B2620',
  red: '#C62828',
  blue: '#1C62B9',
  green: '#2E7D32',
  orange: '#DD7200',
} as const;

const light = {
  ground: '#E8E0CB',
  paper: '#F5EFDF',
  raised: '#FDFBF5',
  functionKey: '#DDD3B9',
  ink: '#2B2620',
  softInk: '#5A5245',
  outline: '#857A60',
  /** The lines of ruled paper. */
  rule: '#E2DBC8',
  dot: '#857A6052',
  accent: '#A8441F',
  onAccent: '#FFF9EE',
  /** Behind a chosen option, under ordinary ink. */
  accentWash: '#F6DDD0',
  chip: '#F8E9A0',
  onChip: '#2B2620',
  scanOutline: '#12508F',
  scanFill: '#CFE4FA',
  onScanFill: '#2B2620',
  marker: '#F6E07A',
  tape: '#8FCBB8C4',
  shadow: '#4A3C1E38',
  scrim: '#2B2620A8',
};

export type Palette = typeof light;

const dark: Palette = {
  ground: '#1C1A17',
  paper: '#27241F',
  raised: '#353029',
  functionKey: '#221F1B',
  ink: '#F4EDDD',
  softInk: '#C2B8A3',
  outline: '#8A806B',
  rule: '#4A443A',
  dot: '#8A806B38',
  accent: '#F0966B',
  onAccent: '#24130A',
  accentWash: '#4A2C1D',
  chip: '#4D4320',
  onChip: '#FBEFB8',
  scanOutline: '#8CC4FF',
  scanFill: '#1F3A57',
  onScanFill: '#F4EDDD',
  marker: '#5E5122',
  tape: '#7FB3A2C4',
  shadow: '#00000066',
  scrim: '#000000B8',
};

/** One ink on one ground, with chips and the scan highlight inverted. */
const stark = (ground: string, ink: string, accent: string, scan: string): Palette => ({
  ground,
  paper: ground,
  raised: ground,
  functionKey: ground,
  ink,
  softInk: ink,
  outline: ink,
  rule: ground,
  dot: ground,
  accent,
  onAccent: ground,
  accentWash: ground,
  chip: ink,
  onChip: ground,
  scanOutline: scan,
  scanFill: scan,
  onScanFill: ground,
  marker: ground,
  tape: ground,
  shadow: ground,
  scrim: '#000000D9',
});

export const PALETTES = {
  light,
  dark,
  highContrast: stark('#000000', '#FFFFFF', '#5CF2FF', '#FFE600'),
  lowVision: stark('#000000', '#FFE600', '#FFFFFF', '#5CF2FF'),
  /** High contrast and low vision, when the user has chosen a light background. */
  starkLight: stark('#FFFFFF', '#000000', '#7A2400', '#003A80'),
};
