import { useTranslation } from 'react-i18next';

import { Column, RowCard, ToggleRow } from '@/components/ui';

import { ApplyButton } from './settings/ApplyButton';
import { TurnedDown } from './settings/DraftScreen';
import { PreviewForm } from './settings/PreviewForm';
import { ScanningForm } from './settings/ScanningForm';
import { TouchForm } from './settings/TouchForm';
import { useAccessDraft } from './settings/useAccessDraft';

/** Every access setting as one form, for the web platform. It needs only a workspace. */
export function AccessEditor() {
  const { t } = useTranslation();
  const draft = useAccessDraft();
  const { scanEnabled } = draft.options;
  return (
    <Column>
      <TurnedDown draft={draft} />
      <TouchForm draft={draft} />
      <PreviewForm draft={draft} />
      <RowCard>
        <ToggleRow
          icon="scanning"
          title={t('access.builder.title')}
          value={scanEnabled}
          onChange={(on) => draft.change({ scanEnabled: on })}
        />
      </RowCard>
      {(scanEnabled || draft.problem !== null) && <ScanningForm draft={draft} />}
      <ApplyButton draft={draft} />
    </Column>
  );
}
