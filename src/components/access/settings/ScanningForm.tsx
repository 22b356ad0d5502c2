import { useTranslation } from 'react-i18next';

import { Callout, Heading } from '@/components/ui';
import { usesSource } from '@/types/records';

import { CallForm } from '../call/CallForm';
import { Builder } from './Builder';
import type { FormProps } from './DraftScreen';
import { FineTuning } from './FineTuning';
import { Presets } from './Presets';
import { SwitchMapping } from './SwitchMapping';

export function ScanningForm({ draft, practice }: FormProps) {
  const { t } = useTranslation();
  const { options, problem } = draft;
  const explanation = problem && <Callout tone="problem" text={t(`access.problems.${problem}`)} />;
  return (
    <>
      <Presets draft={draft} />
      {draft.name !== 'scanning' && <Callout icon="scanning" text={t('access.builder.off')} />}
      <Builder draft={draft} />
      {problem !== 'sameKey' && explanation}
      {practice}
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
