import { useTranslation } from 'react-i18next';

import { useShell } from '@/runtime/context';

import { useOpenAccount } from './context';

/** Gives the way to do what closes the account on show. It asks first only if something would be lost. */
export function useLeaveAccount() {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  const { account, leaveForm } = useOpenAccount();
  return async (leave: () => unknown, label: string = t('common.continue')) => {
    const question = { title: t('account.status.syncing'), body: t('import.keepOpen'), label };
    if (!account.isBusy() || (await dialogs.confirm({ ...question, tone: 'danger' }))) await leaveForm(leave);
  };
}

/** The Sign out control. */
export function useSignOut() {
  const { t } = useTranslation();
  const { signOut } = useOpenAccount().platform;
  const leaveAccount = useLeaveAccount();
  const label = t('account.signOut');
  return { icon: 'signOut', label, onSelect: () => leaveAccount(signOut, label) } as const;
}
