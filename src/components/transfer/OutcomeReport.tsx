import { useTranslation } from 'react-i18next';

import { Callout, Text } from '@/components/ui';
import type { Outcome, RestoreReport } from '@/services/backup';
import type { Refusal, Remark, Report } from '@/services/import';
import { GB, LIMITS } from '@/services/import/limits';

import { TotalLine, Totals } from './Totals';
import { describePlace, Remarks } from './Remarks';

export function LimitsNote() {
  const { t } = useTranslation();
  return (
    <Text preset="caption" tone="softInk" align="center">
      {t('transfer.import.limits', { phrases: LIMITS.phrases, gigabytes: LIMITS.unpackedBytes / GB })}
    </Text>
  );
}

function Skipped({ remarks }: { remarks: readonly Remark[] }) {
  const { t } = useTranslation();
  return (
    <Remarks
      heading={t('transfer.report.skipped', { total: remarks.length })}
      icon="warning"
      remarks={remarks}
    />
  );
}

function Imported({ categories, added, alreadyHere, skipped, warnings, unlisted }: Report) {
  const { t } = useTranslation();
  const only = categories.length === 1 ? categories[0] : undefined;
  const toCheck = [...warnings, ...unlisted.map((file) => ({ file, reason: 'unlisted' as const }))];
  return (
    <>
      <Totals
        title={added > 0 ? t('transfer.report.added', { count: added }) : t('transfer.report.nothingNew')}
        subject={only?.name}
      >
        <TotalLine label={t('transfer.report.categories')} value={!only && categories.length} />
        <TotalLine label={t('transfer.report.alreadyHere')} value={alreadyHere} />
      </Totals>
      <Skipped remarks={skipped} />
      <Remarks
        heading={t('transfer.report.toCheck', { total: toCheck.length })}
        icon="info"
        remarks={toCheck}
      />
    </>
  );
}

function Restored({ phrases, notes, settings, personal, missingMedia }: RestoreReport) {
  const { t } = useTranslation();
  return (
    <>
      <Totals title={t('transfer.restore.done')}>
        <TotalLine label={t('common.tabs.phrases')} value={phrases} />
        <TotalLine label={t('transfer.report.notes')} value={notes} />
        <TotalLine label={t('common.tabs.settings')} value={settings} />
        <TotalLine label={t('transfer.report.personal')} value={personal} />
      </Totals>
      {missingMedia > 0 && (
        <Callout tone="problem" text={t('transfer.missingMedia', { total: missingMedia })} />
      )}
    </>
  );
}

function Refused({ reason, skipped = [], ...place }: Refusal) {
  const { t } = useTranslation();
  const advice = reason === 'damaged' && place.file ? 'damagedPart' : reason;
  return (
    <>
      <Totals
        problem
        title={t('transfer.refused.title')}
        subject={describePlace(place, t)}
        advice={t(`transfer.refused.${advice}`)}
      >
        {reason === 'too_large' && <LimitsNote />}
      </Totals>
      <Skipped remarks={skipped} />
    </>
  );
}

export function OutcomeReport({ outcome }: { outcome: Outcome }) {
  if (outcome.kind === 'imported') return <Imported {...outcome.report} />;
  if (outcome.kind === 'restored') return <Restored {...outcome.report} />;
  return <Refused {...outcome.refusal} />;
}
