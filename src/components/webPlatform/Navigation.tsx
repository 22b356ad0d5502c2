import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Divider, flex, Icon, Row } from '@/components/ui';
import { space } from '@/theme';

import { useOpenAccount, usePeople } from './context';
import { hrefOf, PAGES, type PageName } from './pages';
import { PlaceRow } from './PlaceRow';
import { useSignOut } from './useSignOut';
import { useSyncStatus } from './useSyncStatus';

export function Navigation({ onChosen }: { onChosen?(): void }) {
  const { t } = useTranslation();
  const { goTo } = useOpenAccount();
  const { email, supportsOthers, seesNotes } = usePeople();
  const pathname = usePathname();
  const { icon: statusIcon, ...status } = useSyncStatus();

  function wayTo(page: PageName) {
    const selected = hrefOf(page) === pathname;
    function onSelect() {
      onChosen?.();
      if (!selected) void goTo(page);
    }
    return { selected, onSelect };
  }

  return (
    <View role="navigation" style={[flex.grow, flex.shrink]}>
      <ScrollView contentContainerStyle={flex.grow}>
        {PAGES.filter(({ name }) => name !== 'notes' || seesNotes).map(({ name, icon, label }) => (
          <PlaceRow key={name} leading={<Icon name={icon} />} label={t(label)} {...wayTo(name)} />
        ))}
        <View style={flex.grow} />
        {!supportsOthers && (
          <PlaceRow
            leading={<Icon name="supporter" />}
            preset="label"
            label={t('supporters.people.title')}
            {...wayTo('people')}
          />
        )}
        <PlaceRow leading={<Icon name="account" />} preset="label" label={email} {...wayTo('account')} />
      </ScrollView>
      {/* Outside what scrolls, so that a laptop shows whether a change is saved. */}
      <Divider />
      <Row gap="xs" style={styles.foot}>
        <View style={flex.fill}>
          <PlaceRow leading={<Icon name={statusIcon} />} preset="label" {...status} />
        </View>
        <Button shape="icon" {...useSignOut()} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ foot: { alignItems: 'center', paddingTop: space.xs } });
