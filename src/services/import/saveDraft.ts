import { groupBy } from '@/lib/groupBy';
import { living, type RecordChange } from '@/services/library';
import { colorAt, ordersAfter } from '@/services/phrases';

import { findHomes } from './recognise';
import { stopIfCancelled } from './refusal';
import { categoryName } from './text';
import type { Destination, Draft, DraftCategory, Placement, Report, UnpackedPhrase } from './types';

/** In one category, places and links between the package's boards mean nothing, and a repeated button is one. */
function merged(categories: DraftCategory<UnpackedPhrase>[]): DraftCategory<UnpackedPhrase>[] {
  const phrases = categories
    .flatMap((category) => category.phrases)
    .filter(({ fields }) => !fields.opensOnly)
    .map(({ opens, fields: { position, opensCategoryId, ...fields }, ...phrase }) => ({ ...phrase, fields }));
  const alike = groupBy(phrases, ({ fields, audioKey }) =>
    JSON.stringify([fields.text, fields.label, audioKey]),
  );
  return [{ ...categories[0], phrases: Array.from(alike.values(), ([first]) => first) }];
}

/** Saves a package's categories and phrases in one transaction, leaving out what is here already. */
export async function saveDraft(
  draft: Draft<UnpackedPhrase>,
  placement: Placement,
  destination: Destination,
  signal?: AbortSignal,
): Promise<Report> {
  const { library } = destination;
  const tables = library.store.getState();
  const present = new Map(living(tables.category).map((category) => [category.id, category]));
  // It may have been deleted on another device while the recordings were unpacked.
  const chosenId = present.get(placement.categoryId ?? '')?.id;
  const categories = chosenId ? merged(draft.categories) : draft.categories;
  const homes = await findHomes({ ...draft, categories }, chosenId, destination);
  const idsByOrigin = new Map(categories.map(({ origin }, at) => [origin, homes[at].categoryId]));
  const opened = new Set(
    categories.flatMap(({ phrases }, at) =>
      phrases.map(({ opens }, index) => !homes[at].phrases[index].here && opens),
    ),
  );

  const held = groupBy(living(tables.phrase), ({ categoryId }) => categoryId);
  const categoryOrder = ordersAfter([...present.values()]);
  const { primaryLang } = library.settings('profile');
  const warnings = [...draft.warnings];
  const report = { categories: [] as Report['categories'], added: 0, alreadyHere: 0 };
  const changes: RecordChange[] = [];

  for (const [at, { fields, origin, phrases }] of categories.entries()) {
    const { categoryId, phrases: found } = homes[at];
    const existing = present.get(categoryId);
    const name =
      existing?.name ?? ((categories.length === 1 && categoryName(placement.name ?? '')) || fields.name);
    const isNew = !existing && (found.some(({ here }) => !here) || opened.has(origin));
    if (isNew) {
      const category = {
        color: colorAt(present.size + at),
        ...fields,
        name,
        order: categoryOrder(at),
        deleted: false,
      };
      changes.push({ kind: 'category', id: categoryId, fields: category });
    }
    if (existing || isNew) report.categories.push({ id: categoryId, name });

    const orderOf = ordersAfter(held.get(categoryId) ?? []);
    for (const [index, { place, fields: own, opens, audioKey, imageKey }] of phrases.entries()) {
      const { id, here } = found[index];
      report[here ? 'alreadyHere' : 'added']++;
      if (here) {
        if (here.text !== own.text) warnings.push({ ...place, label: here.text, reason: 'reworded' });
        continue;
      }
      const link = opens !== undefined && { opensCategoryId: idsByOrigin.get(opens) };
      const placed = { categoryId, order: orderOf(index), deleted: false };
      changes.push({
        kind: 'phrase',
        id,
        fields: { ...own, ...link, ...placed, lang: own.lang ?? primaryLang, audioKey, imageKey },
      });
    }
  }

  stopIfCancelled(signal);
  await library.save(changes);
  return { ...report, skipped: draft.skipped, warnings, unlisted: draft.unlisted };
}
