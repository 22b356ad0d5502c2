import { fullDiskError, RESERVED_BYTES } from '@/db/problems';
import { forgetUploaded, listUploaded, markUploaded } from '@/db/repos/sync';
import { apiError, failureOf, type ApiFailure } from '@/services/api';
import { everyRecord } from '@/services/library';
import { mediaKeysOf, type SyncedRecord } from '@/types/records';

import type { SyncContext } from '../types';
import { ask, commit } from './steps';
import { createTransfers } from './transfers';

/** Sending the same file again would get the same answer. */
const REFUSALS: readonly ApiFailure[] = ['quotaExceeded', 'tooLarge', 'unsupportedMedia', 'hashMismatch'];

const filesOf = (record: SyncedRecord) => (record.deleted ? [] : mediaKeysOf(record));

/** Moves pictures and recordings to and from the server. */
export function createFileSync(context: SyncContext) {
  const { api, db, library, media, report } = context;
  const refused = new Set<string>();
  let toUpload = new Set<string>();
  let awaited = 0;

  const noteOnServer = (key: string) => commit(context, (sql) => markUploaded(sql, [key]));

  async function upload(key: string) {
    const file = await media.read(key);
    // Its record has been deleted meanwhile.
    if (!file) return;
    try {
      await ask(context, (token, options) => api.putMedia(token, key, file.bytes, options));
      await noteOnServer(key);
    } catch (error) {
      if (!REFUSALS.includes(failureOf(error))) throw error;
      refused.add(key);
    }
  }

  async function download(key: string) {
    if ((await context.freeSpace()) < RESERVED_BYTES) throw fullDiskError();
    const stored = await media.add(await ask(context, (token, options) => api.getMedia(token, key, options)));
    if (stored === key) return noteOnServer(key);
    await media.discard([stored]);
    throw apiError('hashMismatch');
  }

  const uploads = createTransfers(upload, (progress) => report({ uploads: progress }));
  const downloads = createTransfers(download, (progress) => report({ downloads: progress }));

  async function findMissing(keys: readonly string[]) {
    if (keys.length === 0) return new Set<string>();
    const missing = new Set(await ask(context, (token, options) => api.missingMedia(token, keys, options)));
    await commit(context, async (sql) => {
      await markUploaded(sql, keys);
      await forgetUploaded(sql, [...missing]);
    });
    return missing;
  }

  /** Works out which files must go each way. */
  async function plan(unsent: readonly SyncedRecord[]) {
    const needed = [...new Set(everyRecord(library.store.getState()).flatMap(filesOf))];
    const here = new Set(await media.keys());
    const known = new Set(await listUploaded(db));
    // The server removes a file that no record needs, so one that comes back into use is asked about again.
    for (const key of unsent.flatMap(filesOf)) known.delete(key);
    const missing = await findMissing(needed.filter((key) => !here.has(key) || !known.has(key)));

    const onlyHere = [...missing].filter((key) => here.has(key));
    toUpload = new Set(onlyHere.filter((key) => !refused.has(key)));
    awaited = missing.size - onlyHere.length;
    uploads.want([...toUpload]);
    downloads.want(needed.filter((key) => !here.has(key) && !missing.has(key)));
    report({ awaitedFiles: awaited, refusedFiles: onlyHere.length - toUpload.size });
  }

  return {
    plan,
    upload: uploads.drain,
    download: downloads.drain,
    /** A record follows its files. If the server refuses one, the words go without it. */
    holdsUp: (record: SyncedRecord) => filesOf(record).some((key) => toUpload.has(key)),
    hasUploads: () => toUpload.size > 0,
    isAwaiting: () => awaited > 0,
    forgetRefusals: () => refused.clear(),
  };
}
