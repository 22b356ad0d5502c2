import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/context';

/** The requests for training. They are read when Help opens, not at start-up. */
export function useBookings() {
  const { bookings } = useRuntime().help;
  useEffect(() => void bookings.load(), [bookings]);
  return useStore(bookings.store);
}
