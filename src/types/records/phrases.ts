import * as z from 'zod';

import { hexColor, languageTag, mediaKey, stretches, symbolId, synced, text } from './fields';

export const MAX_CATEGORY_NAME = 40;
export const MAX_PHRASE_TEXT = 500;
export const MAX_COLUMNS = 16;
const MAX_ROWS = 50_000;

/** Holds the phrases whose category is gone. It has no record of its own. */
export const UNSORTED_ID = '00000000-0000-0000-0000-000000000000';

export const categorySchema = synced('category', z.uuid()).extend({
  name: text(MAX_CATEGORY_NAME).refine((name) => name.trim() !== '', 'required'),
  icon: symbolId.nullable().default(null),
  color: hexColor,
  order: z.int(),
  /** Its tiles go into the message, in place of speaking at once. */
  addsToMessage: z.boolean().optional(),
  /** With a number, its tiles keep their `position` in every window. Without, they flow in their order. */
  columns: z.int().min(1).max(MAX_COLUMNS).nullish(),
});
export type Category = z.infer<typeof categorySchema>;

/** A recording's length, and its loudness from 0 to 100 at even steps, to draw without decoding it. */
const waveformSchema = z.object({
  ms: z.int().nonnegative(),
  levels: z.array(z.int().min(0).max(100)).max(64),
});
export type Waveform = z.infer<typeof waveformSchema>;

/** The part of a recording that is played. It names its file, since 1.0.0 would leave it beside a new one. */
const trimSchema = z.object({
  audioKey: mediaKey,
  startMs: z.int().nonnegative(),
  endMs: z.int().nonnegative(),
});

/** From 0. Columns count from the side on which a line of the interface starts. */
const positionSchema = z.object({
  row: z.int().nonnegative().lt(MAX_ROWS),
  column: z.int().nonnegative().lt(MAX_COLUMNS),
});
export type Position = z.infer<typeof positionSchema>;

/** The shortcuts that stand with the pinned phrases. */
export const QUICK_REPLIES = ['yes', 'no', 'wait'] as const;
export type QuickReply = (typeof QUICK_REPLIES)[number];

/** What is offered after a call for help. Until it is reworded, each says the starter phrase of its name. */
export const URGENT_PHRASES = ['help', 'breathe', 'choking', 'pain', 'position'] as const;

export const linkSchema = z.url({ protocol: /^https?$/, error: 'badLink' }).pipe(text(2000));

export const phraseSchema = synced('phrase', z.uuid())
  .extend({
    categoryId: z.uuid(),
    text: text(MAX_PHRASE_TEXT),
    /** Shown on the tile in place of the text. */
    label: text(MAX_PHRASE_TEXT).nullable().default(null),
    lang: languageTag,
    stretches,
    symbol: symbolId.nullable().default(null),
    imageKey: mediaKey.nullable().default(null),
    audioKey: mediaKey.nullable().default(null),
    waveform: waveformSchema.nullish(),
    trim: trimSchema.nullish(),
    link: linkSchema.nullable().default(null),
    /** Null takes the category's colour. */
    color: hexColor.nullable().default(null),
    order: z.int(),
    /** Its place in a category that has `columns`. */
    position: positionSchema.nullish(),
    /** The category that its tile opens, which may have been deleted since. */
    opensCategoryId: z.uuid().nullish(),
    /** The tile opens its category and says nothing. `text` is then its name, since 1.0.0 refuses a phrase with none. */
    opensOnly: z.boolean().optional(),
    /** Its place among the phrases pinned to the Keyboard, if it is one. */
    pinOrder: z.int().nullish(),
    /** The quick reply that it rewords, in its language. */
    reply: z.enum(QUICK_REPLIES).nullish(),
    /** The urgent phrase that it rewords, in its language. */
    urgent: z.enum(URGENT_PHRASES).nullish(),
    useCount: z.int().nonnegative().default(0),
  })
  .refine((phrase) => phrase.text.trim() !== '' || phrase.audioKey !== null, {
    path: ['text'],
    error: 'textOrRecording',
  });
export type Phrase = z.infer<typeof phraseSchema>;
