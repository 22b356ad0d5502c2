import { useTranslation } from 'react-i18next';

import { Button, Card, SpokenText, Sheet, Text, useSpoken } from '@/components/ui';
import { useShell } from '@/runtime/context';

/** The code is never shown again, so a stray Escape or Back must not take it away. */
const stayOpen = () => undefined;

/** Spelled out, since a voice would read each group as a word. */
function Code({ code }: { code: string }) {
  useSpoken([...code.replaceAll('-', '')].join(', '), 'en');
  return (
    <Text selectable preset="heading" align="center" lang="en">
      {code}
    </Text>
  );
}

export function RecoveryCodeSheet({ code, onKept }: { code: string; onKept(): void }) {
  const { t } = useTranslation();
  const { device, notices } = useShell();
  const copy = () =>
    device.sharing.copy(code).then(
      () => notices.done(t('shortcuts.sharing.copied')),
      () => notices.problem(t('account.code.notCopied')),
    );

  return (
    <Sheet
      shape="question"
      title={t('account.fields.recoveryCode')}
      onClose={stayOpen}
      footer={<Button tone="primary" label={t('account.code.kept')} onSelect={onKept} />}
    >
      <SpokenText>{t('account.code.body')}</SpokenText>
      <Card>
        <Code code={code} />
        <Button icon="copy" label={t('shortcuts.names.copy')} onSelect={copy} />
      </Card>
    </Sheet>
  );
}
