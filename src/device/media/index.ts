import { openFolder } from './folder';
import { outside } from './outside';
import type { Media } from './types';
import { openWebcam } from './webcam';

export const createMedia = (): Media => ({
  ...outside,
  folder: openFolder,
  openWebcam,
  startRecording: async () => (await import('./recorder')).startRecording(),
  pickPicture: async (source) => (await import('./pictures')).pickPicture(source),
});
