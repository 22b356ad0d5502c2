import pLimit from 'p-limit';

import {
  living,
  matchTwins,
  recordAt,
  type Library,
  type RecordChange,
  type RecordTables,
} from '@/services/library';
import type { MediaStore } from '@/services/media';
import { boardOf, categoriesOf, keepingPlaces, ordersAfter, type Section } from '@/services/phrases';
import { mediaKeysOf, type Category, type Phrase, type SyncedRecord } from '@/types/records';

/** What a supporter sends from one person's board to others. */
export interface Sending {
  board: readonly Section[];
  categoryIds: readonly string[];
  recordings: boolean;
  media: Pick<MediaStore, 'read'>;
}

interface Recipient {
  library: Library;
  media: Pick<MediaStore, 'add'> & { missing(keys: readonly string[]): Promise<string[]> };
}

export interface SendReport {
  added: number;
  /** Phrases left out because the sender's device has not uploaded one of their files. */
  awaited: number;
}

const FILES_AT_ONCE = 3;

/** How one person uses a phrase says nothing about the next. */
const UNUSED = { useCount: 0, pinOrder: null, reply: null, urgent: null };
const UNRECORDED = { audioKey: null, waveform: null, trim: null };
/** Someone who says it in their own voice needs no second tile in another's. */
const WORDS_ONLY = { label: null, link: null, imageKey: null, audioKey: null };

function creating({ kind, id, updatedAt, editId, edits, ...fields }: SyncedRecord) {
  return { kind, id, fields } as RecordChange;
}

/**
 * The records under the ids that they have in these tables. A copy keeps its id, so it is recognised however
 * it has been changed or moved since. Otherwise a category is recognised by its name, and a phrase by its words.
 */
function asKnownIn(tables: RecordTables, records: readonly SyncedRecord[]) {
  const ids = new Set(records.map(({ id }) => id));
  const byWords = living(tables.phrase).map((phrase) =>
    phrase.text ? { ...phrase, ...WORDS_ONLY } : phrase,
  );
  const { renamed } = matchTwins(
    records.filter((record) => recordAt(tables, record)?.deleted !== false),
    [...living(tables.category), ...byWords].filter(({ id }) => !ids.has(id)),
  );
  return records.map(renamed);
}

function lackedBy(tables: RecordTables, { board, categoryIds, recordings }: Sending) {
  const chosen = new Set(categoryIds);
  const own = categoriesOf(board);
  const records = asKnownIn(tables, [
    ...own,
    ...board.flatMap(({ id, phrases }) => (chosen.has(id) ? phrases : [])),
  ]);
  const sent = records.filter((_, at) => chosen.has(own.at(at)?.id ?? '')) as Category[];
  const categories = sent.filter(({ id }) => tables.category.get(id)?.deleted !== false);
  const fresh = new Set(categories.map(({ id }) => id));
  const willHave = (id: string) => fresh.has(id) || tables.category.get(id)?.deleted === false;

  const phrases = (records.slice(own.length) as Phrase[]).flatMap((phrase): Phrase[] => {
    const held = tables.phrase.get(phrase.id);
    // What they have taken out of the category stays out, unless the whole of it is sent anew.
    if (held && !(held.deleted && fresh.has(phrase.categoryId))) return [];
    const leadsNowhere = phrase.opensCategoryId && !willHave(phrase.opensCategoryId);
    if ((leadsNowhere && phrase.opensOnly) || (!recordings && phrase.text.trim() === '')) return [];
    return [
      {
        ...phrase,
        ...UNUSED,
        ...(!recordings && UNRECORDED),
        ...(leadsNowhere && { opensCategoryId: null }),
      },
    ];
  });
  return { categories, phrases };
}

/** Adds what the person lacks, all of it or none, and changes nothing that they have. */
export async function sendTo({ library, media }: Recipient, sending: Sending): Promise<SendReport> {
  const tables = library.store.getState();
  const { categories, phrases } = lackedBy(tables, sending);

  const awaited = new Set<string>();
  const keys = await media.missing([...new Set(phrases.flatMap(mediaKeysOf))]);
  async function copy(key: string) {
    const file = await sending.media.read(key);
    if (file) await media.add(file);
    else awaited.add(key);
  }
  const inTurn = pLimit(FILES_AT_ONCE);
  await inTurn.map(keys, copy).finally(inTurn.clearQueue);
  const whole = phrases.filter((phrase) => !mediaKeysOf(phrase).some((key) => awaited.has(key)));

  const board = boardOf(tables);
  const categoryOrder = ordersAfter(categoriesOf(board));
  const phraseOrder = ordersAfter(board.flatMap((section) => section.phrases));
  const changes = [
    ...categories.map((category, at) => creating({ ...category, order: categoryOrder(at) })),
    ...whole.map((phrase, at) => creating({ ...phrase, order: phraseOrder(at) })),
  ];
  await library.save(keepingPlaces(board, changes));
  return { added: whole.length, awaited: phrases.length - whole.length };
}
