import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard, StepperRow, useEditableSettings, useFormat } from '@/components/ui';
import { rateOf, withPrimary, withRate, withSecondary } from '@/services/speech';
import type { LanguageTag } from '@/types/enums';
import { SPEECH_PITCH, SPEECH_RATE, SPEECH_VOLUME } from '@/types/records';

import { LanguageRow } from './LanguagePicker';
import { useLanguageNames } from './useLanguageNames';

/** Voices belong to a device, so the web platform leaves these rows out. */
interface Props {
  voiceRow?(lang: LanguageTag): ReactNode;
  sampleRow?: ReactNode;
}

/** The two languages, the speaking rate of each, and the voice's tone. It needs only a workspace. */
export function LanguagesForm({ voiceRow, sampleRow }: Props) {
  const { t } = useTranslation();
  const { percent } = useFormat();
  const nameOf = useLanguageNames();
  const [profile, change] = useEditableSettings('profile');
  const { primaryLang, secondaryLang } = profile;
  const setSecondary = (lang: LanguageTag | null) => change(withSecondary(profile, lang));
  const steps = { step: 0.1, format: percent };

  const rateRow = (lang: LanguageTag) => (
    <StepperRow
      {...steps}
      {...SPEECH_RATE}
      title={secondaryLang ? t('speech.rateFor', { language: nameOf(lang) }) : t('speech.rate')}
      detail={lang === primaryLang || lang in profile.languageRates ? undefined : t('speech.sameAsPrimary')}
      value={rateOf(profile, lang)}
      onChange={(rate) => change(withRate(profile, lang, rate))}
    />
  );

  return (
    <>
      <RowCard>
        <LanguageRow
          icon="languages"
          title={t('speech.primary')}
          value={primaryLang}
          onChange={(lang) => change(withPrimary(profile, lang))}
        />
        {voiceRow?.(primaryLang)}
        {rateRow(primaryLang)}
      </RowCard>
      <RowCard>
        <LanguageRow
          icon="swap"
          title={t('speech.secondary')}
          value={secondaryLang}
          except={primaryLang}
          onChange={setSecondary}
          none={{ title: t('common.none'), onSelect: () => setSecondary(null) }}
        />
        {secondaryLang && voiceRow?.(secondaryLang)}
        {secondaryLang && rateRow(secondaryLang)}
      </RowCard>
      <RowCard>
        <StepperRow
          {...steps}
          {...SPEECH_PITCH}
          title={t('speech.pitch')}
          value={profile.speechPitch}
          onChange={(speechPitch) => change({ speechPitch })}
        />
        <StepperRow
          {...steps}
          {...SPEECH_VOLUME}
          title={t('speech.volume')}
          value={profile.speechVolume}
          onChange={(speechVolume) => change({ speechVolume })}
        />
        {sampleRow}
      </RowCard>
    </>
  );
}
