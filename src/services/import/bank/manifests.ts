import { readRows, refuseIfTooMany } from '../lists/columns';
import { askedOnce } from '../lists/readLists';
import { readTables, refuseIfFaulty } from '../lists/tables';
import { folderOf, isList, isRecording, recordingName, tidyPath } from '../paths';
import { LIMITS, refuse } from '../refusal';
import type { PackageEntry, ImportIssue, Package, Reading } from '../types';
import { createFileFinder } from './fileFinder';

interface Candidate {
  headed: boolean;
  files: Set<PackageEntry>;
}

/**
 * Folders may each have a manifest, and all of those count. Of manifests that name the same
 * recording, such as an old copy and a new one, only the fullest does.
 */
function choose<Manifest extends Candidate>(manifests: readonly Manifest[]): Manifest[] {
  const bestFirst = [...manifests].sort((a, b) => +b.headed - +a.headed || b.files.size - a.files.size);
  const chosen = new Set<Manifest>();
  const named = new Set<PackageEntry>();
  for (const manifest of bestFirst) {
    const files = [...manifest.files];
    if (chosen.size > 0 && (files.length === 0 || files.some((file) => named.has(file)))) continue;
    chosen.add(manifest);
    for (const file of files) named.add(file);
  }
  return manifests.filter((manifest) => chosen.has(manifest));
}

/** The rows of a bank's manifests with their recordings, and a warning for each list that was passed over. */
export async function readManifests(source: Package, recordings: readonly PackageEntry[], reading: Reading) {
  const lists = source.entries.filter(({ path }) => isList(path));
  const readable = lists.filter(({ size }) => size <= LIMITS.manifestBytes);
  const tables = await readTables(source, readable);

  const names = new Set(recordings.map(({ path }) => recordingName(path).toLowerCase()));
  const isPresent = (name: string) => names.has(recordingName(tidyPath(name)).toLowerCase());
  const listings = tables.flatMap((table) => {
    const options = { file: table.entry.path, isPresent };
    // What the user says about its columns does not change whether a table is a manifest.
    const plain = readRows(table.lines, { ...options, answers: undefined });
    // A recorder's own data may list paths, and a read-me may mention a recording in passing.
    const naming = plain.rows.filter(({ file }) => isRecording(file) || isPresent(file));
    if (!plain.hasFiles || (!plain.headed && naming.length * 2 <= plain.rows.length)) return [];
    refuseIfFaulty(table);
    if (!plain.hasWords || plain.rows.length === 0) return [];
    if (naming.length === 0 && plain.question.settledBy !== 'headings') return [];

    const { rows, question } = reading.columns
      ? readRows(table.lines, { ...options, answers: reading.columns })
      : plain;
    refuseIfTooMany(rows);
    const listFolder = folderOf(table.entry.path);
    const mentions = rows.map((row) => ({ ...row, written: row.file, listFolder }));
    return { entry: table.entry, listFolder, headed: plain.headed, question, mentions };
  });
  if (listings.length === 0 && readable.length < lists.length) refuse('too_large');

  const findFiles = createFileFinder(
    source.entries,
    listings.map(({ listFolder }) => listFolder),
  );
  const found = listings.map((listing) => ({
    ...listing,
    files: new Set(findFiles(listing.mentions).filter((match) => typeof match !== 'string')),
  }));
  const chosen = choose(found);
  const used = new Set(chosen.map(({ entry }) => entry));
  // Columns tell Excel's "Unicode Text" from a read-me.
  const tabular = new Set(tables.filter(({ lines }) => lines[0]?.length > 1).map(({ entry }) => entry));
  const passedOver =
    found.length > 0
      ? found.map(({ entry }) => entry).filter((entry) => !used.has(entry))
      : source.entries.filter(
          (entry) => tabular.has(entry) || /\.(json|csv|tsv|xlsx?|ods|numbers)$/i.test(entry.path),
        );
  const warnings = [
    ...chosen
      .filter(({ headed, question: { settledBy } }) => !headed && settledBy && settledBy !== 'user')
      .map(({ entry }): ImportIssue => ({ file: entry.path, reason: 'no_header' })),
    ...passedOver.map(({ path }): ImportIssue => ({ file: path, reason: 'list_not_used' })),
  ];

  const mentions = chosen.flatMap((manifest) => manifest.mentions);
  const rows = findFiles(mentions).map((match, at) => ({ ...mentions[at], match }));
  return { rows, warnings, questions: askedOnce(chosen.map(({ question }) => question)) };
}
