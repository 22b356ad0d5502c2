import { colord } from 'colord';

import { languageOfLocale } from '@/lib/locales';

import { tidyText } from '../text';
import type { Draft, DraftPhrase } from '../types';
import type { FindMedia } from './boardMedia';
import type { Board, Button } from './schema';

/** Row by row. Buttons that the grid leaves out, or all of them if it is missing, come after. */
function inGridOrder({ buttons, grid }: Board): Button[] {
  const cells = [...new Set<string | undefined>(grid?.order.flat())];
  const positions = new Map(cells.map((id, at) => [id, at]));
  const positionOf = ({ id }: Button) => positions.get(id) ?? cells.length;
  return [...buttons].sort((a, b) => positionOf(a) - positionOf(b));
}

function whySilent(button: Button) {
  if (button.load_board) return 'link';
  if (button.action || button.actions.length > 0) return 'action';
  return button.hidden ? 'hidden' : null;
}

/** Tiles are opaque, so a see-through colour becomes what it looked like on white. */
function tileColor(css = ''): string | null {
  const color = colord(css);
  const { r, g, b, a } = color.toRgb();
  if (!color.isValid() || a === 0) return null;
  const onWhite = (channel: number) => channel * a + 255 * (1 - a);
  return colord({ r: onWhite(r), g: onWhite(g), b: onWhite(b) }).toHex();
}

/** A phrase for each visible button that speaks. The rest are added to the draft's issues. */
export function phrasesOf(
  board: Board,
  name: string,
  findMedia: FindMedia,
  { skipped, warnings }: Pick<Draft, 'skipped' | 'warnings'>,
): DraftPhrase[] {
  const lang = languageOfLocale(board.locale ?? '') ?? undefined;
  const strings = new Map(Object.entries(board.strings ?? {})).get(board.locale ?? '');
  const wording = (key = '') => tidyText(strings?.get(key) ?? key);

  return inGridOrder(board).flatMap((button) => {
    const label = wording(button.label);
    const text = wording(button.vocalization) || label;
    const place = { board: name, label: label || text };
    const reason = whySilent(button);
    if (reason) {
      skipped.push({ ...place, reason });
      return [];
    }

    const image = button.image_id ? findMedia('images', button.image_id) : undefined;
    const audio = button.sound_id ? findMedia('sounds', button.sound_id) : undefined;
    if (button.image_id && !image) warnings.push({ ...place, reason: 'picture_left_out' });
    if (button.sound_id && !audio) warnings.push({ ...place, reason: 'sound_left_out' });
    const color = tileColor(button.background_color);
    return {
      place,
      image,
      audio,
      fields: { text, label: label && label !== text ? label : null, lang, color },
    };
  });
}
