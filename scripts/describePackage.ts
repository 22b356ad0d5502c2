import { hash } from 'node:crypto';

import { pickedBlob } from '@/device/files/pickedBlob';
import { readBackup } from '@/services/backup';
import { openPackage, playableWith, readPackage, refusalOf, unpackDraft } from '@/services/import';
import type { Columns, Package, UnpackedPhrase } from '@/services/import';
import type { AcceptAudio } from '@/services/import/unpackMedia';

const describePhrase = ({ fields, audio, audioKey, imageKey }: UnpackedPhrase) => ({
  label: fields.label,
  text: fields.text,
  file: (audioKey && audio?.path) || null,
  sha256: audioKey,
  ...(imageKey && { imageSha256: imageKey }),
  ...(fields.position && { position: fields.position }),
  ...(fields.link && { link: fields.link }),
  ...(fields.opensOnly && { opensOnly: true }),
});

/** Node has no decoder, so what a browser would convert is listed as it is. */
const acceptAudio: AcceptAudio = async (bytes) => {
  const accepted = await playableWith(null)(bytes);
  return accepted === 'convert_in_browser' ? { bytes, type: '' } : accepted;
};

async function describe(source: Package, columns?: Partial<Columns>) {
  const backup = await readBackup(source);
  if (backup) {
    const { version, createdAt, records, history, learned } = backup;
    const counts = { records: records.length, history: history.length, learned: learned.length };
    return { backup: { version, createdAt, ...counts } };
  }

  let read = await readPackage(source);
  if (columns)
    read = await readPackage(source, {
      columns: Object.fromEntries(read.questions.map(({ key }) => [key, columns])),
    });
  const { format, skipped, warnings, unlisted, ...draft } = await unpackDraft(
    source,
    read,
    { add: async ({ bytes }) => hash('sha256', bytes), freeSpace: async () => Infinity },
    acceptAudio,
  );
  const names = new Map(draft.categories.map(({ origin, fields }) => [origin, fields.name]));
  const categories = draft.categories.map(({ fields, phrases }) => ({
    name: fields.name,
    ...(fields.columns && { columns: fields.columns }),
    phrases: phrases.map((phrase) => ({
      ...describePhrase(phrase),
      ...(phrase.opens && { opens: names.get(phrase.opens) }),
    })),
  }));
  if (format === 'boards') return { categories, skipped, warnings };
  if (categories.length > 1) return { categories, skipped, warnings, unlisted };
  return { category: categories[0].name, phrases: categories[0].phrases, skipped, warnings, unlisted };
}

interface Options {
  /** What a user would say in the preview. */
  columns?: Partial<Columns>;
  explain?(advice: string): void;
}

/** What the app's own reader makes of a file, with nothing stored. */
export async function describePackage(name: string, blob: Blob, { columns, explain }: Options = {}) {
  try {
    return await describe(await openPackage([pickedBlob(name, blob)]), columns);
  } catch (error) {
    const refusal = refusalOf(error);
    if (!refusal) throw error;
    if (refusal.reason === 'columns_unknown')
      explain?.(
        `No heading in ${refusal.file} says which column has the words. Give its number with --text.`,
      );
    else if (refusal.file)
      explain?.(`The fault is in ${refusal.file}${refusal.row ? `, row ${refusal.row}` : ''}.`);
    return { refused: refusal.reason };
  }
}
