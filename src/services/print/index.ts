import { toBase64 } from '@exodus/bytes/base64.js';
import type { i18n as I18n } from 'i18next';
import pLimit from 'p-limit';

import type { MediaFile } from '@/device/media/types';
import type { Printout } from '@/device/printing/types';
import { stringsToSay } from '@/i18n';
import { methodOf, type AccessMethod } from '@/services/access';
import type { Library } from '@/services/library';
import type { MediaStore } from '@/services/media';
import { captionOf, targetOf, type Section } from '@/services/phrases';
import { arrangementOf, keysFor } from '@/services/talk';
import { TILE_COLORS } from '@/theme/tokens';
import type { LanguageTag } from '@/types/enums';
import type { Phrase } from '@/types/records';

import { drawSheet, sheetsOf, type Sheet, type TileLook } from './categories';
import { letterBoardPage } from './letterBoard';
import { documentOf, PAPERS, type Page, type Paper } from './page';

export { PAPERS, usualPaper, type Paper } from './page';

interface Dependencies {
  /** The web platform has none, and goes by the account's settings. */
  access?: { method: { getState(): AccessMethod } };
  i18n: I18n;
  library: Library;
  media: MediaStore;
  symbols: { draw(id: string): Promise<string | null> };
  /** The bundled fonts for these languages, since the computer that prints may have none for a script. */
  readFonts(langs: readonly LanguageTag[]): Promise<Uint8Array[]>;
  /** A fill and an ink that can be read on it. */
  surface(color: string): Pick<TileLook, 'fill' | 'ink'>;
}

export interface PrintChoice {
  paper: Paper;
  letterBoards: readonly LanguageTag[];
  sections: readonly Section[];
}

/** The whole printout is one string in a phone's memory. */
const MOST_PHOTO_BYTES = 40_000_000;
const READS_AT_ONCE = 4;

const dataUriOf = ({ type, bytes }: MediaFile) => `data:${type};base64,${toBase64(bytes)}`;

export const countPages = ({ letterBoards, sections }: PrintChoice) =>
  letterBoards.length + sections.flatMap(sheetsOf).length;

/** By media key or symbol. A picture that has not arrived is undefined. */
async function readPictures({ media, symbols }: Dependencies, phrases: readonly Phrase[]) {
  const pictures = new Map<string, string | undefined>();
  let photoBytes = 0;
  await pLimit(READS_AT_ONCE).map(phrases, async ({ imageKey, symbol }) => {
    const key = imageKey ?? symbol;
    if (!key || pictures.has(key) || photoBytes > MOST_PHOTO_BYTES) return;
    pictures.set(key, undefined);
    if (imageKey) {
      const file = await media.read(key);
      photoBytes += file?.bytes.length ?? 0;
      if (file) pictures.set(key, dataUriOf(file));
    } else {
      const svg = await symbols.draw(key);
      if (svg) pictures.set(key, `data:image/svg+xml,${encodeURIComponent(svg)}`);
    }
  });
  return photoBytes > MOST_PHOTO_BYTES ? null : pictures;
}

/** The letter boards, and then each category from a new page. */
export async function preparePrintout(
  deps: Dependencies,
  { paper, letterBoards, sections }: PrintChoice,
): Promise<{ printout: Printout; picturesMissing: boolean } | 'tooManyPhotos'> {
  const { access, i18n, library } = deps;
  const { t } = i18n;
  const lang = i18n.resolvedLanguage as LanguageTag;
  const phrases = sections.flatMap((section) => section.phrases);
  const pictures = await readPictures(deps, phrases);
  if (!pictures) return 'tooManyPhotos';

  const { scanOrder } = methodOf(access?.method.getState().options ?? library.settings('access')).needs;
  const arrangement =
    arrangementOf('qwerty', library.settings('typing').letterOrder, scanOrder) ?? 'standard';
  const pages: Page[] = await Promise.all(
    letterBoards.map(async (own) =>
      letterBoardPage(keysFor(own, arrangement), own, (await stringsToSay(i18n, own)).t),
    ),
  );

  const sheets = sections.flatMap(sheetsOf);
  const firstPages = new Map(
    sheets.map(({ section }, index) => [section.id, pages.length + index + 1] as const).reverse(),
  );

  const lastPages = new Map(
    sheets.flatMap(({ cells }, index) => cells.map(({ id }) => [id, pages.length + index + 1])),
  );

  function lookOf(phrase: Phrase, { section: { category }, shortened }: Sheet): TileLook {
    const page = shortened.has(phrase)
      ? lastPages.get(phrase.id)
      : firstPages.get(targetOf(phrase, library.store.getState())?.id ?? '');
    return {
      ...deps.surface(phrase.color ?? category?.color ?? TILE_COLORS.yellow),
      caption: captionOf(phrase) || t('phrases.recording'),
      picture: pictures?.get(phrase.imageKey ?? phrase.symbol ?? ''),
      reference: page ? { text: t('print.turnTo', { page }), lang } : undefined,
    };
  }

  for (const sheet of sheets) {
    const title = sheet.section.category?.name ?? t('phrases.unsorted');
    pages.push({ title, lang, html: drawSheet(sheet, (phrase) => lookOf(phrase, sheet)) });
  }

  const langs = new Set<LanguageTag>(['en', lang, ...letterBoards, ...phrases.map((phrase) => phrase.lang)]);
  const html = documentOf(pages, {
    paper,
    fonts: (await deps.readFonts([...langs])).map((bytes) => dataUriOf({ type: 'font/ttf', bytes })),
    pageNumber: (page) => t('common.pageOf', { page, pages: pages.length }),
  });
  return {
    printout: { html, ...PAPERS[paper] },
    picturesMissing: [...pictures.values()].includes(undefined),
  };
}
