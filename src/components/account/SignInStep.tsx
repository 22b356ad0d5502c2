import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { SignInButtons } from './SignInButtons';

/** The last step of onboarding. */
export function SignInStep({ onSignedIn }: { onSignedIn(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="synced" title={t('settings.titles.account')}>
      <SignInButtons onSignedIn={onSignedIn} />
    </EmptyState>
  );
}
