import * as z from 'zod';

import { languageTag, stretches } from './records/fields';

/** The last moment that a `Date` can hold. */
const LAST_DATE = 8.64e15;

export const historyEntrySchema = z.object({
  id: z.uuid(),
  text: z.string().min(1),
  lang: languageTag,
  stretches,
  /** The phrase whose tile said it. */
  phraseId: z.uuid().optional(),
  spokenAt: z.int().min(0).max(LAST_DATE),
  /** Prediction learned from it, so deleting it can take that back. */
  taught: z.boolean().default(true),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
