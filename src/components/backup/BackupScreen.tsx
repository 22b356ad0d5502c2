import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { RuntimeContext, useShell, useWorkspace } from '@/runtime/context';

import { useWriting, SaveFileScreen } from './SaveFileScreen';

export function BackupScreen() {
  const { t } = useTranslation();
  const { device, clock } = useShell();
  const { library, media } = useWorkspace();
  const personal = use(RuntimeContext)?.backup.personal;
  const writing = useWriting();
  const everything = { library, media, device, clock, personal };
  const start = () => void writing.write(({ writeBackup }, steps) => writeBackup(everything, steps));
  return (
    <SaveFileScreen
      title={t('backup.title')}
      icon="backup"
      writing={writing}
      footer={<Button tone="primary" label={t('backup.start')} onSelect={start} />}
    >
      <EmptyState
        icon="backup"
        title={t('backup.detail')}
        body={personal ? t('backup.body') : t('backup.bodyOnWebPlatform')}
      />
    </SaveFileScreen>
  );
}
