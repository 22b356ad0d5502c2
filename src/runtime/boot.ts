import { createStore } from 'zustand/vanilla';

import { openDatabase, unsavedDatabase } from '@/db/database';
import { storageProblemOf, type StorageProblem } from '@/db/problems';

import { createRuntime, type Runtime } from './createRuntime';
import type { Shell } from './shell';

export type BootProblem = StorageProblem | 'elsewhere';

export type BootState =
  { phase: 'opening' } | { phase: 'stuck'; problem: BootProblem } | { phase: 'ready'; runtime: Runtime };

const CURRENT_SPACE = 'sayleaf.space';
const FIRST_SPACE = 'sayleaf';
const UNSAVED_SPACE = 'unsaved';

/** Opens the communicator's data. When that fails it says why, and never resets anything. */
export function createBoot(shell: Shell) {
  const { media, secrets, sqlite } = shell.device;
  const store = createStore<BootState>(() => ({ phase: 'opening' }));
  const show = (state: BootState) => store.setState(state, true);

  async function open() {
    try {
      await sqlite.claim(() => show({ phase: 'stuck', problem: 'elsewhere' }));
      // Someone who chose to talk without saving is not interrupted when the other tab closes.
      if (store.getState().phase === 'ready') return;
      const name = (await secrets.get(CURRENT_SPACE)) ?? FIRST_SPACE;
      const db = await openDatabase(await sqlite.open(`${name}.db`));
      show({ phase: 'ready', runtime: await createRuntime(shell, { name, db, durable: true, switchTo }) });
    } catch (error) {
      show({ phase: 'stuck', problem: storageProblemOf(error) });
    }
  }

  async function reopen() {
    const state = store.getState();
    show({ phase: 'opening' });
    if (state.phase === 'ready') await state.runtime.close();
    await open();
  }

  async function switchTo(name: string) {
    await secrets.set(CURRENT_SPACE, name);
    await reopen();
  }

  async function talkWithoutSaving() {
    // Recordings from the last time are of no use, and storage that is failing must not stop the talking.
    const folder = media.folder(UNSAVED_SPACE);
    folder
      .keys()
      .then(folder.remove)
      .catch(() => undefined);
    const runtime = await createRuntime(shell, {
      name: UNSAVED_SPACE,
      db: unsavedDatabase(),
      durable: false,
      switchTo,
    });
    show({ phase: 'ready', runtime });
  }

  void open();
  return { store, reopen, talkWithoutSaving };
}

export type Boot = ReturnType<typeof createBoot>;
