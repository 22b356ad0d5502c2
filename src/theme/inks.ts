/** A drawing is the same in every theme, because it is saved and shared as a picture. */
export const DRAWING_PAPER = '#FFFFFF';

export const INKS = {
  black: '#2B2620',
  red: '#C62828',
  blue: '#1C62B9',
  green: '#2E7D32',
  orange: '#DD7200',
} as const;
