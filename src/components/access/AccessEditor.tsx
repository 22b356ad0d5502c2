import { useTranslation } from 'react-i18next';

import { Column, RowCard, ToggleRow } from '@/components/ui';
import { turnOn } from '@/services/access';

import { METHOD_TITLES } from './describe';
import { TurnedDown } from './settings/DraftScreen';
import { PointerForm, PointerPractice } from './settings/PointerForm';
import { PreviewForm } from './settings/PreviewForm';
import { ScanningForm } from './settings/ScanningForm';
import { ScanPractice } from './settings/ScanPractice';
import { TouchForm, TouchPractice } from './settings/TouchForm';
import type { DraftProps } from './settings/useAccessDraft';

/** Every access setting as one form, for the web platform. It needs only a workspace. */
export function AccessEditor({ draft }: DraftProps) {
  const { t } = useTranslation();
  const scans = draft.name === 'scanning';
  return (
    <Column>
      <TurnedDown draft={draft} />
      <RowCard>
        {METHOD_TITLES.map(({ name, title }) => (
          <ToggleRow
            key={name}
            icon={name}
            title={t(title)}
            value={draft.name === name}
            onChange={(on) => draft.change(turnOn(on ? name : 'touch'))}
          />
        ))}
      </RowCard>
      {(scans || draft.problem !== null) && (
        <ScanningForm draft={draft} practice={<ScanPractice draft={draft} />} />
      )}
      {draft.name === 'pointer' && <PointerForm draft={draft} practice={<PointerPractice draft={draft} />} />}
      <PreviewForm draft={draft} />
      <TouchForm draft={draft} practice={<TouchPractice draft={draft} />} />
    </Column>
  );
}
