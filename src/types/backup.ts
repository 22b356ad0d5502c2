import * as z from 'zod';

import { historyEntrySchema } from './history';
import { ngramSchema } from './ngram';
import { recordSchema, switchKeysSchema } from './records';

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
  /** It then has no history or learned words, and its switch keys are nobody's. */
  fromWebPlatform: z.boolean().optional(),
  records: z.array(recordSchema),
});
export type Backup = z.infer<typeof backupSchema>;
