import { MAX_MEDIA_BYTES } from '@/lib/mediaType';
import type { ExportedCategory } from '@/types/exported';

import { inCategories } from '../lists/readLists';
import { baseName, isRecording, recordingName } from '../paths';
import { tidyText } from '../text';
import type { Draft, DraftPhrase, PackageEntry, ImportIssue, Package, Reading } from '../types';
import type { Match } from './fileFinder';
import { readManifests } from './manifests';
import { readOwnManifest } from './ownManifest';

interface BankRow extends Pick<DraftPhrase, 'id' | 'fields' | 'image'> {
  file: string;
  category: string;
  /** Undefined for a phrase of Sayleaf's own export that has no recording. */
  match?: Match | 'old_file_names';
}

interface Listing extends Pick<Draft, 'warnings' | 'questions'> {
  category?: ExportedCategory;
  rows: BankRow[];
}

const spokenName = (path: string) => tidyText(recordingName(path).replaceAll('_', ' '));
const beyondAscii = (name: string) => /[^ -~]/.test(name);

async function readListing(
  source: Package,
  recordings: readonly PackageEntry[],
  reading: Reading,
): Promise<Listing> {
  const { rows: listed, ...listing } = await readManifests(source, recordings, reading);
  const hasOldNames = recordings.some(({ oldName }) => oldName);
  const unlisted = () =>
    recordings.map((match) => ({ file: match.path, text: '', label: '', category: '', match }));

  const rows = (listed.length > 0 ? listed : unlisted()).map(
    ({ file, match, text, label, category }): BankRow => {
      const row = { file, match, category: category || source.name, fields: { text, label: label || null } };
      // A name in an old code page is sure only where a list spells it the same way.
      if (typeof match === 'string')
        return hasOldNames && beyondAscii(file) ? { ...row, match: 'old_file_names' } : row;
      if (text || label) return row;
      const name = spokenName(match.path);
      // A laugh or a sigh has no words, but its tile needs some.
      if (listed.length > 0) return { ...row, fields: { text, label: name || null } };
      if (match.oldName && beyondAscii(baseName(file))) return { ...row, match: 'old_file_names' };
      return { ...row, fields: { text: name, label: null } };
    },
  );
  return { ...listing, rows };
}

/** One category named after the package, and one phrase for each row. Null with neither recordings nor a manifest. */
export async function readBank(source: Package, reading: Reading): Promise<Draft | null> {
  const recordings = source.entries.filter(({ path }) => isRecording(path));
  const { category, rows, warnings, questions }: Listing =
    (await readOwnManifest(source)) ?? (await readListing(source, recordings, reading));
  if (rows.length === 0) return null;

  const skipped: ImportIssue[] = [];
  const phrases = rows.flatMap(({ file, match, ...phrase }, index) => {
    const place = { row: index + 1, file };
    if (typeof match !== 'string' && (match?.size ?? 0) <= MAX_MEDIA_BYTES)
      return { ...phrase, place, audio: match };
    skipped.push({ ...place, reason: typeof match === 'string' ? match : 'file_too_large' });
    return [];
  });
  const exported = ({ id, ...fields }: ExportedCategory) => [{ id, fields, origin: fields.name, phrases }];

  const named = new Set(rows.map(({ match }) => match));
  const isUnlisted = (entry: PackageEntry) => !named.has(entry) && (category || questions.length > 0);
  return {
    format: 'bank',
    categories: category ? exported(category) : inCategories(phrases),
    skipped,
    warnings,
    unlisted: recordings.filter(isUnlisted).map(({ path }) => path),
    questions,
  };
}
