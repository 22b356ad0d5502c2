import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangePasswordSheet, DeleteAccountSheet } from '@/components/account/passwordSheets';
import { Card, ListRow, RowCard, Screen, Text } from '@/components/ui';
import { useShell } from '@/runtime/context';
import type { ChangePasswordRequest, PasswordRequest } from '@/types/api';

import { useOpenAccount } from './context';
import { useSignOut } from './useSignOut';

export function AccountPage() {
  const { t } = useTranslation();
  const { api } = useShell();
  const { account, signOut } = useOpenAccount();
  const { label, ...signOutRow } = useSignOut();
  const [changing, setChanging] = useState(false);
  const [deleting, setDeleting] = useState(false);

  const changePassword = (request: ChangePasswordRequest) =>
    account.ask((token) => api.changePassword(token, request));
  const deleteAccount = (request: PasswordRequest) =>
    account.ask((token) => api.deleteAccount(token, request)).then(signOut);

  return (
    <Screen title={t('webPlatform.pages.account')}>
      <Card taped>
        <Text preset="heading">{account.email}</Text>
        <Text tone="softInk">{t('webPlatform.reachesDevice')}</Text>
      </Card>
      <RowCard>
        <ListRow {...signOutRow} title={label} detail={t('webPlatform.signOutBody')} trailing={null} />
        <ListRow icon="password" title={t('account.changePassword')} onSelect={() => setChanging(true)} />
        <ListRow icon="delete" title={t('account.delete')} onSelect={() => setDeleting(true)} />
      </RowCard>
      {changing && (
        <ChangePasswordSheet
          email={account.email}
          onSubmit={changePassword}
          onClose={() => setChanging(false)}
        />
      )}
      {deleting && (
        <DeleteAccountSheet
          email={account.email}
          onSubmit={deleteAccount}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
