import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Entry } from '../types';
import type { Board, BoardIndex } from './schema';

/** Undefined if the picture or sound is not in the package. */
export type FindMedia = (kind: 'images' | 'sounds', id: string) => Entry | undefined;

function inlineEntry(address: string): Entry | undefined {
  const comma = address.indexOf(',');
  const data = address.slice(comma + 1);
  try {
    const source = address.slice(0, comma).endsWith(';base64')
      ? fromBase64(data.replace(/\s/g, ''))
      : new TextEncoder().encode(decodeURIComponent(data));
    return { path: '', size: source.length, source };
  } catch {
    return undefined;
  }
}

/** Takes media from the board's own data or from the package. A `url` is never fetched. */
export function createMediaFinder(
  board: Board,
  index: BoardIndex | undefined,
  locate: (path: string | undefined) => Entry | undefined,
): FindMedia {
  const entriesOf = (kind: 'images' | 'sounds') =>
    new Map(
      board[kind].map(({ id, data, path }) => [id, (data ? inlineEntry(data) : undefined) ?? locate(path)]),
    );
  const declared = { images: entriesOf('images'), sounds: entriesOf('sounds') };
  return (kind, id) => declared[kind].get(id) ?? locate(index?.paths?.[kind]?.get(id));
}
