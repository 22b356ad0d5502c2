export { createLibrary } from './library';
export { living, settingsIn } from './tables';
export type * from './types';
