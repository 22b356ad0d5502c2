import type { PickedFile, Zip } from '@/device/files/types';

import { tidyPath } from './paths';
import { LIMITS, MB, refuse, stopIfCancelled } from './refusal';
import { decodeText } from './text';
import type { Entry, Package } from './types';

/** What a Mac adds to every zip that it makes, and Excel beside a file that is open. */
const CLUTTER = /(^|\/)(__MACOSX\/|(\._|~\$)[^/]*$|\.DS_Store$)/;
const LEAVES_ITS_FOLDER = /(^|[\\/])\.\.[\\/]/;

/** One is unpacked while the last is stored, so two are all of a package that is ever in memory. */
const BATCH = { entries: 32, bytes: 3 * MB };

export const sizeOf = (entries: readonly Entry[]) => entries.reduce((sum, { size }) => sum + size, 0);

function* batchesOf(entries: readonly Entry[]) {
  let batch: Entry[] = [];
  for (const entry of entries) {
    batch.push(entry);
    if (batch.length === BATCH.entries || sizeOf(batch) >= BATCH.bytes) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/** Every job ends before a failure is passed on, so that nothing is stored after the clean-up. */
const allEnded = <const Jobs extends readonly Promise<unknown>[]>(jobs: Jobs) =>
  Promise.allSettled(jobs).then(() => Promise.all(jobs));

function entriesOf(zip: Zip): Entry[] {
  if (zip.entries.some(({ encrypted }) => encrypted)) refuse('encrypted');
  if (zip.entries.some(({ name }) => LEAVES_ITS_FOLDER.test(name))) refuse('damaged');
  const entries = zip.entries
    .map(({ name, size }, source) => ({ path: tidyPath(name), size, source }))
    .filter(({ path }) => !CLUTTER.test(path));
  if (entries.length > LIMITS.entries || sizeOf(entries) > LIMITS.unpackedBytes) refuse('too_large');
  return entries;
}

async function loneEntry(file: PickedFile): Promise<Entry> {
  if (file.size > LIMITS.textBytes) refuse(/\.obf$/i.test(file.name) ? 'too_large' : 'damaged');
  return { path: tidyPath(file.name), size: file.size, source: await file.bytes() };
}

/** Lists a zip and checks its limits, unpacking nothing. Any other file is a package of one entry. */
export async function openPackage(file: PickedFile, signal?: AbortSignal): Promise<Package> {
  const zip = await file.openZip();

  async function unpack(batch: readonly Entry[]) {
    const positions = batch.map(({ source }) => source).filter((source) => typeof source === 'number');
    const unpacked =
      zip && positions.length > 0 ? await zip.read(positions).catch(() => refuse('damaged')) : [];
    return batch.map(({ source }) =>
      typeof source === 'number' ? unpacked[positions.indexOf(source)] : source,
    );
  }

  return {
    name: file.name.normalize('NFC').replace(/(\S)\s*\.(zip|obz|obf)$/i, '$1'),
    zipped: zip !== null,
    entries: zip ? entriesOf(zip) : [await loneEntry(file)],
    async each(entries, visit) {
      let visiting: Promise<unknown> = Promise.resolve();
      for (const batch of batchesOf(entries)) {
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
  entries: readonly Entry[],
  parse: (text: string, entry: Entry) => Parsed | null | undefined,
): Promise<Parsed[]> {
  if (sizeOf(entries) > LIMITS.textBytes) refuse('too_large');
  const results: Parsed[] = [];
  await source.each(entries, (entry, bytes) => {
    const parsed = parse(decodeText(bytes), entry);
    if (parsed) results.push(parsed);
  });
  return results;
}
