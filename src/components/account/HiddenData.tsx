import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Sheet, SpokenText, useAttempt } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { loginRequestSchema, passwordRequestSchema } from '@/types/api';

import { AccountForm, type Typed } from './AccountForm';

/** The ways to the other data on this device that need no server. */
export function HiddenData() {
  const { t } = useTranslation();
  const { openSeparate, openHidden } = useRuntime().account;
  const { attempt } = useAttempt();
  const [asking, setAsking] = useState(false);
  const [typed, setTyped] = useState<Typed>({});
  const label = t('account.hidden.open');
  return (
    <>
      {openSeparate && (
        <Button icon="swap" label={t('account.openSeparate')} onSelect={() => attempt(openSeparate)} />
      )}
      {openHidden && <Button icon="password" label={label} onSelect={() => setAsking(true)} />}
      {openHidden && asking && (
        <Sheet title={label} onClose={() => setAsking(false)}>
          <SpokenText>{t('account.hidden.body')}</SpokenText>
          <AccountForm
            schema={loginRequestSchema}
            typed={typed}
            onType={setTyped}
            action={{ label: t('common.continue') }}
            onSubmit={openHidden}
          />
        </Sheet>
      )}
    </>
  );
}

/** Asks for a password for data that is about to be hidden without one. */
export function HidingPassword() {
  const { t } = useTranslation();
  const question = useStore(useRuntime().account.passwordQuestion);
  const [typed, setTyped] = useState<Typed>({});
  if (!question) return null;
  const { email, answer } = question;
  return (
    <Sheet title={t('account.fields.password')} onClose={() => answer(null)}>
      <SpokenText>{t('account.hidden.choosePassword', { email })}</SpokenText>
      <AccountForm
        schema={passwordRequestSchema}
        username={email}
        typed={typed}
        onType={setTyped}
        action={{ label: t('common.continue') }}
        onSubmit={async ({ password }) => answer(password)}
      />
      <Button tone="quiet" label={t('help.skip')} onSelect={() => answer('')} />
    </Sheet>
  );
}
