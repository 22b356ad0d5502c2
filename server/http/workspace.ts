import type { RequestHandler, Response } from 'express';

import { idParamsSchema, type PullQuery, type SaveRequest } from '@/types/api';
import { mediaKeysOf, recordSchema } from '@/types/records';

import { refusal } from '../refusal';
import { sha256 } from '../secrets';
import type { Account, MediaFile } from '../store/types';
import { fitToSend } from '../sync/deletedWords';
import { pull } from '../sync/pull';
import { push } from '../sync/push';
import { save } from '../sync/save';
import { checked } from './body';
import type { Context } from './context';
import type { GateSize } from './gate';
import { accountOf, createAccountGate, identify } from './signedIn';

interface Quotas {
  records: number;
  media: number;
}

/** One account's records and media, with nothing held back. */
function ownersWorkspace({ store, clock }: Context, quotas: Quotas, account: Account) {
  const limits = () => ({ now: clock.now(), quota: quotas.records });
  return {
    pull: (query: PullQuery) => pull(store.records, account, query),
    push: (records: unknown[]) => push(store.records, account.id, records, limits()),
    save: (batch: SaveRequest) => save(store.records, account.id, batch, limits()),
    addMedia: (key: string, file: MediaFile) => store.media.add(account.id, key, file, quotas.media),
    getMedia: (key: string) => store.media.get(account.id, key),
    keepMedia: (keys: string[]) => store.media.keep(account.id, keys),
  };
}
type Workspace = ReturnType<typeof ownersWorkspace>;

/** Notes when a supporter changes something, and which files they have had in their hands. */
function asSupporter(
  { store, clock }: Context,
  whole: Workspace,
  accountId: string,
  supporterId: string,
): Workspace {
  const noteChange = () => store.supporters.change(accountId, supporterId, { lastChangeAt: clock.now() });
  return {
    ...whole,
    async push(records) {
      const reply = await whole.push(records);
      if (reply.refused.length < records.length) await noteChange();
      return reply;
    },
    async save(batch) {
      // Under an id of their own, they can neither add to someone else's save nor finish it.
      await whole.save({ ...batch, id: sha256(supporterId + batch.id).slice(0, 32) });
      if (batch.last) await noteChange();
    },
    async addMedia(key, file) {
      const added = await whole.addMedia(key, file);
      if (added) await store.media.markFromSupporter(accountId, key);
      return added;
    },
  };
}

/** Ends the generation of a pull without notes, so that a change of rights starts the next pull afresh. */
const WITHOUT_NOTES = '.without-notes';

const isNote = (record: unknown) => Object(record).kind === 'note';

/** Answers as if there were no files but those of the records that a supporter is sent. */
function withoutHiddenFiles(
  { store }: Context,
  whole: Workspace,
  accountId: string,
  seesNotes: boolean,
): Workspace {
  async function hidden(keys: string[]) {
    const unseen = await store.media.privateAmong(accountId, keys, seesNotes);
    if (unseen.size === 0) return unseen;
    const tombstones = await store.records.tombstonesNaming(accountId, [...unseen]);
    const restorable = (await fitToSend(store.records, accountId, tombstones))
      .map((json) => JSON.parse(json))
      .filter((record) => seesNotes || !isNote(record));
    for (const key of restorable.flatMap(mediaKeysOf)) unseen.delete(key);
    return unseen;
  }

  /** Or a phrase could be given a hidden file, and show it. */
  async function check(records: unknown[]) {
    const keys = records.flatMap((record) => recordSchema.safeParse(record).data ?? []).flatMap(mediaKeysOf);
    if (keys.length > 0 && (await hidden(keys)).size > 0) throw refusal('noAccess');
  }

  return {
    ...whole,
    push: (records) => check(records).then(() => whole.push(records)),
    save: (batch) => check(batch.records).then(() => whole.save(batch)),
    getMedia: async (key) => ((await hidden([key])).has(key) ? undefined : whole.getMedia(key)),
    async keepMedia(keys) {
      const unseen = await hidden(keys);
      return whole.keepMedia(keys.filter((key) => !unseen.has(key)));
    },
  };
}

/** Answers as if there were no notes, and refuses a write that names one. */
function withoutNotes(whole: Workspace): Workspace {
  async function check(records: unknown[]) {
    if (records.some(isNote)) throw refusal('noAccess');
  }

  return {
    ...whole,
    async pull({ generation, ...cursor }) {
      const sameRights = generation?.endsWith(WITHOUT_NOTES) ?? true;
      const page = await whole.pull(
        sameRights
          ? { ...cursor, generation: generation?.replace(WITHOUT_NOTES, '') }
          : { limit: cursor.limit },
      );
      const records = page.records.filter((json) => !isNote(JSON.parse(json)));
      return { ...page, records, generation: page.generation + WITHOUT_NOTES };
    },
    push: (records) => check(records).then(() => whole.push(records)),
    // Batches that were set aside with the right to notes cannot be finished without it.
    save: (batch) => check(batch.records).then(() => whole.save({ ...batch, id: batch.id + WITHOUT_NOTES })),
  };
}

/**
 * The only way from a route to records and media. A request is for the caller's own, or under
 * `/people/:id` for those of someone whom the caller supports, as far as their rights go.
 */
export function createWorkspaces(context: Context, quotas: Quotas) {
  async function open(response: Response): Promise<Workspace> {
    const caller = accountOf(response);
    const { params } = response.req;
    if (params.id === undefined) return ownersWorkspace(context, quotas, caller);

    const access = await context.store.supporters.access(checked(idParamsSchema, params).id, caller.id);
    if (!access) throw refusal('noAccess');
    const { seesNotes, ...account } = access;
    const whole = asSupporter(context, ownersWorkspace(context, quotas, account), account.id, caller.id);
    const workspace = withoutHiddenFiles(context, whole, account.id, seesNotes);
    return seesNotes ? workspace : withoutNotes(workspace);
  }

  /** Goes before the body parser. Access may end while a request uploads or waits, so `gated` looks again. */
  const allowed: RequestHandler = async (request, response, next) => {
    response.locals.account = await identify(context.store, request);
    await open(response);
    next();
  };

  /** Gives the way to use a request's workspace once its account has a turn. */
  function gated(size: GateSize) {
    const gate = createAccountGate(size);
    return <Result>(response: Response, job: (workspace: Workspace) => Promise<Result>) =>
      gate(response, () => open(response).then(job));
  }

  return { allowed, gated };
}
export type Workspaces = ReturnType<typeof createWorkspaces>;
