export { createLibrary } from './library';
export { everyRecord, living, recordAt, settingsIn } from './tables';
export type * from './types';
