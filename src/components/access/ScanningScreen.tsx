import { useTranslation } from 'react-i18next';

import { Toggle } from '@/components/ui';
import { turnOn } from '@/services/access';

import { DraftScreen } from './settings/DraftScreen';
import { ScanningForm } from './settings/ScanningForm';
import { useAccessDraft } from './settings/useAccessDraft';

export function ScanningScreen() {
  const { t } = useTranslation();
  const draft = useAccessDraft();
  const title = t('access.builder.title');
  const toggle = (
    <Toggle
      label={title}
      value={draft.name === 'scanning'}
      onChange={(on) => draft.change(turnOn(on ? 'scanning' : 'touch'))}
    />
  );
  return (
    <DraftScreen draft={draft} title={title} parent="/settings/access" actions={toggle}>
      <ScanningForm draft={draft} />
    </DraftScreen>
  );
}
