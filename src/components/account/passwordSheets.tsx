import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, SpokenText, Sheet } from '@/components/ui';
import { useShell } from '@/runtime/context';
import {
  changePasswordRequestSchema,
  passwordRequestSchema,
  type ChangePasswordRequest,
  type PasswordRequest,
} from '@/types/api';

import { AccountForm, type Typed } from './AccountForm';

interface Props<Request> {
  email: string | null;
  /** Makes the call. A rejection is shown in the form. */
  onSubmit(request: Request): Promise<unknown>;
  onClose(): void;
}

function useClosingForm<Request>({ email, onSubmit, onClose }: Props<Request>, doneNotice: string) {
  const { notices } = useShell();
  const [typed, onType] = useState<Typed>({});
  return {
    username: email,
    typed,
    onType,
    async onSubmit(request: Request) {
      await onSubmit(request);
      notices.done(doneNotice);
      onClose();
    },
  };
}

export function ChangePasswordSheet(props: Props<ChangePasswordRequest>) {
  const { t } = useTranslation();
  const form = useClosingForm(props, t('account.passwordChanged'));
  const label = t('account.changePassword');
  return (
    <Sheet title={label} onClose={props.onClose}>
      <SpokenText>{t('account.changePasswordBody')}</SpokenText>
      <AccountForm {...form} schema={changePasswordRequestSchema} action={{ label }} />
    </Sheet>
  );
}

export function DeleteAccountSheet(props: Props<PasswordRequest>) {
  const { t } = useTranslation();
  const form = useClosingForm(props, t('account.deleted'));
  const label = t('account.delete');
  return (
    <Sheet title={label} onClose={props.onClose}>
      <Callout icon="warning" text={t('account.deleteBody')} />
      <AccountForm {...form} schema={passwordRequestSchema} action={{ label, tone: 'danger' }} />
    </Sheet>
  );
}
