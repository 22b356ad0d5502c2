import { Platform, type TextStyle } from 'react-native';

import { clamp } from '@/lib/clamp';
import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag, Script } from '@/types/enums';

import { size as sizes, space } from './tokens';

/** `hand` is for titles. `message` is bold, except that Urdu takes its Nastaliq. */
export type Face = 'regular' | 'bold' | 'hand' | 'message';

/**
 * `growth` is the share of an enlargement that a preset follows. What the user writes and reads
 * from afar follows all of it, while the frame round it stays small enough to leave it room.
 */
export const TEXT_PRESETS = {
  title: { size: 28, face: 'hand', growth: 0.15 },
  heading: { size: 20, face: 'bold', growth: 0.35 },
  action: { size: 18, face: 'bold', growth: 0.3 },
  strong: { size: 16, face: 'bold', growth: 0.45 },
  body: { size: 16, face: 'regular', growth: 0.45 },
  input: { size: 18, face: 'regular', growth: 0.45 },
  label: { size: 14, face: 'bold', growth: 0.45 },
  caption: { size: 14, face: 'regular', growth: 0.45 },
  small: { size: 12, face: 'bold', growth: 0.3 },
  message: { size: 26, face: 'message', growth: 1 },
  key: { size: 22, face: 'bold', growth: 1 },
  tile: { size: 18, face: 'bold', growth: 1 },
} as const satisfies Record<string, { size: number; face: Face; growth: number }>;

export type TextPreset = keyof typeof TEXT_PRESETS;

export function fontSizeOf(preset: TextPreset, fontScale: number): number {
  const { size, growth } = TEXT_PRESETS[preset];
  return Math.round(size * (1 + (fontScale - 1) * growth));
}

/** An icon that stands in for a label grows as the label would, as far as the smallest target has room. */
export const loneIconSizeOf = (fontScale: number) =>
  clamp(
    Math.round((sizes.icon * fontSizeOf('small', fontScale)) / TEXT_PRESETS.small.size),
    sizes.icon,
    sizes.target - space.lg,
  );

/** `leading` is the line height at which no mark above or below a letter is clipped. */
const SCRIPTS: Record<Script, { family: string | null; leading: number }> = {
  Latn: { family: 'NotoSans', leading: 1.36 },
  Cyrl: { family: 'NotoSans', leading: 1.36 },
  Grek: { family: 'NotoSans', leading: 1.36 },
  Arab: { family: 'NotoSansArabic', leading: 1.7 },
  Hebr: { family: 'NotoSansHebrew', leading: 1.4 },
  Deva: { family: 'NotoSansDevanagari', leading: 1.55 },
  Beng: { family: 'NotoSansBengali', leading: 1.55 },
  Guru: { family: 'NotoSansGurmukhi', leading: 1.55 },
  Taml: { family: 'NotoSansTamil', leading: 1.5 },
  Telu: { family: 'NotoSansTelugu', leading: 1.65 },
  Thai: { family: 'NotoSansThai', leading: 1.6 },
  Hans: { family: null, leading: 1.4 },
  Jpan: { family: null, leading: 1.4 },
  Kore: { family: null, leading: 1.4 },
};
/** Nastaliq's Latin letters are a serif, and its spaces thin. A browser can take those from another face. */
const NASTALIQ = `${Platform.OS === 'web' ? 'NotoSans_400Regular, ' : ''}NotoNastaliqUrdu_400Regular`;
const NASTALIQ_LEADING = 2.4;

export interface Typeface extends Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  leading: number;
}

/** A phone finds the glyphs that a face lacks by itself. A browser has to be told where to look. */
const withFallback = (family: string) =>
  Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family;

/** The name of a language's bundled bold face. Null where the system's is used. */
export function boldFamilyOf(lang: LanguageTag): string | null {
  const { family } = SCRIPTS[LANGUAGES[lang].script];
  return family && `${family}_600SemiBold`;
}

export function typefaceOf(lang: LanguageTag, face: Face): Typeface {
  const { family, leading } = SCRIPTS[LANGUAGES[lang].script];
  if (family === null) return { fontWeight: face === 'regular' ? '400' : '600', leading };
  if (face === 'hand' && family === 'NotoSans')
    return { fontFamily: withFallback('PlaypenSans_700Bold'), leading };
  if (face === 'message' && lang === 'ur') {
    return { fontFamily: withFallback(NASTALIQ), leading: NASTALIQ_LEADING };
  }
  return {
    fontFamily: withFallback(`${family}_${face === 'regular' ? '400Regular' : '600SemiBold'}`),
    leading,
  };
}
