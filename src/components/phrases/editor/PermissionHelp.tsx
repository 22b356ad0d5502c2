import { useTranslation } from 'react-i18next';

import { Button, Callout, useSystemUiWarning } from '@/components/ui';
import type { PictureSource } from '@/device/media/types';
import { useShell } from '@/runtime/context';

export function PermissionHelp({ refused, text }: { refused: 'microphone' | PictureSource; text?: string }) {
  const { t } = useTranslation();
  const { device, dialogs } = useShell();
  const mayOpen = useSystemUiWarning();
  async function open() {
    const { openSystemSettings } = device.media;
    if (!openSystemSettings)
      await dialogs.ask({ title: t('phrases.denied.browserTitle'), body: t('phrases.denied.browser') });
    else if (await mayOpen()) await openSystemSettings();
  }
  return (
    <Callout tone="problem" text={text ?? t(`phrases.denied.${refused}`)}>
      <Button role="link" icon="settings" label={t('phrases.denied.settings')} onSelect={open} />
    </Callout>
  );
}
