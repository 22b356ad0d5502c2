import { createStore, delMany, getMany, keys, set, type UseStore } from 'idb-keyval';

import { decibelsOf, encodeWav } from '@/lib/wav';

import { closeStream, openStream } from './browserStream';
import type { Denied, MediaFile, Take } from './types';

/** A minute of it is 5.3 MB. */
const SAMPLE_RATE = 44_100;
const PIECE_MS = 500;

/** Browsers record WebM, which an iPhone does not play. */
async function toWav(pieces: BlobPart[]): Promise<MediaFile> {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const audio = await decoder.decodeAudioData(await new Blob(pieces).arrayBuffer());
  return { bytes: encodeWav(audio.getChannelData(0), SAMPLE_RATE), type: 'audio/wav' };
}

const openPieces = () => createStore('sayleaf-takes', 'pieces');

/** In the order of recording. */
const keysOf = async (remnant: string, store: UseStore) =>
  (await keys<[string, number]>(store)).filter(([name]) => name === remnant);

/** Stores a take piece by piece. It gives up at the first failure, since a gap would spoil the rest. */
function openRemnant() {
  const [name, store] = [crypto.randomUUID(), openPieces()];
  let stored = Promise.resolve();
  const settled = () => stored.catch(() => undefined);
  return {
    name,
    settled,
    add(piece: Blob, place: number) {
      stored = stored.then(async () => set([name, place], await piece.arrayBuffer(), store));
      void settled();
    },
  };
}

export async function readRemnant(remnant: string) {
  const store = openPieces();
  const pieces = await getMany(await keysOf(remnant, store), store);
  return toWav(pieces).catch(() => null);
}

export async function removeRemnant(remnant: string) {
  const store = openPieces();
  await delMany(await keysOf(remnant, store), store);
}

export async function startRecording(rescuable = false): Promise<Take | Denied> {
  // The filters meant for calls, which expo-audio leaves on, take a weak or breathy voice for noise.
  const stream = await openStream({ audio: { echoCancellation: false, noiseSuppression: false } });
  if (stream === 'denied') return stream;

  const context = new AudioContext();
  const meter = context.createAnalyser();
  // A studio microphone may be on either channel, so the two are mixed.
  const mono = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
  context.createMediaStreamSource(stream).connect(meter).connect(mono);
  const samples = new Float32Array(meter.fftSize);

  const recorder = new MediaRecorder(mono.stream, { audioBitsPerSecond: 192_000 });
  const pieces: Blob[] = [];
  const remnant = rescuable ? openRemnant() : null;
  recorder.ondataavailable = ({ data }) => {
    remnant?.add(data, pieces.length);
    pieces.push(data);
  };
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  recorder.start(PIECE_MS);

  return {
    remnant: remnant?.name ?? null,
    decibels() {
      meter.getFloatTimeDomainData(samples);
      return decibelsOf(samples);
    },
    async stop() {
      recorder.stop();
      closeStream(stream);
      void context.close();
      await stopped;
      // A piece that was stored after the remnant's removal would stay for ever.
      await remnant?.settled();
      return toWav(pieces);
    },
  };
}
