import { millisecondsInHour } from 'date-fns/constants';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Database, SqlReader, SqlWriter } from '@/db/database';
import {
  addHistory,
  clearHistory,
  countHistory,
  deleteHistory,
  listHistory,
  makeRoomForSearch,
  recentSentences,
  type HistoryQuery,
  type SentenceRow,
} from '@/db/repos/history';
import type { Clock } from '@/lib/clock';
import { createListeners } from '@/lib/listeners';
import { searchFold, type Passage } from '@/lib/text';
import type { Library } from '@/services/library';
import type { Prediction } from '@/services/prediction/types';
import type { LanguageTag } from '@/types/enums';
import type { HistoryEntry } from '@/types/history';
import { storable } from '@/types/records/fields';

import { readPage, type PageQuery } from './pages';
import { createSuggester, type Completion, type WordChecks } from './suggestions';

interface HistoryDeps {
  db: Database;
  clock: Clock;
  library: Library;
  prediction: Pick<Prediction, 'unlearn' | 'forgetAll'> & WordChecks;
  uuid(): string;
  reportStorageFailure(error: unknown): void;
  onRetry(retry: () => void): unknown;
}

interface HistoryState {
  /** What Say again says. While history is paused, it is remembered until the app closes and is never stored. */
  last: HistoryEntry | null;
  /** Goes up with every change. */
  revision: number;
}

interface Details extends Partial<Pick<HistoryEntry, 'taught' | 'stretches' | 'phraseId'>> {
  /** A quick reply, which does not take a message's place as `last`. */
  aside?: boolean;
}

const repeats = (entry: HistoryEntry, earlier: HistoryEntry) =>
  entry.text === earlier.text &&
  entry.phraseId === earlier.phraseId &&
  Math.abs(entry.spokenAt - earlier.spokenAt) < millisecondsInHour;

/** Accents count: Swedish "far" is no copy of "får". */
const sameWording = (one: string, other: string) => one.trim().toLowerCase() === other.trim().toLowerCase();

/** Suggestions come from this many of the latest messages, so that years of history slow nothing. */
const RECENT_MESSAGES = 5000;

const LAST_SAID = { limit: 1, asStored: true };

