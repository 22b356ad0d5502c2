export { createScatter, createTouchModel, type Scatter } from './correction/touches';
export { lettersByUse } from './letterOrder';
export { createPrediction } from './prediction';
export type * from './types';
