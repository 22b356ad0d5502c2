import type { Href } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, ChoiceRow, flex, ListRow, Row, RowCard, Screen, TextField } from '@/components/ui';
import { LanguageRow } from '@/components/voices/LanguagePicker';
import { useRecords, useSettings, useShell } from '@/runtime/context';
import type { PendingImport } from '@/services/backup';
import type { Draft, Placement, Reading } from '@/services/import';
import { byOrder } from '@/services/phrases';
import { MAX_CATEGORY_NAME } from '@/types/records';

import { ColumnChoices } from './ColumnChoices';
import { Skipped, ToCheck } from './ImportReport';
import { PreviewPhrases } from './PreviewPhrases';

/** The draft, read again whenever its user says more about it. */
function useReading(pending: PendingImport) {
  const { t } = useTranslation();
  const { notices } = useShell();
  const [shown, setShown] = useState({ draft: pending.draft, reading: {} as Reading });
  const [busy, setBusy] = useState(false);
  const latest = useRef(shown.reading);

  async function change(edit: (reading: Reading) => Reading) {
    const reading = (latest.current = { ...latest.current, ...edit(latest.current) });
    setBusy(true);
    const draft = await pending.read(reading).catch(() => null);
    if (reading !== latest.current) return;
    setBusy(false);
    if (draft) return setShown({ draft, reading });
    latest.current = shown.reading;
    notices.problem(t('import.failed'));
  }
  return { ...shown, busy, change };
}

interface Props {
  pending: PendingImport;
  back?: Href | (() => void);
  onAdd(draft: Draft, placement: Placement): void;
  onCancel(): void;
}

/** What an import would add, with its language, its category and the meaning of its columns. */
export function ImportPreview({ pending, back, onAdd, onCancel }: Props) {
  const { t } = useTranslation();
  const { primaryLang } = useSettings('profile');
  const categories = useRecords('category');
  const { draft, reading, busy, change } = useReading(pending);
  const [placement, setPlacement] = useState<Placement>({});
  const [showsColumns, setShowsColumns] = useState(() =>
    draft.questions.some(({ settledBy, top }) => settledBy !== 'headings' && top[0].length > 1),
  );
  const [ownLang, anotherLang] = useMemo(
    () => [
      ...new Set(
        pending.draft.categories.flatMap(({ phrases }) =>
          phrases.map(({ fields }) => fields.lang ?? primaryLang),
        ),
      ),
    ],
    [pending, primaryLang],
  );

  const settled = draft.questions.every(({ settledBy }) => settledBy);
  const isOne = draft.categories.length <= 1;
  const name =
    isOne && !placement.categoryId ? (placement.name ?? draft.categories.at(0)?.fields.name) : undefined;
  const nameProblem =
    name?.trim() === ''
      ? t('phrases.problems.required')
      : [...(name ?? '')].length > MAX_CATEGORY_NAME
        ? t('phrases.problems.tooLong', { max: MAX_CATEGORY_NAME })
        : null;

  const footer = (
    <Row wrap>
      <Button
        tone="primary"
        style={flex.grow}
        label={t('webPlatform.list.title')}
        busy={busy}
        disabled={!settled || draft.categories.length === 0 || nameProblem !== null}
        onSelect={() => onAdd(draft, placement)}
      />
      <Button style={flex.grow} label={t('common.cancel')} onSelect={onCancel} />
    </Row>
  );

  return (
    <Screen title={t('import.preview.title')} back={back} footer={footer}>
      {!settled && <Callout text={t('import.refused.columns_unknown')} />}
      {showsColumns &&
        draft.questions.map((question) => (
          <ColumnChoices
            key={question.key}
            question={question}
            onAnswer={(answer) =>
              void change(({ columns }) => ({
                columns: { ...columns, [question.key]: { ...columns?.[question.key], ...answer } },
              }))
            }
          />
        ))}
      {settled && (
        <>
          <RowCard>
            <LanguageRow
              title={t('phrases.editor.language')}
              value={reading.lang ?? (anotherLang ? null : (ownLang ?? primaryLang))}
              onChange={(lang) => void change(() => ({ lang }))}
              none={
                anotherLang && {
                  title: t('import.preview.languagesInFile'),
                  onSelect: () => void change(() => ({ lang: undefined })),
                }
              }
            />
            <ChoiceRow
              title={t('phrases.editor.category')}
              options={[
                { value: '', title: isOne ? t('phrases.category.new') : t('import.preview.asInFile') },
                ...[...categories]
                  .sort(byOrder)
                  .map((category) => ({ value: category.id, title: category.name })),
              ]}
              value={placement.categoryId ?? ''}
              onChange={(categoryId) => setPlacement({ ...placement, categoryId })}
            />
            {!showsColumns && draft.questions.length > 0 && (
              <ListRow
                title={t('import.columns.title')}
                trailing="down"
                onSelect={() => setShowsColumns(true)}
              />
            )}
          </RowCard>
          {name !== undefined && (
            <TextField
              label={t('phrases.category.name')}
              value={name}
              error={nameProblem}
              onChange={(typed) => setPlacement({ ...placement, name: typed })}
            />
          )}
          <PreviewPhrases draft={draft} clip={pending.clip} />
          <Skipped issues={draft.skipped} />
          <ToCheck warnings={draft.warnings} unlisted={draft.unlisted} />
        </>
      )}
    </Screen>
  );
}
