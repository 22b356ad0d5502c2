import { firstMethod } from '@/services/access';

import { createRuntime, unsavedSpace } from './createRuntime';
import type { Shell } from './shell';

/** Access for the screens that show when the database will not open, from the keychain's copy of the method. */
export async function createFallbackAccess(shell: Shell) {
  const { access, close } = await createRuntime(shell, unsavedSpace('fallback'));
  await access.ready;
  return { ...access, startBySwitch: (code: string) => access.method.setState(firstMethod(code)), close };
}

export type FallbackAccess = Awaited<ReturnType<typeof createFallbackAccess>>;
