export { lettersByUse } from './letterOrder';
export { createPrediction } from './prediction';
export type * from './types';
