// prettier-ignore
export const LANGUAGE_TAGS = [
  'ar', 'bg', 'bn', 'ca', 'cs', 'cy', 'da', 'de', 'el', 'en', 'es', 'fa', 'fi', 'fr', 'he',
  'hi', 'hr', 'hu', 'id', 'it', 'ja', 'ko', 'mr', 'ms', 'nb', 'nl', 'pa', 'pl', 'pt', 'ro',
  'ru', 'sk', 'so', 'sv', 'sw', 'ta', 'te', 'th', 'tr', 'uk', 'ur', 'vi', 'zh',
] as const;
export type LanguageTag = (typeof LANGUAGE_TAGS)[number];

/** ISO 15924 codes. */
// prettier-ignore
export type Script =
  | 'Latn' | 'Cyrl' | 'Grek' | 'Arab' | 'Hebr' | 'Deva' | 'Beng'
  | 'Guru' | 'Taml' | 'Telu' | 'Thai' | 'Hans' | 'Jpan' | 'Kore';

export type Direction = 'ltr' | 'rtl';

export const THEME_NAMES = ['light', 'dark', 'highContrast', 'lowVision'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const KEYBOARD_TYPES = ['qwerty', 'numeric10', 'system', 'bluetooth'] as const;
export type KeyboardType = (typeof KEYBOARD_TYPES)[number];

export const LETTER_ORDERS = ['standard', 'alphabetical', 'frequency'] as const;
export type LetterOrder = (typeof LETTER_ORDERS)[number];

export const TILE_SIZES = ['small', 'medium', 'large'] as const;
export type TileSize = (typeof TILE_SIZES)[number];
