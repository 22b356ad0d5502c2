export { importOrRestore, type ImportOutcome, type PendingImport } from './importOrRestore';
export { exportBoards } from './exportBoards';
export { exportCategory } from './exportCategory';
export { copySpace } from './copySpace';
export { readBackup } from './dataFiles';
export type * from './types';
export { writeBackup } from './writeBackup';
