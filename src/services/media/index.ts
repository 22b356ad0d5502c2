export { createDeviceShelf } from './shelf';
export type * from './types';
