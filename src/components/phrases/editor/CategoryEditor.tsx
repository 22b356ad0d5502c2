import { useTranslation } from 'react-i18next';

import { Field, RowCard, StepperRow, Swatches, TextField, ToggleRow, useFormat } from '@/components/ui';
import { categoriesOf, checkCategory, type DraftKeeper } from '@/services/phrases';
import type { CategoryDraft } from '@/services/phrases/keptDrafts';
import { TILE_COLORS } from '@/theme';
import { MAX_CATEGORY_NAME, MAX_COLUMNS, type Category } from '@/types/records';

import { Tile } from '../tiles/Tile';
import { useBoard } from '../useBoard';
import { EditorFrame, type EditorHost } from './EditorFrame';
import { TilePreview, useLookBeside } from './TilePreview';
import { useDraft } from './useDraft';
import { usePictureRow } from './usePictureRow';

interface Props extends EditorHost {
  /** A stored category or a `blankCategory`. It is read once, so give the editor its id as `key`. */
  category: Category;
  /** Resolves to whether it was saved. `place` counts from 0, and is given if the user changed it. */
  onSave(original: Category, edited: Category, place?: number): Promise<boolean>;
  /** Without it, nothing that is unsaved outlives the editor. */
  keeper?: DraftKeeper<CategoryDraft>;
}

export function CategoryEditor({ category, onSave, keeper, ...host }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = categoriesOf(useBoard());
  const { original, draft, changed, change, errorOf, submit } = useDraft<CategoryDraft>(
    category,
    ({ place, ...edited }) => checkCategory(edited, categories),
    MAX_CATEGORY_NAME,
    keeper,
  );
  // A new category starts at the end.
  const ids = [...new Set([...categories.map(({ id }) => id), draft.id])];
  const present = ids.indexOf(draft.id);
  const { place } = draft;

  async function save() {
    const edited = submit();
    return edited !== null && onSave(original, edited, place);
  }

  const beside = useLookBeside(host);
  const { row, sheet } = usePictureRow({
    text: draft.name,
    symbol: draft.icon,
    color: draft.color,
    onSymbol: (icon) => change({ icon }),
  });
  const picture = <Field label={t('phrases.editor.picture')}>{row}</Field>;
  const colors = (
    <Swatches
      label={t('phrases.editor.color')}
      colors={TILE_COLORS}
      value={draft.color}
      onChange={(color) => change({ color })}
    />
  );
  const look = (
    <>
      <TilePreview>
        {(control) => <Tile {...control} label={draft.name || '…'} symbol={draft.icon} color={draft.color} />}
      </TilePreview>
      {picture}
      {colors}
    </>
  );

  return (
    <EditorFrame aside={beside && look} {...host} unsaved={changed} onSave={save} onSettled={keeper?.forget}>
      <TextField
        label={t('phrases.category.name')}
        value={draft.name}
        error={errorOf('name')}
        onChange={(name) => change({ name })}
      />
      {!beside && picture}
      {!beside && colors}
      {sheet}
      <RowCard>
        <ToggleRow
          title={t('phrases.category.addsToMessage')}
          detail={t('phrases.category.addsToMessageDetail')}
          value={draft.addsToMessage ?? false}
          onChange={(addsToMessage) => change({ addsToMessage })}
        />
        <StepperRow
          title={t('phrases.category.columns')}
          detail={t('phrases.category.columnsDetail')}
          value={draft.columns ?? 0}
          min={0}
          max={MAX_COLUMNS}
          format={(columns) => (columns ? format.number(columns) : t('common.off'))}
          onChange={(columns) => change({ columns: columns || null })}
        />
        <StepperRow
          title={t('phrases.category.place')}
          value={Math.min(place ?? present, ids.length - 1)}
          min={0}
          max={ids.length - 1}
          format={(index) => t('common.pageOf', { page: index + 1, pages: ids.length })}
          onChange={(index) => change({ place: index === present ? undefined : index })}
        />
      </RowCard>
    </EditorFrame>
  );
}
