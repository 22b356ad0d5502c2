import * as z from 'zod';

import type { Denied, Media } from '@/device/media/types';
import type { Secrets } from '@/device/system/types';
import { failureOf } from '@/services/api';
import { waveformOf, type GuardedTake, type MediaStore } from '@/services/media';
import { unfinishedPhraseSchema } from '@/services/phrases/keptDrafts';
import type { Phrase } from '@/types/records';

const openTakesSchema = z.array(
  z.object({ remnant: z.string(), personId: z.uuid().nullable(), phrase: unfinishedPhraseSchema }),
);
type OpenTake = z.infer<typeof openTakesSchema>[number];

interface Workspace {
  personId: string | null;
  media: Pick<MediaStore, 'add'>;
  /** Puts the draft's recording in Recently deleted, on the server. */
  keepTake(draft: Phrase): Promise<void>;
}

/** Runs a job in the workspace of a supported person or, given null, of the supporter. */
export type InWorkspace<Given = Workspace> = <Result>(
  personId: string | null,
  job: (workspace: Given) => Promise<Result>,
) => Promise<Result>;

/** A supporter's takes outlive a crash: the browser holds each one until the server has it. */
export function createRemoteTakes({ media, secrets }: { media: Media; secrets: Secrets }, accountId: string) {
  const name = `sayleaf.takes.${accountId}`;

  async function list(): Promise<OpenTake[]> {
    try {
      return openTakesSchema.parse(JSON.parse((await secrets.get(name)) ?? ''));
    } catch {
      return [];
    }
  }

  async function forget(remnant: string) {
    await media.removeRemnant(remnant);
    const others = (await list()).filter((take) => take.remnant !== remnant);
    await (others.length > 0 ? secrets.set(name, JSON.stringify(others)) : secrets.remove(name));
  }

  async function rescueOne({ remnant, personId, phrase }: OpenTake, inWorkspace: InWorkspace) {
    const file = await media.readRemnant(remnant);
    const kept =
      file !== null &&
      (await inWorkspace(personId, async (workspace) => {
        const audioKey = await workspace.media.add(file);
        await workspace.keepTake({ ...phrase, audioKey, waveform: waveformOf(file), trim: null });
        return true;
      }).catch((error: unknown) => (failureOf(error) === 'noAccess' ? false : Promise.reject(error))));
    await forget(remnant);
    return [{ personId, kept }];
  }

  return {
    async start({ personId, keepTake }: Workspace, draft: () => Phrase): Promise<GuardedTake | Denied> {
      const take = await media.startRecording(true);
      if (take === 'denied' || take.remnant === null) return take;
      const { remnant } = take;
      const open = [...(await list()), { remnant, personId, phrase: draft() }];
      // A browser with no room for the note can still record.
      await secrets.set(name, JSON.stringify(open)).catch(() => undefined);
      return {
        ...take,
        async close(recorded) {
          const kept = recorded ? keepTake({ ...draft(), ...recorded }) : Promise.resolve();
          // The editor does not wait. If the server cannot take it now, the next visit sends it.
          void kept.then(() => forget(remnant)).catch(() => undefined);
        },
      };
    },

    /** Says what became of each take that was cut short. One that cannot be sent yet waits for the next visit. */
    async rescue(inWorkspace: InWorkspace) {
      const outcomes = [];
      for (const take of await list()) outcomes.push(...(await rescueOne(take, inWorkspace).catch(() => [])));
      return outcomes;
    },

    async forgetAll() {
      for (const { remnant } of await list()) await forget(remnant);
    },
  };
}
