export { languagesOf, withPrimary, withSecondary } from './languagePair';
export { createSpeech, type Speech } from './speech';
export type * from './types';
