import { useTranslation } from 'react-i18next';

import type { Failure } from '@/services/sync';

/** Gives the sentence for a `failureOf(error)`, or for a `whatFailed(error)`. */
export function useFailureText() {
  const { t } = useTranslation();
  return (failure: Failure): string => {
    switch (failure) {
      case 'noConnection':
      case 'timeout':
      case 'signedOut':
      case 'wrongCredentials':
      case 'wrongPassword':
      case 'wrongRecoveryCode':
      case 'wrongInvitation':
      case 'ownInvitation':
      case 'noAccess':
      case 'emailTaken':
      case 'rateLimited':
      case 'tooLarge':
      case 'quotaExceeded':
      case 'recordsFull':
      case 'unsupportedMedia':
        return t(`account.failures.${failure}`);
      case 'editedElsewhere':
      case 'pageTooOld':
        return t(`webPlatform.clashes.${failure}`);
      case 'full':
        return t('common.storage.full');
      case 'newer':
      case 'broken':
        return t('account.failures.storage');
      default:
        return t('account.failures.server');
    }
  };
}
