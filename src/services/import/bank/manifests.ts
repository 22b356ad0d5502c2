import type { FindFile } from '../fileFinder';
import { parseEach } from '../package';
import { folderOf } from '../paths';
import { LIMITS, refuse } from '../refusal';
import type { Entry, FileProblem, Package, ImportIssue } from '../types';
import type { Row } from './columns';
import { jsonRows } from './jsonRows';
import { tableRows } from './tableRows';

interface MatchedRow extends Row {
  match: Entry | FileProblem;
}

interface Manifest {
  entry: Entry;
  rows: MatchedRow[];
  files: Set<Entry>;
  guessed: boolean;
}

function parseManifest(text: string, entry: Entry, find: FindFile): Manifest | null {
  const file = entry.path;
  const isJson = /\.json$/i.test(file);
  const listed = isJson || /^\s*[[{]/.test(text) ? jsonRows(text, file) : null;
  const table = listed || isJson ? { rows: listed ?? [], guessed: false } : tableRows(text, file);
  if (!table || table.rows.length === 0) return null;
  if (table.rows.length > LIMITS.phrases) refuse('too_large');

  const rows = table.rows.map((row) => ({ ...row, match: find(row.file, folderOf(file)) }));
  const files = new Set(rows.map(({ match }) => match).filter((match) => typeof match !== 'string'));
  // A recorder's own data may list paths, and a read-me may mention a recording in passing.
  if (files.size === 0 && rows.every((row) => row.text + row.label === '')) return null;
  if (table.guessed && files.size * 2 <= rows.length) return null;
  if (text.includes('\ufffd')) refuse('not_unicode', { file });
  return { entry, rows, files, guessed: table.guessed };
}

/**
 * Folders may each have a manifest, and all of those count. Of manifests that name the same
 * recording, such as an old copy and a new one, only the fullest does.
 */
function choose(manifests: readonly Manifest[]): Manifest[] {
  const bestFirst = [...manifests].sort((a, b) => +a.guessed - +b.guessed || b.files.size - a.files.size);
  const chosen = new Set<Manifest>();
  const named = new Set<Entry>();
  for (const manifest of bestFirst) {
    const files = [...manifest.files];
    if (chosen.size > 0 && (files.length === 0 || files.some((file) => named.has(file)))) continue;
    chosen.add(manifest);
    for (const file of files) named.add(file);
  }
  return manifests.filter((manifest) => chosen.has(manifest));
}

/** The rows of a bank's manifests, and a warning for each list that was guessed at or passed over. */
export async function readManifests(source: Package, find: FindFile) {
  const candidates = source.entries.filter(({ path }) => /\.(json|csv|tsv|txt)$/i.test(path));
  const readable = candidates.filter(({ size }) => size <= LIMITS.manifestBytes);
  // Tabs tell Excel's "Unicode Text" from a read-me.
  const tabbed = new Set<string>();
  const found = await parseEach(source, readable, (text, entry) => {
    if (/\S\t\S/.test(text)) tabbed.add(entry.path);
    return parseManifest(text, entry, find);
  });
  if (found.length === 0 && readable.length < candidates.length) refuse('too_large');

  const chosen = choose(found);
  const passedOver =
    found.length > 0
      ? found.filter((manifest) => !chosen.includes(manifest)).map(({ entry }) => entry)
      : source.entries.filter(
          ({ path }) => tabbed.has(path) || /\.(json|csv|tsv|xlsx?|ods|numbers)$/i.test(path),
        );
  const warnings = [
    ...chosen
      .filter(({ guessed }) => guessed)
      .map(({ entry }): ImportIssue => ({ file: entry.path, reason: 'no_header' })),
    ...passedOver.map(({ path }): ImportIssue => ({ file: path, reason: 'list_not_used' })),
  ];
  return { rows: chosen.flatMap(({ rows }) => rows), warnings };
}
