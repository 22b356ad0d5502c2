import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Callout, flex, Row, Screen } from '@/components/ui';
import { minutesAndSeconds } from '@/lib/minutesAndSeconds';
import { useRuntime, useShell } from '@/runtime/context';

import { PinPad } from './PinPad';

/** The minutes and seconds left until a moment, kept up to date. */
function useCountdown(until: number): string {
  const { clock } = useShell();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.after(1000, () => setNow(clock.now())), [clock, now]);
  return minutesAndSeconds(Math.max(0, Math.round((until - now) / 1000)));
}

function Wait({
  what,
  until,
  children,
}: {
  what: 'paused' | 'clearing';
  until: number;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Callout icon="timer" text={t(`lock.${what}`, { time: useCountdown(until) })}>
      {children}
    </Callout>
  );
}

export interface UnlockProps {
  onCancel(): void;
  onOpened?(): void;
}

export function UnlockScreen({ onCancel, onOpened }: UnlockProps) {
  const { t } = useTranslation();
  const { lock, dialogs, notices } = useRuntime();
  const { pausedUntil, clearsAt } = useStore(lock.status);

  async function tryPin(pin: string) {
    if (await lock.tryPin(pin)) onOpened?.();
    else notices.problem(t('lock.wrong'));
  }

  const openHelp = () => router.push('/help');

  async function forget() {
    const sure = await dialogs.confirm({
      title: t('lock.forgot'),
      body: t('lock.forgotBody'),
      label: t('lock.remove'),
    });
    if (sure) await lock.startForgetting();
  }

  return (
    <Screen title={t('settings.titles.lock')}>
      <PinPad
        prompt={t('lock.enter')}
        disabled={pausedUntil !== null}
        onComplete={tryPin}
        onCancel={onCancel}
      >
        {pausedUntil !== null && <Wait what="paused" until={pausedUntil} />}
        {clearsAt !== null && (
          <Wait what="clearing" until={clearsAt}>
            <Button label={t('lock.keep')} onSelect={lock.cancelForgetting} />
          </Wait>
        )}
      </PinPad>
      <Row wrap>
        <Button
          tone="quiet"
          icon="help"
          label={t('settings.titles.help')}
          style={flex.grow}
          onSelect={openHelp}
        />
        {clearsAt === null && (
          <Button tone="quiet" label={t('lock.forgot')} style={flex.grow} onSelect={forget} />
        )}
      </Row>
    </Screen>
  );
}
