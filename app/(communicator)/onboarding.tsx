import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

export default function OnboardingRoute() {
  const { t } = useTranslation();
  const { onboarded } = useRuntime();
  return (
    <Screen>
      <Button label={t('common.continue')} onSelect={() => onboarded.set(true)} />
    </Screen>
  );
}
