import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Heading, ListRow, RowCard, ScanGroup, Screen, Text, type IconName } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { TUTORIAL_NAMES, type TutorialName } from '@/services/help';
import { space } from '@/theme';

import { useTrainingRequests } from './training/useTrainingRequests';
import { VideoTiles } from './video/VideoTiles';

const ICONS: Record<TutorialName, IconName> = {
  message: 'keyboardTab',
  prediction: 'shortcuts',
  recording: 'record',
  switch: 'oneSwitch',
  languages: 'languages',
};

function Tutorials() {
  const { t } = useTranslation();
  const done = useStore(useRuntime().help.tutorialsDone);
  return (
    <ScanGroup cue={t('help.sections.tutorials')}>
      <RowCard>
        {TUTORIAL_NAMES.map((name) => {
          const title = t(`help.tutorials.${name}`);
          return (
            <ListRow
              key={name}
              icon={ICONS[name]}
              title={title}
              {...(done.includes(name) && { trailing: 'chosen', label: `${title}, ${t('common.done')}` })}
              onSelect={() => router.push(`/help/tutorial/${name}`)}
            />
          );
        })}
      </RowCard>
    </ScanGroup>
  );
}

function Training() {
  const { t } = useTranslation();
  const { current } = useTrainingRequests();
  const begun = current && (current.topic !== '' || current.preferredDate !== null);
  const status = begun ? t(`help.statuses.${current.status}`) : undefined;
  return (
    <RowCard>
      <ListRow
        icon={current?.status === 'failed' ? 'warning' : 'calendar'}
        title={t('help.training.title')}
        setting={status}
        detail={status ?? t('help.training.about')}
        onSelect={() => router.push('/help/training')}
      />
    </RowCard>
  );
}

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.titles.help')} back="/settings">
      <View style={styles.headed}>
        <Heading>{t('help.sections.tutorials')}</Heading>
        <Text preset="small" face="regular" tone="softInk">
          {t('help.onlyPractice')}
        </Text>
      </View>
      <Tutorials />
      <Heading>{t('help.sections.videos')}</Heading>
      <VideoTiles />
      <Training />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
