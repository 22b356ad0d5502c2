import { expect, test, vi } from 'vitest';

import { fold } from './folding';

test('a word is normalised once, however many letters it has, since each call is slow on Android', () => {
  const folded = fold('ज़िम्मेदारियाँ', 'hi');
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const again = fold('ज़िम्मेदारियाँ', 'hi');
  const calls = normalize.mock.calls.length;
  normalize.mockRestore();
  expect([again, calls]).toEqual([folded, 1]);
});
