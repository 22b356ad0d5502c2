import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Callout,
  Card,
  Column,
  flex,
  Icon,
  ProgressBar,
  SpokenText,
  Text,
  useWholeWords,
  type IconName,
} from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { corner, size, space, useTheme } from '@/theme';
import type { Progress } from '@/types/progress';

import { useFailureText } from './useFailureText';
import { useLastSync } from './useSyncSummary';

const ICONS = {
  signedOut: 'account',
  idle: 'synced',
  waiting: 'timer',
  syncing: 'sync',
  error: 'offline',
} satisfies Record<string, IconName>;

const LEFT_OVER = ['refused', 'refusedFiles', 'awaitedFiles', 'unreadable'] as const;

function Transfer({ way, progress }: { way: 'uploads' | 'downloads'; progress: Progress | null }) {
  const { t } = useTranslation();
  if (!progress) return null;
  const label = t(`account.${way}`, { ...progress });
  return (
    <Column gap="xs">
      <Text preset="caption" tone="softInk">
        {label}
      </Text>
      <ProgressBar label={label} value={progress.done / progress.total} />
    </Column>
  );
}

/** Whose data this is, and how it stands with the server. The children are its buttons. */
export function SyncCard({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const failureText = useFailureText();
  const lastSync = useLastSync();
  const { access, account } = useRuntime();
  const state = useStore(account.store);
  const accessWaiting = useStore(access.changeWaiting);
  const { status, email, unsent, lastError } = state;
  const emailSize = useWholeWords(email ?? '', 'strong', space.xl * 3);
  const leftOver = LEFT_OVER.filter((name) => state[name] > 0);
  const standing = status === 'idle' && unsent + leftOver.length > 0 ? 'waiting' : status;

  // What comes and goes is below the buttons, so that they never move from under a finger.
  return (
    <Card taped>
      <View style={styles.header}>
        <View style={[styles.badge, { backgroundColor: colors.chip }]}>
          <Icon name={ICONS[standing]} color={colors.onChip} />
        </View>
        <View style={flex.fill}>
          <SpokenText role="status" preset="heading" beside={size.row}>
            {t(`account.status.${standing}`)}
          </SpokenText>
          {email !== null && (
            <Text preset="caption" tone="softInk">
              {lastSync}
            </Text>
          )}
        </View>
      </View>
      {email !== null && (
        <Text preset="strong" size={emailSize}>
          {email}
        </Text>
      )}
      {status === 'signedOut' && (
        <Text>{email === null ? t('account.invitation') : t('account.signInAgain')}</Text>
      )}
      {children}
      {unsent > 0 && <SpokenText>{t('account.unsent', { number: unsent })}</SpokenText>}
      <Transfer way="uploads" progress={state.uploads} />
      <Transfer way="downloads" progress={state.downloads} />
      {accessWaiting && <Callout icon="access" text={t('account.accessWaiting')} />}
      {state.overruled > 0 && <Callout icon="restore" text={t('phrases.deleted.overruled')} />}
      {lastError && (
        <Callout tone="problem" text={failureText(lastError)}>
          <Text preset="caption">{t('account.willRetry')}</Text>
        </Callout>
      )}
      {leftOver.map((name) => (
        <Callout key={name} text={t(`account.leftOver.${name}`, { number: state[name] })}>
          {name === 'refused' && state.recordsFull && (
            <Text preset="caption">{failureText('recordsFull')}</Text>
          )}
        </Callout>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: {
    width: size.target,
    height: size.target,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
