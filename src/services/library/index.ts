export { createLibrary } from './library';
export { entriesFor, keepLosses, lossesIn } from './losses';
export { displacingNoTile, restoring, stillLost, withCategories } from './restoring';
export { everyRecord, living, loadedTables, recordAt, settingsIn } from './tables';
export { matchTwins } from './twins';
export type * from './types';
