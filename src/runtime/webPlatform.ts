import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { preferredLanguage } from '@/lib/locales';
import { apiError, type WithToken } from '@/services/api';
import {
  createSession,
  createSignIns,
  firstToOpen,
  nameOf,
  sortingPeople,
  type Session,
  type SignIn,
} from '@/services/webPlatform';
import type { AccountReply, SignInReply } from '@/types/api';

import { openRemoteAccount, type RemoteAccount } from './remoteAccount';
import type { Shell } from './shell';

/** The address and the people are those of whoever is signed in. */
interface WebPlatformState extends AccountReply {
  /** False until the stored sign-in has been looked for. */
  ready: boolean;
  /** The one on show: their own, or that of a person whom they support. */
  account: RemoteAccount | null;
}

const NOBODY = { email: '', hasRecords: false, people: [], account: null };

/** What the web platform has in place of a communicator's runtime. It opens no database. */
export function createWebPlatform(shell: Shell) {
  const { api, device, dialogs, i18n } = shell;
  const signIns = createSignIns(device.secrets);
  const store = createStore<WebPlatformState>(() => ({ ...NOBODY, ready: false }));
  const inTurn = pLimit(1);
  let session: Session | null = null;

  const readAccount: typeof api.account = async (...call) =>
    sortingPeople(await api.account(...call), i18n.language);

  function signedIn() {
    if (!session) throw apiError('cancelled');
    return session;
  }

  /**
   * The workspace of a supported person or, given null, the supporter's own. Any number may be open beside
   * the one on show. Its records are in after `refresh`, and whoever opens it calls `close`.
   */
  const openWorkspace = (personId: string | null): RemoteAccount =>
    openRemoteAccount(shell, signedIn(), {
      personId,
      onNoAccess: () => void refreshPeople().catch(() => undefined),
    });

  function closeShown() {
    const { account } = store.getState();
    if (!account) return;
    account.close();
    for (const { answer } of dialogs.store.getState().open) answer(null);
  }

  async function choose(personId: string | null) {
    if (store.getState().account?.personId === personId) return;
    closeShown();
    store.setState({ account: openWorkspace(personId) });
    await signIns.rememberPerson(personId);
  }

  /** Also closes the person on show, and says so, if access to them has ended. */
  const refreshPeople = () =>
    inTurn(async () => {
      const reply = await signedIn().ask(readAccount);
      const { account, people: before } = store.getState();
      const isShown = ({ id }: { id: string }) => id === account?.personId;
      store.setState(reply);
      if (!account?.personId || reply.people.some(isShown)) return reply;

      await choose(firstToOpen(reply));
      const lost = before.find(isShown);
      void dialogs.ask({
        title: i18n.t('supporters.ended'),
        body: lost && i18n.t('supporters.people.lost', { name: nameOf(lost) }),
      });
      return reply;
    });

  /** The account that is open already stays so, with whatever its forms hold. */
  function show(signIn: SignIn | null) {
    if (session && session.accountId === signIn?.accountId) return session.resume();
    closeShown();
    session?.end();
    session = signIn && createSession({ accountId: signIn.accountId, signIns, onLeftElsewhere: showStored });
    const opened = signIn && { email: signIn.email, account: openWorkspace(signIn.personId) };
    store.setState({ ...NOBODY, ...opened, ready: true });
  }

  const showStored = (): Promise<void> => signIns.recall().then(show);
  const withToken: WithToken = async (call) => signedIn().ask(call);

  return {
    store,
    withToken,
    openWorkspace,
    choose,
    refreshPeople,
    noteEmail: (email: string) => store.setState({ email }),
    async open() {
      await i18n.changeLanguage(preferredLanguage(device.locales()));
      await showStored();
    },
    close: () => show(null),
    async signIn(reply: SignInReply) {
      const { account } = store.getState();
      const personId =
        account && session?.accountId === reply.accountId
          ? account.personId
          : await readAccount(reply.token).then(firstToOpen, () => null);
      await signIns.keep({ ...reply, personId });
      show({ ...reply, personId });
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
