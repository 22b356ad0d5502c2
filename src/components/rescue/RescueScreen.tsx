import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  Button,
  Callout,
  Column,
  ListRow,
  RowCard,
  Screen,
  SpokenText,
  useAttempt,
  useScreenQuery,
} from '@/components/ui';
import { useRuntime } from '@/runtime/context';

export function RescueScreen() {
  const { t } = useTranslation();
  const { account, damage, library, media, rescue } = useRuntime();
  const lost = useStore(damage)?.lost ?? [];
  const { userId, status } = useStore(account.store);
  const records = useStore(library.store, ({ phrase, note }) => phrase.size + note.size);
  const strays = useScreenQuery(['strayMedia', records], media.unused).data?.length ?? 0;
  const { attempt, busy } = useAttempt();

  const finish = () =>
    attempt(async () => {
      await rescue.finish();
      router.dismissTo(strays > 0 ? '/phrases' : '/');
    });
  // It follows its explanation, which a small screen would leave out of sight of a footer.
  const finishButton = (
    <Button
      tone="primary"
      busy={busy}
      disabled={status === 'syncing'}
      label={strays > 0 ? t('rescue.strays.keep') : t('common.done')}
      onSelect={finish}
    />
  );

  return (
    <Screen title={t('rescue.title')} back="/settings/account">
      {lost.length > 0 && (
        <Callout icon="warning" text={lost.map((kind) => t(`rescue.lost.${kind}`)).join('\n')} />
      )}
      <SpokenText>{t('rescue.copies')}</SpokenText>
      <RowCard>
        <ListRow
          icon="restore"
          title={t('backup.restore.offer')}
          onSelect={() => router.push('/settings/restore')}
        />
        <ListRow
          icon={userId ? 'sync' : 'signIn'}
          title={userId ? t('settings.titles.account') : t('account.ways.signIn')}
          detail={userId ? t(`account.status.${status}`) : undefined}
          onSelect={() => router.push('/settings/account')}
        />
      </RowCard>
      {strays > 0 && (
        <Column gap="sm">
          <SpokenText preset="strong">{t('rescue.strays.found', { total: strays })}</SpokenText>
          <SpokenText>{t('rescue.strays.advice')}</SpokenText>
        </Column>
      )}
      {finishButton}
    </Screen>
  );
}
