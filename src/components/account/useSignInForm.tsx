import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column } from '@/components/ui';
import { useShell } from '@/runtime/context';
import {
  loginRequestSchema,
  recoverRequestSchema,
  registerRequestSchema,
  type RecoveryCodeReply,
  type SignInReply,
} from '@/types/api';

import { AccountForm, type Typed } from './AccountForm';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';

export type SignInWay = 'signIn' | 'create' | 'recover';

interface Options {
  email?: string | null;
  /** Called after any new recovery code has been shown. A rejection is shown in the form. */
  onSignedIn(reply: SignInReply, password: string): unknown;
}

/**
 * Signing in, creating an account and resetting a password. The caller draws `title`, `form` and
 * `codeSheet`. What was typed, and a code on its way, outlive a form that is closed by mistake.
 */
export function useSignInForm({ email, onSignedIn }: Options) {
  const { t } = useTranslation();
  const { api } = useShell();
  const [way, setWay] = useState<SignInWay>('signIn');
  const [typed, setTyped] = useState<Typed>({ email: email ?? '' });
  const [shown, setShown] = useState<{ code: string; onKept(): void } | null>(null);

  async function showCodeFirst({ recoveryCode, ...reply }: RecoveryCodeReply, password: string) {
    await new Promise<void>((onKept) => setShown({ code: recoveryCode, onKept }));
    setShown(null);
    await onSignedIn(reply, password);
  }

  const title = t(`account.ways.${way}`);
  const shared = { typed, onType: setTyped, action: { label: title } };
  const form = (
    <Column gap="sm">
      {way === 'signIn' && (
        <AccountForm
          {...shared}
          schema={loginRequestSchema}
          onSubmit={(request) => api.login(request).then((reply) => onSignedIn(reply, request.password))}
        />
      )}
      {way === 'create' && (
        <AccountForm
          {...shared}
          schema={registerRequestSchema}
          choosing="password"
          onSubmit={(request) =>
            api.register(request).then((reply) => showCodeFirst(reply, request.password))
          }
        />
      )}
      {way === 'recover' && (
        <AccountForm
          {...shared}
          schema={recoverRequestSchema}
          onSubmit={(request) =>
            api.recover(request).then((reply) => showCodeFirst(reply, request.newPassword))
          }
        />
      )}
      {way === 'signIn' ? (
        <>
          <Button label={t('account.ways.create')} onSelect={() => setWay('create')} />
          <Button tone="quiet" label={t('account.forgot')} onSelect={() => setWay('recover')} />
        </>
      ) : (
        <Button tone="quiet" label={t('account.haveAccount')} onSelect={() => setWay('signIn')} />
      )}
    </Column>
  );
  return { title, form, codeSheet: shown && <RecoveryCodeSheet {...shown} />, setWay };
}
