import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, ChoiceRow, RowCard, useCovered } from '@/components/ui';
import { useShell } from '@/runtime/context';
import { turnOn } from '@/services/access';
import { POINTER_SELECTS } from '@/types/records';

import { CallForm } from '../call/CallForm';
import { useInstructions } from '../describe';
import type { FormProps } from './DraftScreen';
import { NumberRow } from './NumberRow';
import { PracticeCard } from './PracticeKeys';
import { SwitchMapping } from './SwitchMapping';
import type { DraftProps } from './useAccessDraft';
import { useKeyListener, usePractice } from './usePractice';

export function PointerPractice({ draft }: DraftProps) {
  const { input } = useShell().device;
  const covered = useCovered();
  const running = useIsFocused() && !covered;
  const { options, keys } = draft;
  const byPointer = useMemo(() => ({ options: { ...options, ...turnOn('pointer') }, keys }), [options, keys]);
  const selector = usePractice(byPointer, running);
  useEffect(
    () => (running ? input.onPointer(selector.pointer.point) : undefined),
    [input, running, selector],
  );
  // Off the practice keys, the same switch may be the user's way about the screen.
  useKeyListener((edge) => selector.key(edge) && selector.pointer.isAimed(), running);
  return <PracticeCard selector={selector} hint={useInstructions(byPointer.options)} />;
}

export function PointerForm({ draft, practice }: FormProps) {
  const { t } = useTranslation();
  const { pointerSelect } = draft.options;
  const on = draft.name === 'pointer';
  return (
    <>
      <Callout icon="pointer" text={t('access.pointer.about')} />
      <RowCard>
        <ChoiceRow
          title={t('access.builder.selectsWith')}
          options={POINTER_SELECTS.map((value) => ({ value, title: t(`access.sources.${value}`) }))}
          value={pointerSelect}
          onChange={(chosen) => draft.change({ pointerSelect: chosen })}
        />
        {pointerSelect === 'dwell' ? (
          <NumberRow draft={draft} name="pointerDwellMs" title={t('access.pointer.dwellTime')} />
        ) : (
          <NumberRow
            draft={draft}
            name="debounceMs"
            title={t('access.touch.guard')}
            detail={t('access.touch.guardDetail')}
          />
        )}
        {pointerSelect === 'switch' && (
          <NumberRow
            draft={draft}
            name="switchHoldMs"
            title={t('access.touch.hold')}
            detail={t('access.touch.holdDetail')}
          />
        )}
      </RowCard>
      {on && draft.onDevice && pointerSelect === 'switch' && <SwitchMapping draft={draft} />}
      {on && practice}
      {on && <CallForm draft={draft} />}
    </>
  );
}
