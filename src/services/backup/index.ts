export { importOrRestore, type ImportOutcome } from './importOrRestore';
export { exportCategory } from './exportCategory';
export { readBackup } from './restoreBackup';
export type * from './types';
export { writeBackup } from './writeBackup';
