import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading, RowCard, ToggleRow } from '@/components/ui';
import { turnOn } from '@/services/access';

import type { FormProps } from './DraftScreen';
import { NumberRow } from './NumberRow';
import { PracticeCard } from './PracticeKeys';
import type { DraftProps } from './useAccessDraft';
import { usePractice } from './usePractice';

export function TouchPractice({ draft: { options, keys } }: DraftProps) {
  const { t } = useTranslation();
  const byTouch = useMemo(() => ({ options: { ...options, ...turnOn('touch') }, keys }), [options, keys]);
  return <PracticeCard selector={usePractice(byTouch, true)} hint={t('access.touch.practiceHint')} />;
}

export function TouchForm({ draft, practice }: FormProps) {
  const { t } = useTranslation();
  return (
    <>
      <Heading>{t('access.touch.title')}</Heading>
      <RowCard>
        <NumberRow
          draft={draft}
          name="holdMs"
          title={t('access.touch.hold')}
          detail={t('access.touch.holdDetail')}
        />
        <NumberRow
          draft={draft}
          name="repeatGuardMs"
          title={t('access.touch.guard')}
          detail={t('access.touch.guardDetail')}
        />
        <ToggleRow
          title={t('access.touch.release')}
          detail={t('access.touch.releaseDetail')}
          value={draft.options.releaseSelect}
          onChange={(releaseSelect) => draft.change({ releaseSelect })}
        />
      </RowCard>
      {practice}
    </>
  );
}
