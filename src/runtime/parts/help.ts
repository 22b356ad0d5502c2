import * as z from 'zod';

import { createBookings } from '@/services/help/bookings';

import type { WithShortcuts } from './shortcuts';

export function withHelp(base: WithShortcuts) {
  const { account, device, local } = base;

  function accountEmail() {
    const { userId, email } = account.store.getState();
    return userId === null ? null : email;
  }

  const help = {
    bookings: createBookings({
      ...base,
      uuid: device.crypto.uuid,
      accountEmail,
      withToken: account.withToken,
    }),
    /** The names of the tutorials that the user has been through. */
    tutorialsDone: local.define('tutorialsDone', z.array(z.string()), []),
  };
  return { ...base, help };
}
