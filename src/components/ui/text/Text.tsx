import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { LANGUAGES } from '@/lib/languages';
import { hasRightToLeft, withNumbersInOrder } from '@/lib/text';
import { fontSizeOf, TEXT_PRESETS, typefaceOf, useTheme, type Face, type TextPreset } from '@/theme';
import type { Direction, LanguageTag } from '@/types/enums';

import { useDirection, useInterfaceLang } from './Directional';

export interface TextLook {
  preset?: TextPreset;
  /** In place of the preset's face. */
  face?: Face;
  /** In points, in place of the preset's scaled size. */
  size?: number;
  tone?: 'ink' | 'softInk' | 'accent';
  /** In place of the tone, on a fill that has its own ink. */
  color?: string;
  align?: 'start' | 'center' | 'end';
  /** The text's language, if not the interface's. It picks the typeface. */
  lang?: LanguageTag;
}

export type ResolvedText = TextStyle & { fontSize: number; lineHeight: number };

export function useTextStyle({
  preset = 'body',
  face,
  size,
  tone = 'ink',
  color,
  align = 'start',
  lang,
}: TextLook): ResolvedText {
  const { colors, fontScale, plain } = useTheme();
  const interfaceLang = useInterfaceLang();
  // Phones swap left and right in a mirrored layout by themselves.
  const swapped = useDirection() === 'rtl' && Platform.OS === 'web';
  const wanted = face ?? TEXT_PRESETS[preset].face;
  const { leading, ...typeface } = typefaceOf(
    lang ?? interfaceLang,
    plain && wanted === 'hand' ? 'bold' : wanted,
  );
  const fontSize = size ?? fontSizeOf(preset, fontScale);
  return {
    ...typeface,
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    color: color ?? colors[tone],
    textAlign: align === 'center' ? align : (align === 'start') === swapped ? 'right' : 'left',
  };
}

export type TextProps = TextLook & NativeTextProps;

const LATIN_THEN_RTL = /^[^a-z\u0590-\u08ff]*[a-z][^\u0590-\u08ff]*[\u0590-\u08ff]/i;
const RTL_MARK = '\u200f';

function inReadingOrder(text: string, direction: Direction, lang?: LanguageTag): string {
  const rightToLeft =
    direction === 'rtl' || (lang && LANGUAGES[lang].direction === 'rtl') || hasRightToLeft(text);
  if (!rightToLeft) return text;
  // Text takes its direction from its first letter, which is wrong for Urdu that opens with "Sayleaf".
  const misleading = direction === 'rtl' && LATIN_THEN_RTL.test(text);
  return (misleading ? RTL_MARK : '') + withNumbersInOrder(text);
}

/** All text is drawn with this. Its size follows Sayleaf's own font scale, on every platform alike. */
export function Text({ preset, face, size, tone, color, align, lang, style, children, ...text }: TextProps) {
  const look = useTextStyle({ preset, face, size, tone, color, align, lang });
  // The page has the interface's language already, and a tag is costly to draw in a browser.
  const tagged = lang !== useInterfaceLang() && { lang };
  const direction = useDirection();
  return (
    <NativeText allowFontScaling={false} {...tagged} {...text} style={[look, style]}>
      {typeof children === 'string' ? inReadingOrder(children, direction, lang) : children}
    </NativeText>
  );
}
