export { languagesOf, rateOf, withPrimary, withRate, withSecondary } from './languagePair';
export { isPersonalVoice } from './ranking';
export { createSpeech, type Speech } from './speech';
export type * from './types';
