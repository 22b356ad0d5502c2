import * as z from 'zod';

import { createAccountSession, createSpaces, signIn, TO_ADD } from '@/services/account';
import { askAboutMergedRecording } from '@/services/phrases';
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
    | 'history'
    | 'i18n'
    | 'library'
    | 'local'
    | 'media'
    | 'notices'
    | 'onClose'
    | 'prediction'
    | 'reportStorageFailure'
    | 'serverTimeOffset'
    | 'settledTime'
    | 'space'
  >,
) {
  const { access, device, i18n } = needs;
  const parts = { ...needs, secrets: device.secrets };
  const session = createAccountSession(parts);
  const { owner, withToken, signOut, deleteAccount, noteEmail, refreshEmail } = session;
  const spaces = createSpaces({
    ...parts,
    owner,
    capacity: device.platform === 'browser' ? SPACES_IN_A_BROWSER : Infinity,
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
    onReworded: (phrase) => void askAboutMergedRecording(needs, phrase).catch(needs.reportStorageFailure),
  });
  needs.onClose(close);
  const unowned = spaces.ownedBy(null);

  const toAdd = needs.local.define(TO_ADD, z.string().nullable(), null);
  async function addWaitingSpace() {
    const name = toAdd.getState();
    if (name === null) return;
    await (await import('@/services/backup')).copySpace(name, needs);
    await toAdd.set(null);
  }
  addWaitingSpace().catch(needs.reportStorageFailure);

  /** Only these credentials then open the data, if it is hidden. */
  async function noteNewPassword(password: string) {
    const { email } = owner.getState() ?? {};
    if (email) await spaces.lockWith({ email, password }).catch(needs.reportStorageFailure);
  }

  return {
    store,
    syncNow,
    withToken,
    signOut,
    deleteAccount,
    noteNewEmail: (email: string, password: string) => noteEmail(email).then(() => noteNewPassword(password)),
    noteNewPassword,
    refreshEmail,
    signIn: (reply: SignInReply, password: string) =>
      signIn({ ...needs, session, spaces, t: i18n.t }, reply, password),
    /** Opens an account's data without its server. Null if no other account has any here. */
    openHidden: spaces.hasHidden ? spaces.unlock : null,
    /** Opens the data that was kept out of an account. Null if there is none. */
    openSeparate: unowned === undefined ? null : () => spaces.open(unowned),
    passwordQuestion: spaces.passwordQuestion,
  };
}
