import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, ListRow, RowCard, ScanGroup } from '@/components/ui';
import { callWayOf, callWays } from '@/types/records';

import { NumberRow } from '../settings/NumberRow';
import type { DraftProps } from '../settings/useAccessDraft';

export function CallForm({ draft }: DraftProps) {
  const { t } = useTranslation();
  const ways = callWays(draft.options);
  const way = callWayOf(draft.options);
  if (ways.length === 1) return null;
  return (
    <ScanGroup cue={t('access.call.title')}>
      <RowCard>
        <ChoiceRow
          title={t('access.call.title')}
          options={ways.map((value) =>
            value === 'off'
              ? { value, title: t('common.off') }
              : { value, title: t(`access.call.ways.${value}`), detail: t(`access.call.details.${value}`) },
          )}
          value={way}
          onChange={(callBy) => draft.change({ callBy })}
        />
        {way === 'hold' && (
          <NumberRow draft={draft} name="callHoldMs" title={t('access.numbers.callHoldMs')} />
        )}
        {way !== 'off' && draft.onDevice && (
          <ListRow title={t('access.call.urgent')} onSelect={() => router.push('/settings/urgent')} />
        )}
      </RowCard>
    </ScanGroup>
  );
}
