import { RESERVED_BYTES } from '@/db/problems';
import type { MediaFile } from '@/device/media/types';
import { isAudio, isImage, MAX_MEDIA_BYTES, mediaTypeOf } from '@/lib/mediaType';

import { sizeOf } from './package';
import { refuse, stopIfCancelled } from './refusal';
import type { Destination, PackageEntry, Job, MediaProblem, Package } from './types';

export interface MediaSink extends Job {
  /** Stores a file and gives its key. */
  add(file: MediaFile): Promise<string>;
  freeSpace(): Promise<number>;
}

export interface UnpackedMedia {
  audio: Map<PackageEntry, string>;
  images: Map<PackageEntry, string>;
  /** Why each of the other entries is no use as a recording. */
  problems: Map<PackageEntry, MediaProblem>;
}

/** A zip is quickest to read from front to back. */
const positionOf = ({ source }: PackageEntry) => (typeof source === 'number' ? source : -1);

/** The file to store for a recording, or why there is none. */
export type AcceptAudio = (bytes: Uint8Array) => Promise<MediaFile | MediaProblem>;

/** A backup's records name their files by content, so those are stored as they are. */
const unchanged: AcceptAudio = async (bytes) => {
  const type = mediaTypeOf(bytes);
  return type && isAudio(type) ? { bytes, type } : 'not_audio';
};

/** Stores the entries whose first bytes show them to be what they are wanted as, each once. */
export async function unpackMedia(
  source: Package,
  wanted: Record<'audio' | 'images', ReadonlySet<PackageEntry | undefined>>,
  { add, freeSpace, onProgress, signal }: MediaSink,
  acceptAudio = unchanged,
): Promise<UnpackedMedia> {
  const { audio, images, problems }: UnpackedMedia = {
    audio: new Map(),
    images: new Map(),
    problems: new Map(),
  };
  const entries = [...new Set([...wanted.audio, ...wanted.images])].filter((entry) => entry !== undefined);
  for (const entry of entries) if (entry.size > MAX_MEDIA_BYTES) problems.set(entry, 'file_too_large');

  const fitting = entries
    .filter((entry) => !problems.has(entry))
    .sort((a, b) => positionOf(a) - positionOf(b));
  if (sizeOf(fitting) + RESERVED_BYTES > (await freeSpace())) refuse('no_space');

  let done = 0;
  onProgress?.({ done, total: fitting.length });
  await source.each(fitting, async (entry, bytes) => {
    stopIfCancelled(signal);
    const type = mediaTypeOf(bytes);
    const recording = wanted.audio.has(entry) ? await acceptAudio(bytes) : 'not_audio';
    if (typeof recording === 'string') problems.set(entry, recording);
    else audio.set(entry, await add(recording));
    if (type && isImage(type) && wanted.images.has(entry)) images.set(entry, await add({ bytes, type }));
    onProgress?.({ done: ++done, total: fitting.length });
  });
  return { audio, images, problems };
}

/** Runs a job that stores files and then saves records. Files that no record came to need are removed. */
export async function withMediaSink<Result>(
  { media, device }: Destination,
  job: Job,
  run: (sink: MediaSink) => Promise<Result>,
): Promise<Result> {
  const added: string[] = [];
  async function add(file: MediaFile) {
    const key = await media.add(file);
    added.push(key);
    return key;
  }
  try {
    return await run({ ...job, add, freeSpace: device.files.freeSpace });
  } finally {
    // Should this fail too, or the app be killed first, the sweep after the next start removes them.
    await media.discard(added).catch(() => undefined);
  }
}
