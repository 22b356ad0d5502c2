import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { DeadEnd } from './DeadEnd';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <DeadEnd title={t('common.crashed.title')} body={t('common.crashed.body')} onLeave={resetErrorBoundary} />
  );
}

/** Keeps a crash to the screen that it happened in. The draft lives in the runtime, outside it. */
export function CrashGuard({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} resetKeys={[usePathname()]}>
      {children}
    </ErrorBoundary>
  );
}
