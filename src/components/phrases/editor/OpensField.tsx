import { useTranslation } from 'react-i18next';

import { Field, RowCard, ToggleRow } from '@/components/ui';
import { useWorkspace } from '@/runtime/context';
import { linkingTo } from '@/services/phrases';
import type { Phrase } from '@/types/records';

import { TargetBox } from './CategoryPicker';

/** Which category a tile opens, and whether it has words of its own. */
export function OpensField({ draft, onChange }: { draft: Phrase; onChange(fields: Partial<Phrase>): void }) {
  const { t } = useTranslation();
  const { store } = useWorkspace().library;
  return (
    <Field label={t('phrases.opens.category')}>
      <TargetBox
        from={draft.categoryId}
        value={draft.opensCategoryId ?? ''}
        onChange={(id) => onChange(linkingTo(draft, store.getState().category.get(id)))}
      />
      {draft.opensCategoryId && (
        <RowCard>
          <ToggleRow
            title={t('phrases.opens.only')}
            value={draft.opensOnly ?? false}
            onChange={(opensOnly) => onChange({ opensOnly })}
          />
        </RowCard>
      )}
    </Field>
  );
}
