import { tokenise } from '@/lib/text';
import { openPack } from '@/services/prediction/pack';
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
/** One word is listed for so many bytes of the pack, which makes it about a thousandth larger. */
const BYTES_PER_WORD = 1700;
/** A word is first taken to end sentences as any other does, with the weight of this many uses. */
const PRIOR_USES = 4;

interface Tally {
  uses: number;
  ends: number;
}

/** Adds to a pack how often sentences end at each of the words that differ most from the rest in that. A sentence's first word is not counted. */
export async function withEndings(file: Uint8Array, texts: Texts, lang: LanguageTag): Promise<Uint8Array> {
  const pack = await openPack(file, lang);
  const tallies = new Map<number, Tally>();
  for (const line of typicalLines(texts, LINES_READ)) {
    for (const sentence of tokenise(line, lang, segmenterFor(lang, pack))) {
      for (const [at, word] of sentence.entries()) {
        const id = pack.idsOf(word).at(0);
        if (id === undefined || at === 0) continue;
        const { uses = 0, ends = 0 } = tallies.get(id) ?? {};
        tallies.set(id, { uses: uses + 1, ends: ends + Number(at === sentence.length - 1) });
      }
    }
  }

  const room = file.length / BYTES_PER_WORD;
  const rarer = [...tallies.values()].sort((a, b) => b.uses - a.uses).slice(room);
  const total = (count: keyof Tally) => rarer.reduce((sum, tally) => sum + tally[count], 0);
  const usual = total('ends') / total('uses');
  const words = Array.from(tallies, ([id, { uses, ends }]) => {
    const share = (ends + PRIOR_USES * usual) / (uses + PRIOR_USES);
    const divergence = share * Math.log(share / usual) + (1 - share) * Math.log((1 - share) / (1 - usual));
    return { id, share, gain: uses * divergence };
  });
  const listed = [
    { id: UNKNOWN_WORD, share: usual },
    ...words.sort((a, b) => b.gain - a.gain).slice(0, room),
  ];
  listed.sort((a, b) => a.id - b.id);

  const { bits } = writeBlocks([listed], (_, put) => {
    put(listed.length, BITS.size);
    listed.forEach(({ id, share }, index) => {
      put(id - (index > 0 ? listed[index - 1].id : 0), BITS.endingGap);
      put(levelOfOdds(share / (1 - share)), BITS.endingLevel);
    });
  });
  return writePackData({ ...readPackData(file), endings: bits });
}
