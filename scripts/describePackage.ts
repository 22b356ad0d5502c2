import { hash } from 'node:crypto';

import { pickedBlob } from '@/device/files/pickedBlob';
import { readBackup } from '@/services/backup';
import { openPackage, readPackage, refusalOf, type Package, type UnpackedPhrase } from '@/services/import';

const describePhrase = ({ fields, audio, audioKey, imageKey }: UnpackedPhrase) => ({
  label: fields.label,
  text: fields.text,
  file: (audioKey && audio?.path) || null,
  sha256: audioKey,
  ...(imageKey && { imageSha256: imageKey }),
});

async function describe(source: Package) {
  const backup = await readBackup(source);
  if (backup) {
    const { version, createdAt, records, history, learned } = backup;
    const counts = { records: records.length, history: history.length, learned: learned.length };
    return { backup: { version, createdAt, ...counts } };
  }

  const { format, skipped, warnings, unlisted, ...draft } = await readPackage(source, {
    add: async ({ bytes }) => hash('sha256', bytes),
    freeSpace: async () => Infinity,
  });
  const categories = draft.categories.map(({ fields, phrases }) => ({
    name: fields.name,
    phrases: phrases.map(describePhrase),
  }));
  if (format === 'boards') return { categories, skipped, warnings };
  return { category: categories[0].name, phrases: categories[0].phrases, skipped, warnings, unlisted };
}

/** What the app's own reader makes of a file, with nothing stored. */
export async function describePackage(name: string, blob: Blob, explain?: (where: string) => void) {
  try {
    return await describe(await openPackage(pickedBlob(name, blob)));
  } catch (error) {
    const refusal = refusalOf(error);
    if (!refusal) throw error;
    if (refusal.file)
      explain?.(`The fault is in ${refusal.file}${refusal.row ? `, row ${refusal.row}` : ''}.`);
    return { refused: refusal.reason };
  }
}
