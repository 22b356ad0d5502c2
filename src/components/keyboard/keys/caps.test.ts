import { expect, test } from 'vitest';

import { createI18n } from '@/i18n';
import { layoutFor, START_KEYS } from '@/services/typing';

import { layerCaps } from './caps';

test.each([
  ['alphabetical', 'אבג'],
  ['frequency', 'ת'],
])('the %s Hebrew keys start at the right, and so does their scan', (arrangement, opening) => {
  const layout = layoutFor('he', arrangement, ['ת']);
  const [scanned] = layerCaps(layout, { ...START_KEYS, lang: 'he', capital: false }, createI18n().t);
  const ids = scanned.map(({ id }) => id);
  expect(ids.slice(0, opening.length)).toEqual([...opening]);
  expect(ids).toEqual(layout.letters[0].map(({ id }) => id).reverse());
});
