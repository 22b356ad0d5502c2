export { deletionsIn } from './deletions';
export { explainList, readPastedList } from './pastedList';
export { createRemoteLibrary } from './remoteLibrary';
export { createRemoteMediaStore } from './remoteMediaStore';
export { firstToOpen, nameOf, sortingPeople } from './people';
export { createSession, createSignIns, type Session, type SignIn } from './session';
export type * from './types';
