import { useTranslation } from 'react-i18next';

import { Button, SpokenText, Sheet } from '@/components/ui';

import { CodeCard } from './CodeCard';

/** The code is never shown again, so a stray Escape or Back must not take it away. */
const stayOpen = () => undefined;

export function RecoveryCodeSheet({ code, onKept }: { code: string; onKept(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      shape="question"
      title={t('account.fields.recoveryCode')}
      onClose={stayOpen}
      footer={<Button tone="primary" label={t('account.code.kept')} onSelect={onKept} />}
    >
      <SpokenText>{t('account.code.body')}</SpokenText>
      <CodeCard code={code} copy={{ label: t('shortcuts.names.copy'), text: code }} />
    </Sheet>
  );
}
