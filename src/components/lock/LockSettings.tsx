import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, EmptyState, Screen, useAttempt } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { PinPad } from './PinPad';

function NewPin({ onDone }: { onDone(): void }) {
  const { t } = useTranslation();
  const { lock, notices } = useRuntime();
  const { attempt } = useAttempt();
  const [first, setFirst] = useState<string | null>(null);

  async function confirm(second: string) {
    setFirst(null);
    if (second !== first) notices.problem(t('lock.mismatch'));
    else if (await attempt(() => lock.setPin(second))) onDone();
  }

  return (
    <PinPad
      prompt={first === null ? t('lock.choose') : t('lock.repeat')}
      onComplete={first === null ? setFirst : confirm}
      onCancel={onDone}
    />
  );
}

export function LockSettings() {
  const { t } = useTranslation();
  const { lock } = useRuntime();
  const { enabled } = useStore(lock.status);
  const [choosing, setChoosing] = useState(false);
  return (
    <Screen title={t('settings.titles.lock')} back="/settings">
      {choosing ? (
        <NewPin onDone={() => setChoosing(false)} />
      ) : (
        <EmptyState
          icon={enabled ? 'lock' : 'unlock'}
          title={enabled ? t('lock.isOn') : t('lock.isOff')}
          body={t('lock.about')}
        >
          <Button
            tone="primary"
            label={enabled ? t('lock.change') : t('lock.set')}
            onSelect={() => setChoosing(true)}
          />
          {enabled && <Button tone="danger" label={t('lock.remove')} onSelect={lock.remove} />}
        </EmptyState>
      )}
    </Screen>
  );
}
