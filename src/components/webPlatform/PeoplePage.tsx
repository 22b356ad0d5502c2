import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountForm, type Typed } from '@/components/account/AccountForm';
import {
  Button,
  Card,
  flex,
  Heading,
  ListRow,
  PagedRows,
  RowWithAction,
  Screen,
  Sheet,
  Text,
  useAttempt,
} from '@/components/ui';
import { useShell } from '@/runtime/context';
import { nameOf } from '@/services/webPlatform';
import { useTheme } from '@/theme';
import { acceptRequestSchema, namePersonRequestSchema, type AcceptRequest, type Person } from '@/types/api';

import { useOpenAccount, usePeople } from './context';
import { PEOPLE_ON_A_PAGE } from './PersonSwitcher';
import { useLeaveAccount } from './useSignOut';

/** Gives the way to a person's phrases. */
function useOpenPerson() {
  const { platform } = useOpenAccount();
  const leaveAccount = useLeaveAccount();
  return ({ id }: Person) =>
    leaveAccount(async () => {
      await platform.choose(id);
      // Not pushed, so that Back does not return to an invitation that has been used.
      router.replace('/manage');
    });
}

function PersonSheet({ person, onClose }: { person: Person; onClose(): void }) {
  const { t } = useTranslation();
  const { api, dialogs } = useShell();
  const { withToken, refreshPeople } = useOpenAccount().platform;
  const { attempt, busy } = useAttempt();
  const [typed, setTyped] = useState<Typed>({ name: person.name });
  const label = t('supporters.people.stop');
  const change = (call: (token: string) => Promise<void>) =>
    withToken(call).then(refreshPeople).then(onClose);

  async function stop() {
    const title = t('supporters.people.stopQuestion', { name: nameOf(person) });
    if (await dialogs.confirm({ title, body: t('supporters.people.stopBody'), label, tone: 'danger' }))
      await attempt(() => change((token) => api.stopSupporting(token, person.id)));
  }

  return (
    <Sheet title={person.email} onClose={onClose}>
      <AccountForm
        schema={namePersonRequestSchema}
        typed={typed}
        onType={setTyped}
        action={{ label: t('common.save') }}
        onSubmit={(request) => change((token) => api.namePerson(token, person.id, request))}
      />
      <Button tone="danger" label={label} busy={busy} onSelect={stop} />
    </Sheet>
  );
}

function AcceptCard({ code }: { code?: string }) {
  const { t } = useTranslation();
  const { api } = useShell();
  const { colors } = useTheme();
  const { withToken, refreshPeople } = useOpenAccount().platform;
  const openPerson = useOpenPerson();
  const [typed, setTyped] = useState<Typed>({ code });
  const label = t('supporters.people.accept');

  async function accept({ code: given, name }: AcceptRequest) {
    // The whole link may be pasted in place of its code.
    const person = await withToken((token) =>
      api.acceptInvitation(token, { code: given.replace(/.*#/, ''), name }),
    );
    await refreshPeople();
    await openPerson(person);
  }

  return (
    <Card taped style={{ backgroundColor: colors.paper }}>
      <Heading preset="heading" tone="ink">
        {label}
      </Heading>
      {!code && <Text tone="softInk">{t('supporters.people.howTo')}</Text>}
      <AccountForm
        schema={acceptRequestSchema}
        typed={typed}
        onType={setTyped}
        action={{ label }}
        onSubmit={accept}
      />
    </Card>
  );
}

export function PeoplePage() {
  const { t } = useTranslation();
  const { '#': code } = useLocalSearchParams<{ '#'?: string }>();
  const { people } = usePeople();
  const openPerson = useOpenPerson();
  const [edited, setEdited] = useState<Person | null>(null);

  return (
    <Screen title={t('supporters.people.title')}>
      <AcceptCard key={code} code={code} />
      <PagedRows
        items={people}
        pageSize={PEOPLE_ON_A_PAGE}
        renderItem={(person) => (
          <RowWithAction
            key={person.id}
            action={{
              icon: 'edit',
              label: t('supporters.people.options', { name: nameOf(person) }),
              onSelect: () => setEdited(person),
            }}
          >
            <ListRow
              icon="account"
              title={nameOf(person)}
              detail={person.name ? person.email : undefined}
              trailing={null}
              style={flex.fill}
              onSelect={() => openPerson(person)}
            />
          </RowWithAction>
        )}
      />
      {edited && <PersonSheet person={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
