import { isRecording, recordingName } from '../paths';
import { categoryName, tidyText } from '../text';
import type { Draft, DraftCategory, DraftPhrase, Entry, FileProblem, Package, ImportIssue } from '../types';
import { createFileFinder } from '../fileFinder';
import { readManifests } from './manifests';
import { readOwnManifest } from './ownManifest';

interface BankRow extends Pick<DraftPhrase, 'fields' | 'image'> {
  file: string;
  /** Undefined for a phrase of Sayleaf's own export that has no recording. */
  match?: Entry | FileProblem;
}

interface Listing {
  category: DraftCategory['fields'];
  rows: BankRow[];
  warnings: ImportIssue[];
}

const spokenName = (path: string) => tidyText(recordingName(path).replaceAll('_', ' '));

async function readListing(source: Package, recordings: readonly Entry[]): Promise<Listing> {
  const find = createFileFinder(source.entries);
  const own = await readOwnManifest(source, find);
  if (own) return own;

  const { rows: listed, warnings } = await readManifests(source, find);
  const named = () =>
    recordings.map(({ path }) => ({ file: path, text: spokenName(path), label: '', match: find(path, '') }));
  const rows = (listed.length > 0 ? listed : named()).map(({ file, match, text, label }) => {
    // A laugh or a sigh has no words, but its tile needs some.
    const caption = label || (text === '' && typeof match !== 'string' ? spokenName(match.path) : '');
    return { file, match, fields: { text, label: caption || null } };
  });
  return { category: { name: categoryName(source.name) }, rows, warnings };
}

/** One category named after the package, and one phrase for each row. */
export async function readBank(source: Package): Promise<Draft> {
  const recordings = source.entries.filter(({ path }) => isRecording(path));
  const { category, rows, warnings } = await readListing(source, recordings);

  const phrases: DraftPhrase[] = [];
  const skipped: ImportIssue[] = [];
  for (const [index, { file, match, ...phrase }] of rows.entries()) {
    const place = { row: index + 1, file };
    if (typeof match === 'string') skipped.push({ ...place, reason: match });
    else phrases.push({ ...phrase, place, audio: match });
  }

  const named = new Set(phrases.map(({ audio }) => audio));
  const origin = source.entries.map(({ path, size }) => `${path} ${size}`).join('\n');
  return {
    format: 'bank',
    categories: [{ fields: category, origin, phrases }],
    skipped,
    warnings,
    unlisted: recordings.filter((entry) => !named.has(entry)).map(({ path }) => path),
  };
}
