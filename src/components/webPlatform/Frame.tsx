import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useBrowserExit } from '@/components/phrases/editor/useBrowserExit';
import {
  Button,
  Callout,
  EmptyState,
  flex,
  Loading,
  Row,
  Screen,
  Sheet,
  useWindowShape,
  type IconName,
} from '@/components/ui';
import { useShell } from '@/runtime/context';
import { size, space, useTheme } from '@/theme';

import { Brand } from './Brand';
import { useOpenAccount, usePeople } from './context';
import { Navigation } from './Navigation';
import { PersonSwitcher } from './PersonSwitcher';
import { useAdvice } from './useAdvice';
import { useRoom, WIDTHS } from './useRoom';
import { useSyncStatus } from './useSyncStatus';

/** While the tab is in view. It is also how long a device waits before it sends an edit. */
const REFRESH_MS = 10_000;

function Sidebar() {
  const { short } = useWindowShape();
  const { supportsOthers } = usePeople();
  const { colors, outlineWidth } = useTheme();
  const paint = { backgroundColor: colors.paper, borderColor: colors.outline, borderEndWidth: outlineWidth };
  return (
    <View style={[styles.sidebar, paint]}>
      {!(short && supportsOthers) && <Brand />}
      {supportsOthers && <PersonSwitcher />}
      <Navigation />
    </View>
  );
}

function TopBar() {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const { supportsOthers } = usePeople();
  const [open, setOpen] = useState(false);
  const paint = {
    backgroundColor: colors.paper,
    borderColor: colors.outline,
    borderBottomWidth: outlineWidth,
  };
  return (
    <Row style={[styles.topBar, paint]}>
      <View style={flex.fill}>{supportsOthers ? <PersonSwitcher /> : <Brand />}</View>
      <Button shape="icon" tone="quiet" {...useSyncStatus()} />
      <Button shape="icon" icon="menu" label={t('webPlatform.menu')} onSelect={() => setOpen(true)} />
      {open && (
        <Sheet title={t('webPlatform.menu')} onClose={() => setOpen(false)}>
          <Navigation onChosen={() => setOpen(false)} />
        </Sheet>
      )}
    </Row>
  );
}

function Setback({
  onRetry,
  ...words
}: {
  icon: IconName;
  title: string;
  body?: string;
  onRetry(): unknown;
}) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState {...words}>
        <Button tone="primary" label={t('common.tryAgain')} onSelect={() => onRetry()} />
      </EmptyState>
    </Screen>
  );
}

/** Over the title, where it moves nothing, for as long as it is true. */
function HangingSave() {
  const { t } = useTranslation();
  if (!useStore(useOpenAccount().account.saveHangs)) return null;
  return (
    <View style={styles.hanging}>
      <Callout tone="problem" icon="wait" text={t('webPlatform.slowSave')} />
    </View>
  );
}

/** The navigation round a page. It keeps the account's records fresh, and shows the page once they are in. */
export function Frame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { notices } = useShell();
  const { account, platform } = useOpenAccount();
  const { changesQuery, isBusy } = account;
  const { navigation: beside } = useRoom();
  const adviceOn = useAdvice();
  const pathname = usePathname();
  const { data, error, refetch } = useQuery({
    ...changesQuery,
    refetchInterval: REFRESH_MS,
    refetchOnReconnect: true,
  });
  useQuery({ queryKey: ['people'], queryFn: platform.refreshPeople, refetchInterval: REFRESH_MS });

  useBrowserExit(isBusy, () => notices.problem(t('import.keepOpen')));

  return (
    <View style={[flex.fill, beside && styles.beside]}>
      {beside ? <Sidebar /> : <TopBar />}
      <View style={flex.fill}>
        {data ? (
          <ErrorBoundary
            resetKeys={[pathname]}
            fallbackRender={({ resetErrorBoundary }) => (
              <Setback icon="warning" title={t('common.crashed.title')} onRetry={resetErrorBoundary} />
            )}
          >
            {children}
          </ErrorBoundary>
        ) : error ? (
          <Setback
            icon="offline"
            title={t('account.status.error')}
            body={adviceOn(error)}
            onRetry={refetch}
          />
        ) : (
          <Loading />
        )}
        <HangingSave />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  sidebar: { width: WIDTHS.navigation, gap: space.md, padding: space.md, paddingBottom: space.xs },
  hanging: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.readable,
    padding: space.md,
    pointerEvents: 'none',
  },
  topBar: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
