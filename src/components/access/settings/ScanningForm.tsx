import { useTranslation } from 'react-i18next';

import { Callout, Heading } from '@/components/ui';
import { usesSource } from '@/types/records';

import { CallForm } from '../call/CallForm';
import { Builder } from './Builder';
import { FineTuning } from './FineTuning';
import { Presets } from './Presets';
import { ScanPractice } from './ScanPractice';
import { SwitchMapping } from './SwitchMapping';
import type { DraftProps } from './useAccessDraft';

export function ScanningForm({ draft }: DraftProps) {
  const { t } = useTranslation();
  const { options, problem } = draft;
  const explanation = problem && <Callout tone="problem" text={t(`access.problems.${problem}`)} />;
  return (
    <>
      <Presets draft={draft} />
      {draft.name !== 'scanning' && <Callout icon="scanning" text={t('access.builder.off')} />}
      <Builder draft={draft} />
      {problem !== 'sameKey' && explanation}
      <ScanPractice draft={draft} />
      <CallForm draft={draft} />
      {draft.onDevice && (usesSource(options, 'switch') || problem === 'sameKey') && (
        <>
          <Heading>{t('access.switches.title')}</Heading>
          {problem === 'sameKey' && explanation}
          <SwitchMapping draft={draft} />
        </>
      )}
      <FineTuning draft={draft} />
    </>
  );
}
