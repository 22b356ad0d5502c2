import { BANK_MANIFEST, bankManifestSchema } from '@/types/exported';

import { parseEach } from '../package';
import { baseName, folderOf } from '../paths';
import { LIMITS } from '../refusal';
import { parseJson } from '../text';
import type { Package, ImportIssue } from '../types';
import { createFileFinder } from './fileFinder';

/**
 * Sayleaf's own export also carries phrases with no recording, pictures, links and colours.
 * Null for any other bank, and for one edited out of shape, which the general reader then takes.
 */
export async function readOwnManifest(source: Package) {
  const entries = source.entries.filter(({ path }) => baseName(path) === BANK_MANIFEST);
  if (entries.length !== 1 || entries[0].size > LIMITS.manifestBytes) return null;
  const [manifest] = await parseEach(
    source,
    entries,
    (text) => bankManifestSchema.safeParse(parseJson(text)).data,
  );
  if (!manifest) return null;

  const { category, messages } = manifest;
  const listFolder = folderOf(entries[0].path);
  const findFiles = createFileFinder(source.entries, [listFolder]);
  const [recordings, images] = (['file', 'image'] as const).map((kind) =>
    findFiles(messages.map((message) => ({ written: message[kind] ?? '', listFolder }))),
  );
  const warnings: ImportIssue[] = [];
  const rows = messages.map(({ id, file, image: imagePath, ...fields }, index) => {
    const image = images[index];
    if (imagePath && typeof image === 'string') warnings.push({ row: index + 1, reason: 'picture_left_out' });
    return {
      id,
      file: file ?? '',
      match: file === null ? undefined : recordings[index],
      image: typeof image === 'string' ? undefined : image,
      category: category.name,
      fields,
    };
  });
  return { category, rows, warnings, questions: [] };
}
