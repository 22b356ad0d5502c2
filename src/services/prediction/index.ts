export { createScatter, createTouchModel, type Scatter } from './correction/touches';
export { lettersByUse } from './letterOrder';
export { createPrediction } from './prediction';
export { warmUp } from './warmUp';
export type * from './types';
