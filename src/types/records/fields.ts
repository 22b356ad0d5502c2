import * as z from 'zod';

import { LANGUAGE_TAGS } from '../enums';

// The page's security policy forbids the code that zod would otherwise generate.
z.config({ jitless: true });

/** A NUL or half an emoji: PostgreSQL stores neither. */
const UNSTORABLE = /[\0\p{Cs}]/gu;

/** For pasted or imported text, where such a character is no reason to refuse the rest. */
export const storable = (value: string, standIn = '') => value.replace(UNSTORABLE, standIn);

/** Text of at most `max` code points. */
export const text = (max: number) =>
  z
    .string()
    .refine((value) => value.length <= max || [...value].length <= max, 'tooLong')
    .refine((value) => value.search(UNSTORABLE) < 0, 'unstorable');

export const languageTag = z.enum(LANGUAGE_TAGS);
/** Where a text changes language: see `Passage`. */
export const stretches = z
  .string()
  .max(200_000)
  .regex(/^\w+( [\w-]+:\d+)+$/)
  .nullish();
export const hexColor = z.string().regex(/^#[0-9a-f]{6}$/i);

/** The SHA-256 of a picture or recording. It names the file on the device and on the server. */
export const mediaKey = z.string().regex(/^[0-9a-f]{64}$/);

/** An OpenMoji hexcode. */
export const symbolId = z.string().regex(/^[0-9A-F-]{4,64}$/);

const shortId = z.string().regex(/^[\w-]{0,64}$/);

/** The last edit of one field. */
const fieldStampSchema = z.object({
  at: z.int(),
  /** The device or the supporter's page that made it. */
  by: shortId,
  /** The time of the last edit by anyone else that they had seen. */
  over: z.int(),
  /** Fingerprints of the value, and of the one that the field began with. */
  value: shortId,
  first: shortId,
});
export type FieldStamp = z.infer<typeof fieldStampSchema>;

const editsSchema = z.object({
  /** The time of the fields that have no stamp. */
  since: z.int(),
  /** The `updatedAt` that the stamps account for. */
  upTo: z.int(),
  fields: z.record(shortId, fieldStampSchema.optional()),
  /** A tombstone whose fields are placeholders. */
  blank: z.boolean().optional(),
});
export type Edits = z.infer<typeof editsSchema>;

/** What every synced record has. Unknown fields are kept, so that an older app does not strip what a newer one wrote. */
export const synced = <Kind extends string, Id extends z.ZodType<string>>(kind: Kind, id: Id) =>
  z.looseObject({
    kind: z.literal(kind),
    id,
    updatedAt: z.int().nonnegative(),
    editId: shortId,
    /** Absent until the record is first changed. */
    edits: editsSchema.optional(),
    deleted: z.boolean().default(false),
    /** In a tombstone that only keeps, for supporters, what some fields of another record once held. */
    copyOf: z
      .object({ id: z.uuid(), lost: z.enum(['replaced', 'overruled']), fields: z.array(shortId) })
      .optional(),
  });

/** An account has one record of each settings kind, and its id is the kind. */
export const settings = <Kind extends string>(kind: Kind) => synced(kind, z.literal(kind));
