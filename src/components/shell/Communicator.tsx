import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AccessLayer } from '@/components/access/AccessLayer';
import { Themed } from '@/components/appearance/Themed';
import { KeyboardLayers } from '@/components/keyboard/KeyboardLayers';
import { RescueQuestions } from '@/components/rescue/RescueOffer';
import { Ground, Loading } from '@/components/ui';
import { RuntimeContext, useApp, WorkspaceContext } from '@/runtime/context';

import { BootProblemScreen } from './BootProblemScreen';
import { SoundStatus } from './SoundStatus';
import { DialogLayer, Stage } from './Stage';
import { StorageWarning } from './StorageWarning';

/** Opens the communicator's data, and then shows its screens. */
export function Communicator({ children }: { children: ReactNode }) {
  const boot = useApp().boot();
  const state = useStore(boot.store);

  if (state.phase === 'opening') return <Ground />;
  if (state.phase === 'repairing')
    return (
      <Stage>
        <Ground />
        <Loading />
      </Stage>
    );
  if (state.phase === 'stuck') {
    return (
      <Stage>
        <AccessLayer>
          <DialogLayer>
            <BootProblemScreen problem={state.problem} boot={boot} />
          </DialogLayer>
        </AccessLayer>
      </Stage>
    );
  }
  return (
    <RuntimeContext value={state.runtime}>
      <WorkspaceContext value={state.runtime}>
        <Themed>
          <Stage>
            <AccessLayer>
              <DialogLayer>
                <StorageWarning />
                <RescueQuestions />
                <SoundStatus />
                {children}
                <KeyboardLayers />
              </DialogLayer>
            </AccessLayer>
          </Stage>
        </Themed>
      </WorkspaceContext>
    </RuntimeContext>
  );
}
