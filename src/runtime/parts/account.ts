import type { WithTransfer } from './transfer';

export function withAccount(base: WithTransfer) {
  return { ...base };
}

export type WithAccount = Awaited<ReturnType<typeof withAccount>>;
