export { deletionsIn, undoing, type Deletion } from './deletions';
export { MAX_LIST_PHRASES, readPastedList } from './pastedList';
export { createRemoteLibrary } from './remoteLibrary';
export { createRemoteMediaStore } from './remoteMediaStore';
export { createSession } from './session';
export { createSignIns, type SignIns } from './session';
export type * from './types';
