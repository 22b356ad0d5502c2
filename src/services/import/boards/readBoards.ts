import { parseEach } from '../package';
import { isRecording, isWorkbook, tidyPath } from '../paths';
import { LIMITS, refuse } from '../refusal';
import { isObject, parseJson } from '../text';
import type { Draft, Package, Reading } from '../types';
import { draftBoards } from './draftBoards';
import { readGridset } from './gridset';
import { astericsBoards, cboardBoards } from './jsonBoards';
import { isBoardFile, readOpenBoards } from './openBoard';
import type { Board, Locate } from './schema';

async function boardsIn(source: Package, { lang, ownLang }: Reading): Promise<Board[]> {
  const { entries } = source;
  const exact = new Map(entries.map((entry) => [entry.path, entry]));
  const anyCase = new Map(entries.map((entry) => [entry.path.toLowerCase(), entry]));
  const locate: Locate = (path) =>
    exact.get(tidyPath(path)) ?? anyCase.get(tidyPath(path).toLowerCase()) ?? null;

  const files = entries.filter(isBoardFile);
  const found = await (files.length > 0
    ? readOpenBoards(source, files, locate, lang)
    : readGridset(source, locate));
  if (found.length > 0 || entries.length !== 1) return found;

  // A lone file is known by its content, since mail and cloud apps rename files.
  const [{ path, size }] = entries;
  const isAsterics = /\.grd$/i.test(path);
  if (isRecording(path) || isWorkbook(path) || (size > LIMITS.textBytes && !isAsterics)) return [];
  const [json] = await parseEach(source, entries, parseJson);
  if (json === undefined) return isAsterics ? refuse('damaged') : [];
  if (isObject(json) && Array.isArray(json.buttons)) return readOpenBoards(source, entries, locate, lang);
  return [...astericsBoards(json, { lang, ownLang }), ...cboardBoards(json)];
}

/** Boards of any app that Sayleaf reads. Null if there are none. */
export async function readBoards(source: Package, reading: Reading): Promise<Draft | null> {
  const boards = await boardsIn(source, reading);
  return boards.length > 0 ? draftBoards(boards, source.name) : null;
}
