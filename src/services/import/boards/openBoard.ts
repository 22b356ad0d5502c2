import * as z from 'zod';

import { languageOfLocale } from '@/lib/locales';
import type { LanguageTag } from '@/types/enums';
import {
  exportedCategorySchema,
  exportedPhraseSchema,
  symbolImageId,
  type ExportedPhrase,
} from '@/types/exported';

import { parseEach } from '../package';
import { baseName, folderOf, packageName } from '../paths';
import { LIMITS, refuse } from '../refusal';
import { isObject, parseJson } from '../text';
import type { PackageEntry, Package } from '../types';
import { dictionary, gridSchema, HOME, inlineEntry, lenient, listOf, word } from './schema';
import type { Board, Button, Locate } from './schema';

const text = lenient(word);

const buttonSchema = z.object({
  id: text,
  label: text,
  vocalization: text,
  image_id: text,
  sound_id: text,
  background_color: text,
  url: text,
  hidden: lenient(z.boolean()),
  load_board: lenient(z.object({ id: text, path: text })),
  action: text,
  actions: listOf(z.string()),
  ext_sayleaf_phrase: lenient(exportedPhraseSchema),
});

const mediaSchema = z.object({ id: word, data: text, path: text, url: text });

const boardSchema = z.object({
  id: text,
  name: text,
  locale: text,
  buttons: listOf(buttonSchema),
  grid: lenient(gridSchema),
  images: listOf(mediaSchema),
  sounds: listOf(mediaSchema),
  strings: lenient(z.record(z.string(), z.unknown())),
  ext_sayleaf_category: lenient(exportedCategorySchema),
});
type OpenBoard = z.infer<typeof boardSchema>;

/** The `manifest.json` of an `.obz`. */
const indexSchema = z.object({
  root: z.string(),
  paths: lenient(
    z.object({ boards: lenient(dictionary), images: lenient(dictionary), sounds: lenient(dictionary) }),
  ),
});

export const isBoardFile = ({ path }: PackageEntry) => /\.obf$/i.test(path);

/** CoughDrop writes an action where the words would be. */
const isAction = (words = '') => /^(:[a-z]{2}|\+\S{0,4}$)/.test(words);

/** Another app may have changed a button's words and kept what Sayleaf added. */
function stillTrue(own: ExportedPhrase, shown: string, says: string): Button['exported'] {
  const { text: said, label, stretches, ...unworded } = own;
  return shown === (label || said) && (says === '' || says === said) ? own : unworded;
}

function buttonsOf(board: OpenBoard, locale: string) {
  const strings = board.strings && dictionary.safeParse(board.strings[locale] ?? {}).data;
  const wording = (key = '') => strings?.get(key) ?? key;
  // One such button reads out the message. Several each say their own label.
  const speakers = board.buttons.filter(({ action, vocalization }) => action === ':speak' && !vocalization);
  const saysLabel = (action: string) => action === ':add' || (action === ':speak' && speakers.length > 1);

  return board.buttons.map((button) => {
    const [label, vocalization] = [wording(button.label), wording(button.vocalization)];
    const own = button.ext_sayleaf_phrase;
    const listed = button.actions.length > 0 ? button.actions : [button.action ?? ''];
    const asAction = !own && isAction(vocalization);
    const actions = [...listed, asAction ? vocalization : ''].filter(Boolean);
    // Letters and endings are spelling, while whatever has a space in or after it is words.
    const typed = actions
      .map((action) => (action === ':space' ? ' ' : (/^\+(.*)/.exec(action)?.[1] ?? '')))
      .join('');
    const says = (asAction ? '' : vocalization) || (/\S\S\s|\S\s\S/.test(typed) ? typed : '');

    return {
      button,
      label,
      says,
      acts: !actions.every(saysLabel),
      goesHome: actions.includes(':home'),
      exported: own && stillTrue(own, label, says),
    };
  });
}

/** The Open Board Format: the boards among these files, the root first. */
export async function readOpenBoards(
  source: Package,
  files: readonly PackageEntry[],
  locate: Locate,
  lang: LanguageTag | undefined,
): Promise<Board[]> {
  const manifests = source.entries.filter(({ path }) => baseName(path) === 'manifest.json');
  const index = (
    await parseEach(source, manifests, (json, { path }) => {
      const { data } = indexSchema.safeParse(parseJson(json));
      return data && { ...data, folder: folderOf(path) };
    })
  ).at(0);
  /** A path starts at the manifest or, in some apps' files, at its board. Files picked one by one have no folders. */
  const find = (path?: string, from = '') =>
    path
      ? (locate((index?.folder ?? '') + path) ??
        locate(folderOf(from) + path) ??
        locate(`${folderOf(from)}../${path}`) ??
        (source.zipped ? null : locate(baseName(path))))
      : null;

  const indexed = [index?.root, ...(index?.paths?.boards?.values() ?? [])].flatMap(
    (path) => find(path) ?? [],
  );
  let count = 0;
  const boards = await parseEach(source, [...new Set([...indexed, ...files])], (written, entry) => {
    const json = parseJson(written);
    if (!isObject(json)) return refuse('damaged', { file: entry.path });
    // Sayleaf's own list of categories, which it has no need of.
    if (json.ext_sayleaf_contents) return null;
    if (Array.isArray(json.buttons)) count += json.buttons.length;
    if (count > LIMITS.buttons) refuse('too_large');
    return { path: entry.path, board: boardSchema.parse(json) };
  });
  const pathsById = new Map(boards.map(({ path, board }) => [board.id, path]));

  return boards.map(({ path, board }): Board => {
    function mediaFinder(kind: 'images' | 'sounds') {
      const declared = new Map(
        board[kind].map((each) => [
          each.id,
          inlineEntry(each.data) ?? find(each.path, path) ?? inlineEntry(each.url),
        ]),
      );
      return (id?: string) => (id ? (declared.get(id) ?? find(index?.paths?.[kind]?.get(id))) : undefined);
    }
    const [imageOf, soundOf] = [mediaFinder('images'), mediaFinder('sounds')];
    const targetOf = ({ id = '', path: target }: { id?: string; path?: string }) =>
      (find(target, path) ?? find(index?.paths?.boards?.get(id)))?.path ?? pathsById.get(id) ?? '';

    const translated = Object.keys(board.strings ?? {}).find(
      (each) => lang && languageOfLocale(each) === lang,
    );
    const locale = translated ?? board.locale ?? '';
    const buttons = buttonsOf(board, locale).map(
      ({ button, goesHome, label, says, acts, exported }): Button => {
        const symbol = exported?.symbol;
        return {
          label,
          says,
          acts,
          exported,
          hidden: button.hidden,
          opens: button.load_board ? targetOf(button.load_board) : goesHome ? HOME : undefined,
          url: button.url,
          color: button.background_color,
          position: board.grid?.positions.get(button.id),
          image: symbol && button.image_id === symbolImageId(symbol) ? undefined : imageOf(button.image_id),
          audio: soundOf(button.sound_id),
        };
      },
    );
    const name = board.name?.trim() ? board.name : packageName(baseName(path));
    const own = board.ext_sayleaf_category;
    const { name: _name, ...unnamed } = own ?? {};
    return {
      key: path,
      name,
      locale,
      columns: board.grid?.columns,
      buttons,
      exported: own && (own.name === name ? own : unnamed),
    };
  });
}
