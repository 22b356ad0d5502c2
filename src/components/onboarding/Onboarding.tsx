import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { PointerHint } from '@/components/access/pointer/PointerHint';
import { SwitchHint } from '@/components/access/SwitchHint';
import { OwnKeyboardCard } from '@/components/appearance/PreviewCard';
import {
  Button,
  Column,
  flex,
  FooterButtons,
  LeafMark,
  Row,
  Screen,
  SpokenText,
  Text,
  Title,
  useFewLines,
  useMethodNeeds,
  useWindowShape,
} from '@/components/ui';
import { useRuntime, useSettings } from '@/runtime/context';
import { size, space } from '@/theme';

import { stepsFor } from './steps';

interface Props {
  /** An optional last step. It calls `finish` once the user has signed in. */
  signInStep?(finish: () => void): ReactNode;
}

const MARK_SIZE = 64;
/** In a lower window the first step scrolls, so the hint for a switch, whose user cannot, comes before the list. */
const ROOMY_HEIGHT = 700;

export function Onboarding({ signInStep }: Props) {
  const { t } = useTranslation();
  const { onboarded, device, speech } = useRuntime();
  const { height, short, twoPanes } = useWindowShape();
  const low = height < ROOMY_HEIGHT;
  const fewLines = useFewLines();
  const { handsFree } = useMethodNeeds();
  // The web platform has no scanning or dwell, so their users could not come back from it.
  const offersWebPlatform = device.platform === 'browser' && !handsFree;
  const setUp = stepsFor(useSettings('profile'));
  const [place, goTo] = useState(0);
  // Signing in can bring a profile with fewer languages, and so fewer steps.
  const index = Math.min(place, signInStep ? setUp.length : setUp.length - 1);

  useEffect(() => {
    if (index === 0 || device.platform !== 'phone') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goTo(index - 1);
      return true;
    });
    return () => subscription.remove();
  }, [index, device]);

  function finish() {
    speech.stop();
    void onboarded.set(true);
  }

  const steps = signInStep ? [...setUp, { name: 'signIn', content: signInStep(finish) } as const] : setUp;
  const { name, content } = steps[index];
  const first = index === 0;
  const last = index === steps.length - 1;
  const title = <Title centered>{t(`onboarding.titles.${name}`)}</Title>;

  const footer = (
    <>
      {first && <PointerHint />}
      <FooterButtons
        buttons={[
          {
            tone: 'primary',
            label: last ? t('onboarding.finish') : t('common.continue'),
            onSelect: last ? finish : () => goTo(index + 1),
            guardKey: 'onboarding',
          },
          first && { label: t('onboarding.startNow'), onSelect: finish },
        ]}
      />
    </>
  );

  return (
    <Screen
      key={index}
      footer={footer}
      aside={
        <Column gap="xl" style={styles.preview}>
          <Column style={styles.greeting}>
            <LeafMark size={MARK_SIZE * 2} />
          </Column>
          <OwnKeyboardCard />
        </Column>
      }
    >
      <Row style={styles.top}>
        <View style={[styles.side, short && flex.fill]}>
          {!first && (
            <Button shape="icon" icon="back" label={t('common.back')} onSelect={() => goTo(index - 1)} />
          )}
          <Text preset="caption" tone="softInk" style={flex.shrink}>
            {t('onboarding.step', { step: index + 1, steps: steps.length })}
          </Text>
        </View>
        {short && <View style={styles.title}>{title}</View>}
        <View style={[styles.end, short && flex.fill]}>
          {first && offersWebPlatform && (
            <Button
              role="link"
              preset={fewLines ? 'small' : undefined}
              tone="quiet"
              icon="supporter"
              label={t('onboarding.webPlatform')}
              // With a page load, so that the database does not stay open behind it.
              onSelect={() => openURL('/manage')}
              style={styles.link}
            />
          )}
        </View>
      </Row>
      <Column gap="xs" style={styles.greeting}>
        {first && !low && !twoPanes && <LeafMark size={MARK_SIZE} />}
        {!short && title}
        <SpokenText align="center">{t(`onboarding.prompts.${name}`)}</SpokenText>
        {first && low && <SwitchHint />}
      </Column>
      {content}
      {first && !low && <SwitchHint />}
      {first && (
        <Button
          tone="quiet"
          icon="restore"
          label={t('backup.restore.offer')}
          onSelect={() => router.push('/settings/restore')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', minHeight: size.target },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1.6 },
  end: { flexShrink: 1, alignItems: 'flex-end' },
  link: { paddingHorizontal: 0 },
  preview: { flexGrow: 1, justifyContent: 'center' },
  greeting: { alignItems: 'center' },
});
