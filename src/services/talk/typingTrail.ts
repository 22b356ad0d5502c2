import { lowerCase, wordAround } from '@/lib/text';
import type { Point } from '@/services/access/types';
import { createTouchModel } from '@/services/prediction';
import type { Chip, Edit, Key, Message } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import type { WordSources } from './chips';

/** A key of the app's own, the layer that it is in, and where it was touched, unless a switch chose it. */
export interface KeyPress {
  key: Key;
  rows: readonly Key[][];
  at?: Point;
}

/** What was on show when the edit was made. */
interface Screen {
  lang: LanguageTag;
  offers: readonly { chip: Chip }[];
}

/** How the text before the caret was typed, which tells the predictor what may have been meant. Never stored. */
export function createTypingTrail({ prediction, scatter }: WordSources) {
  const touches = createTouchModel(scatter);
  const passedOver = new Set<string>();
  let firstInRow: Chip | undefined;

  function follow(edit: Edit, before: Message, after: Message, { lang, offers }: Screen, press?: KeyPress) {
    const typed = edit.type === 'key' || edit.type === 'physical' ? edit.text : '';
    const inWord = /^[\p{L}\p{M}']/u.test(typed);
    const shown = offers.map(({ chip }) => chip).concat(firstInRow ?? []);
    firstInRow = undefined;
    if (inWord) for (const { text } of shown) passedOver.add(lowerCase(text, lang));
    else passedOver.clear();

    if (edit.type === 'backspace') return touches.backspace();
    if (edit.type === 'chip' && edit.replaces)
      touches.accept(before.text.slice(before.caret - edit.replaces, before.caret), edit.text, lang);
    if (!press || !typed) return touches.reset();
    if (after.text === before.text) return;
    const ended = inWord || !press.at ? '' : wordAround(before.text, before.caret).text;
    if (ended && !prediction.isUnknown(ended, lang)) touches.accept(ended, ended, lang);
    touches.press(press.key, press.rows, lang, press.at);
  }

  return {
    follow,
    noteRow: (first?: Chip) => void (firstInRow = first),
    evidence: () => ({ typedLetters: touches.typedLetters(), passedOver }),
  };
}
