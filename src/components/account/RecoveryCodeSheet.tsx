import { useTranslation } from 'react-i18next';

import { Button, Card, Remark, Sheet } from '@/components/ui';
import { useShell } from '@/runtime/context';

/** The code is never shown again, so a stray Escape or Back must not take it away. */
const stayOpen = () => undefined;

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
      <Remark>{t('account.code.body')}</Remark>
      <Card>
        <Remark selectable preset="heading" align="center" lang="en">
          {code}
        </Remark>
        <Button icon="copy" label={t('shortcuts.names.copy')} onSelect={copy} />
      </Card>
    </Sheet>
  );
}
