export { createLibrary } from './library';
export { entriesFor, keepLosses, lossesIn } from './losses';
export { restoring, stillLost, withCategories } from './restoring';
export { everyRecord, living, loadedTables, recordAt, settingsIn } from './tables';
export type * from './types';
