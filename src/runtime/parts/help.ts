import type { WithShortcuts } from './shortcuts';

export function withHelp(base: WithShortcuts) {
  return { ...base };
}

export type WithHelp = Awaited<ReturnType<typeof withHelp>>;
