import { router, useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';
import { APP_NAME } from '@/lib/appName';

interface Props {
  title: string;
  body?: string;
  onLeave?(): void;
}

/** Stands in for a screen that cannot be shown, and leads back to the Keyboard. */
export function DeadEnd({ title, body, onLeave }: Props) {
  const { t } = useTranslation();
  const onTab = useSegments().some((segment) => segment === '(tabs)');
  const leave = () => {
    // Only a stack can dismiss.
    if (onTab) router.navigate('/');
    else router.dismissTo('/');
    onLeave?.();
  };
  return (
    <Screen title={APP_NAME}>
      <EmptyState icon="warning" title={title} body={body}>
        <Button tone="primary" label={t('common.toKeyboard')} onSelect={leave} />
      </EmptyState>
    </Screen>
  );
}
