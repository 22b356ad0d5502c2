import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** A path in an empty folder that lasts for one test. */
export function scratchFile(name: string) {
  const folder = mkdtempSync(join(tmpdir(), 'sayleaf-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return join(folder, name);
}
