import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FitText, Icon, ScanGroup, Selectable, Text, useTextStyle, useWindowShape } from '@/components/ui';
import { corner, size, space, useTheme } from '@/theme';

const TABS = [
  { name: 'keyboard', href: '/', icon: 'keyboardTab' },
  { name: 'phrases', href: '/phrases', icon: 'phrases' },
  { name: 'history', href: '/history', icon: 'history' },
  { name: 'settings', href: '/settings', icon: 'settings' },
] as const;

/** After everything on the screen itself. */
const SCAN_ORDER = 100;

/** `route` is the name of the route on show, such as `phrases/[id]`. */
export function TabBar({ route }: { route: string }) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const { short } = useWindowShape();
  const { lineHeight } = useTextStyle({ preset: 'small' });
  const current = TABS.find(({ name }) => route.startsWith(name)) ?? TABS[0];
  const paint = {
    backgroundColor: colors.paper,
    borderTopColor: colors.outline,
    borderTopWidth: outlineWidth,
  };
  return (
    <ScanGroup role="tablist" cue={t('common.screens')} order={SCAN_ORDER} style={[styles.bar, paint]}>
      {TABS.map((tab) => {
        const label = t(`common.tabs.${tab.name}`);
        const selected = tab === current;
        return (
          <Selectable
            key={tab.name}
            role="tab"
            label={label}
            selected={selected}
            onSelect={() => router.navigate(tab.href)}
            style={[styles.tab, short && styles.low]}
          >
            {({ lit }) => {
              const color = lit ? colors.onScanFill : selected ? colors.accent : colors.softInk;
              return (
                <>
                  <Icon name={selected ? `${tab.icon}Current` : tab.icon} size={space.xl} color={color} />
                  {short ? (
                    <Text preset="small" color={color} style={styles.besideIcon}>
                      {label}
                    </Text>
                  ) : (
                    <FitText preset="small" color={color} style={[styles.underIcon, { height: lineHeight }]}>
                      {label}
                    </FitText>
                  )}
                </>
              );
            }}
          </Selectable>
        );
      })}
    </ScanGroup>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs / 2,
    borderRadius: corner.key,
  },
  low: { minHeight: size.target, flexDirection: 'row', gap: space.sm },
  besideIcon: { flexShrink: 1 },
  underIcon: { alignSelf: 'stretch' },
});
