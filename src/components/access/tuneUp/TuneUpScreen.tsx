import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  EmptyState,
  flex,
  FooterButtons,
  goBack,
  Heading,
  Icon,
  Prose,
  Screen,
  SpokenText,
  Text,
  useAttempt,
  useFewLines,
  useFormat,
  useSpoken,
  useWindowShape,
} from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { ENOUGH_ATTEMPTS, methodOf, type Advice, type Outcome } from '@/services/access';
import { corner, size, space, useTheme } from '@/theme';
import type { AccessOptions } from '@/types/records';

import { useReview } from '../describe';

const SETTING_TITLES = {
  holdMs: 'access.touch.hold',
  switchHoldMs: 'access.touch.hold',
  repeatGuardMs: 'access.touch.guard',
  debounceMs: 'access.touch.guard',
  intervalMs: 'access.numbers.intervalMs',
  lateMs: 'access.numbers.lateMs',
  dwellMs: 'access.numbers.dwellMs',
  pointerDwellMs: 'access.pointer.dwellTime',
} as const;

/** How much of its room the longest bar takes, which leaves the rest to its figure. */
const LONGEST_BAR_PERCENT = 72;
/** Of a line, for the name beside a bar. */
const NAME_SHARE = 0.32;

function Bar({ name, share, color }: { name: string; share: number; color: string }) {
  const figure = useFormat().percent(share);
  useSpoken(`${name}, ${figure}`);
  const { width, short } = useWindowShape();
  const nameAbove = useFewLines() && !short;
  const beside = nameAbove ? 0 : (Math.min(width, size.readable) - 4 * space.lg) * (1 - NAME_SHARE);
  return (
    <View style={!nameAbove && styles.line}>
      <Prose preset="caption" tone="softInk" beside={beside} style={!nameAbove && styles.barName}>
        {name}
      </Prose>
      <View style={[styles.line, !nameAbove && flex.fill]}>
        <View style={[styles.bar, { width: `${share * LONGEST_BAR_PERCENT}%`, backgroundColor: color }]} />
        <Text preset="label">{figure}</Text>
      </View>
    </View>
  );
}

function AdviceNote({ advice, options }: { advice: Advice; options: AccessOptions }) {
  const { t } = useTranslation();
  const { seconds } = useFormat();
  const { chip, onChip } = useTheme().colors;
  const title = t(`access.tuneUp.advice.${advice.reason}.title`);
  const body = t(`access.tuneUp.advice.${advice.reason}.body`);
  const time = (ms: number) => (ms === 0 ? t('common.off') : seconds(ms));
  const [setting, from, to] =
    advice.reason === 'largerKeys'
      ? [t('common.tabs.keyboard'), t('keyboard.types.qwerty'), t('keyboard.types.numeric10')]
      : [t(SETTING_TITLES[advice.setting]), time(options[advice.setting]), time(advice.to)];
  useSpoken(`${title}. ${body} ${setting}, ${to}`);
  return (
    <Card taped style={[styles.note, { backgroundColor: chip }]}>
      <Heading preset="heading" color={onChip}>
        {title}
      </Heading>
      <Prose color={onChip}>{body}</Prose>
      <View style={[styles.line, styles.wrapping]}>
        <Text preset="strong" color={onChip} style={[flex.grow, flex.shrink]}>
          {setting}
        </Text>
        <View style={styles.line}>
          <Text color={onChip}>{from}</Text>
          <Icon name="forward" size={size.smallIcon} color={onChip} />
          <Text preset="strong" color={onChip}>
            {to}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function TuneUpScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { access } = useRuntime();
  const fewLines = useFewLines();
  const { attempt } = useAttempt();
  const { count, shares, advice, options } = useReview();
  const isTimed = methodOf(options).needs.scanOrder && options.advanceSource === 'timer';
  const worst = Math.max(...shares.map(({ outcome, share }) => (outcome === 'fine' ? 0 : share)));
  const nameOf = (outcome: Outcome) =>
    t(`access.tuneUp.outcomes.${outcome === 'fine' && isTimed ? 'inTime' : outcome}`);

  function tryIt(change: Advice) {
    if (change.reason === 'largerKeys') access.tryKeyboard('numeric10');
    else void attempt(() => access.propose({ options: { ...options, [change.setting]: change.to } }));
  }

  const footer = advice && (
    <FooterButtons
      buttons={[
        { tone: 'primary', icon: 'check', label: t('access.tuneUp.try'), onSelect: () => tryIt(advice) },
        { label: t('access.tuneUp.notNow'), onSelect: () => goBack('/settings/access') },
      ]}
    />
  );
  const note = advice && <AdviceNote advice={advice} options={options} />;
  return (
    <Screen title={t('access.tuneUp.title')} back="/settings/access" footer={footer}>
      {fewLines && note}
      {count >= ENOUGH_ATTEMPTS / 10 && (
        <Card style={styles.chart}>
          <SpokenText preset="strong">{t('access.tuneUp.latest', { number: count })}</SpokenText>
          {shares.map(({ outcome, share }) => (
            <Bar
              key={outcome}
              name={nameOf(outcome)}
              share={share}
              color={
                outcome === 'fine' ? colors.scanOutline : share === worst ? colors.accent : colors.outline
              }
            />
          ))}
          <Text preset="caption" tone="softInk">
            {t('access.tuneUp.privacy')}
          </Text>
        </Card>
      )}
      {advice ? (
        <>
          {!fewLines && note}
          <SpokenText preset="caption" tone="softInk">
            {t('access.tuneUp.safe')}
          </SpokenText>
        </>
      ) : count < ENOUGH_ATTEMPTS ? (
        <EmptyState
          icon="speed"
          title={t('access.tuneUp.tooFew')}
          body={t('access.tuneUp.tooFewBody', { number: ENOUGH_ATTEMPTS })}
        />
      ) : (
        <EmptyState icon="chosen" title={t('access.tuneUp.nothing')} body={t('access.tuneUp.nothingBody')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  note: { gap: space.sm, marginTop: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  barName: { width: `${NAME_SHARE * 100}%` },
  bar: { height: size.smallIcon, minWidth: space.xs, flexShrink: 1, borderRadius: corner.paper },
});
