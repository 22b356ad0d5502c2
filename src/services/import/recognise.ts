import { groupBy } from '@/lib/groupBy';
import { living } from '@/services/library';
import type { Category, Phrase } from '@/types/records';

import { numbered, withoutCopyNumber } from './text';
import type { Destination, Draft, DraftCategory, UnpackedPhrase } from './types';

/** Where one of a package's categories goes, and which of its phrases are in the library already. */
export interface Home {
  categoryId: string;
  /** For each phrase, the id to give it, and the record that it is here as. */
  phrases: { id: string; here?: Phrase }[];
}

type Incoming = DraftCategory<UnpackedPhrase>;

/** Words that more categories than this have, such as "Yes", point to none of them. */
const MOST_HOLDERS = 8;
const NEARLY_ALL = 0.8;

const contentOf = ({
  text,
  label,
  audioKey,
  imageKey,
}: Pick<Phrase, 'text' | 'label' | 'audioKey' | 'imageKey'>) =>
  JSON.stringify([text, label, audioKey, imageKey]);
const incomingContent = ({ fields: { text, label }, audioKey, imageKey }: UnpackedPhrase) =>
  contentOf({ text, label, audioKey, imageKey });

const commonest = (ids: readonly string[]) =>
  [...groupBy(ids, (id) => id)].sort(([, a], [, b]) => b.length - a.length).at(0)?.[0];

/** A banked message is its recording, wherever it has been moved and however it has been reworded. */
function matchRecordings(incoming: readonly UnpackedPhrase[], present: readonly Phrase[]) {
  const matches = new Map<UnpackedPhrase, Phrase>();
  for (const byWords of [true, false]) {
    const keyOf = (audioKey: string | null, text: string) => (byWords ? audioKey + text : audioKey);
    const taken = new Set(matches.values());
    const free = groupBy(
      present.filter((phrase) => phrase.audioKey && !taken.has(phrase)),
      ({ audioKey, text }) => keyOf(audioKey, text),
    );
    for (const phrase of incoming) {
      const match = !matches.has(phrase) && free.get(keyOf(phrase.audioKey, phrase.fields.text))?.pop();
      if (match) matches.set(phrase, match);
    }
  }
  return matches;
}

/**
 * Finds each category's earlier self, though either may have been renamed or have grown since.
 *
 * Ids come from content. A phrase is therefore recognised after it has been edited or moved, and
 * two devices that import the same package agree when they sync.
 */
export async function findHomes(
  { format, categories }: Draft<UnpackedPhrase>,
  chosenId: string | undefined,
  { library, device }: Destination,
): Promise<Home[]> {
  async function idOf(identity: string) {
    const hash = await device.crypto.sha256(new TextEncoder().encode(identity));
    return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
  }

  const tables = library.store.getState();
  const alive = <Kept extends Phrase | Category>(record?: Kept) => (record?.deleted ? undefined : record);
  const present = living(tables.phrase);
  const held = new Map(
    Array.from(
      groupBy(present, ({ categoryId }) => categoryId),
      ([id, phrases]) => [
        id,
        new Map(numbered(phrases.map(contentOf)).map((content, at) => [content, phrases[at]])),
      ],
    ),
  );
  const nameOf = (id: string) => withoutCopyNumber(tables.category.get(id)?.name ?? '');
  const holders = groupBy(present, contentOf);
  const namedHolders = groupBy(present, (phrase) => nameOf(phrase.categoryId) + contentOf(phrase));
  const recorded = matchRecordings(
    format === 'bank' ? categories.flatMap(({ phrases }) => phrases) : [],
    present,
  );

  async function homeIn(categoryId: string, { phrases }: Incoming): Promise<Home> {
    const found = numbered(phrases.map(incomingContent)).map(async (content, at) => {
      const id = phrases[at].id ?? (await idOf(categoryId + content));
      const here =
        alive(tables.phrase.get(id)) ?? recorded.get(phrases[at]) ?? held.get(categoryId)?.get(content);
      return { id, here };
    });
    return { categoryId, phrases: await Promise.all(found) };
  }
  if (chosenId) return Promise.all(categories.map((category) => homeIn(chosenId, category)));

  const claimed = new Set<string>();

  /** Of the unclaimed categories, or of those that have this name, the one with the most of these phrases. */
  function fullest({ phrases }: Incoming, name?: string) {
    const alike = phrases.flatMap((phrase) => {
      const found =
        (name === undefined ? holders : namedHolders).get((name ?? '') + incomingContent(phrase)) ?? [];
      return recorded.get(phrase) ?? (found.length > MOST_HOLDERS ? [] : found);
    });
    const fits = (id: string) =>
      alive(tables.category.get(id)) && !claimed.has(id) && (name ?? nameOf(id)) === nameOf(id);
    return commonest(alike.map(({ categoryId }) => categoryId).filter(fits));
  }

  const homes = new Map<Incoming, Home>();
  /** Of the `shared` phrases, those that were `imported` have the ids that an import gives. */
  type Overlap = Record<'shared' | 'imported' | 'incoming' | 'there', number>;

  /** Settles each category that is still homeless in its candidate, if the two have enough in common. */
  async function settle(
    candidateFor: (category: Incoming, at: number) => string | undefined,
    isEnough: (overlap: Overlap) => boolean,
  ) {
    for (const [at, category] of categories.entries()) {
      const id = !homes.has(category) && candidateFor(category, at);
      if (!id || claimed.has(id) || !alive(tables.category.get(id))) continue;
      const home = await homeIn(id, category);
      const shared = home.phrases.filter(({ here }) => here).length;
      const imported = home.phrases.filter((phrase) => phrase.here?.id === phrase.id).length;
      const there = held.get(id)?.size ?? 0;
      if (!isEnough({ shared, imported, incoming: home.phrases.length, there })) continue;
      homes.set(category, home);
      claimed.add(id);
    }
  }

  // The second is for a category whose name another package has used.
  const [byOrigin, byContent] = await Promise.all(
    [
      ({ origin }: Incoming) => origin,
      ({ origin, phrases }: Incoming) => [origin, ...phrases.map(incomingContent)].join('\n'),
    ].map((identity) => Promise.all(categories.map(identity).map(idOf))),
  );
  // A name alone is not enough to go by.
  const related = ({ shared, incoming, there }: Overlap) =>
    shared > 0 && (shared * 2 >= incoming || shared * 2 > there);
  // Boards of one set can be much alike, and each must stay whole. So can a starter set and anyone's list.
  const same = ({ shared, imported, incoming, there }: Overlap) =>
    shared * 2 > incoming &&
    (format === 'bank' ||
      (imported * 2 > shared && (shared >= there || (format === 'list' && shared >= NEARLY_ALL * incoming))));

  await settle(
    ({ id }, at) => id ?? byContent[at],
    () => true,
  );
  await settle((_, at) => byOrigin[at], related);
  await settle((category) => fullest(category, withoutCopyNumber(category.fields.name)), related);
  await settle((category) => fullest(category), same);

  return Promise.all(
    categories.map((category, at) => {
      const isTaken =
        claimed.has(byOrigin[at]) || (alive(tables.category.get(byOrigin[at])) && held.has(byOrigin[at]));
      return homes.get(category) ?? homeIn(category.id ?? (isTaken ? byContent : byOrigin)[at], category);
    }),
  );
}
