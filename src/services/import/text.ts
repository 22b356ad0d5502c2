import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { MAX_CATEGORY_NAME } from '@/types/records';
import { storable } from '@/types/records/fields';

/** UTF-8, or UTF-16 by its mark. Bytes that are neither come back as U+FFFD. */
export const decodeText = (bytes: Uint8Array) => legacyHookDecode(bytes, 'utf-8');

/** Undefined if the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const tidyText = (text: string) => storable(text).trim();

/** The first `max` code points. */
export const cut = (text: string, max: number) =>
  text.length <= max ? text : [...text.slice(0, max * 2)].slice(0, max).join('');

export const categoryName = (name: string) => cut(tidyText(name), MAX_CATEGORY_NAME).trim();

/** A browser calls a second download "bank (1)". */
export const withoutCopyNumber = (name: string) => name.replace(/ ?\(\d+\)$/, '');

/** Numbers repeats, so that two identical rows or boards stay two. */
export function numbered(contents: readonly string[]): string[] {
  const seen = new Map<string, number>();
  return contents.map((content) => {
    const count = (seen.get(content) ?? 0) + 1;
    seen.set(content, count);
    return `${count} ${content}`;
  });
}
