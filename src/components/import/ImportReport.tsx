import { useTranslation } from 'react-i18next';

import { Callout, Text } from '@/components/ui';
import type { ImportOutcome, RestoreReport } from '@/services/backup';
import type { Refusal, ImportIssue, Report } from '@/services/import';
import { GB, LIMITS } from '@/services/import/refusal';

import { BackupDifferences } from './BackupDifferences';
import { describePlace, ImportIssues } from './ImportIssues';
import { TotalLine, Totals } from './Totals';

export function LimitsNote() {
  const { t } = useTranslation();
  return (
    <Text preset="caption" tone="softInk" align="center">
      {t('import.limits', { phrases: LIMITS.phrases, gigabytes: LIMITS.unpackedBytes / GB })}
    </Text>
  );
}

export function Skipped({ issues }: { issues: readonly ImportIssue[] }) {
  const { t } = useTranslation();
  return (
    <ImportIssues
      heading={t('import.report.skipped', { total: issues.length })}
      icon="warning"
      issues={issues}
    />
  );
}

export function ToCheck({ warnings, unlisted }: Pick<Report, 'warnings' | 'unlisted'>) {
  const { t } = useTranslation();
  const issues = [...warnings, ...unlisted.map((file) => ({ file, reason: 'unlisted' as const }))];
  return (
    <ImportIssues
      heading={t('import.report.toCheck', { total: issues.length })}
      icon="info"
      issues={issues}
    />
  );
}

function Imported({ categories, added, alreadyHere, skipped, warnings, unlisted }: Report) {
  const { t } = useTranslation();
  const only = categories.length === 1 ? categories[0] : undefined;
  return (
    <>
      <Totals
        title={added > 0 ? t('import.report.added', { count: added }) : t('import.report.nothingNew')}
        subject={only?.name}
      >
        <TotalLine label={t('import.report.categories')} value={!only && categories.length} />
        <TotalLine label={t('import.report.alreadyHere')} value={alreadyHere} />
      </Totals>
      <Skipped issues={skipped} />
      <ToCheck warnings={warnings} unlisted={unlisted} />
    </>
  );
}

function Restored({
  phrases,
  notes,
  settings,
  personal,
  personalFailed,
  missingMedia,
  differences,
}: RestoreReport) {
  const { t } = useTranslation();
  return (
    <>
      <Totals title={t('backup.restore.done')}>
        <TotalLine label={t('common.tabs.phrases')} value={phrases} />
        <TotalLine label={t('import.report.notes')} value={notes} />
        <TotalLine label={t('common.tabs.settings')} value={settings} />
        <TotalLine label={t('import.report.personal')} value={personal} />
      </Totals>
      {missingMedia > 0 && (
        <Callout tone="problem" text={t('backup.missingMedia', { total: missingMedia })} />
      )}
      {personalFailed && <Callout tone="problem" text={t('rescue.historyNotRestored')} />}
      <BackupDifferences differences={differences} />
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
        title={t('import.refused.title')}
        subject={describePlace(place, t)}
        advice={t(`import.refused.${advice}`)}
      >
        {reason === 'too_large' && <LimitsNote />}
      </Totals>
      <Skipped issues={skipped} />
    </>
  );
}

export function ImportReport({ outcome }: { outcome: Exclude<ImportOutcome, { kind: 'preview' }> }) {
  if (outcome.kind === 'imported') return <Imported {...outcome.report} />;
  if (outcome.kind === 'restored') return <Restored {...outcome.report} />;
  return <Refused {...outcome.refusal} />;
}
