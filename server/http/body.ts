import express from 'express';
import type * as z from 'zod';

import { refusal } from '../refusal';

/** Ample for a form or a message, even with every character escaped. */
const SMALL_BODY_BYTES = 32 * 1024;

export const json = (limit = SMALL_BODY_BYTES) => express.json({ limit });

/** The input as its schema reads it, or a 400 that names the fields at fault. */
export function checked<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const fields = error.issues.flatMap(({ path }) => path.slice(0, 1).map(String));
  throw refusal('invalid', { fields: [...new Set(fields)] });
}
