import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { keysFor } from '@/services/talk';
import { LANGUAGE_TAGS, LETTER_ORDERS } from '@/types/enums';
import { typeOut } from '@test/typist';

import { afterChip, applyEdit, EMPTY_MESSAGE, layoutFor, pressKey, START_KEYS } from '..';

const idsOf = (layer) => layer.map((row) => row.map((key) => key.id).join(' '));

function choose(lang, arrangement, ids) {
  const layout = layoutFor(lang, arrangement);
  let [state, message] = [START_KEYS, EMPTY_MESSAGE];
  for (const id of ids.split(' ')) {
    const key = layout[state.layer].flat().find((it) => it.id === id);
    const pressed = pressKey(state, key, message, { lang });
    state = pressed.state;
    if (pressed.edit) message = applyEdit(message, pressed.edit, { lang });
  }
  return { ...state, text: message.text };
}

test('English has the usual phone keyboard', () => {
  expect(idsOf(layoutFor('en', 'standard').letters)).toEqual([
    'q w e r t y u i o p',
    "a s d f g h j k l '",
    'shift z x c v b n m backspace',
    'to-numbers , space . ?',
  ]);
});

test('under scanning, a letter that is typed more never costs more steps', () => {
  const order = [..."taiowshcedlmnrbpygfu vkjxqz'"];
  const { letters } = layoutFor('en', 'frequency', ['é', ...order]);
  const steps = new Map(
    letters.flatMap((keys, row) => keys.map((key, column) => [key.edit?.text, row + column])),
  );
  const costs = order.map((letter) => steps.get(letter));
  expect(costs).toEqual([...costs].sort((a, b) => a - b));
  expect(letters.map((row) => row.length)).toEqual([6, 6, 6, 6, 6]);
});

test('Shift reverses one letter, twice locks it, and a third time lets go', () => {
  expect(choose('en', 'standard', 'shift a shift b c shift shift d e shift f').text).toBe('aBcDEf');
});

test('a visit to another layer ends after a letter or a sentence, but not inside a number', () => {
  expect(choose('es', 'standard', 's to-more í')).toMatchObject({ text: 'Sí', layer: 'letters' });
  expect(choose('en', 'standard', 'to-numbers 3 . 5')).toMatchObject({ text: '3.5', layer: 'numbers' });
  expect(choose('en', 'frequency', 'a to-numbers ?').layer).toBe('letters');
  expect(choose('ru', 'standard', 'to-numbers to-latin a to-numbers 1 space').layer).toBe('latin');
});

test('ten-key spells a word in two selections a letter, until a space or a chip', () => {
  const spelling = choose('sv', 'tenKey', 'spell group0 å group5 s group0 a');
  expect(spelling).toMatchObject({ text: 'Åsa', layer: 'spell' });
  expect(afterChip(spelling).layer).toBe('letters');
  expect(choose('en', 'tenKey', 'spell group0 2 space')).toMatchObject({ text: '2 ', layer: 'letters' });
});

describe.each([...LETTER_ORDERS, 'tenKey'])('%s, in every language', (arrangement) => {
  const layouts = LANGUAGE_TAGS.map((lang) => ({ lang, layout: layoutFor(lang, arrangement) }));
  const layersWhere = (isWrong) =>
    layouts.flatMap(({ lang, layout }) =>
      Object.keys(layout).flatMap((id) => (isWrong(layout[id], layout, id) ? `${lang} ${id}` : [])),
    );

  test('fits a small phone', () => {
    const tooNarrow = (row) =>
      Math.min(...row.map((key) => key.width)) / row.reduce((sum, key) => sum + key.width, 0) < 26 / 320;
    expect(layersWhere((rows) => rows.length > 6 || rows.some(tooNarrow))).toEqual([]);
  });

  test('has no key twice, and none that leads nowhere', () => {
    expect(
      layersWhere((rows) => new Set(rows.flat().map((key) => key.id)).size < rows.flat().length),
    ).toEqual([]);
    expect(
      layersWhere((rows, layout) => rows.flat().some(({ to }) => to && to !== 'home' && !layout[to])),
    ).toEqual([]);
  });

  test('lets every layer be left without typing', () => {
    const leadsBack = (key) => !key.edit && ['home', 'letters'].includes(key.to);
    expect(layersWhere((rows, _, id) => id !== 'letters' && !rows.flat().some(leadsBack))).toEqual([]);
  });

  test('names each key that a voice would pass over', () => {
    const silent = (key) => !key.name && !key.spoken && /^$|^[◌.,?!'"()\-،؟۔।。、]/.test(key.face);
    expect(layersWhere((rows) => rows.flat().some(silent))).toEqual([]);
  });

  test('can type any password', () => {
    const ascii = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
    for (const typist of layouts)
      expect(typeOut(ascii, { ...typist, plain: true }).typed, typist.lang).toBe(ascii);
  });
});

test('the keys that a scan goes through are where release 1.0.0 had them', () => {
  for (const line of readFileSync('test/fixtures/scanning-keys-1.0.0.txt', 'utf8').trim().split('\n')) {
    const [lang] = line.split(':');
    expect(`${lang}: ${idsOf(keysFor(lang, 'frequency').letters).join(' | ')}`).toBe(line);
  }
});
