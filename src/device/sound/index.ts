import type { Sound } from './types';

export const createSound = (): Sound => ({});
