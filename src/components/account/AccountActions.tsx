import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { ChangePasswordSheet, DeleteAccountSheet } from './passwordSheets';

export function AccountActions() {
  const { t } = useTranslation();
  const { account, dialogs } = useRuntime();
  const [sheet, setSheet] = useState<'password' | 'delete' | null>(null);
  const shared = { email: account.store.getState().email, onClose: () => setSheet(null) };

  async function signOut() {
    const label = t('account.signOut');
    if (await dialogs.confirm({ title: label, body: t('account.signOutBody'), label }))
      await account.signOut();
  }

  return (
    <>
      <RowCard>
        <ListRow icon="signOut" title={t('account.signOut')} trailing={null} onSelect={signOut} />
        <ListRow icon="password" title={t('account.changePassword')} onSelect={() => setSheet('password')} />
        <ListRow icon="delete" title={t('account.delete')} onSelect={() => setSheet('delete')} />
      </RowCard>
      {sheet === 'password' && <ChangePasswordSheet {...shared} onSubmit={account.changePassword} />}
      {sheet === 'delete' && <DeleteAccountSheet {...shared} onSubmit={account.deleteAccount} />}
    </>
  );
}
