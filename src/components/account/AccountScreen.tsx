import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FilesSection } from '@/components/backup/FilesSection';
import { RescueOffer } from '@/components/rescue/RescueOffer';
import { Button, Screen } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { AccountActions } from './AccountActions';
import { HiddenData } from './HiddenData';
import { SignInButtons } from './SignInButtons';
import { SyncCard } from './SyncCard';

function SignedInActions() {
  const { t } = useTranslation();
  const { account, dialogs } = useRuntime();
  const email = useStore(account.store, (state) => state.email);
  useEffect(() => void account.refreshEmail(), [account]);

  async function signOut() {
    const label = t('account.signOut');
    if (await dialogs.confirm({ title: label, body: t('account.signOutBody'), label }))
      await account.signOut();
  }

  return (
    <AccountActions
      email={email}
      withToken={account.withToken}
      onSupporters={() => router.push('/settings/supporters')}
      signOut={{ onSelect: signOut }}
      onNewEmail={account.noteNewEmail}
      onNewPassword={account.noteNewPassword}
      deleteAccount={account.deleteAccount}
    />
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const signedIn = useStore(account.store, ({ userId }) => userId !== null);
  return (
    <Screen title={t('settings.titles.account')} back="/settings">
      <RescueOffer />
      <SyncCard>
        {signedIn ? (
          <Button tone="primary" icon="sync" label={t('account.syncNow')} onSelect={account.syncNow} />
        ) : (
          <SignInButtons tone="primary" />
        )}
      </SyncCard>
      {signedIn && <SignedInActions />}
      {!signedIn && <HiddenData />}
      <FilesSection />
    </Screen>
  );
}
