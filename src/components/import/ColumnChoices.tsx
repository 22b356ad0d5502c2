import { useTranslation } from 'react-i18next';

import { ChoiceRow, Column, Heading, RowCard, ToggleRow } from '@/components/ui';
import type { ColumnQuestion, ColumnRole, Columns } from '@/services/import';

const TITLES = {
  text: 'phrases.editor.text',
  label: 'import.columns.label',
  file: 'phrases.recording',
  category: 'import.columns.category',
} as const;

const SAMPLE_LENGTH = 60;

interface Props {
  question: ColumnQuestion;
  onAnswer(columns: Partial<Columns>): void;
}

/** Which column of a table is which. Each is shown by its first two cells, since a number tells nothing by ear. */
export function ColumnChoices({ question: { file, top, namesFiles, columns, settledBy }, onAnswer }: Props) {
  const { t } = useTranslation();
  const [first, second = []] = top.map((cells) =>
    cells.map((cell) => [...cell].slice(0, SAMPLE_LENGTH).join('')),
  );
  const options = first.map((cell, value) => ({
    value,
    title: cell || t('import.columns.numbered', { number: value + 1 }),
    detail: second[value] || undefined,
  }));
  const roles = (Object.keys(TITLES) as ColumnRole[]).filter(
    (role) => first.length > 1 && (role !== 'file' || namesFiles),
  );

  const isOpen = (role: ColumnRole) => role === 'text' && !settledBy;

  function choose(role: ColumnRole, at: number) {
    const displaced = roles.filter((other) => at >= 0 && columns[other] === at).map((other) => [other, -1]);
    onAnswer({ ...Object.fromEntries(displaced), [role]: at });
  }

  return (
    <Column gap="sm">
      <Heading>{t('import.columns.of', { file })}</Heading>
      <RowCard>
        {roles.map((role) => (
          <ChoiceRow
            key={role}
            icon={isOpen(role) ? 'warning' : undefined}
            title={t(TITLES[role])}
            options={[...options, { value: -1, title: t('common.none') }]}
            value={isOpen(role) ? undefined : columns[role]}
            onChange={(at) => choose(role, at)}
          />
        ))}
        <ToggleRow
          title={t('import.columns.hasHeadings')}
          value={columns.hasHeadings}
          onChange={(hasHeadings) => onAnswer({ hasHeadings })}
        />
      </RowCard>
    </Column>
  );
}
