import type { MediaFile } from '@/device/media/types';
import type { Clock } from '@/lib/clock';
import { encodeWav } from '@/lib/wav';

export function fakeMedia(clock: Clock) {
  const spaces = new Map<string, Map<string, MediaFile>>();
  /** What the user will do when asked, and what the system has seen. */
  const world = {
    permitted: true,
    microphoneFails: false,
    picture: null as MediaFile | null,
    listening: false,
    takes: 0,
    opened: [] as string[],
    storageKept: false,
  };
  return {
    world,
    async startRecording() {
      if (!world.permitted) return 'denied' as const;
      const start = clock.elapsed();
      world.listening = true;
      return {
        decibels: () => -30,
        async stop() {
          world.listening = false;
          if (world.microphoneFails) throw new Error('The microphone was unplugged');
          // One sample a millisecond, and no two takes alike.
          const samples = new Float32Array(clock.elapsed() - start).fill(1 / ++world.takes);
          return { bytes: encodeWav(samples, 1000), type: 'audio/wav' };
        },
      };
    },
    pickPicture: async () => (world.permitted ? world.picture : ('denied' as const)),
    openWebcam: null,
    openSystemSettings: async () => void world.opened.push('settings'),
    openLink: async (url: string) => void world.opened.push(url),
    keepStorage: () => void (world.storageKept = true),
    folder(space: string) {
      const files = spaces.get(space) ?? new Map<string, MediaFile>();
      spaces.set(space, files);
      return {
        write: async (key: string, file: MediaFile) => void files.set(key, file),
        read: async (key: string) => files.get(key) ?? null,
        uri: async (key: string) => (files.has(key) ? `media:${key}` : null),
        keys: async () => [...files.keys()],
        remove: async (keys: readonly string[]) => keys.forEach((key) => files.delete(key)),
      };
    },
  };
}
