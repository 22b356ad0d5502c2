import { createAccountSession, createSpaces, signIn } from '@/services/account';
import { openSpaceFile } from '@/services/rescue';
import { createSync } from '@/services/sync';
import type { SignInReply } from '@/types/api';

import type { Needs } from '../types';

/** expo-sqlite has six files in a browser. With none left for a journal, no database could be written. */
const SPACES_IN_A_BROWSER = 4;

export function startAccount(
  needs: Needs<
    | 'access'
    | 'api'
    | 'clock'
    | 'db'
    | 'device'
    | 'dialogs'
    | 'i18n'
    | 'library'
    | 'local'
    | 'media'
    | 'notices'
    | 'onClose'
    | 'reportStorageFailure'
    | 'serverTimeOffset'
    | 'settledTime'
    | 'space'
  >,
) {
  const { access, device, i18n } = needs;
  const parts = { ...needs, secrets: device.secrets, uuid: device.crypto.uuid };
  const session = createAccountSession(parts);
  const { owner, withToken, signOut, deleteAccount, noteEmail, refreshEmail } = session;
  const spaces = createSpaces({
    ...parts,
    owner,
    capacity: device.platform === 'browser' ? SPACES_IN_A_BROWSER : Infinity,
    openSpace: (name) => openSpaceFile(device, name),
    accessInForce: () => access.method.getState().options,
  });
  const wakers = [device.online, device.foreground];
  const { freeSpace } = device.files;
  const tellOverruled = () => needs.notices.problem(i18n.t('phrases.deleted.overruled'));
  const { store, syncNow, close } = createSync({
    ...parts,
    owner,
    withToken,
    wakers,
    freeSpace,
    tellOverruled,
  });
  needs.onClose(close);
  const unowned = spaces.ownedBy(null);

  return {
    store,
    syncNow,
    withToken,
    signOut,
    deleteAccount,
    noteEmail,
    refreshEmail,
    signIn: (reply: SignInReply) => signIn({ ...needs, session, spaces, t: i18n.t }, reply),
    /** Opens the data that was kept out of an account. Null if there is none. */
    openSeparate: unowned === undefined ? null : () => spaces.moveTo(unowned),
  };
}
