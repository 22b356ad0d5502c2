export { createLibrary } from './library';
export { everyRecord, living, loadedTables, recordAt, settingsIn } from './tables';
export type * from './types';
