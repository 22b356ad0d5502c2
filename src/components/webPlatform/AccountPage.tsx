import { useTranslation } from 'react-i18next';

import { AccountActions } from '@/components/account/AccountActions';
import { Supporters } from '@/components/account/supporters/Supporters';
import { Callout, Card, Screen, Text } from '@/components/ui';
import { useShell } from '@/runtime/context';

import { useOpenAccount, usePeople } from './context';
import { useSignOut } from './useSignOut';

/** Always the account that is signed in, whoever's phrases are open. */
export function AccountPage() {
  const { t } = useTranslation();
  const { api } = useShell();
  const { account, platform, goTo } = useOpenAccount();
  const { withToken } = platform;
  const { email } = usePeople();
  const { onSelect } = useSignOut();

  return (
    <Screen title={t('webPlatform.pages.account')}>
      <Card taped>
        <Text preset="heading">{email}</Text>
        <Text tone="softInk">
          {account.personId ? t('supporters.people.own') : t('webPlatform.reachesDevice')}
        </Text>
      </Card>
      <AccountActions
        email={email}
        withToken={withToken}
        onSupporters={() => goTo('supporters')}
        signOut={{ detail: t('webPlatform.signOutBody'), onSelect }}
        onNewEmail={platform.noteEmail}
        deleteAccount={(request) =>
          withToken((token) => api.deleteAccount(token, request)).then(platform.signOut)
        }
      />
    </Screen>
  );
}

export function SupportersPage() {
  const { t } = useTranslation();
  const { account, platform } = useOpenAccount();
  const { email } = usePeople();
  return (
    <Supporters withToken={platform.withToken} back="/manage/account">
      {/* With someone else's name in the navigation, an invitation could be taken for one to them. */}
      {account.personId !== null && (
        <Callout icon="account" text={`${t('supporters.people.own')}: ${email}`} />
      )}
    </Supporters>
  );
}
