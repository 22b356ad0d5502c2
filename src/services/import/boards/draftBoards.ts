import { colord } from 'colord';

import { groupBy } from '@/lib/groupBy';
import { languageOfLocale } from '@/lib/locales';
import { parseLink } from '@/services/phrases/link';
import { MAX_COLUMNS, type Position } from '@/types/records';

import { categoryName, numbered, tidyText } from '../text';
import type { Draft, DraftPhrase, IssueReason } from '../types';
import { HOME, type Board, type Button } from './schema';

/** More empty rows than this are no layout but a mistake. */
const MOST_EMPTY_ROWS = 50;

/** Tiles are opaque, so a see-through colour becomes what it looked like on white. */
function tileColor(css?: string): string | null {
  if (!css) return null;
  const color = colord(css);
  const { r, g, b, a } = color.toRgb();
  if (!color.isValid() || a === 0) return null;
  const onWhite = (channel: number) => channel * a + 255 * (1 - a);
  return colord({ r: onWhite(r), g: onWhite(g), b: onWhite(b) }).toHex();
}

/** What a button says, whatever else it does. */
function saidBy({ label, says = '', acts, opens, audio }: Button): string {
  const saysLabel = audio !== undefined || (!acts && opens === undefined);
  return tidyText(says) || (saysLabel ? tidyText(label) : '');
}
const speaks = (button: Button) => !button.hidden && Boolean(saidBy(button) || button.audio);

/** A board that is too wide or too tall loses its empty columns or rows. Null if it still does not fit. */
function layoutOf(positions: readonly Position[], declaredColumns = 0) {
  function axis(side: keyof Position, most: number) {
    const used = [...new Set(positions.map((position) => position[side]))].sort((a, b) => a - b);
    const fits = used.every((place) => Number.isInteger(place) && place >= 0 && place < most);
    return new Map(used.map((place, rank) => [place, fits ? place : rank]));
  }
  const [rows, columns] = [axis('row', positions.length + MOST_EMPTY_ROWS), axis('column', MAX_COLUMNS)];
  if (columns.size === 0 || columns.size > MAX_COLUMNS) return null;
  return {
    columns: Math.max(Math.max(...columns.values()) + 1, declaredColumns > MAX_COLUMNS ? 0 : declaredColumns),
    place: ({ row, column }: Position) => ({ row: rows.get(row) ?? 0, column: columns.get(column) ?? 0 }),
  };
}

/** Row by row. Buttons with no place come after. */
const byPlace = ({ position: a }: Button, { position: b }: Button) =>
  a && b ? a.row - b.row || a.column - b.column : Number(!a) - Number(!b);

/** The keys of the boards that say something, or lead to one that does. Any other would be a dead end. */
function worthOpening(boards: readonly Board[]): Set<string> {
  const worth = new Set(
    boards.filter((board) => board.exported || board.buttons.some(speaks)).map(({ key }) => key),
  );
  const links = boards.flatMap(({ key, buttons }) =>
    buttons.map(({ opens, hidden }) => ({ key, opens: !hidden && opens })),
  );
  const linksTo = groupBy(links, ({ opens }) => opens);
  for (const target of worth) for (const { key } of linksTo.get(target) ?? []) worth.add(key);
  return worth;
}

/** A category for each board, and a phrase for each visible button that speaks or opens another. */
export function draftBoards(boards: readonly Board[], packageName: string): Draft {
  const draft: Draft = {
    format: 'boards',
    categories: [],
    skipped: [],
    warnings: [],
    unlisted: [],
    questions: [],
  };
  const names = boards.map(({ name }) => categoryName(name) || categoryName(packageName));
  const origins = numbered(names);
  const worth = worthOpening(boards);
  const targets = new Map<string | undefined, number>(
    boards.flatMap(({ key }, at) => (worth.has(key) ? [[key, at]] : [])),
  );
  if (worth.has(boards[0].key)) targets.set(HOME, 0);

  // Another app copies Sayleaf's id along with a button or a board.
  const ids = new Set<string | undefined>();
  const ifUnused = (id?: string) => (ids.size < ids.add(id).size ? id : undefined);

  function phraseOf(button: Button, at: number): DraftPhrase | [] {
    const { id, ...exported } = button.exported ?? {};
    const target = targets.get(button.opens);
    const leads = target !== undefined && target !== at && worth.has(boards[at].key);
    const label = tidyText(button.label);
    const text = speaks(button) ? saidBy(button) : label || (leads ? names[target] : '');
    const place = { board: names[at], label: label || text };
    // A link of Sayleaf's own works again as soon as its category is here.
    const linked = leads || Boolean(exported.opensCategoryId || exported.opensOnly);
    if (button.hidden || !(speaks(button) || linked)) {
      const silent =
        button.opens !== undefined && target !== at
          ? 'link'
          : button.acts || target === at
            ? 'action'
            : 'no_text';
      draft.skipped.push({ ...place, reason: button.hidden ? 'hidden' : silent });
      return [];
    }

    const link = button.url ? parseLink(button.url) : undefined;
    const warnings: (IssueReason | false | undefined)[] = [
      button.warning,
      button.image === null && 'picture_left_out',
      button.audio === null && 'sound_left_out',
      (link === null || (button.opens !== undefined && !linked && target !== at)) && 'link_left_out',
    ];
    for (const reason of warnings) if (reason) draft.warnings.push({ ...place, reason });

    return {
      place,
      id: ifUnused(id),
      opens: leads ? origins[target] : undefined,
      image: button.image ?? undefined,
      audio: button.audio ?? undefined,
      fields: {
        text,
        label: label && label !== text ? label : null,
        lang: languageOfLocale(button.locale || (boards[at].locale ?? '')) ?? undefined,
        color: tileColor(button.color),
        ...(link && { link }),
        ...(!speaks(button) && { opensOnly: true }),
        ...exported,
      },
    };
  }

  for (const [at, board] of boards.entries()) {
    const tiles = [...board.buttons]
      .sort(byPlace)
      .flatMap((button) =>
        [phraseOf(button, at)].flat().map((phrase) => ({ phrase, position: button.position })),
      );
    if (tiles.length === 0 && !board.exported) continue;

    const { id, ...exported } = board.exported ?? {};
    // Other apps need a grid, so a category whose tiles flow is exported with one that it never had.
    const positions =
      board.exported && !exported.columns ? [] : tiles.flatMap(({ position }) => position ?? []);
    const layout = layoutOf(positions, board.columns);
    if (!layout && positions.length > 0) draft.warnings.push({ board: names[at], reason: 'layout_left_out' });
    for (const { phrase, position } of tiles)
      if (layout && position) phrase.fields.position = layout.place(position);

    draft.categories.push({
      id: ifUnused(id),
      origin: origins[at],
      fields: { name: names[at], ...exported, ...(layout && { columns: layout.columns }) },
      phrases: tiles.map(({ phrase }) => phrase),
    });
  }
  return draft;
}
