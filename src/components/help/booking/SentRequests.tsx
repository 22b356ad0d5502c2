import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { flex, Heading, Icon, PagedRows, rowStyles, RowWording, useFormat } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { timeOn } from '@/services/help';

const PAGE_SIZE = 3;

export function SentRequests() {
  const { t } = useTranslation();
  const { date } = useFormat();
  const sent = useStore(useRuntime().help.bookings.store, (state) => state.sent);
  if (sent.length === 0) return null;
  return (
    <>
      <Heading>{t('help.booking.earlier')}</Heading>
      <PagedRows
        items={sent}
        pageSize={PAGE_SIZE}
        renderItem={({ id, preferredDate, topic }) => (
          <View key={id} style={rowStyles.row}>
            <Icon name="calendar" />
            <View style={flex.fill}>
              <RowWording title={preferredDate ? date(timeOn(preferredDate)) : ''} detail={topic} />
            </View>
          </View>
        )}
      />
    </>
  );
}
