import type { TFunction } from 'i18next';

import { everyRecord, type Library } from '@/services/library';
import type { SignInReply } from '@/types/api';

import type { AccountSession } from './session';
import type { Spaces } from './spaces';

/** Whether an account takes the data that is open, or has a space apart. */
type Place = 'here' | 'apart';

interface PlaceQuestion {
  title: string;
  body: string;
  choices?: { id: Place; label: string; tone?: 'primary' }[];
}

interface Dependencies {
  session: AccountSession;
  spaces: Spaces;
  library: Library;
  dialogs: { ask(question: PlaceQuestion): Promise<Place | null> };
  t: TFunction;
}

/** Null if the user thinks better of it. */
async function choosePlace(
  { session, library, dialogs, t }: Dependencies,
  reply: SignInReply,
  hasHome: boolean,
) {
  const owner = session.owner.getState();
  if (owner?.id === reply.accountId) return 'here';
  const add = { id: 'here', label: t('account.merge.add') } as const;
  // The same address with a new id is an account made again.
  if (owner && owner.email !== reply.email) {
    const place = await dialogs.ask({
      title: t('account.change.title'),
      body: t('account.change.body', { email: owner.email }),
      choices: [{ id: 'apart', label: t('common.continue'), tone: 'primary' }, add],
    });
    if (place !== 'here') return place;
    // One missed press must not send someone's words to another person's account.
    return dialogs.ask({
      title: t('account.change.sameUser'),
      body: t('account.change.sameUserBody', { from: owner.email, to: reply.email }),
      choices: [{ id: 'here', label: t('account.change.sameUserYes') }],
    });
  }

  const untouched = await library.exclusively(async () => {
    const tables = library.store.getState();
    return tables.loaded && everyRecord(tables).every(({ updatedAt }) => updatedAt === 0);
  });
  if (untouched) return hasHome ? 'apart' : 'here';
  return dialogs.ask({
    title: t('account.merge.title'),
    body: t('account.merge.body', { email: reply.email }),
    choices: [
      { ...add, tone: 'primary' },
      { id: 'apart', label: t('account.merge.separate') },
    ],
  });
}

/** Takes up a sign-in that the server has accepted, unless the user cancels it. */
export async function signIn(deps: Dependencies, reply: SignInReply, password: string): Promise<void> {
  const { session, spaces, dialogs, t } = deps;
  const hasHome =
    session.owner.getState()?.id !== reply.accountId && spaces.ownedBy(reply.accountId) !== undefined;
  const place = await choosePlace(deps, reply, hasHome);
  if (place === 'here' && !hasHome) {
    await spaces.lockWith({ email: reply.email, password });
    return session.begin(reply);
  }
  if (place !== null && (hasHome || spaces.hasRoom)) {
    if (!(await spaces.mayHide())) return session.revoke(reply.token);
    await spaces.enterAs(reply, password, { adding: place === 'here' });
    // The app starts again on the Keyboard, which does not show whose it is.
    return void dialogs.ask({ title: t('account.signedIn'), body: reply.email });
  }
  session.revoke(reply.token);
  if (place !== null) await dialogs.ask({ title: t('account.status.signedOut'), body: t('account.noRoom') });
}
