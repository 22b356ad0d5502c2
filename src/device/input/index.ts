import type { Input } from './types';

export const createInput = (): Input => ({});
