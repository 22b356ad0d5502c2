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
import { createRemoteTakes } from '@/services/webPlatform/remoteTakes';
import { sendTo, type Sending, type SendReport } from '@/services/webPlatform/sending';
import type { AccountReply, SignInReply } from '@/types/api';
import type { Phrase } from '@/types/records';

import { openRemoteAccount, type RemoteAccount } from './remoteAccount';
import type { Shell } from './shell';

/** The address and the people are those of whoever is signed in. */
interface WebPlatformState extends AccountReply {
  /** False until the stored sign-in has been looked for. */
  ready: boolean;
  /** The one on show: their own, or that of a person whom they support. */
  account: RemoteAccount | null;
}

export type SendOutcome = SendReport | { error: unknown };

/** By account, whom this tab has on show. It outlives a reload, and no other tab shares it. */
export interface TabMemory {
  get(accountId: string): string | null | undefined;
  set(accountId: string, shownId: string): void;
  clear(): void;
}

const PEOPLE_AT_ONCE = 3;

const NOBODY = { email: '', hasRecords: false, people: [], account: null };

/** What the web platform has in place of a communicator's runtime. It opens no database. */
export function createWebPlatform(shell: Shell, tab: TabMemory = new Map()) {
  const { api, device, dialogs, i18n, notices } = shell;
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

  function openShown(personId: string | null) {
    const account = openWorkspace(personId);
    account.onOverruled(() => notices.problem(i18n.t('webPlatform.overruled')));
    tab.set(signedIn().accountId, personId ?? '');
    // The records are on their way while the page is drawn, which also shows any failure.
    account.refresh().catch(() => undefined);
    return account;
  }

  /** Opens a workspace for one job, which the signal cuts short. */
  async function inWorkspace<Result>(
    personId: string | null,
    job: (workspace: RemoteAccount) => Promise<Result>,
    signal?: AbortSignal,
  ) {
    if (signal?.aborted) throw apiError('cancelled');
    const workspace = openWorkspace(personId);
    signal?.addEventListener('abort', workspace.close);
    try {
      await workspace.refresh();
      return await job(workspace);
    } finally {
      signal?.removeEventListener('abort', workspace.close);
      workspace.close();
    }
  }

  const takes = () => createRemoteTakes(device, signedIn().accountId);

  async function rescueTakes() {
    const { t } = i18n;
    for (const { personId, kept } of await takes().rescue(inWorkspace)) {
      const whose = (await refreshPeople()).people.filter(({ id }) => id === personId).map(nameOf);
      const path = [...whose, t('phrases.deleted.title')].join('\u00a0› ');
      await store.getState().account?.refresh();
      void dialogs.ask(
        kept
          ? { title: t('phrases.unsaved.takeKept'), body: t('phrases.unsaved.where', { path }) }
          : { title: t('phrases.unsaved.takeLost') },
      );
    }
  }

  function closeShown() {
    const { account } = store.getState();
    if (!account) return;
    account.close();
    for (const { answer } of dialogs.store.getState().open) answer(null);
  }

  async function choose(personId: string | null) {
    if (store.getState().account?.personId === personId) return;
    closeShown();
    store.setState({ account: openShown(personId) });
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

      account.closeAs('noAccess');
      const chosen = choose(firstToOpen(reply));
      const lost = before.find(isShown);
      void dialogs.ask({
        title: i18n.t('supporters.ended'),
        body: lost && i18n.t('supporters.people.lost', { name: nameOf(lost) }),
      });
      await chosen;
      return reply;
    });

  const lastShown = ({ accountId, personId }: SignIn) => (tab.get(accountId) ?? personId) || null;

  /** The account that is open already stays so, with whatever its forms hold. */
  function show(signIn: SignIn | null) {
    if (session && session.accountId === signIn?.accountId) return session.resume();
    closeShown();
    session?.end();
    session = signIn && createSession({ accountId: signIn.accountId, signIns, onLeftElsewhere: showStored });
    const opened = signIn && { email: signIn.email, account: openShown(lastShown(signIn)) };
    store.setState({ ...NOBODY, ...opened, ready: true });
    if (signIn) rescueTakes().catch(() => undefined);
    else tab.clear();
  }

  const showStored = (): Promise<void> => signIns.recall().then(show);
  const withToken: WithToken = async (call) => signedIn().ask(call);

  return {
    store,
    withToken,
    openWorkspace,
    /** How phrases are shown, once the supporter has chosen. */
    phraseView: createStore<'table' | 'tiles' | null>(() => null),
    startTake: (account: RemoteAccount, draft: () => Phrase) => takes().start(account, draft),
    /** Tells how it went for each person. One person's failure holds nobody else up. */
    async send(
      sending: Sending,
      personIds: readonly (string | null)[],
      onOutcome: (personId: string | null, outcome: SendOutcome) => void,
      signal?: AbortSignal,
    ) {
      await pLimit(PEOPLE_AT_ONCE).map(personIds, async (personId) => {
        const sent = inWorkspace(personId, (workspace) => sendTo(workspace, sending), signal);
        onOutcome(personId, await sent.catch((error: unknown) => ({ error })));
      });
    },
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
      if (session)
        await takes()
          .forgetAll()
          .catch(() => undefined);
      await signIns.forget();
      show(null);
      // Offline, the token stays valid, but nobody holds it any more.
      if (signIn) await api.logout(signIn.token).catch(() => undefined);
    },
  };
}

export type WebPlatformRuntime = ReturnType<typeof createWebPlatform>;
