import type { Media } from './types';

export const createMedia = (): Media => ({});
