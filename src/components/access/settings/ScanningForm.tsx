import { useTranslation } from 'react-i18next';

import { Callout, Heading } from '@/components/ui';
import { usesSource } from '@/types/records';

import { useInstructions } from '../describe';
import { Builder } from './Builder';
import { FineTuning } from './FineTuning';
import { Presets } from './Presets';
import { ScanPractice } from './ScanPractice';
import { SwitchMapping } from './SwitchMapping';
import type { DraftProps } from './useAccessDraft';

export function ScanningForm({ draft }: DraftProps) {
  const { t } = useTranslation();
  const { options, problem } = draft;
  const instructions = useInstructions(options);
  return (
    <>
      <Presets draft={draft} />
      {problem && problem !== 'sameKey' ? (
        <Callout tone="problem" text={t(`access.problems.${problem}`)} />
      ) : (
        <Callout icon="scanning" text={options.scanEnabled ? instructions : t('access.builder.off')} />
      )}
      <Builder draft={draft} />
      <ScanPractice draft={draft} />
      {draft.onDevice && (usesSource(options, 'switch') || problem === 'sameKey') && (
        <>
          <Heading>{t('access.switches.title')}</Heading>
          {problem === 'sameKey' && <Callout tone="problem" text={t('access.problems.sameKey')} />}
          <SwitchMapping draft={draft} />
        </>
      )}
      <FineTuning draft={draft} />
    </>
  );
}
