import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KeyboardForm } from '@/components/keyboard/KeyboardForm';
import { ShortcutsForm } from '@/components/shortcuts/ShortcutsForm';
import { Callout, Column, Heading, Screen } from '@/components/ui';
import { LanguagesForm } from '@/components/voices/LanguagesForm';
import { Substitutions } from '@/components/words/Substitutions';
import { space } from '@/theme';
import type { SubstitutionUse } from '@/types/records';

function SubstitutionSection({ use }: { use: SubstitutionUse }) {
  const { t } = useTranslation();
  return (
    <Column style={styles.section}>
      <Heading preset="heading" tone="ink">
        {t(`words.title.${use}`)}
      </Heading>
      <Substitutions use={use} />
    </Column>
  );
}

export function LanguagesPage() {
  const { t } = useTranslation();
  return (
    <Screen title={t('webPlatform.pages.languages')}>
      <LanguagesForm />
      <Callout text={t('webPlatform.voices')} />
      <SubstitutionSection use="pronunciation" />
    </Screen>
  );
}

export function KeyboardPage() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.titles.keyboard')}>
      <KeyboardForm />
      <SubstitutionSection use="abbreviation" />
    </Screen>
  );
}

export function ShortcutsPage() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.titles.shortcuts')}>
      <ShortcutsForm />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.md } });
