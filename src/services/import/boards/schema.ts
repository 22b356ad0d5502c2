import { fromBase64 } from '@exodus/bytes/base64.js';
import * as z from 'zod';

import type { ExportedCategory, ExportedPhrase } from '@/types/exported';
import type { Position } from '@/types/records';

import type { PackageEntry, IssueReason } from '../types';

/** A button of any app's board. */
export interface Button {
  label: string;
  /** Words of its own. Without them it says its label, unless it `acts` or `opens` a board. */
  says?: string;
  /** It edits, spells or controls the other app. */
  acts?: boolean;
  hidden?: boolean;
  /** The `key` of a board. */
  opens?: string;
  url?: string;
  /** In any notation of CSS. */
  color?: string;
  position?: Position;
  /** Null if it has one that is not in the package. */
  image?: PackageEntry | null;
  audio?: PackageEntry | null;
  /** If not its board's. */
  locale?: string;
  warning?: IssueReason;
  /** What Sayleaf exported it as. These overrule the rest. */
  exported?: Partial<ExportedPhrase>;
}

export interface Board {
  /** What links know it by. */
  key: string;
  name: string;
  locale?: string;
  columns?: number;
  buttons: Button[];
  exported?: Partial<ExportedCategory>;
}

/** The key by which any link can name the first board. */
export const HOME = '\0home';

/** Real boards stray from their formats in many ways, so a field that makes no sense is left out. */
export const lenient = <Schema extends z.ZodType>(schema: Schema) =>
  schema
    .nullish()
    .catch(undefined)
    .transform((value) => value ?? undefined)
    .optional();

export const listOf = <Schema extends z.ZodType>(item: Schema) =>
  z
    .array(lenient(item))
    .default([])
    .catch([])
    .transform((items) => items.filter((each) => each !== undefined));

/** Ids and labels are often numbers. */
export const word = z.union([z.string(), z.number()]).transform(String);
export const dictionary = z
  .record(z.string(), lenient(word))
  .transform((pairs) => new Map(Object.entries(pairs)));

/** Rows of buttons' ids, as the Open Board Format and Cboard both have them. */
export const gridSchema = z
  .object({ order: z.array(z.array(lenient(word)).catch([])) })
  .transform(({ order }) => {
    const positions = new Map<string | undefined, Position>();
    order.forEach((ids, row) =>
      ids.forEach(
        (id, column) => id === undefined || positions.has(id) || positions.set(id, { row, column }),
      ),
    );
    return { positions, columns: order.reduce((most, { length }) => Math.max(most, length), 0) };
  });

/** The file in a `data:` address. Any other address is never fetched. */
export function inlineEntry(address = ''): PackageEntry | null {
  if (!address.startsWith('data:')) return null;
  const comma = address.indexOf(',');
  const data = address.slice(comma + 1);
  try {
    const bytes = address.slice(0, comma).endsWith(';base64')
      ? fromBase64(data.replace(/\s/g, ''))
      : new TextEncoder().encode(decodeURIComponent(data));
    return { path: '', size: bytes.length, source: async () => bytes };
  } catch {
    return null;
  }
}

/** Finds a file by its path in any case. A program wrote the path, so nothing looser is tried. */
export type Locate = (path: string) => PackageEntry | null;
