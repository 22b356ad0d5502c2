export { importOrRestore, type ImportOutcome, type PendingImport } from './importOrRestore';
export { exportBoards } from './exportBoards';
export { exportCategory } from './exportCategory';
export { readBackup } from './restoreBackup';
export type * from './types';
export { writeBackup } from './writeBackup';
