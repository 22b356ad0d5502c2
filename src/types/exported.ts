import * as z from 'zod';

import { categorySchema, phraseSchema } from './records';

const OF_ONE_LIBRARY = {
  kind: true,
  updatedAt: true,
  editId: true,
  edits: true,
  deleted: true,
  copyOf: true,
  order: true,
} as const;

/** An export carries every field that is not left out here, so a new one needs no work. */
export const exportedCategorySchema = z
  .object(categorySchema.shape)
  .omit(OF_ONE_LIBRARY)
  .partial({ id: true });
export type ExportedCategory = z.infer<typeof exportedCategorySchema>;

export const exportedPhraseSchema = z
  .object(phraseSchema.shape)
  .omit({
    ...OF_ONE_LIBRARY,
    categoryId: true,
    audioKey: true,
    imageKey: true,
    useCount: true,
    pinOrder: true,
    reply: true,
    urgent: true,
  })
  .partial({ id: true, lang: true });
export type ExportedPhrase = z.infer<typeof exportedPhraseSchema>;

export const BANK_MANIFEST = 'manifest.json';

/** A category as a message bank. Another app needs only each message's `label`, `text` and `file`. */
export const bankManifestSchema = z.object({
  format: z.literal('sayleaf-message-bank'),
  version: z.literal(1),
  category: exportedCategorySchema,
  messages: z
    .array(
      exportedPhraseSchema.extend({
        file: z.string().nullable(),
        image: z.string().nullable().default(null),
      }),
    )
    // A row that someone has copied by hand is another phrase.
    .transform((messages) => {
      const ids = new Set<string | undefined>();
      return messages.map(({ id, ...message }) => ({
        ...message,
        id: ids.size < ids.add(id).size ? id : undefined,
      }));
    }),
});
export type BankManifest = z.input<typeof bankManifestSchema>;

/** In an exported board, the id of the picture that stands for a symbol. */
export const symbolImageId = (symbol: string) => `symbol-${symbol}`;
