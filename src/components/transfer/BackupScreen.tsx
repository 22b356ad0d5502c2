import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { useWriting, WritingScreen } from './WritingScreen';

export function BackupScreen() {
  const { t } = useTranslation();
  const { library, media, device, clock, transfer } = useRuntime();
  const writing = useWriting();
  const everything = { library, media, device, clock, personal: transfer.personal };
  const start = () => void writing.write(({ writeBackup }, steps) => writeBackup(everything, steps));
  return (
    <WritingScreen
      title={t('transfer.backup.title')}
      icon="backup"
      writing={writing}
      footer={<Button tone="primary" label={t('transfer.backup.start')} onSelect={start} />}
    >
      <EmptyState icon="backup" title={t('transfer.backup.detail')} body={t('transfer.backup.body')} />
    </WritingScreen>
  );
}
