import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text, useSpoken } from '@/components/ui';
import { useShell } from '@/runtime/context';

interface Props {
  code: string;
  copy: { label: string; text: string };
  children?: ReactNode;
}

/** A code to write down or pass on. It is spelled out, since a voice would read each group as a word. */
export function CodeCard({ code, copy, children }: Props) {
  const { t } = useTranslation();
  const { device, notices } = useShell();
  useSpoken([...code.replaceAll('-', '')].join(', '), 'en');
  const toClipboard = () =>
    device.sharing.copy(copy.text).then(
      () => notices.done(t('shortcuts.sharing.copied')),
      () => notices.problem(t('account.code.notCopied')),
    );
  return (
    <Card>
      <Text selectable preset="heading" align="center" lang="en">
        {code}
      </Text>
      <Button icon="copy" label={copy.label} onSelect={toClipboard} />
      {children}
    </Card>
  );
}
