import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Cover, Ground } from '@/components/ui';
import { cancelAll } from '@/lib/listeners';
import { useRuntime } from '@/runtime/context';

import { UnlockScreen, type UnlockProps } from './UnlockScreen';

function useLocked() {
  const { lock } = useRuntime();
  const enabled = useStore(lock.status, (status) => status.enabled);
  return !useStore(lock.opened) && enabled;
}

function UnlockCover(props: UnlockProps) {
  const { t } = useTranslation();
  return (
    <Cover label={t('settings.titles.lock')} onClose={props.onCancel}>
      <Ground />
      <UnlockScreen {...props} />
    </Cover>
  );
}

/** Shows its children if there is no PIN or once it has been given, and the PIN pad until then. */
export function LockGate({ onCancel, children }: { onCancel(): void; children: ReactNode }) {
  const { lock, access } = useRuntime();
  const locked = useLocked();
  const focused = useIsFocused();
  const [admitted, setAdmitted] = useState(!locked);
  if (!locked && !admitted) setAdmitted(true);
  useEffect(() => {
    if (focused) return cancelAll([lock.hold(), access.selector.choices.subscribe(lock.noteUse)]);
  }, [access, focused, lock]);

  if (!admitted) return <UnlockScreen onCancel={onCancel} />;
  // A form that was left for a while is covered, not closed, so that nothing typed in it is lost.
  return (
    <>
      {children}
      {locked && focused && <UnlockCover onCancel={onCancel} />}
    </>
  );
}

/** Puts one action of an open screen behind the PIN. The screen draws `pinPad`. */
export function useLockedAction(action: () => void) {
  const locked = useLocked();
  const focused = useIsFocused();
  const [asking, setAsking] = useState(false);

  function proceed() {
    setAsking(false);
    action();
  }

  return {
    start: () => (locked ? setAsking(true) : action()),
    pinPad: asking && focused && <UnlockCover onCancel={() => setAsking(false)} onOpened={proceed} />,
  };
}
