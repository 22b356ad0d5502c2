export { whatFailed } from './failure';
export { callWithClock, pullPages, queryAfter } from './protocol';
export { createSync } from './sync';
export type { Failure } from './types';
