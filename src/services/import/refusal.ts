import type { Refusal, RefusalReason } from './types';

/** Ends the reading of a package, for a reason that the user can act on. */
export function refuse(reason: RefusalReason, detail: Omit<Refusal, 'reason'> = {}): never {
  throw Object.assign(new Error(reason), { refusal: { reason, ...detail } });
}

export const refusalOf = (error: unknown) =>
  error instanceof Error && 'refusal' in error ? (error.refusal as Refusal) : null;

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('Cancelled');
}
