import { MAX_MEDIA_BYTES } from '@/lib/mediaType';

import { playableWith } from './playable';
import { isUnsettled, readPackage, refuseIfEmpty, unpackDraft } from './readPackage';
import { saveDraft } from './saveDraft';
import type { Destination, Draft, PackageEntry, Job, Package, Placement, Reading } from './types';
import { withMediaSink, type AcceptAudio } from './unpackMedia';

/** A package that has been read, and of which nothing is stored until `add`. */
export async function openPreview(source: Package, destination: Destination) {
  const acceptAudio = playableWith(destination.device.files.decodeAudio);
  const ownLang = destination.library.settings('profile').primaryLang;
  const read = (reading: Reading) => readPackage(source, { ownLang, ...reading });
  const draft = await read({});
  if (!isUnsettled(draft)) refuseIfEmpty(draft);

  return {
    draft,
    read,

    /** A recording as it would be stored, or why it would not be. */
    async clip(entry: PackageEntry) {
      let clip: Awaited<ReturnType<AcceptAudio>> | undefined;
      if (entry.size <= MAX_MEDIA_BYTES)
        await source.each([entry], async (_, bytes) => (clip = await acceptAudio(bytes)));
      return clip ?? 'file_too_large';
    },

    /** Adds all that can be used of the draft or, on failure, nothing. */
    add(chosen: Draft, placement: Placement, job: Job) {
      return withMediaSink(destination, job, async (sink) =>
        saveDraft(await unpackDraft(source, chosen, sink, acceptAudio), placement, destination, job.signal),
      );
    },
  };
}

export type OpenedImport = Awaited<ReturnType<typeof openPreview>>;
