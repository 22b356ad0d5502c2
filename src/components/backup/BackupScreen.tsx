import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { useWriting, SaveFileScreen } from './SaveFileScreen';

export function BackupScreen() {
  const { t } = useTranslation();
  const { library, media, device, clock, backup } = useRuntime();
  const writing = useWriting();
  const everything = { library, media, device, clock, personal: backup.personal };
  const start = () => void writing.write(({ writeBackup }, steps) => writeBackup(everything, steps));
  return (
    <SaveFileScreen
      title={t('backup.title')}
      icon="backup"
      writing={writing}
      footer={<Button tone="primary" label={t('backup.start')} onSelect={start} />}
    >
      <EmptyState icon="backup" title={t('backup.detail')} body={t('backup.body')} />
    </SaveFileScreen>
  );
}
