import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { toHiragana } from '@/lib/text';

const MOST_READINGS = 3;
const NAME_WEIGHT = 0.01;
const KANJI_AND_ENDING = /^(\p{Script=Han})([ぁ-ゖ]*)$/u;
const TWO_KANJI = /^\p{Script=Han}{2}$/u;
/** The shape of a Sino-Japanese reading: one syllable, and perhaps one of a few endings. */
const ON_READING = /^[^ゃゅょんっ][ゃゅょ]?[いうきくちつん]?$/;

/** IPADIC's words in their dictionary form. Names, with their odd readings, count for little. */
function dictionaryWords(folder: string): { text: string; reading: string; weight: number }[] {
  const rows = gunzipSync(readFileSync(join(folder, 'tid_pos.dat.gz')))
    .toString()
    .split(/\0+/);
  return rows.flatMap((row) => {
    const [text, , kind, , , , , dictionaryForm, reading] = row.split(',');
    const weight = kind === '固有名詞' ? NAME_WEIGHT : 1;
    return text === dictionaryForm ? { text, reading: toHiragana(reading), weight } : [];
  });
}

/** How a word's kanji are read: 吸う gives す, and 吸引 gives きゅう and いん. */
function readingsIn(text: string, reading: string): string[][] {
  const [, kanji, ending] = KANJI_AND_ENDING.exec(text) ?? [];
  if (kanji)
    return reading.endsWith(ending) ? [[kanji, reading.slice(0, reading.length - ending.length)]] : [];
  if (!TWO_KANJI.test(text)) return [];
  // ちっそく is ちつ and そく, run together.
  const apart = reading.replace(/っ(?![か-こ])/, 'つ');
  const cuts = Array.from(apart, (_, at) => [apart.slice(0, at), apart.slice(at)]);
  const possible = cuts.filter((halves) => halves.every((half) => ON_READING.test(half)));
  return possible.length === 1 ? Array.from(text, (character, at) => [character, possible[0][at]]) : [];
}

/**
 * The commonest readings of each kanji, so that a word that no pack knows can be written one character at
 * a time. The analyser cannot give them: it reads a lone kanji only where that is a word by itself.
 */
export function kanjiReadings(folder: string): (kanji: string) => string[] {
  const counts = new Map<string, Map<string, number>>();
  for (const word of dictionaryWords(folder)) {
    for (const [kanji, reading] of readingsIn(word.text, word.reading)) {
      const seen = counts.get(kanji) ?? new Map<string, number>();
      if (reading) counts.set(kanji, seen.set(reading, (seen.get(reading) ?? 0) + word.weight));
    }
  }
  return (kanji) =>
    [...(counts.get(kanji) ?? [])]
      .sort(([, a], [, b]) => b - a)
      .slice(0, MOST_READINGS)
      .map(([reading]) => reading);
}
