import { useTranslation } from 'react-i18next';

import { useChipGrid } from '@/components/keyboard/chips/useChipGrid';
import {
  ChoiceRow,
  RowCard,
  StepperRow,
  Swatches,
  ToggleRow,
  useEditableSettings,
  useFormat,
} from '@/components/ui';
import { buildTheme, size, SURFACE_COLORS } from '@/theme';
import { TILE_SIZES } from '@/types/enums';
import { FONT_SCALE, KEY_SPACING, PREDICTION_COUNT } from '@/types/records';

import { ThemeChoice } from './ThemeChoice';

const THEME_COLORS = { keyColor: null, bgColor: null };

export function AppearanceForm() {
  const { t } = useTranslation();
  const format = useFormat();
  const [appearance, change] = useEditableSettings('appearance');
  const chips = useChipGrid(size.dialog);
  const { colors } = buildTheme({ ...appearance, ...THEME_COLORS });
  return (
    <>
      <ThemeChoice value={appearance.theme} onChange={(theme) => change({ theme, ...THEME_COLORS })} />
      <RowCard>
        <StepperRow
          title={t('settings.appearance.textSize')}
          {...FONT_SCALE}
          step={0.2}
          value={appearance.fontScale}
          format={format.percent}
          onChange={(fontScale) => change({ fontScale })}
        />
        <StepperRow
          title={t('settings.appearance.keySpacing')}
          {...KEY_SPACING}
          step={2}
          value={appearance.keySpacing}
          format={format.number}
          onChange={(keySpacing) => change({ keySpacing })}
        />
        <StepperRow
          title={t('settings.appearance.predictions')}
          detail={appearance.predictionCount === null ? t('common.automatic') : undefined}
          {...PREDICTION_COUNT}
          value={appearance.predictionCount ?? chips.count}
          format={format.number}
          onChange={(predictionCount) => change({ predictionCount })}
        />
        <ToggleRow
          title={t('settings.appearance.chipSymbols')}
          value={appearance.chipSymbols}
          onChange={(chipSymbols) => change({ chipSymbols })}
        />
        <ChoiceRow
          title={t('settings.appearance.tileSize')}
          options={TILE_SIZES.map((value) => ({ value, title: t(`settings.appearance.tileSizes.${value}`) }))}
          value={appearance.tileSize}
          onChange={(tileSize) => change({ tileSize })}
        />
      </RowCard>
      {(['keyColor', 'bgColor'] as const).map((field) => (
        <Swatches
          key={field}
          label={t(`settings.appearance.${field}`)}
          colors={SURFACE_COLORS}
          value={appearance[field]}
          onChange={(color) => change({ [field]: color })}
          automatic={{
            color: field === 'keyColor' ? colors.key : colors.ground,
            onSelect: () => change({ [field]: null }),
          }}
        />
      ))}
    </>
  );
}
