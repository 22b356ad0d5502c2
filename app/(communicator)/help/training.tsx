import { BookingScreen } from '@/components/help';

export default function BookingRoute() {
  return <BookingScreen />;
}
