import * as z from 'zod';

import type { Cancel } from '@/lib/clock';
import { whatFits } from '@/lib/whatFits';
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

/** For a backup. Only a pasted list cannot be made again from what else that holds. */
export const pastedLists = (sitting: Sitting) => (sitting.source === 'list' ? [sitting] : []);

/** Takes up a backup's list, or adds its lines to a sitting that is under way. */
export const withPastedLists = (sitting: Sitting, saved: unknown): Sitting =>
  whatFits(z.array(sittingSchema), saved, []).reduce((current, list) => {
    if (current.lines.length === 0) return list;
    const known = new Set(current.lines.map(({ id }) => id));
    return { ...current, lines: [...current.lines, ...list.lines.filter(({ id }) => !known.has(id))] };
  }, sitting);
