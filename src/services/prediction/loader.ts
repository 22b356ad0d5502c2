import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Database } from '@/db/database';
import { pageOfNGrams } from '@/db/repos/ngrams';
import type { Clock } from '@/lib/clock';
import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import type { Stretch } from '@/lib/text';
import type { LocalValues } from '@/services/localValues';
import type { LanguageTag } from '@/types/enums';

import { openPack, type Pack } from './pack';
import { createModel, type Model } from './ranking/model';
import type { PackStatus, PredictionState } from './types';

const LONGEST_TASK_MS = 8;

export interface PredictionNeeds {
  db: Database;
  clock: Clock;
  local: Pick<LocalValues, 'define'>;
  readPack(lang: LanguageTag): Promise<Uint8Array>;
  /** Learned words could not be read. */
  onStorageFailure(error: unknown): void;
}

interface Slot {
  model: Model;
  status: PackStatus;
  packRead: Promise<void>;
  learnedRead: Promise<void>;
}

/** Keeps the models of the chosen languages in memory, and loads them in the background. */
export function createModels(
  { db, clock, readPack, onStorageFailure }: PredictionNeeds,
  wasForgotten: (word: Stretch) => boolean,
) {
  const modelOf = (lang: LanguageTag, pack: Pack | null) =>
    createModel(lang, pack, clock.now, (text) => wasForgotten({ text, lang }));
  const slots = new Map<LanguageTag, Slot>();
  const store = createStore<PredictionState>(() => ({ packs: {}, revision: 0 }));

  const statuses = () => Object.fromEntries(Array.from(slots, ([lang, { status }]) => [lang, status]));
  const announce = () => store.setState(({ revision }) => ({ packs: statuses(), revision: revision + 1 }));

  async function loadPack(lang: LanguageTag): Promise<Pack> {
    const file = await readPack(lang);
    let resumed = clock.elapsed();
    return openPack(file, lang, async () => {
      if (clock.elapsed() - resumed < LONGEST_TASK_MS) return;
      await new Promise<void>((resume) => clock.after(0, resume));
      resumed = clock.elapsed();
    });
  }

  /** Counts are set, never added, so a message that is learned between two pages counts once. */
  async function readLearned(model: Model) {
    const inUse = () => slots.get(model.lang)?.model === model;
    try {
      let page = await pageOfNGrams(db, model.lang);
      while (page.length > 0 && inUse()) {
        page.forEach(model.learned.set);
        page = await pageOfNGrams(db, model.lang, page.at(-1));
      }
    } catch (error) {
      if (inUse()) onStorageFailure(error);
    }
    announce();
  }

  function relearn(slot: Slot): Promise<void> {
    slot.model = modelOf(slot.model.lang, slot.model.pack);
    return (slot.learnedRead = readLearned(slot.model));
  }

  async function fillPack(slot: Slot) {
    const { lang } = slot.model;
    slot.status = 'loading';
    const pack = await loadPack(lang).catch(() => null);
    slot.model.pack = pack;
    slot.status = pack ? 'ready' : 'failed';
    // The user's words are filed under their readings, which only the pack knows.
    if (pack && isTypedByReading(lang)) void relearn(slot);
    announce();
  }

  async function load(lang: LanguageTag) {
    let slot = slots.get(lang);
    if (!slot) {
      const model = modelOf(lang, null);
      slot = { model, status: 'failed', packRead: Promise.resolve(), learnedRead: readLearned(model) };
      slots.set(lang, slot);
    }
    if (slot.status === 'failed') slot.packRead = fillPack(slot);
    await slot.packRead;
    await slot.learnedRead;
  }

  /** A language that is not in use knows no words. */
  const current = (lang: LanguageTag) => slots.get(lang)?.model ?? modelOf(lang, null);

  return {
    store,
    announce,
    current,
    async use(langs: readonly LanguageTag[]) {
      for (const lang of slots.keys()) if (!langs.includes(lang)) slots.delete(lang);
      const loads = langs.map(load);
      if (!shallow(statuses(), store.getState().packs)) announce();
      await Promise.all(loads);
    },
    /** A model that can tell where words end, which in some scripts takes the pack. */
    async forSplitting(lang: LanguageTag): Promise<Model> {
      if (LANGUAGES[lang].spaced) return current(lang);
      const slot = slots.get(lang);
      if (!slot) return modelOf(lang, await loadPack(lang).catch(() => null));
      await slot.packRead;
      return slot.model;
    },
    /** Reads the learned words again, after a change too large to follow row by row. */
    refresh: async () => void (await Promise.all(Array.from(slots.values(), relearn))),
  };
}
