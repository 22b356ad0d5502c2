import { remembered } from '@/lib/remembered';
import type { ThemeName } from '@/types/enums';
import type { Appearance } from '@/types/records';

import { isLight, readableShade } from './contrast';
import { PALETTES, type Palette } from './palettes';

interface Surface {
  fill: string;
  ink: string;
}

export interface Theme {
  name: ThemeName;
  colors: Palette & { key: string; onKey: string };
  /** No texture, tape, shadows or handwriting. */
  plain: boolean;
  dark: boolean;
  outlineWidth: number;
  /** For `boxShadow`. Undefined in a plain theme. */
  shadow: { key?: string; paper?: string };
  fontScale: number;
  /** A colour that the user chose, with the ink for it. The shade shifts if that is what reading takes. */
  surface(color: string): Surface;
}

type ThemeChoices = Pick<Appearance, 'theme' | 'fontScale' | 'keyColor' | 'bgColor'>;

const OUTLINE_WIDTH = { light: 1, dark: 1, highContrast: 2, lowVision: 3 };
const LOW_VISION_BOOST = 0.25;

export function buildTheme({ theme: name, fontScale, keyColor, bgColor }: ThemeChoices): Theme {
  const plain = name === 'highContrast' || name === 'lowVision';
  const least = plain ? 7 : 4.5;
  const paletteOn = (color: string) =>
    isLight(color) ? PALETTES[plain ? 'starkLight' : 'light'] : PALETTES[plain ? name : 'dark'];

  const surface = remembered((color): Surface => {
    const { ink } = paletteOn(color);
    return { ink, fill: readableShade(color, [ink], least) };
  });

  const palette = bgColor ? paletteOn(bgColor) : PALETTES[name];
  const ground = bgColor ? readableShade(bgColor, [palette.softInk, palette.accent], least) : palette.ground;
  const key = keyColor ? surface(keyColor) : { fill: palette.raised, ink: palette.ink };
  return {
    name,
    colors: { ...palette, ground, key: key.fill, onKey: key.ink },
    plain,
    dark: bgColor ? !isLight(bgColor) : name !== 'light',
    outlineWidth: OUTLINE_WIDTH[name],
    shadow: plain ? {} : { key: `0 1px 1px ${palette.shadow}`, paper: `0 2px 5px ${palette.shadow}` },
    fontScale: name === 'lowVision' ? fontScale + LOW_VISION_BOOST : fontScale,
    surface,
  };
}
