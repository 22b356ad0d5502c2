import { createContext, use, type RefObject } from 'react';

import type { EditorHandle } from '@/components/phrases/editor/EditorFrame';
import type { ManagedAccount } from '@/runtime/managedAccount';

import type { PageName } from './pages';

export interface Managing {
  account: ManagedAccount;
  /** The `ref` of whichever form is open. */
  openForm: RefObject<EditorHandle | null>;
  /** Does what takes that form away, once it has asked about any unsaved changes. */
  leaveForm(leave: () => unknown): Promise<void>;
  /** Likewise asks first. */
  goTo(page: PageName): Promise<void>;
  signOut(): Promise<void>;
}

export const ManagingContext = createContext<Managing | null>(null);

export function useManaging(): Managing {
  const managing = use(ManagingContext);
  if (!managing) throw new Error('No supporter is signed in here');
  return managing;
}
