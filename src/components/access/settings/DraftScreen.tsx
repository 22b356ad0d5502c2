import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Screen, Toggle, useWindowShape } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { turnOn, type MethodName } from '@/services/access';

import { ApplyButton } from './ApplyButton';
import { useAccessDraft, type DraftProps } from './useAccessDraft';

export function TurnedDown({ draft }: DraftProps) {
  const { t } = useTranslation();
  return (
    draft.tryAgain && (
      <Callout
        icon="restore"
        text={draft.onDevice ? t('access.trial.wentBack') : t('webPlatform.accessNotKept')}
      >
        <Button label={t('common.tryAgain')} onSelect={draft.tryAgain} />
      </Callout>
    )
  );
}

/** A form shows its practice area in its midst, unless that has a pane of its own. */
export type FormProps = DraftProps & { practice: ReactNode };

interface Props {
  name: MethodName;
  title: string;
  Form: ComponentType<FormProps>;
  Practice: ComponentType<DraftProps>;
}

/** One method's settings. They are part of Access's draft, so Back loses nothing. */
export function MethodScreen({ name, title, Form, Practice }: Props) {
  const draft = useAccessDraft(useRuntime().access.edits);
  const { twoPanes } = useWindowShape();
  const practice = <Practice draft={draft} />;
  const toggle = (
    <Toggle
      label={title}
      value={draft.name === name}
      onChange={(on) => draft.change(turnOn(on ? name : 'touch'))}
    />
  );
  return (
    <Screen
      title={title}
      back="/settings/access"
      actions={toggle}
      aside={practice}
      footer={<ApplyButton draft={draft} />}
    >
      <TurnedDown draft={draft} />
      <Form draft={draft} practice={!twoPanes && practice} />
    </Screen>
  );
}
