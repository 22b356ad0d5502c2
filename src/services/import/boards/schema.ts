import * as z from 'zod';

/** Real boards stray from the format in many ways, so a field that makes no sense is left out. */
const lenient = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);

const listOf = <Schema extends z.ZodType>(item: Schema) =>
  z
    .array(lenient(item))
    .catch([])
    .transform((items) => items.filter((each) => each !== undefined));

/** Ids and labels are often numbers. */
const word = z.union([z.string(), z.number()]).transform(String);
const dictionary = z.record(z.string(), lenient(word)).transform((pairs) => new Map(Object.entries(pairs)));

const buttonSchema = z.object({
  id: lenient(word),
  label: lenient(word),
  vocalization: lenient(word),
  image_id: lenient(word),
  sound_id: lenient(word),
  background_color: lenient(z.string()),
  hidden: lenient(z.boolean()),
  load_board: lenient(z.object({})),
  action: lenient(z.string()),
  actions: listOf(z.string()),
});
export type Button = z.infer<typeof buttonSchema>;

const mediaSchema = z.object({ id: word, data: lenient(z.string()), path: lenient(z.string()) });

export const boardSchema = z.object({
  name: lenient(word),
  locale: lenient(z.string()),
  buttons: listOf(buttonSchema),
  grid: lenient(z.object({ order: listOf(listOf(word)) })),
  images: listOf(mediaSchema),
  sounds: listOf(mediaSchema),
  strings: lenient(z.record(z.string(), lenient(dictionary))),
});
export type Board = z.infer<typeof boardSchema>;

/** The `manifest.json` of an `.obz`. */
export const indexSchema = z.object({
  root: z.string(),
  paths: lenient(
    z.object({ boards: lenient(dictionary), images: lenient(dictionary), sounds: lenient(dictionary) }),
  ),
});
export type BoardIndex = z.infer<typeof indexSchema>;
