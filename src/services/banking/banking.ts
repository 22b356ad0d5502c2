import type { Passage } from '@/lib/text';
import type { RecordTables } from '@/services/library';
import type { LocalValue } from '@/services/localValues';
import { judgeTake, type FinishedTake } from '@/services/media';
import {
  blankCategory,
  blankPhrase,
  boardOf,
  categoriesOf,
  colorAt,
  keepingPlaces,
  ordersIn,
  savePhrase,
  savingCategory,
  type KeptDrafts,
  type RewordingDeps,
} from '@/services/phrases';
import { plainName } from '@/services/phrases/drafts';
import { UNSORTED_ID, type Phrase } from '@/types/records';

import { NO_SITTING, type Line, type Sitting } from '.';

interface Dependencies extends RewordingDeps {
  device: { crypto: { uuid(): string } };
  keptDrafts: KeptDrafts;
  sitting: LocalValue<Sitting>;
}

export interface LineInUse extends Line {
  /** The phrase, once it has a recording. */
  recorded?: Phrase;
}

/** How a sitting stands. The phrases have the last word, since they can be edited and deleted meanwhile. */
export function progressOf(sitting: Sitting, phrases: RecordTables['phrase']) {
  const lines = sitting.lines.map((line): LineInUse => {
    const phrase = phrases.get(line.id);
    if (!phrase || phrase.deleted) return line;
    const { text, lang, stretches } = phrase.text ? phrase : line;
    return { ...line, text, lang, stretches, recorded: phrase.audioKey ? phrase : undefined };
  });
  const at = Math.min(sitting.at, lines.length - 1);
  const next = lines.findIndex(({ recorded }, index) => index > at && !recorded);
  return {
    lines,
    at,
    /** The next line that has no recording. */
    next: next < 0 ? null : next,
    left: lines.filter(({ recorded }) => !recorded).length,
  };
}

/** Message banking: goes through a sitting's lines, and saves each take as a phrase. */
export function createBanking(deps: Dependencies) {
  const { device, i18n, keptDrafts, library, sitting } = deps;
  const tables = library.store.getState;
  const progress = () => progressOf(sitting.getState(), tables().phrase);
  const goTo = (at: number) => sitting.set({ ...sitting.getState(), at });

  function changeLine(id: string, fields: Partial<Line>) {
    const now = sitting.getState();
    return sitting.set({
      ...now,
      lines: now.lines.map((line) => (line.id === id ? { ...line, ...fields } : line)),
    });
  }

  function stored(id: string) {
    const phrase = tables().phrase.get(id);
    return phrase?.deleted ? undefined : phrase;
  }

  /** New phrases go in a category called My voice, which the first of them makes. */
  function adding(phrase: Phrase) {
    const board = boardOf(tables());
    const name = i18n.t('settings.titles.voice');
    const category = categoriesOf(board).find((other) => plainName(other) === plainName({ name })) ?? {
      ...blankCategory(device.crypto.uuid(), colorAt(board.length)),
      name,
    };
    const fields = { ...phrase, categoryId: category.id, order: ordersIn(board, category.id)(0) };
    return keepingPlaces(board, [
      ...savingCategory(tables(), category, category),
      { kind: 'phrase', id: phrase.id, fields },
    ]);
  }

  return {
    progress,
    goTo,
    begin: (source: Sitting['source'], lines: Line[]) => sitting.set({ source, lines, at: 0 }),

    /** The current line as a phrase, for a take to begin on. */
    draft(): Phrase {
      const { lines, at } = progress();
      const { id, text, lang, stretches } = lines[at];
      return stored(id) ?? { ...blankPhrase(id, UNSORTED_ID, lang, text), stretches };
    },

    /** A silent take is not saved, since the phrase would then say nothing. */
    async saveTake(draft: Phrase, audioKey: string, clip: FinishedTake) {
      const { level, waveform, ...voiced } = judgeTake(clip);
      if (level === 'silent') return level;
      const { id } = draft;
      const fields = { audioKey, waveform, trim: { audioKey, ...voiced } };
      await library.save(() =>
        stored(id) ? [{ kind: 'phrase', id, fields }] : adding({ ...draft, ...fields }),
      );
      await changeLine(id, { take: { audioKey, level } });
      // Half a take, rescued from a crash, must not come back over this one in the editor.
      await keptDrafts.amend(draft, (latest) => ({ ...latest, ...fields }));
      return level;
    },

    async reword(id: string, { text, lang, stretches }: Passage) {
      const fields = { text, lang, stretches: stretches ?? null };
      const phrase = stored(id);
      if (phrase) await savePhrase(deps, phrase, { ...phrase, ...fields });
      await changeLine(id, fields);
    },

    /** Lines that were skipped wait for the next time. */
    finish() {
      const skipped = progress().lines.findIndex(({ recorded }) => !recorded);
      return skipped < 0 ? sitting.set(NO_SITTING) : goTo(skipped);
    },
  };
}

export type Banking = ReturnType<typeof createBanking>;
