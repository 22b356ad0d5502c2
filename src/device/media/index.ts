import { openFolder } from './folder';
import type { Media } from './types';

export const createMedia = (): Media => ({ folder: openFolder });
