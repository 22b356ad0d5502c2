import type { Sharing } from './types';

export const createSharing = (): Sharing => ({});
