import type { WithAccount } from './account';

export function withShortcuts(base: WithAccount) {
  return { ...base };
}

export type WithShortcuts = Awaited<ReturnType<typeof withShortcuts>>;
