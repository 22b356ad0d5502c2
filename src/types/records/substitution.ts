import * as z from 'zod';

import { languageTag, synced, text } from './fields';

const SUBSTITUTION_USES = ['abbreviation', 'pronunciation'] as const;
export type SubstitutionUse = (typeof SUBSTITUTION_USES)[number];

const filled = (max: number) => text(max).refine((value) => value.trim() !== '', 'required');

/** An abbreviation offers `to` as a chip. A pronunciation gives `to` to the voice alone. */
export const substitutionSchema = synced('substitution', z.uuid()).extend({
  use: z.enum(SUBSTITUTION_USES),
  lang: languageTag,
  from: filled(60),
  to: filled(500),
});
export type Substitution = z.infer<typeof substitutionSchema>;
