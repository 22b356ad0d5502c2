import { wordAtCaret, wordsOf } from '@/lib/text';

import type { Model } from '../ranking/model';
import { segmenterFor } from '../segment';

/** Enough for the longest context, so that a long note costs no more than a short message. */
const LETTERS_READ = 96;
const UNSPACED_LETTERS_READ = 40;

/** The word being typed, which is a whole run in a script without spaces, and the words before it. */
export function readCaret({ lang, pack }: Model, before: string): { context: string[]; typed: string } {
  const segment = segmenterFor(lang, pack);
  const { context, prefix } = wordAtCaret(
    before.slice(-(segment ? UNSPACED_LETTERS_READ : LETTERS_READ)),
    lang,
  );
  return { context: segment ? wordsOf(context.join(' '), lang, segment) : context, typed: prefix };
}

/** The sentence so far, taking a word that touches the caret as finished. */
export function wordsBefore(model: Model, before: string): string[] {
  const { context, typed } = readCaret(model, before);
  return [...context, ...wordsOf(typed, model.lang, segmenterFor(model.lang, model.pack))];
}
