import { QueryClientProvider } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { EditorHandle } from '@/components/phrases/editor/EditorFrame';
import { Layers, Stage } from '@/components/shell/Stage';
import { Ground } from '@/components/ui';
import { AdviceContext } from '@/components/ui/useAttempt';
import { useShell, WorkspaceContext } from '@/runtime/context';
import type { ManagedAccount } from '@/runtime/managedAccount';
import { createSupporter, type Supporter } from '@/runtime/supporter';

import { ManagingContext, type Managing } from './context';
import { Frame } from './Frame';
import { hrefOf } from './pages';
import { SignInAgain, SignInPage } from './SignInPage';
import { useAdvice } from './useAdvice';

interface Props {
  supporter: Supporter;
  account: ManagedAccount;
  children: ReactNode;
}

function SignedIn({ supporter, account, children }: Props) {
  const expired = useStore(account.expired);
  const openForm = useRef<EditorHandle>(null);
  const managing = useMemo((): Managing => {
    async function leaveForm(leave: () => unknown) {
      if (!openForm.current || (await openForm.current.mayLeave())) leave();
    }
    const goTo: Managing['goTo'] = (page) => leaveForm(() => router.push(hrefOf(page)));
    return { account, openForm, leaveForm, goTo, signOut: supporter.signOut };
  }, [account, supporter]);
  return (
    <QueryClientProvider client={account.queries}>
      <WorkspaceContext value={account}>
        <ManagingContext value={managing}>
          <AdviceContext value={useAdvice()}>
            <Layers>
              <Frame>{children}</Frame>
              {expired && <SignInAgain supporter={supporter} email={account.email} />}
            </Layers>
          </AdviceContext>
        </ManagingContext>
      </WorkspaceContext>
    </QueryClientProvider>
  );
}

/** It has no `Themed` and no `AccessLayer`: the communicator's settings are edited here, never applied. */
export function WebPlatform({ children }: { children: ReactNode }) {
  const shell = useShell();
  const [supporter] = useState(() => createSupporter(shell));
  const { ready, account } = useStore(supporter.store);

  useEffect(() => {
    void supporter.open();
    return supporter.close;
  }, [supporter]);

  return (
    <Stage>
      <Ground />
      {account ? (
        <SignedIn key={account.accountId} supporter={supporter} account={account}>
          {children}
        </SignedIn>
      ) : (
        <Layers>{ready && <SignInPage supporter={supporter} />}</Layers>
      )}
    </Stage>
  );
}
