import { fold } from '@/lib/text';
import { layoutFor } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import type { TypedLetter } from './costs';
import { boxesOf, neighbourCost, missCostsFrom } from './keys';
import { SOUND_ALIKES } from './sounds';

/** What a language's own keyboard and spelling say about the mistakes that are made in it. */
export function createSpeller(lang: LanguageTag) {
  const boxes = boxesOf(layoutFor(lang, 'standard').letters, lang);
  const usual = new Map<string, TypedLetter>();
  const soundAlikes = new Map<string, string[]>();
  for (const group of SOUND_ALIKES[lang]?.split(',') ?? []) {
    const spellings = fold(group.trim(), lang).split(' ');
    for (const typed of spellings) {
      const others = spellings.filter((other) => other !== typed);
      soundAlikes.set(typed, [...new Set([...(soundAlikes.get(typed) ?? []), ...others])]);
    }
  }

  function usualLetter(letter: string): TypedLetter {
    let typedLetter = usual.get(letter);
    if (!typedLetter) {
      // Nobody's finger strays onto the space bar of a physical keyboard.
      const hit = boxes.find((box) => box.letter === letter && letter !== ' ');
      typedLetter = {
        letter,
        missCosts: hit ? missCostsFrom(boxes, (meant) => neighbourCost(hit, meant)) : {},
      };
      usual.set(letter, typedLetter);
    }
    return typedLetter;
  }

  return {
    /** By a spelling, the others that may sound like it. */
    soundAlikes,
    /** The letters that end at the caret. Those that `pressed` does not account for came from a usual keyboard. */
    typedLettersOf(typed: string, pressed: readonly TypedLetter[] = []): TypedLetter[] {
      const letters = fold(typed, lang).split('');
      const typedLetters: TypedLetter[] = [];
      for (let at = letters.length - 1, press = pressed.length - 1; at >= 0; at--, press--) {
        if (press >= 0 && pressed[press].letter !== letters[at]) press = -1;
        typedLetters[at] = press < 0 ? usualLetter(letters[at]) : pressed[press];
      }
      return typedLetters;
    },
  };
}

export type Speller = ReturnType<typeof createSpeller>;
