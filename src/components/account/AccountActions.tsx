import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Callout, ListRow, RowCard, Sheet, SpokenText, type ButtonProps } from '@/components/ui';
import { useShell } from '@/runtime/context';
import type { WithToken } from '@/services/api';
import {
  changeEmailRequestSchema,
  changePasswordRequestSchema,
  passwordRequestSchema,
  type PasswordRequest,
} from '@/types/api';

import { AccountForm, type Typed } from './AccountForm';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';

const ACTIONS = [
  { name: 'changeEmail', icon: 'account' },
  { name: 'changePassword', icon: 'password' },
  { name: 'replaceCode', icon: 'restore' },
  { name: 'delete', icon: 'delete' },
] as const;
type Action = (typeof ACTIONS)[number]['name'];

interface SheetProps<Schema extends z.ZodObject> extends Pick<ButtonProps, 'tone'> {
  action: Action;
  username: string | null;
  schema: Schema;
  /** Makes the call. A rejection is shown in the form. */
  onSubmit(request: z.output<Schema>): Promise<unknown>;
  done?: string;
  onClose(): void;
  children: ReactNode;
}

function PasswordSheet<Schema extends z.ZodObject>(props: SheetProps<Schema>) {
  const { action, tone, onSubmit, done, onClose, children, ...form } = props;
  const { t } = useTranslation();
  const { notices } = useShell();
  const [typed, setTyped] = useState<Typed>({});
  const label = t(`account.${action}`);

  async function submit(request: z.output<Schema>) {
    await onSubmit(request);
    if (done) notices.done(done);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      {children}
      <AccountForm
        {...form}
        typed={typed}
        onType={setTyped}
        action={{ label, ...(tone && { tone }) }}
        onSubmit={submit}
      />
    </Sheet>
  );
}

interface Props {
  email: string | null;
  withToken: WithToken;
  onSupporters(): void;
  signOut: { detail?: string; onSelect(): unknown };
  onNewEmail(email: string, password: string): unknown;
  onNewPassword?(password: string): unknown;
  deleteAccount(request: PasswordRequest): Promise<unknown>;
}

/** What only the holder of an account can do, in the app and on the web platform. */
export function AccountActions({
  email,
  withToken,
  onSupporters,
  signOut,
  onNewEmail,
  onNewPassword,
  deleteAccount,
}: Props) {
  const { t } = useTranslation();
  const { api } = useShell();
  const [open, setOpen] = useState<Action | null>(null);
  // Held here, so that a code on its way outlives a form that is closed by mistake.
  const [issued, setIssued] = useState<{ recoveryCode: string } | null>(null);
  const shared = { username: email, onClose: () => setOpen(null) };

  return (
    <>
      <RowCard>
        <ListRow
          icon="supporter"
          title={t('supporters.title')}
          detail={t('supporters.detail')}
          onSelect={onSupporters}
        />
      </RowCard>
      <RowCard>
        <ListRow icon="signOut" title={t('account.signOut')} trailing={null} {...signOut} />
        {ACTIONS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`account.${name}`)} onSelect={() => setOpen(name)} />
        ))}
      </RowCard>
      {open === 'changeEmail' && (
        <PasswordSheet
          {...shared}
          action={open}
          schema={changeEmailRequestSchema}
          onSubmit={(request) =>
            withToken((token) => api.changeEmail(token, request)).then(() =>
              onNewEmail(request.newEmail, request.password),
            )
          }
          done={t('account.emailChanged')}
        >
          <SpokenText>{t('account.changeEmailBody')}</SpokenText>
        </PasswordSheet>
      )}
      {open === 'changePassword' && (
        <PasswordSheet
          {...shared}
          action={open}
          schema={changePasswordRequestSchema}
          onSubmit={async (request) => {
            const reply = await withToken((token) => api.changePassword(token, request));
            await onNewPassword?.(request.newPassword);
            setIssued(reply);
          }}
          done={t('account.passwordChanged')}
        >
          <SpokenText>{t('account.changePasswordEffects')}</SpokenText>
        </PasswordSheet>
      )}
      {open === 'replaceCode' && (
        <PasswordSheet
          {...shared}
          action={open}
          schema={passwordRequestSchema}
          onSubmit={(request) =>
            withToken((token) => api.replaceRecoveryCode(token, request)).then(setIssued)
          }
        >
          <SpokenText>{t('account.replaceCodeBody')}</SpokenText>
        </PasswordSheet>
      )}
      {open === 'delete' && (
        <PasswordSheet
          {...shared}
          action={open}
          tone="danger"
          schema={passwordRequestSchema}
          onSubmit={deleteAccount}
          done={t('account.deleted')}
        >
          <Callout icon="warning" text={t('account.deleteBody')} />
        </PasswordSheet>
      )}
      {issued && <RecoveryCodeSheet code={issued.recoveryCode} onKept={() => setIssued(null)} />}
    </>
  );
}
