import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, ListRow, RowCard, ScanGroup, ToggleRow } from '@/components/ui';
import { longPressOf, longPressUses, usesSource } from '@/types/records';

import { NumberRow } from './NumberRow';
import type { DraftProps } from './useAccessDraft';

/** The settings that few people need, and of those only the ones that this pair of inputs uses. */
export function FineTuning({ draft }: DraftProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { options, change } = draft;
  const timed = options.advanceSource === 'timer';
  const presses = usesSource(options, 'switch') || usesSource(options, 'tap');
  const canBeHeld =
    options.advanceSource === 'switch' ||
    (options.advanceSource === 'tap' && options.selectSource !== 'gesture');

  const numberRow = (name: 'groupLoops' | 'firstStopExtraMs' | 'lateMs' | 'swipeDistance' | 'intervalMs') => (
    <NumberRow key={name} draft={draft} name={name} title={t(`access.numbers.${name}`)} />
  );
  const toggleRow = (
    name: 'backFirst' | 'pauseAfterSelect' | 'waitForCue' | 'holdToRepeat' | 'actOnRelease',
  ) => (
    <ToggleRow
      key={name}
      title={t(`access.toggles.${name}`)}
      value={options[name]}
      onChange={(on) => change({ [name]: on })}
    />
  );
  const repeats = canBeHeld && !options.actOnRelease && longPressOf(options) !== 'select';
  const rows = [
    timed && numberRow('firstStopExtraMs'),
    timed && numberRow('lateMs'),
    timed && numberRow('groupLoops'),
    usesSource(options, 'gesture') && numberRow('swipeDistance'),
    presses && (
      <NumberRow
        key="hold"
        draft={draft}
        name="switchHoldMs"
        title={t('access.touch.hold')}
        detail={t('access.touch.holdDetail')}
      />
    ),
    <NumberRow
      key="debounce"
      draft={draft}
      name="debounceMs"
      title={t('access.touch.guard')}
      detail={t('access.touch.guardDetail')}
    />,
    longPressUses(options).length > 1 && (
      <ChoiceRow
        key="longPress"
        title={t('access.builder.longPress')}
        options={longPressUses(options).map((value) => ({
          value,
          title: value === 'off' ? t('common.off') : t(`access.commands.${value}`),
        }))}
        value={longPressOf(options)}
        onChange={(longPress) => change({ longPress })}
      />
    ),
    presses && toggleRow('actOnRelease'),
    repeats && toggleRow('holdToRepeat'),
    repeats && options.holdToRepeat && numberRow('intervalMs'),
    options.scanPattern === 'rowColumn' && toggleRow('backFirst'),
    toggleRow('pauseAfterSelect'),
    options.auditoryPreview && toggleRow('waitForCue'),
  ];
  return (
    <ScanGroup cue={t('access.builder.fineTuning')}>
      <RowCard>
        <ListRow
          title={t('access.builder.fineTuning')}
          trailing={open ? 'up' : 'down'}
          selected={open}
          onSelect={() => setOpen(!open)}
        />
        {open && rows}
      </RowCard>
    </ScanGroup>
  );
}
