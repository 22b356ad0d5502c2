export { whatFailed } from './failure';
export { createSync } from './sync';
export type { Failure } from './types';
