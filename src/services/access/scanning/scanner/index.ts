export { BACK_STOP, isScanning, litStop } from './position';
export { isBounce, scan, SCAN_OFF } from './scan';
export { arrange, cuesOf, leadsTo, targetsOf, wholeOf } from './tree';
export type * from './types';
