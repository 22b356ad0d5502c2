import { useTranslation } from 'react-i18next';

import { Column, RowCard, ToggleRow } from '@/components/ui';
import { turnOn } from '@/services/access';

import { TurnedDown } from './settings/DraftScreen';
import { PreviewForm } from './settings/PreviewForm';
import { ScanningForm } from './settings/ScanningForm';
import { TouchForm } from './settings/TouchForm';
import type { DraftProps } from './settings/useAccessDraft';

/** Every access setting as one form, for the web platform. It needs only a workspace. */
export function AccessEditor({ draft }: DraftProps) {
  const { t } = useTranslation();
  const scans = draft.name === 'scanning';
  return (
    <Column>
      <TurnedDown draft={draft} />
      <RowCard>
        <ToggleRow
          icon="scanning"
          title={t('access.builder.title')}
          value={scans}
          onChange={(on) => draft.change(turnOn(on ? 'scanning' : 'touch'))}
        />
      </RowCard>
      {(scans || draft.problem !== null) && <ScanningForm draft={draft} />}
      <PreviewForm draft={draft} />
      <TouchForm draft={draft} />
    </Column>
  );
}
