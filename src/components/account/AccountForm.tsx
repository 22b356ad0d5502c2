import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Button, Callout, Column, TextField, ToggleRow, useSpoken, type ButtonProps } from '@/components/ui';
import { whatFailed, type Failure } from '@/services/sync';

import { PasswordForm, type PasswordFormProps } from './PasswordForm';
import { useFailureText } from './useFailureText';

type FieldName = 'email' | 'newEmail' | 'password' | 'newPassword' | 'recoveryCode' | 'code' | 'name';
export type Typed = Partial<Record<FieldName, string>>;

interface Props<Schema extends z.ZodObject> extends Pick<PasswordFormProps, 'username'> {
  /** The request's schema. Its keys are the form's fields. */
  schema: Schema;
  /** The field in which a password is being chosen. */
  choosing?: FieldName;
  typed: Typed;
  onType(typed: Typed): void;
  action: Pick<ButtonProps, 'label' | 'tone'>;
  /** A rejection is shown in the form, which keeps what was typed. */
  onSubmit(request: z.output<Schema>): Promise<unknown>;
}

const COMPLAINTS = ['required', 'tooShort', 'tooLong'] as const;

export function AccountForm<Schema extends z.ZodObject>(props: Props<Schema>) {
  const { schema, choosing = 'newPassword', typed, onType, action, onSubmit, username } = props;
  const { t } = useTranslation();
  const failureText = useFailureText();
  const [revealed, setRevealed] = useState(false);
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  useSpoken(busy ? t('shortcuts.assistant.waiting') : null);
  const names = Object.keys(schema.shape) as FieldName[];
  const hasPassword = names.includes('password') || names.includes('newPassword');
  const checked = schema.safeParse(Object.fromEntries(names.map((name) => [name, typed[name] ?? ''])));

  function complaintAbout(name: FieldName) {
    const issue = tried && checked.error?.issues.find(({ path }) => path[0] === name);
    if (!issue) return null;
    const complaint = COMPLAINTS.find((known) => known === issue.message) ?? 'badEmail';
    return typed[name] ? t(`account.invalid.${complaint}`) : t('account.invalid.required');
  }

  async function submit() {
    if (busy) return;
    setTried(true);
    setFailure(null);
    if (!checked.success) return;
    setBusy(true);
    await onSubmit(checked.data).catch((error: unknown) => setFailure(whatFailed(error)));
    setBusy(false);
  }

  function inputFor(name: FieldName) {
    if (name === 'email') return { kind: 'email', autoComplete: 'username' } as const;
    if (name === 'newEmail') return { kind: 'email' } as const;
    if (name === 'name') return { autoComplete: 'off' } as const;
    if (name === 'recoveryCode' || name === 'code') return { kind: 'exact', autoComplete: 'off' } as const;
    const kind = revealed ? 'exact' : 'password';
    return name === choosing
      ? ({ kind, autoComplete: 'new-password', hint: t('account.invalid.tooShort') } as const)
      : ({ kind, autoComplete: 'current-password' } as const);
  }

  return (
    <PasswordForm username={username}>
      <Column>
        {names.map((name) => (
          <TextField
            key={name}
            label={t(`account.fields.${name}`)}
            value={typed[name] ?? ''}
            onChange={(value) => onType({ ...typed, [name]: value })}
            onSubmit={submit}
            error={complaintAbout(name)}
            {...inputFor(name)}
          />
        ))}
        {hasPassword && (
          <ToggleRow title={t('account.showPassword')} value={revealed} onChange={setRevealed} />
        )}
        {failure && <Callout tone="problem" text={failureText(failure)} />}
        <Button tone="primary" {...action} busy={busy} onSelect={submit} />
      </Column>
    </PasswordForm>
  );
}
