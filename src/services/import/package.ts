import pLimit from 'p-limit';

import type { PickedFile, Zip } from '@/device/files/types';
import { isAudio, MAX_MEDIA_BYTES, MEDIA_EXTENSIONS, mediaTypeOf } from '@/lib/mediaType';
import { BACKUP_DATA } from '@/types/backup';

import { baseName, isWorkbook, packageName, tidyPath } from './paths';
import { LIMITS, MB, refuse, stopIfCancelled } from './refusal';
import { decodeText } from './text';
import type { PackageEntry, Job, Package } from './types';

/** What a Mac adds to every zip that it makes, and Excel beside a file that is open. */
const CLUTTER = /(^|\/)(__MACOSX\/|(\._|~\$)[^/]*$|\.DS_Store$)/;
const LEAVES_ITS_FOLDER = /(^|[\\/])\.\.[\\/]/;

/** One is unpacked while the last is stored, so two are all of a package that is ever in memory. */
const BATCH = { entries: 32, bytes: 3 * MB };

/** A phone goes through the zip's whole directory for each batch, and a set can have thousands of small boards. */
const TEXT_BATCH_ENTRIES = 500;

export const sizeOf = (entries: readonly PackageEntry[]) => entries.reduce((sum, { size }) => sum + size, 0);

function* batchesOf(entries: readonly PackageEntry[], most: number) {
  let batch: PackageEntry[] = [];
  let bytes = 0;
  for (const entry of entries) {
    batch.push(entry);
    bytes += entry.size;
    if (batch.length === most || bytes >= BATCH.bytes) {
      yield batch;
      batch = [];
      bytes = 0;
    }
  }
  if (batch.length > 0) yield batch;
}

/** Every job ends before a failure is passed on, so that nothing is stored after the clean-up. */
const allEnded = <const Jobs extends readonly Promise<unknown>[]>(jobs: Jobs) =>
  Promise.allSettled(jobs).then(() => Promise.all(jobs));

function entriesOf(zip: Zip): PackageEntry[] {
  if (zip.entries.some(({ encrypted }) => encrypted)) refuse('encrypted');
  if (zip.entries.some(({ name }) => LEAVES_ITS_FOLDER.test(name))) refuse('damaged');
  return zip.entries
    .map(({ name, size, oldName }, source) => ({ path: tidyPath(name), size, source, oldName }))
    .filter(({ path }) => !CLUTTER.test(path));
}

/** Some apps hand over a recording under a name with no extension. */
async function looseEntry({ name, size, bytes }: PickedFile): Promise<PackageEntry> {
  const type = !/\.\d?[a-z]\w*$/i.test(name) && size <= MAX_MEDIA_BYTES ? mediaTypeOf(await bytes()) : null;
  const extension = type && isAudio(type) ? `.${MEDIA_EXTENSIONS[type]}` : '';
  return { path: tidyPath(name + extension), size, source: bytes };
}

/**
 * Lists a zip and checks its limits, unpacking nothing. Any other file is a package of one entry, and
 * files that were picked together are one package, called `sharedName`.
 */
export async function openPackage(
  files: readonly PickedFile[],
  { signal, sharedName }: Pick<Job, 'signal'> & { sharedName?: string } = {},
): Promise<Package> {
  const [first, second] = files;
  const zip = second || isWorkbook(first.name) ? null : await first.openZip();
  const listed = zip ? entriesOf(zip) : await pLimit(1).map(files, looseEntry);
  // Whatever Back up wrote must restore, so only the free space limits a backup.
  const isBackup = listed.some(({ path }) => baseName(path) === BACKUP_DATA);
  if (!isBackup && (listed.length > LIMITS.entries || sizeOf(listed) > LIMITS.unpackedBytes))
    refuse('too_large');

  async function unpack(batch: readonly PackageEntry[]) {
    const positions = batch.map(({ source }) => source).filter((source) => typeof source === 'number');
    const unpacked =
      zip && positions.length > 0 ? await zip.read(positions).catch(() => refuse('damaged')) : [];
    return Promise.all(
      batch.map(({ source }) =>
        typeof source === 'number' ? unpacked[positions.indexOf(source)] : source(),
      ),
    );
  }

  return {
    name: (second && sharedName) || packageName(first.name),
    zipped: zip !== null,
    entries: listed,
    async each(entries, visit, batchEntries = BATCH.entries) {
      let visiting: Promise<unknown> = Promise.resolve();
      for (const batch of batchesOf(entries, batchEntries)) {
        const [, contents] = await allEnded([visiting, unpack(batch)]);
        stopIfCancelled(signal);
        visiting = allEnded(batch.map(async (entry, at) => visit(entry, contents[at])));
      }
      await visiting;
      stopIfCancelled(signal);
    },
  };
}

/** Reads entries as text, and keeps whatever `parse` makes of each. */
export async function parseEach<Parsed>(
  source: Package,
  entries: readonly PackageEntry[],
  parse: (text: string, entry: PackageEntry) => Parsed | null | undefined,
): Promise<Parsed[]> {
  if (sizeOf(entries) > LIMITS.textBytes) refuse('too_large');
  const results: Parsed[] = [];
  await source.each(
    entries,
    (entry, bytes) => {
      const parsed = parse(decodeText(bytes), entry);
      if (parsed) results.push(parsed);
    },
    TEXT_BATCH_ENTRIES,
  );
  return results;
}
