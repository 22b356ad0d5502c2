import * as z from 'zod';

import { hexColor, languageTag, mediaKey, symbolId, synced, text } from './fields';

export const MAX_CATEGORY_NAME = 40;
export const MAX_PHRASE_TEXT = 500;

/** Holds the phrases whose category is gone. It has no record of its own. */
export const UNSORTED_ID = '00000000-0000-0000-0000-000000000000';

export const categorySchema = synced('category', z.uuid()).extend({
  name: text(MAX_CATEGORY_NAME).refine((name) => name.trim() !== '', 'required'),
  icon: symbolId.nullable().default(null),
  color: hexColor,
  order: z.int(),
});
export type Category = z.infer<typeof categorySchema>;

export const phraseSchema = synced('phrase', z.uuid())
  .extend({
    categoryId: z.uuid(),
    text: text(MAX_PHRASE_TEXT),
    /** Shown on the tile in place of the text. */
    label: text(MAX_PHRASE_TEXT).nullable().default(null),
    lang: languageTag,
    symbol: symbolId.nullable().default(null),
    imageKey: mediaKey.nullable().default(null),
    audioKey: mediaKey.nullable().default(null),
    link: z
      .url({ protocol: /^https?$/, error: 'badLink' })
      .max(2000)
      .nullable()
      .default(null),
    color: hexColor.nullable().default(null),
    order: z.int(),
    useCount: z.int().nonnegative().default(0),
  })
  .refine((phrase) => phrase.text.trim() !== '' || phrase.audioKey !== null, {
    path: ['text'],
    error: 'textOrRecording',
  });
export type Phrase = z.infer<typeof phraseSchema>;
