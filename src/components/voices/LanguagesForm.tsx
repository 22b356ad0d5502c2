import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard, StepperRow, useEditableSettings, useFormat } from '@/components/ui';
import { withPrimary, withSecondary } from '@/services/speech';
import type { LanguageTag } from '@/types/enums';
import { SPEECH_RATE } from '@/types/records';

import { LanguageRow } from './LanguagePicker';

/** Voices belong to a device, so the web platform leaves these rows out. */
interface Props {
  voiceRow?(lang: LanguageTag): ReactNode;
  sampleRow?: ReactNode;
}

/** The two languages and the speaking rate. It needs only a workspace. */
export function LanguagesForm({ voiceRow, sampleRow }: Props) {
  const { t } = useTranslation();
  const { percent } = useFormat();
  const [profile, change] = useEditableSettings('profile');
  const { primaryLang, secondaryLang } = profile;
  const setSecondary = (lang: LanguageTag | null) => change(withSecondary(profile, lang));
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
      </RowCard>
      <RowCard>
        <StepperRow
          title={t('speech.rate')}
          value={profile.speechRate}
          {...SPEECH_RATE}
          step={0.1}
          format={percent}
          onChange={(speechRate) => change({ speechRate })}
        />
        {sampleRow}
      </RowCard>
    </>
  );
}
