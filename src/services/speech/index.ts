export { createSpeech, type Speech } from './speech';
export type * from './types';
