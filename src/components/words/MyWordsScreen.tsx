import { useTranslation } from 'react-i18next';

import { RowCard, Screen, ToggleRow, useEditableSettings } from '@/components/ui';

import { LearnedWords } from './LearnedWords';
import { useLanguageTabs } from './useLanguageTabs';

export function MyWordsScreen() {
  const { t } = useTranslation();
  const [typing, change] = useEditableSettings('typing');
  const { lang, tabs } = useLanguageTabs();
  return (
    <Screen title={t('words.title.learned')} back="/settings/keyboard">
      <RowCard>
        <ToggleRow
          title={t('words.pause')}
          detail={t('words.pauseDetail')}
          value={typing.learningPaused}
          onChange={(learningPaused) => change({ learningPaused })}
        />
      </RowCard>
      {tabs}
      <LearnedWords key={lang} lang={lang} />
    </Screen>
  );
}
