export { openPackage, parseEach } from './package';
export { baseName } from './paths';
export { playableWith } from './playable';
export { openPreview, type OpenedImport } from './preview';
export { readPackage, unpackDraft } from './readPackage';
export { refusalOf, refuse, stopIfCancelled } from './refusal';
export { isObject, parseJson } from './text';
export type * from './types';
export { unpackMedia, withMediaSink } from './unpackMedia';
