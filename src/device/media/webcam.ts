import type { Media } from './types';

export const openWebcam: Media['openWebcam'] = null;
