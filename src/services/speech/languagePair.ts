import type { LanguageTag } from '@/types/enums';
import type { Profile } from '@/types/records';

/** The profile's fields for a new pair of languages. Each voice stays with its language. */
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
  };
}

/** Making the secondary language the primary one swaps the two. */
export const withPrimary = (profile: Profile, lang: LanguageTag) =>
  paired(profile, lang, lang === profile.secondaryLang ? profile.primaryLang : profile.secondaryLang);

export const withSecondary = (profile: Profile, lang: LanguageTag | null) =>
  paired(profile, profile.primaryLang, lang);

export const languagesOf = ({ primaryLang, secondaryLang }: Profile): LanguageTag[] =>
  secondaryLang && secondaryLang !== primaryLang ? [primaryLang, secondaryLang] : [primaryLang];
