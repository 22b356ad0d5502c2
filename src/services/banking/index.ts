import * as z from 'zod';

import type { Cancel } from '@/lib/clock';
import type { History } from '@/services/history';
import type { LocalValues } from '@/services/localValues';
import { languageTag, stretches } from '@/types/records/fields';

const lineSchema = z.object({
  /** Of the phrase that gets the take, which need not exist yet. */
  id: z.uuid(),
  text: z.string(),
  lang: languageTag,
  stretches,
  /** The last take that was made of it here. */
  take: z.object({ audioKey: z.string(), level: z.enum(['quiet', 'good', 'clipped']) }).optional(),
});
export type Line = z.infer<typeof lineSchema>;

const sittingSchema = z.object({
  source: z.enum(['script', 'frequent', 'unrecorded', 'list']),
  lines: z.array(lineSchema),
  at: z.int().nonnegative(),
});
export type Sitting = z.infer<typeof sittingSchema>;

export const NO_SITTING: Sitting = { source: 'script', lines: [], at: 0 };

interface Dependencies {
  history: Pick<History, 'onDeleted'>;
  local: LocalValues;
  onClose(cleanUp: Cancel): void;
}

/** The lines that My voice is going through. The rest of it loads with its screens. */
export function keepSitting({ history, local, onClose }: Dependencies) {
  const sitting = local.define('sitting', sittingSchema, NO_SITTING);

  function forget(wasDeleted: (text: string) => boolean) {
    const { source, lines, at } = sitting.getState();
    if (source !== 'frequent') return;
    const kept = (some: Line[]) => some.filter(({ text }) => !wasDeleted(text));
    void sitting.set({ source, lines: kept(lines), at: kept(lines.slice(0, at)).length });
  }
  onClose(history.onDeleted(forget));
  return sitting;
}
