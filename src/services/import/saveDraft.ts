import { living, type RecordChange } from '@/services/library';
import { colorAt, ordersAfter } from '@/services/phrases';
import type { Category, Phrase } from '@/types/records';

import { stopIfCancelled } from './refusal';
import type { Destination, Draft, Report, UnpackedPhrase } from './types';

const contentOf = ({
  text,
  label,
  audioKey,
  imageKey,
}: Pick<Phrase, 'text' | 'label' | 'audioKey' | 'imageKey'>) =>
  JSON.stringify([text, label, audioKey, imageKey]);

/** Numbers repeats, so that two identical rows stay two phrases. */
function numbered(contents: readonly string[]): string[] {
  const seen = new Map<string, number>();
  return contents.map((content) => {
    const count = (seen.get(content) ?? 0) + 1;
    seen.set(content, count);
    return `${count} ${content}`;
  });
}

/** A browser calls a second download "bank (1)". */
const withoutCopyNumber = (name: string) => name.replace(/\s*\(\d+\)$/, '');

function contentsOfEach(categories: readonly Category[], phrases: readonly Phrase[]) {
  const byCategory = new Map(categories.map(({ id }) => [id, [] as Phrase[]]));
  for (const phrase of phrases) byCategory.get(phrase.categoryId)?.push(phrase);
  return categories.map(({ id, name }) => {
    const held = byCategory.get(id) ?? [];
    return { id, name, held, contents: new Set(numbered(held.map(contentOf))) };
  });
}

/**
 * Saves a package's categories and phrases in one transaction, leaving out what is here already.
 *
 * Ids come from content. A phrase is therefore recognised after it has been edited or moved, and
 * two devices that import the same package agree when they sync.
 */
export async function saveDraft(
  draft: Draft<UnpackedPhrase>,
  { library, device }: Destination,
  signal?: AbortSignal,
): Promise<Report> {
  async function idOf(identity: string) {
    const hash = await device.crypto.sha256(new TextEncoder().encode(identity));
    return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
  }

  const tables = library.store.getState();
  const present = living(tables.category);
  const unclaimed = new Set(contentsOfEach(present, living(tables.phrase)));
  const placed: Pick<Category, 'order'>[] = [...present];
  const { primaryLang } = library.settings('profile');
  const { skipped, warnings, unlisted } = draft;
  const report: Report = { categories: [], added: 0, alreadyHere: 0, skipped, warnings, unlisted };
  const changes: RecordChange[] = [];

  // A board of nothing but links would be an empty category: one more stop for a switch user.
  const categories = draft.categories
    .filter(({ phrases }) => phrases.length > 0)
    .map(({ phrases: unpacked, ...category }) => {
      const phrases = unpacked.map(({ fields, audioKey, imageKey }) => ({ ...fields, audioKey, imageKey }));
      return { ...category, phrases, contents: numbered(phrases.map(contentOf)) };
    });
  const identities = numbered(categories.map(({ origin, contents }) => [origin, ...contents].join('\n')));

  for (const [at, { fields, phrases, contents }] of categories.entries()) {
    const ownId = await idOf(identities[at]);
    // A bank that has grown joins its earlier self. A name alone is not enough to go by.
    const existing =
      [...unclaimed].find(({ id }) => id === ownId) ??
      [...unclaimed].find(
        (other) =>
          withoutCopyNumber(other.name) === withoutCopyNumber(fields.name) &&
          contents.some((content) => other.contents.has(content)),
      );
    if (existing) unclaimed.delete(existing);

    const { id: categoryId = ownId, name = fields.name, held = [] } = existing ?? {};
    const ids = await Promise.all(contents.map((content) => idOf(categoryId + content)));
    const isHere = (index: number) =>
      tables.phrase.get(ids[index])?.deleted === false || existing?.contents.has(contents[index]);
    const orderOf = ordersAfter(held);
    const additions = phrases.flatMap(({ lang = primaryLang, ...phrase }, index): RecordChange[] =>
      isHere(index)
        ? []
        : [
            {
              kind: 'phrase',
              id: ids[index],
              fields: { ...phrase, lang, categoryId, order: orderOf(index), deleted: false },
            },
          ],
    );

    if (!existing && additions.length > 0) {
      const category = {
        color: colorAt(placed.length),
        ...fields,
        order: ordersAfter(placed)(0),
        deleted: false,
      };
      placed.push(category);
      changes.push({ kind: 'category', id: categoryId, fields: category });
    }
    if (existing || additions.length > 0) report.categories.push({ id: categoryId, name });
    changes.push(...additions);
    report.added += additions.length;
    report.alreadyHere += phrases.length - additions.length;
  }

  stopIfCancelled(signal);
  await library.save(changes);
  return report;
}
