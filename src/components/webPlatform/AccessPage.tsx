import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessEditor } from '@/components/access/AccessEditor';
import { ApplyButton } from '@/components/access/settings/ApplyButton';
import { useAccessDraft } from '@/components/access/settings/useAccessDraft';
import { useBrowserExit } from '@/components/phrases/editor/useBrowserExit';
import { Callout, goBack, Screen } from '@/components/ui';
import { useShell } from '@/runtime/context';

import { useOpenAccount } from './context';

export function AccessPage() {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  const draft = useAccessDraft();
  const released = useRef(false);

  async function mayLeave() {
    const label = t('access.builder.discard');
    released.current =
      !draft.changed ||
      (await dialogs.confirm({ title: t('access.builder.unsaved'), label, tone: 'danger' }));
    return released.current;
  }
  useImperativeHandle(useOpenAccount().openForm, () => ({ mayLeave }));
  useBrowserExit(
    () => draft.changed && !released.current,
    async () => (await mayLeave()) && goBack('/manage'),
  );

  return (
    <Screen title={t('settings.titles.access')} footer={<ApplyButton draft={draft} />}>
      <Callout icon="timer" text={t('webPlatform.trial')} />
      <AccessEditor draft={draft} />
    </Screen>
  );
}
