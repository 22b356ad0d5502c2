import { createStore } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { storageProblemOf, type StorageProblem } from '@/db/problems';
import { emptyFolder } from '@/services/media';
import { warmUp } from '@/services/prediction';
import { isSpaceDamaged, openSpaceFile, repairSpace } from '@/services/rescue';

import { createRuntime, unsavedSpace } from './createRuntime';
import type { Shell } from './shell';
import type { Runtime } from './types';

export type BootProblem = StorageProblem | 'elsewhere' | 'damaged';

export type BootState =
  | { phase: 'opening' }
  | { phase: 'repairing' }
  | { phase: 'stuck'; problem: BootProblem }
  | { phase: 'ready'; runtime: Runtime };

const CURRENT_SPACE = 'sayleaf.space';
const FIRST_SPACE = 'sayleaf';
const UNSAVED_SPACE = 'unsaved';
/** After the Keyboard is up, and before anyone could have picked a file. */
const TIDY_AFTER_MS = 1000;

/** Opens the communicator's data. When that fails it says why, and never resets anything. */
export function createBoot(shell: Shell) {
  const { files, media, secrets, sqlite } = shell.device;
  const store = createStore<BootState>(() => ({ phase: 'opening' }));
  const show = (state: BootState) => store.setState(state, true);

  function start(runtime: Runtime) {
    runtime.onClose(shell.clock.after(TIDY_AFTER_MS, () => void files.tidy().catch(() => undefined)));
    runtime.onClose(warmUp(runtime.prediction, shell.clock));
    show({ phase: 'ready', runtime });
  }

  const currentSpace = async () => (await secrets.get(CURRENT_SPACE)) ?? FIRST_SPACE;

  async function problemOf(error: unknown): Promise<BootProblem> {
    const problem = storageProblemOf(error);
    if (problem === 'newer') return problem;
    const damaged = await currentSpace()
      .then((name) => isSpaceDamaged(shell.device, name))
      .catch(() => false);
    return damaged ? 'damaged' : problem;
  }

  async function open() {
    let db: Database | undefined;
    try {
      await sqlite.claim(() => show({ phase: 'stuck', problem: 'elsewhere' }));
      // Someone who chose to talk without saving is not interrupted when the other tab closes.
      if (store.getState().phase === 'ready') return;
      const name = await currentSpace();
      db = await openSpaceFile(shell.device, name);
      start(await createRuntime(shell, { name, db, durable: true, switchTo }));
    } catch (error) {
      await db?.close().catch(() => undefined);
      show({ phase: 'stuck', problem: await problemOf(error) });
    }
  }

  async function close(phase: 'opening' | 'repairing' = 'opening') {
    const state = store.getState();
    show({ phase });
    if (state.phase === 'ready') await state.runtime.close();
  }

  async function reopen() {
    await close();
    await open();
  }

  async function tryAgain() {
    if (!sqlite.restartIfStalled()) await reopen();
  }

  /** Sets a damaged file aside, and goes on with what can be read of it. */
  async function repair() {
    if (store.getState().phase === 'repairing') return;
    await close('repairing');
    try {
      await repairSpace(shell.device, await currentSpace(), shell.clock.now());
    } catch (error) {
      return show({ phase: 'stuck', problem: storageProblemOf(error) });
    }
    await open();
  }

  async function switchTo(name: string) {
    await secrets.set(CURRENT_SPACE, name);
    await reopen();
  }

  async function talkWithoutSaving() {
    emptyFolder(media.folder(UNSAVED_SPACE));
    start(await createRuntime(shell, { ...unsavedSpace(UNSAVED_SPACE), switchTo }));
  }

  void open();
  return { store, close: () => close(), reopen, tryAgain, repair, talkWithoutSaving };
}

export type Boot = ReturnType<typeof createBoot>;
