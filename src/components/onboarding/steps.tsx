import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { KeyboardTypeChoice } from '@/components/keyboard/KeyboardTypeChoice';
import { Column, Heading, useAttempt, useRowsThatFit, useSpoken } from '@/components/ui';
import { LanguagePicker } from '@/components/voices/LanguagePicker';
import { useVoiceChoice, VoicePicker } from '@/components/voices/VoicePicker';
import { useLanguageNames } from '@/components/voices/useLanguageNames';
import { useRuntime, useSettings } from '@/runtime/context';
import { languagesOf, withPrimary, withSecondary } from '@/services/speech';
import type { LanguageTag } from '@/types/enums';
import type { FieldsOf, Profile } from '@/types/records';

/** What is chosen here never replaces the settings of an account that is signed in to later. */
const PROVISIONAL = { keepStamp: true };

/** The height that each step needs besides its list. */
const FRAME = { primary: 590, secondary: 350, voices: 520 };

function useProfile() {
  const { library } = useRuntime();
  const { attempt } = useAttempt();
  const change = (fields: Partial<FieldsOf<'profile'>>) =>
    attempt(() => library.saveSettings('profile', fields, PROVISIONAL));
  return [useSettings('profile'), change] as const;
}

function PrimaryStep() {
  const { t } = useTranslation();
  const [profile, change] = useProfile();
  return (
    <LanguagePicker
      title={t('speech.primary')}
      value={profile.primaryLang}
      onChange={(lang) => change(withPrimary(profile, lang))}
      pageSize={useRowsThatFit(FRAME.primary)}
    />
  );
}

function SecondaryStep() {
  const { t } = useTranslation();
  const [profile, change] = useProfile();
  const choose = (lang: LanguageTag | null) => change(withSecondary(profile, lang));
  return (
    <LanguagePicker
      title={t('speech.secondary')}
      value={profile.secondaryLang}
      except={profile.primaryLang}
      onChange={choose}
      none={{ title: t('common.none'), onSelect: () => choose(null) }}
      pageSize={useRowsThatFit(FRAME.secondary)}
    />
  );
}

function VoiceStep({ lang }: { lang: LanguageTag }) {
  const { t } = useTranslation();
  const nameOf = useLanguageNames();
  const title = t('speech.voiceFor', { language: nameOf(lang) });
  useSpoken(title);
  return (
    <Column gap="xs">
      <Heading>{title}</Heading>
      <VoicePicker
        title={title}
        pageSize={useRowsThatFit(FRAME.voices)}
        {...useVoiceChoice(lang, PROVISIONAL)}
      />
    </Column>
  );
}

function KeyboardStep() {
  const { keyboardType } = useRuntime();
  const { attempt } = useAttempt();
  return (
    <KeyboardTypeChoice
      value={useStore(keyboardType)}
      onChange={(type) => attempt(() => keyboardType.set(type, PROVISIONAL))}
    />
  );
}

export const stepsFor = (profile: Profile) =>
  [
    { name: 'primary', content: <PrimaryStep /> },
    { name: 'secondary', content: <SecondaryStep /> },
    ...languagesOf(profile).map((lang) => ({ name: 'voices', content: <VoiceStep lang={lang} /> }) as const),
    { name: 'keyboard', content: <KeyboardStep /> },
  ] as const;
