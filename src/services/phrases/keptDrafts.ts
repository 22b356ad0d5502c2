import * as z from 'zod';

import type { Clock } from '@/lib/clock';
import type { Library } from '@/services/library';
import type { LocalValues } from '@/services/localValues';
import type { Recorded } from '@/services/media';
import { phraseSchema, type Phrase } from '@/types/records';

import { changedFields, hasChanged } from './drafts';
import { oldestKeptAt } from './recentlyDeleted';

/** A phrase in the making, which may be empty or too long, or have half a link. */
export const unfinishedPhraseSchema = z.looseObject({
  ...phraseSchema.shape,
  text: z.string(),
  label: z.string().nullable(),
  link: z.string().nullable(),
});

const keptDraftSchema = z.object({
  original: unfinishedPhraseSchema,
  edited: unfinishedPhraseSchema,
  keptAt: z.number(),
  /** The user has been told where to find it. */
  told: z.boolean(),
});
export type KeptDraft = z.infer<typeof keptDraftSchema>;

interface Dependencies {
  local: LocalValues;
  library: Library;
  clock: Clock;
}

/** What the Phrase Editor holds and has not saved: one draft for each phrase, newest first. */
export function createKeptDrafts({ local, library, clock }: Dependencies) {
  const drafts = local.define('phraseDrafts', z.array(keptDraftSchema), []);
  const list = drafts.getState;
  const opened = new Set<string>();
  const draftOf = (id: string) => list().find(({ edited }) => edited.id === id);
  const stored = (id: string) => library.store.getState().phrase.get(id);

  async function forgetWhere(unwanted: (draft: KeptDraft) => boolean) {
    if (list().some(unwanted)) await drafts.set(list().filter((draft) => !unwanted(draft)));
  }
  const forget = (id: string) => forgetWhere(({ edited }) => edited.id === id);

  function keep(original: Phrase, edited: Phrase) {
    if (!hasChanged(original, edited)) return forget(edited.id);
    const others = list().filter((draft) => draft.edited.id !== edited.id);
    return drafts.set([{ original, edited, keptAt: clock.now(), told: false }, ...others]);
  }

  /** Only the changes come back, so a draft does not undo what was edited elsewhere meanwhile. */
  function resume(phrase: Phrase): Phrase {
    const draft = draftOf(phrase.id);
    return draft ? { ...phrase, ...changedFields(draft.original, draft.edited) } : phrase;
  }

  return {
    store: drafts,
    /** New phrases that were never saved, as their editors first showed them. */
    begun: () => list().flatMap(({ original }) => (stored(original.id) ? [] : original)),

    /** For one editor of this phrase. */
    open(original: Phrase) {
      opened.add(original.id);
      let settled = false;
      return {
        resumed: resume(original),
        // A take or a picture can still arrive after Discard.
        keep: (edited: Phrase) => void (settled || keep(original, edited)),
        /** After Save, Delete or Discard. */
        forget() {
          settled = true;
          return forget(original.id);
        },
      };
    },

    /** Puts a take that was begun on `phrase` in its draft, unless another recording has been chosen since. */
    async addTake(phrase: Phrase, take: Recorded) {
      const draft = draftOf(phrase.id);
      const original = stored(phrase.id) ?? draft?.original ?? phrase;
      const latest = resume(original);
      if (latest.audioKey === phrase.audioKey) await keep(original, { ...latest, ...take });
    },

    /** True, once, if an earlier run left a draft that the user has not come back to. Its days count from now. */
    takeNews() {
      const news = list().some(({ edited, told }) => !told && !opened.has(edited.id));
      if (news)
        void drafts.set(
          list().map((draft) => (draft.told ? draft : { ...draft, told: true, keptAt: clock.now() })),
        );
      return news;
    },

    forgetExpired: () =>
      forgetWhere(({ edited, keptAt }) => !opened.has(edited.id) && keptAt < oldestKeptAt(clock.now())),
  };
}

export type KeptDrafts = ReturnType<typeof createKeptDrafts>;
export type DraftKeeper = ReturnType<KeptDrafts['open']>;
