import { useTranslation } from 'react-i18next';

import { useShell } from '@/runtime/context';

import { useOpenAccount } from './context';

/** The Sign out control. It asks first only if something would be lost. */
export function useSignOut() {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  const { account, leaveForm, signOut } = useOpenAccount();
  const label = t('account.signOut');

  async function onSelect() {
    const question = { title: t('account.status.syncing'), body: t('import.keepOpen'), label };
    if (!account.isBusy() || (await dialogs.confirm({ ...question, tone: 'danger' })))
      await leaveForm(signOut);
  }

  return { icon: 'signOut', label, onSelect } as const;
}
