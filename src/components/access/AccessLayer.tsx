import { use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { RuntimeContext, useRuntime, useShell } from '@/runtime/context';
import { createFallbackAccess, type FallbackAccess } from '@/runtime/fallbackAccess';

import { UrgentCover } from './call/UrgentCover';
import { AccessFrame } from './layer/AccessFrame';
import { RestingCover } from './layer/RestingCover';
import { ScanTools } from './layer/ScanTools';
import { TrialCover } from './layer/TrialCover';
import { PointerTools } from './pointer/PointerTools';

interface Props {
  children: ReactNode;
}

function WithRuntime({ children }: Props) {
  const { access, damage, onboarded } = useRuntime();
  const trial = useStore(access.trial);
  const calling = useStore(access.calling);
  const settingUp = useStore(access.settingUp);
  const resting = useStore(access.selector.scan, (scan) => scan.resting);
  const isNewcomer = !useStore(onboarded);
  const lostMethod = useStore(damage)?.lost.includes('access');
  return (
    <AccessFrame
      session={access}
      onFirstPress={isNewcomer || lostMethod ? access.startBySwitch : undefined}
      cover={calling ? <UrgentCover /> : trial ? <TrialCover {...trial} /> : resting && <RestingCover />}
      pointerTools={<PointerTools onCall={access.call} canRest={!trial && !calling} />}
      scanTools={<ScanTools mode={trial || calling || settingUp ? 'callOnly' : resting ? 'none' : 'all'} />}
    >
      {children}
    </AccessFrame>
  );
}

function WithoutRuntime({ children }: Props) {
  const shell = useShell();
  const [fallback, setFallback] = useState<FallbackAccess>();
  useEffect(() => {
    const opening = createFallbackAccess(shell);
    void opening.then(setFallback);
    return () => void opening.then(({ close }) => close());
  }, [shell]);

  if (!fallback) return children;
  return (
    <AccessFrame session={fallback} onFirstPress={fallback.startBySwitch}>
      {children}
    </AccessFrame>
  );
}

/** Makes every control inside it work by the user's access method: touch, switches or the screen. */
export function AccessLayer(props: Props) {
  return use(RuntimeContext) ? <WithRuntime {...props} /> : <WithoutRuntime {...props} />;
}
