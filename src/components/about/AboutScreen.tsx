import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Heading, LeafMark, Prose, SpokenText, Screen, Text } from '@/components/ui';
import { APP_NAME } from '@/lib/appName';
import { size } from '@/theme';

// Not through expo-constants: on the web, Metro's cache keeps its copy from the release before.
import appConfig from '../../../app.json';
import { Credits } from './Credits';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.titles.about')} back="/settings">
      <Column gap="xs" style={styles.centered}>
        <LeafMark size={size.target * 1.5} />
        <Heading preset="heading" face="hand" tone="ink" lang="en">
          {APP_NAME}
        </Heading>
        <Prose align="center">{t('settings.about.tagline')}</Prose>
        <Text preset="caption" tone="softInk">
          {t('settings.about.version', { version: appConfig.expo.version })}
        </Text>
      </Column>
      <Card taped>
        <Heading>{t('settings.about.privacy')}</Heading>
        <SpokenText>{t('settings.about.privacyBody')}</SpokenText>
        <Heading>{t('settings.about.translations')}</Heading>
        <SpokenText>{t('settings.about.translationsBody')}</SpokenText>
      </Card>
      <Heading>{t('settings.about.credits')}</Heading>
      <Prose preset="caption">{t('settings.about.corpora')}</Prose>
      <Credits />
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
