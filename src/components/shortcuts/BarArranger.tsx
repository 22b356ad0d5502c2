import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, flex, Heading, Row, ScanGroup, Text, useTextStyle } from '@/components/ui';
import { corner, size, space, useTheme } from '@/theme';
import { MAX_SHORTCUTS, SHORTCUT_TYPES, type ShortcutType } from '@/types/records';

import { BarRows } from './BarRows';
import { ShortcutButton, useShortcutWidths } from './ShortcutButton';

interface Props {
  bar: readonly ShortcutType[];
  onMove(type: ShortcutType, step: 1 | -1): void;
}

/** The bar with all its places. Empty ones keep their room, so the toggles below never move. */
export function BarArranger({ bar, onMove }: Props) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const [chosen, setChosen] = useState<ShortcutType>();
  const index = bar.findIndex((type) => type === chosen);
  const widest = Math.max(...useShortcutWidths(SHORTCUT_TYPES));
  const height = useTextStyle({ preset: 'small' }).lineHeight + size.icon + space.lg + 2 * outlineWidth;

  const places = Array.from({ length: MAX_SHORTCUTS }, (_, place) =>
    place < bar.length ? (
      <ShortcutButton
        key={bar[place]}
        type={bar[place]}
        role="radio"
        checked={place === index}
        style={{ height }}
        onSelect={() => setChosen(bar[place])}
      />
    ) : (
      <View
        key={place}
        style={[styles.empty, { height, borderColor: colors.outline, borderWidth: outlineWidth }]}
      />
    ),
  );
  const moves = [
    { step: -1, icon: 'back', label: t('phrases.arrange.earlier') },
    { step: 1, icon: 'forward', label: t('phrases.arrange.later') },
  ] as const;

  return (
    <Card taped style={styles.card}>
      <Heading>{t('shortcuts.manager.bar')}</Heading>
      <ScanGroup cue={t('shortcuts.manager.bar')}>
        <BarRows
          role="radiogroup"
          aria-label={t('shortcuts.manager.bar')}
          cells={places}
          widths={places.map(() => widest)}
        />
      </ScanGroup>
      <Text preset="caption" tone="softInk">
        {t('shortcuts.manager.advice', { most: MAX_SHORTCUTS })}
      </Text>
      <Row wrap>
        {moves.map(({ step, ...button }) => (
          <Button
            key={step}
            {...button}
            stays
            disabled={index < 0 || !(index + step in bar)}
            style={flex.grow}
            onSelect={() => onMove(bar[index], step)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  empty: { flex: 1, paddingHorizontal: space.xs / 2, borderRadius: corner.control, borderStyle: 'dashed' },
});
