import { fromBase64 } from '@exodus/bytes/base64.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { MediaFile } from './types';

/** Sharp on the largest tile. */
const LONGEST_SIDE = 1024;

/** Makes a smaller picture from the pixels alone, so the place and time of a photo stay behind. */
export async function redraw(uri: string, type = ''): Promise<MediaFile> {
  const context = ImageManipulator.manipulate(uri);
  // A file's own size may be that of the picture on its side; this one is upright.
  const upright = await context.renderAsync();
  const { width, height } = upright;
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const scaled = await context.renderAsync();
  // Drawings often have a clear ground, which JPEG would turn black.
  const format = /png|gif|svg|webp/.test(type) ? SaveFormat.PNG : SaveFormat.JPEG;
  const { base64 = '' } = await scaled.saveAsync({ format, compress: 0.85, base64: true });
  for (const bitmap of [context, upright, scaled]) bitmap.release();
  return { bytes: fromBase64(base64), type: `image/${format}` };
}
