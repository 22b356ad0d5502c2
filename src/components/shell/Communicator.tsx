import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Ground } from '@/components/ui';
import { createBoot } from '@/runtime/boot';
import { RuntimeContext, useShell, WorkspaceContext } from '@/runtime/context';

import { BootProblemScreen } from './BootProblemScreen';
import { Layers, Stage } from './Stage';
import { StorageWarning } from './StorageWarning';
import { Themed } from './Themed';

/** Opens the communicator's data, and then shows its screens. */
export function Communicator({ children }: { children: ReactNode }) {
  const shell = useShell();
  const [boot] = useState(() => createBoot(shell));
  const state = useStore(boot.store);

  if (state.phase === 'opening') return <Ground />;
  if (state.phase === 'stuck') {
    return (
      <Stage>
        <Layers>
          <BootProblemScreen problem={state.problem} boot={boot} />
        </Layers>
      </Stage>
    );
  }
  return (
    <RuntimeContext value={state.runtime}>
      <WorkspaceContext value={state.runtime}>
        <Themed>
          <Stage>
            <Layers>
              <StorageWarning />
              {children}
            </Layers>
          </Stage>
        </Themed>
      </WorkspaceContext>
    </RuntimeContext>
  );
}
