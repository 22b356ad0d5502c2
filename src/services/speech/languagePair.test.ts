import { expect, it } from 'vitest';

import { withPrimary, withSecondary } from './languagePair';

const profile = { primaryLang: 'en', secondaryLang: 'sv', primaryVoiceId: 'Anna', secondaryVoiceId: 'Alva' };

it('swaps the languages with their voices when the secondary one becomes the primary', () => {
  expect(withPrimary(profile, 'sv')).toEqual({
    primaryLang: 'sv',
    secondaryLang: 'en',
    primaryVoiceId: 'Alva',
    secondaryVoiceId: 'Anna',
  });
});

it('gives a new language no voice of the one that it replaces', () => {
  expect(withPrimary(profile, 'de')).toEqual({ ...profile, primaryLang: 'de', primaryVoiceId: null });
  expect(withSecondary(profile, null)).toEqual({ ...profile, secondaryLang: null, secondaryVoiceId: null });
});
