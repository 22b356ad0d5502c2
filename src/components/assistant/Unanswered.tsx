import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, EmptyState, goBack, Loading, Text, useSpoken } from '@/components/ui';
import type { ApiFailure } from '@/services/api';
import type { SendProblem } from '@/services/assistant';
import { size } from '@/theme';
import { MAX_ENGINE_TEXT } from '@/types/api';

import type { AnswerStatus } from './useAnswer';

function Waiting() {
  const { t } = useTranslation();
  const waiting = t('shortcuts.assistant.waiting');
  useSpoken(waiting);
  return (
    <Column style={styles.waiting}>
      <View>
        <Loading label={waiting} />
      </View>
      <Button label={t('common.cancel')} onSelect={() => goBack()} />
      <Text preset="caption" tone="softInk" align="center">
        {t('shortcuts.assistant.privacy')}
      </Text>
    </Column>
  );
}

function Failed({ failure, retry }: { failure: ApiFailure; retry(): void }) {
  const { t } = useTranslation();
  function advice() {
    switch (failure) {
      case 'noConnection':
      case 'noEngine':
      case 'unsupportedLanguages':
        return t(`shortcuts.assistant.failures.${failure}`);
      case 'rateLimited':
        return t('account.failures.rateLimited');
      default:
        return t('common.crashed.body');
    }
  }
  return (
    <View role="alert" style={styles.whole}>
      <EmptyState
        icon={failure === 'noConnection' ? 'offline' : 'warning'}
        title={t('shortcuts.assistant.unavailable')}
        body={advice()}
      >
        <Button tone="primary" icon="restore" label={t('common.tryAgain')} onSelect={retry} />
      </EmptyState>
    </View>
  );
}

function Blocked({ problem, example }: { problem: SendProblem; example?: string }) {
  const { t } = useTranslation();
  const toKeyboard = { label: t('common.toKeyboard'), onSelect: () => goBack() };
  const states = {
    empty: { icon: 'thought', title: t('keyboard.refused.nothingToSay'), body: example, wayOn: toKeyboard },
    tooLong: {
      icon: 'text',
      title: t('shortcuts.assistant.tooLong'),
      body: t('shortcuts.assistant.tooLongAdvice', { most: MAX_ENGINE_TEXT }),
      wayOn: toKeyboard,
    },
    signedOut: {
      icon: 'account',
      title: t('shortcuts.assistant.signedOut'),
      body: t('shortcuts.assistant.privacy'),
      wayOn: { label: t('account.ways.signIn'), onSelect: () => router.navigate('/settings/account') },
    },
    oneLanguage: {
      icon: 'languages',
      title: t('shortcuts.assistant.oneLanguage'),
      wayOn: {
        label: t('settings.titles.languages'),
        onSelect: () => router.navigate('/settings/languages'),
      },
    },
  } as const;
  const { wayOn, ...state } = states[problem];
  return (
    <EmptyState {...state}>
      <Button tone="primary" {...wayOn} />
    </EmptyState>
  );
}

/** Says why there is no answer to show, and what to do next. `example` is for an empty message. */
export function Unanswered({
  problem,
  failure,
  failures,
  retry,
  example,
}: AnswerStatus & { example?: string }) {
  if (problem) return <Blocked problem={problem} example={example} />;
  return failure ? <Failed key={failures} failure={failure} retry={retry} /> : <Waiting />;
}

const styles = StyleSheet.create({
  whole: { flexGrow: 1 },
  waiting: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '88%',
    maxWidth: size.dialog,
  },
});
