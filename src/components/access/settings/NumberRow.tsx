import { useTranslation } from 'react-i18next';

import { StepperRow, useFormat } from '@/components/ui';
import { ACCESS_RANGES } from '@/types/records';

import type { DraftProps } from './useAccessDraft';

interface Props extends DraftProps {
  name: keyof typeof ACCESS_RANGES;
  title: string;
  detail?: string;
}

export function NumberRow({ draft, name, ...wording }: Props) {
  const { t } = useTranslation();
  const { number, percent, seconds } = useFormat();
  const time = (ms: number) => (ms === 0 ? t('common.off') : seconds(ms));
  return (
    <StepperRow
      {...wording}
      {...ACCESS_RANGES[name]}
      format={name.endsWith('Ms') ? time : name.startsWith('preview') ? percent : number}
      value={draft.options[name]}
      onChange={(value) => draft.change({ [name]: value })}
    />
  );
}
