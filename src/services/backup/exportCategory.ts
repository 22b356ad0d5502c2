import { safeFileName, unusedName } from '@/lib/fileName';
import type { Job } from '@/services/import';
import {
  BANK_MANIFEST,
  exportedCategorySchema,
  exportedPhraseSchema,
  type BankManifest,
  type ExportedCategory,
} from '@/types/exported';
import type { Phrase } from '@/types/records';

import { packMedia } from './packMedia';
import type { Origin, Written } from './types';

export type CategoryToExport = ExportedCategory & { phrases: readonly Phrase[] };

/** Names each file after its words, since some apps read no manifest and speak the name. */
function stemsOf(phrases: readonly Phrase[]): Map<string, string> {
  const stems = new Map<string, string>();
  const taken = new Set<string>();
  function name(key: string | null, wanted: string) {
    if (key === null || stems.has(key)) return;
    const stem = unusedName(wanted, (candidate) => taken.has(candidate.toLowerCase()));
    taken.add(stem.toLowerCase());
    stems.set(key, stem);
  }
  for (const { text, label, audioKey, imageKey } of phrases) {
    const words = safeFileName(text || (label ?? ''));
    name(audioKey, `audio/${words}`);
    name(imageKey, `images/${words}`);
  }
  return stems;
}

/** Writes a category as a message bank with a JSON manifest. */
export async function exportCategory(
  { phrases, ...category }: CategoryToExport,
  { media, device }: Origin,
  job: Job,
): Promise<Written> {
  const stems = stemsOf(phrases);
  let missingMedia = 0;
  const file = await device.files.writeZip(`${safeFileName(category.name)}.zip`, async (add) => {
    const paths = await packMedia(stems, media, add, job);
    const pathOf = (key: string | null) => (key && paths.get(key)) ?? null;
    missingMedia = stems.size - paths.size;

    const manifest: BankManifest = {
      format: 'sayleaf-message-bank',
      version: 1,
      category: exportedCategorySchema.parse(category),
      messages: phrases.map((phrase) => ({
        ...exportedPhraseSchema.parse(phrase),
        file: pathOf(phrase.audioKey),
        image: pathOf(phrase.imageKey),
      })),
    };
    await add(BANK_MANIFEST, new TextEncoder().encode(JSON.stringify(manifest, null, 2)));
  });
  return { file, missingMedia };
}
