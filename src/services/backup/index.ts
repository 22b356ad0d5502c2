export { bringIn, type Outcome } from './bringIn';
export { exportCategory } from './exportCategory';
export { readBackup } from './restoreBackup';
export type * from './types';
export { writeBackup } from './writeBackup';
