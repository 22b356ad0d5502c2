import * as z from 'zod';

import { languageTag, mediaKey, stretches, synced, text } from './fields';

// prettier-ignore
export const SHORTCUT_TYPES = [
  'notes', 'share', 'translate', 'aiChat', 'draw', 'yes', 'no', 'wait', 'sayAgain', 'copy', 'loudness',
] as const;
export type ShortcutType = (typeof SHORTCUT_TYPES)[number];

/** How many fit on the bar. */
export const MAX_SHORTCUTS = 8;

/** A shortcut's id is its type. */
export const shortcutSchema = synced('shortcut', z.enum(SHORTCUT_TYPES)).extend({
  enabled: z.boolean(),
  order: z.int(),
});
export type Shortcut = z.infer<typeof shortcutSchema>;

export const MAX_NOTE_TEXT = 20_000;

export const noteSchema = synced('note', z.uuid()).extend({
  text: text(MAX_NOTE_TEXT),
  /** The language that it begins in, which picks its typeface and its voice. */
  lang: languageTag.optional(),
  stretches,
  drawingKey: mediaKey.nullable().default(null),
});
export type Note = z.infer<typeof noteSchema>;
