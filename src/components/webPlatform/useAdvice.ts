import { useFailureText } from '@/components/account/useFailureText';
import { failureOf, isApiError } from '@/services/api';

/** Says why the server does not have something, if that is what the error is about. */
export function useAdvice() {
  const failureText = useFailureText();
  return (error: unknown): string | undefined => {
    if (!isApiError(error)) return undefined;
    const failure = failureOf(error);
    return failureText(failure === 'cancelled' ? 'signedOut' : failure);
  };
}
