import * as z from 'zod';

import { THEME_NAMES, TILE_SIZES } from '../enums';
import { hexColor, settings } from './fields';

export const FONT_SCALE = { min: 0.8, max: 3 };
export const KEY_SPACING = { min: 0, max: 16 };
export const PREDICTION_COUNT = { min: 3, max: 6 };

export const appearanceSchema = settings('appearance').extend({
  theme: z.enum(THEME_NAMES).default('light'),
  fontScale: z.number().min(FONT_SCALE.min).max(FONT_SCALE.max).default(1),
  /** Null takes the theme's colour. */
  keyColor: hexColor.nullable().default(null),
  bgColor: hexColor.nullable().default(null),
  /** Null is 4 on a phone and 6 on a tablet. */
  predictionCount: z.int().min(PREDICTION_COUNT.min).max(PREDICTION_COUNT.max).nullable().default(null),
  chipSymbols: z.boolean().default(false),
  keySpacing: z.int().min(KEY_SPACING.min).max(KEY_SPACING.max).default(4),
  tileSize: z.enum(TILE_SIZES).default('medium'),
});
export type Appearance = z.infer<typeof appearanceSchema>;
