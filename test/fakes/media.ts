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
    /** What each rescuable take has stored: all that the meter has heard. */
    remnants: new Map<string, () => MediaFile | null>(),
    diskFull: false,
    opened: [] as string[],
    keepsStorage: true,
    storageKept: false,
  };
  return {
    world,
    async startRecording(rescuable = false) {
      if (!world.permitted) return 'denied' as const;
      const start = clock.elapsed();
      world.listening = true;
      // One sample a millisecond, and no two takes alike.
      const level = 1 / ++world.takes;
      const remnant = rescuable ? `take-${world.takes}` : null;
      function hear() {
        const ms = clock.elapsed() - start;
        const clip = () => ({ bytes: encodeWav(new Float32Array(ms).fill(level), 1000), type: 'audio/wav' });
        if (remnant) world.remnants.set(remnant, clip);
        return clip;
      }
      return {
        remnant,
        decibels() {
          hear();
          return -30;
        },
        async stop() {
          world.listening = false;
          if (world.microphoneFails) throw new Error('The microphone was unplugged');
          const clip = hear();
          return clip();
        },
      };
    },
    readRemnant: async (remnant: string) => world.remnants.get(remnant)?.() ?? null,
    removeRemnant: async (remnant: string) => void world.remnants.delete(remnant),
    pickPicture: async () => (world.permitted ? world.picture : ('denied' as const)),
    openWebcam: null,
    openSystemSettings: async () => void world.opened.push('settings'),
    openLink: async (url: string) => void world.opened.push(url),
    keepStorage: async () => (world.storageKept = world.keepsStorage),
    folder(space: string) {
      const files = spaces.get(space) ?? new Map<string, MediaFile>();
      spaces.set(space, files);
      return {
        async write(key: string, file: MediaFile) {
          if (world.diskFull) throw new Error('The disk is full');
          files.set(key, file);
        },
        read: async (key: string) => files.get(key) ?? null,
        uri: async (key: string) => (files.has(key) ? `media:${key}` : null),
        keys: async () => [...files.keys()],
        remove: async (keys: readonly string[]) => keys.forEach((key) => files.delete(key)),
      };
    },
  };
}
