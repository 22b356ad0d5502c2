import { useTranslation } from 'react-i18next';

import { useFailureText } from '@/components/account/useFailureText';
import { failureOf, isApiError } from '@/services/api';
import { clashOf } from '@/services/manage';

/** Says why the server does not have something, if that is what the error is about. */
export function useAdvice() {
  const { t } = useTranslation();
  const failureText = useFailureText();
  return (error: unknown): string | undefined => {
    const clash = clashOf(error);
    if (clash) return t(`manage.clashes.${clash}`);
    if (!isApiError(error)) return undefined;
    const failure = failureOf(error);
    return failureText(failure === 'cancelled' ? 'signedOut' : failure);
  };
}
