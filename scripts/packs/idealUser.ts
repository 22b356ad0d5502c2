import { assemble, disassemble } from 'es-hangul';

import { LANGUAGES } from '@/lib/languages';
import { lowerCase, wordsOf, type Segmenter } from '@/lib/text';
import { AFTER_SYLLABLE } from '@/services/prediction/pack/format';
import { readingIn, spellingIn } from '@/services/prediction/pack/vocabulary';
import type { Model } from '@/services/prediction/ranking/rank';
import { isTypedByReading } from '@/services/prediction/ranking/spelling';
import { convert } from '@/services/prediction/suggest/convert';
import { predict } from '@/services/prediction/suggest/words';

const CHIPS = 5;

/** What a line costs someone who looks before every key and takes a chip as soon as it helps. */
export interface Effort {
  keys: string[];
  chips: number;
  /** The selections that it takes with no prediction. */
  unaided: number;
}

function typeSpaced(model: Model, words: string[], effort: Effort) {
  const { lang } = model;
  const inJamo = LANGUAGES[lang].inputMethod === 'hangul';
  let text = '';
  for (const word of words) {
    const composed = inJamo && /^[가-힣]+$/.test(word);
    const keys = [...(composed ? disassemble(word) : word)];
    const typed = keys.findIndex((_, count) => {
      const prefix = composed && count > 0 ? assemble(keys.slice(0, count)) : keys.slice(0, count).join('');
      return predict(model, { lang, before: text + prefix, count: CHIPS }).some(
        (chip) => chip.replaces === prefix.length && lowerCase(chip.word, lang) === word,
      );
    });
    effort.keys.push(...(typed < 0 ? [...keys, ' '] : keys.slice(0, typed)));
    effort.chips += typed < 0 ? 0 : 1;
    effort.unaided += keys.length + 1;
    text += `${word} `;
  }
}

function typeUnspaced(model: Model, text: string, effort: Effort) {
  effort.unaided += text.length;
  for (let done = 0; done < text.length;) {
    const ends = predict(model, { lang: model.lang, before: text.slice(0, done), count: CHIPS })
      .filter(({ word, replaces }) => text.startsWith(word, done - replaces))
      .map(({ word, replaces }) => done - replaces + word.length);
    const end = Math.max(done + 1, ...ends);
    if (end > done + 1) effort.chips++;
    else effort.keys.push(text[done]);
    done = end;
  }
}

/** Unaided, a word costs its reading, and one selection more if that has to be converted. */
function typeByReading(model: Model, entries: string[], effort: Effort) {
  const query = { lang: model.lang, count: CHIPS };
  const words = entries.map(spellingIn);
  const readings = entries.map((entry) => readingIn(entry).replaceAll(AFTER_SYLLABLE, ''));
  const conversions = words.map((word, index) => Number(word !== readings[index]));
  effort.unaided += readings.join('').length + conversions.filter(Boolean).length;

  for (let next = 0; next < words.length;) {
    const before = words.slice(0, next).join('');
    const helpful = [1, 2, 3].map((count) => words.slice(next, next + count).join(''));
    let taken = 0;
    for (let typed = 0; typed < readings[next].length && taken === 0; typed++) {
      const reading = readings[next].slice(0, typed);
      const chips = reading
        ? convert(model, { ...query, before, reading }).flatMap((it) =>
            it.consumes === typed ? it.text : [],
          )
        : predict(model, { ...query, before }).map(({ word }) => word);
      taken = helpful.findLastIndex((text) => chips.includes(text)) + 1;
      if (taken === 0) effort.keys.push(readings[next][typed]);
    }
    effort.chips += taken > 0 ? 1 : conversions[next];
    next += Math.max(1, taken);
  }
}

/** Types a line in lower case and without punctuation. `segment` gives Chinese and Japanese their readings. */
export function typeLine(model: Model, line: string, segment?: Segmenter): Effort {
  const { lang } = model;
  const effort: Effort = { keys: [], chips: 0, unaided: 0 };
  const words = wordsOf(lowerCase(line, lang), lang, segment);
  if (LANGUAGES[lang].spaced) typeSpaced(model, words, effort);
  else if (isTypedByReading(lang)) typeByReading(model, words, effort);
  else typeUnspaced(model, words.join(''), effort);
  return effort;
}
