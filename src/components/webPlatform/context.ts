import { createContext, use, type RefObject } from 'react';

import type { EditorHandle } from '@/components/phrases/editor/EditorFrame';
import type { RemoteAccount } from '@/runtime/remoteAccount';

import type { PageName } from './pages';

export interface OpenAccount {
  account: RemoteAccount;
  /** The `ref` of whichever form is open. */
  openForm: RefObject<EditorHandle | null>;
  /** Does what takes that form away, once it has asked about any unsaved changes. */
  leaveForm(leave: () => unknown): Promise<void>;
  /** Likewise asks first. */
  goTo(page: PageName): Promise<void>;
  signOut(): Promise<void>;
}

export const OpenAccountContext = createContext<OpenAccount | null>(null);

export function useOpenAccount(): OpenAccount {
  const openAccount = use(OpenAccountContext);
  if (!openAccount) throw new Error('No supporter is signed in here');
  return openAccount;
}
