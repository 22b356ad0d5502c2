import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Column, flex, goBack, Heading, Row, Text, useSpoken, useWindowShape } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { useSettings } from '@/runtime/context';
import type { Tutorial } from '@/services/help';
import { corner, size, space, useTheme } from '@/theme';

import { StepNote } from '../StepNote';
import { useControlNames } from '../useControlNames';

/** Where the tabs would be, so that the scene is scanned just as it is outside a tutorial. */
const SCAN_ORDER = 100;
/** Under this height, at the usual text size, the scene needs the room that the title would take. */
const ROOMY_HEIGHT = 640;

export const leaveTutorial = () => goBack('/help');

/** Says what to do next, and offers Skip and the way out. */
export function Coach({ tutorial }: { tutorial: Tutorial }) {
  const { t } = useTranslation();
  const { name, steps } = tutorial;
  const { done, step } = useStore(tutorial.store);
  const { primaryLang, secondaryLang } = useSettings('profile');
  const { height, landscape, tablet } = useWindowShape();
  const roomy = height >= ROOMY_HEIGHT * Math.sqrt(useTheme().fontScale);
  // Between the two buttons, the note would have only a few words to a line.
  const narrow = !roomy && !landscape && !tablet;
  const title = t(`help.tutorials.${name}`);
  useSpoken(`${title}. ${t('help.onlyPractice')}`);

  const names = {
    ...useControlNames(),
    first: LANGUAGES[primaryLang].ownName,
    second: LANGUAGES[secondaryLang ?? primaryLang].ownName,
  };
  const note = {
    texts: [...steps.map((step) => t(`help.steps.${step}`, names)), t(`help.endings.${name}`, names)],
    place: done.length,
    steps: steps.length,
  };
  const leave = (
    <Button shape="icon" icon="close" label={t('help.leave')} order={1} onSelect={leaveTutorial} />
  );

  return (
    <View style={[styles.coach, roomy && styles.roomy]}>
      <Row order={SCAN_ORDER} style={styles.bar}>
        {!narrow && leave}
        {roomy ? (
          <View style={flex.fill}>
            <Heading preset="action" face="hand" tone="ink">
              {title}
            </Heading>
            <Text preset="small" face="regular" tone="softInk">
              {t('help.onlyPractice')}
            </Text>
          </View>
        ) : (
          <StepNote {...note} bare style={styles.between} />
        )}
        <Column gap="xs">
          {narrow && leave}
          <View style={styles.onward}>
            <Button
              shape="stacked"
              {...(step
                ? { icon: 'toEnd', label: t('help.skip'), onSelect: tutorial.skip }
                : { icon: 'check', label: t('common.done'), onSelect: leaveTutorial, tone: 'primary' })}
            />
          </View>
        </Column>
      </Row>
      {roomy && <StepNote {...note} />}
    </View>
  );
}

const styles = StyleSheet.create({
  coach: { paddingHorizontal: space.sm, paddingTop: space.xs },
  roomy: { width: '100%', maxWidth: size.readable, alignSelf: 'center', gap: space.md, paddingTop: space.sm },
  bar: { alignItems: 'center', borderRadius: corner.control },
  between: { flex: 1, alignSelf: 'stretch' },
  onward: { flexDirection: 'row', width: size.target + space.xxl },
});
