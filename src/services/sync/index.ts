export { whatFailed } from './failure';
export { everyRecord } from './records';
export { createSync } from './sync';
export type { Failure, Progress, SyncState } from './types';
