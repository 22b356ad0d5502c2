import * as z from 'zod';

import { createTrainingRequests } from '@/services/help/trainingRequests';

import type { Needs } from '../types';

export function startHelp(
  needs: Needs<'account' | 'api' | 'clock' | 'db' | 'device' | 'local' | 'reportStorageFailure'>,
) {
  const { account, device, local } = needs;

  function accountEmail() {
    const { userId, email } = account.store.getState();
    return userId === null ? null : email;
  }

  return {
    trainingRequests: createTrainingRequests({
      ...needs,
      uuid: device.crypto.uuid,
      accountEmail,
      withToken: account.withToken,
    }),
    /** The names of the tutorials that the user has been through. */
    tutorialsDone: local.define('tutorialsDone', z.array(z.string()), []),
  };
}
