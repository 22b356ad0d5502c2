import type * as z from 'zod';

/** Keeps the items or fields of a damaged value that still fit its schema. `fallback` gives the rest. */
export function whatFits<Value>(schema: z.ZodType<Value>, damaged: unknown, fallback: Value): Value {
  if (typeof damaged !== 'object' || damaged === null) return fallback;
  if (Array.isArray(damaged)) {
    return schema.safeParse(damaged.filter((item) => schema.safeParse([item]).success)).data ?? fallback;
  }
  return Object.entries(damaged).reduce(
    (kept, [name, field]) => schema.safeParse({ ...kept, [name]: field }).data ?? kept,
    fallback,
  );
}
