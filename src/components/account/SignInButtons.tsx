import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Column, Sheet, type ButtonProps } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { HidingPassword } from './HiddenData';
import { useSignInForm, type SignInWay } from './useSignInForm';

interface Props extends Pick<ButtonProps, 'tone'> {
  onSignedIn?(): void;
}

/** The communicator's way in to an account. */
export function SignInButtons({ tone, onSignedIn }: Props) {
  const { t } = useTranslation();
  const { account, space } = useRuntime();
  const [open, setOpen] = useState(false);
  const { title, form, codeSheet, setWay } = useSignInForm({
    email: account.store.getState().email,
    async onSignedIn(reply, password) {
      await account.signIn(reply, password);
      setOpen(false);
      // Otherwise the user cancelled, or another space has opened in place of this one.
      if (account.store.getState().userId !== null) onSignedIn?.();
    },
  });

  function start(way: SignInWay) {
    setWay(way);
    setOpen(true);
  }

  if (!space.durable) return <Callout text={t('common.storage.notSaving')} />;
  return (
    <Column gap="sm">
      <Button tone={tone} icon="signIn" label={t('account.ways.signIn')} onSelect={() => start('signIn')} />
      <Button icon="add" label={t('account.ways.create')} onSelect={() => start('create')} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {form}
        </Sheet>
      )}
      {codeSheet}
      <HidingPassword />
    </Column>
  );
}
