import { createContext, use, type RefObject } from 'react';
import { useStore } from 'zustand';

import type { EditorHandle } from '@/components/phrases/editor/EditorFrame';
import type { RemoteAccount } from '@/runtime/remoteAccount';
import type { WebPlatformRuntime } from '@/runtime/webPlatform';

import type { PageName } from './pages';

export interface OpenAccount {
  platform: WebPlatformRuntime;
  account: RemoteAccount;
  /** The `ref` of whichever form is open. */
  openForm: RefObject<EditorHandle | null>;
  /** Likewise of the table of phrases, which may be beside a form. */
  openTable: RefObject<EditorHandle | null>;
  /** Does what takes those away, once they have asked about any unsaved changes. */
  leaveForm(leave: () => unknown): Promise<void>;
  /** Likewise asks first. */
  goTo(page: PageName): Promise<void>;
}

export const OpenAccountContext = createContext<OpenAccount | null>(null);

export function useOpenAccount(): OpenAccount {
  const openAccount = use(OpenAccountContext);
  if (!openAccount) throw new Error('No supporter is signed in here');
  return openAccount;
}

/** Who is signed in, whom they support, and which of those is on show. */
export function usePeople() {
  const { account, platform } = useOpenAccount();
  const { email, people } = useStore(platform.store);
  const person = people.find(({ id }) => id === account.personId);
  const isOwn = account.personId === null;
  // `seesNotes` is undefined until the list has come.
  return {
    email,
    people,
    person,
    supportsOthers: !isOwn || people.length > 0,
    seesNotes: isOwn || person?.seesNotes,
  };
}
