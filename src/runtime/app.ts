import { createBoot, type Boot } from './boot';
import { createShell, type Surroundings } from './shell';

/** One running copy of Sayleaf. The web platform never asks for `boot`, so it opens no database. */
export function createApp(surroundings: Surroundings) {
  const shell = createShell(surroundings);
  let boot: Boot | undefined;
  return { shell, boot: () => (boot ??= createBoot(shell)) };
}

export type App = ReturnType<typeof createApp>;
