import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, goBack, Row, Screen, TitleButton } from '@/components/ui';

interface Props {
  title: string;
  parent: Href;
  add: Href;
  print: Href;
  empty: boolean;
  arranging: boolean;
  onArranging(arranging: boolean): void;
  /** Take the place of the usual tools while arranging. */
  arrangeTools: ReactNode;
  moreTools?: ReactNode;
  children: ReactNode;
}

/** The title and tools of Edit mode. */
export function EditFrame({
  title,
  parent,
  add,
  print,
  empty,
  arranging,
  onArranging,
  arrangeTools,
  moreTools,
  children,
}: Props) {
  const { t } = useTranslation();
  const tools = (
    <Row wrap gap="xs">
      <Button
        shape="stacked"
        firm
        tone="primary"
        icon="add"
        label={t('common.add')}
        onSelect={() => router.push(add)}
      />
      <Button
        shape="stacked"
        firm
        icon="swipes"
        label={t('phrases.arrange.select')}
        disabled={empty}
        onSelect={() => onArranging(true)}
      />
      {moreTools}
      <Button
        shape="stacked"
        firm
        icon="print"
        label={t('print.title')}
        onSelect={() => router.push(print)}
      />
      <Button
        shape="stacked"
        firm
        icon="restore"
        label={t('phrases.deleted.restore')}
        onSelect={() => router.push('/edit/deleted')}
      />
    </Row>
  );
  return (
    <Screen
      wide
      scroll={empty}
      title={title}
      back={arranging ? () => onArranging(false) : undefined}
      actions={<TitleButton icon="check" label={t('common.done')} onSelect={() => goBack(parent)} />}
      footer={arranging ? arrangeTools : tools}
    >
      {children}
    </Screen>
  );
}
