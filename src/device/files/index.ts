import type { Files } from './types';

export const createFiles = (): Files => ({});
