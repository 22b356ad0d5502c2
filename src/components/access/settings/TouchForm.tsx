import { useTranslation } from 'react-i18next';

import { Heading, RowCard, ToggleRow } from '@/components/ui';

import { NumberRow } from './NumberRow';
import { TouchPractice } from './TouchPractice';
import type { DraftProps } from './useAccessDraft';

export function TouchForm({ draft }: DraftProps) {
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
      {!draft.isScanning && <TouchPractice draft={draft} />}
    </>
  );
}
