import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFailureText } from '@/components/account/useFailureText';
import { Button, Callout, Field, Screen, TextField, useSpoken } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { failureOf } from '@/services/api';
import { MAX_TRAINING_TOPIC } from '@/types/api';
import type { TrainingRequest } from '@/types/training';

import { DatePicker } from './DatePicker';
import { SentRequests } from './SentRequests';

export function TrainingForm({ trainingRequest }: { trainingRequest: TrainingRequest }) {
  const { t } = useTranslation();
  const { account, help, notices } = useRuntime();
  const { store, check, change, send } = help.trainingRequests;
  const sending = useStore(store, (state) => state.sending);
  const email = useStore(account.store, (state) => (state.userId === null ? null : state.email));
  const failureText = useFailureText();
  const [tried, setTried] = useState(false);
  const failed = trainingRequest.status === 'failed';
  useSpoken(sending ? t('shortcuts.assistant.waiting') : null);

  const { problems } = check(trainingRequest);
  const errors = {
    topic:
      problems.topic === 'tooLong' || problems.topic === 'unstorable'
        ? t(`phrases.problems.${problems.topic}`, { max: MAX_TRAINING_TOPIC })
        : problems.topic && t('account.invalid.required'),
    contact:
      problems.contact &&
      (trainingRequest.contact ? t('account.invalid.badEmail') : t('account.invalid.required')),
    date: problems.preferredDate && t('help.training.badDate'),
  };
  // A limit shows as soon as it is passed. The rest wait for Send, since the user may not have finished.
  const fieldOf = (name: keyof typeof errors) => ({
    label: t(`help.training.${name}`),
    error: tried || (name === 'topic' && problems.topic === 'tooLong') ? errors[name] : null,
  });

  async function submit() {
    setTried(true);
    // The field itself may be scrolled out of view.
    const wrong = (['topic', 'contact', 'date'] as const).find((name) => errors[name]);
    if (wrong) return notices.problem(`${fieldOf(wrong).label}\n${errors[wrong]}`);
    try {
      await send();
      // The reason that it failed before may still be on show.
      if (failed) notices.done(t('help.statuses.sent'));
    } catch (error) {
      notices.problem(failureText(failureOf(error)));
    }
  }

  return (
    <Screen
      title={t('help.training.title')}
      back="/help"
      footer={
        <Button
          tone="primary"
          icon="send"
          label={failed ? t('help.training.resend') : t('help.training.send')}
          busy={sending}
          onSelect={submit}
        />
      }
    >
      {failed && <Callout tone="problem" text={t('help.training.failed')} />}
      <TextField
        {...fieldOf('topic')}
        multiline
        value={trainingRequest.topic}
        onChange={(topic) => change({ topic })}
      />
      {email === null && (
        <TextField
          {...fieldOf('contact')}
          kind="email"
          value={trainingRequest.contact}
          onChange={(contact) => change({ contact })}
        />
      )}
      <Field {...fieldOf('date')}>
        <DatePicker
          label={t('help.training.date')}
          value={trainingRequest.preferredDate}
          onChange={(preferredDate) => change({ preferredDate })}
        />
      </Field>
      {email !== null && <Callout icon="account" text={t('help.training.reply', { email })} />}
      <SentRequests />
    </Screen>
  );
}
