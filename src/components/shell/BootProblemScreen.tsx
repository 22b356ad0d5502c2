import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Ground, ScanScope, Screen } from '@/components/ui';
import { APP_NAME } from '@/lib/appName';
import { preferredLanguage } from '@/lib/locales';
import type { Boot, BootProblem } from '@/runtime/boot';
import { useShell } from '@/runtime/context';

export function BootProblemScreen({ problem, boot }: { problem: BootProblem; boot: Boot }) {
  const { t } = useTranslation();
  const { device, i18n } = useShell();
  // The user's own choice of language is in the database that will not open.
  useEffect(() => void i18n.changeLanguage(preferredLanguage(device.locales())), [device, i18n]);

  const waiting = problem === 'elsewhere';
  const damaged = problem === 'damaged';
  return (
    <ScanScope>
      <Ground />
      <Screen title={APP_NAME}>
        <EmptyState
          icon={waiting ? 'copy' : 'warning'}
          title={
            damaged
              ? t('rescue.damaged.title')
              : waiting
                ? t('common.storage.elsewhereTitle')
                : t('common.storage.title')
          }
          body={damaged ? t('rescue.damaged.body') : t(`common.storage.${problem}`)}
        >
          {damaged && (
            <Button tone="primary" icon="restore" label={t('rescue.damaged.repair')} onSelect={boot.repair} />
          )}
          {!waiting && !damaged && (
            <Button tone="primary" icon="restore" label={t('common.tryAgain')} onSelect={boot.tryAgain} />
          )}
          <Button
            icon="keyboardTab"
            label={t('common.storage.talkAnyway')}
            onSelect={boot.talkWithoutSaving}
          />
        </EmptyState>
      </Screen>
    </ScanScope>
  );
}
