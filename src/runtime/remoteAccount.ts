import { MutationObserver, QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { addressOf } from '@/device/media/blobAddress';
import { apiError, failureOf, type ApiFailure } from '@/services/api';
import type { ImportOutcome } from '@/services/backup';
import { keepingBoard } from '@/services/phrases';
import { createRemoteLibrary, createRemoteMediaStore, type Ask, type Session } from '@/services/webPlatform';
import { createLongJob } from '@/stores/longJob';

import type { Shell } from './shell';

const PASSING: readonly ApiFailure[] = ['noConnection', 'serverError', 'unavailable'];
const RETRIES = 2;
const SLOW_MS = 5000;

/** Someone is waiting on a form, so a call soon fails aloud and is never paused until the network returns. */
const PATIENCE = {
  networkMode: 'always',
  retry: (failures: number, error: unknown) => failures < RETRIES && PASSING.includes(failureOf(error)),
  retryDelay: (failures: number) => 250 * 3 ** failures,
} as const;

/** One account as a supporter has it open: a workspace on the server, of which nothing is stored here. */
export function openRemoteAccount(
  { api, clock, device }: Shell,
  session: Session,
  { personId, onNoAccess }: { personId: string | null; onNoAccess(): void },
) {
  const closing = new AbortController();
  const options = { signal: closing.signal, personId: personId ?? undefined };
  const overdue = new Set<Promise<unknown>>();
  /** True while something waits to be saved and the server has left a call unanswered for too long. */
  const saveHangs = createStore(() => false);

  function noteHanging() {
    saveHangs.setState(overdue.size > 0 && records.savesUnderWay.getState() + queries.isMutating() > 0);
  }

  function timed<Reply>(reply: Promise<Reply>) {
    const cancel = clock.after(SLOW_MS, () => {
      overdue.add(reply);
      noteHanging();
    });
    return reply.finally(() => {
      cancel();
      if (overdue.delete(reply)) noteHanging();
    });
  }

  const ask: Ask = (call) =>
    session
      .ask((token) => timed(call(token, options)))
      .catch((error: unknown) => {
        closing.signal.throwIfAborted();
        if (failureOf(error) === 'noAccess') onNoAccess();
        throw error;
      });
  const queries = new QueryClient({
    defaultOptions: { queries: { ...PATIENCE, gcTime: Infinity }, mutations: { ...PATIENCE, gcTime: 0 } },
  });

  const write: Ask = (call) => {
    const mutation = new MutationObserver(queries, { mutationFn: () => ask(call) });
    // Unless it is let go, the cache holds on to every file of an import.
    return mutation.mutate().finally(mutation.reset);
  };

  const connection = { api, clock, crypto: device.crypto, queries, ask, write };
  const { media, lookForAwaited } = createRemoteMediaStore(connection, ({ bytes, type }) =>
    addressOf(new Blob([bytes as Uint8Array<ArrayBuffer>], { type })),
  );
  const records = createRemoteLibrary(connection, lookForAwaited);
  records.savesUnderWay.subscribe(noteHanging);
  const incoming = createLongJob<ImportOutcome>();

  /** Whether leaving now would cut a save or an import short. */
  const isBusy = () => records.savesUnderWay.getState() > 0 || incoming.store.getState().progress !== null;

  /** Whatever is still asked of it then fails for this reason. */
  function closeAs(reason: ApiFailure) {
    incoming.cancel();
    closing.abort(apiError(reason));
    for (const [, address] of queries.getQueriesData<string>({ queryKey: ['media'] }))
      if (address) URL.revokeObjectURL(address);
    queries.clear();
  }

  const workspace = { ...records, media, boardOf: keepingBoard() };
  const refresh = () => queries.query(records.changesQuery);
  return {
    ...workspace,
    key: `${session.accountId}/${personId}`,
    personId,
    queries,
    incoming,
    expired: session.expired,
    refresh,
    isBusy,
    saveHangs,
    isOpen: () => !closing.signal.aborted,
    closeAs,
    close: () => closeAs('cancelled'),
  };
}

export type RemoteAccount = ReturnType<typeof openRemoteAccount>;
