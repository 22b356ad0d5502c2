import * as z from 'zod';

import { languageOfLocale } from '@/lib/locales';

import { LIMITS, refuse } from '../refusal';
import { isObject } from '../text';
import type { Reading } from '../types';
import { dictionary, gridSchema, HOME, inlineEntry, lenient, listOf, word } from './schema';
import type { Board, Button } from './schema';

const text = lenient(word);
const flag = lenient(z.boolean());
const count = lenient(z.int().nonnegative());

/** Those of the values that have an array of buttons by this name. */
function boardsAmong(values: unknown[], buttons: string) {
  const boards = values.filter(isObject).filter((value) => Array.isArray(value[buttons]));
  const total = boards.reduce((sum, board) => sum + (board[buttons] as unknown[]).length, 0);
  return total > LIMITS.buttons ? refuse('too_large') : boards;
}

/** Words by language. Older files have only the one. */
const translated = lenient(z.union([word.transform((only) => new Map([['', only]])), dictionary]));

const astericsSchema = z.object({
  id: text,
  label: translated,
  locale: text,
  minColumnCount: count,
  gridElements: listOf(
    z.object({
      type: text,
      label: translated,
      x: count,
      y: count,
      hidden: flag,
      backgroundColor: text,
      image: lenient(z.object({ data: text, url: text })),
      actions: listOf(
        z.object({
          modelName: word,
          speakText: translated,
          speakLanguage: text,
          dataBase64: text,
          toGridId: text,
          navType: text,
          openURL: text,
        }),
      ),
    }),
  ),
});

const astericsSettings = lenient(
  z.object({ homeGridId: text, globalGridId: text, localeConfig: lenient(z.object({ contentLang: text })) }),
);

/** An AsTeRICS Grid backup (.grd), in the chosen language if it has that one. */
export function astericsBoards(json: unknown, { lang, ownLang }: Reading): Board[] {
  const file = isObject(json) ? json : {};
  const grids = boardsAmong([file.grids ?? json].flat(), 'gridElements').map((grid) =>
    astericsSchema.parse(grid),
  );
  const { homeGridId, globalGridId, localeConfig } = astericsSettings.parse(file.metadata) ?? {};
  const wanted = [lang, languageOfLocale(localeConfig?.contentLang ?? ''), ownLang];

  function wording(words: z.infer<typeof translated>) {
    const given = [...(words ?? [])].filter(([, each]) => each?.trim());
    const preferred = wanted.map((tag) => given.find(([locale]) => tag && languageOfLocale(locale) === tag));
    const [locale = '', said = ''] = preferred.find(Boolean) ?? given[0] ?? [];
    return { locale, said };
  }

  const rank = ({ id }: { id?: string }) => (id && id === homeGridId ? -1 : Number(id === globalGridId));
  return grids
    .sort((a, b) => rank(a) - rank(b))
    .map((grid, at) => ({
      key: grid.id ?? String(at),
      name: wording(grid.label).said,
      locale: grid.locale,
      columns: grid.minColumnCount,
      buttons: grid.gridElements.map(
        ({ type = 'ELEMENT_TYPE_NORMAL', x, y, image, actions, ...element }): Button => {
          const action = (name: string) => actions.find(({ modelName }) => modelName === `GridAction${name}`);
          const [speak, custom, navigate, audio] = ['Speak', 'SpeakCustom', 'Navigate', 'Audio'].map(action);
          const label = wording(element.label);
          const own = wording(custom?.speakText);
          const isPlain = type === 'ELEMENT_TYPE_NORMAL';
          // The global grid is the frame around every other, and its Home is the app's own Back.
          const goesHome = navigate?.navType === 'navigateToHomeGrid' && grid.id !== globalGridId;
          const goesBack = navigate && !navigate.toGridId && !goesHome;
          return {
            label: label.said,
            says: isPlain ? own.said || (speak && !goesBack ? label.said : '') : '',
            acts:
              !isPlain || actions.some(({ modelName }) => !/Speak|Audio|OpenWebpage|Predict/.test(modelName)),
            hidden: element.hidden,
            opens: goesHome ? HOME : navigate?.toGridId,
            url: action('OpenWebpage')?.openURL,
            color: element.backgroundColor,
            position: x === undefined || y === undefined ? undefined : { row: y, column: x },
            image: image?.data || image?.url ? inlineEntry(image.data || image.url) : undefined,
            audio: audio?.dataBase64 ? inlineEntry(`data:;base64,${audio.dataBase64}`) : undefined,
            locale: own.locale || label.locale || (custom ?? speak)?.speakLanguage,
          };
        },
      ),
    }));
}

const cboardSchema = z.object({
  id: text,
  name: text,
  nameKey: text,
  locale: text,
  isFixed: flag,
  grid: lenient(gridSchema),
  tiles: listOf(
    z.object({
      id: text,
      label: text,
      labelKey: text,
      vocalization: text,
      action: text,
      loadBoard: text,
      backgroundColor: text,
      image: text,
      sound: text,
      hidden: flag,
    }),
  ),
});

/** Cboard's own tiles hold only a key to its translations, such as "cboard.symbol.thankYou". */
const wordsInKey = (key = '') =>
  key
    .slice(key.lastIndexOf('.') + 1)
    .replace(/\B[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
    .replace(/\bi\b/g, 'I');

/** Cboard's export: one board, or an array of them. */
export function cboardBoards(json: unknown): Board[] {
  const values = isObject(json) && !json.tiles ? Object.values(json).flat() : [json].flat();
  return boardsAmong(values, 'tiles')
    .map((board) => cboardSchema.parse(board))
    .sort((a, b) => Number(b.id === 'root') - Number(a.id === 'root'))
    .map(({ id, name, nameKey, locale, isFixed, grid, tiles }, at) => ({
      key: id ?? String(at),
      name: name || wordsInKey(nameKey),
      locale,
      columns: isFixed ? grid?.columns : undefined,
      buttons: tiles.map((tile): Button => ({
        label: tile.label || wordsInKey(tile.labelKey),
        says: tile.vocalization,
        acts: Boolean(tile.action),
        hidden: tile.hidden,
        opens: tile.loadBoard || undefined,
        color: tile.backgroundColor,
        position: isFixed ? grid?.positions.get(tile.id) : undefined,
        image: tile.image ? inlineEntry(tile.image) : undefined,
        audio: tile.sound ? inlineEntry(tile.sound) : undefined,
        ...(!tile.label &&
          !tile.vocalization &&
          tile.labelKey && { locale: 'en', warning: 'label_from_key' }),
      })),
    }));
}
