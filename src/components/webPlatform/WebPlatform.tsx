import { QueryClientProvider } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { EditorHandle } from '@/components/phrases/editor/EditorFrame';
import { Layers, Stage } from '@/components/shell/Stage';
import { flex, Ground, ScanScope, SelectorView, useSelector } from '@/components/ui';
import { AdviceContext } from '@/components/ui/forms/useAttempt';
import { useShell, WorkspaceContext } from '@/runtime/context';
import type { RemoteAccount } from '@/runtime/remoteAccount';
import { createWebPlatform, type TabMemory, type WebPlatformRuntime } from '@/runtime/webPlatform';

import { OpenAccountContext, type OpenAccount } from './context';
import { Frame } from './Frame';
import { hrefOf } from './pages';
import { SignInAgain, SignInPage } from './SignInPage';
import { useAdvice } from './useAdvice';

const THIS_TAB: TabMemory = {
  get: (name) => sessionStorage.getItem(name),
  set: (name, value) => sessionStorage.setItem(name, value),
  clear: () => sessionStorage.clear(),
};

interface Props {
  platform: WebPlatformRuntime;
  account: RemoteAccount;
  children: ReactNode;
}

function SignedIn({ platform, account, children }: Props) {
  const expired = useStore(account.expired);
  const openForm = useRef<EditorHandle>(null);
  const openTable = useRef<EditorHandle>(null);
  const openAccount = useMemo((): OpenAccount => {
    async function leaveForm(leave: () => unknown) {
      for (const { current } of [openTable, openForm]) if (current && !(await current.mayLeave())) return;
      leave();
    }
    const goTo: OpenAccount['goTo'] = (page) => leaveForm(() => router.push(hrefOf(page)));
    return { platform, account, openForm, openTable, leaveForm, goTo };
  }, [account, platform]);
  return (
    <QueryClientProvider client={account.queries}>
      <WorkspaceContext value={account}>
        <OpenAccountContext value={openAccount}>
          <AdviceContext value={useAdvice()}>
            <Layers>
              <Frame>{children}</Frame>
              {expired && <SignInAgain platform={platform} email={platform.store.getState().email} />}
            </Layers>
          </AdviceContext>
        </OpenAccountContext>
      </WorkspaceContext>
    </QueryClientProvider>
  );
}

/** It has no `Themed` and no `AccessLayer`: the communicator's settings are edited here, never applied. */
export function WebPlatform({ children }: { children: ReactNode }) {
  const shell = useShell();
  const [platform] = useState(() => createWebPlatform(shell, THIS_TAB));
  // One for all controls, so that the second half of a double click misses whatever the first has opened.
  const selector = useSelector();
  const { ready, account } = useStore(platform.store);

  useEffect(() => {
    void platform.open();
    return platform.close;
  }, [platform]);

  return (
    <Stage>
      <Ground />
      <SelectorView selector={selector} style={flex.fill}>
        <ScanScope>
          {account ? (
            <SignedIn key={account.key} platform={platform} account={account}>
              {children}
            </SignedIn>
          ) : (
            <Layers>{ready && <SignInPage platform={platform} />}</Layers>
          )}
        </ScanScope>
      </SelectorView>
    </Stage>
  );
}
