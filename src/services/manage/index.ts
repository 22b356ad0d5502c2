export { deletionsIn, undoing, type Deletion } from './deletions';
export { MAX_LIST_PHRASES, readPastedList } from './pastedList';
export { createRemoteLibrary } from './remoteLibrary';
export { createRemoteShelf } from './remoteShelf';
export { createSession } from './session';
export { createSignIns, type SignIns } from './signIns';
export type * from './types';
