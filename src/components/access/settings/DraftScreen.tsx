import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, goBack, Screen } from '@/components/ui';
import { useShell } from '@/runtime/context';

import { ApplyButton } from './ApplyButton';
import type { DraftProps } from './useAccessDraft';

interface Props extends DraftProps {
  title: string;
  parent: Href;
  actions?: ReactNode;
  children: ReactNode;
}

export function TurnedDown({ draft }: DraftProps) {
  const { t } = useTranslation();
  const { turnedDown, change } = draft;
  return (
    turnedDown && (
      <Callout icon="restore" text={t('access.trial.wentBack')}>
        <Button label={t('common.tryAgain')} onSelect={() => change(turnedDown)} />
      </Callout>
    )
  );
}

/** A screen that edits a draft, and asks before it drops one. */
export function DraftScreen({ draft, parent, children, ...screen }: Props) {
  const { t } = useTranslation();
  const { dialogs } = useShell();

  async function leave() {
    const question = {
      title: t('access.builder.unsaved'),
      label: t('access.builder.discard'),
      tone: 'danger',
    } as const;
    if (!draft.changed || (await dialogs.confirm(question))) goBack(parent);
  }

  return (
    <Screen {...screen} back={leave} footer={<ApplyButton draft={draft} />}>
      <TurnedDown draft={draft} />
      {children}
    </Screen>
  );
}
