import { useTranslation } from 'react-i18next';

import { ChoiceRow, RowCard, ScanGroup } from '@/components/ui';
import {
  ADVANCE_SOURCES,
  longPressOf,
  SCAN_PATTERNS,
  SELECT_SOURCES,
  SWIPE_DIRECTIONS,
} from '@/types/records';

import { NumberRow } from './NumberRow';
import type { DraftProps } from './useAccessDraft';

/** What moves the highlight, what selects, and the timings that this pair has. */
export function Builder({ draft }: DraftProps) {
  const { t } = useTranslation();
  const { options, change } = draft;
  const timed = options.advanceSource === 'timer';
  const swipesBoth = options.advanceSource === 'gesture' && options.selectSource === 'gesture';
  const numberRow = (name: 'intervalMs' | 'loops' | 'dwellMs' | 'longPressMs') => (
    <NumberRow draft={draft} name={name} title={t(`access.numbers.${name}`)} />
  );
  return (
    <ScanGroup>
      <RowCard>
        <ChoiceRow
          title={t('access.builder.pattern')}
          options={SCAN_PATTERNS.map((value) => ({ value, title: t(`access.patterns.${value}`) }))}
          value={options.scanPattern}
          onChange={(scanPattern) => change({ scanPattern })}
        />
        <ChoiceRow
          title={t('access.builder.movesWith')}
          options={ADVANCE_SOURCES.map((value) => ({ value, title: t(`access.sources.${value}`) }))}
          value={options.advanceSource}
          onChange={(advanceSource) => change({ advanceSource })}
        />
        <ChoiceRow
          title={t('access.builder.selectsWith')}
          options={SELECT_SOURCES.map((value) => ({ value, title: t(`access.sources.${value}`) }))}
          value={options.selectSource}
          onChange={(selectSource) => change({ selectSource })}
        />
        {swipesBoth &&
          (['swipeNext', 'swipeSelect'] as const).map((name) => (
            <ChoiceRow
              key={name}
              title={t(`access.builder.${name}`)}
              options={SWIPE_DIRECTIONS.map((value) => ({ value, title: t(`access.directions.${value}`) }))}
              value={options[name]}
              onChange={(direction) => change({ [name]: direction })}
            />
          ))}
        {timed && numberRow('intervalMs')}
        {timed && numberRow('loops')}
        {options.selectSource === 'dwell' && numberRow('dwellMs')}
        {longPressOf(options) !== 'off' && numberRow('longPressMs')}
      </RowCard>
    </ScanGroup>
  );
}
