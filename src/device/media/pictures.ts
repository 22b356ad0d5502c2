import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { redraw } from './redraw';
import type { Media } from './types';

const SOURCES = {
  camera: { ask: requestCameraPermissionsAsync, launch: launchCameraAsync },
  gallery: { ask: requestMediaLibraryPermissionsAsync, launch: launchImageLibraryAsync },
};

export const pickPicture: Media['pickPicture'] = async (source) => {
  const { ask, launch } = SOURCES[source];
  if (!(await ask()).granted) return 'denied';
  const picked = (await launch({ mediaTypes: ['images'] })).assets?.[0];
  return picked ? redraw(picked.uri, picked.mimeType) : null;
};
