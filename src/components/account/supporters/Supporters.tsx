import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Callout,
  EmptyState,
  Loading,
  PagedRows,
  Screen,
  SpokenText,
  useScreenQuery,
} from '@/components/ui';
import { AdviceContext } from '@/components/ui/forms/useAttempt';
import { useRuntime, useShell } from '@/runtime/context';
import { failureOf, type WithToken } from '@/services/api';

import { useFailureText } from '../useFailureText';
import { InviteSheet } from './InviteSheet';
import { InvitationRow, SupporterRow } from './rows';

interface Props {
  withToken: WithToken;
  back: Href;
  share?(link: string): unknown;
  children?: ReactNode;
}

/** Who has access to the signed-in account, and the way to give or end it. */
export function Supporters({ withToken, back, share, children }: Props) {
  const { t } = useTranslation();
  const { api } = useShell();
  const failureText = useFailureText();
  const [inviting, setInviting] = useState(false);
  const { data, error, isPending, refetch } = useScreenQuery(['supporters'], () => withToken(api.supporters));
  const rows = data ? [...data.supporters, ...data.invitations] : [];
  const adviceOn = (failure: unknown) => failureText(failureOf(failure));

  // A call whose reply was lost may have been carried out, so the list is read again either way.
  const change: WithToken = (call) => withToken(call).finally(() => void refetch());

  function stopInviting() {
    setInviting(false);
    // The code may have been accepted while it was on show.
    void refetch();
  }

  return (
    <AdviceContext value={adviceOn}>
      <Screen
        title={t('supporters.title')}
        back={back}
        footer={
          <Button
            tone="primary"
            icon="add"
            label={t('supporters.invitation.invite')}
            onSelect={() => setInviting(true)}
          />
        }
      >
        {children}
        {isPending && <Loading />}
        {data && rows.length === 0 && (
          <EmptyState icon="supporter" title={t('supporters.nobody')} body={t('supporters.about')} />
        )}
        <PagedRows
          items={rows}
          renderItem={(row) =>
            'email' in row ? (
              <SupporterRow key={row.id} {...row} change={change} />
            ) : (
              <InvitationRow key={row.id} {...row} change={change} />
            )
          }
        />
        {rows.length > 0 && (
          <SpokenText preset="caption" tone="softInk">
            {t('supporters.about')}
          </SpokenText>
        )}
        {error && (
          <Callout tone="problem" text={adviceOn(error)}>
            <Button label={t('common.tryAgain')} onSelect={() => refetch()} />
          </Callout>
        )}
        {inviting && (
          <InviteSheet
            invite={(rights) => change((token) => api.invite(token, rights))}
            share={share}
            onClose={stopInviting}
          />
        )}
      </Screen>
    </AdviceContext>
  );
}

export function SupportersScreen() {
  const { account, shortcuts } = useRuntime();
  return <Supporters withToken={account.withToken} back="/settings/account" share={shortcuts.shareText} />;
}
