import * as z from 'zod';

import type { Clock } from '@/lib/clock';
import type { Library } from '@/services/library';
import type { LocalValue, LocalValues } from '@/services/localValues';
import type { SettledTime } from '@/services/localValues/settledTime';
import type { Recorded } from '@/services/media';
import { categorySchema, phraseSchema, type Category, type Phrase } from '@/types/records';

import { changedFields, editableIn, hasChanged } from './drafts';
import { oldestKeptAt } from './recentlyDeleted';

/** A phrase in the making, which may be empty or too long, or have half a link. */
export const unfinishedPhraseSchema = z.looseObject({
  ...phraseSchema.shape,
  text: z.string(),
  label: z.string().nullable(),
  link: z.string().nullable(),
});

/** `place` is where among the categories the user has put it, counted from 0. */
export type CategoryDraft = Category & { place?: number };

const unfinishedCategorySchema = z.looseObject({
  ...categorySchema.shape,
  name: z.string(),
  place: z.number().optional(),
});

export interface KeptDraft<Draft = Phrase> {
  original: Draft;
  edited: Draft;
  keptAt: number;
  /** The user has been told where to find it. */
  told: boolean;
}

const draftsOf = <Draft>(record: z.ZodType<Draft>) =>
  z.array(z.object({ original: record, edited: record, keptAt: z.number(), told: z.boolean() }));

/** For one editor of a record. */
export interface DraftKeeper<Draft = Phrase> {
  resumed: Draft;
  keep(edited: Draft): void;
  /** After Save, Delete or Discard. */
  forget(): Promise<void>;
}

interface Dependencies {
  local: LocalValues;
  library: Library;
  clock: Clock;
  settledTime: SettledTime;
}

/** One draft for each record, newest first. */
function keepDrafts<Draft extends Phrase | Category>(
  drafts: LocalValue<KeptDraft<Draft>[]>,
  stored: (id: string) => Draft | undefined,
  { clock, settledTime }: Dependencies,
) {
  const list = drafts.getState;
  const opened = new Set<string>();
  const draftOf = (id: string) => list().find(({ edited }) => edited.id === id);

  async function forgetWhere(unwanted: (draft: KeptDraft<Draft>) => boolean) {
    if (list().some(unwanted)) await drafts.set(list().filter((draft) => !unwanted(draft)));
  }
  const forget = (id: string) => forgetWhere(({ edited }) => edited.id === id);

  function keep(original: Draft, edited: Draft) {
    if (!hasChanged(original, edited)) return forget(edited.id);
    const others = list().filter((draft) => draft.edited.id !== edited.id);
    return drafts.set([{ original, edited, keptAt: clock.now(), told: false }, ...others]);
  }

  /** Only the changes come back, so a draft does not undo what was edited elsewhere meanwhile. */
  function resume(record: Draft): Draft {
    const draft = draftOf(record.id);
    return draft ? { ...record, ...changedFields(draft.original, draft.edited) } : record;
  }

  return {
    store: drafts,
    /** Records that were never saved, or have been deleted elsewhere, as their editors first showed them. */
    begun: () => list().flatMap(({ original }) => (stored(original.id) ? [] : [original])),

    open(original: Draft): DraftKeeper<Draft> {
      opened.add(original.id);
      let settled = false;
      return {
        resumed: resume(original),
        // A take or a picture can still arrive after Discard.
        keep: (edited) => void (settled || keep(original, edited)),
        forget() {
          settled = true;
          return forget(original.id);
        },
      };
    },

    /** Changes a draft whose editor is closed. */
    async amend(record: Draft, change: (latest: Draft) => Draft | null) {
      const original = stored(record.id) ?? draftOf(record.id)?.original ?? record;
      const edited = change(resume(original));
      if (edited) await keep(original, edited);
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
      forgetWhere(
        ({ edited, keptAt }) => !opened.has(edited.id) && keptAt < oldestKeptAt(settledTime.read()),
      ),
  };
}

/** What the Phrase Editor holds and has not saved, and under `categories` what the Category Editor does. */
export function createKeptDrafts(deps: Dependencies) {
  const { local, library } = deps;
  const tables = library.store.getState;
  const phrases = keepDrafts<Phrase>(
    local.define('phraseDrafts', draftsOf<Phrase>(unfinishedPhraseSchema), []),
    (id) => editableIn(tables().phrase, id),
    deps,
  );
  const categories = keepDrafts<CategoryDraft>(
    local.define('categoryDrafts', draftsOf<CategoryDraft>(unfinishedCategorySchema), []),
    (id) => editableIn(tables().category, id),
    deps,
  );
  return {
    ...phrases,
    categories,
    /** Puts a take that was begun on `phrase` in its draft, unless another recording has been chosen since. */
    addTake: (phrase: Phrase, take: Recorded) =>
      phrases.amend(phrase, (latest) =>
        latest.audioKey === phrase.audioKey ? { ...latest, ...take } : null,
      ),
    forgetExpired: () => phrases.forgetExpired().then(categories.forgetExpired),
  };
}

export type KeptDrafts = ReturnType<typeof createKeptDrafts>;
