import { expect, it } from 'vitest';

import { rateOf, withPrimary, withSecondary } from './languagePair';

const pair = { primaryLang: 'en', secondaryLang: 'sv', primaryVoiceId: 'Anna', secondaryVoiceId: 'Alva' };
const profile = { ...pair, speechRate: 1.2, languageRates: {} };

it('swaps the languages with their voices when the secondary one becomes the primary', () => {
  expect(withPrimary(profile, 'sv')).toEqual({
    primaryLang: 'sv',
    secondaryLang: 'en',
    primaryVoiceId: 'Alva',
    secondaryVoiceId: 'Anna',
  });
});

it('gives a new language no voice of the one that it replaces', () => {
  expect(withPrimary(profile, 'de')).toEqual({ ...pair, primaryLang: 'de', primaryVoiceId: null });
  expect(withSecondary(profile, null)).toEqual({ ...pair, secondaryLang: null, secondaryVoiceId: null });
});

it('keeps each rate with its language through a swap', () => {
  const before = { ...profile, languageRates: { sv: 0.7 } };
  const after = { ...before, ...withPrimary(before, 'sv') };
  expect([rateOf(after, 'en'), rateOf(after, 'sv'), after.speechRate]).toEqual([1.2, 0.7, 0.7]);
});
