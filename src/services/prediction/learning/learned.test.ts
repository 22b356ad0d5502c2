import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createModel } from '../ranking/model';
import { predict } from '../suggest/words';
import { ngramsOf } from './ngrams';

function taught(messages) {
  const model = createModel('en', null, () => 0);
  ngramsOf(
    model,
    messages.map((text) => ({ text, lang: model.lang })),
  ).forEach(model.learned.add);
  return model;
}

test('the score is 0.6, 0.3 and 0.1 of the shares, and a fifth more for seven days', () => {
  const { learned } = taught(['we want tea', 'we want tea', 'we want soup', 'they want soup']);
  const scoreAfter = (days) => learned.after(['we', 'want'], days * millisecondsInDay).scoreOf('tea');
  const score = 0.6 * (2 / 3) + 0.3 * (2 / 4) + 0.1 * (2 / 12);
  expect(scoreAfter(7)).toBeCloseTo(score * 1.2, 12);
  expect(scoreAfter(7.01)).toBeCloseTo(score, 12);
});

const WORDS = ['tea', 'ten', 'to', 'soup', 'so', 'we'];
const word = fc.constantFrom(...WORDS);
const sentences = fc.array(fc.array(word, { minLength: 1, maxLength: 6 }), { minLength: 1, maxLength: 20 });

test('scores agree with counting the messages again', () => {
  fc.assert(
    fc.property(sentences, word, word, word, (said, first, second, next) => {
      const shareAfter = (context) => {
        const followers = said.flatMap((words) =>
          words.filter((_, at) => context.every((it, index) => words[at - context.length + index] === it)),
        );
        return followers.filter((it) => it === next).length / (followers.length || 1);
      };
      const score = 0.6 * shareAfter([first, second]) + 0.3 * shareAfter([second]) + 0.1 * shareAfter([]);
      const { learned } = taught(said.map((words) => words.join(' ')));
      expect(learned.after([first, second], 0).scoreOf(next)).toBeCloseTo(score * 1.2, 12);
    }),
  );
});

test('without a pack, the chips are the best scores among the words that match', () => {
  fc.assert(
    fc.property(sentences, word, fc.constantFrom('', 't', 's', 'w'), (said, last, typed) => {
      const model = taught(said.map((words) => words.join(' ')));
      const { scoreOf } = model.learned.after([last], 0);
      const scores = WORDS.filter((it) => it.startsWith(typed)).map(scoreOf);
      const chips = predict(model, { lang: 'en', before: `${last} ${typed}`, count: 2 });
      const best = scores.filter(Boolean).sort((a, b) => b - a);
      const matching = chips.filter((chip) => chip.word.startsWith(typed));
      expect(matching.map((chip) => scoreOf(chip.word))).toEqual(best.slice(0, 2));
    }),
  );
});

test('one-letter words and numbers are context but are never learned', () => {
  const ngrams = ngramsOf(taught([]), [{ text: 'I want 25 a day', lang: 'en' }]);
  expect(new Set(ngrams.map((ngram) => ngram.word))).toEqual(new Set(['want', 'day']));
  expect(ngrams.map(({ context }) => context)).toEqual(['', 'i', '^ i', '', 'a', '25 a']);
});

test('a context ends with its sentence', () => {
  const ngrams = ngramsOf(taught([]), [{ text: 'Thank you. Come again', lang: 'en' }]);
  expect(ngrams.filter((ngram) => ngram.word === 'come').map(({ context }) => context)).toEqual(['', '^']);
});
