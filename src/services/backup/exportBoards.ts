import { colord } from 'colord';

import { safeFileName } from '@/lib/fileName';
import { MEDIA_EXTENSIONS } from '@/lib/mediaType';
import { stopIfCancelled, type Job } from '@/services/import';
import { captionOf, cellsOf, type Section } from '@/services/phrases';
import { exportedCategorySchema, exportedPhraseSchema, symbolImageId } from '@/types/exported';
import { MAX_COLUMNS, UNSORTED_ID, type Phrase } from '@/types/records';

import type { CategoryToExport } from './exportCategory';
import { packMedia } from './packMedia';
import type { Origin, Written } from './types';

const FORMAT = 'open-board-0.1';

const SYMBOL_LICENSE = {
  type: 'CC BY-SA 4.0',
  copyright_notice_url: 'https://creativecommons.org/licenses/by-sa/4.0/',
  author_name: 'OpenMoji',
  source_url: 'https://openmoji.org',
};

const TYPES = new Map<unknown, string>(
  Object.entries(MEDIA_EXTENSIONS).map(([type, extension]) => [extension, type]),
);

const pathOfBoard = (id = UNSORTED_ID) => `boards/${id}.obf`;
const utf8 = (text: string) => new TextEncoder().encode(text);

/** Tiles that flow are laid out about as wide as tall. */
function gridOf(ids: readonly (string | null)[], fixedColumns?: number | null) {
  const columns = fixedColumns ?? Math.min(MAX_COLUMNS, Math.ceil(Math.sqrt(ids.length || 1)));
  const rows = Math.ceil(ids.length / columns) || 1;
  const order = Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (_, column) => ids[row * columns + column] ?? null),
  );
  return { rows, columns, order };
}

const linkTo = ({ id = UNSORTED_ID, name }: CategoryToExport) => ({ id, name, path: pathOfBoard(id) });

/** `paths` has the place in the zip of each picture, symbol and recording, by its id. */
function boardOf(
  { phrases, ...category }: CategoryToExport,
  all: Map<unknown, CategoryToExport>,
  paths: Map<string, string>,
) {
  const packed = (id: string | null) => (id && paths.has(id) ? id : undefined);
  function buttonOf(phrase: Phrase) {
    const target = phrase.opensCategoryId ? all.get(phrase.opensCategoryId) : undefined;
    const label = captionOf(phrase);
    // A button that opens a board says nothing unless it is given words.
    const saysMore = !phrase.opensOnly && (label !== phrase.text || target);
    return {
      id: phrase.id,
      label,
      vocalization: (saysMore && phrase.text) || undefined,
      image_id: packed(phrase.imageKey) ?? packed(phrase.symbol && symbolImageId(phrase.symbol)),
      sound_id: packed(phrase.audioKey),
      background_color: colord(phrase.color ?? category.color).toRgbString(),
      url: phrase.link ?? undefined,
      load_board: target && linkTo(target),
      ext_sayleaf_phrase: exportedPhraseSchema.parse(phrase),
    };
  }
  const buttons = phrases.map(buttonOf);
  const filesOf = (kind: 'image_id' | 'sound_id') =>
    [...new Set(buttons.flatMap((button) => button[kind] ?? []))].map((id) => ({
      id,
      path: paths.get(id),
      content_type: TYPES.get(paths.get(id)?.split('.').at(-1)),
      license: id.startsWith(symbolImageId('')) ? SYMBOL_LICENSE : undefined,
    }));
  const cells = cellsOf({ category, phrases } as Section);
  return {
    id: category.id ?? UNSORTED_ID,
    name: category.name,
    locale: phrases.at(0)?.lang,
    buttons,
    grid: gridOf(
      cells.map(({ kind, id }) => (kind === 'gap' ? null : id)),
      category.columns,
    ),
    images: filesOf('image_id'),
    sounds: filesOf('sound_id'),
    ext_sayleaf_category: exportedCategorySchema.parse(category),
  };
}

/** Other apps reach a board only by a link, so this one stands in for the list of categories. */
const contentsOf = (name: string, categories: readonly CategoryToExport[]) => ({
  id: 'contents',
  name,
  locale: categories[0].phrases.at(0)?.lang,
  buttons: categories.map((category, at) => ({
    id: String(at + 1),
    label: category.name,
    background_color: colord(category.color).toRgbString(),
    load_board: linkTo(category),
  })),
  grid: gridOf(categories.map((_, at) => String(at + 1))),
  images: [],
  sounds: [],
  ext_sayleaf_contents: true,
});

/** Writes categories in the Open Board Format. The first is the root, unless `contentsName` asks for a board of links. */
export async function exportBoards(
  { categories, contentsName }: { categories: readonly CategoryToExport[]; contentsName?: string },
  { media, device, symbols }: Origin & { symbols: { draw(id: string): Promise<string | null> } },
  job: Job,
): Promise<Written> {
  const phrases = categories.flatMap((category) => category.phrases);
  const stems = new Map<string, string>();
  for (const { audioKey, imageKey } of phrases) {
    if (audioKey) stems.set(audioKey, `sounds/${audioKey}`);
    if (imageKey) stems.set(imageKey, `images/${imageKey}`);
  }

  let missingMedia = 0;
  const file = await device.files.writeZip(
    `${safeFileName(contentsName ?? categories[0].name)}.obz`,
    async (add) => {
      const paths = await packMedia(stems, media, add, job);
      missingMedia = stems.size - paths.size;
      for (const symbol of new Set(phrases.flatMap((phrase) => phrase.symbol ?? []))) {
        // A browser that is offline may not have this symbol's pack.
        const svg = await symbols.draw(symbol).catch(() => null);
        const path = `images/${symbolImageId(symbol)}.svg`;
        if (svg) {
          await add(path, utf8(svg));
          paths.set(symbolImageId(symbol), path);
        } else missingMedia++;
      }

      const all = new Map(categories.map((category) => [category.id, category]));
      const boards = [
        ...(contentsName ? [contentsOf(contentsName, categories)] : []),
        ...categories.map((category) => boardOf(category, all, paths)),
      ];
      for (const board of boards) {
        await add(pathOfBoard(board.id), utf8(JSON.stringify({ format: FORMAT, ...board })));
        stopIfCancelled(job.signal);
      }
      const under = (folder: string) =>
        Object.fromEntries([...paths].filter(([, path]) => path.startsWith(folder)));
      const manifest = {
        format: FORMAT,
        root: pathOfBoard(boards[0].id),
        paths: {
          boards: Object.fromEntries(boards.map(({ id }) => [id, pathOfBoard(id)])),
          images: under('images/'),
          sounds: under('sounds/'),
        },
      };
      await add('manifest.json', utf8(JSON.stringify(manifest)));
    },
  );
  return { file, missingMedia };
}
