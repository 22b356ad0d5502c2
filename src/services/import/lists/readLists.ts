import { groupBy } from '@/lib/groupBy';

import { baseName, isList, packageName } from '../paths';
import { LIMITS, refuse } from '../refusal';
import { categoryName, withoutCopyNumber } from '../text';
import type { ColumnQuestion, Draft, DraftCategory, DraftPhrase, Package, Reading } from '../types';
import { readRows, refuseIfTooMany } from './columns';
import { readTables, refuseIfFaulty } from './tables';

/** People who type a category in each row do not always type it the same way. */
const spellingOf = (category: string) =>
  withoutCopyNumber(category)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.:]/g, '');

/** A category for each name that the rows give, in the order in which they first give it. */
export const inCategories = (phrases: readonly (DraftPhrase & { category: string })[]): DraftCategory[] =>
  Array.from(
    groupBy(phrases, ({ category }) => spellingOf(category)),
    ([origin, held]) => ({ fields: { name: categoryName(held[0].category) }, origin, phrases: held }),
  );

export const askedOnce = (questions: readonly ColumnQuestion[]) =>
  Array.from(groupBy(questions, ({ key }) => key).values(), ([first]) => first);

/** Lists with no recordings: a category for each file, sheet or name in a category column. Null if there are none. */
export async function readLists(source: Package, reading: Reading): Promise<Draft | null> {
  // In a zip, these are more likely a letter or a program's data.
  const entries = source.entries.filter(
    ({ path }) => isList(path) && !(source.zipped && /\.(txt|json)$/i.test(path)),
  );
  if (entries.some(({ size }) => size > LIMITS.manifestBytes)) refuse('too_large');
  const tables = await readTables(source, entries);
  tables.forEach(refuseIfFaulty);

  const draft: Draft = {
    format: 'list',
    categories: [],
    skipped: [],
    warnings: [],
    unlisted: [],
    questions: [],
  };
  const seen = new Set<string>();
  const phrases = tables.flatMap(({ entry, sheet, lines, firstGap }) => {
    if (lines.length === 0) return [];
    const { question, rows, titles } = readRows(lines, {
      file: sheet ?? entry.path,
      firstGap,
      answers: reading.columns,
    });
    refuseIfTooMany(rows);
    draft.questions.push(question);
    if (!question.settledBy) return [];
    for (const label of titles) draft.skipped.push({ label, reason: 'title' });

    const listName = sheet ?? (entries.length > 1 ? packageName(baseName(entry.path)) : source.name);
    let category = listName;
    return rows.flatMap((row, index) => {
      // People write a category once, beside or above its first phrase.
      category = row.category || category;
      const text = row.text || row.label;
      const place = { row: index + 1, ...(tables.length > 1 && { board: listName }), label: text };
      const content = JSON.stringify([spellingOf(category), text, row.label]);
      if (text === '' || seen.has(content)) {
        if (text || !row.category) draft.skipped.push({ ...place, reason: text ? 'repeated' : 'no_text' });
        return [];
      }
      seen.add(content);
      if (row.file) draft.warnings.push({ ...place, reason: 'sound_left_out' });
      return { place, category, fields: { text, label: row.label && row.label !== text ? row.label : null } };
    });
  });
  if (draft.questions.length === 0) return null;
  return { ...draft, categories: inCategories(phrases), questions: askedOnce(draft.questions) };
}
