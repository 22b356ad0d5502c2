import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { NumberRow } from '@/components/access/settings/NumberRow';
import { Presets } from '@/components/access/settings/Presets';
import { ScanPractice } from '@/components/access/settings/ScanPractice';
import { SwitchMapping } from '@/components/access/settings/SwitchMapping';
import { useAccessDraft, type AccessDraft } from '@/components/access/settings/useAccessDraft';
import { Callout, RowCard, Scroller } from '@/components/ui';
import { paceOf } from '@/services/access';
import type { TutorialEvent, StepName } from '@/services/help';
import { size, space } from '@/theme';
import { usesSource } from '@/types/records';

import type { SceneProps } from './scenes';

/** The scanning settings, a part at a time. Nothing here applies the draft, so the user's method stays. */
export function ScanningScene({ tutorial }: SceneProps) {
  const { t } = useTranslation();
  const draft = useAccessDraft();
  const scroller = useRef<ScrollView>(null);
  const { step, done } = useStore(tutorial.store);
  const reached = (wanted: StepName) => tutorial.steps.indexOf(wanted) <= done.length;
  const hasSwitch = usesSource(draft.options, 'switch');
  const pace = paceOf(draft.options);
  const time = pace === 'previewRate' ? null : pace;

  // Some ways to scan have no switch to connect, or no time to set.
  const needless = (step === 'connect' && !hasSwitch) || (step === 'pace' && !time);
  useEffect(() => {
    if (needless) tutorial.skip();
    else scroller.current?.scrollToEnd({ animated: false });
  }, [needless, step, tutorial]);

  const noticing = (event: TutorialEvent): AccessDraft => ({
    ...draft,
    change(options) {
      draft.change(options);
      tutorial.notice(event);
    },
    changeKeys(keys) {
      draft.changeKeys(keys);
      tutorial.notice(event);
    },
  });

  return (
    <Scroller ref={scroller} contentContainerStyle={styles.form}>
      <Presets draft={noticing('choseWay')} />
      {reached('connect') && hasSwitch && <SwitchMapping draft={noticing('mappedSwitch')} />}
      {draft.problem && <Callout tone="problem" text={t(`access.problems.${draft.problem}`)} />}
      {reached('pace') && time && (
        <RowCard>
          <NumberRow draft={noticing('changedPace')} name={time} title={t(`access.numbers.${time}`)} />
        </RowCard>
      )}
      {reached('star') && <ScanPractice draft={draft} onStar={() => tutorial.notice('pickedStar')} />}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: size.readable, alignSelf: 'center', gap: space.md, padding: space.lg },
});
