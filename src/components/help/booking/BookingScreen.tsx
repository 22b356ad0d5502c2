import { useTranslation } from 'react-i18next';

import { Button, EmptyState, goBack, Loading, Screen } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { BookingForm } from './BookingForm';
import { SentRequests } from './SentRequests';
import { useBookings } from './useBookings';

export function BookingScreen() {
  const { t } = useTranslation();
  const { bookings } = useRuntime().help;
  const { current } = useBookings();
  if (current && current.status !== 'sent') return <BookingForm booking={current} />;

  return (
    <Screen
      title={t('help.booking.title')}
      back="/help"
      footer={current && <Button tone="primary" label={t('common.done')} onSelect={() => goBack('/help')} />}
    >
      {current ? (
        <EmptyState
          icon="send"
          title={t('help.statuses.sent')}
          body={t('help.booking.reply', { email: current.contact })}
        >
          <Button icon="add" label={t('help.booking.another')} onSelect={bookings.startAnother} />
        </EmptyState>
      ) : (
        <Loading />
      )}
      <SentRequests />
    </Screen>
  );
}
