import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Denied, Media } from '@/device/media/types';
import type { LocalValues } from '@/services/localValues';
import { waveformOf, type GuardedTake, type MediaStore, type Recorded } from '@/services/media';
import type { Phrase } from '@/types/records';

import { unfinishedPhraseSchema, type KeptDrafts } from './keptDrafts';

const openTakeSchema = z.object({ remnant: z.string(), phrase: unfinishedPhraseSchema });
type OpenTake = z.infer<typeof openTakeSchema>;

interface Dependencies {
  device: { media: Media };
  space: { durable: boolean };
  local: LocalValues;
  media: MediaStore;
  keptDrafts: KeptDrafts;
  keepTake(draft: Phrase): Promise<void>;
  reportStorageFailure(error: unknown): void;
}

/**
 * Takes that outlive a crash. The space notes each one's remnant until the clip is in Recently
 * deleted, so a note that is there at start-up is of a take that was cut short.
 */
export function createTakes(deps: Dependencies) {
  const { device, space, local, media, keptDrafts, keepTake, reportStorageFailure } = deps;
  const open = local.define('openTakes', z.array(openTakeSchema), []);
  const interrupted = open.getState();
  const rescuing = createStore(() => interrupted.length > 0);

  async function close(remnant: string | null, phrase: Phrase, recorded: Recorded | null) {
    if (recorded) await keepTake({ ...phrase, ...recorded });
    if (remnant === null) return;
    await device.media.removeRemnant(remnant);
    await open.set(open.getState().filter((take) => take.remnant !== remnant));
  }

  async function rescueOne({ remnant, phrase }: OpenTake) {
    const file = await device.media.readRemnant(remnant);
    const recorded = file && { audioKey: await media.add(file), waveform: waveformOf(file) };
    if (recorded) await keptDrafts.addTake(phrase, recorded);
    await close(remnant, phrase, recorded);
    return recorded ? 'kept' : 'lost';
  }

  return {
    /** True while a take is still on its way back to its draft. */
    rescuing,

    async start(draft: () => Phrase): Promise<GuardedTake | Denied> {
      const take = await device.media.startRecording(space.durable);
      if (take === 'denied') return take;
      const { remnant } = take;
      if (remnant !== null) void open.set([...open.getState(), { remnant, phrase: draft() }]);
      return {
        ...take,
        close: (recorded) => close(remnant, draft(), recorded).catch(reportStorageFailure),
      };
    },

    /** Says what became of each. One that storage has no room for waits for the next start. */
    async rescue() {
      const outcomes = [];
      for (const take of interrupted) outcomes.push(await rescueOne(take).catch(reportStorageFailure));
      rescuing.setState(false);
      return outcomes;
    },
  };
}
