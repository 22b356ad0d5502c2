import { openFolder } from './folder';
import { outside } from './outside';
import type { Media } from './types';
import { openWebcam } from './webcam';

const recorder = () => import('./recorder');

export const createMedia = (): Media => ({
  ...outside,
  folder: openFolder,
  openWebcam,
  startRecording: async (rescuable) => (await recorder()).startRecording(rescuable),
  readRemnant: async (remnant) => (await recorder()).readRemnant(remnant),
  removeRemnant: async (remnant) => (await recorder()).removeRemnant(remnant),
  pickPicture: async (source) => (await import('./pictures')).pickPicture(source),
});
