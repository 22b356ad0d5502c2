import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { slicePassage, wordSpans } from '@/lib/text';
import type { Completion } from '@/services/history';
import { inputOf, type Chip, type Message } from '@/services/typing';

import type { ChipQuery, WordSources } from './chips';

export const ROW_WORDS = 5;

/** What unfinished ten-key presses or a reading are most likely to become. */
function settled({ prediction }: WordSources, message: Message, { lang }: ChipQuery): string | undefined {
  const { before, composing, presses } = inputOf(message);
  if (!isTypedByReading(lang)) {
    const { word, others } = prediction.resolve({ lang, before, presses, count: 1 });
    return word ?? others.at(0);
  }
  const reading = composing || presses;
  const candidate = prediction.convert({ lang, before, reading, count: 1 }).at(0);
  return candidate?.consumes === reading.length ? candidate.text : undefined;
}

function predicted(sources: WordSources, message: Message, query: ChipQuery, chips: string[]): Chip[] {
  const { prediction } = sources;
  const { before } = inputOf(message);
  const space = LANGUAGES[query.lang].spaced ? ' ' : '';
  const upTo = (words: string[], replaces: number) =>
    words.map((_, last) => ({ text: words.slice(0, last + 1).join(space), replaces }));
  if (message.presses.length === 0 && !(message.composing > 0 && isTypedByReading(query.lang))) {
    const { words, replaces } = prediction.predictRow({ ...query, before, chips });
    return upTo(words, replaces);
  }
  const first = settled(sources, message, query);
  if (!first) return [];
  const parts = space ? [first] : prediction.segment(first, query.lang);
  if (parts.some((word) => prediction.isWithheld(word, query.lang))) return [];
  const rest = { lang: query.lang, before: before + first + space, count: query.count - 1, chips: [] };
  return upTo([first, ...prediction.predictRow(rest).words], message.composing);
}

function savedChips({ prediction }: WordSources, completion: Completion): Chip[] {
  const { text, lang, replaces, found } = completion;
  const starts = LANGUAGES[lang].spaced
    ? Array.from(text.matchAll(/\s+(?=\S*[\p{L}\p{N}])/gu), ({ index }) => index)
    : wordSpans(text, (run) => prediction.segment(run, lang)).map(({ start }) => start);
  const ends = [...starts.filter((start) => start > 0 && start >= found), text.length];
  return ends.map((end) => ({ ...slicePassage(completion, 0, end), replaces }));
}

/** A chip for each word of the dashed row. The user's own phrases and messages come before the model's words. */
export function rowFor(sources: WordSources, message: Message, query: ChipQuery, chips: string[]) {
  const atEnd = message.caret === message.text.length;
  const completion =
    atEnd && sources.sentence?.(message.composing > 0 ? message.text : inputOf(message).before, query.lang);
  if (completion) return { chips: savedChips(sources, completion), saved: true };
  return { chips: message.inWord ? [] : predicted(sources, message, query, chips), saved: false };
}
