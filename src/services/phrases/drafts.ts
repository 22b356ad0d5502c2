import type * as z from 'zod';

import { fieldProblems } from '@/lib/fieldProblems';
import { isBlank } from '@/lib/records';
import type { RecordChange } from '@/services/library';
import type { LanguageTag } from '@/types/enums';
import { categorySchema, phraseSchema, type Category, type FieldsOf, type Phrase } from '@/types/records';

import { boardOf, categoriesOf, type BoardTables } from './board';
import { ordersIn } from './edits';
import { parseLink } from './link';
import { ordersAfter, placeAt } from './order';
import { fixingColumns } from './positions';

export type Problem = 'required' | 'textOrRecording' | 'tooLong' | 'unstorable' | 'badLink' | 'nameTaken';
type Problems<Draft> = Partial<Record<keyof Draft, Problem>>;
export type Checked<Draft> =
  { record: Draft; problems?: undefined } | { record?: undefined; problems: Problems<Draft> };

const UNSAVED = { updatedAt: 0, editId: '', deleted: false, order: 0 };

export const blankPhrase = (id: string, categoryId: string, lang: LanguageTag, text = ''): Phrase => ({
  ...UNSAVED,
  kind: 'phrase',
  id,
  categoryId,
  text,
  label: null,
  lang,
  symbol: null,
  imageKey: null,
  audioKey: null,
  link: null,
  color: null,
  useCount: 0,
});

export const blankCategory = (id: string, color: string): Category => ({
  ...UNSAVED,
  kind: 'category',
  id,
  name: '',
  icon: null,
  color,
});

/** The fields that make a tile open a category, or none. A tile with nothing to say takes its name and look. */
export function linkingTo(draft: Phrase, target: Category | undefined): Partial<Phrase> {
  if (!target) return { opensCategoryId: null, opensOnly: false };
  if (draft.text.trim() || draft.audioKey) return { opensCategoryId: target.id };
  return {
    opensCategoryId: target.id,
    opensOnly: true,
    text: target.name,
    symbol: draft.imageKey ? null : (draft.symbol ?? target.icon),
    color: draft.color ?? target.color,
  };
}

function check<Draft>(schema: z.ZodType<Draft>, draft: Draft): Checked<Draft> {
  const { data, error } = schema.safeParse(draft);
  return error ? { problems: fieldProblems<Draft, Problem>(error) } : { record: data };
}

/** Tidies what was typed and holds it to the record's schema. */
export function checkPhrase(draft: Phrase): Checked<Phrase> {
  if (draft.opensOnly && !draft.text.trim()) return { problems: { text: 'required' } };
  return check(phraseSchema, {
    ...draft,
    text: draft.text.trim(),
    label: draft.label?.trim() || null,
    link: draft.link?.trim() ? (parseLink(draft.link) ?? '') : null,
  });
}

/** A draft's recording as Recently deleted keeps it, with the words if they are fit to be saved. */
export const lossOfTake = (draft: Phrase) => ({
  lost: 'replaced' as const,
  record: checkPhrase(draft).record ?? { ...draft, text: '', label: null, link: null },
  fields: ['audioKey'],
});

export const plainName = ({ name }: Pick<Category, 'name'>) =>
  name.trim().replace(/\s+/g, ' ').normalize().toLowerCase();

/** Two categories that came to share a name, as by sync, can each still be saved under it. */
export function checkCategory(draft: Category, categories: readonly Category[] = []): Checked<Category> {
  const namesakes = categories.filter((other) => plainName(other) === plainName(draft));
  if (namesakes.length > 0 && !namesakes.some(({ id }) => id === draft.id))
    return { problems: { name: 'nameTaken' } };
  return check(categorySchema, { ...draft, name: draft.name.trim() });
}

const contentOf = (value: unknown) => JSON.stringify(value === false ? '' : (value ?? ''));

/** A field that was emptied or turned off again has not changed. */
export const changedFields = <Draft extends object>(original: Draft, edited: Draft) =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([name, value]) => contentOf(value) !== contentOf(original[name as keyof Draft]),
    ),
  ) as Partial<Draft>;

export const hasChanged = <Draft extends object>(original: Draft, edited: Draft) =>
  Object.keys(changedFields(original, edited)).length > 0;

/** The stored record, unless another device has deleted it, which leaves only placeholders. */
export function editableIn<Item extends Phrase | Category>(table: ReadonlyMap<string, Item>, id: string) {
  const record = table.get(id);
  return record && !isBlank(record) ? record : undefined;
}

/**
 * Saves only the fields that the editor changed, so a form left open does not undo an edit made
 * elsewhere. If the phrase was deleted meanwhile, it comes back.
 */
export function savingPhrase(tables: BoardTables, original: Phrase, edited: Phrase) {
  const held = tables.phrase.get(edited.id);
  if (held && !hasChanged(original, edited)) return [];
  const changed = editableIn(tables.phrase, edited.id) ? changedFields(original, edited) : edited;
  const fields: Partial<FieldsOf<'phrase'>> = { ...changed, deleted: false };
  if (fields.categoryId) fields.order = ordersIn(boardOf(tables), fields.categoryId)(0);
  if (edited.position && edited.categoryId !== original.categoryId) fields.position = null;
  return [{ kind: 'phrase' as const, id: edited.id, fields }];
}

/** Likewise for a category. `place` counts from 0; without one, a new category goes last. */
export function savingCategory(
  tables: BoardTables,
  original: Category,
  edited: Category,
  place?: number,
): RecordChange[] {
  const { id } = edited;
  const board = boardOf(tables);
  const siblings = categoriesOf(board);
  const section = board.find((other) => other.id === id);
  const [own, ...pushed] = place === undefined ? [] : placeAt(siblings, id, place);
  const changed = {
    ...(editableIn(tables.category, id)
      ? changedFields(original, edited)
      : { ...edited, order: ordersAfter(siblings)(0) }),
    ...(own && { order: own.order }),
  };
  if (Object.keys(changed).length === 0) return [];
  return [
    { kind: 'category', id, fields: { ...changed, deleted: false } },
    ...pushed.map(({ id, order }): RecordChange => ({ kind: 'category', id, fields: { order } })),
    ...(section && changed.columns ? fixingColumns(section, changed.columns) : []),
  ];
}
