import { tokenise } from '@/lib/text';
import { idOfUnlisted, openPack, type Pack } from '@/services/prediction/pack';
import { endingKey } from '@/services/prediction/pack/endings';
import {
  BITS,
  levelOfOdds,
  readPackData,
  UNKNOWN_WORD,
  writePackData,
} from '@/services/prediction/pack/format';
import { segmenterFor } from '@/services/prediction/segment';
import type { LanguageTag } from '@/types/enums';

import { typicalLines, type Texts } from './corpus';
import { writeBlocks } from './encode';

const LINES_READ = 20_000;
/** One entry is listed for so many bytes of the pack, which makes it about a thousandth larger. */
const BYTES_PER_ENTRY = 2200;
/** A pair takes this many times the room of a word. */
const PAIR_ROOM = 2.4;
/** A word is first taken to end sentences as rare words do, and a pair as its word does. That counts as so many uses. */
const PRIOR_USES = 4;

/** Of a word after one other, or after any. */
interface Tally {
  id: number;
  previous?: number;
  uses: number;
  ends: number;
}

/** A sentence's first word is not counted. */
function talliesOf(pack: Pack, lines: readonly string[], lang: LanguageTag): Tally[] {
  const tallies = new Map<number, Tally>();
  for (const sentence of lines.flatMap((line) => tokenise(line, lang, segmenterFor(lang, pack)))) {
    const ids = sentence.map((word) => pack.idsOf(word).at(0) ?? idOfUnlisted(word));
    for (const [at, id] of ids.entries()) {
      if (at === 0 || id === UNKNOWN_WORD) continue;
      for (const previous of [undefined, ids[at - 1]]) {
        const { uses = 0, ends = 0 } = tallies.get(endingKey(id, previous)) ?? {};
        const isLast = at === ids.length - 1;
        tallies.set(endingKey(id, previous), { id, previous, uses: uses + 1, ends: ends + Number(isLast) });
      }
    }
  }
  return [...tallies.values()];
}

/** The share of its uses that end a sentence, and what is gained by knowing that in place of `prior`. */
function estimated({ id, previous, uses, ends }: Tally, prior: number) {
  const share = (ends + PRIOR_USES * prior) / (uses + PRIOR_USES);
  const divergence = share * Math.log(share / prior) + (1 - share) * Math.log((1 - share) / (1 - prior));
  return { id, previous, share, gain: (uses * divergence) / (previous ? PAIR_ROOM : 1) };
}

/** Adds to a pack how often sentences end at the words, and pairs of words, that differ most from the rest in that. */
export async function withEndings(file: Uint8Array, texts: Texts, lang: LanguageTag): Promise<Uint8Array> {
  const tallies = talliesOf(await openPack(file, lang), typicalLines(texts, LINES_READ), lang);
  const room = file.length / BYTES_PER_ENTRY;
  const singles = tallies.filter(({ previous }) => !previous).sort((a, b) => b.uses - a.uses);
  const inRareWords = (count: 'uses' | 'ends') => singles.slice(room).reduce((sum, it) => sum + it[count], 0);
  const usual = inRareWords('ends') / inRareWords('uses');
  const words = new Map(singles.map((tally) => [tally.id, estimated(tally, usual)]));
  const pairs = tallies
    .filter(({ previous }) => previous)
    .map((it) => estimated(it, words.get(it.id)!.share));

  const listed = [...words.values(), ...pairs].sort((a, b) => b.gain - a.gain).slice(0, room);
  listed.push(estimated({ id: UNKNOWN_WORD, uses: 0, ends: 0 }, usual));
  listed.sort((a, b) => a.id - b.id);
  const { bits } = writeBlocks([listed], (_, put) => {
    put(listed.length, BITS.size);
    listed.forEach(({ id, previous, share }, index) => {
      put(id - (index > 0 ? listed[index - 1].id : 0), BITS.endingGap);
      put(previous ? 1 : 0, BITS.size);
      if (previous) put(previous, BITS.endingPrevious);
      put(levelOfOdds(share / (1 - share)), BITS.endingLevel);
    });
  });
  return writePackData({ ...readPackData(file), endings: bits });
}