export function createHistory(deps: HistoryDeps) {
  const { db, clock, library, prediction, uuid, reportStorageFailure } = deps;
  const store = createStore<HistoryState>(() => ({ last: null, revision: 0 }));
  const publish = (state?: Partial<HistoryState>) =>
    store.setState(({ revision }) => ({ ...state, revision: revision + 1 }));
  const pick = createSuggester(prediction);
  // Keeps what is in memory in step with the table, and lets a read see every earlier change.
  const inTurn = pLimit(1);
  const deleted = createListeners<(text: string) => boolean>();
  let sentences: readonly SentenceRow[] = [];
  let unstored: HistoryEntry[] = [];
  let suggesting = false;
  let added = 0;
  let newest: HistoryEntry | null = null;
  let lastIsAside = false;

  async function readSentences() {
    sentences = await recentSentences(db, RECENT_MESSAGES);
  }

  /** Not done at start-up, where the reads that the first key needs would queue behind it. */
  function startSuggesting() {
    suggesting = true;
    inTurn(readSentences).then(() => publish(), reportStorageFailure);
  }

  /** Changes the table, then reads afresh what is kept in memory. */
  function revise<Result>(job?: (sql: SqlWriter) => Promise<Result>) {
    const addedBefore = added;
    return inTurn(async () => {
      const result = job && (await db.write(job));
      const [stored = null] = await listHistory(db, LAST_SAID);
      if (job) await readSentences();
      // A message spoken meanwhile is newer than anything in the table.
      if (added === addedBefore) newest = stored;
      publish(added === addedBefore ? { last: stored } : {});
      return result;
    });
  }

  function remember({ text, lang, spokenAt, stretches = null }: HistoryEntry) {
    const folded = searchFold(text);
    const earlier = sentences.find((row) => row[1] === folded && row[2] === lang);
    const others = earlier ? sentences.filter((row) => row !== earlier) : sentences;
    sentences = [[text, folded, lang, (earlier?.[3] ?? 0) + 1, spokenAt, stretches], ...others];
  }

  async function storeUnstored() {
    if (unstored.length === 0) return;
    await db.write((sql) => addHistory(sql, unstored)).then(() => (unstored = []), reportStorageFailure);
    publish();
  }

  async function copiesOf({ text }: HistoryEntry, sql: SqlReader) {
    const alike = [...unstored, ...(await listHistory(sql, { wording: text }))];
    return alike.filter((other) => sameWording(other.text, text));
  }

  revise().catch(reportStorageFailure);
  deps.onRetry(() => void inTurn(storeUnstored));

  return {
    store,

    /** Never rejects. Repeating the latest entry, as for someone who did not catch it, adds nothing. */
    async add(text: string, lang: LanguageTag, { taught = true, aside = false, ...source }: Details = {}) {
      const entry = {
        ...source,
        id: uuid(),
        text: storable(text).trim(),
        lang,
        spokenAt: clock.now(),
        taught,
      };
      if (entry.text === '') return;
      const repeated = !taught && newest !== null && repeats(entry, newest);
      if (!aside || lastIsAside || !store.getState().last) {
        lastIsAside = aside;
        store.setState({ last: repeated ? newest : entry });
      }
      if (repeated) return;
      added++;
      newest = entry;
      if (library.settings('typing').learningPaused) return;
      await inTurn(() => {
        remember(entry);
        unstored.push(entry);
        return storeUnstored();
      });
    },

    /** Newest first. */
    list: (query?: HistoryQuery) => inTurn(() => listHistory(db, query)),
    page: (query: PageQuery) => inTurn(() => readPage(db, query)),
    count: (search?: string) => makeRoomForSearch(db).then(() => inTurn(() => countHistory(db, search))),

    /** The wordings that occur more than once among the latest messages. */
    repeated: () =>
      inTurn(async () => {
        if (!suggesting) await readSentences();
        suggesting = true;
        return sentences.filter(([, , , uses]) => uses > 1);
      }),

    /** Whether prediction learned from any time that this was said. */
    hasTaught: async (entry: HistoryEntry) =>
      (await inTurn(() => copiesOf(entry, db))).some(({ taught }) => taught),

    /** Deletes it for every time that it was said. */
    async remove(entry: HistoryEntry, { forget = false } = {}) {
      const removed = await revise(async (sql) => {
        const copies = await copiesOf(entry, sql);
        await deleteHistory(sql, copies);
        unstored = unstored.filter((other) => !copies.includes(other));
        return copies;
      });
      deleted.tell((text) => sameWording(text, entry.text));
      if (removed && forget) await prediction.unlearn(removed.filter(({ taught }) => taught));
    },

    /** Gives the latest entry these languages, if it has this text. */
    async correctLanguages({ text, lang, stretches }: Passage) {
      if (newest?.text !== text.trim()) return;
      const entry = (newest = { ...newest, lang, stretches });
      store.setState({ last: entry });
      if (library.settings('typing').learningPaused) return;
      await revise(async (sql) => (await deleteHistory(sql, [entry])) && addHistory(sql, [entry]));
    },

    async clear({ forget = false } = {}) {
      if (forget) await prediction.forgetAll();
      // A damaged table must not stand in the way of emptying it.
      await inTurn(readSentences).catch(() => undefined);
      const said = new Set([
        ...sentences.map(([, folded]) => folded),
        ...[...unstored, newest].map((entry) => entry && searchFold(entry.text)),
      ]);
      await revise((sql) => {
        unstored = [];
        return clearHistory(sql);
      });
      deleted.tell((text) => said.has(searchFold(text.trim())));
    },
    /** A listener is given a test of whether a text is one of those deleted. */
    onDeleted: deleted.add,

    /** Oldest first. */
    exportAll: () => inTurn(async () => (await listHistory(db)).reverse()),
    /** Adds the entries that are not here yet. */
    merge: (entries: readonly HistoryEntry[]) =>
      revise(async (sql) => {
        // What was last said here stays last.
        const last = await listHistory(sql, LAST_SAID);
        await deleteHistory(sql, last);
        await addHistory(sql, [...entries.filter(({ id }) => id !== last.at(0)?.id), ...last]);
      }),

    /** The rest of a phrase or an earlier message. Bystanders can read it, so nothing typed gives none. */
    suggest(typed: string, lang: LanguageTag): Completion | null {
      if (!suggesting) startSuggesting();
      if (!/[\p{L}\p{N}]/u.test(typed) || !library.settings('typing').suggestSentences) return null;
      return pick(typed.trimStart(), lang, sentences, library.store.getState().phrase, clock.now());
    },
  };
}

export type History = ReturnType<typeof createHistory>;
