import { emailSchema } from '@/types/api';

import { makeSecrets, makeToken } from './secrets';
import type { Store } from './store/types';

/** A topic must not be able to steer the operator's terminal, or pass for a second request. */
const onOneLine = (text: string) => text.replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, ' ');

async function listTraining(store: Store) {
  const lines = (await store.trainingRequests.list()).map(({ receivedAt, preferredDate, contact, topic }) => {
    const received = new Date(receivedAt).toISOString().slice(0, 10);
    return [`received ${received}`, `for ${preferredDate}`, contact, topic].map(onOneLine).join('  ');
  });
  return lines.join('\n') || 'No training requests.';
}

/** The user chooses the new password, so the operator never knows it. */
async function resetPassword(store: Store, email: string) {
  const account = await store.accounts.byEmail(emailSchema.safeParse(email).data ?? '');
  if (!account) throw new Error('no account has that address');
  const { recoveryCode, secrets } = await makeSecrets(makeToken());
  if (!(await store.accounts.replaceSecrets(account, secrets)))
    throw new Error('the account just changed; try again');
  return `${account.email} is signed out everywhere. This recovery code sets a new password, once: ${recoveryCode}`;
}

async function markRestored(store: Store) {
  await store.records.renewGeneration();
  return 'Every device will send all of its records at its next sync.';
}

/** The job that the arguments ask for. It resolves with what to print. */
export function operatorCommand([name, ...rest]: string[]): (store: Store) => Promise<string> {
  if (name === 'training' && rest.length === 0) return listTraining;
  if (name === 'restored' && rest.length === 0) return markRestored;
  if (name === 'reset-password' && rest.length === 1) return (store) => resetPassword(store, rest[0]);
  throw new Error('usage: npm run operator -- training | reset-password EMAIL | restored');
}
