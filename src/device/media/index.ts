import { openFolder } from './folder';
import { systemRequests } from './systemRequests';
import type { Media } from './types';
import { openWebcam } from './webcam';

const recorder = () => import('./recorder');

export const createMedia = (): Media => ({
  ...systemRequests,
  folder: openFolder,
  openWebcam,
  startRecording: async (rescuable) => (await recorder()).startRecording(rescuable),
  readRemnant: async (remnant) => (await recorder()).readRemnant(remnant),
  removeRemnant: async (remnant) => (await recorder()).removeRemnant(remnant),
  pickPicture: async (source) => (await import('./pictures')).pickPicture(source),
});
