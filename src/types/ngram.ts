import * as z from 'zod';

import { languageTag } from './records/fields';

/** Anything longer is a stuck key or a pasted code, and is not learned. */
export const LONGEST_WORD = 64;

/** How often the user has said a word after a context. */
export const ngramSchema = z.object({
  lang: languageTag,
  /** The 0 to 2 words before, in lower case, with a space between. */
  context: z.string().max(2 * LONGEST_WORD + 1),
  /** In lower case. */
  word: z.string().min(1).max(LONGEST_WORD),
  /** The word with the capitals that the user gave it here. */
  spelling: z.string().min(1).max(LONGEST_WORD),
  count: z.int().positive(),
  /** UTC milliseconds. */
  lastUsed: z.int().nonnegative(),
});

export type NGram = z.infer<typeof ngramSchema>;
