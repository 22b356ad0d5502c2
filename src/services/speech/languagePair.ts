import type { LanguageTag } from '@/types/enums';
import type { Profile } from '@/types/records';

export const rateOf = ({ primaryLang, speechRate, languageRates }: Profile, lang: LanguageTag) =>
  lang === primaryLang ? speechRate : (languageRates[lang] ?? speechRate);

export const withRate = ({ primaryLang, languageRates }: Profile, lang: LanguageTag, rate: number) =>
  lang === primaryLang ? { speechRate: rate } : { languageRates: { ...languageRates, [lang]: rate } };

/** A language with a rate of its own brings it along when it becomes the primary one. */
function ratesUnder(profile: Profile, primaryLang: LanguageTag) {
  const { [primaryLang]: speechRate, ...others } = profile.languageRates;
  if (speechRate === undefined || primaryLang === profile.primaryLang) return null;
  return { speechRate, languageRates: { ...others, [profile.primaryLang]: profile.speechRate } };
}

/** The profile's fields for a new pair of languages. Each voice and rate stays with its language. */
function paired(profile: Profile, primaryLang: LanguageTag, secondaryLang: LanguageTag | null) {
  function voiceOf(lang: LanguageTag | null) {
    if (lang === profile.primaryLang) return profile.primaryVoiceId;
    return lang === profile.secondaryLang ? profile.secondaryVoiceId : null;
  }
  return {
    primaryLang,
    secondaryLang,
    primaryVoiceId: voiceOf(primaryLang),
    secondaryVoiceId: voiceOf(secondaryLang),
    ...ratesUnder(profile, primaryLang),
  };
}

/** Making the secondary language the primary one swaps the two. */
export const withPrimary = (profile: Profile, lang: LanguageTag) =>
  paired(profile, lang, lang === profile.secondaryLang ? profile.primaryLang : profile.secondaryLang);

export const withSecondary = (profile: Profile, lang: LanguageTag | null) =>
  paired(profile, profile.primaryLang, lang);

export const languagesOf = ({ primaryLang, secondaryLang }: Profile): LanguageTag[] =>
  secondaryLang && secondaryLang !== primaryLang ? [primaryLang, secondaryLang] : [primaryLang];
