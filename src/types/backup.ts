import * as z from 'zod';

import { historyEntrySchema } from './history';
import { ngramSchema } from './ngram';
import { categorySchema, phraseSchema, recordSchema, switchKeysSchema } from './records';

export const BACKUP_DATA = 'sayleaf-backup.json';

/** Raise it when an older release could not restore what is written, as with a new kind of record. */
export const BACKUP_VERSION = 1;

/** What a backup holds that never syncs. */
const personalSchema = z.object({
  history: z.array(historyEntrySchema),
  learned: z.array(ngramSchema),
  switchKeys: switchKeysSchema,
});
export type PersonalData = z.infer<typeof personalSchema>;

export const backupSchema = personalSchema.extend({
  format: z.literal('sayleaf-backup'),
  version: z.int().min(1).max(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  records: z.array(recordSchema),
});
export type Backup = z.infer<typeof backupSchema>;

export const BANK_MANIFEST = 'manifest.json';

const { name, icon, color } = categorySchema.shape;
const phrase = phraseSchema.shape;

/** An exported category. Another app needs only each message's `label`, `text` and `file`. */
export const bankManifestSchema = z.object({
  format: z.literal('sayleaf-message-bank'),
  version: z.literal(1),
  category: z.object({ name, icon, color }),
  messages: z.array(
    z.object({
      label: phrase.label,
      text: phrase.text,
      file: z.string().nullable(),
      image: z.string().nullable().default(null),
      lang: phrase.lang.optional(),
      symbol: phrase.symbol,
      link: phrase.link,
      color: phrase.color,
    }),
  ),
});
export type BankManifest = z.infer<typeof bankManifestSchema>;
