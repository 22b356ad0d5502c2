import * as z from 'zod';

import { historyEntrySchema } from './history';
import { ngramSchema } from './ngram';
import { accessOptionsSchema, recordSchema, scanProblemOf, switchKeysSchema } from './records';

export const BACKUP_DATA = 'sayleaf-backup.json';

/** Raise it when an older release could not restore what is written, as with a new kind of record. */
export const BACKUP_VERSION = 2;

const { spokenAt } = historyEntrySchema.shape;
const { lastUsed } = ngramSchema.shape;

/** What can outgrow one file. A time from a wrong clock is no reason to refuse the words. */
export const backupListsSchema = z.object({
  records: z.array(recordSchema),
  history: z.array(historyEntrySchema.extend({ spokenAt: spokenAt.catch(0) })),
  learned: z.array(ngramSchema.extend({ lastUsed: lastUsed.catch(0) })),
});

export const backupSchema = backupListsSchema.extend({
  format: z.literal('sayleaf-backup'),
  version: z.int().min(1).max(BACKUP_VERSION),
  createdAt: z.string(),
  /** How many further files the lists go on in. */
  parts: z.int().min(0).default(0),
  /** It then has no history or learned words, and its switch keys are nobody's. */
  fromWebPlatform: z.boolean().optional(),
  switchKeys: switchKeysSchema,
  /** Those in force, which differ from the access record's where the device turned a change down. */
  accessOptions: accessOptionsSchema.refine((options) => !scanProblemOf(options)).optional(),
  /** Local values that are lists, by name, such as held messages. */
  local: z.record(z.string(), z.array(z.unknown())).optional(),
});
export type Backup = z.infer<typeof backupSchema>;

/** What a backup holds that never syncs. */
export type PersonalData = Pick<Backup, 'history' | 'learned' | 'switchKeys' | 'accessOptions' | 'local'>;
