import { safeFileName } from '@/lib/fileName';
import { BANK_MANIFEST, bankManifestSchema } from '@/types/backup';

import type { FindFile } from '../fileFinder';
import { parseEach } from '../package';
import { baseName, folderOf } from '../paths';
import { LIMITS } from '../refusal';
import { categoryName, parseJson } from '../text';
import type { Package, ImportIssue } from '../types';

/**
 * Sayleaf's own export also carries phrases with no recording, pictures, links and colours.
 * Null for any other bank, and for one edited out of shape, which the general reader then takes.
 */
export async function readOwnManifest(source: Package, find: FindFile) {
  const entries = source.entries.filter(({ path }) => baseName(path) === BANK_MANIFEST);
  if (entries.length !== 1 || entries[0].size > LIMITS.manifestBytes) return null;
  const [manifest] = await parseEach(
    source,
    entries,
    (text) => bankManifestSchema.safeParse(parseJson(text)).data,
  );
  if (!manifest) return null;

  const { category, messages } = manifest;
  const locate = (path: string | null) => (path === null ? undefined : find(path, folderOf(entries[0].path)));
  const warnings: ImportIssue[] = [];
  const rows = messages.map(({ file, image: imagePath, ...fields }, index) => {
    const image = locate(imagePath);
    if (typeof image === 'string') warnings.push({ row: index + 1, reason: 'picture_left_out' });
    return {
      file: file ?? '',
      match: locate(file),
      image: typeof image === 'string' ? undefined : image,
      fields,
    };
  });

  // A file's name cannot hold every character that a category's can.
  const renamed = source.name !== safeFileName(category.name);
  return { category: renamed ? { ...category, name: categoryName(source.name) } : category, rows, warnings };
}
