import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hrefOfCategory } from '@/components/phrases/useBoard';
import { flex, Icon, ScanGroup, Selectable, Text, useTextStyle, useWindowShape } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { corner, loneIconSizeOf, size, space, useTheme, widthInEms } from '@/theme';

import { useTabHeight } from './useTabHeight';

const TABS = [
  { name: 'keyboard', href: '/', icon: 'keyboardTab' },
  { name: 'phrases', href: '/phrases', icon: 'phrases' },
  { name: 'history', href: '/history', icon: 'history' },
  { name: 'settings', href: '/settings', icon: 'settings' },
] as const;

/** After everything on the screen itself. */
const SCAN_ORDER = 100;

/** The labels have one size, and a long one takes room from its neighbours before they all shrink. */
function fitLabels(labels: string[], fontSize: number, room: number): { fontSize: number; widths: number[] } {
  const widths = labels.map((label) => Math.max(size.target, widthInEms(label) * fontSize + space.sm));
  const fits = widths.reduce((sum, width) => sum + width) <= room;
  return fits || fontSize <= size.legible ? { fontSize, widths } : fitLabels(labels, fontSize - 1, room);
}

/** `route` is the first part of the name of the route on show, such as `phrases`. */
export const TabBar = memo(function TabBar({ route }: { route: string }) {
  const { t } = useTranslation();
  const { trail } = useRuntime().phrases;
  const { colors, fontScale, outlineWidth } = useTheme();
  const { short, width } = useWindowShape();
  const minHeight = useTabHeight();
  const labelled = short || minHeight >= size.row;
  const iconSize = labelled ? space.xl : loneIconSizeOf(fontScale);
  const labels = TABS.map(({ name }) => t(`common.tabs.${name}`));
  const { fontSize, widths } = fitLabels(labels, useTextStyle({ preset: 'small' }).fontSize, width);
  const current = TABS.find(({ name }) => route.startsWith(name)) ?? TABS[0];
  const paint = {
    backgroundColor: colors.paper,
    borderTopColor: colors.outline,
    borderTopWidth: outlineWidth,
  };
  return (
    <ScanGroup role="tablist" cue={t('common.screens')} order={SCAN_ORDER} style={[styles.bar, paint]}>
      {TABS.map((tab, index) => {
        const label = labels[index];
        const selected = tab === current;
        // Phrases opens where it was left. Chosen again, it goes to the board.
        const resumes = tab.name === 'phrases' && !selected;
        return (
          <Selectable
            key={tab.name}
            role="tab"
            label={label}
            selected={selected}
            onSelect={() => router.navigate(resumes ? hrefOfCategory(trail.current()) : tab.href)}
            style={[styles.tab, { minHeight }, short ? styles.low : labelled && { minWidth: widths[index] }]}
          >
            {({ lit }) => {
              const color = lit ? colors.onScanFill : selected ? colors.accent : colors.softInk;
              return (
                <>
                  <Icon name={selected ? `${tab.icon}Current` : tab.icon} size={iconSize} color={color} />
                  {labelled && (
                    <Text preset="small" size={fontSize} color={color} style={short && flex.shrink}>
                      {label}
                    </Text>
                  )}
                </>
              );
            }}
          </Selectable>
        );
      })}
    </ScanGroup>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs / 2,
    borderRadius: corner.key,
  },
  low: { flexDirection: 'row', gap: space.sm },
});
