import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '@/components/ui';

import { useAccessSummary } from './describe';
import { DraftScreen } from './settings/DraftScreen';
import { PreviewForm } from './settings/PreviewForm';
import { TouchForm } from './settings/TouchForm';
import { useAccessDraft } from './settings/useAccessDraft';

export function AccessScreen() {
  const { t } = useTranslation();
  const draft = useAccessDraft();
  const summary = useAccessSummary(draft.options);
  return (
    <DraftScreen draft={draft} title={t('settings.titles.access')} parent="/settings">
      <RowCard>
        <ListRow
          icon="scanning"
          title={t('access.builder.title')}
          setting={draft.name === 'scanning' ? summary : t('common.off')}
          onSelect={() => router.push('/settings/scanning')}
        />
      </RowCard>
      <PreviewForm draft={draft} />
      <TouchForm draft={draft} />
    </DraftScreen>
  );
}
