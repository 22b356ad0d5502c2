import { createStore } from 'zustand/vanilla';

import { preferredLanguage } from '@/lib/locales';
import { createSignIns } from '@/services/webPlatform';
import type { SignInReply } from '@/types/api';

import { openRemoteAccount, type RemoteAccount } from './remoteAccount';
import type { Shell } from './shell';

interface WebPlatformState {
  /** False until the stored sign-in has been looked for. */
  ready: boolean;
  account: RemoteAccount | null;
}

/** What the web platform has in place of a communicator's runtime. It opens no database. */
export function createWebPlatform(shell: Shell) {
  const { api, device, i18n } = shell;
  const signIns = createSignIns(device.secrets);
  const store = createStore<WebPlatformState>(() => ({ ready: false, account: null }));

  /** The account that is open already stays so, with whatever its forms hold. */
  function show(signIn: SignInReply | null) {
    const { account } = store.getState();
    if (account && account.accountId === signIn?.accountId) return account.resume();
    account?.close();
    store.setState({
      ready: true,
      account: signIn && openRemoteAccount(shell, signIn, { signIns, onLeftElsewhere: showStored }),
    });
  }

  const showStored = (): Promise<void> => signIns.recall().then(show);

  return {
    store,
    async open() {
      await i18n.changeLanguage(preferredLanguage(device.locales()));
      await showStored();
    },
    close: () => show(null),
    async signIn(reply: SignInReply) {
      await signIns.keep(reply);
      show(reply);
    },
    async signOut() {
      const signIn = await signIns.recall();
      await signIns.forget();
      show(null);
      // Offline, the token stays valid, but nobody holds it any more.
      if (signIn) await api.logout(signIn.token).catch(() => undefined);
    },
  };
}

export type WebPlatformRuntime = ReturnType<typeof createWebPlatform>;
