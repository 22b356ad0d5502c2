import { createFileFinder } from '../fileFinder';
import { parseEach } from '../package';
import { baseName, folderOf } from '../paths';
import { LIMITS, refuse } from '../refusal';
import { categoryName, isObject, parseJson } from '../text';
import type { Draft, Entry, Package } from '../types';
import { createMediaFinder } from './boardMedia';
import { phrasesOf } from './buttons';
import { boardSchema, indexSchema } from './schema';

const isBoardFile = ({ path }: Entry) => /\.obf$/i.test(path);

function parseBoards(source: Package, entries: readonly Entry[]) {
  let buttons = 0;
  return parseEach(source, entries, (text, entry) => {
    const json = parseJson(text);
    if (!isObject(json)) return isBoardFile(entry) ? refuse('damaged', { file: entry.path }) : null;
    if (Array.isArray(json.buttons)) buttons += json.buttons.length;
    else if (!isBoardFile(entry)) return null;
    if (buttons > LIMITS.buttons) refuse('too_large');
    return { entry, board: boardSchema.parse(json) };
  });
}

async function readIndex(source: Package) {
  const entries = source.entries.filter(({ path }) => baseName(path) === 'manifest.json');
  const found = await parseEach(source, entries, (text, { path }) => {
    const { data } = indexSchema.safeParse(parseJson(text));
    return data && { ...data, folder: folderOf(path) };
  });
  return found.at(0);
}

/** Open Board Format: a category for each board, the root first. Null if there are no boards. */
export async function readBoards(source: Package): Promise<Draft | null> {
  // A lone board is known by its content, since mail and cloud apps rename files.
  const files = source.zipped ? source.entries.filter(isBoardFile) : source.entries;
  if (files.length === 0) return null;

  const index = await readIndex(source);
  const find = createFileFinder(source.entries);
  function locate(path = '') {
    const match = find(path, index?.folder ?? '');
    return typeof match === 'string' ? undefined : match;
  }
  const indexed = [index?.root, ...(index?.paths?.boards?.values() ?? [])].flatMap(
    (path) => locate(path) ?? [],
  );
  const boards = await parseBoards(source, [...new Set([...indexed, ...files])]);
  if (boards.length === 0) return null;

  const draft: Draft = { format: 'boards', categories: [], skipped: [], warnings: [], unlisted: [] };
  for (const { entry, board } of boards) {
    const name =
      categoryName(board.name ?? '') || categoryName(baseName(entry.path).replace(/(\S)\.obf$/i, '$1'));
    const phrases = phrasesOf(board, name, createMediaFinder(board, index, locate), draft);
    draft.categories.push({ fields: { name }, origin: board.name ?? '', phrases });
  }
  return draft;
}
